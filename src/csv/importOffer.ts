import { createStore } from 'zustand/vanilla';
import type { ImportPlan } from './types';

export interface ImportOffer {
  fileName: string;
  plan: ImportPlan;
}

/** Carries a file to the preview screen. Navigation's own state is no place for thousands of rows. */
export const importOfferStore = createStore<{ offer: ImportOffer | null }>(() => ({ offer: null }));
