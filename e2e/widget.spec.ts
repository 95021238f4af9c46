import { aTemplate, aWorkout } from '../test/records';
import { expect, test } from './support/fixtures';

const TODAY = '2027-03-23';
const yogaPlan = (date) => aWorkout(date, { activityTypeId: 'yoga', startTime: '19:00', status: 'planned' });

// The panel that draws the widget needs a wide window.
test.use({ viewport: { width: 1000, height: 900 } });

test('the widget shows today, opens its Day view, and follows what is done there', async ({ app }) => {
  const run = aWorkout(TODAY, { templateId: 'morning-run', startTime: '07:00' });
  await app.openWith({ templates: [aTemplate()], workouts: [run, yogaPlan(TODAY)] }, '/settings');
  const widget = app.handle('dev-widget-medium');
  await expect(widget.getByLabel('Morning run · 07:00 · 30 min · Done')).toBeVisible();
  await expect(widget.getByLabel('Yoga · 19:00 · 30 min · Planned')).toBeVisible();

  await widget.click();
  await expect(app.text('Tuesday 23 March')).toBeVisible();
  await app.phone.getByRole('button', { name: 'Mark done' }).click();
  await expect(widget.getByLabel('Yoga · 19:00 · 30 min · Done')).toBeVisible();

  await app.handle('period-next').click();
  await expect(app.text('Wednesday 24 March')).toBeVisible();
  await app.handle('dev-widget-small').click();
  await expect(app.text('Tuesday 23 March')).toBeVisible();
});

test('a tap after midnight opens the new day', async ({ app }) => {
  await app.open('/day/today');
  await app.setClock('2027-03-24T07:00:00+01:00');
  // A phone delivers the link before it reports the return to the foreground.
  await app.handle('dev-widget-small').click();
  await app.returnToForeground();
  await expect(app.text('Wednesday 24 March')).toBeVisible();
});

test('the widget turns over by itself, and counts what does not fit', async ({ app, page }) => {
  await app.openWith({ workouts: Array.from({ length: 4 }, () => yogaPlan('2027-03-24')) }, '/settings');
  await expect(app.handle('dev-widget-small')).toContainText('No workouts today');

  await page.getByLabel('With the app left closed').selectOption('tomorrow');
  await expect(app.handle('dev-widget-small')).toContainText('+2 more');
  await expect(app.handle('dev-widget-medium')).toContainText('+1 more');

  await page.getByLabel('With the app left closed').selectOption('in two months');
  await expect(app.handle('dev-widget-small')).toHaveText('Open Duskstride to see today’s plan');
});
