import Sqlite from 'better-sqlite3';
import { createRecordingAnalytics } from '../dev/standIns/recordingAnalytics';
import { createLinkInbox } from '../src/services/linkInbox';
import { startCore } from '../src/startup/startCore';
import { createFakeFiles } from './fakeFiles';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeSteps } from './fakeSteps';
import { createFakeWidget } from './fakeWidget';
import { connectSqlite } from './sqliteConnection';

/**
 * A phone for Jest: real SQLite, and fakes for the rest. Change `clock` or `conventions` and call `core.resume()` to
 * pass time or travel; call `launch()` again to restart the app on the same data.
 */
export function createTestPhone({
  now = '2027-03-23T09:00:00+01:00',
  zone = 'Europe/Berlin',
  file = ':memory:',
  ...rest
} = {}) {
  const clock = { now: Date.parse(now), zone };
  const conventions = { language: 'en', weekStart: 1, uses24Hours: true, distanceUnit: 'km', ...rest };
  const sqlite = new Sqlite(file);
  const connection = connectSqlite(sqlite);
  const storedKeys = new Map();
  let lastId = 0;

  const services = {
    connectDatabase: async () => connection,
    keyValueStore: {
      getItem: async (key) => storedKeys.get(key) ?? null,
      async setItem(key, value) {
        storedKeys.set(key, value);
      },
      async removeItem(key) {
        storedKeys.delete(key);
      },
    },
    readClock: () => ({ ...clock }),
    readPhoneConventions: () => ({ ...conventions }),
    createId: () => `id-${++lastId}`,
    hapticTick: () => undefined,
    links: createLinkInbox(),
    notifier: createFakeNotifier(() => clock.now),
    steps: createFakeSteps(),
    analytics: createRecordingAnalytics(),
    files: createFakeFiles(),
    widget: createFakeWidget(),
    SystemPicker: () => null,
  };

  async function launch() {
    const core = await startCore({ ...services });
    await core.changes.settled();
    return core;
  }

  return { clock, conventions, sqlite, connection, storedKeys, services, launch };
}

export async function launchTestPhone(options) {
  const phone = createTestPhone(options);
  return { ...phone, core: await phone.launch() };
}
