// The fixtures are what version 1 wrote. They are never edited: every later release has to open them whole.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIST_NAMES } from '../../src/backup/records';
import { readEverything, restoreText } from '../../test/backups';
import { createTestPhone, launchTestPhone } from '../../test/testPhone';

const readFixture = (name) => readFileSync(join(__dirname, '../../test/fixtures', name), 'utf8');
const BACKUP = JSON.parse(readFixture('backup-v1.json'));

/** A later release may add fields, settings and built-in types, but loses none. */
async function expectWhole(core) {
  const { records, settings } = await readEverything(core);
  for (const list of LIST_NAMES) {
    expect(records[list].slice(0, BACKUP[list].length)).toMatchObject(BACKUP[list]);
  }
  expect(settings).toMatchObject(BACKUP.settings);
}

async function launchOnVersion1() {
  const phone = createTestPhone();
  phone.sqlite.exec(readFixture('database-v1.sql'));
  for (const [key, value] of Object.entries(JSON.parse(readFixture('store-v1.json')))) {
    phone.storedKeys.set(key, JSON.stringify(value));
  }
  return { ...phone, core: await phone.launch() };
}

test('a version 1 backup restores whole', async () => {
  const { core } = await launchTestPhone();
  await restoreText(core, readFixture('backup-v1.json'));
  await expectWhole(core);
});

test('a version 1 database and settings store open whole, with the copy that a restore kept', async () => {
  const { core } = await launchOnVersion1();
  await expectWhole(core);
  expect((await readEverything(core)).keptCopy.records.sleepEntries).toMatchObject([{ nightDate: '2026-05-10' }]);
  expect(core.backups.status.getState().lastBackupAt).toBe('2027-03-23T09:00:00+01:00');
});

test('a version 1 database ends with the same schema as a new install', async () => {
  const schemaOf = ({ sqlite }) => sqlite.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();
  expect(schemaOf(await launchOnVersion1())).toEqual(schemaOf(await launchTestPhone()));
});
