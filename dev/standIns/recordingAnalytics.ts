import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAnalytics } from '../../src/analytics/createAnalytics';
import type { Analytics, EventName } from '../../src/analytics/types';
import type { KeyValueStore } from '../../src/services/keyValueStore';

interface Recording {
  queued: EventName[];
  sent: EventName[];
}

/** The app's own analytics, with its queue and its sender in memory. */
export function createRecordingAnalytics(): Analytics & { recording: StoreApi<Recording> } {
  const recording = createStore<Recording>(() => ({ queued: [], sent: [] }));
  const queue: KeyValueStore = {
    getItem: async () => JSON.stringify(recording.getState().queued),
    setItem: async (_key, json) => recording.setState({ queued: JSON.parse(json) }),
    removeItem: async () => recording.setState({ queued: [] }),
  };
  const send = async (events: EventName[]): Promise<void> =>
    recording.setState(({ sent }) => ({ sent: [...sent, ...events] }));
  return { ...createAnalytics(queue, send), recording };
}
