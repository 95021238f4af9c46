import { monthRange, shiftDay, shiftMonth, SUPPORTED_DAYS, weekRange, yearRange } from './days';
import type { Day, DayRange, Weekday } from './types';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export function periodRange(unit: PeriodUnit, day: Day, weekStart: Weekday): DayRange {
  switch (unit) {
    case 'day':
      return { from: day, to: day };
    case 'week':
      return weekRange(day, weekStart);
    case 'month':
      return monthRange(day);
    case 'year':
      return yearRange(day);
  }
}

export function shiftPeriod(unit: PeriodUnit, day: Day, steps: number): Day {
  switch (unit) {
    case 'day':
      return shiftDay(day, steps);
    case 'week':
      return shiftDay(day, steps * 7);
    case 'month':
      return shiftMonth(day, steps);
    case 'year':
      return shiftMonth(day, steps * 12);
  }
}

export const nearestSupportedDay = (day: Day): Day => [SUPPORTED_DAYS.from, day, SUPPORTED_DAYS.to].sort()[1];
