import { createStore } from 'zustand/vanilla';

/** How many dialogs and sheets cover the screens. */
export const modalLayerStore = createStore(() => ({ count: 0 }));

export const countModalLayer = (change: 1 | -1): void =>
  modalLayerStore.setState(({ count }) => ({ count: count + change }));
