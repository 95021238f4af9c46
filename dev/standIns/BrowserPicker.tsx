import { type FC, useRef } from 'react';
import { PickerSheet } from '../../src/components';
import { SUPPORTED_DAYS } from '../../src/dates';
import type { SystemPickerProps } from '../../src/services/types';

const BrowserPicker: FC<SystemPickerProps> = ({ mode, title, value, lastDay, onPick, onCancel }) => {
  const input = useRef<HTMLInputElement>(null);
  const finish = (): void => {
    if (input.current?.reportValidity()) {
      onPick(input.current.value);
    }
  };
  return (
    <PickerSheet title={title} onDone={finish} onCancel={onCancel}>
      <input
        ref={input}
        className="browser-picker"
        type={mode}
        required
        aria-label={title}
        defaultValue={value}
        onKeyDown={({ key }) => key === 'Enter' && finish()}
        {...(mode === 'date' && { min: SUPPORTED_DAYS.from, max: lastDay ?? SUPPORTED_DAYS.to })}
      />
    </PickerSheet>
  );
};

export default BrowserPicker;
