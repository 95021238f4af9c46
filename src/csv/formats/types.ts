import type { DateTime, Day } from '../../dates';
import type { Workout } from '../../workouts/types';
import type { RowReader, Start } from '../cells/RowReader';
import type { Layout } from '../table/types';

export interface SleepRow {
  bedtime: DateTime;
  wakeTime: DateTime;
  rating?: number | null;
  note?: string;
  id?: string;
  nightDate?: Day;
}

export interface WorkoutRow extends Start, Partial<Pick<Workout, 'id' | 'status' | 'createdAt' | 'updatedAt'>> {
  typeName: string;
  durationMin: number;
  note: string;
  distanceKm?: number | null;
  /** Marks the type as a custom one. */
  typeIcon?: string;
  templateName?: string;
  wantsReminder?: boolean;
}

export interface ValueRow {
  id?: string;
  date: Day;
  name: string;
  unit: string;
  value: number;
}

export interface SleepFormat extends Layout {
  subject: 'sleepEntries';
  /** `detail` is a row that only adds to the one above it. */
  read(row: RowReader): SleepRow | 'nap' | 'noSleep' | 'detail';
}

export interface WorkoutFormat extends Layout {
  subject: 'workouts';
  hasRowPerSet?: boolean;
  read(row: RowReader): WorkoutRow;
}

export interface ValueFormat extends Layout {
  subject: 'indicatorValues';
  read(row: RowReader): ValueRow;
}

/** How to recognise a file, and how to read one of its rows. */
export type CsvFormat = SleepFormat | WorkoutFormat | ValueFormat;

export type Subject = CsvFormat['subject'];
