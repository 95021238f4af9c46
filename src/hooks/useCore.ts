import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Day } from '../dates';
import type { Settings } from '../settings/types';
import type { Core, CoreState } from '../startup/types';

export const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = useContext(CoreContext);
  if (!core) {
    throw new Error('useCore needs a CoreProvider above it.');
  }
  return core;
}

export type Locale = Pick<CoreState, 't' | 'format'>;

export const useLocale = (): Locale =>
  useStore(
    useCore().state,
    useShallow(({ t, format }) => ({ t, format })),
  );

export const useToday = (): Day => useStore(useCore().state, (state) => state.today);

export const useSettings = (): Settings => useStore(useCore().state, (state) => state.settings);
