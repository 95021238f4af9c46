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
}

const DayCell = ({ day, mode, context }: Props) => (
  <Tappable
    aria-label={describeDay(day, context)}
    onPress={() => context.openDay(day.date)}
    onLongPress={() => context.addTo(day.date)}
    style={styles.cell}
  >
    <DayTile tile={tileOf(day, mode, context)} room={context.room} style={layouts.fill} />
  </Tappable>
);

export default memo(DayCell);
