// notifee's own JavaScript runs here, validators included. Only its native module is a stand-in.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const NAME = "<b>x</b> {{a}} '; -- &";
const WORKOUT = {
  channel: { id: 'workouts', name: 'Workout reminders' },
  workout: { id: 'w1', doneLabel: 'Mark done' },
};
const BEDTIME = { channel: { id: 'bedtime', name: 'Bedtime reminder' }, repeatsDaily: true };
const soon = Date.now() + 3_600_000;

function loadOn(platform, { authorizationStatus = 1, alarm = 1, launching = null } = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const readSettings = async () => ({ authorizationStatus, android: { alarm }, ios: {} });
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => undefined),
    setNotificationCategories: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    getInitialNotification: async () => launching,
    getNotificationSettings: readSettings,
    requestPermission: readSettings,
  };
  NativeModules.NotifeeApiModule = native;
  return {
    native,
    DeviceEventEmitter,
    ...require('@notifee/react-native'),
    ...require('../../src/services/phone/phoneNotifier'),
  };
}

test('Android gets a channel, a press action, a button and text escaped as HTML', async () => {
  const { native, phoneNotifier, AlarmType } = loadOn('android');
  await phoneNotifier.schedule('workout-w1', soon, NAME, 'Starts at 07:00', WORKOUT);
  expect(native.createChannel.mock.lastCall).toMatchObject([{ ...WORKOUT.channel, sound: 'default' }]);
  expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
    {
      id: 'workout-w1',
      title: "&lt;b&gt;x&lt;/b&gt; {{a}} '; -- &amp;",
      data: { workoutId: 'w1' },
      android: { channelId: 'workouts', pressAction: { id: 'default' }, actions: [{ title: 'Mark done' }] },
    },
    { timestamp: soon, repeatFrequency: -1, alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } },
  ]);
});

test('Android gets an inexact alarm while exact ones are not allowed', async () => {
  const { native, phoneNotifier, AlarmType, RepeatFrequency } = loadOn('android', { alarm: 0 });
  await phoneNotifier.schedule('bedtime', soon, 'Time for bed', 'Tap to log your sleep.', BEDTIME);
  expect(native.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('iOS gets the text as typed, a sound, and a category for the button', async () => {
  const { native, phoneNotifier } = loadOn('ios');
  await phoneNotifier.schedule('workout-w1', soon, NAME, 'Starts at 07:00', WORKOUT);
  await phoneNotifier.schedule('bedtime', soon, 'Time for bed', 'Tap to log your sleep.', BEDTIME);
  const [[workout], [bedtime]] = native.createTriggerNotification.mock.calls;
  expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
    { id: 'workouts', actions: [{ title: 'Mark done' }] },
  ]);
  expect(workout).toMatchObject({ title: NAME, ios: { sound: 'default', categoryId: 'workouts' } });
  expect(bedtime.ios.categoryId).toBeUndefined();
});

test('notifee and the fake both refuse a time that has passed', async () => {
  const fake = require('../../test/fakeNotifier').createFakeNotifier(Date.now);
  for (const notifier of [loadOn('ios').phoneNotifier, fake]) {
    await expect(notifier.schedule('bedtime', Date.now(), 'Title', 'Body', BEDTIME)).rejects.toThrow('in the future');
  }
});

test('on Android, "denied" counts only after asking', async () => {
  const { phoneNotifier } = loadOn('android', { authorizationStatus: 0 });
  expect(await phoneNotifier.getPermission()).toBe('undetermined');
  expect(await phoneNotifier.requestPermission()).toBe('denied');
  expect(await phoneNotifier.getPermission()).toBe('denied');
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('on iOS, status %i is %s', async (authorizationStatus, permission) => {
  expect(await loadOn('ios', { authorizationStatus }).phoneNotifier.getPermission()).toBe(permission);
});

test('taps and buttons become responses, and a delivery does not', async () => {
  const launching = { notification: { data: {} }, pressAction: { id: 'default' } };
  const { DeviceEventEmitter, EventType, listenToNotifications } = loadOn('ios', { launching });
  const respond = jest.fn();
  listenToNotifications(respond);
  const notification = { data: { workoutId: 'w1' } };
  const send = (channel, type, id) =>
    DeviceEventEmitter.emit(channel, { type, detail: { notification, pressAction: { id } } });
  send('app.notifee.notification-event', EventType.DELIVERED, 'default');
  send('app.notifee.notification-event', EventType.PRESS, 'default');
  send('app.notifee.notification-event-background', EventType.ACTION_PRESS, 'mark-done');
  await new Promise(setImmediate);
  expect(respond.mock.calls.flat()).toEqual([
    { action: 'open', workoutId: 'w1' },
    { action: 'markDone', workoutId: 'w1' },
    { action: 'open', workoutId: null },
  ]);
});

test('a launch that Android replays from Recents is no tap', async () => {
  const respond = jest.fn();
  loadOn('android', { launching: { notification: { data: {} } } }).listenToNotifications(respond);
  await new Promise(setImmediate);
  expect(respond).not.toHaveBeenCalled();
});
