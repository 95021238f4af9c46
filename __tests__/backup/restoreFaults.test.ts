import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSampleHistory } from '../../dev/sample/createSampleHistory';
import { storeKeys } from '../../src/constants/storeKeys';
import { aBackupText, readEverything, restoreText } from '../../test/backups';
import { failStatement } from '../../test/failStatement';
import { aNight, aTemplate, aWorkout } from '../../test/records';
import { createTestPhone, launchTestPhone } from '../../test/testPhone';

const OLDEST = aBackupText({ sleepEntries: [aNight('2026-01-01')] });
const OLD = aBackupText({
  templates: [aTemplate()],
  workouts: [aWorkout('2027-03-01', { templateId: 'morning-run' })],
  sleepEntries: [aNight('2027-03-01')],
  settings: { language: 'fr', workoutLeadMin: 5 },
});
const NEW = aBackupText({
  ...createSampleHistory({ now: Date.parse('2027-03-23'), zone: 'UTC' }, { days: 200 }),
  settings: { language: 'de', workoutLeadMin: 60, stepsEnabled: true },
});

async function launchOldPhone(options) {
  const phone = await launchTestPhone(options);
  await restoreText(phone.core, OLDEST);
  await restoreText(phone.core, OLD);
  return phone;
}

const wholly = {};

beforeAll(async () => {
  const { core } = await launchOldPhone();
  wholly.old = await readEverything(core);
  await restoreText(core, NEW);
  wholly.new = await readEverything(core);
});

test('whichever statement fails, the restore says so and everything stays as it was', async () => {
  const failed = [];
  while (failed.at(-1) !== 'COMMIT') {
    const { core, connection, launch } = await launchOldPhone();
    const tried = failStatement(connection, failed.length + 1);
    await expect(restoreText(core, NEW)).rejects.toBeDefined();
    failed.push(tried[failed.length]);
    expect(await readEverything(core)).toEqual(wholly.old);
    expect(await readEverything(await launch())).toEqual(wholly.old);
  }
  expect(failed).toEqual(expect.arrayContaining(['BEGIN', 'DELETE FROM KeptWorkout', 'DELETE FROM Workout']));
});

test.each([0, 4, 8])('with room for %i more pages it fails whole, and works once there is space', async (pages) => {
  const { core, sqlite, launch } = await launchOldPhone();
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true }) + pages}`);
  await expect(restoreText(core, NEW)).rejects.toBeDefined();
  expect(sqlite.inTransaction).toBe(false);
  expect(await readEverything(core)).toEqual(wholly.old);

  sqlite.pragma('max_page_count = 100000');
  await restoreText(core, NEW);
  expect(await readEverything(await launch())).toEqual(wholly.new);
});

describe('when the settings store fails', () => {
  async function restoreWithoutStore() {
    const phone = await launchOldPhone();
    const setItem = jest.spyOn(phone.services.keyValueStore, 'setItem').mockRejectedValue(new Error('full'));
    await restoreText(phone.core, NEW);
    return { ...phone, mendStore: () => setItem.mockRestore() };
  }

  test('the restore is whole at once, and at every launch until the store works again', async () => {
    const { core, launch, mendStore, storedKeys } = await restoreWithoutStore();
    expect(await readEverything(core)).toEqual(wholly.new);
    expect(await readEverything(await launch())).toEqual(wholly.new);
    mendStore();
    await launch();
    expect(JSON.parse(storedKeys.get(storeKeys.settings))).toMatchObject(wholly.new.settings);
  });

  test('a setting changed afterwards is not undone by the next launch', async () => {
    const { core, launch, mendStore } = await restoreWithoutStore();
    mendStore();
    await core.changeSettings({ language: 'it' });
    expect((await launch()).state.getState().settings).toEqual({ ...wholly.new.settings, language: 'it' });
  });

  test('the launch that finishes the restore asks for its permissions, and later ones do not', async () => {
    const { services, launch, mendStore } = await restoreWithoutStore();
    mendStore();
    const requestPermission = jest.spyOn(services.steps, 'requestPermission');
    await launch();
    await launch();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['DELETE FROM KeptSleepEntry', 'old'],
  ['DELETE FROM ActivityType', 'old'],
  ['INSERT INTO Workout', 'old'],
  ['REPLACE INTO LastRestore', 'old'],
  ['COMMIT', 'new'],
  [storeKeys.settings, 'new'],
])('a process killed after "%s" reopens wholly %s', async (lastStep, expected) => {
  const folder = mkdtempSync(join(tmpdir(), 'duskstride-'));
  const [file, storeFile] = [join(folder, 'app.db'), join(folder, 'store.json')];
  const before = await launchOldPhone({ file });
  before.sqlite.close();
  writeFileSync(storeFile, JSON.stringify([...before.storedKeys]));
  writeFileSync(join(folder, 'backup.json'), NEW);

  const script = require.resolve('../../test/killedRestore');
  const child = spawnSync(process.execPath, ['--import', 'tsx', script, folder, lastStep], { encoding: 'utf8' });
  expect(child.signal ?? child.stderr).toBe('SIGKILL');

  const after = createTestPhone({ file });
  JSON.parse(readFileSync(storeFile, 'utf8')).forEach(([key, value]) => after.storedKeys.set(key, value));
  expect(await readEverything(await after.launch())).toEqual(wholly[expected]);
  expect(after.sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
  after.sqlite.close();
  rmSync(folder, { recursive: true });
});
