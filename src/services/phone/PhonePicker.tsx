import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type FC, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { PickerSheet } from '../../components';
import { dayOf, SUPPORTED_DAYS, timeOf } from '../../dates';
import { useLocale } from '../../hooks';
import type { SystemPickerProps } from '../types';

type Mode = SystemPickerProps['mode'];

// The picker runs in UTC, so that neither a clock change nor the engine's stale zone can move what is picked.
const toDate = (mode: Mode, value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);

const fromDate = (mode: Mode, date: Date): string => (mode === 'date' ? dayOf : timeOf)(date.toISOString());

const sharedOptions = ({ mode, lastDay = SUPPORTED_DAYS.to }: SystemPickerProps) => ({
  mode,
  timeZoneName: 'UTC',
  ...(mode === 'date' && { minimumDate: toDate(mode, SUPPORTED_DAYS.from), maximumDate: toDate(mode, lastDay) }),
});

const AndroidDialog: FC<SystemPickerProps> = (props) => {
  const { mode, value, onPick, onCancel } = props;
  const { format } = useLocale();
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...sharedOptions(props),
      value: toDate(mode, value),
      is24Hour: format.uses24Hours,
      firstDayOfWeek: format.weekStart,
      onValueChange: (_event, date) => onPick(fromDate(mode, date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
};

const WheelSheet: FC<SystemPickerProps> = (props) => {
  const { mode, title, value, onPick, onCancel } = props;
  const { format } = useLocale();
  const [date, setDate] = useState(() => toDate(mode, value));
  // The wheel takes its clock from a locale, and has no other switch for it.
  const clockLocale = format.uses24Hours ? 'en_GB' : 'en_US';
  return (
    <PickerSheet title={title} onDone={() => onPick(fromDate(mode, date))} onCancel={onCancel}>
      <DateTimePicker
        {...sharedOptions(props)}
        value={date}
        display="spinner"
        themeVariant="dark"
        locale={mode === 'time' ? clockLocale : format.language}
        onValueChange={(_event, picked) => setDate(picked)}
      />
    </PickerSheet>
  );
};

export default Platform.OS === 'android' ? AndroidDialog : WheelSheet;
