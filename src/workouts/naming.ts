import { activityName } from '../activities/activityName';
import { type ActivityIcon, drawableIcon } from '../activities/icons';
import { activityTypeTable } from '../activities/storage';
import type { ActivityType } from '../activities/types';
import type { Sql } from '../database/types';
import type { Translate } from '../i18n/translations';
import { readTemplates } from '../templates/storage';
import type { Template } from '../templates/types';
import { indexBy } from '../utils/collections';
import type { Workout } from './types';

/** The small tables that give workouts their titles and icons, by id. Templates keep the user's order. */
export interface Catalog {
  activityTypes: ReadonlyMap<string, ActivityType>;
  templates: ReadonlyMap<string, Template>;
}

type CatalogRows = [ActivityType[], Template[]];

export const readCatalogRows = (sql: Sql): Promise<CatalogRows> =>
  Promise.all([activityTypeTable.select(sql), readTemplates(sql)]);

export const catalogOf = ([activityTypes, templates]: CatalogRows): Catalog => ({
  activityTypes: indexBy(activityTypes, (type) => type.id),
  templates: indexBy(templates, (template) => template.id),
});

export const readCatalog = async (sql: Sql): Promise<Catalog> => catalogOf(await readCatalogRows(sql));

/** Its template's name, otherwise its type's. */
export function workoutTitle(
  { templateId, activityTypeId }: Pick<Workout, 'templateId' | 'activityTypeId'>,
  catalog: Catalog,
  t: Translate,
): string {
  const template = templateId === null ? undefined : catalog.templates.get(templateId);
  const type = catalog.activityTypes.get(activityTypeId);
  return template?.name ?? (type ? activityName(type, t) : '');
}

/** For a workout or a template. */
export const activityIcon = ({ activityTypeId }: { activityTypeId: string }, catalog: Catalog): ActivityIcon =>
  drawableIcon(catalog.activityTypes.get(activityTypeId)?.icon);
