import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { storeKeys } from '../../constants/storeKeys';
import { colors } from '../../constants/theme';
import type { NotificationPermission, NotificationResponse, Notifier } from '../notifier';

const MARK_DONE = 'mark-done';

async function permissionIn({ authorizationStatus }: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports "never asked" as denied.
  const wasAsked =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(storeKeys.notificationsAsked)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return wasAsked ? 'denied' : 'undetermined';
}

/** Android reads a notification's texts as HTML. */
const asTyped = (text: string): string =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;') : text;

export const phoneNotifier: Notifier = {
  async requestPermission() {
    const settings = await notifee.requestPermission({ badge: false });
    await AsyncStorage.setItem(storeKeys.notificationsAsked, 'true');
    return permissionIn(settings);
  },
  getPermission: async () => permissionIn(await notifee.getNotificationSettings()),

  async schedule(id, fireAt, title, body, { channel, repeatsDaily, workout }) {
    await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
    if (workout) {
      // On iOS the button opens the app: React Native starts with a scene, and a background launch may have none.
      await notifee.setNotificationCategories([
        { id: channel.id, actions: [{ id: MARK_DONE, title: workout.doneLabel, foreground: true }] },
      ]);
    }
    // Without the permission, an exact alarm is silently not set.
    const alarmType = (await phoneNotifier.isPunctual())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

    await notifee.createTriggerNotification(
      {
        id,
        title: asTyped(title),
        body: asTyped(body),
        data: workout ? { workoutId: workout.id } : {},
        ios: { sound: 'default', ...(workout && { categoryId: channel.id }) },
        android: {
          channelId: channel.id,
          smallIcon: 'ic_notification',
          color: colors.accent,
          pressAction: { id: 'default' },
          actions: workout ? [{ title: asTyped(workout.doneLabel), pressAction: { id: MARK_DONE } }] : [],
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
        alarmManager: { type: alarmType },
      },
    );
  },

  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  isPunctual: async () =>
    (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED,
  // notifee's own way to the notification settings does nothing on iOS.
  openSettings: (page) => (page === 'alarms' ? notifee.openAlarmPermissionSettings() : Linking.openSettings()),
};

/** Call it once, outside React: the background handler runs without any screen. A launching tap may be heard twice. */
export function listenToNotifications(respond: (response: NotificationResponse) => Promise<void>): void {
  const answer = ({ notification, pressAction }: Event['detail']): Promise<void> =>
    respond({
      action: pressAction?.id === MARK_DONE ? 'markDone' : 'open',
      workoutId: notification?.data?.workoutId?.toString() ?? null,
    });
  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await answer(detail);
    }
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  // Android replays an old launch, without its press, when it restores the app from Recents.
  notifee.getInitialNotification().then((launching) => launching?.pressAction && answer(launching));
}
