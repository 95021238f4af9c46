import { createStore } from 'zustand/vanilla';
import type { Restorable } from './types';

/** Carries a checked backup to the preview screen. It is far too large for navigation params. */
export const restoreOfferStore = createStore<{ backup: Restorable | null }>(() => ({ backup: null }));
