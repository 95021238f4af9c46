import type { Day } from '../dates';
import type { SleepEntry } from '../sleep/types';
import type { Workout } from '../workouts/types';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export const CALENDAR_MODES = ['sleep', 'workouts', 'combined'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];

export interface CalendarPosition {
  view: CalendarView;
  /** Any day of the period. Null follows today, also across midnight. */
  day: Day | null;
}

export interface CalendarDay {
  date: Day;
  night: SleepEntry | null;
  workouts: Workout[];
  isInBadStreak: boolean;
}
