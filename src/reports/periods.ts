import { type Day, type DayRange, daysBetween, isWithin, periodRange, shiftDay, shiftPeriod } from '../dates';
import { dayField } from '../validation/fields';
import type { ReportPeriod, ReportRequest } from './types';

export const WIDENED_DAYS = 90;

/** Every stretch of days that a report looks at. */
export interface ReportRanges {
  period: DayRange;
  /** The two that the change compares: whole periods, or their `firstDays` while this one is in progress. */
  current: DayRange;
  previous: DayRange;
  firstDays: number | null;
  /** Ends where the period does, or today if that is sooner. */
  widened: DayRange;
}

const lengthOf = ({ from, to }: DayRange): number => daysBetween(from, to) + 1;

export function rangesOf({ unit, day, today, weekStart }: ReportRequest): ReportRanges {
  const period = periodRange(unit, day, weekStart);
  const before = periodRange(unit, shiftPeriod(unit, day, -1), weekStart);
  const end = today < period.to ? today : period.to;
  const firstDays = isWithin(today, period) ? Math.min(lengthOf({ ...period, to: today }), lengthOf(before)) : null;
  const compared = ({ from, to }: DayRange): DayRange => ({ from, to: firstDays ? shiftDay(from, firstDays - 1) : to });
  return {
    period,
    current: compared(period),
    previous: compared(before),
    firstDays,
    widened: { from: shiftDay(end, 1 - WIDENED_DAYS), to: end },
  };
}

/** Reads a link's "2027-03" or "2027". Anything else gives this month. */
export function periodFromLink(text: string | undefined, today: Day): ReportPeriod {
  const readings: ReportPeriod[] = [
    { unit: 'month', day: `${text}-01` },
    { unit: 'year', day: `${text}-${today.slice(5, 7)}-01` },
  ];
  return readings.find(({ day }) => dayField.safeParse(day).success) ?? { unit: 'month', day: today };
}
