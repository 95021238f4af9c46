import type { Sql } from '../database/types';
import { type ListName, mapLists, readLists, type Records, TABLES } from './records';

/** How many records the user has made. Built-in activity types are not theirs. */
export type Counts = Record<ListName, number>;

export const countRecords = (records: Records): Counts => ({
  ...mapLists((list) => records[list].length),
  activityTypes: records.activityTypes.filter((type) => !type.builtin).length,
});

export const countStoredRecords = (sql: Sql): Promise<Counts> =>
  readLists((list) => TABLES[list].count(sql, list === 'activityTypes' ? 'WHERE NOT builtin' : ''));

export const hasRecords = (counts: Counts): boolean => Object.values(counts).some((count) => count > 0);
