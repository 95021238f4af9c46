import * as z from 'zod';
import type { Format } from '../i18n/createFormat';
import { fromKm, toKm } from '../utils/distance';
import { typedNumber } from '../validation/typedNumber';
import { distanceField, type Effort, workoutDurationField } from './types';

export type EffortTexts = Record<keyof Effort, string>;

interface EffortFields {
  initial: EffortTexts;
  shape: { [Name in keyof Effort]: z.ZodType<Effort[Name], string> };
}

const SHOWN_DECIMALS = 3;

/** The duration and distance of a form. A distance left as it was shown keeps its stored value to the last digit. */
export function effortFields(stored: Effort, format: Format): EffortFields {
  const { decimalMark, distanceUnit } = format;
  const shown = stored.distanceKm && Number(fromKm(stored.distanceKm, distanceUnit).toFixed(SHOWN_DECIMALS));
  const toStoredKm = (typed: number | null): number | null =>
    typed === shown ? stored.distanceKm : typed && toKm(typed, distanceUnit);

  return {
    initial: {
      durationMin: String(stored.durationMin),
      distanceKm: shown === null ? '' : format.editableNumber(shown),
    },
    shape: {
      durationMin: typedNumber(decimalMark).pipe(workoutDurationField),
      distanceKm: typedNumber(decimalMark).pipe(z.transform(toStoredKm)).pipe(distanceField),
    },
  };
}
