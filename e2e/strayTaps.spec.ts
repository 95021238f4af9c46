import { aPlan, aTemplate } from '../test/records';
import { fingerOn } from './support/finger';
import { expect, test } from './support/fixtures';
import { expectSpoken } from './support/looks';

test.use({ hasTouch: true });

/** The second tap waits for what the first brings up, and both are stamped as a fifth of a second apart. */
async function doubleTap(app, target, firstResult) {
  const [point, finger, start] = [await app.centreOf(target), await fingerOn(app.page), Date.now() / 1000];
  await finger.tapAt(point, start);
  await expect(firstResult).toHaveCount(1);
  await finger.tapAt(point, start + 0.2);
}

test('the second tap of a double tap does not press what has moved under the finger', async ({ app }) => {
  const workouts = [aPlan('2020-03-02'), aPlan('2020-03-02')];
  // Playwright's clock would restamp the taps.
  app.useRealClock();
  await app.openWith({ workouts }, '/day/2020-03-02');
  await doubleTap(app, app.button('Move to today').first(), app.button('Move to today'));
  await doubleTap(app, app.handle('period-next'), app.button('Tue 3 Mar 2020'));
  await expect(app.button('Wed 4 Mar 2020')).toBeVisible();
  expect(await app.query("SELECT id FROM Workout WHERE date = '2020-03-02'")).toHaveLength(1);
});

test('a toast’s Undo never covers a sheet, and a link closes the sheet', async ({ app, page }) => {
  await app.openWith({ templates: [aTemplate()] });
  await app.dragOnto(app.handle('template-morning-run'), app.handle('day-2027-03-24'));
  await expectSpoken(app, '2027-03-24', /Planned/);
  await app.button('Add').click();
  await expect(app.sheet).toBeVisible();
  await expect(app.button('Undo')).toHaveCount(0, { timeout: 2000 });
  await page.evaluate(() => window.previewTools.services.links.open('duskstride://day/today'));
  await expect(app.sheet).toHaveCount(0);
});
