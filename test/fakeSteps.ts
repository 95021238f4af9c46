import type { StepsSource } from '../src/services/stepsSource';

export const createFakeSteps = (): StepsSource => ({
  isAvailable: async () => true,
  requestPermission: async () => undefined,
  getTodaySteps: async () => null,
});
