import { defineTable } from '../database/defineTable';
import type { Sql } from '../database/types';
import { BUILTIN_TYPES } from './builtins';
import type { ActivityType } from './types';

export const activityTypeTable = defineTable<ActivityType>('ActivityType', {
  id: 'plain',
  name: 'plain',
  icon: 'plain',
  builtin: 'flag',
  archived: 'flag',
});

export async function addMissingBuiltins(sql: Sql): Promise<void> {
  const storedIds = new Set((await activityTypeTable.select(sql)).map((type) => type.id));
  await activityTypeTable.insert(
    sql,
    BUILTIN_TYPES.filter((type) => !storedIds.has(type.id)),
  );
}
