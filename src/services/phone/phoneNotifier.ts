import type { Notifier } from '../notifier';

export const phoneNotifier = {} as Notifier;
