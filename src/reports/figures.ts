import { type DayRange, isWithin } from '../dates';
import { type Band, bandOf } from '../sleep/bands';
import type { SleepEntry } from '../sleep/types';
import { groupBy, meanBy } from '../utils/collections';
import { sumTraining } from '../workouts/rules';
import { FIGURE_NAMES, type Figures, type History, type Report } from './types';

export const historyWithin = ({ nights, workouts }: History, range: DayRange): History => ({
  nights: nights.filter((night) => isWithin(night.nightDate, range)),
  workouts: workouts.filter((workout) => isWithin(workout.date, range)),
});

/** A tie goes to the earlier night. */
export const findBestNight = ({ nights }: History): SleepEntry | null =>
  nights.reduce<SleepEntry | null>(
    (best, night) => (best && best.durationMin >= night.durationMin ? best : night),
    null,
  );

export function figuresOf(history: History): Figures {
  const { sessions, minutes, distanceKm } = sumTraining(history.workouts);
  return {
    sessions: sessions || null,
    minutes: minutes || null,
    distanceKm,
    averageNightMin: meanBy(history.nights, (night) => night.durationMin),
    bestNightMin: findBestNight(history)?.durationMin ?? null,
  };
}

export const hasAnyFigure = (figures: Figures): boolean => FIGURE_NAMES.some((name) => figures[name] !== null);

export const totalsByActivity = ({ workouts }: History): Report['activities'] =>
  [...groupBy(workouts, (workout) => workout.activityTypeId)]
    .map(([activityTypeId, ofType]) => ({ activityTypeId, ...sumTraining(ofType) }))
    .sort((one, other) => other.minutes - one.minutes || (one.activityTypeId < other.activityTypeId ? -1 : 1));

export function datesByBand({ nights }: History): Report['nightsByBand'] {
  const groups = groupBy(nights, bandOf);
  const datesIn = (band: Band) => groups.get(band)?.map((night) => night.nightDate) ?? [];
  return { red: datesIn('red'), amber: datesIn('amber'), light: datesIn('light'), teal: datesIn('teal') };
}
