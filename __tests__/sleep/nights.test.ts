import { logTodaysNight, saveNight } from '../../src/sleep/actions';
import { bandOf } from '../../src/sleep/bands';
import { buildNight, timesOf } from '../../src/sleep/buildNight';
import { nightFormSchema } from '../../src/sleep/nightForm';
import { readUsualTimes } from '../../src/sleep/usualTimes';
import { aNight } from '../../test/records';
import { launchWith } from '../../test/launchWith';

const BERLIN = 'Europe/Berlin';
const LOS_ANGELES = 'America/Los_Angeles';

const draft = (nightDate, bedtime, wakeTime, rating = null) => ({ nightDate, bedtime, wakeTime, rating, note: '' });

test.each([
  [BERLIN, '2027-03-28', '07:00', 420, 'light'],
  [BERLIN, '2026-10-25', '06:00', 480, 'teal'],
  [LOS_ANGELES, '2027-03-14', '07:00', 420, 'light'],
  ['America/Santiago', '2026-09-06', '07:00', 420, 'light'],
  ['America/Santiago', '2026-04-05', '06:00', 480, 'teal'],
  ['Australia/Lord_Howe', '2026-10-04', '07:00', 450, 'light'],
  ['Asia/Kathmandu', '2027-03-28', '07:00', 480, 'teal'],
])('in %s, from 23:00 to %s %s is %i real minutes', (zone, nightDate, wakeTime, minutes, band) => {
  const night = buildNight('id', draft(nightDate, '23:00', wakeTime), zone);
  expect([night.durationMin, bandOf(night)]).toEqual([minutes, band]);
});

test.each([
  ['22:00', '2027-05-09T22:00:00+02:00'],
  ['03:00', '2027-05-10T03:00:00+02:00'],
])('waking on 10 May at 09:00, a bedtime of %s is %s', (bedtime, expected) => {
  expect(buildNight('id', draft('2027-05-10', bedtime, '09:00'), BERLIN).bedtime).toBe(expected);
});

test.each([
  ['2027-03-23', '07:00', ['nightEmpty']],
  ['2027-03-23', '11:00', []],
  ['2027-03-23', '10:59', ['nightTooLong|20']],
  ['2027-03-24', '23:00', []],
  ['2027-03-25', '23:00', ['nightInFuture']],
])('the form, given %s from %s to 07:00, finds %j', (nightDate, bedtime, problems) => {
  const schema = nightFormSchema(() => ({ now: Date.parse('2027-03-23T09:00:00Z'), zone: BERLIN }), null);
  expect(
    schema.safeParse(draft(nightDate, bedtime, '07:00')).error?.issues.map((issue) => issue.message) ?? [],
  ).toEqual(problems);
});

describe('an edit', () => {
  const stored = aNight('2027-03-28', 420);

  test('abroad keeps the stored offsets', () => {
    expect(buildNight(stored.id, draft('2027-03-28', '23:00', '07:00', 4), LOS_ANGELES, stored)).toEqual({
      ...stored,
      rating: 4,
    });
    expect(buildNight(stored.id, draft('2027-03-28', '22:30', '07:00'), LOS_ANGELES, stored)).toMatchObject({
      bedtime: '2027-03-27T22:30:00+01:00',
      durationMin: 450,
    });
  });

  test('at home follows a bedtime across the clock change', () => {
    expect(buildNight(stored.id, draft('2027-03-28', '03:30', '07:00'), BERLIN, stored).durationMin).toBe(210);
  });

  test('of the date takes the current zone', () => {
    expect(buildNight(stored.id, draft('2027-03-29', '23:00', '07:00'), LOS_ANGELES, stored).wakeTime).toBe(
      '2027-03-29T07:00:00-07:00',
    );
  });

  test('of the rating leaves a night slept on a flight as it is', () => {
    const flight = { ...stored, bedtime: '2027-03-28T09:00:30+02:00', wakeTime: '2027-03-28T07:00:30-07:00' };
    expect(buildNight(flight.id, draft('2027-03-28', '09:00', '07:00', 3), BERLIN, flight)).toEqual({
      ...flight,
      rating: 3,
    });
  });
});

test('a logged night reads the same after the phone moves to Los Angeles', async () => {
  const { core, clock, stored } = await launchWith();
  await saveNight(core, draft('2027-03-10', '00:30', '07:00'));
  clock.zone = LOS_ANGELES;
  core.resume();
  const [night] = (await stored()).sleepEntries;
  expect([night.nightDate, timesOf(night).bedtime]).toEqual(['2027-03-10', '00:30']);
});

test('moving a night onto another replaces it only with leave', async () => {
  const sleepEntries = [aNight('2027-03-21'), aNight('2027-03-22')];
  const { core, stored } = await launchWith({ sleepEntries });
  const moved = draft('2027-03-22', '23:00', '06:00');
  const { id } = sleepEntries[0];
  expect(await saveNight(core, moved, { id })).toEqual({ inTheWay: sleepEntries[1] });
  expect((await stored()).sleepEntries).toEqual(sleepEntries);
  await saveNight(core, moved, { id, mayReplace: true });
  expect((await stored()).sleepEntries).toMatchObject([{ id, nightDate: '2027-03-22', durationMin: 420 }]);
});

test('the one-tap night never replaces a logged one', async () => {
  const sleepEntries = [aNight('2027-03-23', 300)];
  const { core, stored } = await launchWith({ sleepEntries });
  expect(await logTodaysNight(core, { bedtime: '23:00', wakeTime: '07:00' })).toBeNull();
  expect((await stored()).sleepEntries).toEqual(sleepEntries);
});

test.each([
  [['06:00', '07:00'], null],
  [['09:00', '06:00', '07:00'], { bedtime: '23:30', wakeTime: '07:00' }],
  [
    ['04:00', '04:00', '06:00', '06:10', '06:20', '06:30', '09:00', '09:10', '09:20'],
    { bedtime: '23:00', wakeTime: '06:30' },
  ],
])('after waking at %j, the usual times are %j', async (wakeTimes, expected) => {
  const sleepEntries = wakeTimes.map((wakeAt, index) => aNight(`2027-03-1${index}`, 450, { wakeAt }));
  const { core } = await launchWith({ sleepEntries });
  expect(await core.database.read(readUsualTimes)).toEqual(expected);
});
