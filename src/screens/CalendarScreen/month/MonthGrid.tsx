import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';
import { DAYS_IN_WEEK, type GridCell, monthRows } from '../../../calendar/monthGrid';
import { splitAtStreaks } from '../../../calendar/streakRuns';
import type { CalendarDay } from '../../../calendar/types';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import DropZone from '../strip/DropZone';
import StreakOutline from '../tile/StreakOutline';
import { roomStyles } from '../tile/styles';
import type { PageProps } from '../types';
import DayCell from './DayCell';
import { styles } from './styles';

interface Props extends Pick<PageProps, 'mode' | 'context'> {
  days: CalendarDay[];
}

const streaksIn = (cells: GridCell[]) =>
  splitAtStreaks(cells, (cell) => typeof cell === 'object' && cell.isInBadStreak).filter((run) => run.isStreak);

const columns = (count: number) => `${(count * 100) / DAYS_IN_WEEK}%` as const;

/** Cells are keyed by position, so another month reuses the views that are there. */
const MonthGrid = ({ days, mode, context }: Props) => {
  const { weekStart } = context.format;
  const rows = useMemo(() => monthRows(days, weekStart), [days, weekStart]);

  return (
    <View style={styles.grid}>
      {rows.map((cells, row) => (
        <DropZone
          key={row}
          days={cells.map((cell) => (typeof cell === 'number' ? null : cell.date))}
          style={styles.row}
        >
          {cells.map((cell, column) =>
            typeof cell === 'number' ? (
              <View key={column} aria-hidden style={styles.cell}>
                <Text
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={[roomStyles[context.room].date, styles.outsideDay]}
                >
                  {cell}
                </Text>
              </View>
            ) : (
              <DayCell key={column} day={cell} mode={mode} context={context} />
            ),
          )}
          {streaksIn(cells).map(({ start, items }) => (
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
