import { readdirSync } from 'node:fs';
import Papa from 'papaparse';
import { countAdded } from '../../src/csv/summary';
import { fixture, FIXTURES, importInto, outline, outlineOf, phoneWith, planOf, planOn } from './support';

const RESULTS = {
  'autosleep.csv': ['AutoSleep', '2026-11-17 444 23:48+01:00 New pillow'],
  'fitbit.csv': ['Fitbit', '2026-11-17 330 00:40+01:00', '2026-11-18 500 22:25+01:00', 'merged 8', 'nap 7'],
  'fitbit-takeout.csv': ['Fitbit', '2026-11-17 425 23:10-06:00', '2026-11-18 400 23:30+01:00'],
  'oura.csv': ['Oura', '2026-10-25 525 23:45+02:00', 'noSleep 3'],
  'oura-sleepmodel.csv': ['Oura', '2026-11-17 450 22:35-03:00', 'nap 4', 'noSleep 3'],
  'plees.csv': ['Plees Tracker', '2026-11-17 460 23:10+01:00 5* Rain,\nall night', '2026-11-18 330 01:00+01:00'],
  'sleep-as-android.csv': [
    'Sleep as Android',
    '2026-11-04 370 00:30+01:00',
    '2026-11-17 425 22:30+05:45 2* lodge\nthin air',
    'merged 5',
  ],
  'sleep-cycle.csv': ['Sleep Cycle', '2026-11-17 445 22:55+01:00 Tea', '2026-11-18 280 01:05+01:00', 'nightEmpty 4'],
  'whoop.csv': ['Whoop', '2026-11-17 180 22:15+05:30', '2026-11-18 442 23:41+00:00', 'nap 3'],
  'garmin.csv': [
    'Garmin Connect',
    '2026-11-16 19:10 swimming 35 1.25km Drills',
    '2026-11-17 18:30 running 27 4.8km Intervals',
    '2026-11-18 07:06 treadmill 31 5km Easy',
    '2026-11-19 17:00 strength-training 70 Upper body',
  ],
  'garmin-fi.csv': ['Garmin Connect', '2026-11-16 17:00 Allasuinti 42 1.6km Halli'],
  'garmin-pt.csv': [
    'Garmin Connect',
    '2026-11-16 06:20 open-water-swimming 48 1.9km Baía',
    '2026-11-17 07:00 cycling 142 61.45km Serra',
  ],
  'hevy.csv': [
    'Hevy',
    '2026-11-16 23:40 strength-training 55 Night owl 🦉',
    '2026-09-09 07:15 strength-training 45 Hombros',
    'merged 3',
  ],
  'strava.csv': [
    'Strava',
    '2026-11-17 00:15 running 45 8.2431km Harbour lights',
    '2026-11-18 06:30 swimming 47 2km Before work',
    '2026-07-04 14:05 strength-training 65 =2*3',
    '2026-11-19 10:00 Canoe 85 6.5km Lake',
  ],
  'strava-2018.csv': ['Strava', '2017-06-10 17:00 cycling 121 51.2004km To the coast'],
  'strava-fr.csv': ['Strava', '2026-02-07 09:10 cycling 62 27.35km Tour du lac'],
  'strong.csv': [
    'Strong',
    '2026-11-16 17:45 strength-training 65 Push',
    '2026-11-18 06:50 strength-training 60 Pull',
    '2026-11-19 12:00 strength-training 1 Plank',
    'merged 3',
  ],
  'strong-android.csv': ['Strong', '2026-11-17 20:10 strength-training 52 Back', 'merged 3'],
  'strong-es.csv': ['Strong', '2026-11-16 19:00 strength-training 48 Pierna'],
};

const KNOWN_BY_POSITION = ['garmin-fi.csv', 'strong-es.csv'];

const isRecord = (line) => /^\d{4}-/.test(line);

function rowsOf(name) {
  const text = fixture(name).replace(/\r+\n/g, '\n').trim();
  const rows = Papa.parse(text, { delimiter: text.split('\n')[0].includes(';') ? ';' : ',' }).data;
  const width = Math.max(...rows.map((row) => row.length));
  return rows.map((row) => Array.from({ length: width }, (_, position) => row[position] ?? ''));
}

const isHeader = (row) => row.filter((cell) => /^\D+$/.test(cell)).length >= 5 && !/\d{4}-|\d{5}|2026/.test(row.join());

const RESAVES = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  'tabs and a BOM': (rows) => `\ufeff${Papa.unparse(rows, { delimiter: '\t', quotes: true })}`,
  'old Mac line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'mixed line ends': (rows) => Papa.unparse(rows).replace('\r\n', '\n'),
  'a title and empty rows': (rows) => `sep=,\nMy "export\n,,\n${Papa.unparse(rows.flatMap((row) => [row, ['', '']]))}`,
  'spaces after the commas': (rows) =>
    rows.map((row) => row.map((cell) => Papa.unparse([[cell]])).join(', ')).join('\n'),
  'headers in capitals': (rows) =>
    Papa.unparse(rows.map((row) => (isHeader(row) ? row.map((name) => name.toUpperCase()) : row))),
  'decimal commas': (rows) =>
    Papa.unparse(
      rows.map((row) => row.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'))),
      { delimiter: ';' },
    ),
};

describe.each(readdirSync(FIXTURES))('%s', (name) => {
  const [source, ...result] = RESULTS[name];

  test('gives its result, and nothing the second time', async () => {
    const { core } = await phoneWith();
    const plan = await planOn(core, fixture(name));
    expect([plan.file.format.source, ...outline(plan)]).toEqual([source, ...result]);
    await importInto(core, fixture(name));
    expect(countAdded(await planOn(core, fixture(name)))).toBe(0);
  });

  test('gives the same records however it is saved again', async () => {
    const rows = rowsOf(name);
    const reorderings = KNOWN_BY_POSITION.includes(name)
      ? {}
      : { reversed: () => Papa.unparse(rows.map((row) => ['', ...row].reverse())) };
    for (const [way, resave] of Object.entries({ ...RESAVES, ...reorderings })) {
      expect([way, ...(await outlineOf(resave(rows))).filter(isRecord)]).toEqual([way, ...result.filter(isRecord)]);
    }
  });
});

test('Strava is read by position in a language whose headers are not listed', async () => {
  const text = [
    'Activiteits-ID,Datum van activiteit,Naam,Type activiteit,Tekst,Verstreken tijd,Afstand,Fiets,Verstreken tijd,Beweegtijd,Afstand',
    '9100007,"12 mrt. 2026, 17:00:00",Rondje,Hardlopen,,2000,"6,10",,2000.0,1860.0,6100.0',
  ].join('\n');
  expect(await outlineOf(text)).toEqual(['2026-03-12 18:00 running 31 6.1km Rondje']);
});

test('Garmin starts from the user’s unit: miles, with swims in yards and the track still in metres', async () => {
  const plan = await planOf(fixture('garmin.csv'), { distanceUnit: 'mi' });
  expect(plan.questions).toEqual({ distanceUnit: true });
  expect(plan.additions.workouts.map((workout) => workout.distanceKm)).toEqual([1.143, 4.8, 8.04672, null]);
});

test('a file that states its unit and date order asks nothing', async () => {
  const plan = await planOf(fixture('strava.csv'), { distanceUnit: 'mi' });
  expect(plan.questions).toEqual({});
  expect(outline(plan)).toEqual(RESULTS['strava.csv'].slice(1));
});

test('Strava’s metres give way to its rounded distance when a spreadsheet has multiplied them', async () => {
  const [run] = await outlineOf(fixture('strava.csv').replace('8243.125', '8.243.125'));
  expect(run).toBe('2026-11-17 00:15 running 45 8.24km Harbour lights');
});
