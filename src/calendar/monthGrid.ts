import { dayOfMonth, daysBetween, shiftDay, type Weekday, weekRange } from '../dates';
import type { CalendarDay } from './types';

export const DAYS_IN_WEEK = 7;

/** A day of the month, or only the number of a day that belongs to the month before or after. */
export type GridCell = CalendarDay | number;

export function monthRows(days: readonly CalendarDay[], weekStart: Weekday): GridCell[][] {
  const first = days[0].date;
  const leading = daysBetween(weekRange(first, weekStart).from, first);
  const cellAt = (index: number): GridCell => days[index] ?? dayOfMonth(shiftDay(first, index));
  return Array.from({ length: Math.ceil((leading + days.length) / DAYS_IN_WEEK) }, (_row, row) =>
    Array.from({ length: DAYS_IN_WEEK }, (_column, column) => cellAt(row * DAYS_IN_WEEK + column - leading)),
  );
}
