import { memo } from 'react';
import { Text } from 'react-native';
import { describeDay } from '../../../calendar/describeDay';
import type { CalendarDay } from '../../../calendar/types';
import { Tappable } from '../../../components';
import { colors, COMPACT_FONT_SCALE, layouts } from '../../../constants/theme';
import { dayOfMonth } from '../../../dates';
import DayTile from '../tile/DayTile';
import { roomStyles } from '../tile/styles';
import { tileOf } from '../tile/tileOf';
import WorkoutMark from '../tile/WorkoutMark';
import type { PageProps } from '../types';
import { styles } from './styles';

interface Props extends Pick<PageProps, 'mode' | 'context'> {
  day: CalendarDay;
  /** A day of the month before or after works like any other, but is faint and has no tile. */
  isOutside?: boolean;
}

const DayCell = ({ day, mode, context, isOutside }: Props) => {
  const tile = tileOf(day, mode, context);
  const sized = roomStyles[context.room];
  return (
    <Tappable
      aria-label={describeDay(day, context)}
      onPress={() => context.openDay(day.date)}
      onLongPress={() => context.addTo(day.date)}
      style={styles.cell}
    >
      {isOutside ? (
        <>
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={[sized.date, styles.outsideDay]}>
            {dayOfMonth(day.date)}
          </Text>
          {tile.workout && (
            <WorkoutMark {...tile.workout} color={colors.faintText} style={[sized.mark, styles.outsideMark]} />
          )}
        </>
      ) : (
        <DayTile tile={tile} room={context.room} style={layouts.fill} />
      )}
    </Tappable>
  );
};

export default memo(DayCell);
