import { forgetImport } from '../csv/lastImport';
import { dateTimeAt } from '../dates';
import { defaultSettings, salvageSettings } from '../settings/rules';
import type { Settings } from '../settings/types';
import type { Core } from '../startup/types';
import { askForSteps } from '../steps/access';
import { sumBy } from '../utils/collections';
import { countStoredRecords, hasRecords } from './counts';
import { LIST_NAMES, replaceAllRecords } from './records';
import { keepCopy, readLastRestore, writeLastRestore } from './storage';
import type { Restorable } from './types';

/** A setting that is left out takes its default, but silence neither switches the language nor ends an opt-out. */
const completeSettings = (core: Core, given: Partial<Settings>, { language, analyticsEnabled }: Settings): Settings =>
  salvageSettings(given, { ...defaultSettings(core.services.readPhoneConventions()), language, analyticsEnabled });

/** Has the reminders scheduled afresh, and asks for the permissions that the restored data needs. */
export async function announceRestore(core: Core): Promise<void> {
  const { changes, state } = core;
  changes.emit('restore');
  // Android shows one permission prompt at a time, and the reminders' comes first.
  await changes.settled();
  if (state.getState().settings.stepsEnabled) {
    askForSteps(core);
  }
}

/** Replaces every record and setting. If it rejects, nothing has changed. `onProgress` hears a share from 0 to 1. */
export async function restoreBackup(
  core: Core,
  backup: Restorable,
  onProgress?: (share: number) => void,
): Promise<void> {
  const { services, database } = core;
  const total = sumBy(LIST_NAMES, (list) => backup.records[list].length);
  let written = 0;

  await core.restoreSettings((replaced) =>
    database.write(async (sql) => {
      // A copy of nothing must not push out an earlier copy of something.
      if (hasRecords(await countStoredRecords(sql))) {
        await keepCopy(sql, dateTimeAt(services.readClock()), replaced);
      }
      await replaceAllRecords(sql, backup.records, (rows) => onProgress?.((written += rows) / total));
      const restore = { restoreId: services.createId(), settings: completeSettings(core, backup.settings, replaced) };
      await writeLastRestore(sql, restore);
      return restore;
    }),
  );

  // Its Undo would delete restored records that have the same ids.
  forgetImport();
  if (backup.source === 'file') {
    await core.backups.recordRestore(backup.exportedAt);
  }
  services.analytics.track('backup-restored');
  await announceRestore(core);
}

/** Takes on the settings of a restore that was stopped after its commit. Resolves to whether there was one. */
export async function finishInterruptedRestore(core: Core, finishedRestoreId?: string): Promise<boolean> {
  const last = await core.database.read(readLastRestore);
  if (last === null || last.restoreId === finishedRestoreId) {
    return false;
  }
  await core.restoreSettings(async (replaced) => ({
    restoreId: last.restoreId,
    settings: completeSettings(core, last.settings, replaced),
  }));
  return true;
}
