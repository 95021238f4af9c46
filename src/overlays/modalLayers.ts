import { createStore } from 'zustand/vanilla';
import { hideToast } from './toast';

/** The dialogs and sheets that cover the screens, each as the way to close it. */
export const modalLayerStore = createStore<{ layers: (() => void)[] }>(() => ({ layers: [] }));

/** Returns the way to take the layer off the list. */
export function addModalLayer(close: () => void): () => void {
  // The toast would cover the layer's buttons with its Undo.
  hideToast();
  modalLayerStore.setState(({ layers }) => ({ layers: [...layers, close] }));
  return () => modalLayerStore.setState(({ layers }) => ({ layers: layers.filter((layer) => layer !== close) }));
}

export const closeModalLayers = (): void => modalLayerStore.getState().layers.forEach((close) => close());
