import type { Format } from '../i18n/createFormat';

const SIGNIFICANT_DIGITS = 7;
const MIN_FRACTION_DIGITS = 2;
const PLAIN_EXPONENTS = { least: -6, most: 11 };
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const superscript = (exponent: number): string =>
  String(exponent).replace(/./g, (character) => SUPERSCRIPT_DIGITS[Number(character)] ?? '⁻');

/** Any finite number, short enough to read and never rounded to 0: "74.2", "0.00004", "1.5 × 10²¹". */
export function showNumber(value: number, format: Format): string {
  const [mantissa, exponent] = value
    .toExponential(SIGNIFICANT_DIGITS - 1)
    .split('e')
    .map(Number);
  if (exponent < PLAIN_EXPONENTS.least || exponent > PLAIN_EXPONENTS.most) {
    return `${format.number(mantissa, SIGNIFICANT_DIGITS - 1)} ×\u00a010${superscript(exponent)}`;
  }
  return format.number(value, Math.max(MIN_FRACTION_DIGITS, SIGNIFICANT_DIGITS - 1 - exponent));
}

/** "74.2 kg" */
export const showValue = (value: number, unit: string, format: Format): string =>
  `${showNumber(value, format)} ${unit}`.trim();
