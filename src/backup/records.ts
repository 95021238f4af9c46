import { activityTypeTable, addMissingBuiltins } from '../activities/storage';
import type { ActivityType } from '../activities/types';
import type { Table } from '../database/defineTable';
import type { Sql } from '../database/types';
import { indicatorTable, indicatorValueTable } from '../indicators/storage';
import type { Indicator, IndicatorValue } from '../indicators/types';
import { sleepTable } from '../sleep/storage';
import type { SleepEntry } from '../sleep/types';
import { templateTable } from '../templates/storage';
import type { Template } from '../templates/types';
import { workoutTable } from '../workouts/storage';
import type { Workout } from '../workouts/types';

export interface Records {
  activityTypes: ActivityType[];
  workouts: Workout[];
  sleepEntries: SleepEntry[];
  templates: Template[];
  indicators: Indicator[];
  indicatorValues: IndicatorValue[];
}

export type ListName = keyof Records;
export type AnyRecord = Records[ListName][number];
type Tables = Record<ListName, Table<AnyRecord>>;

/** Each comes after those that it refers to. */
export const TABLES: Tables = {
  activityTypes: activityTypeTable,
  templates: templateTable,
  workouts: workoutTable,
  sleepEntries: sleepTable,
  indicators: indicatorTable,
  indicatorValues: indicatorValueTable,
};

export const LIST_NAMES = Object.keys(TABLES) as ListName[];

export const mapLists = <Value>(valueOf: (list: ListName) => Value): Record<ListName, Value> =>
  Object.fromEntries(LIST_NAMES.map((list) => [list, valueOf(list)])) as Record<ListName, Value>;

export async function readLists<Value>(read: (list: ListName) => Promise<Value>): Promise<Record<ListName, Value>> {
  const values = {} as Record<ListName, Value>;
  for (const list of LIST_NAMES) {
    values[list] = await read(list);
  }
  return values;
}

/** In the order they were added, which settles ties on the screens and so has to survive a restore. */
export const readAllRecords = (sql: Sql, tables: Tables = TABLES): Promise<Records> =>
  readLists((list) => tables[list].select(sql, 'ORDER BY rowid')) as Promise<Records>;

/** `onBatch` hears how many records each statement added. */
export async function replaceAllRecords(sql: Sql, records: Records, onBatch?: (rows: number) => void): Promise<void> {
  for (const list of [...LIST_NAMES].reverse()) {
    await sql.run(`DELETE FROM ${TABLES[list].name}`);
  }
  for (const list of LIST_NAMES) {
    await TABLES[list].insert(sql, records[list], onBatch);
    if (list === 'activityTypes') {
      await addMissingBuiltins(sql);
    }
  }
}
