import { type FC, useState } from 'react';
import { ChoiceRow, ReminderSwitchRow, Row, RowGroup, Section } from '../../components';
import { useCore, useLocale, useSettings } from '../../hooks';
import { describeLead } from '../../reminders/describeLead';
import type { Settings } from '../../settings/types';
import { useChangeSettings } from './useChangeSettings';

const STARTER_BEDTIME = '22:30';
const LEAD_MINUTES = [0, 5, 10, 15, 30, 60, 120, 1440];

const ReminderSection: FC = () => {
  const { SystemPicker } = useCore().services;
  const { t, format } = useLocale();
  const { bedtimeReminder, workoutLeadMin } = useSettings();
  const changeSettings = useChangeSettings();
  const [isPicking, setIsPicking] = useState(false);
  // A restored backup can hold a lead time that is not on the list.
  const leads = [...new Set([...LEAD_MINUTES, workoutLeadMin])].sort((one, other) => one - other);

  const change = (changes: Partial<Settings>): void => {
    setIsPicking(false);
    changeSettings(changes);
  };

  return (
    <Section title={t('reminders.title')}>
      <RowGroup>
        <ReminderSwitchRow
          icon="weather-night"
          label={t('reminders.bedtime')}
          detail={t('reminders.bedtimeHelp')}
          isOn={bedtimeReminder !== null}
          onChange={(isOn) => change({ bedtimeReminder: isOn ? STARTER_BEDTIME : null })}
        />
        {bedtimeReminder !== null && (
          <Row
            icon="clock-outline"
            label={t('reminders.bedtimeAt')}
            value={format.time(bedtimeReminder)}
            onPress={() => setIsPicking(true)}
          />
        )}
        <ChoiceRow
          icon="bell-outline"
          label={t('reminders.workouts')}
          options={leads.map((value) => ({ value, label: describeLead(value, t, format) }))}
          value={workoutLeadMin}
          onChange={(minutes) => change({ workoutLeadMin: minutes })}
        />
      </RowGroup>
      {isPicking && (
        <SystemPicker
          mode="time"
          title={t('reminders.bedtime')}
          value={bedtimeReminder ?? STARTER_BEDTIME}
          onPick={(time) => change({ bedtimeReminder: time })}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
};

export default ReminderSection;
