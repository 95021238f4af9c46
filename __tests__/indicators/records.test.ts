import fc from 'fast-check';
import { deleteIndicator, deleteIndicatorValue, saveIndicator, saveIndicatorValue } from '../../src/indicators/actions';
import { readSeries } from '../../src/indicators/series';
import { countValues, indicatorValueTable, readDayReadings, readOverviews } from '../../src/indicators/storage';
import { launchTestPhone } from '../../test/testPhone';

const TODAY = '2027-03-23';
let core;
let clock;
let weight;

const add = (date, value, { id } = weight) => saveIndicatorValue(core, { indicatorId: id, date, value });
const seriesOf = (span) => core.database.read((sql) => readSeries(sql, weight.id, span, TODAY));
const numbers = (entries) => entries.map(({ value }) => value);

beforeEach(async () => {
  ({ core, clock } = await launchTestPhone());
  weight = await saveIndicator(core, { name: 'Weight', unit: 'kg' });
});

test('renaming keeps the values, the creation time and the place in the list', async () => {
  const pulse = await saveIndicator(core, { name: 'Pulse', unit: '' });
  await add(TODAY, 74.2);
  clock.now += 60_000;
  await saveIndicator(core, { name: "Mass'; --", unit: 'lb' }, weight.id);
  expect(await core.database.read(readOverviews)).toMatchObject([
    { indicator: { ...weight, name: "Mass'; --", unit: 'lb' }, recent: [{ value: 74.2 }] },
    { indicator: pulse, recent: [] },
  ]);
});

test('deleting an indicator takes its values and no others', async () => {
  await add(TODAY, 56, await saveIndicator(core, { name: 'Pulse', unit: '' }));
  await add(TODAY, 74);
  await add(TODAY, 75);
  expect(await core.database.read((sql) => countValues(sql, weight.id))).toBe(2);
  await deleteIndicator(core, weight.id);
  expect(numbers(await core.database.read(indicatorValueTable.select))).toEqual([56]);
});

test('values on one date keep the order they were added in, through an edit and a deletion', async () => {
  for (const value of [3, 1, 2]) {
    await add(TODAY, value);
  }
  await add('2027-03-01', 9);
  const [, first, second] = (await seriesOf('month')).values;
  await saveIndicatorValue(core, { ...first, value: -4 }, first.id);
  await deleteIndicatorValue(core, second.id);

  expect(numbers((await seriesOf('month')).values)).toEqual([9, -4, 2]);
  expect(numbers((await core.database.read(readOverviews))[0].recent)).toEqual([9, -4, 2]);
  const readings = await core.database.read((sql) => readDayReadings(sql, TODAY));
  expect(numbers(readings.map(({ entry }) => entry))).toEqual([-4, 2]);
});

test('any finite number comes back exactly', () =>
  fc.assert(
    fc.asyncProperty(fc.double({ noNaN: true, noDefaultInfinity: true }), async (value) => {
      await saveIndicatorValue(core, { indicatorId: weight.id, date: TODAY, value }, 'only');
      expect(numbers((await seriesOf('all')).values)).toEqual([value + 0]);
    }),
    { seed: 1 },
  ));

test.each([NaN, Infinity, -Infinity])('%d is refused', async (value) => {
  await expect(add(TODAY, value)).rejects.toThrow('notANumber');
  expect((await seriesOf('all')).values).toEqual([]);
});

test.each([
  ['month', 1, '2027-02-23', TODAY],
  ['halfYear', 2, '2026-09-23', TODAY],
  ['year', 3, '2026-03-23', TODAY],
  ['all', 4, '2026-03-22', '2027-02-23'],
])('the span %s holds %d values, from %s to %s', async (span, count, from, to) => {
  for (const date of ['2027-02-23', '2027-02-22', '2026-03-23', '2026-03-22']) {
    await add(date, 1);
  }
  const { values, range } = await seriesOf(span);
  expect([values.length, range]).toEqual([count, { from, to }]);
});

test('a span stretches to a value dated ahead', async () => {
  await add('2027-04-02', 1);
  expect((await seriesOf('month')).range.to).toBe('2027-04-02');
});
