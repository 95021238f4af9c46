import type { StepsSource } from '../services/stepsSource';

const TIMEOUT_MS = 5000;

export interface StepsReading {
  /** Null when access is refused or there is nothing to read. A phone does not tell these apart. */
  count: number | null;
  hasHealthStore: boolean;
}

const NO_ANSWER: StepsReading = { count: null, hasHealthStore: true };

async function askStore(source: StepsSource): Promise<StepsReading> {
  const hasHealthStore = await source.isAvailable();
  const total = hasHealthStore ? await source.getTodaySteps() : null;
  // HealthKit splits overlapping samples, which leaves fractions.
  return { count: typeof total === 'number' ? Math.round(total) : null, hasHealthStore };
}

/** Never rejects, and never waits long. */
export function readSteps(source: StepsSource): Promise<StepsReading> {
  return new Promise((resolve) => {
    const giveUp = (): void => resolve(NO_ANSWER);
    const timeout = setTimeout(giveUp, TIMEOUT_MS);
    askStore(source)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timeout));
  });
}
