import { createStore } from 'zustand/vanilla';
import { addMissingBuiltins } from '../activities/storage';
import { startAnalytics } from '../analytics/startAnalytics';
import { startBackupTracker } from '../backup/backupTracker';
import { announceRestore, finishInterruptedRestore } from '../backup/restoreBackup';
import { openDatabase } from '../database/openDatabase';
import { startReminders } from '../reminders/startReminders';
import type { Services } from '../services/types';
import { defaultSettings } from '../settings/rules';
import { createSettingsKeeper } from '../settings/settingsKeeper';
import { readStoredSettings } from '../settings/storage';
import { startWidget } from '../widget/startWidget';
import { createChangeSignal } from './changeSignal';
import { deriveState } from './deriveState';
import type { Core } from './types';

async function launch(services: Services): Promise<Core> {
  const changes = createChangeSignal();
  const stored = await readStoredSettings(services.keyValueStore, defaultSettings(services.readPhoneConventions()));
  const state = createStore(() => deriveState(services, stored.settings));
  const backups = await startBackupTracker(services, changes);
  const database = await openDatabase(await services.connectDatabase(), {
    seed: addMissingBuiltins,
    onCommit: () => changes.emit('data'),
  });

  const core: Core = {
    services,
    database,
    state,
    changes,
    backups,
    ...createSettingsKeeper(services.keyValueStore, stored, (settings) => {
      state.setState((previous) => deriveState(services, settings, previous));
      changes.emit('settings');
    }),
    resume() {
      state.setState((previous) => deriveState(services, previous.settings, previous));
      changes.emit('resume');
    },
  };

  // First, because the others read the settings that it may bring.
  const hasFinishedRestore = await finishInterruptedRestore(core, stored.restoreId);
  startAnalytics(core);
  startReminders(core);
  startWidget(core);
  changes.emit('launch');
  if (hasFinishedRestore) {
    // Not awaited: the screens must not wait for the user to answer a permission prompt.
    announceRestore(core);
  }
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
