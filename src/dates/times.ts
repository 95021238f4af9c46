import { millisecondsInMinute } from 'date-fns/constants';
import type { DateTime, Day, TimeOfDay } from './types';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const minutesOfTime = (time: TimeOfDay): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export const timeFromMinutes = (minutes: number): TimeOfDay =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const dayOf = (dateTime: DateTime): Day => dateTime.slice(0, 10);

export const timeOf = (dateTime: DateTime): TimeOfDay => dateTime.slice(11, 16);

/** Minutes ahead of UTC. */
export function offsetOf(dateTime: DateTime): number {
  if (dateTime.endsWith('Z')) {
    return 0;
  }
  return minutesOfTime(dateTime.slice(-5)) * (dateTime.at(-6) === '-' ? -1 : 1);
}

export function dateTimeAtOffset(instant: number, offset: number): DateTime {
  const wallClock = new Date(instant + offset * millisecondsInMinute).toISOString().slice(0, 19);
  return `${wallClock}${offset < 0 ? '-' : '+'}${timeFromMinutes(Math.abs(offset))}`;
}

export const instantAtOffset = (day: Day, time: TimeOfDay, offset: number): number =>
  Date.parse(day) + (minutesOfTime(time) - offset) * millisecondsInMinute;

/** Real elapsed time, to the nearest minute. */
export const minutesBetween = (start: DateTime, end: DateTime): number =>
  Math.round((Date.parse(end) - Date.parse(start)) / millisecondsInMinute);
