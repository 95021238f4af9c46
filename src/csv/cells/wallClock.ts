import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { type DateTime, dateTimeAtOffset, dateTimeInZone, dayOf, instantInZone, offsetAt, timeOf } from '../../dates';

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

export const showInZone = (instant: number, zone: Zone): DateTime =>
  dateTimeAtOffset(instant, typeof zone === 'number' ? zone : (steadyOffset(instant, zone) ?? offsetAt(instant, zone)));

/** `wallClock` is what the clocks showed, counted in milliseconds as if it were UTC. */
export function readInZone(wallClock: number, zone: Zone): DateTime {
  if (typeof zone === 'number') {
    return dateTimeAtOffset(wallClock - zone * millisecondsInMinute, zone);
  }
  const offset = steadyOffset(wallClock, zone);
  if (offset !== null) {
    return readInZone(wallClock, offset);
  }
  const written = dateTimeAtOffset(wallClock, 0);
  return dateTimeInZone(instantInZone(dayOf(written), timeOf(written), zone), zone);
}
