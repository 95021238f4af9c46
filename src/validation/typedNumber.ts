import * as z from 'zod';
import { type DecimalMark, readNumber } from '../utils/readNumber';
import { problem } from './problems';

/** A form field's text as a number, or null when it is empty. Pipe it into the subject's own field. */
export const typedNumber = (decimalMark: DecimalMark): z.ZodType<number | null, string> =>
  z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const readings = readNumber(text, decimalMark);
    if (readings.length !== 1) {
      context.addIssue(readings.length === 0 ? problem('notANumber') : problem('ambiguousNumber', ...readings));
      return z.NEVER;
    }
    return readings[0];
  });
