export type DecimalMark = '.' | ',';

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Every number that the text can mean: none, one, or two (fraction first) for the likes of "2,500". Either decimal
 * mark is accepted; `decimalMark`, where the writer's is known, settles "2.500" as a fraction.
 */
export function readNumber(typed: string, decimalMark?: DecimalMark): number[] {
  const text = typed.trim().replace(/^[−–]/, '-');
  const readings = PLAIN.test(text) ? [Number(text.replace(',', '.'))] : [];
  const grouped = GROUPED.exec(text);
  if (grouped && !(readings.length > 0 && grouped[2] === decimalMark)) {
    readings.push(Number(`${grouped[1].replaceAll(grouped[2], '')}.${grouped[3] ?? 0}`));
  }
  // Adding zero turns -0 into 0.
  return readings.filter(Number.isFinite).map((value) => value + 0);
}
