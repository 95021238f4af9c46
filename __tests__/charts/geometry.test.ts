import fc from 'fast-check';
import { linePath, nearestIndex } from '../../src/components/charts/paths';
import { dayScale, valueAxis } from '../../src/components/charts/scales';
import { timeTicks } from '../../src/components/charts/timeTicks';
import { isWithin, shiftDay } from '../../src/dates';
import { createFormat } from '../../src/i18n/createFormat';
import { createTranslator } from '../../src/i18n/createTranslator';
import { showNumber } from '../../src/indicators/showValue';

const HEIGHT = 200;
const format = createFormat({ language: 'en', weekStart: 1 }, createTranslator('en'));
const axisOf = (numbers) =>
  valueAxis(
    numbers.map((value) => ({ value })),
    HEIGHT,
  );
const labelsOf = (axis) => axis.ticks.map((tick) => showNumber(tick, format));

test.each([
  [[71.6, 76.4], '71 72 73 74 75 76 77'],
  [[0.3, 0.7], '0.3 0.4 0.5 0.6 0.7'],
  [[-2.5, 4], '-4 -2 0 2 4'],
  [[-3, 0], '-3 -2 -1 0'],
  [[3, 3], '2.5 3 3.5'],
  [[0, 0], '-1 0 1'],
])('values %p get the ticks %s', (numbers, labels) => {
  expect(labelsOf(axisOf(numbers)).join(' ')).toBe(labels);
});

test('any finite values lie inside the chart, beside a few ticks that all read differently', () => {
  const finite = fc.double({ noNaN: true, noDefaultInfinity: true });
  const close = fc.tuple(finite, fc.nat(17)).map(([value, digits]) => [value, value * (1 - 10 ** -digits)]);
  fc.assert(
    fc.property(fc.oneof(close, fc.array(finite, { minLength: 2 })), (numbers) => {
      const axis = axisOf(numbers);
      expect([...numbers, ...axis.ticks].map(axis.yOf).every((y) => y > 0 && y < HEIGHT)).toBe(true);
      expect(new Set(labelsOf(axis)).size).toBe(axis.ticks.length);
      expect([2, 3, 4, 5, 6, 7]).toContain(axis.ticks.length);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('distance along the time axis is in proportion to the days between', () => {
  const [first, second, last] = ['2027-03-01', '2027-03-02', '2027-03-31'].map(
    dayScale({ from: '2027-03-01', to: '2027-03-31' }, 300),
  );
  expect((last - first) / (second - first)).toBeCloseTo(30);
  expect(dayScale({ from: '2027-03-01', to: '2027-03-01' }, 300)('2027-03-01')).toBe(150);
});

test.each([
  ['2027-03-23', '23 Mar'],
  ['2027-02-23', '1 Mar, 8 Mar, 15 Mar, 22 Mar'],
  ['2026-09-23', 'Oct, Nov, Dec, 2027, Feb, Mar'],
  ['2026-03-23', 'May, Jul, Sep, Nov, 2027, Mar'],
  ['1927-03-23', '1940, 1960, 1980, 2000, 2020'],
])('from %s to 23 March 2027 the ticks are %s', (from, labels) => {
  const ticks = timeTicks({ from, to: '2027-03-23' }, 300, format);
  expect(ticks.map(({ label }) => label).join(', ')).toBe(labels);
});

test('every range has at least one tick, and no more than fit', () => {
  const length = fc.oneof(fc.nat(60), fc.nat(1500), fc.nat(60_000));
  fc.assert(
    fc.property(fc.nat(49_000), length, fc.integer({ min: 160, max: 700 }), (start, days, width) => {
      const range = { from: shiftDay('1900-01-01', start), to: shiftDay('1900-01-01', start + days) };
      const ticks = timeTicks(range, width, format);
      expect(ticks.every(({ day }) => isWithin(day, range))).toBe(true);
      expect(ticks.length).toBeGreaterThan(0);
      expect(ticks.length).toBeLessThanOrEqual(width / 40 + 1);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a line of 10,000 points is thinned to its width and keeps a lone spike', () => {
  const points = Array.from({ length: 10_000 }, (_, index) => ({
    x: index * 0.03,
    y: index === 5010 ? 1 : 90 + (index % 7),
  }));
  const path = linePath(points);
  expect(path.split('L').length).toBeLessThanOrEqual(4 * 300);
  expect(path).toMatch(/^M0.0 90.0.*L150.3 1.0.*L300.0 93.0$/);
});

test('a touch picks the nearest date, and the nearer of two values on it', () => {
  const points = [
    { x: 0, y: 20 },
    { x: 50, y: 10 },
    { x: 50, y: 90 },
  ];
  const touches = [
    { x: -5, y: 90 },
    { x: 30, y: 20 },
    { x: 30, y: 70 },
  ];
  expect(touches.map((touch) => nearestIndex(points, touch))).toEqual([0, 1, 2]);
});
