import { readFileSync } from 'node:fs';
import { aNight, aWorkout } from '../test/records';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const fixture = (name) => `test/fixtures/csv/${name}`;

const typed = (name, ...lines) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(`${lines.join('\n')}\n`) });

async function choose(app, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.handle('history-import').click();
  await (await chooser).setFiles(file);
}

const RESAVED_GARMIN = typed(
  'Activities (saved again on the laptop).csv',
  'Activity Type,Date,Favorite,Title,Distance,Calories,Time',
  'Running,5/2/2026 16:42,FALSE,Park,5,400,0:41:00',
  'Breathwork,5/3/2026 7:00,FALSE,Left running,--,90,13:05:00',
  'Running,5/4/2026 7:00,FALSE,Hills,#VALUE!,400,0:41:00',
);

test('an import is previewed, added and undone', async ({ app }) => {
  await app.openWith({ sleepEntries: [aNight('2026-11-17', 400)] }, '/settings');
  const minutes = async () =>
    (await app.query('SELECT * FROM SleepEntry ORDER BY nightDate')).map((night) => night.durationMin);
  await choose(app, fixture('fitbit.csv'));
  for (const text of ['1 night to add', '2 rows skipped', 'Already logged', 'Row 7', 'wake time minus bedtime']) {
    await expect(app.text(text)).toBeVisible();
  }
  expect(await minutes()).toEqual([400]);

  await app.confirm();
  await expect(app.handle('success-message')).toHaveText('1 night imported.');
  expect(await minutes()).toEqual([400, 500]);
  await app.button('Undo').click();
  await expect.poll(minutes).toEqual([400]);
});

test('the answers decide the unit and the order of dates, and a failed write can be tried again', async ({ app }) => {
  await app.open('/settings');
  await choose(app, RESAVED_GARMIN);
  await app.tab('Miles').click();
  await expect(app.text('8.05 km')).toBeVisible();
  await app.phone.getByRole('radio', { name: 'Month first' }).click();
  await expect(app.text('2–3 May 2026')).toBeVisible();

  await app.query("CREATE TRIGGER Full BEFORE INSERT ON Workout BEGIN SELECT RAISE(ABORT, 'full'); END");
  await app.confirm();
  await expect(app.handle('error-message')).toContainText('nothing was changed');
  await app.query('DROP TRIGGER Full');
  await app.confirm();
  await expect(app.handle('success-message')).toHaveText('2 workouts imported.');
  expect(await app.query("SELECT date, distanceKm FROM Workout WHERE note = 'Park'")).toEqual([
    { date: '2026-05-02', distanceKm: '8.04672' },
  ]);
});

test('an export keeps a formula as text, and adds nothing when it is imported again', async ({ app, page }) => {
  await app.openWith({ workouts: [aWorkout('2027-03-01', { note: '=1+1' })] }, '/settings');
  const download = page.waitForEvent('download');
  await app.button('Export workouts').click();
  const path = await (await download).path();
  expect(readFileSync(path, 'utf8')).toContain("2027-03-01,,Running,30,,done,'=1+1,");

  await choose(app, path);
  await expect(app.text('Nothing to add')).toBeVisible();
  await app.confirm();
  await expect(app.handle('success-message')).toHaveText('The file had nothing new.');
  expect(await app.query('SELECT note FROM Workout')).toEqual([{ note: '=1+1' }]);
});

tour('importing history', async (app) => {
  async function look(name, file) {
    await choose(app, file);
    await app.button(app.t('common.close')).click({ trial: true });
    await app.inspect(`import-${name}`);
  }
  const close = () => app.button(app.t('common.close')).click();

  await app.open('/settings');
  await app.button(app.t('csvFiles.indicatorValues')).scrollIntoViewIfNeeded();
  await app.inspect('csv-section');
  await choose(app, typed('prices.csv', 'Name,Price', 'Tea,3'));
  await expect(app.handle('error-message')).toContainText('Sleep as Android');
  await app.inspect('import-refused');

  await look('questions', RESAVED_GARMIN);
  await app.text('16:42').scrollIntoViewIfNeeded();
  await app.inspect('import-questions-end');
  await close();
  await look('unusable', typed('weight.csv', 'Date,Indicator,Value', ...Array(30).fill('Aug 7,Weight,74\n')));
  await app.text(app.t('historyImport.showMore')).last().click();
  await expect(app.text('58, 60')).toBeVisible();
  await close();
  await look('nights', fixture('fitbit.csv'));
  await app.confirm();
  await expect(app.handle('success-message')).toBeVisible();
  await look('again', fixture('fitbit.csv'));
});

test('an import can be undone from Settings after its toast has gone', async ({ app, page }) => {
  await app.open('/settings');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.handle('history-import').click()]);
  await chooser.setFiles({
    name: 'log.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Date,Activity,Minutes\n2027-03-01,Yoga,30'),
  });
  await app.confirm();
  await app.button('Dismiss').click();
  expect(await app.query('SELECT id FROM Workout')).toHaveLength(1);
  await app.button(/^Undo the last import/).click();
  await app.confirm();
  await expect(app.button(/^Undo the last import/)).toHaveCount(0);
  expect(await app.query('SELECT id FROM Workout')).toEqual([]);
});
