import type { ActivityType } from '../activities/types';
import type { Indicator, IndicatorValue } from '../indicators/types';
import type { SleepEntry } from '../sleep/types';
import type { Workout } from '../workouts/types';
import type { Answers, Questions } from './cells/types';
import type { Fault } from './faults';
import type { CsvFormat } from './formats/types';
import type { CsvTable } from './table/types';

export interface ImportFile extends CsvTable {
  format: CsvFormat;
}

export interface Additions {
  activityTypes: ActivityType[];
  indicators: Indicator[];
  sleepEntries: SleepEntry[];
  workouts: Workout[];
  indicatorValues: IndicatorValue[];
}

export const SKIP_REASONS = ['alreadyLogged', 'repeated', 'nap', 'shorter', 'noSleep'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

interface InvalidRow extends Fault {
  row: number;
}

/** What confirming would do. Each row of the file gave a record, or is in one of the three lists of rows. */
export interface ImportPlan {
  file: ImportFile;
  answers: Answers;
  questions: Questions;
  additions: Additions;
  /** Rows that went into another row's record: further sets, or parts of a split night. */
  mergedRows: number[];
  skippedRows: Record<SkipReason, number[]>;
  invalidRows: InvalidRow[];
  /** Added, though a timer may have been left running. */
  longWorkoutRows: number[];
}
