import { createAnalytics } from '../../src/analytics/createAnalytics';
import { storeKeys } from '../../src/constants/storeKeys';
import { aBackupText, restoreText } from '../../test/backups';
import { createTestPhone } from '../../test/testPhone';

/** The phone's own analytics, with its queue in the settings store. */
async function launchWithSender(send, phone = createTestPhone()) {
  const analytics = createAnalytics(phone.services.keyValueStore, send);
  phone.services.analytics = analytics;
  async function readQueue() {
    await new Promise(setImmediate);
    return JSON.parse(phone.storedKeys.get(storeKeys.analyticsQueue) ?? '[]');
  }
  return { ...phone, analytics, readQueue, core: await phone.launch() };
}

test('only names from the closed set are queued', async () => {
  const { analytics, readQueue } = await launchWithSender();
  ['Calendar', 'slept 450 min', { name: 'night-logged', minutes: 450 }, 'night-logged'].forEach(analytics.track);
  expect(await readQueue()).toEqual(['Calendar', 'night-logged']);
});

test('the queue keeps the newest 200 events', async () => {
  const { analytics, readQueue } = await launchWithSender();
  const newest = Array(200).fill('Reports');
  ['Calendar', 'Settings', ...newest].forEach(analytics.track);
  expect(await readQueue()).toEqual(newest);
});

test('the queue outlives a launch and is handed over, once, on a return to the foreground', async () => {
  const send = jest.fn(async () => undefined);
  const first = await launchWithSender(send);
  await first.analytics.track('template-tapped');
  const { core, readQueue } = await launchWithSender(send, first);
  core.resume();
  core.resume();
  expect(await readQueue()).toEqual([]);
  expect(send.mock.calls).toEqual([[['template-tapped']]]);
});

test('events that cannot be stored or sent are dropped silently', async () => {
  const { analytics, services, readQueue } = await launchWithSender(() => Promise.reject(new Error('offline')));
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('full'));
  await analytics.track('Calendar');
  await analytics.track('Reports');
  expect(await readQueue()).toEqual(['Reports']);
  await analytics.flush();
  expect(await readQueue()).toEqual([]);
});

test('opting out clears the queue and stops tracking, even while a sender hangs', async () => {
  const { core, analytics, readQueue } = await launchWithSender(() => new Promise(() => {}));
  analytics.track('Calendar');
  core.resume();
  analytics.track('Settings');
  await core.changeSettings({ analyticsEnabled: false });
  analytics.track('Reports');
  expect(await readQueue()).toEqual([]);

  await core.changeSettings({ analyticsEnabled: true });
  analytics.track('Templates');
  expect(await readQueue()).toEqual(['Templates']);
});

test('an opt-out that a backup brings holds at once and after a launch', async () => {
  const first = await launchWithSender();
  first.analytics.track('Settings');
  await restoreText(first.core, aBackupText({ settings: { analyticsEnabled: false } }));
  expect(await first.readQueue()).toEqual([]);
  const { analytics, readQueue } = await launchWithSender(undefined, first);
  analytics.track('Calendar');
  expect(await readQueue()).toEqual([]);
});
