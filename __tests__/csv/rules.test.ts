import { aNight, anIndicator, aValue, aWorkout } from '../../test/records';
import { outline, outlineOf, phoneWith, planOn, sleeps, typedNights, typedValues, typedWorkouts } from './support';

const on16th = (...spans) => sleeps(...spans.map((span) => span.replace(/\d\d:\d\d/g, '2026-11-16 $&')));

describe('another app’s sleeps', () => {
  test.each([
    ['60 minutes apart join', ['00:00,03:00', '04:00,08:00'], ['2026-11-16 480 00:00+01:00', 'merged 3']],
    ['61 minutes apart do not', ['00:00,03:00', '04:01,08:00'], ['2026-11-16 239 04:01+01:00', 'shorter 2']],
    ['one within another adds nothing', ['00:00,08:00', '02:00,03:00'], ['2026-11-16 480 00:00+01:00', 'merged 3']],
    ['a lie-in is part of the night', ['01:00,08:30', '09:10,10:00'], ['2026-11-16 540 01:00+01:00', 'merged 3']],
    ['short ones by day are naps', ['09:00,11:59', '19:59,21:00'], ['nap 2,3']],
    ['three hours by day are a night', ['09:00,12:00'], ['2026-11-16 180 09:00+01:00']],
    ['a short one before 09:00 is a night', ['08:59,10:00'], ['2026-11-16 61 08:59+01:00']],
    ['a short one from 20:00 is a night', ['20:00,21:00'], ['2026-11-16 60 20:00+01:00']],
    [
      'one over 20 hours spoils no other',
      ['00:00,02:00', '02:10,22:11'],
      ['2026-11-16 120 00:00+01:00', 'nightTooLong 3'],
    ],
  ])('%s', async (_title, spans, result) => {
    expect(await outlineOf(on16th(...spans))).toEqual(result);
  });

  test('last their real time across a clock change, and may end tomorrow at the latest', async () => {
    const text = sleeps(
      '2026-10-24 23:00,2026-10-25 06:00',
      '2027-03-23 23:00,2027-03-24 07:00',
      '2027-03-24 23:00,2027-03-25 07:00',
      '2027-03-01,2027-03-02',
    );
    expect(await outlineOf(text)).toEqual([
      '2026-10-25 480 23:00+02:00',
      '2027-03-24 480 23:00+01:00',
      'nightInFuture 4',
      'noTime 5',
    ]);
  });

  test('keep every note and the longest part’s rating when they join', async () => {
    const text =
      'Tz,From,To,Rating,Comment\nUTC,16.11.2026 0:00,16.11.2026 2:00,1,Storm\nUTC,16.11.2026 2:30,16.11.2026 7:00,4,Calm\nMars/Olympus,17.11.2026 0:00,17.11.2026 7:00,,';
    expect(await outlineOf(text)).toEqual(['2026-11-16 420 00:00+00:00 4* Storm\nCalm', 'merged 3', 'unknownZone 4']);
  });
});

describe('a spreadsheet', () => {
  test('of nights is taken as written, and never replaces a logged night', async () => {
    const { core } = await phoneWith({ sleepEntries: [aNight('2026-11-15')] });
    const text = typedNights(
      '2026-11-15,22:00,9:00',
      '2026-11-16,11pm,6:30 am,4, Fine ',
      '2026-11-16,0:00,11:00',
      '2026-11-17,13:00,14:00',
      '2026-11-18,23:00,7:00,6',
    );
    expect(outline(await planOn(core, text))).toEqual([
      '2026-11-16 450 23:00+01:00 4* Fine',
      '2026-11-17 60 13:00+01:00',
      'alreadyLogged 2',
      'repeated 4',
      'ratingRange 6',
    ]);
  });

  test('of workouts skips twins of done ones and of earlier rows, but not of a plan', async () => {
    const { core } = await phoneWith({
      workouts: [aWorkout('2026-11-15'), aWorkout('2026-11-16', { status: 'planned' })],
    });
    const text = typedWorkouts(
      '2026-11-15,Run,30,5',
      '2026-11-16,Laufen,30,0',
      '2026-11-16,Running,30',
      '2027-04-01,Yoga,45,,Geplant',
      '2027-04-02,Yoga,45,,maybe',
    );
    expect(outline(await planOn(core, text))).toEqual([
      '2026-11-16 running 30',
      '2027-04-01 yoga 45 planned',
      'alreadyLogged 2',
      'repeated 4',
      'unknownStatus 6',
    ]);
  });

  test('uses the user’s own types, and creates only those that an added workout needs', async () => {
    const gym = { id: 'mine', name: 'Gym', icon: 'tent', builtin: false, archived: false };
    const { core } = await phoneWith({ activityTypes: [gym] });
    const plan = await planOn(
      core,
      typedWorkouts('2026-11-15,GYM,30', '2026-11-16,Korfball,60', '2026-11-17,korfball,60', '2026-11-18,Polo,0'),
    );
    expect(outline(plan)).toEqual([
      '2026-11-15 mine 30',
      '2026-11-16 Korfball 60',
      '2026-11-17 Korfball 60',
      'underAMinute 5',
    ]);
    expect(plan.additions.activityTypes.map((type) => type.name)).toEqual(['Korfball']);
  });

  test('of values joins an indicator only in its own unit', async () => {
    const { core } = await phoneWith({ indicators: [anIndicator()], indicatorValues: [aValue('2026-11-15', 74)] });
    const plan = await planOn(
      core,
      typedValues('2026-11-15,Weight,74,kg', '2026-11-16,weight,73.5', '2026-11-17,Weight,162,lb'),
    );
    expect(outline(plan)).toEqual(['2026-11-16 weight 73.5', '2026-11-17 Weight 162', 'alreadyLogged 2']);
    expect(plan.additions.indicators).toMatchObject([{ name: 'Weight', unit: 'lb' }]);
  });
});

test('a typed distance may name its own unit', async () => {
  const rows = ['5 km', '10 mi', '1500m', '"1,500 m"'].map(
    (distance, day) => `2026-11-1${day},Running,30,${distance},,`,
  );
  expect(await outlineOf(typedWorkouts(...rows))).toEqual([
    '2026-11-10 running 30 5km',
    '2026-11-11 running 30 16.09344km',
    '2026-11-12 running 30 1.5km',
    'ambiguousNumber 5',
  ]);
});

test('a typed workout without a status is planned when its date lies ahead', async () => {
  expect(await outlineOf(typedWorkouts('2027-03-23,Running,30,,,', '2027-03-24,Running,30,,,'))).toEqual([
    '2027-03-23 running 30',
    '2027-03-24 running 30 planned',
  ]);
});
