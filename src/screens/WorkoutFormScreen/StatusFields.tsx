import { type FC, useEffect, useRef } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { Field, ReminderSwitchRow, RowGroup, SegmentedControl } from '../../components';
import { useCore, useLocale, useSettings, useToday } from '../../hooks';
import { describeLead } from '../../reminders/describeLead';
import { reminderInstant, statusFor } from '../../workouts/rules';
import type { WorkoutDraft } from '../../workouts/types';
import type { WorkoutFields } from '../../workouts/workoutForm';

interface Props {
  form: UseFormReturn<WorkoutFields, unknown, WorkoutDraft>;
  /** A new workout is planned or done according to its date, until the user says which. */
  followsDate: boolean;
}

const STATUSES = ['done', 'planned'] as const;

const StatusFields: FC<Props> = ({ form: { control, setValue }, followsDate }) => {
  const { now, zone } = useCore().services.readClock();
  const { t, format } = useLocale();
  const { workoutLeadMin } = useSettings();
  const today = useToday();
  const status = useController({ control, name: 'status' }).field;
  const reminder = useController({ control, name: 'wantsReminder' }).field;
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });

  const isAutomatic = useRef(followsDate);
  useEffect(() => {
    if (isAutomatic.current) {
      setValue('status', statusFor(date, today));
    }
  }, [date, today, setValue]);

  const hasPassed = startTime !== null && reminderInstant(date, startTime, workoutLeadMin, zone) <= now;

  return (
    <Field label={t('workoutForm.status')}>
      <SegmentedControl
        label={t('workoutForm.status')}
        options={STATUSES.map((value) => ({ value, label: t(`workoutStates.${value}`) }))}
        value={status.value}
        onChange={(chosen) => {
          isAutomatic.current = false;
          status.onChange(chosen);
        }}
      />
      {status.value === 'planned' && (
        <RowGroup>
          <ReminderSwitchRow
            icon="bell-outline"
            label={t('workoutForm.reminder')}
            detail={hasPassed ? t('workoutForm.reminderPassed') : describeLead(workoutLeadMin, t, format)}
            isOn={reminder.value}
            onChange={reminder.onChange}
          />
        </RowGroup>
      )}
    </Field>
  );
};

export default StatusFields;
