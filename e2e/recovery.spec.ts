import { aNight } from '../test/records';
import { contentsOf, downloadBackup } from './support/backups';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const RECORDS = { sleepEntries: [aNight('2027-03-23')] };
const FAULT = 'A fault made by the test';

/** Makes every screen that draws a heading throw. */
async function breakRendering(app) {
  await app.page.evaluate(async (message) => {
    const { state } = await window.previewTools.getCore();
    const { format } = state.getState();
    window.mendRendering = () => state.setState({ format });
    const heading = () => {
      throw new Error(message);
    };
    state.setState({ format: { ...format, heading } });
  }, FAULT);
  await expect(app.text(app.t('recovery.title'))).toBeVisible();
}

test.afterEach(({ app: { faults } }) => {
  faults.splice(0, Infinity, ...faults.filter((fault) => !fault.includes(FAULT)));
});

test('after a render error a backup can still be exported, and Retry returns to the app', async ({ app }) => {
  await app.openWith(RECORDS, '/settings');
  await breakRendering(app);
  expect(contentsOf(await downloadBackup(app))).toMatchObject(RECORDS);

  await app.page.evaluate(() => window.mendRendering());
  await app.button('Retry').click();
  await app.tab('Settings').click();
  await expect(app.handle('backup-export')).toContainText('Last backup');
});

tour('recovery', async (app) => {
  await app.openWith(RECORDS, '/settings');
  await breakRendering(app);
  await app.inspect('recovery');

  await app.query("UPDATE SleepEntry SET bedtime = 'damaged'");
  await app.handle('backup-export').click();
  await expect(app.dialog).toContainText('bedtime');
  await app.inspect('recovery-unrestorable');
  const rescued = await downloadBackup(app, app.handle('dialog-confirm'));
  expect(contentsOf(rescued).sleepEntries).toMatchObject([{ nightDate: '2027-03-23', bedtime: 'damaged' }]);

  await app.query('DROP TABLE IndicatorValue');
  await app.handle('backup-export').click();
  await expect(app.handle('error-message')).toHaveText(app.t('backup.exportFailed'));
  await app.inspect('recovery-export-failed');
});
