import { dayLink, sleepLink } from '../constants/links';
import { todayAt } from '../dates';
import type { NotificationResponse } from '../services/notifier';
import type { Services } from '../services/types';
import { lastLoggableNight } from '../sleep/nightForm';
import { readNight } from '../sleep/storage';
import { startCore } from '../startup/startCore';
import { markWorkoutDone } from '../workouts/actions';
import { notificationIdOf } from '../workouts/rules';
import { workoutTable } from '../workouts/storage';

/** Acts on a tap on a notification or on its button. It needs no screen, so it also works with the app closed. */
export async function answerReminder(services: Services, { action, workoutId }: NotificationResponse): Promise<void> {
  const core = await startCore(services);
  if (workoutId === null) {
    const today = todayAt(services.readClock());
    const isLogged = await core.database.read((sql) => readNight(sql, today));
    services.links.open(sleepLink(isLogged ? lastLoggableNight(today) : today));
  } else if (action === 'open') {
    const workout = await core.database.read((sql) => workoutTable.find(sql, workoutId));
    services.links.open(dayLink(workout?.date ?? 'today'));
  } else {
    await markWorkoutDone(core, workoutId);
    await services.notifier.cancel(notificationIdOf(workoutId));
  }
  // The phone may stop the process once this resolves.
  await core.changes.settled();
}
