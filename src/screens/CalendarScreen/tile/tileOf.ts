import type { DayContext } from '../../../calendar/describeDay';
import type { CalendarDay, CalendarMode } from '../../../calendar/types';
import type { IconName } from '../../../components';
import type { Day } from '../../../dates';
import { type Band, bandOf, hasRatingStep } from '../../../sleep/bands';
import { activityIcon } from '../../../workouts/naming';
import { stateOf, sumTraining } from '../../../workouts/rules';
import type { WorkoutState } from '../../../workouts/types';

export type TileTone = Band | 'trained' | 'plain';

/** What a day's tile shows. */
export interface Tile {
  date: Day;
  tone: TileTone;
  isToday: boolean;
  /** "7 h" and "30 min": the night, or in Workouts mode the time trained. */
  duration: string[] | null;
  hasRatingStep: boolean;
  workout: { icon: IconName; state: WorkoutState; count: number } | null;
  invitesEntry: boolean;
}

export function tileOf({ date, night, workouts }: CalendarDay, mode: CalendarMode, context: DayContext): Tile {
  const { today, catalog, format } = context;
  const minutes = night?.durationMin ?? (mode === 'workouts' ? sumTraining(workouts).minutes : 0);
  const shown = workouts.find((workout) => workout.status === 'done') ?? workouts.at(0);
  return {
    date,
    tone: night ? bandOf(night) : minutes > 0 ? 'trained' : 'plain',
    isToday: date === today,
    duration: minutes > 0 ? format.durationParts(minutes) : null,
    hasRatingStep: night !== null && hasRatingStep(night),
    workout: shown
      ? { icon: activityIcon(shown, catalog), state: stateOf(shown, today), count: workouts.length }
      : null,
    invitesEntry: !night && !shown && date <= today,
  };
}
