import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { Text } from 'react-native';
import { EntryCard, Section, SwipeToDelete } from '../../../components';
import { typography } from '../../../constants/theme';
import type { Day } from '../../../dates';
import { useAttempt, useDeleteReading, useLocale, useStoredData } from '../../../hooks';
import { showValue } from '../../../indicators/showValue';
import { readDayReadings } from '../../../indicators/storage';

interface Props {
  day: Day;
}

const LONGEST_VALUE_BESIDE_NAME = 11;

const DayIndicators: FC<Props> = ({ day }) => {
  const navigation = useNavigation();
  const { t, format } = useLocale();
  const attempt = useAttempt();
  const deleteReading = useDeleteReading();
  const stored = useStoredData(['dayReadings', day], (sql) => readDayReadings(sql, day));
  // The previous day's values linger while this one's are read.
  const readings = stored?.filter(({ entry }) => entry.date === day) ?? [];

  if (readings.length === 0) {
    return null;
  }
  return (
    <Section title={t('tabs.Indicators')}>
      {readings.map(({ indicator, entry }) => {
        const text = showValue(entry.value, indicator.unit, format);
        const value = <Text style={typography.heading}>{text}</Text>;
        return (
          <SwipeToDelete key={entry.id} onDelete={() => attempt(() => deleteReading({ indicator, entry }))}>
            <EntryCard
              icon="chart-line"
              title={indicator.name}
              {...(text.length > LONGEST_VALUE_BESIDE_NAME ? { details: value } : { accessory: value })}
              onPress={() => navigation.navigate('IndicatorValueForm', { id: entry.id })}
            />
          </SwipeToDelete>
        );
      })}
    </Section>
  );
};

export default DayIndicators;
