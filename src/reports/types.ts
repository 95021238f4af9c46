import type { Day, DayRange, Weekday } from '../dates';
import type { Band } from '../sleep/bands';
import type { SleepEntry } from '../sleep/types';
import type { TrainingTotals } from '../workouts/rules';
import type { Workout } from '../workouts/types';

export interface ReportPeriod {
  unit: 'month' | 'year';
  /** Any day of the period. */
  day: Day;
}

export interface ReportRequest extends ReportPeriod {
  today: Day;
  weekStart: Weekday;
}

/** Nights and done workouts, each in order of date. */
export interface History {
  nights: readonly SleepEntry[];
  workouts: readonly Workout[];
}

export const FIGURE_NAMES = ['sessions', 'minutes', 'distanceKm', 'averageNightMin', 'bestNightMin'] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

/** Null where nothing is logged. */
export type Figures = Record<FigureName, number | null>;

export interface Change {
  /** Null where either period has no such figure. */
  differences: Figures;
  /** While the period is in progress: how many days from the start of each were compared. */
  firstDays: number | null;
}

export interface Group {
  count: number;
  /** Null while the group is too small to compare. */
  mean: number | null;
}

export interface Comparison {
  groups: [Group, Group];
  /** `more` and `less` say how the first group stands to the second. */
  verdict: 'tooFew' | 'unclear' | 'more' | 'less';
}

export const QUESTIONS = ['trainingRate', 'trainingLength', 'sleepAfterTraining', 'sleepAfterLateTraining'] as const;
export type Question = (typeof QUESTIONS)[number];

/** A day, or a week of a year. */
export interface Stretch extends DayRange {
  /** The average of its logged nights. */
  night: { minutes: number; band: Band } | null;
  trainingMin: number;
}

export interface SleepAndTraining {
  range: DayRange;
  isWidened: boolean;
  figures: Figures;
  stretches: Stretch[];
  comparisons: Record<Question, Comparison>;
}

export interface Report {
  unit: ReportPeriod['unit'];
  range: DayRange;
  figures: Figures;
  bestNightDate: Day | null;
  /** Null when there is nothing to compare. */
  change: Change | null;
  /** Twelve in a year's report, none in a month's. */
  months: { start: Day; figures: Figures }[];
  /** Most time first. */
  activities: (TrainingTotals & { activityTypeId: string })[];
  nightsByBand: Record<Band, Day[]>;
  /** Null when the period has not begun. */
  sleepAndTraining: SleepAndTraining | null;
}
