import { readBackup } from '../../src/backup/readBackup';
import { explainRefusal } from '../../src/backup/refusal';
import { createFormat } from '../../src/i18n/createFormat';
import { createTranslator } from '../../src/i18n/createTranslator';
import { aBackupText } from '../../test/backups';
import { aFile } from '../../test/fakeFiles';
import { aNight, anIndicator, aTemplate, aValue, aWorkout } from '../../test/records';

function refusalOf(file, language = 'en') {
  const t = createTranslator(language);
  return readBackup(file).then(
    () => 'accepted',
    (refusal) => explainRefusal(refusal, t, createFormat({ language }, t)),
  );
}

const GOOD = aBackupText({
  templates: [aTemplate({ name: 'Café run' })],
  workouts: [aWorkout('2027-03-01', { templateId: 'morning-run', note: 'One\nTwo' })],
  sleepEntries: [aNight('2027-03-01')],
});

describe('a file that is no backup', () => {
  test.each([
    ['no bytes', '', 'The file is empty.'],
    ['only white space', '\ufeff \r\n', 'The file is empty.'],
    ['half a backup', GOOD.slice(0, 200), 'cut off'],
    ['a backup under a comment', `// mine\n${GOOD}`, 'damaged'],
    ['a backup cut inside a letter', Buffer.from(GOOD).subarray(0, GOOD.indexOf('é') + 1), 'cut off'],
    ['a CSV', 'date,minutes\n2027-03-01,30\n', 'not a Duskstride backup'],
    ['a photo', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), 'not a Duskstride backup'],
    ['another app’s JSON', '{"workouts":[]}', 'not a Duskstride backup'],
    ['a bare null', 'null', 'not a Duskstride backup'],
    ['endless brackets', '['.repeat(200_000), 'not a Duskstride backup'],
    ['a backup saved as Latin-1', Buffer.from(GOOD, 'latin1'), 'UTF-8'],
    ['a backup saved as UTF-16', Buffer.from(`\ufeff${GOOD}`, 'utf16le'), 'UTF-8'],
    ['a later version, whatever its shape', '{"schemaVersion":2}', 'newer version'],
  ])('%s', async (_, content, cause) => {
    expect(await refusalOf(aFile(content))).toContain(cause);
  });

  test('one over 64 MB is refused before it is read', async () => {
    const file = { name: 'big.json', size: 64 * 1024 * 1024, readText: jest.fn(async () => GOOD) };
    expect(await refusalOf({ ...file, size: file.size + 1 })).toContain('at most 64 MB');
    expect(file.readText).not.toHaveBeenCalled();
    expect(await refusalOf(file)).toBe('accepted');
  });

  test('one that cannot be read is not called foreign', async () => {
    const file = { ...aFile(GOOD), readText: () => Promise.reject(new Error('offline')) };
    expect(await refusalOf(file)).toContain('could not be opened');
  });
});

describe('a fault is named with its record and field', () => {
  const workouts = (changes) => ({
    workouts: [aWorkout('2027-03-01'), aWorkout('2027-03-02', { id: 'w', ...changes })],
  });
  const night = (changes) => ({ sleepEntries: [{ ...aNight('2027-03-01'), id: 'n', ...changes }] });
  const [WORKOUT, NIGHT] = ['Workouts, record 2 (w)', 'Nights, record 1 (n)'];

  test.each([
    [WORKOUT, 'date', 'not a real date', workouts({ date: '2027-02-29' })],
    [WORKOUT, 'createdAt', 'not a real date', workouts({ createdAt: '2027-03-01T10:00:00' })],
    [WORKOUT, 'startTime', 'not a time of day', workouts({ startTime: '24:00' })],
    [WORKOUT, 'durationMin', '1 to 10,080', workouts({ durationMin: 10_081 })],
    [WORKOUT, 'distanceKm', '0 to 10,000 km', workouts({ distanceKm: -1 })],
    [WORKOUT, 'note', 'at most 10,000', workouts({ note: 'x'.repeat(10_001) })],
    [WORKOUT, 'note', 'broken character', workouts({ note: 'a\u0000b' })],
    [WORKOUT, 'status', 'missing or not valid', workouts({ status: undefined })],
    [WORKOUT, 'activityTypeId', 'missing from the file', workouts({ activityTypeId: 'gone' })],
    [WORKOUT, 'templateId', 'missing from the file', workouts({ templateId: 'gone' })],
    ['Workouts, record 1', 'id', 'missing or not valid', { workouts: [null] }],
    [NIGHT, 'durationMin', 'does not match', night({ durationMin: 451 })],
    [NIGHT, 'nightDate', 'day of waking', night({ nightDate: '2027-03-02' })],
    [NIGHT, 'wakeTime', 'not a real date', night({ wakeTime: null })],
    [NIGHT, 'rating', '1 to 5', night({ rating: 6 })],
    [
      'Nights, record 2 (twin)',
      'nightDate',
      'duplicate',
      { sleepEntries: [aNight('2027-03-01'), aNight('2027-03-01', 300, { id: 'twin' })] },
    ],
    ['Indicators, record 2 (weight)', 'id', 'duplicate', { indicators: [anIndicator(), anIndicator()] }],
    [
      'Templates, record 1 (t)',
      'activityTypeId',
      'missing',
      { templates: [aTemplate({ id: 't', activityTypeId: 'x' })] },
    ],
    [
      'Indicator values, record 1 (v)',
      'indicatorId',
      'missing',
      { indicatorValues: [aValue('2027-03-01', 1, { id: 'v' })] },
    ],
    ['Backup', 'workouts', 'missing or not valid', { workouts: undefined }],
    ['Backup', 'sleepEntries', 'missing or not valid', { sleepEntries: {} }],
    ['Backup', 'schemaVersion', 'missing or not valid', { schemaVersion: '1' }],
    ['Backup', 'settings.bedtimeReminder', 'not a time of day', { settings: { bedtimeReminder: '25:00' } }],
  ])('%s, %s: %s', async (place, field, problem, members) => {
    const refusal = await refusalOf(aFile(aBackupText(members)));
    expect(refusal).toContain(`${place}, field “${field}”.`);
    expect(refusal).toContain(problem);
  });

  test('in the user’s language', async () => {
    expect(await refusalOf(aFile(aBackupText(workouts({ templateId: 'gone' }))), 'de')).toBe(
      'Trainings, Eintrag 2 (w), Feld „templateId“. Es verweist auf einen Eintrag, der in der Datei fehlt.',
    );
  });
});

describe('a backup saved again by an editor reads the same', () => {
  const reverseKeys = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const indented = JSON.stringify(JSON.parse(GOOD), null, '\t');

  test.each([
    ['with a BOM', `\ufeff${GOOD}`],
    ['indented', `${indented}\n`],
    ['with CRLF', indented.replaceAll('\n', '\r\n')],
    ['with its keys in another order', JSON.stringify(JSON.parse(GOOD, reverseKeys))],
    ['with escapes for accents', GOOD.replace('é', '\\u00e9')],
    ['with whole numbers as fractions', GOOD.replaceAll(':30,', ':30.0,')],
  ])('%s', async (_, text) => {
    expect(text).not.toBe(GOOD);
    expect(await readBackup(aFile(text))).toEqual(await readBackup(aFile(GOOD)));
  });
});

test.each([
  ['2027-03-01T06:00:00Z', '2027-03-01T06:00:00Z'],
  ['2027-03-01T06:00:00.000Z', '2027-03-01T06:00:00.000Z'],
  ['2027-03-01T11:45:00.123456+05:45', '2027-03-01T11:45:00.123456+05:45'],
  ['2027-03-01T07:00+01:00', '2027-03-01T07:00:00+01:00'],
  ['2027-03-01 01:00:00-0500', '2027-03-01T01:00:00-05:00'],
])('the datetime %s is stored as %s', async (written, stored) => {
  const sleepEntries = [aNight('2027-03-01', 450, { wakeTime: written })];
  const backup = await readBackup(aFile(aBackupText({ exportedAt: written, sleepEntries })));
  expect(backup).toMatchObject({ exportedAt: stored, records: { sleepEntries: [{ wakeTime: stored }] } });
});
