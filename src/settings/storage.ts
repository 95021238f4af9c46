import { storeKeys } from '../constants/storeKeys';
import { type KeyValueStore, readStoredJson } from '../services/keyValueStore';
import { salvageSettings } from './rules';
import type { Settings } from './types';

export interface StoredSettings {
  settings: Settings;
  /** The last restore whose settings these have taken in. */
  restoreId?: string;
}

export async function readStoredSettings(store: KeyValueStore, defaults: Settings): Promise<StoredSettings> {
  const stored = await readStoredJson(store, storeKeys.settings);
  return { settings: salvageSettings(stored, defaults), restoreId: Object(stored).restoreId };
}

export const readSettings = async (store: KeyValueStore, defaults: Settings): Promise<Settings> =>
  (await readStoredSettings(store, defaults)).settings;

export const writeSettings = (store: KeyValueStore, { settings, restoreId }: StoredSettings): Promise<void> =>
  store.setItem(storeKeys.settings, JSON.stringify({ ...settings, restoreId }));
