import { createTranslator } from '../../src/i18n/createTranslator';
import { bandOf, BANDS, findBadStreakDays } from '../../src/sleep/bands';
import { describeBand } from '../../src/sleep/describe';
import { aNight } from '../../test/records';

const EDGES = [299, 300, 359, 360, 479, 480];

test.each([
  [null, 'red amber amber light light teal'],
  [3, 'red amber amber light light teal'],
  [2, 'red red red amber amber light'],
  [1, 'red red red amber amber light'],
])('with rating %s, the bands at their edges are %s', (rating, bands) => {
  expect(EDGES.map((durationMin) => bandOf({ durationMin, rating })).join(' ')).toBe(bands);
});

test('the legend names each band by its hours', () => {
  expect(BANDS.map((band) => describeBand(band, createTranslator('en')))).toEqual(['< 5 h', '5–6 h', '6–8 h', '8 h +']);
});

test('a streak counts the rating step and crosses the year', () => {
  const nights = [
    aNight('2026-12-30', 500),
    aNight('2026-12-31', 250),
    aNight('2027-01-01', 400, { rating: 2 }),
    aNight('2027-01-02', 330),
  ];
  expect([...findBadStreakDays(nights)]).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test('an unlogged night ends a streak', () => {
  expect(findBadStreakDays(['01', '02', '04', '05'].map((day) => aNight(`2027-03-${day}`, 250))).size).toBe(0);
});
