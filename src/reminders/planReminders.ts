import { type Day, type Moment, todayAt } from '../dates';
import type { ScheduledNotification } from '../services/notifier';
import type { CoreState } from '../startup/types';
import { joinDetails } from '../utils/text';
import { describeEffort } from '../workouts/describe';
import { type Catalog, workoutTitle } from '../workouts/naming';
import { currentReminderInstant, notificationIdOf } from '../workouts/rules';
import type { Workout } from '../workouts/types';
import { bedtimeTriggers } from './bedtimeReminders';

/** Android's limit; iOS allows 64. */
export const MAX_SCHEDULED = 50;

export interface ReminderData {
  plans: Workout[];
  loggedNights: ReadonlySet<Day>;
  catalog: Catalog;
}

/** The notifications that should exist. The bedtime reminder keeps its place; the soonest workouts take the rest. */
export function planReminders(
  { plans, loggedNights, catalog }: ReminderData,
  { settings, t, format }: CoreState,
  moment: Moment,
): ScheduledNotification[] {
  const bedtimes =
    settings.bedtimeReminder === null ? [] : bedtimeTriggers(settings.bedtimeReminder, loggedNights, moment);
  const bedtimeTexts = {
    title: t('reminders.bedtimeTitle'),
    body: t('reminders.bedtimeBody'),
    channel: { id: 'bedtime', name: t('reminders.bedtime') },
  };

  const remindOf = (workout: Workout, fireAt: number): ScheduledNotification => ({
    id: notificationIdOf(workout.id),
    fireAt,
    title: workoutTitle(workout, catalog, t),
    body: joinDetails(
      todayAt({ ...moment, now: fireAt }) !== workout.date && format.heading(workout.date, 'weekdayDayMonth'),
      workout.startTime && t('reminders.startsAt', { time: format.time(workout.startTime) }),
      describeEffort(workout, format),
    ),
    channel: { id: 'workouts', name: t('reminders.workouts') },
    workout: { id: workout.id, doneLabel: t('common.markDone') },
  });

  const workouts = plans
    .flatMap((workout) => {
      const fireAt = currentReminderInstant(workout, settings.workoutLeadMin, moment);
      return fireAt === null ? [] : { workout, fireAt };
    })
    .sort((one, other) => one.fireAt - other.fireAt)
    .slice(0, MAX_SCHEDULED - bedtimes.length)
    .map(({ workout, fireAt }) => remindOf(workout, fireAt));

  return [...bedtimes.map((trigger) => ({ ...trigger, ...bedtimeTexts })), ...workouts];
}
