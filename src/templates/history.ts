import type { Sql } from '../database/types';
import type { DayRange } from '../dates';
import { workoutTable } from '../workouts/storage';
import type { Workout } from '../workouts/types';

/** The latest other done workout from the same template. */
export const readLastTime = (sql: Sql, { id, templateId }: Workout): Promise<Workout | null> =>
  workoutTable.first(
    sql,
    "WHERE templateId = ? AND id <> ? AND status = 'done' ORDER BY date DESC, startTime DESC, rowid DESC",
    [templateId, id],
  );

export const readTemplateWorkouts = (sql: Sql, templateId: string, { from, to }: DayRange): Promise<Workout[]> =>
  workoutTable.select(sql, 'WHERE templateId = ? AND date BETWEEN ? AND ? ORDER BY date, startTime', [
    templateId,
    from,
    to,
  ]);

export const countTemplateWorkouts = (sql: Sql, templateId: string): Promise<number> =>
  workoutTable.count(sql, 'WHERE templateId = ?', [templateId]);
