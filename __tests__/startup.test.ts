import { BUILTIN_TYPES } from '../src/activities/builtins';
import { activityTypeTable } from '../src/activities/storage';
import { NewerDatabaseError } from '../src/database/openDatabase';
import { sleepTable } from '../src/sleep/storage';
import { startCore } from '../src/startup/startCore';
import { aNight } from '../test/records';
import { createTestPhone, launchTestPhone } from '../test/testPhone';

test('a new install has the built-in types and follows the phone’s language', async () => {
  const { core } = await launchTestPhone({ language: 'ru' });
  expect(await core.database.read(activityTypeTable.select)).toEqual(BUILTIN_TYPES);
  expect(core.state.getState().format.duration(450)).toBe('7 ч 30 мин');
});

test('start-up runs once for the same services', async () => {
  const { services } = createTestPhone();
  expect(await startCore(services)).toBe(await startCore(services));
});

test('a failed start can be tried again', async () => {
  const { services } = createTestPhone();
  jest.spyOn(services, 'connectDatabase').mockRejectedValueOnce(new Error('locked'));
  await expect(startCore(services)).rejects.toThrow('locked');
  expect((await startCore(services)).state.getState().today).toBe('2027-03-23');
});

test('a database from a newer version is refused and left as it is', async () => {
  const { core, sqlite, launch } = await launchTestPhone();
  await core.database.write((sql) => sleepTable.insert(sql, [aNight('2027-03-01')]));
  sqlite.pragma('user_version = 99');
  const before = sqlite.serialize();
  await expect(launch()).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(sqlite.serialize().equals(before)).toBe(true);
});

test('resuming reads the clock and the zone again', async () => {
  const { core, clock } = await launchTestPhone({ now: '2027-03-10T00:30:00+01:00' });
  clock.zone = 'America/Los_Angeles';
  core.resume();
  expect(core.state.getState().today).toBe('2027-03-09');
});
