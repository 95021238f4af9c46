import { shiftDay } from '../src/dates';
import { anIndicator, aValue } from '../test/records';
import { fingerOn } from './support/finger';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const startingWith = (app, text) => app.phone.getByRole('button', { name: new RegExp(`^${text}`) });
const chart = (app) => app.phone.getByRole('img', { name: /./ });
const reading = (app) => app.phone.getByRole('status');
const storedValues = (app) => app.query('SELECT date, value FROM IndicatorValue ORDER BY date');

test('an indicator is created, filled, renamed and deleted', async ({ app }) => {
  await app.open('/indicators');
  await app.button('New indicator').click();
  await app.field('Name').fill(' Balance ');
  await app.field('Unit').fill('kcal');
  await app.save();

  await app.button('Add a value: Balance').click();
  await app.field('Value').fill('2,500');
  await app.save();
  await expect(app.handle('error-message')).toHaveText('Do you mean 2.5 or 2500? Type it that way.');
  await app.field('Value').fill('2,5');
  await app.button('Switch between plus and minus').click();
  await app.save();

  await startingWith(app, 'Balance · -2.5 kcal').click();
  await expect(app.text('Add another value')).toBeVisible();
  await app.button('Add a value').click();
  await app.field('Value').fill('0');
  await app.pick('Date', '2027-03-01');
  await app.save();
  await expect(chart(app)).toHaveAccessibleName(
    'Line chart of Balance, 1–23 Mar 2027. From 0 kcal to -2.5 kcal; lowest -2.5 kcal, highest 0 kcal.',
  );

  await startingWith(app, '0 kcal').click();
  await app.field('Value').fill('0.0000004');
  await app.save();
  await app.dragBy(startingWith(app, '-2.5 kcal'), -150, 0);
  await app.confirm();
  await expect(app.text('Add another value')).toBeVisible();
  expect(await storedValues(app)).toEqual([{ date: '2027-03-01', value: '4e-7' }]);

  await app.button('Edit indicator').click();
  await app.field('Name').fill('Energy');
  await app.save();
  await expect(app.control('heading', 'Energy')).toBeVisible();
  await app.button('Edit indicator').click();
  await app.button('Delete').click();
  await expect(app.dialog).toContainText('Its 1 value is deleted with it.');
  await app.confirm();
  await expect(app.control('heading', 'Track a number of your own')).toBeVisible();
  expect(await storedValues(app)).toEqual([]);
});

test('the Day view adds, edits and deletes values, creating indicators on the way', async ({ app }) => {
  for (const [name, value] of [
    ['Weight', '74,2'],
    ['Mood', '4'],
  ]) {
    await app.open('/day/2027-03-20');
    await app.button('Add').click();
    await app.button('Indicator value').click();
    await app.button('New indicator').click();
    await app.field('Name').fill(name);
    await app.save();
    await expect(app.control('radio', name)).toBeChecked();
    await app.field('Value').fill(value);
    await app.save();
    await expect(startingWith(app, name)).toBeVisible();
  }

  await app.dragBy(app.button('Mood 4'), -150, 0);
  await expect(app.dialog).toContainText('Mood · 4 · 20 Mar 2027');
  await app.confirm();
  await app.button('Weight 74.2').click();
  await app.field('Value').fill('75');
  await app.save();
  await expect(app.button('Weight 75')).toBeVisible();
  expect(await storedValues(app)).toEqual([{ date: '2027-03-20', value: '75' }]);

  await app.button('Weight 75').click();
  await app.button('Delete').click();
  await app.confirm();
  await expect(app.control('heading', app.t('calendar.nothingLogged'))).toBeVisible();
});

test('ten thousand values draw as a few paths, a finger reads one or scrolls on', async ({ app }) => {
  const indicatorValues = Array.from({ length: 10_000 }, (_, age) => aValue(shiftDay('2027-03-23', -age), age));
  await app.openWith({ indicators: [anIndicator()], indicatorValues }, '/indicators');
  await startingWith(app, 'Weight').click();
  await expect(chart(app)).toHaveAccessibleName(/highest 28 kg/);
  await app.tab('All').click();
  await expect(chart(app)).toHaveAccessibleName(/highest 9,999 kg/);
  expect(await chart(app).locator('svg *').count()).toBeLessThan(12);

  const finger = await fingerOn(app.page);
  const middle = await app.centreOf(chart(app));
  for (const end of [
    { ...middle, x: 20 },
    { ...middle, y: 70 },
  ]) {
    await finger.down(middle);
    await finger.moveTo(end);
    await finger.up();
  }
  await expect(app.tab('All')).not.toBeInViewport();
  await expect(reading(app)).toHaveText('9,999 kgSat 6 Nov 1999');

  await app.page.mouse.move(middle.x, middle.y);
  await expect(async () => {
    await app.page.mouse.wheel(0, 900);
    await expect(startingWith(app, '50 kg')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

tour('indicators', async (app) => {
  const { t } = app;
  const series = (indicatorId, daysApart, values) =>
    values.map((value, index) =>
      aValue(shiftDay('2027-03-22', -Math.floor(index * daysApart)), value, { indicatorId }),
    );
  const weights = Array.from(
    { length: 900 },
    (_, age) => Math.round(740 + 20 * Math.cos(age / 40) + 4 * Math.sin(age)) / 10,
  );

  await app.open('/indicators');
  await app.button(t('indicators.create')).waitFor();
  await app.inspect('indicators-empty');
  await app.button(t('indicators.create')).click();
  await app.save();
  await app.inspect('indicator-form-error');

  await app.openWith(
    {
      indicators: [
        anIndicator(),
        anIndicator({ id: 'flat', name: 'Mood', unit: '' }),
        anIndicator({ id: 'wide', name: 'Particles counted in the morning sample', unit: 'per cubic metre' }),
        anIndicator({ id: 'new', name: 'Waist', unit: 'cm' }),
      ],
      indicatorValues: [
        ...series('weight', 3, weights),
        ...series('flat', 4, [3, 3, 3]),
        ...series('wide', 0.7, [-1.234567e308, 1.7e308, 4e-9, 12345678.9]),
      ],
    },
    '/indicators',
  );
  await startingWith(app, 'Weight').waitFor();
  await app.inspect('indicators');
  for (const name of ['Waist', 'Particles', 'Mood']) {
    await startingWith(app, name).click();
    await app.button(t('indicators.edit')).waitFor();
    await app.inspect(`indicator-${name.toLowerCase()}`);
    await app.button(t('common.back')).click();
  }

  await startingWith(app, 'Weight').click();
  await chart(app).click();
  await app.inspect('indicator-touched');
  await app.tab(t('indicators.spans.all')).click();
  await app.inspect('indicator-all');
  await app.button(t('indicators.addValue')).click();
  await app.save();
  await app.inspect('indicator-value-error');
  await app.button(t('common.close')).click();
  await app.button(t('indicators.edit')).click();
  await app.button(t('common.delete')).click();
  await app.dialog.waitFor();
  await app.inspect('indicator-delete');

  await app.open('/day/2027-03-22');
  await startingWith(app, 'Particles').first().scrollIntoViewIfNeeded();
  await app.inspect('indicator-day');
  await startingWith(app, 'Particles').first().click();
  await app.field(t('indicators.value')).waitFor();
  await app.inspect('indicator-value-edit');
});
