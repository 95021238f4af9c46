import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGES } from '../../src/i18n/languages';

test('Russian counts take the right plural without the engine’s rules', () => {
  const t = createTranslator('ru');
  expect(Intl.PluralRules.polyfilled).toBe(true);
  expect([1, 2, 5, 11, 21].map((count) => t('common.nightCount', { count }))).toEqual([
    '1 ночь',
    '2 ночи',
    '5 ночей',
    '11 ночей',
    '21 ночь',
  ]);
});

test.each([
  ['en', 0, '0 nights'],
  ['en', 3650, '3,650 nights'],
  ['de', 3650, '3.650 Nächte'],
  ['fr', 0, '0 nuit'],
  ['es', 1_000_000, '1.000.000 noches'],
  ['it', 1, '1 notte'],
  ['pt', 2, '2 noites'],
])('%s counts %i as "%s"', (language, count, text) => {
  expect(createTranslator(language)('common.nightCount', { count })).toBe(text);
});

test('translators for different languages do not disturb each other', () => {
  const [english, german] = ['en', 'de'].map(createTranslator);
  expect([german('tabs.Calendar'), english('tabs.Calendar')]).toEqual(['Kalender', 'Calendar']);
});

test.each([`<b>x</b> {{a}} '; --`, '{{problem}}', '$t(common.save)', '$& $1 $$', 'a & b / "c"'])(
  'the user’s text %s is shown as typed',
  (typed) => {
    for (const t of LANGUAGES.map(createTranslator)) {
      const fill = (place) => t('backup.faults.inField', { place, field: 'F', problem: 'P' });
      expect(fill(typed)).toBe(fill('@').replace('@', () => typed));
    }
  },
);
