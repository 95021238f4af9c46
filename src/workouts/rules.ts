import { millisecondsInMinute } from 'date-fns/constants';
import { type Day, instantInZone, type Moment, type TimeOfDay } from '../dates';
import { sumBy } from '../utils/collections';
import type { Workout, WorkoutState } from './types';

export const stateOf = ({ status, date }: Pick<Workout, 'status' | 'date'>, today: Day): WorkoutState =>
  status === 'planned' && date < today ? 'missed' : status;

/** The status that a new workout on this date starts with. */
export const statusFor = (date: Day, today: Day): Workout['status'] => (date > today ? 'planned' : 'done');

export const reminderInstant = (date: Day, startTime: TimeOfDay, leadMin: number, zone: string): number =>
  instantInZone(date, startTime, zone) - leadMin * millisecondsInMinute;

/** When a workout's reminder will fire, going by today's lead time and zone; null when none is ahead. */
export function currentReminderInstant(workout: Workout, leadMin: number, { now, zone }: Moment): number | null {
  const { status, date, startTime, reminderAt } = workout;
  if (status === 'done' || reminderAt === null) {
    return null;
  }
  const instant = startTime === null ? Date.parse(reminderAt) : reminderInstant(date, startTime, leadMin, zone);
  return instant > now ? instant : null;
}

export const notificationIdOf = (workoutId: string): string => `workout-${workoutId}`;

export interface TrainingTotals {
  sessions: number;
  minutes: number;
  /** Null when no workout has a distance. */
  distanceKm: number | null;
}

/** Done workouts only. */
export function sumTraining(
  workouts: readonly Pick<Workout, 'status' | 'durationMin' | 'distanceKm'>[],
): TrainingTotals {
  const done = workouts.filter((workout) => workout.status === 'done');
  const hasDistance = done.some((workout) => workout.distanceKm !== null);
  return {
    sessions: done.length,
    minutes: sumBy(done, (workout) => workout.durationMin),
    distanceKm: hasDistance ? sumBy(done, (workout) => workout.distanceKm ?? 0) : null,
  };
}
