/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Null when the key is missing or its text is not JSON. A store that cannot be read still rejects. */
export async function readStoredJson(store: KeyValueStore, key: string): Promise<unknown> {
  const text = await store.getItem(key);
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}
