import { dateTimeAt } from '../dates';
import type { Core } from '../startup/types';
import { indicatorTable, indicatorValueTable } from './storage';
import { type Indicator, type IndicatorDraft, indicatorSchema, indicatorValueSchema, type ValueDraft } from './types';

/** Adds an indicator, or rewrites the one with this id. */
export const saveIndicator = ({ database, services }: Core, draft: IndicatorDraft, id?: string): Promise<Indicator> =>
  database.write(async (sql) => {
    const stored = id === undefined ? null : await indicatorTable.find(sql, id);
    const indicator = indicatorSchema.parse({
      ...(stored ?? { id: services.createId(), createdAt: dateTimeAt(services.readClock()) }),
      ...draft,
    });
    await indicatorTable.save(sql, [indicator]);
    return indicator;
  });

/** Its values go with it. */
export const deleteIndicator = ({ database }: Core, id: string): Promise<void> =>
  database.write((sql) => indicatorTable.remove(sql, [id]));

/** Adds a value, or rewrites the one with this id. */
export async function saveIndicatorValue({ database, services }: Core, draft: ValueDraft, id?: string): Promise<void> {
  const entry = indicatorValueSchema.parse({ ...draft, id: id ?? services.createId() });
  await database.write((sql) => indicatorValueTable.save(sql, [entry]));
  services.analytics.track('indicator-value-saved');
}

export const deleteIndicatorValue = ({ database }: Core, id: string): Promise<void> =>
  database.write((sql) => indicatorValueTable.remove(sql, [id]));
