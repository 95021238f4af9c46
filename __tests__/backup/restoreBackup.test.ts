import { BUILTIN_TYPES } from '../../src/activities/builtins';
import { readBackup } from '../../src/backup/readBackup';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { readKeptCopy } from '../../src/backup/storage';
import { aBackupText, exportText, readEverything, restoreText } from '../../test/backups';
import { aFile } from '../../test/fakeFiles';
import { aNight, anIndicator, aTemplate, aValue, aWorkout } from '../../test/records';
import { launchTestPhone } from '../../test/testPhone';

const FIRST = aBackupText({
  templates: [aTemplate()],
  workouts: [aWorkout('2027-03-01', { templateId: 'morning-run', distanceKm: 0.1 + 0.2 })],
  indicators: [anIndicator()],
  indicatorValues: [aValue('2027-03-01', 74.2)],
  settings: { language: 'fr', bedtimeReminder: '22:00' },
});
const SECOND = aBackupText({ sleepEntries: [aNight('2027-03-02')], settings: { language: 'de' } });

const goBack = async (core) => restoreBackup(core, await core.database.read(readKeptCopy));

test('a restore replaces every record and setting, and leaves the built-in types in place', async () => {
  const { core, launch } = await launchTestPhone();
  await restoreText(core, FIRST);
  await restoreText(core, SECOND);
  expect(core.state.getState().format.duration(450)).toBe('7 Std. 30 Min.');
  expect(await readEverything(await launch())).toMatchObject({
    records: { activityTypes: BUILTIN_TYPES, sleepEntries: [aNight('2027-03-02')], workouts: [], indicatorValues: [] },
    settings: { language: 'de', bedtimeReminder: null },
  });
});

test('a file without settings neither switches the language nor ends an opt-out', async () => {
  const { core } = await launchTestPhone();
  await core.changeSettings({ language: 'ru', analyticsEnabled: false, distanceUnit: 'mi' });
  await restoreText(core, aBackupText());
  expect(core.state.getState().settings).toMatchObject({ language: 'ru', analyticsEnabled: false, distanceUnit: null });
});

test('going back returns the replaced data and settings, and can itself be gone back from', async () => {
  const { core } = await launchTestPhone();
  await restoreText(core, FIRST);
  const { keptCopy, ...first } = await readEverything(core);
  expect(keptCopy).toBeNull();
  await restoreText(core, SECOND);
  const second = await readEverything(core);
  expect(second.keptCopy).toEqual({ source: 'keptCopy', exportedAt: '2027-03-23T09:00:00+01:00', ...first });

  await goBack(core);
  expect(await readEverything(core)).toMatchObject(first);
  await goBack(core);
  expect(await readEverything(core)).toEqual(second);
});

test('restoring over an empty phone does not lose the copy kept before', async () => {
  const { core } = await launchTestPhone();
  await restoreText(core, FIRST);
  const { records } = await readEverything(core);
  await restoreText(core, aBackupText());
  await restoreText(core, SECOND);
  expect((await readEverything(core)).keptCopy.records).toEqual(records);
});

test('progress rises to the whole', async () => {
  const { core } = await launchTestPhone();
  const shares = [];
  await restoreBackup(core, await readBackup(aFile(FIRST)), (share) => shares.push(share));
  expect(shares).toEqual([0.25, 0.5, 0.75, 1]);
});

test('the restore is announced once, with its settings in force', async () => {
  const { core } = await launchTestPhone();
  const languages = [];
  core.changes.subscribe((cause) => cause === 'restore' && languages.push(core.state.getState().settings.language));
  await restoreText(core, FIRST);
  expect(languages).toEqual(['fr']);
});

test('the steps permission is asked only if the settings enable steps, and its failure is harmless', async () => {
  const { core, services } = await launchTestPhone();
  const requestPermission = jest.spyOn(services.steps, 'requestPermission').mockRejectedValue(new Error('no store'));
  await restoreText(core, FIRST);
  expect(requestPermission).not.toHaveBeenCalled();
  await restoreText(core, aBackupText({ settings: { stepsEnabled: true } }));
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('exports that overlap a restore hold records and settings from the same side of it', async () => {
  const { core, services } = await launchTestPhone();
  await restoreText(core, FIRST);
  const second = await readBackup(aFile(SECOND));
  await Promise.all([exportText(core), restoreBackup(core, second), exportText(core)]);
  const sides = services.files.handedOver.map(({ text }) => JSON.parse(text));
  expect(sides.map(({ settings, workouts }) => [settings.language, workouts.length])).toEqual([
    ['fr', 1],
    ['de', 0],
  ]);
});
