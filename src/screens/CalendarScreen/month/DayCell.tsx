import { memo } from 'react';
import { describeDay } from '../../../calendar/describeDay';
import type { CalendarDay } from '../../../calendar/types';
import { Tappable } from '../../../components';
import { layouts } from '../../../constants/theme';
import DayTile from '../tile/DayTile';
import { tileOf } from '../tile/tileOf';
import type { PageProps } from '../types';
import { styles } from './styles';

interface Props extends Pick<PageProps, 'mode' | 'context'> {
  day: CalendarDay;
  isNarrow?: boolean;
}

const DayCell = ({ day, mode, context, isNarrow }: Props) => (
  <Tappable
    aria-label={describeDay(day, context)}
    onPress={() => context.openDay(day.date)}
    onLongPress={() => context.addTo(day.date)}
    style={styles.cell}
  >
    <DayTile tile={tileOf(day, mode, context)} isNarrow={isNarrow} style={layouts.fill} />
  </Tappable>
);

export default memo(DayCell);
