import { millisecondsInMinute } from 'date-fns/constants';
import { type Day, instantInZone, type TimeOfDay } from '../dates';
import { sumBy } from '../utils/collections';
import type { Workout, WorkoutState } from './types';

export const stateOf = ({ status, date }: Pick<Workout, 'status' | 'date'>, today: Day): WorkoutState =>
  status === 'planned' && date < today ? 'missed' : status;

export const reminderInstant = (date: Day, startTime: TimeOfDay, leadMin: number, zone: string): number =>
  instantInZone(date, startTime, zone) - leadMin * millisecondsInMinute;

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
