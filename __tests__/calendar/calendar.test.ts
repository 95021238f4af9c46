import { gridRange } from '../../src/calendar/monthGrid';
import { axisFor, axisTimes, barOn } from '../../src/calendar/nightAxis';
import { positionOfLink } from '../../src/calendar/position';
import { readCalendarDays } from '../../src/calendar/storage';
import { monthRange } from '../../src/dates';
import { targetAt, targetsIn } from '../../src/screens/CalendarScreen/strip/dropTargets';
import { aNight } from '../../test/records';
import { launchWith } from '../../test/launchWith';

async function readMonth(day, records?) {
  const { core } = await launchWith(records);
  return core.database.read((sql) => readCalendarDays(sql, monthRange(day), 'combined'));
}

test('a month sees the streaks that run over both its edges', async () => {
  const sleepEntries = ['01-30', '01-31', '02-01', '02-28', '03-01', '03-02'].map((day) => aNight(`2027-${day}`, 320));
  const days = await readMonth('2027-02-01', { sleepEntries });
  expect(days.filter((day) => day.isInBadStreak).map((day) => day.date)).toEqual(['2027-02-01', '2027-02-28']);
});

test.each([
  [1, '2027-04-26', '2027-06-06'],
  [0, '2027-04-25', '2027-06-05'],
  [6, '2027-05-01', '2027-06-04'],
])('with weeks starting on day %i, the grid of May 2027 runs from %s to %s', (weekStart, from, to) => {
  expect(gridRange('2027-05-20', weekStart)).toEqual({ from, to });
});

test('the week’s axis widens until a day sleeper’s night fits', () => {
  const nights = [aNight('2027-03-22', 540, { wakeAt: '06:00' }), aNight('2027-03-23', 270, { wakeAt: '15:00' })];
  const axis = axisFor(nights);
  expect(axisTimes(axis)).toEqual(['21:00', '06:00', '15:00']);
  const bars = nights.map((night) => Object.values(barOn(axis, night)).map((share) => Math.round(parseFloat(share))));
  expect(bars).toEqual([
    [0, 50],
    [75, 25],
  ]);
});

test.each([
  [
    { view: 'month', date: '2027-03' },
    { view: 'month', day: '2027-03-01' },
  ],
  [
    { view: 'week', date: '2027-03-23' },
    { view: 'week', day: '2027-03-23' },
  ],
  [
    { view: 'day', date: 'today' },
    { view: 'day', day: null },
  ],
  [
    { view: 'decade', date: '9999-01-01' },
    { view: 'month', day: null },
  ],
])('the link %j leads to %j', (link, position) => {
  expect(positionOfLink(link)).toEqual(position);
});

test('only the visible part of a day takes a drop', () => {
  const viewport = { x: 0, y: 100, width: 300, height: 200 };
  const targets = targetsIn({ x: 0, y: 280, width: 300, height: 60 }, [null, 'first', 'second'], viewport);
  const dayAt = (x, y) => targetAt(targets, x, y)?.day;
  expect([dayAt(50, 290), dayAt(150, 290), dayAt(250, 290), dayAt(150, 310)]).toEqual([
    undefined,
    'first',
    'second',
    undefined,
  ]);
});
