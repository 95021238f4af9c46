import { daysInYear } from 'date-fns/constants';
import { type Day, type DayRange, daysBetween, periodRange, type PeriodUnit, shiftPeriod, yearOf } from '../../dates';
import type { DayStyle, Format } from '../../i18n/createFormat';

interface TimeTick {
  day: Day;
  label: string;
}

const UNITS: Record<PeriodUnit, { days: number; labelWidth: number }> = {
  day: { days: 1, labelWidth: 56 },
  week: { days: 7, labelWidth: 56 },
  month: { days: daysInYear / 12, labelWidth: 42 },
  year: { days: daysInYear, labelWidth: 42 },
};

const stridesOf = (unit: PeriodUnit, counts: number[]) => counts.map((count) => ({ unit, count, ...UNITS[unit] }));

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

/** The starts of days, weeks, months or years: as many as can be labelled in this width. */
export function timeTicks({ from, to }: DayRange, width: number, format: Format): TimeTick[] {
  const widthPerDay = width / (daysBetween(from, to) + 1);
  const { unit, count } =
    STRIDES.find((stride) => stride.count * stride.days * widthPerDay >= stride.labelWidth) ??
    STRIDES[STRIDES.length - 1];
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
