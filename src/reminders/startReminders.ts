import type { Core } from '../startup/types';
import { planReminders } from './planReminders';
import { readReminderData } from './storage';

/** Asks for permission when a reminder is first wanted. */
async function mayNotify({ services: { notifier }, changes }: Core): Promise<boolean> {
  let permission = await notifier.getPermission();
  if (permission === 'undetermined') {
    permission = await notifier.requestPermission();
    if (permission !== 'undetermined') {
      changes.emit('permission');
    }
  }
  return permission === 'granted';
}

/** After every change, makes the phone's notifications the ones that `planReminders` lists. It never writes a record. */
export function startReminders(core: Core): void {
  const { notifier, readClock } = core.services;
  /** What each notification was last scheduled with, so that an unchanged one is left alone. */
  let sent = new Set<string>();

  core.changes.follow(async (causes) => {
    const state = core.state.getState();
    const moment = readClock();
    const data = await core.database.read((sql) => readReminderData(sql, state.settings.workoutLeadMin, moment));
    const wanted = planReminders(data, state, moment);
    const due = wanted.length > 0 && (await mayNotify(core)) ? wanted : [];

    if (causes.has('restore')) {
      await notifier.cancelAll();
    }
    const [scheduledIds, isPunctual] = await Promise.all([notifier.getScheduledIds(), notifier.isPunctual()]);
    const staleIds = scheduledIds.filter((id) => !due.some((notification) => notification.id === id));
    // One that fails must not hold up the others; the next run tries it again.
    await Promise.allSettled(staleIds.map((id) => notifier.cancel(id)));

    const sentBefore = sent;
    sent = new Set();
    await Promise.allSettled(
      due.map(async (notification) => {
        const { id, fireAt, title, body, ...extras } = notification;
        const signature = JSON.stringify([notification, isPunctual]);
        if (!scheduledIds.includes(id) || !sentBefore.has(signature)) {
          await notifier.schedule(id, fireAt, title, body, extras);
        }
        sent.add(signature);
      }),
    );
  });
}
