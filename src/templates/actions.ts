import type { Core } from '../startup/types';
import { readTemplates, templateTable } from './storage';
import { type Template, type TemplateDraft, templateSchema } from './types';

const numbered = (templates: Template[]): Template[] => templates.map((template, order) => ({ ...template, order }));

/** Adds a template at the end of the list, or rewrites the one with this id. */
export const saveTemplate = (core: Core, draft: TemplateDraft, id = core.services.createId()): Promise<Template> =>
  core.database.write(async (sql) => {
    const templates = await readTemplates(sql);
    const place = templates.findIndex((template) => template.id === id);
    const order = place < 0 ? templates.length : place;
    templates[order] = templateSchema.parse({ ...draft, id, order });
    await templateTable.save(sql, numbered(templates));
    return templates[order];
  });

export const reorderTemplates = (core: Core, ids: readonly string[]): Promise<void> =>
  core.database.write(async (sql) => {
    const templates = await readTemplates(sql);
    templates.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
    await templateTable.save(sql, numbered(templates));
  });

/** Its workouts stay; the foreign key clears their `templateId`. */
export const deleteTemplate = (core: Core, id: string): Promise<void> =>
  core.database.write((sql) => templateTable.remove(sql, [id]));
