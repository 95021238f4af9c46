import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day, DayRange, Weekday } from './types';

export const SUPPORTED_DAYS: DayRange = { from: '1900-01-01', to: '2199-12-31' };

/** The day as a date whose getters ignore the engine's zone, for date-fns. */
export const dayToDate = (day: Day): Date => new UTCDateMini(Date.parse(day));

const dateToDay = (date: Date): Day => date.toISOString().slice(0, 10);

export const shiftDay = (day: Day, days: number): Day =>
  dateToDay(new Date(Date.parse(day) + days * millisecondsInDay));

/** Keeps the day of the month where the other month has it, and takes that month's last day otherwise. */
export const shiftMonth = (day: Day, months: number): Day => dateToDay(addMonths(dayToDate(day), months));

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

export const weekdayOf = (day: Day): Weekday => dayToDate(day).getDay() as Weekday;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

export const listDays = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

export function weekRange(day: Day, weekStartsOn: Weekday): DayRange {
  const from = dateToDay(startOfWeek(dayToDate(day), { weekStartsOn }));
  return { from, to: shiftDay(from, 6) };
}

export const monthRange = (day: Day): DayRange => ({
  from: `${day.slice(0, 7)}-01`,
  to: dateToDay(lastDayOfMonth(dayToDate(day))),
});

export const yearRange = (day: Day): DayRange => ({ from: `${yearOf(day)}-01-01`, to: `${yearOf(day)}-12-31` });
