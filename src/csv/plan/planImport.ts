import type { Sql } from '../../database/types';
import type { Core } from '../../startup/types';
import { createReading } from '../cells/createReading';
import type { Answers } from '../cells/types';
import type { ImportFile, ImportPlan } from '../types';
import { planNights } from './planNights';
import { planValues } from './planValues';
import { planWorkouts } from './planWorkouts';

/** Reads every row and holds it against what is stored. It writes nothing. */
export async function planImport(core: Core, sql: Sql, file: ImportFile, answers: Answers): Promise<ImportPlan> {
  const { format } = file;
  const reading = createReading(file, core.services.readClock(), answers);
  const plan: ImportPlan = {
    file,
    answers,
    questions: reading.questions,
    additions: { activityTypes: [], indicators: [], sleepEntries: [], workouts: [], indicatorValues: [] },
    mergedRows: [],
    skippedRows: { alreadyLogged: [], repeated: [], nap: [], shorter: [], noSleep: [] },
    invalidRows: [],
    longWorkoutRows: [],
  };
  const planning = { core, sql, reading, plan };
  switch (format.subject) {
    case 'sleepEntries':
      await planNights(planning, format);
      break;
    case 'workouts':
      await planWorkouts(planning, format);
      break;
    case 'indicatorValues':
      await planValues(planning, format);
  }
  [plan.mergedRows, ...Object.values(plan.skippedRows)].forEach((rows) => rows.sort((one, other) => one - other));
  plan.invalidRows.sort((one, other) => one.row - other.row);
  return plan;
}
