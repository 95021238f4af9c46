import { storeKeys } from '../constants/storeKeys';
import { type KeyValueStore, readStoredJson } from '../services/keyValueStore';
import { createQueue } from '../utils/createQueue';
import { type Analytics, type EventName, isEventName } from './types';

const MAX_QUEUED_EVENTS = 200;

type Sender = (events: EventName[]) => Promise<void>;

const sendNowhere: Sender = async () => undefined;

export function createAnalytics(store: KeyValueStore, send: Sender = sendNowhere): Analytics {
  const enqueue = createQueue();
  const quietly = (job: () => Promise<void>): Promise<void> => enqueue(job).catch(() => undefined);
  const clearQueue = (): Promise<void> => store.removeItem(storeKeys.analyticsQueue);
  let isOn = false;

  async function readQueue(): Promise<EventName[]> {
    const stored = await readStoredJson(store, storeKeys.analyticsQueue);
    return Array.isArray(stored) ? stored.filter(isEventName) : [];
  }

  async function append(name: EventName): Promise<void> {
    const newest = [...(await readQueue()), name].slice(-MAX_QUEUED_EVENTS);
    await store.setItem(storeKeys.analyticsQueue, JSON.stringify(newest));
  }

  return {
    track: async (name) => (isOn && isEventName(name) ? quietly(() => append(name)) : undefined),
    flush: () =>
      quietly(async () => {
        const events = await readQueue();
        await clearQueue();
        if (isOn && events.length > 0) {
          // Not awaited, so that a sender that hangs cannot hold up an opt-out.
          send(events).catch(() => undefined);
        }
      }),
    async setEnabled(isEnabled) {
      isOn = isEnabled;
      if (!isEnabled) {
        await quietly(clearQueue);
      }
    },
  };
}
