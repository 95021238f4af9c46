import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  type DateTime,
  dateTimeAtOffset,
  dateTimeInZone,
  dayOf,
  instantInZone,
  offsetAt,
  timeFromMinutes,
  timeOf,
} from '../../dates';

/** An offset in minutes, or a zone's name. */
export type Zone = number | string;

// With a day's margin on each side, this is still too short for the clocks to change and change back.
const STRETCH_MS = 2 * millisecondsInDay;

let last: { zone: string; stretch: number; offset: number | null } | undefined;

/** Null near a clock change. Rows come in order of date, so the last answer usually holds for the next. */
function steadyOffset(moment: number, zone: string): number | null {
  const stretch = Math.floor(moment / STRETCH_MS);
  if (last?.stretch !== stretch || last.zone !== zone) {
    const before = offsetAt(stretch * STRETCH_MS - millisecondsInDay, zone);
    const after = offsetAt((stretch + 1) * STRETCH_MS + millisecondsInDay, zone);
    last = { zone, stretch, offset: before === after ? before : null };
  }
  return last.offset;
}

export const isKnownZone = (name: string, moment: number): boolean =>
  !Number.isNaN(steadyOffset(moment, name) ?? offsetAt(moment, name));

let lastDay = { midnight: NaN, offset: NaN, before: '', after: '' };

/** Writing a date is slow, and a day's wake time and bedtime differ only in the middle. */
function write(wallClock: number, offset: number): DateTime {
  const midnight = Math.floor(wallClock / millisecondsInDay) * millisecondsInDay;
  if (lastDay.midnight !== midnight || lastDay.offset !== offset) {
    const text = dateTimeAtOffset(midnight - offset * millisecondsInMinute, offset);
    lastDay = { midnight, offset, before: text.slice(0, 11), after: text.slice(16) };
  }
  return lastDay.before + timeFromMinutes((wallClock - midnight) / millisecondsInMinute) + lastDay.after;
}

/** For a whole minute, as all of a file's times are once rounded. */
export function showInZone(instant: number, zone: Zone): DateTime {
  const offset = typeof zone === 'number' ? zone : (steadyOffset(instant, zone) ?? offsetAt(instant, zone));
  return write(instant + offset * millisecondsInMinute, offset);
}

/** `wallClock` is what the clocks showed, counted in milliseconds as if it were UTC. */
export function readInZone(wallClock: number, zone: Zone): DateTime {
  if (typeof zone === 'number') {
    return write(wallClock, zone);
  }
  const offset = steadyOffset(wallClock, zone);
  if (offset !== null) {
    return write(wallClock, offset);
  }
  const written = dateTimeAtOffset(wallClock, 0);
  return dateTimeInZone(instantInZone(dayOf(written), timeOf(written), zone), zone);
}
