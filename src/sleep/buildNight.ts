import {
  type DateTime,
  dateTimeAtOffset,
  dateTimeInZone,
  type Day,
  dayOf,
  instantAtOffset,
  instantInZone,
  minutesBetween,
  offsetAt,
  offsetOf,
  shiftDay,
  type TimeOfDay,
  timeOf,
} from '../dates';
import type { NightDraft, SleepEntry, SleepTimes } from './types';

export const timesOf = (night: SleepEntry): SleepTimes => ({
  bedtime: timeOf(night.bedtime),
  wakeTime: timeOf(night.wakeTime),
});

const wasSleptIn = (zone: string, { bedtime, wakeTime }: SleepEntry): boolean =>
  [bedtime, wakeTime].every((dateTime) => offsetAt(Date.parse(dateTime), zone) === offsetOf(dateTime));

/** The unchecked record for a draft. An edit that keeps the date is read in the zone where the night was slept. */
export function buildNight(id: string, draft: NightDraft, zone: string, edited?: SleepEntry | null): SleepEntry {
  const { nightDate } = draft;
  const stored = edited?.nightDate === nightDate ? edited : null;

  function place(end: keyof SleepTimes, day: Day, time: TimeOfDay): DateTime {
    if (stored && dayOf(stored[end]) === day && timeOf(stored[end]) === time) {
      return stored[end];
    }
    if (stored && !wasSleptIn(zone, stored)) {
      const offset = offsetOf(stored[end]);
      return dateTimeAtOffset(instantAtOffset(day, time, offset), offset);
    }
    return dateTimeInZone(instantInZone(day, time, zone), zone);
  }

  // A night slept on a flight can start on a day that its two times alone would not give.
  const keepsTimes = stored && timeOf(stored.bedtime) === draft.bedtime && timeOf(stored.wakeTime) === draft.wakeTime;
  const bedDay = keepsTimes ? dayOf(stored.bedtime) : shiftDay(nightDate, draft.bedtime > draft.wakeTime ? -1 : 0);
  const bedtime = place('bedtime', bedDay, draft.bedtime);
  const wakeTime = place('wakeTime', nightDate, draft.wakeTime);
  return { ...draft, id, bedtime, wakeTime, durationMin: minutesBetween(bedtime, wakeTime) };
}
