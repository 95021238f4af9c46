import { createDice } from '../../dev/sample/dice';
import { listDays, shiftDay } from '../../src/dates';
import { compareWithin } from '../../src/reports/comparisons';
import { QUESTIONS } from '../../src/reports/types';
import { aNight, aWorkout } from '../../test/records';
import { reportOf } from './reportOf';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const DAYS = listDays(YEAR);

/** A year in which each night and each day is drawn by itself, but for the planted effect. */
function generateYear(dice, planted) {
  const effect = (question, applies) => (applies ? (planted[question] ?? 0) : 0);
  const history = { nights: [], workouts: [] };
  let [hasTrained, wasLate] = [false, false];
  for (const day of DAYS) {
    const shift = effect('sleepAfterTraining', hasTrained) + effect('sleepAfterLateTraining', hasTrained && wasLate);
    const durationMin = Math.round(dice.around(410 + shift, 130));
    history.nights.push({ nightDate: day, durationMin, bedtime: `${shiftDay(day, -1)}T23:00:00+01:00` });
    hasTrained = dice.chance(0.6 + effect('trainingRate', durationMin < 360));
    wasLate = dice.chance(0.4);
    if (hasTrained) {
      const minutes = Math.round(dice.around(60 + effect('trainingLength', durationMin < 360), 35));
      history.workouts.push(aWorkout(day, { startTime: wasLate ? '20:00' : '08:00', durationMin: minutes }));
    }
  }
  return history;
}

function compareYears(count, planted = {}) {
  const dice = createDice(7);
  return Array.from({ length: count }, () => compareWithin(generateYear(dice, planted), YEAR, '2027-03-23'));
}

const shareWith = (years, question, verdict) =>
  years.filter((year) => year[question].verdict === verdict).length / years.length;

const countsOf = (report, question) => report.sleepAndTraining.comparisons[question].groups.map(({ count }) => count);

test('with no effect, each question finds no clear difference about 95% of the time', () => {
  const years = compareYears(400);
  for (const question of QUESTIONS) {
    expect(Math.abs(shareWith(years, question, 'unclear') - 0.95)).toBeLessThan(0.03);
  }
});

test.each([
  ['trainingRate', -0.3, 'less', 'sleepAfterTraining'],
  ['trainingLength', 15, 'more', 'trainingRate'],
  ['sleepAfterTraining', 30, 'more', 'trainingRate'],
  ['sleepAfterLateTraining', -35, 'less', 'trainingRate'],
])('an effect on %s of %d is found as %p, and not mistaken for one on %s', (question, size, verdict, other) => {
  const years = compareYears(40, { [question]: size });
  expect(shareWith(years, question, verdict)).toBeGreaterThan(0.9);
  expect(shareWith(years, other, 'unclear')).toBeGreaterThan(0.8);
});

test('a workout is late when it ends within four hours of bedtime, and one without a time is left out', async () => {
  const evenings = [['18:30'], ['18:29'], [null], [null, '21:00'], [null, '07:00'], ['07:00', '22:45']];
  const report = await reportOf({
    sleepEntries: evenings.map((_, index) => aNight(shiftDay('2027-03-01', index), 480)),
    workouts: evenings.flatMap((starts, index) =>
      starts.map((startTime) => aWorkout(shiftDay('2027-02-28', index), { startTime, durationMin: 30 })),
    ),
  });
  expect(countsOf(report, 'sleepAfterLateTraining')).toEqual([3, 1]);
  expect(countsOf(report, 'sleepAfterTraining')).toEqual([6, 0]);
});

test('today is not yet a rest day, and an unlogged or badly rated night is not a short one', async () => {
  const report = await reportOf({
    sleepEntries: [aNight('2027-03-10', 360, { rating: 1 }), aNight('2027-03-23', 300), aNight('2027-03-24', 300)],
    workouts: [aWorkout('2027-03-15')],
  });
  expect(countsOf(report, 'trainingRate')).toEqual([0, 1]);
  expect(countsOf(report, 'sleepAfterTraining')).toEqual([0, 2]);
});

test('a period with too little widens to 90 days, unless they would add no night', async () => {
  const from = async (firstNight) =>
    (await reportOf({ sleepEntries: [aNight(firstNight), aNight('2027-03-10')] })).sleepAndTraining;
  expect(await from('2026-12-24')).toMatchObject({ isWidened: true, range: { from: '2026-12-24', to: '2027-03-23' } });
  expect(await from('2026-12-23')).toMatchObject({ isWidened: false, range: { from: '2027-03-01', to: '2027-03-31' } });
});
