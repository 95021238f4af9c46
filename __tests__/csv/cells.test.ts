import fc from 'fast-check';
import { findBuiltin } from '../../src/csv/activities/findBuiltin';
import { readInZone, showInZone } from '../../src/csv/cells/wallClock';
import { dateTimeInZone, instantInZone } from '../../src/dates';
import { TRANSLATIONS } from '../../src/i18n/translations';
import { garmin, outline, outlineOf, phoneWith, planOf, planOn, sleeps, typedValues, typedWorkouts } from './support';

const yogaOn = (...dates) => typedWorkouts(...dates.map((date) => `"${date}",Yoga,30`));

describe('dates', () => {
  test.each([
    '2026-03-17 18:05',
    '2026-03-17 18:04:30',
    '2026/3/17 18:04:30',
    '2026-03-17T17:05:00Z',
    '2026-03-17T18:05:29.999-0800',
    '17.03.2026, 18:05',
    '17.03.26 18.05',
    '3/17/26 6:05 pm',
    '17-Mar-26 18:05',
    'Tuesday, March 17th, 2026, 6:05\u202fPM',
    'mar. 17 mars 2026 18h05',
    '17 de mar. de 2026, 6:05 p. m.',
    '17 марта 2026 г., 18:05:00',
    '17. März 2026 18:05',
    '2026年3月17日 18:05',
    '2026. 3. 17. 오후 6:05:00',
    '46098.753472',
    '1773767100',
    '1,773,767,100,000',
  ])('%s is 17 March at 18:05', async (date) => {
    const plan = await planOf(yogaOn(date));
    expect([outline(plan), plan.questions]).toEqual([['2026-03-17 18:05 yoga 30'], {}]);
  });

  test.each([
    ['2026-03-17 12:15 AM', '2026-03-17 00:15 yoga 30'],
    ['2026-12-31 23:59:40', '2027-01-01 00:00 yoga 30'],
    ['2026-02-29', 'notADate 2'],
    ['2026-03-17 25:00', 'notADate 2'],
    ['2026-03-17 18:05 PST', 'notADate 2'],
    ['Aug 7-13', 'notADate 2'],
    ['Aug 7', 'noYear 2'],
    ['1850-01-01', 'yearRange 2'],
    ['1.77377E+12', 'roundedTime 2'],
  ])('%s gives %s', async (date, result) => {
    expect(await outlineOf(yogaOn(date))).toEqual([result]);
  });

  test('one telling date settles the order of the whole column', async () => {
    const plan = await planOf(yogaOn('5/2/2025', '5/13/2025'));
    expect([outline(plan), plan.questions]).toEqual([['2025-05-02 yoga 30', '2025-05-13 yoga 30'], {}]);
  });

  test.each([
    [{ language: 'en', weekStart: 0 }, '2025-05-02'],
    [{ language: 'en', weekStart: 1 }, '2025-02-05'],
    [{ language: 'pt', weekStart: 0 }, '2025-02-05'],
  ])('an open order is asked, starting from %j', async (conventions, day) => {
    const plan = await planOf(yogaOn('3/3/2025', '5/2/2025 16:42'), conventions);
    expect(plan.questions.dateOrder.example).toBe('5/2/2025');
    expect(plan.additions.workouts[1].date).toBe(day);
  });

  test('dates that contradict each other make the open ones a question', async () => {
    const { core } = await phoneWith();
    const text = yogaOn('13/5/2025', '5/14/2025', '5/2/2025');
    const plan = await planOn(core, text, { dateOrder: 'monthFirst', distanceUnit: 'km' });
    expect(plan.questions.dateOrder.chosen).toBe('monthFirst');
    expect(plan.additions.workouts.map(({ date }) => date)).toEqual(['2025-05-13', '2025-05-14', '2025-05-02']);
  });

  test.each([
    ['5/2/2025 23:00,5/3/2025 7:00', 'monthFirst'],
    ['25-05-02 23:00:00,25-05-03 07:00:00', 'yearFirst'],
  ])('the question starts from the order in which %s is a night', async (row, order) => {
    const plan = await planOf(sleeps(row));
    expect([outline(plan), plan.questions.dateOrder.chosen]).toEqual([['2025-05-03 480 23:00+02:00'], order]);
  });

  test('times in a zone agree with the rule for typed ones, also around clock changes', () => {
    const changes = [
      ['Europe/Berlin', '2026-03-29'],
      ['America/Los_Angeles', '2026-11-01'],
      ['America/Santiago', '2026-09-06'],
      ['Australia/Lord_Howe', '2026-04-05'],
      ['Asia/Kathmandu', '2026-06-01'],
    ];
    fc.assert(
      fc.property(fc.constantFrom(...changes), fc.integer({ min: -300, max: 300 }), ([zone, day], quarters) => {
        const moment = Date.parse(day) + quarters * 900_000;
        const [date, time] = new Date(moment).toISOString().slice(0, 16).split('T');
        expect(readInZone(moment, zone)).toBe(dateTimeInZone(instantInZone(date, time, zone), zone));
        expect(showInZone(moment, zone)).toBe(dateTimeInZone(moment, zone));
      }),
      { seed: 7, numRuns: 1500 },
    );
  });
});

describe('numbers', () => {
  const valuesOf = async (...cells) =>
    (await outlineOf(typedValues(...cells.map((cell) => `2026-03-17,Load,"${cell}"`)))).map((line) =>
      line.replace('2026-03-17 Load ', ''),
    );

  test('a mark before three digits follows the rest of its column', async () => {
    expect(await valuesOf('2,500', '7,5')).toEqual(['2.5', '7.5']);
    expect(await valuesOf('2,500', '7.5')).toEqual(['2500', '7.5']);
    expect(await valuesOf('10.000', '1 234,5')).toEqual(['10000', '1234.5']);
    expect(await valuesOf('10.000', '1.200.000')).toEqual(['10000', '1200000']);
  });

  test('a number that stays ambiguous, or is none, names its cell', async () => {
    expect(await valuesOf('2,500', '#DIV/0!', '', '１２')).toEqual([
      '12',
      'ambiguousNumber 2',
      'notANumber 3',
      'required 4',
    ]);
    expect((await planOf(typedValues('2026-03-17,Load,lots'))).invalidRows).toEqual([
      { row: 2, problem: 'notANumber', cell: { header: 'Value', text: 'lots' } },
    ]);
  });
});

describe('durations', () => {
  const minutesOf = async (...times) => {
    const plan = await planOf(garmin(...times.map((time, day) => `Yoga,2026-03-1${day} 07:00:00,--,${time}`)));
    return [
      ...plan.additions.workouts.map((workout) => workout.durationMin),
      ...plan.invalidRows.map((row) => row.problem),
    ];
  };

  test.each([
    [
      ['1h 15m', '1 Std. 5 Min.', '2ч 1мин', '1h30', '1.5 hours', '90s'],
      [75, 65, 121, 90, 90, 2],
    ],
    [
      ['0:45', '1:02'],
      [45, 62],
    ],
    [
      ['32:11', '1:43:04', '9:05.5', '55:53'],
      [32, 103, 9, 56],
    ],
    [
      ['21:25', '55:53:00', '1:43:04'],
      [21, 56, 103],
    ],
    [
      ['0:11:51', '05:37.9', '26:10:00'],
      [12, 6, 1570],
    ],
    [
      ['1:30', '45:00'],
      ['ambiguousDuration', 'ambiguousDuration'],
    ],
    [
      ['5 miles', '0.0236', '--'],
      ['notADuration', 'notADuration', 'required'],
    ],
  ])('%j', async (times, minutes) => {
    expect(await minutesOf(...times)).toEqual(minutes);
  });

  test('workouts over 12 hours are added and pointed out', async () => {
    const plan = await planOf(
      typedWorkouts('2026-03-16,Hiking,720', '2026-03-17,Hiking,721', '2026-03-18,Hiking,10081'),
    );
    expect([plan.longWorkoutRows, outline(plan).at(-1)]).toEqual([[3], 'durationRange 4']);
  });
});

describe('activity names', () => {
  test.each(Object.keys(TRANSLATIONS))('every built-in name in %s finds its own type', (language) => {
    const names = Object.entries(TRANSLATIONS[language].activityNames);
    expect(names.filter(([id, name]) => findBuiltin(name.toUpperCase()) !== id)).toEqual([]);
  });

  test.each([
    ['Virtual Ride', 'indoor-cycling'],
    ['EBikeRide', 'e-biking'],
    ['lap_swimming', 'swimming'],
    ['Backcountry Ski', 'ski-touring'],
    ['Workout', 'other'],
    ['Entrenamiento en cinta', 'treadmill'],
    ['Trail', 'trail-running'],
  ])('%s is %s', (name, id) => {
    expect(findBuiltin(name)).toBe(id);
  });
});
