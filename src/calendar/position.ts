import { dayField } from '../validation/fields';
import { CALENDAR_VIEWS, type CalendarPosition } from './types';

/** Where a link leads. "today", and anything that is not a real day or month, leads to today. */
export function positionOfLink({ view, date }: { view?: string; date?: string } = {}): CalendarPosition {
  return {
    view: CALENDAR_VIEWS.find((known) => known === view) ?? 'month',
    day: dayField.safeParse(date).data ?? dayField.safeParse(`${date}-01`).data ?? null,
  };
}
