import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { IconName } from '../Icon';
import Sheet from '../sheets/Sheet';
import type { Choice } from '../types';
import RadioRow from './RadioRow';
import Row from './Row';

interface Props<Value> extends Choice<Value> {
  icon?: IconName;
}

/** Shows the chosen option, and offers the others in a sheet. */
const ChoiceRow = <Value,>({ icon, label, options, value, onChange }: Props<Value>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const choose = (chosen: Value): void => {
    setIsOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={option.label}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};

export default ChoiceRow;
