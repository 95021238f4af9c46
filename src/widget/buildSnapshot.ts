import { dayLink } from '../constants/links';
import { type Day, type DayRange, listDays, shiftDay } from '../dates';
import type { CoreState } from '../startup/types';
import { groupBy } from '../utils/collections';
import { joinDetails } from '../utils/text';
import { type Catalog, workoutTitle } from '../workouts/naming';
import type { Workout } from '../workouts/types';
import type { WidgetDay, WidgetFace, WidgetRow, WidgetSize, WidgetSnapshot } from './types';

const DAYS_AHEAD = 42;
const MAX_ROWS: Record<WidgetSize, number> = { small: 2, medium: 3 };

interface Context extends Pick<CoreState, 't' | 'format' | 'today'> {
  catalog: Catalog;
}

/** From yesterday, which a flight west can make today again. */
export const snapshotRange = (today: Day): DayRange => ({ from: shiftDay(today, -1), to: shiftDay(today, DAYS_AHEAD) });

const isPlanned = (workout: Workout): boolean => workout.status === 'planned';

const inBothSizes = (faceOf: (size: WidgetSize) => WidgetFace): WidgetDay => ({
  small: faceOf('small'),
  medium: faceOf('medium'),
});

/** When not all fit, plans get the room before what is done. The day's order is kept. */
function chooseWorkouts(workouts: readonly Workout[], room: number): Workout[] {
  const chosen = [...workouts.filter(isPlanned), ...workouts.filter((workout) => !isPlanned(workout))].slice(0, room);
  return workouts.filter((workout) => chosen.includes(workout));
}

function buildRow(workout: Workout, size: WidgetSize, { t, format, catalog }: Context): WidgetRow {
  const title = workoutTitle(workout, catalog, t);
  const time = workout.startTime && format.time(workout.startTime);
  const duration = format.duration(workout.durationMin);
  return {
    title,
    details: size === 'small' ? (time ?? duration) : joinDetails(time, duration),
    spoken: joinDetails(title, time, duration, t(`workoutStates.${workout.status}`)),
    isDone: !isPlanned(workout),
  };
}

function buildDay(day: Day, workouts: readonly Workout[], nextPlan: Workout | undefined, context: Context): WidgetDay {
  const { t, format, catalog } = context;
  return inBothSizes((size) => {
    const heading = format.heading(day, size === 'small' ? 'weekday' : 'weekdayDayMonth');
    if (workouts.length === 0) {
      const footer =
        nextPlan &&
        joinDetails(
          t('widget.next', { date: format.day(nextPlan.date, 'dayMonth') }),
          size === 'medium' && workoutTitle(nextPlan, catalog, t),
        );
      return { heading, rows: [], message: t('widget.empty'), footer: footer ?? '' };
    }
    const rows = chooseWorkouts(workouts, MAX_ROWS[size]).map((workout) => buildRow(workout, size, context));
    const count = workouts.length - rows.length;
    return { heading, rows, message: '', footer: count > 0 ? t('widget.more', { count }) : '' };
  });
}

/** `workouts` are those of `snapshotRange`, by day and start time. */
export function buildSnapshot(workouts: readonly Workout[], context: Context): WidgetSnapshot {
  const byDay = groupBy(workouts, (workout) => workout.date);
  const plans = workouts.filter(isPlanned);
  const days = listDays(snapshotRange(context.today)).map((day) => {
    const nextPlan = plans.find((plan) => plan.date > day);
    return [day, buildDay(day, byDay.get(day) ?? [], nextPlan, context)];
  });
  return {
    link: dayLink('today'),
    days: Object.fromEntries(days),
    expired: inBothSizes(() => ({ heading: '', rows: [], message: context.t('widget.openApp'), footer: '' })),
  };
}
