import fc from 'fast-check';
import { createFormat } from '../../src/i18n/createFormat';
import { createTranslator } from '../../src/i18n/createTranslator';
import { switchSign, valueFormSchema } from '../../src/indicators/forms';
import { openingSpan, summarizeValues } from '../../src/indicators/series';
import { showNumber } from '../../src/indicators/showValue';

const [english, german] = ['en', 'de'].map((language) => createFormat({ language }, createTranslator(language)));
const finite = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const read = (value, mark) =>
  valueFormSchema(mark).safeParse({ indicatorId: 'x', date: '2027-03-23', value }).data?.value;

test.each([
  ['74,2', 74.2],
  ['74.2', 74.2],
  ['0', 0],
  ['-0', 0],
  ['−3,5', -3.5],
  ['', undefined],
  ['-', undefined],
  ['74 kg', undefined],
  ['1e999', undefined],
])('%p is read as %p with either decimal mark', (typed, value) => {
  expect([read(typed, '.'), read(typed, ',')]).toEqual([value, value]);
});

test('the sign key works before and after the digits are typed', () => {
  expect(['', '-', '2,5', '-2,5', ' +3', '−3'].map(switchSign)).toEqual(['-', '', '-2,5', '2,5', '-3', '3']);
});

test.each([
  [0, '0', '0'],
  [-74.2, '-74.2', '-74,2'],
  [0.1 + 0.2, '0.3', '0,3'],
  [0.000045, '0.000045', '0,000045'],
  [123456789.25, '123,456,789.25', '123.456.789,25'],
  [1.5e21, '1.5 × 10²¹', '1,5 × 10²¹'],
  [-4e-7, '-4 × 10⁻⁷', '-4 × 10⁻⁷'],
])('%d is shown as %p and %p', (value, ...texts) => {
  expect([english, german].map((format) => showNumber(value, format).replace(/\s/g, ' '))).toEqual(texts);
});

test('every value is shown briefly, as 0 only when it is 0, and is unchanged by opening its form', () => {
  fc.assert(
    fc.property(finite, fc.constantFrom(english, german), (value, format) => {
      const text = showNumber(value, format);
      expect(text.length).toBeLessThan(20);
      expect(/[1-9]/.test(text.split('×')[0])).toBe(value !== 0);
      expect(read(format.editableNumber(value), format.decimalMark)).toBe(value);
    }),
    { seed: 2, numRuns: 500 },
  );
});

test.each([
  [[72, 75.1, 76], 74.37],
  [[4000, 9001, 12_000], 8334],
  [[1.0012, 1.0014], 1.0013],
  [[74.2, 74.2, 74.2], 74.2],
  [[-0.1, -0.2, 0.3], 0],
  [[Number.MAX_VALUE, Number.MAX_VALUE, Number.MAX_VALUE], Number.MAX_VALUE],
  [[-Number.MAX_VALUE, Number.MAX_VALUE], 0],
  [[Number.MIN_VALUE, Number.MIN_VALUE], Number.MIN_VALUE],
])('the average of %p is %d', (values, average) => {
  expect(summarizeValues(values.map((value) => ({ value }))).average).toBe(average);
});

test.each([
  [['2027-03-22', '2027-03-01'], 'month'],
  [['2027-03-22', '2027-03-01', '2026-12-01'], 'halfYear'],
  [['2027-03-22', '2026-06-01', '2020-01-01'], 'year'],
  [['2027-03-22', '2020-01-01'], 'all'],
])('values on %p open on the span %s', (dates, span) => {
  const latest = dates.map((date) => ({ date }));
  expect(openingSpan(latest, '2027-03-23')).toBe(span);
});
