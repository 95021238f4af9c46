import type { Core } from '../startup/types';
import { activityTypeTable } from './storage';
import { type ActivityType, type ActivityTypeDraft, activityTypeSchema } from './types';

/** Adds a custom type, or rewrites the given one. */
export const saveActivityType = (core: Core, draft: ActivityTypeDraft, stored?: ActivityType): Promise<ActivityType> =>
  core.database.write(async (sql) => {
    const base = stored ?? { id: core.services.createId(), builtin: false, archived: false };
    const type = activityTypeSchema.parse({ ...base, ...draft });
    await activityTypeTable.save(sql, [type]);
    return type;
  });

export const setArchived = (core: Core, id: string, isArchived: boolean): Promise<unknown> =>
  core.database.write((sql) => sql.run('UPDATE ActivityType SET archived = ? WHERE id = ?', [Number(isArchived), id]));

/** The foreign keys refuse a type that is in use. */
export const deleteActivityType = (core: Core, id: string): Promise<unknown> =>
  core.database.write((sql) => sql.run('DELETE FROM ActivityType WHERE id = ? AND NOT builtin', [id]));
