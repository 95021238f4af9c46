import { replaceAllRecords } from '../../src/backup/records';
import { sleepTable } from '../../src/sleep/storage';
import { markWorkoutDone } from '../../src/workouts/actions';
import { workoutTable } from '../../src/workouts/storage';
import { aNight, aWorkout, someRecords } from '../../test/records';
import { launchTestPhone } from '../../test/testPhone';

const TODAY = '2027-03-23';

async function launchWithPlan(date = TODAY) {
  const phone = await launchTestPhone();
  const workouts = [aWorkout(date, { id: 'plan', status: 'planned' })];
  await phone.core.database.write((sql) => replaceAllRecords(sql, someRecords({ workouts })));
  await phone.core.changes.settled();
  async function faceOn(day) {
    await phone.core.changes.settled();
    return phone.services.widget.snapshot.getState().days[day]?.medium;
  }
  return { ...phone, faceOn };
}

test('a new install publishes its empty days at launch', async () => {
  const { services } = await launchTestPhone();
  expect(services.widget.snapshot.getState().days[TODAY].small.message).toBe('No workouts today');
});

test('a plan for tomorrow is in tomorrow’s widget, though the app is never opened again', async () => {
  const { faceOn } = await launchWithPlan('2027-03-24');
  expect((await faceOn('2027-03-24')).rows).toMatchObject([{ title: 'Running', isDone: false }]);
});

test('the widget follows a plan as it is done and deleted', async () => {
  const { core, faceOn } = await launchWithPlan();
  await markWorkoutDone(core, 'plan');
  expect((await faceOn(TODAY)).rows).toMatchObject([{ isDone: true }]);
  await core.database.write((sql) => workoutTable.remove(sql, ['plan']));
  expect((await faceOn(TODAY)).rows).toEqual([]);
});

test('the widget follows a language switch', async () => {
  const { core, faceOn } = await launchWithPlan();
  await core.changeSettings({ language: 'ru' });
  expect((await faceOn(TODAY)).rows).toMatchObject([{ title: 'Бег', details: '30 мин' }]);
});

test('the six weeks move on when the app is opened again', async () => {
  const { core, clock, faceOn } = await launchWithPlan('2027-05-05');
  expect(await faceOn('2027-05-05')).toBeUndefined();
  clock.now = Date.parse('2027-03-24T00:00:00+01:00');
  core.resume();
  expect((await faceOn('2027-05-05')).rows).toHaveLength(1);
});

test('a change that the widget does not show is not handed over', async () => {
  const { core, services } = await launchWithPlan();
  const publish = jest.spyOn(services.widget, 'publish');
  await core.database.write((sql) => sleepTable.insert(sql, [aNight(TODAY)]));
  core.resume();
  await core.changes.settled();
  expect(publish).not.toHaveBeenCalled();
});

test('a failed hand-over costs no record, and is made good on the next return', async () => {
  const { core, services, faceOn } = await launchWithPlan();
  jest.spyOn(services.widget, 'publish').mockRejectedValueOnce(new Error('No space left on device'));
  await markWorkoutDone(core, 'plan');
  expect((await faceOn(TODAY)).rows).toMatchObject([{ isDone: false }]);
  core.resume();
  expect((await faceOn(TODAY)).rows).toMatchObject([{ isDone: true }]);
});
