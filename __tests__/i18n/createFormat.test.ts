import { createFormat } from '../../src/i18n/createFormat';
import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGES } from '../../src/i18n/languages';
import { TRANSLATIONS } from '../../src/i18n/translations';
import { readNumber } from '../../src/utils/readNumber';

const formatFor = (language, rest) =>
  createFormat({ language, weekStart: 1, uses24Hours: true, distanceUnit: 'km', ...rest }, createTranslator(language));

test.each([
  ['en', '7 h 30 min'],
  ['ru', '7 ч 30 мин'],
  ['es', '7 h 30 min'],
  ['fr', '7\u202fh 30\u00a0min'],
  ['de', '7 Std. 30 Min.'],
  ['it', '7 h 30 min'],
  ['pt', '7 h 30 min'],
])('%s writes 450 minutes as "%s"', (language, text) => {
  expect(formatFor(language).duration(450)).toBe(text);
});

test('a duration leaves out a part that is zero, and rounds before it splits', () => {
  expect([0, 45, 480, 479.6, 10_080].map(formatFor('en').duration)).toEqual(['0 min', '45 min', '8 h', '8 h', '168 h']);
});

test('numbers follow the language', () => {
  expect(['en', 'de', 'ru'].map((language) => formatFor(language).number(12_045.5))).toEqual([
    '12,045.5',
    '12.045,5',
    '12\u00a0045,5',
  ]);
  expect([formatFor('en').hours(90), formatFor('de').hours(90)]).toEqual(['1.5 h', '1,5 Std.']);
});

test.each(LANGUAGES)('in %s a number pre-filled in a field reads back as itself', (language) => {
  const { editableNumber, decimalMark } = formatFor(language);
  for (const value of [0, 2.125, 2500, 10_000, 4.9889664, -3.5, 1e21]) {
    expect(readNumber(editableNumber(value), decimalMark)).toEqual([value]);
  }
});

test('distances are shown in the chosen unit', () => {
  expect(formatFor('en').distance(5)).toBe('5 km');
  expect(formatFor('en', { distanceUnit: 'mi' }).distance(5)).toBe('3.11 mi');
  expect(formatFor('ru').distance(5.5)).toBe('5,5 км');
});

test('the clock is independent of the language', () => {
  expect(formatFor('en').time('23:30')).toBe('23:30');
  expect(['00:15', '09:05', '12:00', '23:30'].map(formatFor('en', { uses24Hours: false }).time)).toEqual([
    '12:15 AM',
    '9:05 AM',
    '12:00 PM',
    '11:30 PM',
  ]);
});

test('a Russian month is nominative as a heading and genitive in a date', () => {
  const { heading, day } = formatFor('ru');
  expect(heading('2027-03-23', 'monthYear')).toBe('Март 2027');
  expect(day('2027-03-23', 'weekdayDayMonth')).toContain('23 марта');
});

test('a short day or a range names a year only where it is needed', () => {
  const { shortDay, range } = formatFor('en');
  expect([shortDay('2027-03-01', '2027-03-23'), shortDay('2026-03-01', '2027-03-23')]).toEqual(['1 Mar', '1 Mar 2026']);
  expect(range({ from: '2026-12-28', to: '2027-01-03' })).toBe('28 Dec 2026 – 3 Jan 2027');
});

test.each(LANGUAGES)('every %s date pattern shows the same numbers as the English one', (language) => {
  const numbersIn = (format, style) => format.day('2027-03-23', style).match(/\d+/g);
  for (const style of Object.keys(TRANSLATIONS.en.datePatterns)) {
    expect([style, numbersIn(formatFor(language), style)]).toEqual([style, numbersIn(formatFor('en'), style)]);
  }
});
