import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StepsSource } from '../src/services/stepsSource';

export interface HealthStore {
  /** Today's total, or null for no data. */
  count: number | null;
  /** `unasked` turns into `allowed` when the app asks. `denied` stays, as on a phone. */
  mode: 'unasked' | 'allowed' | 'denied' | 'unavailable' | 'failing' | 'silent';
  timesAsked: number;
  timesOpened: number;
}

export function createFakeSteps(): StepsSource & { health: StoreApi<HealthStore> } {
  const health = createStore<HealthStore>(() => ({ count: 6482, mode: 'allowed', timesAsked: 0, timesOpened: 0 }));
  return {
    health,
    isAvailable: async () => health.getState().mode !== 'unavailable',
    requestPermission: async () =>
      health.setState(({ mode, timesAsked }) => ({
        mode: mode === 'unasked' ? 'allowed' : mode,
        timesAsked: timesAsked + 1,
      })),
    async getTodaySteps() {
      const { count, mode } = health.getState();
      if (mode === 'failing') {
        throw new Error('The health store failed.');
      }
      if (mode === 'silent') {
        await new Promise(() => {});
      }
      return mode === 'allowed' ? count : null;
    },
    openHealthApp: async () => health.setState(({ timesOpened }) => ({ timesOpened: timesOpened + 1 })),
  };
}
