import { aNight } from '../test/records';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { expectTile, WITH_PANEL } from './support/looks';

test('a database that cannot be opened says so, and Retry finds it whole', async ({ app, page, context }) => {
  await app.openWith({ sleepEntries: [aNight('2027-03-10')] });
  const second = new AppDriver(await context.newPage());
  await second.open();
  await expect(second.handle('error-message')).toContainText('Nothing has been deleted');
  await page.close();
  await second.button('Retry').click();
  await expectTile(second, '2027-03-10', 'light', '7 h 30 min');
});

test('a database from a newer version is refused', async ({ app }) => {
  await app.open();
  await app.query('PRAGMA user_version = 99');
  await app.open();
  await expect(app.handle('error-message')).toContainText('newer version');
});

test.describe('the panel', () => {
  test.use(WITH_PANEL);

  test('loads a sample history and resets to a new install', async ({ app, page }) => {
    await app.open();
    await page.getByRole('button', { name: 'Load three months' }).click();
    await expect(app.handle('template-morning-run')).toBeVisible();
    await page.getByRole('button', { name: 'Reset' }).click();
    await expect(app.button('Restore a backup')).toBeVisible();
  });
});
