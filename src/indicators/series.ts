import type { Sql } from '../database/types';
import { type Day, type DayRange, shiftMonth, SUPPORTED_DAYS } from '../dates';
import { sumBy } from '../utils/collections';
import { type Extent, extentOf } from '../utils/extent';
import { readValuesSince } from './storage';
import type { IndicatorValue } from './types';

export const MIN_CHART_VALUES = 2;

/** Shortest first. */
export const SPANS = ['month', 'halfYear', 'year', 'all'] as const;
export type Span = (typeof SPANS)[number];

const MONTHS_IN_SPAN = { month: 1, halfYear: 6, year: 12 };
const AVERAGE_DIGITS = 3;
const MAX_FIXED_DIGITS = 100;

export interface Series {
  /** Oldest first. */
  values: IndicatorValue[];
  /** The days that the chart covers. */
  range: DayRange;
}

const startOf = (span: Span, today: Day): Day =>
  span === 'all' ? SUPPORTED_DAYS.from : shiftMonth(today, -MONTHS_IN_SPAN[span]);

/** The shortest span that holds the latest values, but no more than a year while that makes a chart. */
export function openingSpan(latest: readonly IndicatorValue[], today: Day): Span {
  const countIn = (span: Span): number => latest.filter(({ date }) => date >= startOf(span, today)).length;
  const wanted = Math.max(MIN_CHART_VALUES, countIn('year'));
  return SPANS.find((span) => countIn(span) >= wanted) ?? 'all';
}

/** A span reaches back from today, and also holds any values dated ahead. "All" runs from first value to last. */
export async function readSeries(sql: Sql, indicatorId: string, span: Span, today: Day): Promise<Series> {
  const from = startOf(span, today);
  const values = await readValuesSince(sql, indicatorId, from);
  const [first = today, last = today] = [values.at(0)?.date, values.at(-1)?.date];
  return { values, range: span === 'all' ? { from: first, to: last } : { from, to: last > today ? last : today } };
}

/** Keeps the decimals that give the spread three digits: 74.37 between 72 and 76. Adding zero turns -0 into 0. */
function roundAverage(mean: number, { lowest, highest }: Extent): number {
  const digits = Math.max(0, AVERAGE_DIGITS - Math.ceil(Math.log10(highest - lowest)));
  return digits > MAX_FIXED_DIGITS ? mean : Number(mean.toFixed(digits)) + 0;
}

/** For at least one value. */
export function summarizeValues(values: readonly IndicatorValue[]): Extent & { average: number } {
  const extent = extentOf(values);
  // Dividing first keeps the sum of very large values finite.
  const mean = sumBy(values, ({ value }) => value / values.length);
  return { ...extent, average: Math.min(extent.highest, Math.max(extent.lowest, roundAverage(mean, extent))) };
}
