import { storeKeys } from '../constants/storeKeys';
import { type KeyValueStore, readStoredJson } from '../services/keyValueStore';
import { salvageSettings } from './rules';
import type { Settings } from './types';

export const readSettings = async (store: KeyValueStore, defaults: Settings): Promise<Settings> =>
  salvageSettings(await readStoredJson(store, storeKeys.settings), defaults);

export const writeSettings = (store: KeyValueStore, settings: Settings): Promise<void> =>
  store.setItem(storeKeys.settings, JSON.stringify(settings));
