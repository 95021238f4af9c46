import type { Weekday } from '../dates';
import type { DistanceUnit } from '../utils/distance';

export const LANGUAGES = ['en', 'ru', 'es', 'fr', 'de', 'it', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

/** How text, dates and numbers are shown. The last three are independent of the language. */
export interface Conventions {
  language: Language;
  weekStart: Weekday;
  uses24Hours: boolean;
  distanceUnit: DistanceUnit;
}
