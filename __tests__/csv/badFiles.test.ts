import fc from 'fast-check';
import { explainRefusal, ImportRefusal } from '../../src/csv/faults';
import { readImportFile } from '../../src/csv/readImportFile';
import { createTranslator } from '../../src/i18n/createTranslator';
import { aFile } from '../../test/fakeFiles';
import { fixture, importInto, outlineOf, phoneWith, recordsOf, typedWorkouts } from './support';

const refusalOf = (file) => readImportFile(file).catch((refusal) => explainRefusal(refusal, createTranslator('en')));

describe('a whole file is refused with its cause', () => {
  test.each([
    ['an unknown table', 'Name,Price\nTea,3', /Sleep Cycle, .*Plees Tracker, Strava, Garmin Connect, Strong, Hevy/],
    [
      'another tracker’s table of times and figures',
      'from,to,a,b,c,d,e,f,g,h\n2026-11-16 23:00,2026-11-17 07:00,1,2,3,4,5,6,7,8',
      /not recognised/,
    ],
    ['no text', ' \n', /empty/],
    ['a header alone', 'sid,start,stop\n', /no rows/],
    ['a backup', '{\n"schemaVersion":1}', /JSON/],
    ['a renamed ZIP', 'PK\u0003\u0004', /ZIP.*activities\.csv/],
    ['a photo', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), /not UTF-8/],
    ['Garmin’s weeks', 'Date,Avg Duration,Avg Bedtime,Avg Wake Time\nMay 1-7,7h,11:00 PM,6:00 AM', /weekly averages/],
    [
      'Garmin’s nights',
      'Sleep Score 4 Weeks,Score,Duration,Bedtime,Wake Time\nMay 7,80,7h,11:00 PM,6:00 AM',
      /no year/,
    ],
    [
      'Strong before it had durations',
      'Date,Workout Name,Exercise Name,Set Order\n2019-05-01 08:00:00,A,Dip,1',
      /Strong.*“Duration”/,
    ],
    [
      'Whoop’s workouts',
      'Cycle timezone,Workout start time,Activity name\nUTCZ,2026-11-16 08:00:00,Yoga',
      /Whoop.*“Sleep onset”/,
    ],
    ['a spreadsheet without durations', 'Date,Activity\n2026-11-16,Yoga', /lacks the column “Duration \(min\)”/],
  ])('%s', async (_title, content, message) => {
    expect(await refusalOf(aFile(content, 'export.csv'))).toMatch(message);
  });

  test.each([
    ['history.csv', /at most 64 MB/],
    ['export_123.ZIP', /Unpack it/],
  ])('%s over the limit, before it is read', async (name, message) => {
    const readText = jest.fn();
    expect(await refusalOf({ name, size: 64 * 1024 * 1024 + 1, readText })).toMatch(message);
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('a row whose cells may have slipped is invalid', () => {
  test('an unquoted decimal comma', async () => {
    expect(await outlineOf('Date,Activity,Minutes,km\n2026-11-16,Run,30,5,5\n')).toEqual(['extraCells 2']);
  });

  test('an open quotation mark, though a stray one within a cell does no harm', async () => {
    const text = typedWorkouts(
      '2026-11-15,Run,30,,,"The "big" loop"',
      '2026-11-16,Run,30,,,"Open',
      '2026-11-17,Run,30,,,"Shut"',
    );
    expect(await outlineOf(text)).toEqual(['2026-11-15 running 30 The "big" loop', 'unpairedQuote 3']);
  });

  test('a file that ends within a number', async () => {
    expect((await outlineOf(fixture('strava.csv').replace(/00\.0,2\.2\n$/, ''))).at(-1)).toBe('cutOff 5');
  });

  test('a second export pasted below, in another column order, is not', async () => {
    const text = 'Date,Activity,Minutes,km\n2026-11-16,Run,30,5\nDate,Activity,km,Minutes\n2026-11-17,Run,8,50\n';
    expect(await outlineOf(text)).toEqual(['2026-11-16 running 30 5km', '2026-11-17 running 50 8km']);
  });
});

test('a damaged file is refused, or imports and undoes without a trace', async () => {
  const { core } = await phoneWith();
  const before = await recordsOf(core);
  const files = ['strava.csv', 'garmin.csv', 'sleep-as-android.csv', 'plees.csv', 'hevy.csv', 'whoop.csv', 'oura.csv'];
  const edit = fc.tuple(
    fc.nat(),
    fc.nat(6),
    fc.constantFrom('', '"', ',', '\n', '\r', '9', '99999', '-', ':', '.', '\0', '\ud83d', 'e9'),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files.map(fixture)), fc.array(edit, { maxLength: 5 }), async (clean, edits) => {
      const text = edits.reduce(
        (edited, [place, cut, put]) =>
          edited.slice(0, place % edited.length) + put + edited.slice((place % edited.length) + cut),
        clean,
      );
      await importInto(core, text).then(
        (undo) => undo(),
        (error) => (error instanceof ImportRefusal ? undefined : Promise.reject(error)),
      );
    }),
    { seed: 11, numRuns: 500 },
  );
  expect(await recordsOf(core)).toEqual(before);
});
