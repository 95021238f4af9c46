import type { DayContext } from '../../calendar/describeDay';
import type { CalendarMode } from '../../calendar/types';
import type { Day } from '../../dates';

export type Room = 'narrow' | 'regular' | 'wide';

/** One object that changes rarely, so that a cell redraws only when its own day does. */
export interface CalendarContext extends DayContext {
  room: Room;
  openDay(day: Day): void;
  /** Opens quick add. */
  addTo(day: Day): void;
}

export interface PageProps {
  /** The first day of the page's period. */
  start: Day;
  mode: CalendarMode;
  context: CalendarContext;
  /** The other two pages wait on either side. */
  isInView: boolean;
  /** False for a waiting page that only keeps its data ready. */
  isDrawn: boolean;
}
