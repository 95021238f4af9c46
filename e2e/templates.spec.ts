import { aTemplate, aWorkout } from '../test/records';
import { expect, test } from './support/fixtures';
import { expectSpoken } from './support/looks';

const templates = [aTemplate()];
const namesInOrder = async (app) =>
  (await app.query('SELECT name FROM Template ORDER BY "order"')).map((row) => row.name);

test('a tap logs a template for today, and the next tap shows last time', async ({ app }) => {
  await app.open();
  await app.button(/^Create your first template/).click();
  await app.field('Name').fill('Morning run');
  await app.field('Distance').fill('5');
  await app.save();

  await app.handle(/^template-/).click();
  await expect(app.text('First time')).toBeVisible();
  await expect(app.field('Distance')).toHaveValue('5');
  await app.button('Close').click();
  await expectSpoken(app, '2027-03-23', /Morning run, Done/);

  await app.handle(/^template-/).click();
  await expect(app.text('Last time: 30 min · 5 km · 23 Mar')).toBeVisible();
});

test('a template tapped twice makes one workout, which Undo removes', async ({ app }) => {
  await app.openWith({ templates });
  await app.handle('template-morning-run').evaluate(async (chip) => {
    for (const pause of [0, 0, 150]) {
      await new Promise((resolve) => setTimeout(resolve, pause));
      chip.click();
    }
  });
  await expect(app.text('First time')).toBeVisible();
  expect(await app.query('SELECT id FROM Workout')).toHaveLength(1);
  await app.button('Undo').click();
  await expectSpoken(app, '2027-03-23', 'Tuesday 23 March. Today');
});

test('after a night in the background, a tap is dated the new day', async ({ app }) => {
  await app.setClock('2027-03-23T23:59:00+01:00');
  await app.openWith({ templates });
  await app.setClock('2027-03-24T07:00:00+01:00');
  await app.returnToForeground();
  await app.handle('template-morning-run').click();
  await expect(app.button('Date: Wednesday 24 March')).toBeVisible();
});

test('quick add plans a template without a drag, and shows its name as typed', async ({ app }) => {
  const name = "<b>x</b> {{a}} '; --";
  await app.openWith({ templates: [aTemplate({ name })] }, '/day/2027-03-26');
  await app.button('Add').click();
  await app.sheet.getByRole('button', { name }).click();
  await expect(app.text(`Planned for 26 Mar: ${name}`)).toBeVisible();
  await expectSpoken(app, '2027-03-26', `Friday 26 March. ${name}, Planned`);
});

test('templates are reordered by dragging or from the handle, and the strip follows', async ({ app }) => {
  await app.openWith(
    { templates: ['A', 'B', 'C'].map((name, order) => aTemplate({ id: name, name, order })) },
    '/templates',
  );
  await app.dragOnto(app.button('Reorder A'), app.button('Reorder C'));
  await expect.poll(() => namesInOrder(app)).toEqual(['B', 'C', 'A']);
  await app.button('Reorder C').click();
  await app.button('Move up').click();
  await app.tab('Calendar').click();
  await expect(app.handle(/^template-/)).toContainText(['C', 'B', 'A']);
});

test('a workout is saved as a template, and deleting a template keeps its workouts', async ({ app }) => {
  const workouts = [
    aWorkout('2027-03-23', { activityTypeId: 'yoga', durationMin: 40 }),
    aWorkout('2027-03-22', { templateId: 'morning-run' }),
  ];
  await app.openWith({ templates, workouts }, '/day/today');
  await app.text('Yoga').click();
  await app.button('Save as a template').click();
  await expect(app.field('Name')).toHaveValue('Yoga');
  await app.save();
  await expect.poll(() => namesInOrder(app)).toEqual(['Morning run', 'Yoga']);

  await app.open('/templates');
  await app.dragBy(app.text('Morning run'), -110, 0);
  await expect(app.dialog).toContainText('its title changes');
  await app.confirm();
  await app.tab('Calendar').click();
  await expectSpoken(app, '2027-03-22', /Running, Done/);
});

test('seven taps plan eight weeks of three workouts, and one deletion takes the later ones', async ({ app }) => {
  await app.openWith({ templates });
  await app.tab('Templates').click();
  await app.button('Plan weeks: Morning run').click();
  for (const weekday of ['Monday', 'Wednesday', 'Friday']) {
    await app.control('checkbox', weekday).click();
  }
  await app.control('radio', '8 weeks').click();
  await app.save();
  await expect(app.text('24 workouts planned')).toBeVisible();

  await app.open('/day/2027-03-29');
  await app.button(/^Morning run · Planned/).click();
  await app.button('Delete').click();
  await app.button('This and 21 later planned ones from this template').click();
  await expect
    .poll(() => app.query('SELECT date FROM Workout ORDER BY date'))
    .toEqual([{ date: '2027-03-24' }, { date: '2027-03-26' }]);
});
