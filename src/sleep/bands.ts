import { type Day, shiftDay } from '../dates';
import type { SleepEntry } from './types';

/** Worst first. */
export const BANDS = ['red', 'amber', 'light', 'teal'] as const;
export type Band = (typeof BANDS)[number];

/** The shortest night, in minutes, that belongs to each band. */
export const BAND_FLOORS: Record<Band, number> = { red: 0, amber: 300, light: 360, teal: 480 };

export const STREAK_LENGTH = 3;
const HIGHEST_LOW_RATING = 2;

type RatedNight = Pick<SleepEntry, 'durationMin' | 'rating'>;

const rankOfDuration = (minutes: number): number => BANDS.findLastIndex((band) => minutes >= BAND_FLOORS[band]);

/** Whether a low rating took the night down a band. Red has nowhere to go. */
export const hasRatingStep = ({ durationMin, rating }: RatedNight): boolean =>
  rating !== null && rating <= HIGHEST_LOW_RATING && rankOfDuration(durationMin) > 0;

export const bandOf = (night: RatedNight): Band =>
  BANDS[rankOfDuration(night.durationMin) - (hasRatingStep(night) ? 1 : 0)];

/** The dates in runs of red or amber nights. An unlogged night ends a run. */
export function findBadStreakDays(nights: readonly SleepEntry[]): Set<Day> {
  const badDays = new Set(
    nights.filter((night) => ['red', 'amber'].includes(bandOf(night))).map((night) => night.nightDate),
  );
  const runs = [...badDays].map((first) => Array.from({ length: STREAK_LENGTH }, (_, step) => shiftDay(first, step)));
  return new Set(runs.filter((run) => run.every((day) => badDays.has(day))).flat());
}
