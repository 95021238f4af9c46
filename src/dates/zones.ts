import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay } from 'date-fns/constants';
import { dateTimeAtOffset, dayOf, instantAtOffset } from './times';
import type { DateTime, Day, Moment, TimeOfDay } from './types';

// No zone changes its clocks twice within this span, so equal offsets at both ends hold for all of it.
const STEADY_SPAN_MS = 4 * millisecondsInDay;
const MAX_REMEMBERED_EDGES = 512;
const edgeOffsets = new Map<string, number>();

// Whole minutes, since ISO 8601 cannot write the seconds that some offsets had a century ago.
const readOffset = (instant: number, zone: string): number => Math.round(tzOffset(zone, new Date(instant)));

// Reading an offset formats a date, which is slow enough to dominate an import.
function edgeOffset(edge: number, zone: string): number {
  const key = `${zone} ${edge}`;
  let offset = edgeOffsets.get(key);
  if (offset === undefined) {
    if (edgeOffsets.size >= MAX_REMEMBERED_EDGES) {
      edgeOffsets.clear();
    }
    offset = readOffset(edge * STEADY_SPAN_MS, zone);
    edgeOffsets.set(key, offset);
  }
  return offset;
}

/** Minutes ahead of UTC; NaN for an unknown zone. */
export function offsetAt(instant: number, zone: string): number {
  const edge = Math.floor(instant / STEADY_SPAN_MS);
  const offset = edgeOffset(edge, zone);
  return offset === edgeOffset(edge + 1, zone) ? offset : readOffset(instant, zone);
}

/** A time that the clocks skip moves forward; one that they repeat is the first. */
export function instantInZone(day: Day, time: TimeOfDay, zone: string): number {
  const asUtc = instantAtOffset(day, time, 0);
  const before = offsetAt(asUtc - millisecondsInDay, zone);
  const after = offsetAt(asUtc + millisecondsInDay, zone);
  const fits = (offset: number): boolean => offsetAt(instantAtOffset(day, time, offset), zone) === offset;
  return instantAtOffset(day, time, before !== after && !fits(before) && fits(after) ? after : before);
}

export const dateTimeInZone = (instant: number, zone: string): DateTime =>
  dateTimeAtOffset(instant, offsetAt(instant, zone));

/** A phone can name a zone that is newer than the app's zone data. Its present offset then stands in for it. */
export function momentIn(zone: string | null, now: number): Moment {
  const isKnown = zone !== null && !Number.isNaN(offsetAt(now, zone));
  return { now, zone: isKnown ? zone : dateTimeAtOffset(now, -new Date(now).getTimezoneOffset()).slice(-6) };
}

export const dateTimeAt = ({ now, zone }: Moment): DateTime => dateTimeInZone(now, zone);

export const todayAt = (moment: Moment): Day => dayOf(dateTimeAt(moment));
