import { defineTable } from '../database/defineTable';
import type { Sql } from '../database/types';
import type { DayRange } from '../dates';
import type { Workout } from './types';

export const workoutTable = defineTable<Workout>('Workout', {
  id: 'plain',
  date: 'plain',
  startTime: 'plain',
  durationMin: 'plain',
  distanceKm: 'decimal',
  activityTypeId: 'plain',
  templateId: 'plain',
  status: 'plain',
  note: 'plain',
  reminderAt: 'plain',
  notificationId: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
});

/** By day, then by start time, with untimed workouts last. */
export const readWorkouts = (sql: Sql, { from, to }: DayRange): Promise<Workout[]> =>
  workoutTable.select(sql, 'WHERE date BETWEEN ? AND ? ORDER BY date, startTime NULLS LAST, rowid', [from, to]);
