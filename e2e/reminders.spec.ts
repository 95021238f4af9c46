import { aPlan } from '../test/records';
import { expect, test } from './support/fixtures';
import { expectSpoken, WITH_PANEL } from './support/looks';

test.use(WITH_PANEL);

const setPermission = (page, permission) => page.getByLabel('Notification permission').selectOption(permission);

async function fire(page, answer) {
  const panel = page.getByRole('complementary');
  await panel.getByRole('button', { name: 'Fire' }).first().click();
  await panel.getByRole('button', { name: answer }).click();
}

test('a reminder needs a start time, and follows that time and the lead time', async ({ app }) => {
  await app.open('/day/2027-03-25');
  await app.button('Plan a workout').click();
  await app.control('switch', 'Reminder').click();
  await app.save();
  await expect(app.handle('error-message')).toHaveText('A reminder needs a start time.');
  await app.pick('Start time', '18:00');
  await app.save();
  await expect(app.handle('dev-reminder')).toContainText('2027-03-25 17:30');

  await app.button(/^Running · Planned/).click();
  await app.pick('Start time', '19:00');
  await app.save();
  await app.tab('Settings').click();
  await app.button(/^Workout reminders/).click();
  await app.control('radio', '2 h before').click();
  await expect(app.handle('dev-reminder')).toContainText('2027-03-25 17:00');
});

test('denied permission shows on the toggles, and granting it brings the reminders back', async ({ app, page }) => {
  await app.openWith({ workouts: [aPlan('2027-03-25')] }, '/day/2027-03-25');
  await expect(app.handle('dev-reminder')).toHaveCount(1);
  await setPermission(page, 'denied');
  await expect(app.handle('dev-reminder')).toHaveCount(0);
  await app.button(/^Running · Planned/).click();
  await expect(app.text('Notifications are off')).toBeVisible();
  await app.button('Close').click();
  await app.tab('Settings').click();
  await app.text('Notifications are off').click();
  await expect(page.getByText('A phone would show its settings now')).toBeVisible();
  await setPermission(page, 'granted');
  await expect(app.handle('dev-reminder')).toHaveCount(1);
  await expect(app.text('Notifications are off')).toHaveCount(0);
});

test('a workout reminder opens its day, and its button marks it done', async ({ app, page }) => {
  await app.openWith({ workouts: [aPlan('2027-03-25')] }, '/sleep/2027-03-23');
  await fire(page, 'Tap “Running”');
  await expect(app.button('Thursday 25 March')).toBeVisible();
  await app.tab('Month').click();
  await fire(page, 'Tap “Running”');
  await expect(app.button('Thursday 25 March')).toBeVisible();
  await expect(page.getByTestId('period-next')).toHaveCount(1);
  await fire(page, 'Mark done');
  await expectSpoken(app, '2027-03-25', /Running, Done/);
  await expect(app.handle('dev-reminder')).toHaveCount(0);
});

test('the bedtime reminder repeats daily and opens the sleep form', async ({ app, page }) => {
  await app.setClock('2027-05-04T09:00:00+02:00');
  await app.open('/settings');
  await app.control('switch', 'Bedtime reminder').click();
  await app.button(/^Remind me at/).click();
  await app.answerPicker('23:00');
  await expect(app.handle('dev-reminder')).toContainText('2027-05-04 23:00, then daily');
  await fire(page, 'Tap “Time for bed”');
  await expect(app.button('Woke up on: Tuesday 4 May')).toBeVisible();
});

test('saving an open form keeps the "Mark done" that a notification made meanwhile', async ({ app, page }) => {
  await app.openWith({ workouts: [aPlan('2027-03-25')] }, '/day/2027-03-25');
  await app.button(/^Running · Planned/).click();
  await app.field('Note').fill('Hills');
  await fire(page, 'Mark done');
  await expect(app.handle('dev-reminder')).toHaveCount(0);
  await app.save();
  await expect.poll(() => app.query('SELECT status, note FROM Workout')).toEqual([{ status: 'done', note: 'Hills' }]);
});
