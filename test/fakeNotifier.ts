import { createStore } from 'zustand/vanilla';
import type { NotificationPermission, Notifier, ScheduledNotification } from '../src/services/notifier';

/** Keeps what is scheduled in a map. Set `permission`, or the `answer` that a request will get, through `state`. */
export function createFakeNotifier(now: () => number) {
  const state = createStore(() => ({
    permission: 'undetermined' as NotificationPermission,
    answer: 'granted' as NotificationPermission,
    isPunctual: true,
    scheduled: new Map<string, ScheduledNotification>(),
    openedSettings: null as string | null,
  }));
  const { getState, setState } = state;

  const notifier: Notifier = {
    async requestPermission() {
      setState(({ permission, answer }) => ({ permission: permission === 'undetermined' ? answer : permission }));
      return getState().permission;
    },
    getPermission: async () => getState().permission,
    async schedule(id, fireAt, title, body, extras) {
      if (fireAt <= now()) {
        throw new Error('A notification must be in the future.');
      }
      setState(({ scheduled }) => ({ scheduled: new Map(scheduled).set(id, { id, fireAt, title, body, ...extras }) }));
    },
    cancel: async (id) =>
      setState(({ scheduled }) => ({ scheduled: new Map([...scheduled].filter(([key]) => key !== id)) })),
    cancelAll: async () => setState({ scheduled: new Map() }),
    getScheduledIds: async () => [...getState().scheduled.keys()],
    isPunctual: async () => getState().isPunctual,
    openSettings: async (page) => setState({ openedSettings: page }),
  };

  return {
    ...notifier,
    state,
    /** Soonest first. */
    list: () => [...getState().scheduled.values()].sort((one, other) => one.fireAt - other.fireAt),
  };
}
