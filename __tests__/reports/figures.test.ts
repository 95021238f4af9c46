import { createFormat } from '../../src/i18n/createFormat';
import { createTranslator } from '../../src/i18n/createTranslator';
import { periodFromLink, rangesOf } from '../../src/reports/periods';
import { showBriefFigure, showFigure } from '../../src/reports/showFigure';
import { aNight, aWorkout } from '../../test/records';
import { reportOf } from './reportOf';

test('only done workouts and logged nights count', async () => {
  const { figures } = await reportOf({
    workouts: [
      aWorkout('2027-03-01', { durationMin: 60 }),
      aWorkout('2027-03-31', { durationMin: 30 }),
      aWorkout('2027-03-05', { status: 'planned', distanceKm: 5 }),
      aWorkout('2027-02-28'),
    ],
    sleepEntries: [aNight('2027-03-02', 360), aNight('2027-03-09', 480), aNight('2027-04-01', 600)],
  });
  expect(figures).toEqual({ sessions: 2, minutes: 90, distanceKm: null, averageNightMin: 420, bestNightMin: 480 });
});

test('a tie for the best night goes to the earlier, whichever was logged first', async () => {
  const report = await reportOf({ sleepEntries: [aNight('2027-03-09', 480), aNight('2027-03-02', 480)] });
  expect(report.bestNightDate).toBe('2027-03-02');
});

test('a year averages its nights, not its months, and a month without nights is a gap', async () => {
  const sleepEntries = [aNight('2027-01-01', 300), aNight('2027-01-02', 300), aNight('2027-03-01', 600)];
  const { figures, months } = await reportOf({ sleepEntries }, { unit: 'year' });
  expect(figures.averageNightMin).toBe(400);
  expect(months.slice(0, 3).map((month) => month.figures.averageNightMin)).toEqual([300, null, 600]);
});

test.each([
  ['month', '2027-03-23', '2027-03-23', '2027-02-23'],
  ['month', '2027-03-30', '2027-03-28', '2027-02-28'],
  ['month', '2027-04-01', '2027-03-31', '2027-02-28'],
  ['year', '2027-03-23', '2027-03-23', '2026-03-23'],
])('the %s of March 2027, seen on %s, compares up to %s with up to %s', (unit, today, end, previousEnd) => {
  const { current, previous } = rangesOf({ unit, day: '2027-03-31', today, weekStart: 1 });
  expect([current.to, previous.to]).toEqual([end, previousEnd]);
});

test('a link names a month or a year', () => {
  expect(periodFromLink('2026-11', '2027-03-23')).toEqual({ unit: 'month', day: '2026-11-01' });
  expect(periodFromLink('2026', '2027-03-23')).toEqual({ unit: 'year', day: '2026-03-01' });
});

test.each([undefined, '', 'soon', '2027-13', '2027-3', '0001', '9999-01', '2027-03-23'])(
  'the link %p opens this month',
  (text) => expect(periodFromLink(text, '2027-03-23')).toEqual({ unit: 'month', day: '2027-03-23' }),
);

test.each([
  ['minutes', 2, '0.03 h', '0.03'],
  ['minutes', 510, '8.5 h', '8.5'],
  ['minutes', 8910, '148.5 h', '149'],
  ['distanceKm', 0.04, '0.04 km', '0.04'],
  ['distanceKm', 42.195, '42.2 km', '42'],
  ['distanceKm', 1204.3, '1,204 km', '1,204'],
  ['averageNightMin', 479.6, '8 h', '8:00'],
  ['averageNightMin', 605, '10 h 5 min', '10:05'],
])('%s of %d reads %p, and %p above a bar', (name, value, full, brief) => {
  const format = createFormat({ language: 'en', distanceUnit: 'km' }, createTranslator('en'));
  expect([showFigure(name, value, format), showBriefFigure(name, value, format)]).toEqual([full, brief]);
});
