import { millisecondsInDay } from 'date-fns/constants';
import { type Day, type DayRange, daysBetween } from '../../dates';
import { type Extent, extentOf } from '../../utils/extent';
import type { Point } from './paths';

export interface DatedValue {
  date: Day;
  value: number;
}

interface ValueAxis {
  /** Evenly spaced round numbers, lowest first. */
  ticks: number[];
  yOf: (value: number) => number;
}

/** Keeps a dot at the edge whole. */
const INSET = 6;
const ROUGH_STEPS = 5;
const ROUND_FACTORS = [1, 2, 5];
const FLAT_RELATIVE_STEP = 0.1;
// Finer steps would give ticks whose labels read the same.
const FINEST_RELATIVE_STEP = 2e-6;
const FINEST_STEP = 1e-315;
// Keeps 0.3 / 0.1, which is 2.99…, from adding an empty step.
const ROUNDING_SLACK = 1e-7;

function roundStep({ lowest, highest }: Extent): number {
  const size = Math.max(Math.abs(lowest), Math.abs(highest));
  const wanted = lowest === highest ? size * FLAT_RELATIVE_STEP : highest / ROUGH_STEPS - lowest / ROUGH_STEPS;
  const rough = size === 0 ? 1 : Math.max(wanted, size * FINEST_RELATIVE_STEP, FINEST_STEP);
  const power = Number(`1e${Math.floor(Math.log10(rough))}`);
  return power * (ROUND_FACTORS.find((factor) => factor * power >= rough) ?? 10);
}

/** Counts in steps, because the difference of two values can overflow. */
export function valueAxis(values: readonly DatedValue[], height: number): ValueAxis {
  const extent = extentOf(values);
  const step = roundStep(extent);
  const below = Math.floor(extent.lowest / step + ROUNDING_SLACK);
  const above = Math.ceil(extent.highest / step - ROUNDING_SLACK);
  const [first, last] = above - below > 1 ? [below, above] : [below - 1, above + 1];
  return {
    ticks: Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step).filter(Number.isFinite),
    yOf: (value) => INSET + ((last - value / step) / (last - first)) * (height - 2 * INSET),
  };
}

export const dayWidth = ({ from, to }: DayRange, width: number): number =>
  (width - 2 * INSET) / (daysBetween(from, to) + 1);

/** Gives the middle of a day. Every day is as wide as the next, whether or not it has a value. */
export function dayScale(range: DayRange, width: number): (day: Day) => number {
  const start = Date.parse(range.from);
  const step = dayWidth(range, width);
  return (day) => INSET + ((Date.parse(day) - start) / millisecondsInDay + 0.5) * step;
}

export function placeValues(values: readonly DatedValue[], range: DayRange, axis: ValueAxis, width: number): Point[] {
  const xOf = dayScale(range, width);
  return values.map(({ date, value }) => ({ x: xOf(date), y: axis.yOf(value) }));
}
