import { memo, useMemo } from 'react';
import { describeDay } from '../../../calendar/describeDay';
import type { CalendarDay } from '../../../calendar/types';
import { Tappable } from '../../../components';
import { styles as tileStyles, toneColors } from '../tile/styles';
import TileFace from '../tile/TileFace';
import { tileOf } from '../tile/tileOf';
import type { PageProps } from '../types';
import { CELL_MARGIN, styles } from './styles';

interface Props extends Pick<PageProps, 'mode' | 'context' | 'isInView'> {
  day: CalendarDay;
  isNarrow?: boolean;
}

const DayCell = ({ day, mode, context, isInView, isNarrow }: Props) => {
  const tile = useMemo(() => tileOf(day, mode, context), [day, mode, context]);
  const label = useMemo(() => describeDay(day, context), [day, context]);
  return (
    <Tappable
      testID={isInView ? `day-${day.date}` : undefined}
      tabIndex={isInView ? 0 : -1}
      aria-label={label}
      hitSlop={CELL_MARGIN}
      onPress={() => context.openDay(day.date)}
      onLongPress={() => context.addTo(day.date)}
      style={[tileStyles.tile, styles.cell, { backgroundColor: toneColors[tile.tone].fill }]}
    >
      <TileFace tile={tile} isNarrow={isNarrow} />
    </Tappable>
  );
};

export default memo(DayCell);
