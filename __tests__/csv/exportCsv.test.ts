import fc from 'fast-check';
import Papa from 'papaparse';
import { createSampleHistory } from '../../dev/sample/createSampleHistory';
import { createCsv, exportCsv } from '../../src/csv/exportCsv';
import { LANGUAGES } from '../../src/i18n/languages';
import { aNight, anIndicator, aValue, aWorkout } from '../../test/records';
import { importInto, outline, phoneWith, planOn, recordsOf } from './support';

const SUBJECTS = ['sleepEntries', 'workouts', 'indicatorValues'];

const exportAll = (core) => Promise.all(SUBJECTS.map(async (subject) => (await createCsv(core, subject)).text));

/** Custom types and indicators get new ids, so records are compared with what those ids stand for. */
async function contentOf(core) {
  const { sleepEntries, workouts, indicatorValues, activityTypes, indicators } = await recordsOf(core);
  const describeId = (id) => {
    const { name, icon, unit, builtin } = [...activityTypes, ...indicators].find((one) => one.id === id);
    return { name, icon, unit, builtin };
  };
  return [
    ...sleepEntries,
    ...workouts.map((workout) => ({ ...workout, activityTypeId: describeId(workout.activityTypeId) })),
    ...indicatorValues.map((entry) => ({ ...entry, indicatorId: describeId(entry.indicatorId) })),
  ].sort((one, other) => one.id.localeCompare(other.id));
}

async function carryOver(records, language) {
  const { core: from } = await phoneWith(records, { language });
  const { core: to } = await phoneWith({ templates: records.templates ?? [] }, { distanceUnit: 'mi' });
  const texts = await exportAll(from);
  for (const text of texts) {
    await importInto(to, text);
  }
  return { texts, before: await contentOf(from), after: await contentOf(to) };
}

test.each(LANGUAGES)('a history exported in %s imports unchanged on another phone', async (language) => {
  const moment = { now: Date.parse('2027-03-23T09:00:00+01:00'), zone: 'Europe/Berlin' };
  const { before, after } = await carryOver(createSampleHistory(moment, { days: 200 }), language);
  expect(after).toEqual(before);
});

test('any text and number comes back exactly, and no cell is a formula', async () => {
  const piece = fc.constantFrom(
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ',',
    ';',
    '\t',
    '\n',
    '\r',
    ' ',
    '1',
    'é',
    'e\u0301',
    '💪',
    'None',
    'Run',
  );
  const text = fc.string({ unit: piece, maxLength: 6 });
  const name = text.filter((typed) => typed.trim() !== '');
  const number = fc.oneof(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.constantFrom(2.125, -1.5, 10_000));
  await fc.assert(
    fc.asyncProperty(text, name, number, fc.constantFrom('en', 'de'), async (note, label, value, language) => {
      const records = {
        activityTypes: [{ id: 'own', name: label, icon: 'tent', builtin: false, archived: false }],
        indicators: [anIndicator({ name: label, unit: note })],
        sleepEntries: [
          aNight('2026-11-16', 60, { note, bedtime: '2026-11-16T13:00:20Z', wakeTime: '2026-11-16T19:45:20+05:45' }),
        ],
        workouts: [0, 5.125, 5.125].map((distanceKm) =>
          aWorkout('2026-11-16', { note, distanceKm, activityTypeId: 'own' }),
        ),
        indicatorValues: [aValue('2026-11-16', value), aValue('2026-11-16', value)],
      };
      const { texts, before, after } = await carryOver(records, language);
      expect(after).toEqual(before);
      const options = { delimiter: language === 'de' ? ';' : ',', newline: '\r\n' };
      const cells = texts.flatMap((file) => Papa.parse(file, options).data.flat());
      expect(cells.filter((cell) => /^\s*[=+@-]/.test(cell) && Number(cell.replace(',', '.')) !== value)).toEqual([]);
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('a row is known by its id, even after a spreadsheet has changed it', async () => {
  const { core } = await phoneWith({ workouts: [aWorkout('2026-11-16')] });
  const { text } = await createCsv(core, 'workouts');
  expect(outline(await planOn(core, text.replace('2026-11-16', '17.11.2026')))).toEqual(['alreadyLogged 2']);
});

test.each([
  ['en', '\ufeffDate,Indicator,Value,Unit,Duskstride ID\r\n2026-11-16,Weight,74.2,kg,v\r\n'],
  ['de', '\ufeffDate;Indicator;Value;Unit;Duskstride ID\r\n2026-11-16;Weight;74,2;kg;v\r\n'],
])('the shared file suits spreadsheets in %s', async (language, text) => {
  const records = { indicators: [anIndicator()], indicatorValues: [aValue('2026-11-16', 74.2, { id: 'v' })] };
  const { core, services } = await phoneWith(records, { language });
  await exportCsv(core, 'indicatorValues');
  expect(services.files.handedOver).toEqual([
    { name: 'duskstride-indicators-2027-03-23.csv', mimeType: 'text/csv', text },
  ]);
});

test('only an export that was handed over is counted', async () => {
  const { core, services } = await phoneWith();
  const track = jest.spyOn(services.analytics, 'track');
  await exportCsv(core, 'workouts');
  services.files.isCancelling = true;
  await exportCsv(core, 'workouts');
  expect(track.mock.calls).toEqual([['csv-exported']]);
});

test('spaces put after an export’s commas do not end up in its notes', async () => {
  const { core } = await phoneWith({ workouts: [aWorkout('2026-11-16', { note: 'Windy' })] });
  const { text } = await createCsv(core, 'workouts');
  const plan = await planOn((await phoneWith()).core, text.replaceAll(',', ', '));
  expect(outline(plan)).toEqual(['2026-11-16 running 30 Windy']);
});
