import { aTemplate } from '../test/records';
import { fingerOn } from './support/finger';
import { expect, test } from './support/fixtures';
import { expectSpoken, WITH_PANEL } from './support/looks';

const templates = [
  aTemplate(),
  ...['Second', 'Third', 'Fourth'].map((name) => aTemplate({ id: name, name, order: 1 })),
];
const dropOn = (app, day) => app.dragOnto(app.handle('template-morning-run'), app.handle(`day-${day}`));

test.describe('with a mouse', () => {
  test.use(WITH_PANEL);

  test('a drop three days ahead plans a workout with a reminder, and deleting it cancels that', async ({ app }) => {
    await app.openWith({ templates });
    await dropOn(app, '2027-03-26');
    await expectSpoken(app, '2027-03-26', /Morning run, Planned/);
    await expect(app.handle('dev-reminder')).toContainText('Morning run 2027-03-26 06:30');

    await app.handle('day-2027-03-26').click();
    await app.button(/^Morning run · Planned/).click();
    await app.button('Delete').click();
    await app.confirm();
    await expect(app.handle('dev-reminder')).toHaveCount(0);
  });

  for (const view of ['week', 'day']) {
    test(`a drop on a past day of the ${view} view logs a done workout, with Undo`, async ({ app }) => {
      await app.openWith({ templates }, `/${view}/2027-03-23`);
      await dropOn(app, '2027-03-22');
      await expect(app.phone.getByLabel('Monday 22 March. Morning run, Done')).toBeVisible();
      await app.button('Undo').click();
      await expect(app.phone.getByLabel('Monday 22 March', { exact: true })).toBeVisible();
    });
  }

  test('a drop in one jump lands too, also on a day of the next month', async ({ app }) => {
    await app.openWith({ templates });
    await app.handle('template-morning-run').dragTo(app.button('Friday 2 April'));
    await app.button('Friday 2 April. Morning run, Planned').click();
    await expect(app.button('Mark done')).toBeVisible();
  });

  test('a drop anywhere else springs back and adds nothing', async ({ app, page }) => {
    await app.openWith({ templates });
    await app.dragOnto(app.handle('template-morning-run'), app.tab('Week'));
    await expect(page.getByTestId('drop-light')).toHaveCount(0);
    await dropOn(app, '2027-03-02');
    await expect.poll(() => app.query('SELECT date FROM Workout')).toEqual([{ date: '2027-03-02' }]);
  });
});

test.describe('with a finger on a small phone', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test('the day under the finger lights up and takes the drop, also in a scrolled grid', async ({ app, page }) => {
    await app.openWith({ templates }, '/month/2027-05');
    await app.handle('day-2027-05-31').scrollIntoViewIfNeeded();
    const target = await app.centreOf(app.handle('day-2027-05-26'));
    const finger = await fingerOn(page);
    await finger.down(await app.centreOf(app.handle('template-morning-run')));
    await finger.moveTo(target);
    await expect
      .poll(() => app.centreOf(page.getByTestId('drop-light')))
      .toEqual({ x: expect.closeTo(target.x, -0.5), y: expect.closeTo(target.y, -0.5) });
    await finger.up();
    await expectSpoken(app, '2027-05-26', /Morning run, Planned/);
  });

  test('the strip scrolls sideways', async ({ app, page }) => {
    await app.openWith({ templates });
    const { y } = await app.centreOf(app.handle('template-morning-run'));
    const finger = await fingerOn(page);
    await finger.down({ x: 220, y });
    await finger.moveTo({ x: 10, y: y + 3 });
    await finger.up();
    await expect(app.handle('template-Third')).toBeInViewport();
    expect(await app.query('SELECT id FROM Workout')).toEqual([]);
  });
});
