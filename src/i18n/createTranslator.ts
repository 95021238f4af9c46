import './pluralPolyfill';
import { createInstance } from 'i18next';
import type { Language } from './languages';
import { type Translate, TRANSLATIONS } from './translations';

// i18next fills placeholders one after another, so a user's "{{date}}" could take a later value. A value's braces
// travel as NUL, which no stored text contains, until every placeholder is filled.
const HIDDEN_BRACE = '\u0000';

export function createTranslator(language: Language): Translate {
  const i18n = createInstance().use({
    type: 'postProcessor',
    name: 'showBraces',
    process: (text: string) => text.replaceAll(HIDDEN_BRACE, '{'),
  });
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escape: (value) => value.replaceAll('{', HIDDEN_BRACE) },
    postProcess: 'showBraces',
  });
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  // Most texts have no values, and a month of tiles asks for the same few hundreds of times.
  const plainTexts: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values ? translate(key, values) : (plainTexts[key] ??= translate(key))) as Translate;
}
