import { dayOf, minutesBetween, todayAt } from '../../dates';
import { lastLoggableNight } from '../../sleep/nightForm';
import { readNights, sleepTable } from '../../sleep/storage';
import { type SleepEntry, sleepEntrySchema } from '../../sleep/types';
import { problem } from '../../validation/problems';
import { checked, RowError } from '../faults';
import type { SleepFormat, SleepRow } from '../formats/types';
import { chooseNights } from './chooseNights';
import { createTwinCheck, type Numbered, type Planning, rangeOf, readRows, readTakenIds } from './planning';

function readSleeps(planning: Planning, format: SleepFormat): Numbered<SleepEntry>[] {
  const { core, plan } = planning;
  const lastNight = lastLoggableNight(todayAt(core.services.readClock()));

  function toEntry({ id, nightDate, bedtime, wakeTime, rating = null, note = '' }: SleepRow): SleepEntry {
    if (dayOf(wakeTime) > lastNight) {
      throw new RowError({ problem: problem('nightInFuture') });
    }
    return checked(sleepEntrySchema, {
      id: id ?? core.services.createId(),
      nightDate: nightDate ?? dayOf(wakeTime),
      bedtime,
      wakeTime,
      durationMin: minutesBetween(bedtime, wakeTime),
      rating,
      note,
    });
  }

  return readRows(planning, (reader, { number }) => {
    const sleep = format.read(reader);
    if (typeof sleep !== 'string') {
      return toEntry(sleep);
    }
    (sleep === 'detail' ? plan.mergedRows : plan.skippedRows[sleep]).push(number);
    return null;
  });
}

export async function planNights(planning: Planning, format: SleepFormat): Promise<void> {
  const { sql, plan } = planning;
  const sleeps = readSleeps(planning, format);
  const isNewId = createTwinCheck(plan, await readTakenIds(sql, sleepTable, format.isOwn ? sleeps : []));
  const nights = format.isOwn
    ? sleeps.filter(({ row, item }) => isNewId(row, item.id)).map(({ row, item }) => ({ entry: item, rows: [row] }))
    : chooseNights(plan, sleeps);

  const stored = await readNights(sql, rangeOf(nights.map(({ entry }) => entry.nightDate)));
  const isNewDate = createTwinCheck(plan, new Set(stored.map((night) => night.nightDate)));
  for (const { entry, rows } of nights) {
    const isNew = isNewDate(rows[0], entry.nightDate);
    if (isNew) {
      plan.additions.sleepEntries.push(entry);
    }
    rows.slice(1).forEach((row) => (isNew ? plan.mergedRows : plan.skippedRows.alreadyLogged).push(row));
  }
}
