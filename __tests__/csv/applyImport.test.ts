import { applyImport } from '../../src/csv/applyImport';
import { listDays } from '../../src/dates';
import { saveIndicatorValue } from '../../src/indicators/actions';
import { saveNight } from '../../src/sleep/actions';
import { templateTable } from '../../src/templates/storage';
import { editWorkout } from '../../src/workouts/actions';
import { aNight, aTemplate, aWorkout } from '../../test/records';
import { fixture, importInto, phoneWith, planOn, recordsOf, typedValues } from './support';

const NIGHT = { nightDate: '2026-11-17', bedtime: '21:00', wakeTime: '05:00', rating: null, note: 'Typed' };

test('undo leaves what was there before', async () => {
  const { core } = await phoneWith({ sleepEntries: [aNight('2026-11-17')], workouts: [aWorkout('2026-11-17')] });
  const before = await recordsOf(core);
  for (const text of [fixture('strava.csv'), fixture('fitbit.csv'), typedValues('2026-11-17,Mood,4')]) {
    const undo = await importInto(core, text);
    expect(await recordsOf(core)).not.toEqual(before);
    await undo();
    expect(await recordsOf(core)).toEqual(before);
  }
});

test('undo keeps a workout edited since, and a new type that a template now uses', async () => {
  const { core } = await phoneWith();
  const undo = await importInto(core, fixture('strava.csv'));
  const { workouts, activityTypes } = await recordsOf(core);
  const canoe = activityTypes.find((type) => type.name === 'Canoe');
  await editWorkout(core, workouts[0], { ...workouts[0], note: 'Windy', wantsReminder: false });
  await core.database.write((sql) => templateTable.insert(sql, [aTemplate({ activityTypeId: canoe.id })]));
  await undo();
  expect(await recordsOf(core)).toMatchObject({ workouts: [{ id: workouts[0].id, note: 'Windy' }], activityTypes });
});

test('undo keeps a night that replaced an imported one, and a new indicator with a typed value', async () => {
  const { core } = await phoneWith();
  const undos = [
    await importInto(core, fixture('fitbit.csv')),
    await importInto(core, typedValues('2026-11-17,Mood,4')),
  ];
  const { indicators } = await recordsOf(core);
  await saveNight(core, NIGHT, { mayReplace: true });
  await saveIndicatorValue(core, { indicatorId: indicators[0].id, date: '2026-11-18', value: 5 });
  await Promise.all(undos.map((undo) => undo()));
  expect(await recordsOf(core)).toMatchObject({
    sleepEntries: [{ note: 'Typed' }],
    indicators,
    indicatorValues: [{ value: 5 }],
  });
});

test('a night logged after the preview is kept, and confirming twice adds once', async () => {
  const { core } = await phoneWith();
  const plan = await planOn(core, fixture('fitbit.csv'));
  await saveNight(core, NIGHT);
  await Promise.all([applyImport(core, plan), applyImport(core, plan)]);
  expect((await recordsOf(core)).sleepEntries).toMatchObject([{ note: 'Typed' }, { nightDate: '2026-11-18' }]);
});

test('a failed write leaves nothing behind and is not counted', async () => {
  const { core, sqlite } = await phoneWith();
  const before = await recordsOf(core);
  const track = jest.spyOn(core.services.analytics, 'track');
  sqlite.exec("CREATE TRIGGER Full BEFORE INSERT ON Workout BEGIN SELECT RAISE(ABORT, 'full'); END");
  await expect(importInto(core, fixture('strava.csv'))).rejects.toMatchObject({ message: 'full' });
  expect(await recordsOf(core)).toEqual(before);
  expect(track).not.toHaveBeenCalled();
});

test('a long import reports its progress and is counted once', async () => {
  const { core } = await phoneWith();
  const track = jest.spyOn(core.services.analytics, 'track');
  const days = listDays({ from: '1999-08-17', to: '2026-12-31' });
  const shares = [];
  const plan = await planOn(core, typedValues(...days.map((day) => `${day},Mood,3`)));
  await applyImport(core, plan, (share) => shares.push(share));
  expect(shares).toEqual([0.0001, 0.5001, 1]);
  expect(track.mock.calls).toEqual([['history-imported']]);
});
