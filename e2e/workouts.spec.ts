import { aWorkout } from '../test/records';
import { expect, test } from './support/fixtures';
import { expectSpoken } from './support/looks';

async function startWorkout(app) {
  await app.button('Add').click();
  await app.sheet.getByRole('button', { name: 'Workout' }).click();
}

const sled = { id: 'sled', name: 'Sledding', icon: 'sledding', builtin: false, archived: false };

test('a workout is logged, edited and deleted', async ({ app }) => {
  await app.open();
  await startWorkout(app);
  await app.field('Distance').fill('5,5');
  await app.pickerField('Activity type').click();
  await app.field('Search').fill('CYCL');
  await app.control('radio', 'Cycling').click();
  await app.pick('Start time', '07:30');
  await app.save();
  await expectSpoken(app, '2027-03-23', /Cycling, Done/);

  await app.open('/day/2027-03-23');
  await app.text('07:30 · 30 min · 5.5 km').click();
  await app.field('Duration').fill('95');
  await app.save();
  await app.text('07:30 · 1 h 35 min · 5.5 km').click();
  await app.button('Delete').click();
  await app.confirm();
  await expect(app.text('Nothing logged yet')).toBeVisible();
});

test('Save tapped twice makes one workout', async ({ app }) => {
  await app.open();
  await startWorkout(app);
  await app.handle('form-save').evaluate((save) => [save.click(), save.click()]);
  await expectSpoken(app, '2027-03-23', 'Tuesday 23 March. Today. Running, Done');
  expect(await app.query('SELECT id FROM Workout')).toHaveLength(1);
});

test('each bad field gets its message', async ({ app }) => {
  await app.open();
  await startWorkout(app);
  await app.field('Duration').fill('0');
  await app.field('Distance').fill('2,500');
  await app.save();
  await expect(app.handle('error-message')).toHaveText([
    'The duration must be 1 to 10,080 whole minutes.',
    'Do you mean 2.5 or 2500? Type it that way.',
  ]);
});

test('a failed write keeps the form and its text, and leaving asks first', async ({ app }) => {
  await app.open();
  await startWorkout(app);
  await app.field('Note').fill('Hill repeats');
  await app.query('PRAGMA query_only = ON');
  await app.save();
  await expect(app.handle('error-message')).toContainText('could not be saved');
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await app.query('PRAGMA query_only = OFF');
  await app.save();
  await expect.poll(() => app.query('SELECT note FROM Workout')).toEqual([{ note: 'Hill repeats' }]);

  await startWorkout(app);
  await app.field('Note').fill('Never mind');
  await app.button('Close').click();
  await app.confirm();
  await expectSpoken(app, '2027-03-23', 'Tuesday 23 March. Today. Running, Done');
});

test('a missed plan is moved to today and marked done', async ({ app }) => {
  await app.openWith({ workouts: [aWorkout('2027-03-22', { status: 'planned' })] }, '/day/2027-03-22');
  await expectSpoken(app, '2027-03-22', /Missed/);
  await app.button('Move to today').click();
  await expectSpoken(app, '2027-03-23', /Planned/);
  await app.handle('day-2027-03-23').click();
  await app.button('Mark done').click();
  await expectSpoken(app, '2027-03-23', /Done/);
});

test('the picker lists recent types first, and can make a new one', async ({ app }) => {
  const workouts = [
    aWorkout('2027-03-20', { activityTypeId: 'tennis' }),
    aWorkout('2027-03-21', { activityTypeId: 'yoga' }),
  ];
  await app.openWith({ workouts });
  await startWorkout(app);
  await app.pickerField('Activity type').click();
  await expect(app.phone.getByRole('radio')).toContainText(['Yoga', 'Tennis', 'Aerobics']);
  await app.field('Search').fill('Dog walk');
  await app.button('New activity type').click();
  await app.control('radio', 'Dog').click();
  await app.save();
  await expect(app.button('Activity type: Dog walk')).toBeVisible();
  await app.save();
  await expectSpoken(app, '2027-03-23', /Dog walk, Done/);
});

test('a custom type is deleted when unused, and archived when used', async ({ app }) => {
  const activityTypes = [sled, { ...sled, id: 'spare', name: 'Spare' }];
  await app.openWith({ activityTypes, workouts: [aWorkout('2027-03-20', { activityTypeId: 'sled' })] }, '/settings');
  await app.button(/^Activity types/).click();
  for (const [name, reason] of [
    ['Spare', 'No workout or template uses it.'],
    ['Sledding', 'cannot be deleted while it is used (1 workout)'],
  ]) {
    await app.button(name).click();
    await app.button('Delete').click();
    await expect(app.dialog).toContainText(reason);
    await app.confirm();
  }
  await expect(app.button('Bring back Sledding')).toBeVisible();
  expect(await app.query('SELECT id FROM ActivityType WHERE NOT builtin')).toEqual([{ id: 'sled' }]);

  await app.open();
  await expectSpoken(app, '2027-03-20', /Sledding/);
  await startWorkout(app);
  await app.pickerField('Activity type').click();
  await app.field('Search').fill('sled');
  await expect(app.text('No match')).toBeVisible();
});
