import { TABLES } from '../../src/backup/records';
import { indicatorTable, indicatorValueTable } from '../../src/indicators/storage';
import { sleepTable } from '../../src/sleep/storage';
import { templateTable } from '../../src/templates/storage';
import { workoutTable } from '../../src/workouts/storage';
import { aNight, anIndicator, aTemplate, aValue, aWorkout } from '../../test/records';
import { createTestPhone, launchTestPhone } from '../../test/testPhone';

test('a write that fails takes neither its neighbours nor a reader with it', async () => {
  const { core } = await launchTestPhone();
  const causes = [];
  core.changes.subscribe((cause) => causes.push(cause));
  const [failed, read, saved] = await Promise.allSettled([
    core.database.write(async (sql) => {
      await sleepTable.insert(sql, [aNight('2027-03-01')]);
      throw new Error('halfway');
    }),
    core.database.read(sleepTable.select),
    core.database.write((sql) => sleepTable.insert(sql, [aNight('2027-03-02')])),
  ]);
  expect([failed.reason.message, read.value, saved.status]).toEqual(['halfway', [], 'fulfilled']);
  expect(await core.database.read(sleepTable.select)).toEqual([aNight('2027-03-02')]);
  expect(causes).toEqual(['data']);
});

test.each([
  ['a second entry for a night', sleepTable, [aNight('2027-03-01'), aNight('2027-03-01', 300, { id: 'twin' })]],
  ['a workout of an unknown type', workoutTable, [aWorkout('2027-03-01', { activityTypeId: 'gone' })]],
  ['a value of an unknown indicator', indicatorValueTable, [aValue('2027-03-01', 1)]],
])('the database itself refuses %s', async (_, table, records) => {
  const { database } = (await launchTestPhone()).core;
  await expect(database.write((sql) => table.insert(sql, records))).rejects.toMatchObject({
    code: expect.stringContaining('SQLITE_CONSTRAINT'),
  });
  expect(await database.read(table.count)).toBe(0);
});

test('saving a template again keeps its workouts linked, and deleting it keeps the workouts', async () => {
  const { database } = (await launchTestPhone()).core;
  await database.write(async (sql) => {
    await templateTable.insert(sql, [aTemplate()]);
    await workoutTable.insert(sql, [aWorkout('2027-03-01', { templateId: 'morning-run' })]);
    await templateTable.save(sql, [aTemplate({ name: 'Dawn run' })]);
  });
  expect(await database.read(workoutTable.select)).toMatchObject([{ templateId: 'morning-run' }]);
  await database.write((sql) => templateTable.remove(sql, ['morning-run']));
  expect(await database.read(workoutTable.select)).toMatchObject([{ templateId: null }]);
});

test('more rows than one statement takes come back in order, with every digit', async () => {
  const { database } = (await launchTestPhone()).core;
  const numbers = [Number.MAX_VALUE, Number.MIN_VALUE, ...Array.from({ length: 10_001 }, (_, index) => index / 7)];
  await database.write(async (sql) => {
    await indicatorTable.insert(sql, [anIndicator()]);
    await indicatorValueTable.insert(
      sql,
      numbers.map((number) => aValue('2027-03-01', number)),
    );
  });
  const stored = await database.read((sql) => indicatorValueTable.select(sql, 'ORDER BY rowid'));
  expect(stored.map(({ value }) => value)).toEqual(numbers);
});

test('a first launch that fails while migrating leaves nothing behind, and the next one works', async () => {
  const { connection, sqlite, launch } = createTestPhone();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('full'));
  await expect(launch()).rejects.toThrow('full');
  expect(sqlite.pragma('user_version', { simple: true })).toBe(0);
  expect(sqlite.prepare('SELECT count(*) FROM sqlite_schema').pluck().get()).toBe(0);
  expect(await (await launch()).database.read(TABLES.activityTypes.count)).toBeGreaterThan(70);
});

test('every table of records has a twin with the same columns, for the copy that a restore keeps', async () => {
  const { sqlite } = await launchTestPhone();
  const columnsOf = (table) => sqlite.pragma(`table_info(${table})`).map(({ name }) => name);
  for (const { name } of Object.values(TABLES)) {
    expect(columnsOf(`Kept${name}`)).toEqual(columnsOf(name));
  }
});
