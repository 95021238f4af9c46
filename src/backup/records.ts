import { activityTypeTable, addMissingBuiltins } from '../activities/storage';
import type { ActivityType } from '../activities/types';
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

export async function replaceAllRecords(sql: Sql, records: Records): Promise<void> {
  for (const table of ['IndicatorValue', 'Indicator', 'SleepEntry', 'Workout', 'Template', 'ActivityType']) {
    await sql.run(`DELETE FROM ${table}`);
  }
  await activityTypeTable.insert(sql, records.activityTypes);
  await addMissingBuiltins(sql);
  await templateTable.insert(sql, records.templates);
  await workoutTable.insert(sql, records.workouts);
  await sleepTable.insert(sql, records.sleepEntries);
  await indicatorTable.insert(sql, records.indicators);
  await indicatorValueTable.insert(sql, records.indicatorValues);
}
