import { type Records, replaceAllRecords } from '../src/backup/records';
import { startCore } from '../src/startup/startCore';
import type { Core } from '../src/startup/types';
import { previewServices } from './previewServices';
import { createSampleHistory, type SampleOptions } from './sample/createSampleHistory';

const getCore = (): Promise<Core> => startCore(previewServices);

async function loadRecords(records: Records): Promise<void> {
  const core = await getCore();
  await core.database.write((sql) => replaceAllRecords(sql, records));
  await core.changes.settled();
}

/** What the panel does to the app. Browser tests and benchmarks find it on `window`. */
export const previewTools = {
  services: previewServices,
  getCore,
  loadRecords,
  loadSample: (options: SampleOptions): Promise<void> =>
    loadRecords(createSampleHistory(previewServices.readClock(), options)),

  /** Back to a new install. */
  async reset(): Promise<void> {
    const { database } = await getCore();
    await database.write(async (sql) => {
      const tables = await sql.all<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
      );
      for (const { name } of tables) {
        await sql.run(`DROP TABLE ${name}`);
      }
      await sql.run('PRAGMA user_version = 0');
    });
    localStorage.clear();
    location.assign('/');
  },
};
