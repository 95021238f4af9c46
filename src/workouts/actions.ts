import type { Undo } from '../database/types';
import { todayAt } from '../dates';
import type { Core } from '../startup/types';
import { buildWorkout, draftOf, reviseWorkout } from './buildWorkout';
import { workoutTable } from './storage';
import type { Workout, WorkoutDraft } from './types';

export const addWorkout = (core: Core, draft: WorkoutDraft): Promise<void> =>
  core.database.write((sql) => workoutTable.insert(sql, [buildWorkout(core, draft)]));

/** Writes only what the user changed, since a notification's "Mark done" can come while the form is open. */
export const editWorkout = (core: Core, opened: Workout, edited: WorkoutDraft): Promise<void> =>
  core.database.write(async (sql) => {
    const before = draftOf(opened);
    const edits = Object.entries(edited).filter(([field, value]) => value !== before[field as keyof WorkoutDraft]);
    const latest = (await workoutTable.find(sql, opened.id)) ?? opened;
    await workoutTable.save(sql, [reviseWorkout(core, latest, Object.fromEntries(edits))]);
  });

/** Resolves to the workout as it was, or to null when it has been deleted since. */
const changeWorkout = (core: Core, id: string, changes: Partial<WorkoutDraft>): Promise<Workout | null> =>
  core.database.write(async (sql) => {
    const stored = await workoutTable.find(sql, id);
    if (stored) {
      await workoutTable.save(sql, [reviseWorkout(core, stored, changes)]);
    }
    return stored;
  });

/** Puts back only a plan's date, status and reminder, so that edits made since are kept. */
export const restorePlan = (core: Core, { id, date, status, reminderAt }: Workout): Promise<unknown> =>
  changeWorkout(core, id, { date, status, wantsReminder: reminderAt !== null });

async function changePlan(core: Core, id: string, changes: Partial<WorkoutDraft>): Promise<Undo> {
  const before = await changeWorkout(core, id, changes);
  return async () => before && restorePlan(core, before);
}

export const markWorkoutDone = (core: Core, id: string): Promise<Undo> => changePlan(core, id, { status: 'done' });

export const moveWorkoutToToday = (core: Core, id: string): Promise<Undo> =>
  changePlan(core, id, { date: todayAt(core.services.readClock()) });

export const deleteWorkouts = (core: Core, ids: readonly string[]): Promise<void> =>
  core.database.write((sql) => workoutTable.remove(sql, ids));

const LATER_PLANS = "WHERE templateId = ? AND date > ? AND status = 'planned'";

/** How many plans from the same template come after this plan. */
export const countLaterPlans = async (core: Core, { status, templateId, date }: Workout): Promise<number> =>
  status === 'planned' ? core.database.read((sql) => workoutTable.count(sql, LATER_PLANS, [templateId, date])) : 0;

export const deleteWorkoutAndLaterPlans = (core: Core, { id, templateId, date }: Workout): Promise<void> =>
  core.database.write(async (sql) => {
    await sql.run(`DELETE FROM Workout ${LATER_PLANS}`, [templateId, date]);
    await workoutTable.remove(sql, [id]);
  });
