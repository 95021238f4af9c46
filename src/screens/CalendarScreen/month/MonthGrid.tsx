import { memo } from 'react';
import { View } from 'react-native';
import { DAYS_IN_WEEK, monthOfGrid, weeksOf } from '../../../calendar/monthGrid';
import { splitAtStreaks } from '../../../calendar/streakRuns';
import type { CalendarDay } from '../../../calendar/types';
import { isWithin } from '../../../dates';
import DropZone from '../strip/DropZone';
import StreakOutline from '../tile/StreakOutline';
import type { PageProps } from '../types';
import DayCell from './DayCell';
import { styles } from './styles';

interface Props extends Pick<PageProps, 'mode' | 'context'> {
  /** Whole weeks. */
  days: CalendarDay[];
}

const columns = (count: number) => `${(count * 100) / DAYS_IN_WEEK}%` as const;

/** Cells are keyed by position, so another month reuses the views that are there. */
const MonthGrid = ({ days, mode, context }: Props) => {
  const month = monthOfGrid(days);
  const streaksIn = (week: CalendarDay[]) =>
    splitAtStreaks(week, (day) => day.isInBadStreak && isWithin(day.date, month)).filter((run) => run.isStreak);

  return (
    <View style={styles.grid}>
      {weeksOf(days).map((week, row) => (
        <DropZone key={row} days={week.map((day) => day.date)} style={styles.row}>
          {week.map((day, column) => (
            <DayCell key={column} day={day} mode={mode} context={context} isOutside={!isWithin(day.date, month)} />
          ))}
          {streaksIn(week).map(({ start, items }) => (
            <View key={start} style={[styles.streakSpan, { left: columns(start), width: columns(items.length) }]}>
              <StreakOutline />
            </View>
          ))}
        </DropZone>
      ))}
    </View>
  );
};

export default memo(MonthGrid);
