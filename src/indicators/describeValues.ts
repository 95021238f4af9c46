import type { Format } from '../i18n/createFormat';
import type { Translate } from '../i18n/translations';
import { extentOf } from '../utils/extent';
import { showValue } from './showValue';
import type { Indicator, IndicatorValue } from './types';

/** The spoken summary of a line through these values, oldest first. */
export function describeValues(
  { name, unit }: Indicator,
  values: readonly IndicatorValue[],
  t: Translate,
  format: Format,
): string {
  const [first, last] = [values[0], values[values.length - 1]];
  const { lowest, highest } = extentOf(values);
  const show = (value: number): string => showValue(value, unit, format);
  return t('indicators.chartSummary', {
    name,
    range: format.range({ from: first.date, to: last.date }),
    first: show(first.value),
    last: show(last.value),
    lowest: show(lowest),
    highest: show(highest),
  });
}
