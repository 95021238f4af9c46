import '../../src/i18n/pluralPolyfill';
import { LANGUAGES } from '../../src/i18n/languages';
import { TRANSLATIONS } from '../../src/i18n/translations';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersOf = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();

const ENGLISH = new Map(flatten(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flatten(TRANSLATIONS[language]);

  test('has every key, with each plural form of the language, and no others', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...ENGLISH.keys()].flatMap((key) => forms.map((form) => key.replace(PLURAL_FORM, `_${form}`))),
    );
    const present = new Map(texts);
    expect({
      missing: [...wanted].filter((key) => !present.has(key)),
      unknown: [...present.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], unknown: [] });
  });

  test('has the placeholders of the English text', () => {
    // English may say "one night" in words, but in Russian the same form also means 21.
    const isOneExact = new Intl.PluralRules(language).select(21) !== 'one';
    const modelsOf = (key) => [key.replace(PLURAL_FORM, '_other'), ...(isOneExact ? [key] : [])];
    const matches = (key, text) => ENGLISH.has(key) && placeholdersOf(ENGLISH.get(key)) === placeholdersOf(text);
    expect(texts.filter(([key, text]) => !modelsOf(key).some((model) => matches(model, text)))).toEqual([]);
  });

  test('has no blank text and no broken placeholder', () => {
    const isBroken = (text) => text.trim() === '' || /[{}]/.test(text.replace(/\{\{\w+(, number)?\}\}/g, ''));
    expect(texts.filter(([, text]) => isBroken(text))).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s leaves no English sentence untranslated',
  (language) => {
    const isSentence = (key, text) => !key.startsWith('datePatterns.') && /([a-z]+ ){3}[a-z]+/i.test(text);
    expect(
      flatten(TRANSLATIONS[language]).filter(([key, text]) => isSentence(key, text) && text === ENGLISH.get(key)),
    ).toEqual([]);
  },
);
