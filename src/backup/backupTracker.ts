import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { storeKeys } from '../constants/storeKeys';
import { type DateTime, type Day, daysBetween, todayAt } from '../dates';
import { readStoredJson } from '../services/keyValueStore';
import type { Services } from '../services/types';
import type { ChangeSignal } from '../startup/changeSignal';
import { createQueue } from '../utils/createQueue';
import { dateTimeField, dayField } from '../validation/fields';

const DAYS_BEFORE_NOTE = 30;

const statusSchema = z.object({
  lastBackupAt: dateTimeField.nullable().catch(null),
  /** The day of the oldest change that no backup holds. */
  unsavedSince: dayField.nullable().catch(null),
  noteDismissedOn: dayField.nullable().catch(null),
});

type BackupStatus = z.infer<typeof statusSchema>;

export const isBackupDue = ({ unsavedSince, noteDismissedOn }: BackupStatus, today: Day): boolean =>
  unsavedSince !== null && daysBetween(noteDismissedOn ?? unsavedSince, today) >= DAYS_BEFORE_NOTE;

/** Knows when the last backup was made, and whether the records have changed since. Nothing here rejects. */
export interface BackupTracker {
  status: StoreApi<BackupStatus>;
  /** Call as the records are read, and call the result once the file is out. A change in between stays unsaved. */
  beginExport(exportedAt: DateTime): () => Promise<void>;
  /** The records are now those of a file that the user has. */
  recordRestore(exportedAt: DateTime): Promise<void>;
  dismissNote(): Promise<void>;
}

export async function startBackupTracker(services: Services, changes: ChangeSignal): Promise<BackupTracker> {
  const store = services.keyValueStore;
  const stored = await readStoredJson(store, storeKeys.backupStatus);
  const status = createStore(() => statusSchema.parse({ ...Object(stored) }));
  const today = (): Day => todayAt(services.readClock());
  const enqueue = createQueue();
  let commits = 0;

  function update(changed: Partial<BackupStatus>): Promise<void> {
    status.setState(changed);
    const json = JSON.stringify(status.getState());
    // A backup that worked is no failure for want of this note about it.
    return enqueue(() => store.setItem(storeKeys.backupStatus, json)).catch(() => undefined);
  }

  const recordBackup = (lastBackupAt: DateTime, unsavedSince: Day | null): Promise<void> =>
    update({ lastBackupAt, unsavedSince, noteDismissedOn: null });

  changes.subscribe((cause) => {
    if (cause === 'data') {
      commits += 1;
      if (status.getState().unsavedSince === null) {
        update({ unsavedSince: today() });
      }
    }
  });

  return {
    status,
    beginExport(exportedAt) {
      const commitsInFile = commits;
      return () => recordBackup(exportedAt, commits === commitsInFile ? null : today());
    },
    recordRestore(exportedAt) {
      const lastBackupAt = status.getState().lastBackupAt ?? exportedAt;
      return recordBackup(Date.parse(lastBackupAt) > Date.parse(exportedAt) ? lastBackupAt : exportedAt, null);
    },
    dismissNote: () => update({ noteDismissedOn: today() }),
  };
}
