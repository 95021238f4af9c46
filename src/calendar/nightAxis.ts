import { minutesInDay } from 'date-fns/constants';
import { type DateTime, dayOf, daysBetween, minutesOfTime, timeFromMinutes, type TimeOfDay, timeOf } from '../dates';
import type { SleepEntry } from '../sleep/types';

/** Wall-clock minutes from the midnight that starts a night's date; the evening before is negative. */
export interface NightSpan {
  start: number;
  end: number;
}

const USUAL_AXIS: NightSpan = { start: -180, end: 540 };

function spanOf({ nightDate, bedtime, wakeTime }: SleepEntry): NightSpan {
  const place = (dateTime: DateTime): number =>
    daysBetween(nightDate, dayOf(dateTime)) * minutesInDay + minutesOfTime(timeOf(dateTime));
  return { start: place(bedtime), end: place(wakeTime) };
}

/** 21:00 to 09:00, widened by whole hours until every night fits. */
export function axisFor(nights: readonly SleepEntry[]): NightSpan {
  const edges = [USUAL_AXIS, ...nights.map(spanOf)].flatMap(({ start, end }) => [start / 60, end / 60]);
  return { start: Math.floor(Math.min(...edges)) * 60, end: Math.ceil(Math.max(...edges)) * 60 };
}

/** The times at the axis's start, middle and end. */
export const axisTimes = ({ start, end }: NightSpan): TimeOfDay[] =>
  [start, (start + end) / 2, end].map((minutes) =>
    timeFromMinutes(((minutes % minutesInDay) + minutesInDay) % minutesInDay),
  );

/** Where a night's bar lies, in percent of the axis. */
export function barOn(axis: NightSpan, night: SleepEntry): Record<'left' | 'width', `${number}%`> {
  const { start, end } = spanOf(night);
  const scale = 100 / (axis.end - axis.start);
  return { left: `${(start - axis.start) * scale}%`, width: `${Math.max(0, end - start) * scale}%` };
}
