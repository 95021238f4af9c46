import { aNight, aWorkout } from '../test/records';
import { expect, test } from './support/fixtures';
import { expectSpoken, expectTile } from './support/looks';

test('a new install shows how to log, on the month and on today', async ({ app }) => {
  await app.open();
  await expect(app.text('Tap + or hold a day to log a workout or sleep.')).toBeVisible();
  await app.handle('day-2027-03-23').click();
  await expect(app.text('Log a workout, or the sleep that ended on this morning.')).toBeVisible();
});

test('holding a day opens quick add for it', async ({ app }) => {
  await app.open();
  await app.handle('day-2027-03-10').click({ delay: 800 });
  await app.sheet.getByRole('button', { name: 'Workout' }).click();
  await expect(app.button('Date: Wednesday 10 March')).toBeVisible();
});

test('chevrons, swipes and the picker move between months, and only one month has handles', async ({ app, page }) => {
  const handles = page.getByTestId(/^day-/);
  await app.openWith({ sleepEntries: [aNight('2027-02-10', 500)] });
  await app.handle('period-next').click();
  await expect(app.handle('day-2027-04-14')).toBeInViewport();
  await expect(handles).toHaveCount(30);
  await app.dragBy(app.handle('day-2027-04-13'), 220, 0);
  await app.dragBy(app.handle('day-2027-03-09'), 220, 0);
  await expectTile(app, '2027-02-10', 'teal', '8 h 20 min');
  await expect(app.handle('day-2027-02-01')).toBeInViewport({ ratio: 1 });

  await app.button('February 2027').click();
  await app.button('2027').click();
  await app.button('2024').click();
  await app.button('February 2024').click();
  await expect(app.handle('day-2024-02-29')).toBeInViewport();
  await expect(handles).toHaveCount(29);
  await app.button('Back to today').click();
  await expect(app.handle('day-2027-03-23')).toBeInViewport();
});

test('the neighbouring months are drawn before any swipe', async ({ app }) => {
  await app.openWith({
    sleepEntries: [aNight('2027-02-10', 505)],
    workouts: [aWorkout('2027-04-05', { status: 'planned' })],
  });
  await expect(app.phone.getByText('8 h 25 min')).toBeAttached();
  await expect(app.phone.getByLabel('Monday 5 April. Running, Planned')).toBeAttached();
});

test('a bad streak is outlined across the edge of a month', async ({ app }) => {
  const sleepEntries = ['01-30', '01-31', '02-01', '02-10', '02-11'].map((day) => aNight(`2027-${day}`, 320));
  await app.openWith({ sleepEntries }, '/month/2027-02');
  await expectSpoken(app, '2027-02-01', /Bad streak/);
  const [outline, tile] = [
    await app.centreOf(app.handle('bad-streak')),
    await app.centreOf(app.handle('day-2027-02-01')),
  ];
  expect(Math.hypot(outline.x - tile.x, outline.y - tile.y)).toBeLessThan(1);
});

test('the mode chooses what a tile shows', async ({ app }) => {
  await app.openWith({
    sleepEntries: [aNight('2027-03-10', 330)],
    workouts: [aWorkout('2027-03-10', { durationMin: 45 })],
  });
  await expectSpoken(app, '2027-03-10', 'Wednesday 10 March. 5 h 30 min, Short night. Running, Done');
  await app.control('radio', 'Sleep').click();
  await expectSpoken(app, '2027-03-10', 'Wednesday 10 March. 5 h 30 min, Short night');
  await app.control('radio', 'Workouts').click();
  await expectSpoken(app, '2027-03-10', 'Wednesday 10 March. Running, Done');
  await expect(app.handle('day-2027-03-10')).toContainText('45 min');
});

test('the week shows nights, workouts by name and totals of what was done', async ({ app }) => {
  const workouts = [
    aWorkout('2027-03-22', { durationMin: 60, distanceKm: 10 }),
    aWorkout('2027-03-23', { activityTypeId: 'yoga' }),
    aWorkout('2027-03-25', { status: 'planned', activityTypeId: 'cycling' }),
  ];
  await app.openWith(
    { workouts, sleepEntries: [aNight('2027-03-22', 360), aNight('2027-03-23', 480)] },
    '/week/2027-03-23',
  );
  await expectTile(app, '2027-03-23', 'teal', '8 h');
  for (const text of ['23:00 – 07:00', 'Yoga', 'Cycling', '2 workouts', '1 h 30 min · 10 km', /^7 h$/]) {
    await expect(app.text(text)).toBeVisible();
  }
});

test('today moves on at midnight', async ({ app, page }) => {
  await app.setClock('2027-03-31T23:50:00+02:00');
  await app.open();
  await expectSpoken(app, '2027-03-31', /Today/);
  await page.clock.fastForward('11:00');
  await expectSpoken(app, '2027-04-01', /Today/);
});

test('a link that makes no sense leads to today', async ({ app }) => {
  await app.open('/day/2027-02-30');
  await expect(app.button('Tuesday 23 March')).toBeVisible();
  await app.open('/sleep/nonsense');
  await expect(app.button('Woke up on: Tuesday 23 March')).toBeVisible();
});

test('a six-week month fits without scrolling', async ({ app }) => {
  await app.open('/month/2027-05');
  await expect(app.handle('day-2027-05-31')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Restore a backup')).toBeInViewport({ ratio: 0.9 });
});

test('with reduced motion, a swipe lands at once and a sheet still opens', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  await app.dragBy(app.handle('day-2027-03-09'), 140, 0);
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  expect((await app.handle('day-2027-02-01').boundingBox()).x).toBeCloseTo(8);
  await app.button('Add').click();
  await expect(app.sheet.getByRole('button', { name: 'Sleep' })).toBeInViewport({ ratio: 1 });
});

test('a covered calendar has no handles, and the report on this month moves on with the date', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('Reports').click();
  await expect(page.getByTestId(/^day-|^period-next/)).toHaveCount(1);
  await app.setClock('2027-04-05T09:00:00+02:00');
  await app.returnToForeground();
  await expect(app.button('April 2027')).toBeVisible();
});

test('a covered Day view and a covered report have no handles either', async ({ app, page }) => {
  await app.open('/day/today');
  await app.tab('Reports').click();
  await expect(page.getByTestId('report-sessions')).toBeVisible();
  await expect(page.getByTestId(/^day-/)).toHaveCount(0);
  await app.tab('Calendar').click();
  await expect(page.getByTestId(/^day-/)).toHaveCount(7);
  await expect(page.getByTestId(/^report-/)).toHaveCount(0);
});
