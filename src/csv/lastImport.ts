import { createStore } from 'zustand/vanilla';
import type { Undo } from '../database/types';

/** Keeps an import's Undo within reach after its toast has gone, until a restore or the app's closing. */
export const lastImportStore = createStore<{ last: { fileName: string; undo: Undo } | null }>(() => ({ last: null }));

export const forgetImport = (): void => lastImportStore.setState({ last: null });

/** Returns the Undo that also forgets the import. */
export function rememberImport(fileName: string, takeBack: Undo): Undo {
  const undo = (): Promise<void> => takeBack().then(forgetImport);
  lastImportStore.setState({ last: { fileName, undo } });
  return undo;
}
