// Node has parts of Intl that Hermes lacks. Every suite runs without them, on the polyfills that a phone loads.
const missingInHermes = [
  'PluralRules',
  'DurationFormat',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'DisplayNames',
  'Segmenter',
  'supportedValuesOf',
];
missingInHermes.forEach((part) => Reflect.deleteProperty(Intl, part));
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

require('../src/dates/zonePolyfill');
