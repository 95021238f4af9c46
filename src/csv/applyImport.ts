import { shallow } from 'zustand/vanilla/shallow';
import { activityTypeTable } from '../activities/storage';
import { type Table, WITH_IDS } from '../database/defineTable';
import type { Sql, Undo } from '../database/types';
import { indicatorTable, indicatorValueTable } from '../indicators/storage';
import { sleepTable } from '../sleep/storage';
import type { Core } from '../startup/types';
import { indexBy, sumBy } from '../utils/collections';
import { workoutTable } from '../workouts/storage';
import { planImport } from './plan/planImport';
import type { Additions, ImportPlan } from './types';

const TYPE_IS_UNUSED = `AND NOT EXISTS (SELECT 1 FROM Workout WHERE activityTypeId = ActivityType.id)
  AND NOT EXISTS (SELECT 1 FROM Template WHERE activityTypeId = ActivityType.id)`;
const INDICATOR_IS_UNUSED = 'AND NOT EXISTS (SELECT 1 FROM IndicatorValue WHERE indicatorId = Indicator.id)';

async function insertAll(sql: Sql, additions: Additions, onProgress?: (share: number) => void): Promise<void> {
  const total = sumBy(Object.values(additions), (records) => records.length);
  let written = 0;
  const onBatch = (rows: number): void => onProgress?.((written += rows) / total);
  await activityTypeTable.insert(sql, additions.activityTypes, onBatch);
  await indicatorTable.insert(sql, additions.indicators, onBatch);
  await sleepTable.insert(sql, additions.sleepEntries, onBatch);
  await workoutTable.insert(sql, additions.workouts, onBatch);
  await indicatorValueTable.insert(sql, additions.indicatorValues, onBatch);
}

/** A record that the user has edited since is theirs now, and so is a type or an indicator that something uses. */
async function removeUntouched(sql: Sql, additions: Additions): Promise<void> {
  async function remove<Item extends { id: string }>(table: Table<Item>, added: Item[], condition = ''): Promise<void> {
    const asAdded = indexBy(added, ({ id }) => id);
    const stored = await table.select(sql, `${WITH_IDS} ${condition}`, [JSON.stringify([...asAdded.keys()])]);
    const untouched = stored.filter((record) => shallow(record, asAdded.get(record.id))).map(({ id }) => id);
    await table.remove(sql, untouched);
  }
  await remove(sleepTable, additions.sleepEntries);
  await remove(workoutTable, additions.workouts);
  await remove(indicatorValueTable, additions.indicatorValues);
  await remove(activityTypeTable, additions.activityTypes, TYPE_IS_UNUSED);
  await remove(indicatorTable, additions.indicators, INDICATOR_IS_UNUSED);
}

/** One transaction. It plans again inside it, so nothing that was logged since the preview is overwritten or doubled. */
export async function applyImport(
  core: Core,
  { file, answers }: ImportPlan,
  onProgress?: (share: number) => void,
): Promise<Undo> {
  const added = await core.database.write(async (sql) => {
    const { additions } = await planImport(core, sql, file, answers);
    await insertAll(sql, additions, onProgress);
    return additions;
  });
  core.services.analytics.track('history-imported');
  return () => core.database.write((sql) => removeUntouched(sql, added));
}
