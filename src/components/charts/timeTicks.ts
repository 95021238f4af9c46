import { daysInYear } from 'date-fns/constants';
import { type Day, type DayRange, daysBetween, periodRange, type PeriodUnit, shiftPeriod, yearOf } from '../../dates';
import type { DayStyle, Format } from '../../i18n/createFormat';

export interface TimeTick {
  day: Day;
  label: string;
}

const DAYS_PER_UNIT: Record<PeriodUnit, number> = { day: 1, week: 7, month: daysInYear / 12, year: daysInYear };

const stridesOf = (unit: PeriodUnit, counts: number[]) => counts.map((count) => ({ unit, count }));

const STRIDES = [
  ...stridesOf('day', [1, 2, 3]),
  ...stridesOf('week', [1, 2]),
  ...stridesOf('month', [1, 2, 3, 6]),
  ...stridesOf('year', [1, 2, 5, 10, 20, 50, 100]),
];

function styleOf(unit: PeriodUnit, day: Day): DayStyle {
  if (unit === 'day' || unit === 'week') {
    return 'dayMonth';
  }
  return day.endsWith('-01-01') ? 'year' : 'shortMonth';
}

/** The starts of days, weeks, months or years: as many as fit, given room for this many labels. */
export function timeTicks({ from, to }: DayRange, room: number, format: Format): TimeTick[] {
  const daysPerLabel = (daysBetween(from, to) + 1) / room;
  const { unit, count } =
    STRIDES.find((stride) => stride.count * DAYS_PER_UNIT[stride.unit] >= daysPerLabel) ?? STRIDES[STRIDES.length - 1];
  const origin =
    unit === 'year'
      ? `${yearOf(from) - (yearOf(from) % count)}-01-01`
      : periodRange(unit === 'month' ? 'year' : unit, from, format.weekStart).from;

  const ticks = [];
  for (let day = origin; day <= to; day = shiftPeriod(unit, day, count)) {
    if (day >= from) {
      ticks.push({ day, label: format.day(day, styleOf(unit, day)) });
    }
  }
  return ticks;
}
