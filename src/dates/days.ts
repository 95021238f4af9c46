// Days are counted on UTC's calendar, where each has 24 hours and the engine's zone plays no part.
import { millisecondsInDay } from 'date-fns/constants';
import type { Day, DayRange, Weekday } from './types';

export const SUPPORTED_DAYS: DayRange = { from: '1900-01-01', to: '2199-12-31' };

/** The day that an instant has in UTC. */
export const dayAt = (instant: number): Day => new Date(instant).toISOString().slice(0, 10);

const monthIndexOf = (day: Day): number => Number(day.slice(5, 7)) - 1;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const weekdayOf = (day: Day): Weekday => new Date(day).getUTCDay() as Weekday;

/** Noon of the day in the engine's zone, for date-fns to format. */
export const dayToDate = (day: Day): Date => new Date(yearOf(day), monthIndexOf(day), dayOfMonth(day), 12);

export const shiftDay = (day: Day, days: number): Day => dayAt(Date.parse(day) + days * millisecondsInDay);

const endOfMonth = (day: Day, monthsLater: number): number =>
  Date.UTC(yearOf(day), monthIndexOf(day) + monthsLater + 1, 0);

/** Keeps the day of the month where the other month has it, and takes that month's last day otherwise. */
export const shiftMonth = (day: Day, months: number): Day =>
  dayAt(Math.min(Date.UTC(yearOf(day), monthIndexOf(day) + months, dayOfMonth(day)), endOfMonth(day, months)));

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

export const listDays = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

export function weekRange(day: Day, weekStart: Weekday): DayRange {
  const from = shiftDay(day, -((weekdayOf(day) - weekStart + 7) % 7));
  return { from, to: shiftDay(from, 6) };
}

export const monthRange = (day: Day): DayRange => ({ from: `${day.slice(0, 7)}-01`, to: dayAt(endOfMonth(day, 0)) });

export const yearRange = (day: Day): DayRange => ({ from: `${yearOf(day)}-01-01`, to: `${yearOf(day)}-12-31` });
