export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
}
