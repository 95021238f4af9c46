import type { Undo } from '../database/types';
import { todayAt } from '../dates';
import type { Core } from '../startup/types';
import { buildNight } from './buildNight';
import { readNight, sleepTable } from './storage';
import { type NightDraft, type SleepEntry, sleepEntrySchema, type SleepTimes } from './types';

interface SaveOptions {
  /** The night being edited. */
  id?: string;
  /** The user has agreed to lose the other night on that date. */
  mayReplace?: boolean;
}

type SaveOutcome = { saved: SleepEntry } | { inTheWay: SleepEntry };

export const saveNight = (core: Core, draft: NightDraft, { id, mayReplace }: SaveOptions = {}): Promise<SaveOutcome> =>
  core.database.write(async (sql) => {
    const { createId, readClock } = core.services;
    const edited = id === undefined ? null : await sleepTable.find(sql, id);
    const night = sleepEntrySchema.parse(buildNight(id ?? createId(), draft, readClock().zone, edited));
    const other = await readNight(sql, night.nightDate);
    if (other && other.id !== night.id) {
      if (!mayReplace) {
        return { inTheWay: other };
      }
      await sleepTable.remove(sql, [other.id]);
    }
    await sleepTable.save(sql, [night]);
    return { saved: night };
  });

export const deleteNight = (core: Core, id: string): Promise<void> =>
  core.database.write((sql) => sleepTable.remove(sql, [id]));

/** Null when today's night is already logged. */
export async function logTodaysNight(core: Core, times: SleepTimes): Promise<{ night: SleepEntry; undo: Undo } | null> {
  const nightDate = todayAt(core.services.readClock());
  const outcome = await saveNight(core, { nightDate, ...times, rating: null, note: '' });
  return 'saved' in outcome ? { night: outcome.saved, undo: () => deleteNight(core, outcome.saved.id) } : null;
}
