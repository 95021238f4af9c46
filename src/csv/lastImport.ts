import { createStore } from 'zustand/vanilla';
import type { Undo } from '../database/types';

/** Keeps an import's Undo within reach after its toast has gone, until the app is closed. */
export const lastImportStore = createStore<{ last: { fileName: string; undo: Undo } | null }>(() => ({ last: null }));

/** Returns the Undo that also forgets the import. */
export function rememberImport(fileName: string, takeBack: Undo): Undo {
  const undo = async (): Promise<void> => {
    await takeBack();
    lastImportStore.setState({ last: null });
  };
  lastImportStore.setState({ last: { fileName, undo } });
  return undo;
}
