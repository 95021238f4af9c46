import type { Day } from '../dates';
import { bandOf, hasRatingStep } from '../sleep/bands';
import type { SleepEntry } from '../sleep/types';
import type { CoreState } from '../startup/types';
import { type Catalog, workoutTitle } from '../workouts/naming';
import { stateOf } from '../workouts/rules';
import type { CalendarDay } from './types';

/** What it takes to draw or describe any day. */
export interface DayContext extends Pick<CoreState, 't' | 'format'> {
  today: Day;
  catalog: Catalog;
}

export const describeNight = (night: SleepEntry, { t, format }: Pick<DayContext, 't' | 'format'>): string =>
  [format.duration(night.durationMin), t(`bands.${bandOf(night)}`), hasRatingStep(night) && t('calendar.lowRating')]
    .filter(Boolean)
    .join(', ');

/** All that a day's tile shows by colour and icon, for screen readers. */
export function describeDay({ date, night, workouts, isInBadStreak }: CalendarDay, context: DayContext): string {
  const { t, format, today, catalog } = context;
  return [
    format.heading(date, 'weekdayDayMonth'),
    date === today && t('common.today'),
    night && describeNight(night, context),
    isInBadStreak && t('calendar.badStreak'),
    ...workouts.map(
      (workout) => `${workoutTitle(workout, catalog, t)}, ${t(`workoutStates.${stateOf(workout, today)}`)}`,
    ),
  ]
    .filter(Boolean)
    .join('. ');
}
