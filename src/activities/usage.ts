import type { Sql } from '../database/types';
import type { Day } from '../dates';
import { templateTable } from '../templates/storage';
import { workoutTable } from '../workouts/storage';
import { activityTypeTable } from './storage';

const WORKOUTS_CONSIDERED = 60;
const MAX_RECENT_TYPES = 6;

/** Latest first, without archived ones. */
export async function readRecentTypeIds(sql: Sql, today: Day): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT type.id FROM (SELECT activityTypeId, date, rowid AS serial FROM Workout WHERE date <= ? ORDER BY date DESC, rowid DESC LIMIT ?)
     JOIN ActivityType AS type ON type.id = activityTypeId WHERE NOT type.archived ORDER BY date DESC, serial DESC`,
    [today, WORKOUTS_CONSIDERED],
  );
  return [...new Set(rows.map((row) => row.id))].slice(0, MAX_RECENT_TYPES);
}

/** The type that a new workout or template starts with. */
export async function readLikeliestTypeId(sql: Sql, today: Day): Promise<string> {
  const [latest] = await readRecentTypeIds(sql, today);
  return latest ?? (await activityTypeTable.select(sql, "ORDER BY archived, id <> 'running', rowid LIMIT 1"))[0].id;
}

interface TypeUses {
  workouts: number;
  templates: number;
}

export const countTypeUses = async (sql: Sql, id: string): Promise<TypeUses> => ({
  workouts: await workoutTable.count(sql, 'WHERE activityTypeId = ?', [id]),
  templates: await templateTable.count(sql, 'WHERE activityTypeId = ?', [id]),
});
