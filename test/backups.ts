import { exportBackup } from '../src/backup/exportBackup';
import { readBackup } from '../src/backup/readBackup';
import { readAllRecords } from '../src/backup/records';
import { restoreBackup } from '../src/backup/restoreBackup';
import { readKeptAt, readKeptCopy } from '../src/backup/storage';
import { aFile } from './fakeFiles';
import { someRecords } from './records';

/** A version 1 backup file; a test names only the lists and members that it is about. */
export const aBackupText = (members = {}) =>
  JSON.stringify({ schemaVersion: 1, exportedAt: '2027-03-20T18:00:00+01:00', settings: {}, ...someRecords(members) });

export const restoreText = async (core, text) => restoreBackup(core, await readBackup(aFile(text)));

export async function exportText(core) {
  const outcome = await exportBackup(core, 'share');
  if (outcome !== 'exported') {
    throw new Error(`The export was ${outcome}.`);
  }
  return core.services.files.handedOver.at(-1).text;
}

/** All that a restore replaces. */
export const readEverything = async (core) => ({
  records: await core.database.read((sql) => readAllRecords(sql)),
  keptCopy: (await core.database.read(readKeptAt)) && (await core.database.read(readKeptCopy)),
  settings: core.state.getState().settings,
});
