import * as z from 'zod';
import { LANGUAGES } from '../i18n/languages';
import { timeField } from '../validation/fields';
import { DISTANCE_UNITS } from '../utils/distance';

export const SETTINGS_VERSION = 1;
const MAX_LEAD_MINUTES = 10_080;

/** Null in the last three means "as the phone does". */
export const settingsSchema = z.object({
  schemaVersion: z.literal(SETTINGS_VERSION),
  language: z.enum(LANGUAGES),
  bedtimeReminder: timeField.nullable(),
  workoutLeadMin: z.int().min(0).max(MAX_LEAD_MINUTES),
  stepsEnabled: z.boolean(),
  analyticsEnabled: z.boolean(),
  weekStart: z.literal([0, 1, 2, 3, 4, 5, 6]).nullable(),
  uses24Hours: z.boolean().nullable(),
  distanceUnit: z.enum(DISTANCE_UNITS).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
