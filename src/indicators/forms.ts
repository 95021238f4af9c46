import * as z from 'zod';
import type { DecimalMark } from '../utils/readNumber';
import { typedNumber } from '../validation/typedNumber';
import { indicatorSchema, indicatorValueSchema, type ValueDraft } from './types';

export const indicatorFormSchema = z.object({
  name: z.string().trim().pipe(indicatorSchema.shape.name),
  unit: z.string().trim().pipe(indicatorSchema.shape.unit),
});

export interface ValueFields extends Omit<ValueDraft, 'value'> {
  value: string;
}

export const valueFormSchema = (decimalMark: DecimalMark): z.ZodType<ValueDraft, ValueFields> =>
  indicatorValueSchema
    .omit({ id: true })
    .extend({ value: typedNumber(decimalMark).pipe(indicatorValueSchema.shape.value) });

/** What the ± key does to the typed text. The decimal keypad of iOS has no minus. */
export const switchSign = (typed: string): string =>
  typed.trim().replace(/^[-−–+]?/, (sign) => (sign === '' || sign === '+' ? '-' : ''));
