import { millisecondsInMinute } from 'date-fns/constants';
import { minutesBetween, timeOf } from '../../dates';
import { type SleepEntry, sleepEntrySchema } from '../../sleep/types';
import { groupBy } from '../../utils/collections';
import { checked } from '../faults';
import type { ImportPlan } from '../types';
import { attemptRows, type Numbered } from './planning';

const LONGEST_BREAK_MS = 60 * millisecondsInMinute;
const NAP = { underMin: 180, from: '09:00', before: '20:00' };

interface Night {
  entry: SleepEntry;
  rows: number[];
}

const longestFirst = (one: SleepEntry, other: SleepEntry): number => other.durationMin - one.durationMin;

const isNap = ({ bedtime, durationMin }: SleepEntry): boolean =>
  durationMin < NAP.underMin && timeOf(bedtime) >= NAP.from && timeOf(bedtime) < NAP.before;

function groupCloseSleeps(sleeps: readonly Numbered<SleepEntry>[]): Numbered<SleepEntry>[][] {
  const timed = sleeps.map((sleep) => ({ sleep, start: Date.parse(sleep.item.bedtime) }));
  const groups: Numbered<SleepEntry>[][] = [];
  let end = -Infinity;
  for (const { sleep, start } of timed.sort((one, other) => one.start - other.start)) {
    if (start - end > LONGEST_BREAK_MS) {
      groups.push([]);
    }
    groups[groups.length - 1].push(sleep);
    end = Math.max(end, start + sleep.item.durationMin * millisecondsInMinute);
  }
  return groups;
}

/** From the first bedtime to the last wake time, with all the notes and the rating of the longest rated part. */
function joinSleeps(parts: SleepEntry[]): SleepEntry {
  if (parts.length === 1) {
    return parts[0];
  }
  const { bedtime } = parts[0];
  const last = parts.reduce((latest, part) => (minutesBetween(latest.wakeTime, part.wakeTime) > 0 ? part : latest));
  return checked(sleepEntrySchema, {
    ...last,
    bedtime,
    durationMin: minutesBetween(bedtime, last.wakeTime),
    note: [...new Set(parts.map((part) => part.note).filter(Boolean))].join('\n'),
    rating: parts.filter((part) => part.rating !== null).sort(longestFirst)[0]?.rating ?? null,
  });
}

/** Joins split sleeps, drops naps, and keeps the longest sleep of each wake date. */
export function chooseNights(plan: ImportPlan, sleeps: readonly Numbered<SleepEntry>[]): Night[] {
  const candidates: Night[] = [];
  for (const group of groupCloseSleeps(sleeps)) {
    const rows = group.map(({ row }) => row);
    const entry = attemptRows(plan, rows, () => joinSleeps(group.map(({ item }) => item)));
    if (entry && isNap(entry)) {
      rows.forEach((row) => plan.skippedRows.nap.push(row));
    } else if (entry) {
      candidates.push({ entry, rows });
    }
  }
  return [...groupBy(candidates, ({ entry }) => entry.nightDate).values()].map((sameDate) => {
    const [night, ...shorter] = sameDate.sort((one, other) => longestFirst(one.entry, other.entry));
    shorter.forEach(({ rows }) => rows.forEach((row) => plan.skippedRows.shorter.push(row)));
    return night;
  });
}
