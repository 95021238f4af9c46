export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationExtras {
  /** What Android's settings list it under. */
  channel: { id: string; name: string };
  repeatsDaily?: boolean;
  /** Gives the notification its "Mark done" button. */
  workout?: { id: string; doneLabel: string };
}

export interface ScheduledNotification extends NotificationExtras {
  id: string;
  /** Milliseconds since 1970. */
  fireAt: number;
  title: string;
  body: string;
}

export interface NotificationResponse {
  action: 'open' | 'markDone';
  /** Null for the bedtime reminder. */
  workoutId: string | null;
}

export interface Notifier {
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** Replaces any notification with this id. Rejects a time that is not in the future. */
  schedule(id: string, fireAt: number, title: string, body: string, extras: NotificationExtras): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** False while Android withholds exact alarms, when a notification can be an hour late. */
  isPunctual(): Promise<boolean>;
  openSettings(page: 'notifications' | 'alarms'): Promise<void>;
}
