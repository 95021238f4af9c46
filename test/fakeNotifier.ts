import type { Notifier } from '../src/services/notifier';

export const createFakeNotifier = (_now: () => number): Notifier => ({
  requestPermission: async () => 'granted',
  getPermission: async () => 'granted',
});
