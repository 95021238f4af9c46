import { type Day, type DayRange, monthRange, type Weekday, weekRange } from '../dates';
import type { CalendarDay } from './types';

export const DAYS_IN_WEEK = 7;

/** The month of this day, filled out to whole weeks. */
export function gridRange(day: Day, weekStart: Weekday): DayRange {
  const { from, to } = monthRange(day);
  return { from: weekRange(from, weekStart).from, to: weekRange(to, weekStart).to };
}

/** The first week always ends inside the month. */
export const monthOfGrid = (days: readonly CalendarDay[]): DayRange => monthRange(days[DAYS_IN_WEEK - 1].date);

export const weeksOf = (days: readonly CalendarDay[]): CalendarDay[][] =>
  Array.from({ length: days.length / DAYS_IN_WEEK }, (_, week) =>
    days.slice(week * DAYS_IN_WEEK, (week + 1) * DAYS_IN_WEEK),
  );
