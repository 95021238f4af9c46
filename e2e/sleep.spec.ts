import { aNight } from '../test/records';
import { expect, test } from './support/fixtures';
import { expectSpoken, expectTile } from './support/looks';

async function startNight(app, bedtime, wakeTime) {
  await app.button('Add').click();
  await app.sheet.getByRole('button', { name: 'Sleep' }).click();
  await app.pick('Bedtime', bedtime);
  await app.pick('Wake time', wakeTime);
}

const usualNights = [
  aNight('2027-03-20', 400, { wakeAt: '06:10' }),
  aNight('2027-03-21', 540, { wakeAt: '08:30' }),
  aNight('2027-03-22', 450, { wakeAt: '06:45' }),
];

test('a short night is a red tile that survives a reload', async ({ app, page }) => {
  await app.open();
  await startNight(app, '23:30', '04:00');
  await app.handle('form-save').dblclick();
  await expectTile(app, '2027-03-23', 'red', '4 h 30 min');
  await page.reload();
  await expectTile(app, '2027-03-23', 'red', '4 h 30 min');
  expect(await app.query('SELECT bedtime FROM SleepEntry')).toEqual([{ bedtime: '2027-03-22T23:30:00+01:00' }]);
});

test('a low rating takes a long night from teal to light', async ({ app }) => {
  await app.open();
  await startNight(app, '22:00', '06:30');
  await app.control('radio', 'Rating 2 of 5').click();
  await expect(app.text('One step lower because of your rating')).toBeVisible();
  await app.save();
  await expectTile(app, '2027-03-23', 'light', '8 h 30 min');
  await expectSpoken(app, '2027-03-23', /Low rating/);
});

test('a second entry for a night asks before it replaces the first', async ({ app }) => {
  await app.openWith({ sleepEntries: [aNight('2027-03-23', 450)] });
  await startNight(app, '01:00', '06:30');
  await app.save();
  await app.dialog.getByRole('button', { name: 'Cancel' }).click();
  expect(await app.query('SELECT durationMin FROM SleepEntry')).toEqual([{ durationMin: 450 }]);
  await app.save();
  await app.confirm();
  await expectTile(app, '2027-03-23', 'amber', '5 h 30 min');
});

test('an impossible night is refused until either time is mended', async ({ app }) => {
  await app.open();
  await startNight(app, '07:00', '07:00');
  await app.save();
  await expect(app.handle('error-message')).toHaveText('The wake time must come after bedtime.');
  await app.pick('Bedtime', '10:59');
  await expect(app.handle('error-message')).toHaveText('A night can last at most 20 hours.');
  await app.pick('Bedtime', '11:00');
  await expect(app.handle('error-message')).toHaveCount(0);
  await app.save();
  await expectTile(app, '2027-03-23', 'teal', '20 h');
});

test('one tap logs the usual night, and Undo takes it back', async ({ app }) => {
  await app.openWith({ sleepEntries: usualNights });
  await expect(app.text('23:15 – 06:45')).toBeVisible();
  await app.button('Log it').click();
  await expectTile(app, '2027-03-23', 'light', '7 h 30 min');
  await app.button('Undo').click();
  await expectTile(app, '2027-03-23', 'plain');
  await app.button('Enter other times').click();
  await expect(app.button('Bedtime: 23:15')).toBeVisible();
});

test('the usual night is offered only once its wake time has passed', async ({ app }) => {
  await app.setClock('2027-03-23T05:00:00+01:00');
  await app.openWith({ sleepEntries: usualNights });
  await expectTile(app, '2027-03-22', 'light');
  await expect(app.button('Log it')).toHaveCount(0);
  await app.setClock('2027-03-23T06:46:00+01:00');
  await app.returnToForeground();
  await expect(app.button('Log it')).toBeVisible();
});

test('a night is deleted with a swipe, after a question', async ({ app }) => {
  await app.openWith({ sleepEntries: [aNight('2027-03-23')] }, '/day/today');
  await app.dragBy(app.text('23:30 – 07:00'), -110, 0);
  await app.confirm();
  await expect(app.text('Nothing logged yet')).toBeVisible();
  await expect(app.text('Tuesday 23 March')).toBeVisible();
});

test.describe('in Los Angeles on a 12-hour clock', () => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'en-US' });

  test('a night slept in Berlin keeps its times and length when it is rated', async ({ app }) => {
    await app.setClock('2027-04-02T12:00:00-07:00');
    await app.openWith({ sleepEntries: [aNight('2027-03-28', 420)] }, '/sleep/2027-03-28');
    await expect(app.button('Bedtime: 11:00 PM')).toBeVisible();
    await app.control('radio', 'Rating 4 of 5').click();
    await app.save();
    await expect.poll(() => app.query('SELECT * FROM SleepEntry')).toEqual([aNight('2027-03-28', 420, { rating: 4 })]);
  });

  test('12:15 AM is stored as 00:15', async ({ app }) => {
    await app.open();
    await startNight(app, '00:15', '07:00');
    await expect(app.button('Bedtime: 12:15 AM')).toBeVisible();
    await app.save();
    await expect
      .poll(() => app.query('SELECT bedtime FROM SleepEntry'))
      .toEqual([{ bedtime: '2027-03-23T00:15:00-07:00' }]);
  });
});
