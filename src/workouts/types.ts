import * as z from 'zod';
import { fromKm } from '../utils/distance';
import { dateTimeField, dayField, idField, noteField, timeField } from '../validation/fields';
import { problem } from '../validation/problems';

const MAX_WORKOUT_MINUTES = 10_080;
const MAX_DISTANCE_KM = 10_000;

const durationProblem = problem('durationRange', MAX_WORKOUT_MINUTES);
export const workoutDurationField = z
  .int(durationProblem)
  .min(1, durationProblem)
  .max(MAX_WORKOUT_MINUTES, durationProblem);

const distanceProblem = problem('distanceRange', MAX_DISTANCE_KM, Math.floor(fromKm(MAX_DISTANCE_KM, 'mi')));
export const distanceField = z
  .number(distanceProblem)
  .min(0, distanceProblem)
  .max(MAX_DISTANCE_KM, distanceProblem)
  .nullable();

export const workoutSchema = z.object({
  id: idField,
  date: dayField,
  startTime: timeField.nullable(),
  durationMin: workoutDurationField,
  distanceKm: distanceField,
  activityTypeId: idField,
  templateId: idField.nullable(),
  status: z.enum(['planned', 'done']),
  note: noteField,
  reminderAt: dateTimeField.nullable(),
  notificationId: idField.nullable(),
  createdAt: dateTimeField,
  updatedAt: dateTimeField,
});

export type Workout = z.infer<typeof workoutSchema>;

export type Effort = Pick<Workout, 'durationMin' | 'distanceKm'>;

/** What the user says of a workout; the rest is worked out when it is written. */
export interface WorkoutDraft extends Omit<
  Workout,
  'id' | 'reminderAt' | 'notificationId' | 'createdAt' | 'updatedAt'
> {
  wantsReminder: boolean;
}

/** A plan left in the past is missed. */
export type WorkoutState = Workout['status'] | 'missed';
