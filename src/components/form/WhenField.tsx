import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { dateTimeAt, type Day, timeOf, yearOf } from '../../dates';
import { useCore, useLocale, useToday } from '../../hooks';
import type { IconName } from '../Icon';
import type { Binding } from './Field';
import PickerField from './PickerField';

interface Props<Fields extends FieldValues, Draft> extends Binding<Fields, Draft, string | null> {
  mode: 'date' | 'time';
  icon?: IconName;
  /** Only a time can be left out. */
  isOptional?: boolean;
  lastDay?: Day;
}

/** A day or a time of day, from the system's picker. */
const WhenField = <Fields extends FieldValues, Draft>(props: Props<Fields, Draft>): ReactElement => {
  const { control, name, label, mode, icon, isOptional, lastDay } = props;
  const { SystemPicker, readClock } = useCore().services;
  const { format } = useLocale();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [pickerStart, setPickerStart] = useState<string | null>(null);
  const value: string | null = field.value;

  const showDay = (day: Day): string => format.heading(day, yearOf(day) === yearOf(today) ? 'weekdayDayMonth' : 'full');
  const pick = (picked: string): void => {
    setPickerStart(null);
    field.onChange(picked);
  };

  return (
    <>
      <PickerField
        label={label}
        text={value && (mode === 'date' ? showDay(value) : format.time(value))}
        icon={icon ?? (mode === 'date' ? 'calendar-blank-outline' : 'clock-outline')}
        problem={fieldState.error?.message}
        onPress={() => setPickerStart(value ?? timeOf(dateTimeAt(readClock())))}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {pickerStart !== null && (
        <SystemPicker
          mode={mode}
          title={label}
          value={pickerStart}
          lastDay={lastDay}
          onPick={pick}
          onCancel={() => setPickerStart(null)}
        />
      )}
    </>
  );
};

export default WhenField;
