import { millisecondsInMinute } from 'date-fns/constants';
import { type Day, type DayRange, instantAtOffset, offsetOf, shiftDay } from '../dates';
import { BAND_FLOORS } from '../sleep/bands';
import type { SleepEntry } from '../sleep/types';
import { groupBy } from '../utils/collections';
import { sumTraining } from '../workouts/rules';
import type { Workout } from '../workouts/types';
import { historyWithin } from './figures';
import { compareSamples, intervalOfMeans, intervalOfShares } from './statistics';
import type { Comparison, History, Question } from './types';

export const SHORT_NIGHT_MIN = BAND_FLOORS.light;
export const LATE_WORKOUT_MIN = 240;

/** A night, and the done workouts of the day on one side of it. */
interface Pair {
  night: SleepEntry;
  workouts: readonly Workout[];
}

const isShortNight = ({ night }: Pair): boolean => night.durationMin < SHORT_NIGHT_MIN;
const hasTraining = ({ workouts }: Pair): boolean => workouts.length > 0;
const trainingMinutes = ({ workouts }: Pair): number => sumTraining(workouts).minutes;
const nightMinutes = ({ night }: Pair): number => night.durationMin;

/** A workout has no zone of its own, so its start is read on the bedtime's clock. */
const hasLateWorkout = ({ night: { bedtime }, workouts }: Pair): boolean =>
  workouts.some(
    ({ date, startTime, durationMin }) =>
      startTime !== null &&
      Date.parse(bedtime) - instantAtOffset(date, startTime, offsetOf(bedtime)) <=
        (durationMin + LATE_WORKOUT_MIN) * millisecondsInMinute,
  );

/** A workout without a start time could have been late or early. */
const isTimingKnown = (pair: Pair): boolean =>
  hasLateWorkout(pair) || pair.workouts.every(({ startTime }) => startTime !== null);

function compare(
  pairs: readonly Pair[],
  isInFirstGroup: (pair: Pair) => boolean,
  measure: (pair: Pair) => number,
  intervalOf = intervalOfMeans,
): Comparison {
  const groups = groupBy(pairs, isInFirstGroup);
  const [first, second] = [true, false].map((side) => groups.get(side)?.map(measure) ?? []);
  return compareSamples(first, second, intervalOf);
}

/** The night dated D comes before day D's workouts, and after those of the day before. */
export function compareWithin(history: History, range: DayRange, today: Day): Record<Question, Comparison> {
  const { nights } = historyWithin(history, range);
  const workoutsByDay = groupBy(history.workouts, (workout) => workout.date);
  // A day that is not over may still become a training day, so it is in neither group.
  const pairWith = (dayOf: (nightDate: Day) => Day): Pair[] =>
    nights.flatMap((night) => {
      const day = dayOf(night.nightDate);
      return day < today ? { night, workouts: workoutsByDay.get(day) ?? [] } : [];
    });
  const nightThenDay = pairWith((nightDate) => nightDate);
  const dayThenNight = pairWith((nightDate) => shiftDay(nightDate, -1));

  return {
    trainingRate: compare(nightThenDay, isShortNight, (pair) => Number(hasTraining(pair)), intervalOfShares),
    trainingLength: compare(nightThenDay.filter(hasTraining), isShortNight, trainingMinutes),
    sleepAfterTraining: compare(dayThenNight, hasTraining, nightMinutes),
    sleepAfterLateTraining: compare(
      dayThenNight.filter(hasTraining).filter(isTimingKnown),
      hasLateWorkout,
      nightMinutes,
    ),
  };
}
