import type { KeyValueStore } from '../services/keyValueStore';
import { createQueue } from '../utils/createQueue';
import { type StoredSettings, writeSettings } from './storage';
import { type Settings, settingsSchema } from './types';

/** These run in turn, so a job given to one must not wait for another. */
export interface SettingsKeeper {
  /** Stores the change, then shows it. Rejects, changing nothing, when it cannot be stored. */
  changeSettings(changes: Partial<Settings>): Promise<void>;
  /** No setting changes while the job runs. */
  holdSettings<Result>(job: (settings: Settings) => Promise<Result>): Promise<Result>;
  /** Takes on the settings that `commit` has made safe in the database. Rejects only if `commit` does. */
  restoreSettings(commit: (replaced: Settings) => Promise<StoredSettings>): Promise<void>;
}

export function createSettingsKeeper(
  store: KeyValueStore,
  initial: StoredSettings,
  onChange: (settings: Settings) => void,
): SettingsKeeper {
  const enqueue = createQueue();
  let current = initial;
  const adopt = (next: StoredSettings): void => {
    current = next;
    onChange(next.settings);
  };

  return {
    changeSettings: (changes) =>
      enqueue(async () => {
        const next = { ...current, settings: settingsSchema.parse({ ...current.settings, ...changes }) };
        await writeSettings(store, next);
        adopt(next);
      }),
    holdSettings: (job) => enqueue(() => job(current.settings)),
    restoreSettings: (commit) =>
      enqueue(async () => {
        adopt(await commit(current.settings));
        // If this fails, the store keeps its older restoreId and the next launch takes these from the database again.
        await writeSettings(store, current).catch(() => undefined);
      }),
  };
}
