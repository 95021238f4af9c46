// Apostrophes count too, so that text which already starts with one comes back whole.
const FORMULA_START = /^['\s]*[=+\-@\t\r＝＋－＠]/;

/** An apostrophe keeps a spreadsheet from running the text as a formula. */
export const guardText = (text: string): string => (FORMULA_START.test(text) ? `'${text}` : text);

export const unguardText = (text: string): string =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
