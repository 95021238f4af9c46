import { memo } from 'react';
import { Text, View } from 'react-native';
import { axisFor, axisTimes } from '../../../calendar/nightAxis';
import { splitAtStreaks } from '../../../calendar/streakRuns';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import { weekRange } from '../../../dates';
import { InView } from '../inView';
import StreakOutline from '../tile/StreakOutline';
import type { PageProps } from '../types';
import { useCalendarDays } from '../useCalendarDays';
import { styles } from './styles';
import WeekRow from './WeekRow';
import WeekTotals from './WeekTotals';

const WeekPage = ({ start, mode, context, isInView, isDrawn }: PageProps) => {
  const days = useCalendarDays(weekRange(start, context.format.weekStart), mode);
  if (!days || !isDrawn) {
    return null;
  }
  const nights = days.flatMap((day) => day.night ?? []);
  const axis = axisFor(nights);

  return (
    <View style={styles.page}>
      <WeekTotals nights={nights} workouts={days.flatMap((day) => day.workouts)} mode={mode} />
      <View aria-hidden style={styles.axis}>
        {nights.length > 0 &&
          axisTimes(axis).map((time, place) => (
            <Text key={place} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.axisTime}>
              {context.format.time(time)}
            </Text>
          ))}
      </View>
      <InView value={isInView && days[0].date === start}>
        {splitAtStreaks(days, (day) => day.isInBadStreak).map(({ items, isStreak }, run) => (
          <View key={run}>
            {items.map((day, place) => (
              <WeekRow key={place} day={day} axis={axis} mode={mode} context={context} />
            ))}
            {isStreak && <StreakOutline />}
          </View>
        ))}
      </InView>
    </View>
  );
};

export default memo(WeekPage);
