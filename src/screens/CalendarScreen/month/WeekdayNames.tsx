import { memo } from 'react';
import { Text, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { listDays, weekRange } from '../../../dates';
import { useLocale, useToday } from '../../../hooks';
import { styles } from './styles';

const WeekdayNames = () => {
  const { format } = useLocale();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDays(weekRange(useToday(), format.weekStart)).map((day) => (
        <Text key={day} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.weekday}>
          {format.heading(day, 'shortWeekday')}
        </Text>
      ))}
    </View>
  );
};

export default memo(WeekdayNames);
