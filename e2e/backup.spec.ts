import { truncate, writeFile } from 'node:fs/promises';
import { createSampleHistory } from '../dev/sample/createSampleHistory';
import { aBackupText } from '../test/backups';
import { aNight, anIndicator, aTemplate, aValue, aWorkout } from '../test/records';
import { AppDriver } from './support/AppDriver';
import { chooseBackup, confirmRestore, contentsOf, downloadBackup } from './support/backups';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const withReminder = (date, status) =>
  aWorkout(date, {
    status,
    templateId: 'morning-run',
    startTime: '07:00',
    reminderAt: `${date}T06:30:00+01:00`,
    notificationId: `any-${date}`,
  });

const RECORDS = {
  templates: [aTemplate()],
  workouts: [
    withReminder('2027-03-26', 'planned'),
    withReminder('2027-03-20', 'planned'),
    withReminder('2027-03-21', 'done'),
  ],
  sleepEntries: [aNight('2027-03-22', 270, { rating: 2, note: 'Поздний ужин 😴' }), aNight('2027-03-23')],
  indicators: [anIndicator()],
  indicatorValues: [aValue('2027-03-22', 74.2)],
};
const ONE_NIGHT = aBackupText({ sleepEntries: [aNight('2026-01-01')] });
const nightsIn = async (app) => (await app.query('SELECT nightDate FROM SleepEntry')).map((row) => row.nightDate);

test.describe('beside the dev panel', () => {
  test.use({ viewport: { width: 1000, height: 900 } });

  test('a backup brings all records, settings and reminders to a new install', async ({ app, browser }) => {
    await app.openWith(RECORDS, '/settings');
    const settings = { workoutLeadMin: 15, bedtimeReminder: '22:30' };
    await app.page.evaluate(async (changes) => (await window.previewTools.getCore()).changeSettings(changes), settings);
    await expect(app.handle('backup-export')).toContainText('No backup yet');
    const backup = await downloadBackup(app);
    expect(backup.name).toBe('duskstride-backup-2027-03-23.json');
    expect(contentsOf(backup)).toMatchObject({ ...RECORDS, settings });
    await expect(app.handle('backup-export')).toContainText('Last backup: 23 Mar, 09:0');

    const profile = await browser.newContext();
    const fresh = new AppDriver(await profile.newPage());
    await fresh.open('/settings');
    expect(await nightsIn(fresh)).toEqual([]);
    await chooseBackup(fresh, backup.text, backup.name);
    await confirmRestore(fresh);
    await expect(fresh.handle('dev-reminder').filter({ hasText: 'Morning run' })).toHaveText([/06:45/]);
    await expect(fresh.handle('dev-reminder').first()).toContainText('22:30');
    await expect(fresh.handle('dev-reminder')).toHaveText(await app.handle('dev-reminder').allTextContents());

    await fresh.open('/settings');
    expect(contentsOf(await downloadBackup(fresh, fresh.button('Save to a file')))).toEqual(contentsOf(backup));
    await profile.close();
  });
});

test('a file that cannot be restored gets an error naming the cause, and the data stays', async ({ app }, info) => {
  await app.openWith(RECORDS, '/settings');
  const backup = await downloadBackup(app);
  for (const [content, cause] of [
    [backup.text.slice(0, -200), 'The file is cut off'],
    ['', 'The file is empty'],
    ['date,minutes\n2027-03-01,30\n', 'Choose a .json file'],
    [[0xff, 0xd8, 0xff, 0xe0], 'not UTF-8 text'],
    [backup.text.replace('"2027-03-26"', '"2027-02-30"'), 'Workouts, record 1'],
  ]) {
    await chooseBackup(app, content);
    await expect(app.handle('error-message')).toContainText(cause);
  }

  const oversized = info.outputPath('oversized.json');
  await writeFile(oversized, backup.text);
  await truncate(oversized, 65 * 1024 * 1024);
  app.page.once('filechooser', (chooser) => chooser.setFiles(oversized));
  await app.handle('backup-restore').click();
  await expect(app.handle('error-message')).toContainText('at most 64 MB');
  expect(contentsOf(await downloadBackup(app))).toEqual(contentsOf(backup));
});

test('a restore shows both sides and asks, and the user can go back from it', async ({ app }) => {
  await app.openWith(RECORDS, '/settings');
  await chooseBackup(app, ONE_NIGHT);
  await expect(app.control('group', 'Nights. Now: 2. After: 1.')).toBeVisible();
  await app.button('Close').click();
  expect(await nightsIn(app)).toEqual(['2027-03-22', '2027-03-23']);

  await chooseBackup(app, ONE_NIGHT);
  await app.handle('dialog-confirm').dblclick();
  await expect(app.handle('success-message')).toHaveText('Your backup has been restored.');
  expect(await nightsIn(app)).toEqual(['2026-01-01']);

  await app.open('/settings');
  await app.text('Go back to earlier data').click();
  await expect(app.control('group', 'Workouts. Now: 0. After: 3.')).toBeVisible();
  await confirmRestore(app);
  expect(contentsOf(await downloadBackup(app))).toMatchObject(RECORDS);
});

test('a restore that fails says so, changes nothing and can be tried again', async ({ app }) => {
  await app.openWith(RECORDS, '/settings');
  await app.query("CREATE TEMP TRIGGER Full BEFORE INSERT ON LastRestore BEGIN SELECT RAISE(ROLLBACK, 'full'); END");
  await chooseBackup(app, aBackupText({ settings: { language: 'de' } }));
  await app.confirm();
  await expect(app.handle('error-message')).toContainText('nothing was changed');
  expect(await nightsIn(app)).toHaveLength(2);

  await app.query('DROP TRIGGER Full');
  await app.confirm();
  await expect(app.handle('success-message')).toHaveText('Deine Sicherung wurde wiederhergestellt.');
  expect(await nightsIn(app)).toEqual([]);
});

test('the calendar notes a month of unsaved changes, until it is dismissed or they are backed up', async ({ app }) => {
  const note = app.handle('backup-note');
  await app.openWith(RECORDS);
  await expect(note).toBeHidden();
  await app.setClock('2027-04-22T09:00:00+02:00');
  await app.returnToForeground();
  await note.getByRole('button', { name: 'Dismiss' }).click();
  await expect(note).toBeHidden();

  await app.setClock('2027-05-22T09:00:00+02:00');
  await app.open();
  const backup = await downloadBackup(app, note.getByRole('button', { name: 'Export a backup' }));
  expect(contentsOf(backup)).toMatchObject(RECORDS);
  await expect(note).toBeHidden();
});

tour('backup and restore', async (app) => {
  const history = createSampleHistory({ now: Date.parse('2027-03-20'), zone: 'Europe/Berlin' }, { days: 1500 });
  await app.open('/settings');
  await chooseBackup(app, aBackupText({ workouts: [aWorkout('2027-02-30', { id: crypto.randomUUID() })] }));
  await app.handle('error-message').waitFor();
  await app.inspect('restore-refused');

  await chooseBackup(app, aBackupText(history));
  await app.handle('dialog-confirm').waitFor();
  await app.inspect('restore-new-install');
  await app.page.evaluate(async () => {
    (await window.previewTools.getCore()).holdSettings(() => new Promise((resolve) => (window.release = resolve)));
  });
  await app.confirm();
  await app.button(app.t('common.close')).click();
  await expect(app.phone.getByRole('progressbar')).toBeVisible();
  await app.inspect('restore-running');
  await app.page.evaluate(() => window.release());
  await app.handle('success-message').waitFor();

  await chooseBackup(app, ONE_NIGHT);
  await app.handle('dialog-confirm').waitFor();
  await app.inspect('restore-replacing');
  await confirmRestore(app);
  await app.inspect('restore-finished');

  await app.text(app.t('restore.goBack')).click();
  await app.query('PRAGMA query_only = ON');
  await app.confirm();
  await app.handle('error-message').waitFor();
  await app.inspect('restore-failed');

  await app.setClock('2027-03-24T09:00:00+01:00');
  await app.openWith(RECORDS);
  await app.setClock('2027-05-01T09:00:00+02:00');
  await app.returnToForeground();
  await app.handle('backup-note').waitFor();
  await app.inspect('backup-note');
});
