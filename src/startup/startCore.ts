import { createStore } from 'zustand/vanilla';
import { addMissingBuiltins } from '../activities/storage';
import { startAnalytics } from '../analytics/startAnalytics';
import { startBackup } from '../backup/startBackup';
import { openDatabase } from '../database/openDatabase';
import { startReminders } from '../reminders/startReminders';
import type { Services } from '../services/types';
import { defaultSettings } from '../settings/rules';
import { readSettings, writeSettings } from '../settings/storage';
import { settingsSchema } from '../settings/types';
import { createQueue } from '../utils/createQueue';
import { startWidget } from '../widget/startWidget';
import { createChangeSignal } from './changeSignal';
import { deriveState } from './deriveState';
import type { Core } from './types';

async function launch(services: Services): Promise<Core> {
  const changes = createChangeSignal();
  const storedSettings = await readSettings(services.keyValueStore, defaultSettings(services.readPhoneConventions()));
  const state = createStore(() => deriveState(services, storedSettings));
  const database = await openDatabase(await services.connectDatabase(), {
    seed: addMissingBuiltins,
    onCommit: () => changes.emit('data'),
  });
  const enqueue = createQueue();

  const core: Core = {
    services,
    database,
    state,
    changes,
    changeSettings: (changed) =>
      enqueue(async () => {
        const settings = settingsSchema.parse({ ...state.getState().settings, ...changed });
        await writeSettings(services.keyValueStore, settings);
        state.setState((previous) => deriveState(services, settings, previous));
        changes.emit('settings');
      }),
    resume() {
      state.setState((previous) => deriveState(services, previous.settings, previous));
      changes.emit('resume');
    },
  };

  // First, because it may finish a restore whose settings the others read.
  await startBackup(core);
  startAnalytics(core);
  startReminders(core);
  startWidget(core);
  changes.emit('launch');
  return core;
}

const launches = new WeakMap<Services, Promise<Core>>();

/** Runs once, whether `App` or the background notification handler asks first. A failed start can be tried again. */
export function startCore(services: Services): Promise<Core> {
  let started = launches.get(services);
  if (!started) {
    started = launch(services);
    launches.set(services, started);
    started.catch(() => launches.delete(services));
  }
  return started;
}
