import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const toggleSteps = (app) => app.control('switch', app.t('steps.show')).click();

/** Changes the health store behind the app's back. */
const setHealth = (app, changes) =>
  app.page.evaluate((state) => window.previewTools.services.steps.health.setState(state), changes);

test.describe('beside the panel', () => {
  test.use({ viewport: { width: 1000, height: 900 } });

  test('acceptance 11: denied steps show a dash, and the app carries on', async ({ app, page }) => {
    await app.open('/settings');
    await page.getByLabel('Access to steps').selectOption('Denied');
    await toggleSteps(app);
    await expect(page.getByText('Permission requests: 1.')).toBeVisible();
    await expect(app.handle('steps-count')).toContainText('—');

    await app.text('Check access').click();
    await expect(page.getByText('Health app opened: 1.')).toBeVisible();

    await app.tab('Calendar').click();
    await expect(app.handle('today-steps')).toHaveText('— steps today');
    await page.getByLabel('Access to steps').selectOption('Allowed');
    await expect(app.handle('today-steps')).toHaveText('6,482 steps today');
  });

  test('no health store, an error, a timeout and no data all show a dash', async ({ app, page }) => {
    await app.open('/settings');
    await toggleSteps(app);
    for (const mode of ['No health store', 'Fails', 'Never answers']) {
      await page.getByLabel('Access to steps').selectOption(mode);
      await expect(app.handle('steps-count')).toContainText('—');
      await page.getByLabel('Access to steps').selectOption('Allowed');
      await expect(app.handle('steps-count')).toContainText('6,482');
    }
    await page.getByLabel('Step count').clear();
    await expect(app.handle('steps-count')).toContainText('—');
  });
});

test('steps show on the month, the week and today, only while switched on', async ({ app }) => {
  await app.open('/month/2027-03');
  await expect(app.handle('today-steps')).toHaveCount(0);
  await setHealth(app, { mode: 'unasked' });
  await app.tab('Settings').click();
  await toggleSteps(app);
  await app.tab('Calendar').click();
  await expect(app.handle('today-steps')).toHaveText('6,482 steps today');

  for (const path of ['/week/2027-03-23', '/day/today']) {
    await app.open(path);
    await expect(app.handle('today-steps')).toHaveText('6,482 steps today');
  }
  await app.handle('period-previous').click();
  await expect(app.handle('today-steps')).toHaveCount(0);
});

test('the count is read again on return and at midnight, and is never stored', async ({ app, page }) => {
  await app.open('/settings');
  await toggleSteps(app);
  await expect(app.handle('steps-count')).toContainText('6,482');
  const writes = await app.query('SELECT total_changes()');

  await setHealth(app, { count: 91_357 });
  await app.returnToForeground();
  await expect(app.handle('steps-count')).toContainText('91,357');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/\b91357\b/);
  expect(await app.query('SELECT total_changes()')).toEqual(writes);

  await setHealth(app, { count: null });
  await page.clock.fastForward('15:00:01');
  await expect(app.handle('steps-count')).toContainText('—');
});

tour('steps', async (app) => {
  await app.open('/settings');
  await toggleSteps(app);
  const expectedTexts = { denied: app.t('steps.review'), unavailable: app.t('steps.noHealthStore'), allowed: '482' };
  for (const [mode, text] of Object.entries(expectedTexts)) {
    await setHealth(app, { mode });
    await app.returnToForeground();
    await app.text(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await app.inspect(`steps-${mode}`);
  }
  await app.open('/day/today');
  await expect(app.handle('today-steps')).toContainText('482');
  await app.text(app.t('calendar.emptyDay')).first().waitFor();
  await app.inspect('steps-day');
});
