import { version } from '../package.json';
import { aNight, aWorkout } from '../test/records';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const row = (app, label) => app.phone.getByRole('button', { name: label });

async function choose(app, label, option) {
  await row(app, label).click();
  await app.control('radio', option).click();
}

test('switching to German changes the words and the durations at once, and for good', async ({ app }) => {
  await app.openWith({ sleepEntries: [aNight('2027-03-23', 450)] }, '/day/today');
  await expect(app.text('7 h 30 min')).toBeVisible();
  await app.tab('Settings').click();
  await choose(app, 'Language', 'Deutsch');
  await expect(app.handle('backup-export')).toContainText('Sicherung exportieren');
  await app.tab('Kalender').click();
  await expect(app.text('7 Std. 30 Min.')).toBeVisible();

  await app.open('/settings');
  await expect(row(app, 'Sprache')).toContainText('Deutsch');
});

test('the week, the clock and the unit can differ from the phone’s, and storage stays in km', async ({ app }) => {
  await app.openWith({ workouts: [aWorkout('2027-03-23', { startTime: '19:30', distanceKm: 5 })] }, '/settings');
  await expect(row(app, 'Week starts on')).toContainText('Monday (auto)');
  await choose(app, 'Week starts on', 'Sunday');
  await choose(app, 'Time format', '12-hour');
  await choose(app, 'Distances', 'Miles');
  await expect(row(app, 'Distances')).toContainText('Miles');

  await app.open('/month/2027-03');
  const [sunday, monday] = [
    await app.centreOf(app.handle('day-2027-03-21')),
    await app.centreOf(app.handle('day-2027-03-22')),
  ];
  expect(sunday.y).toBeCloseTo(monday.y);
  await app.open('/day/today');
  await expect(app.text(/7:30 PM.*3\.11 mi/)).toBeVisible();
  expect(await app.query('SELECT startTime, distanceKm FROM Workout')).toEqual([
    { startTime: '19:30', distanceKm: '5' },
  ]);
});

test.describe('on a Brazilian phone', () => {
  test.use({ locale: 'pt-BR' });

  test('the first launch follows the phone', async ({ app }) => {
    await app.open('/settings');
    await expect(row(app, 'Idioma')).toContainText('Português');
    await expect(row(app, 'Início da semana')).toContainText('Domingo (auto)');
  });
});

test('a setting that cannot be stored stays as it was, and the user is told', async ({ app }) => {
  await app.open('/settings');
  await app.page.evaluate(() => {
    window.previewTools.services.keyValueStore.setItem = () => Promise.reject(new Error('full'));
  });
  await choose(app, 'Language', 'Deutsch');
  await expect(app.handle('error-message')).toContainText('could not be saved');
  await expect(row(app, 'Language')).toContainText('English');
});

test('opting out of usage statistics clears the queue and stops the counting', async ({ app }) => {
  const queue = app.page.getByTestId('dev-analytics-queue');
  await app.open('/settings');
  await app.tab('Reports').click();
  await app.tab('Settings').click();
  await expect(queue).toContainText('Reports ×1');

  await app.control('switch', 'Usage statistics').click();
  await expect(queue).toHaveText('nothing');
  await app.tab('Reports').click();
  await app.tab('Settings').click();
  await app.control('switch', 'Usage statistics').click();
  await app.tab('Templates').click();
  await expect(queue).toHaveText('Templates ×1');
});

tour('settings', async (app) => {
  await app.open('/settings');
  await app.inspect('settings');
  for (const choice of ['language', 'weekStart', 'clock', 'distance']) {
    await row(app, app.t(`settings.${choice}`)).click();
    await app.inspect(`settings-${choice}`);
    await app.button(app.t('common.close')).click();
  }
  await app.text(version).scrollIntoViewIfNeeded();
  await app.inspect('settings-end');
});
