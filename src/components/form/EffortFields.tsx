import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { useLocale } from '../../hooks';
import type { EffortTexts } from '../../workouts/effortFields';
import FieldPair from './FieldPair';
import TextField from './TextField';

interface Props<Fields extends EffortTexts, Draft> {
  control: Control<Fields, unknown, Draft>;
}

const EffortFields = <Fields extends EffortTexts, Draft>({ control }: Props<Fields, Draft>): ReactElement => {
  const { t, format } = useLocale();
  const bind = (name: keyof EffortTexts) => ({ control, name: name as FieldPathByValue<Fields, string> });
  return (
    <FieldPair>
      <TextField
        {...bind('durationMin')}
        label={t('workoutForm.duration')}
        unit={t('unitSymbols.minutes')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        {...bind('distanceKm')}
        label={t('workoutForm.distance')}
        unit={t(`unitSymbols.${format.distanceUnit}`)}
        placeholder={t('workoutForm.optional')}
        inputMode="decimal"
        selectTextOnFocus
      />
    </FieldPair>
  );
};

export default EffortFields;
