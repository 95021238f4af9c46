import type { FC } from 'react';
import { View } from 'react-native';
import { Chip, Field } from '../../components';
import { listDays, weekdayOf, weekRange } from '../../dates';
import { useLocale, useToday } from '../../hooks';
import { styles } from './styles';

interface Props {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  problem?: string;
}

const WeekdaysField: FC<Props> = ({ weekdays, onChange, problem }) => {
  const { t, format } = useLocale();
  const week = listDays(weekRange(useToday(), format.weekStart));
  return (
    <Field label={t('planWeeks.weekdays')} problem={problem}>
      <View style={styles.weekdays}>
        {week.map((day) => {
          const weekday = weekdayOf(day);
          const isSelected = weekdays.includes(weekday);
          return (
            <Chip
              key={weekday}
              role="checkbox"
              label={format.heading(day, 'shortWeekday')}
              spokenLabel={format.heading(day, 'weekday')}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday])
              }
              style={styles.evenChip}
            />
          );
        })}
      </View>
    </Field>
  );
};

export default WeekdaysField;
