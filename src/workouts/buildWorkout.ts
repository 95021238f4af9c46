import { dateTimeAt, dateTimeInZone } from '../dates';
import type { Core } from '../startup/types';
import { notificationIdOf, reminderInstant } from './rules';
import { type Workout, type WorkoutDraft, workoutSchema } from './types';

/** The checked record for a draft. The reminder fields are set here, so they are part of the workout's own write. */
export function buildWorkout({ services, state }: Core, draft: WorkoutDraft, stored?: Workout | null): Workout {
  const moment = services.readClock();
  const id = stored?.id ?? services.createId();
  const { date, startTime, status, wantsReminder } = draft;
  const leadMin = state.getState().settings.workoutLeadMin;
  const reminderAt =
    wantsReminder && status === 'planned' && startTime !== null
      ? dateTimeInZone(reminderInstant(date, startTime, leadMin, moment.zone), moment.zone)
      : null;
  const updatedAt = dateTimeAt(moment);
  return workoutSchema.parse({
    ...draft,
    id,
    reminderAt,
    notificationId: reminderAt && notificationIdOf(id),
    createdAt: stored?.createdAt ?? updatedAt,
    updatedAt,
  });
}

export const draftOf = (stored: Workout): WorkoutDraft => ({ ...stored, wantsReminder: stored.reminderAt !== null });

export const reviseWorkout = (core: Core, stored: Workout, changes: Partial<WorkoutDraft>): Workout =>
  buildWorkout(core, { ...draftOf(stored), ...changes }, stored);
