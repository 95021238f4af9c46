import { drawableIcon } from '../../activities/icons';
import { type ActivityType, activityTypeSchema } from '../../activities/types';
import { foldText } from '../../utils/text';
import { checked } from '../faults';
import type { WorkoutRow } from '../formats/types';
import { findBuiltin } from './findBuiltin';

/** Finds a row's type among the user's own, then the built-in ones. Any other name is added to `created`. */
export function createTypeFinder(
  stored: readonly ActivityType[],
  created: ActivityType[],
  createId: () => string,
): (row: WorkoutRow) => string {
  const customIds = new Map(stored.filter((type) => !type.builtin).map(({ id, name }) => [foldText(name), id]));

  function addType(name: string, icon: string): string {
    const type = checked(activityTypeSchema, { id: createId(), name, icon, builtin: false, archived: false });
    created.push(type);
    customIds.set(foldText(name), type.id);
    return type.id;
  }

  return ({ id, typeName, typeIcon }) => {
    const builtinId = typeIcon ? undefined : findBuiltin(typeName.trim() || 'other');
    // Our own export says which kind it means: only a custom type has an icon.
    if (builtinId !== undefined && (id !== undefined || customIds.size === 0)) {
      return builtinId;
    }
    return customIds.get(foldText(typeName)) ?? builtinId ?? addType(typeName, typeIcon || drawableIcon());
  };
}
