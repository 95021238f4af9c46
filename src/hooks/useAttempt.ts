import { useCallback, useRef } from 'react';
import { showToast } from '../overlays';
import { useCore } from './useCore';

type Attempt = (change: () => Promise<unknown>) => Promise<void>;

/** Runs a change made outside a form. A failure is shown, and a second tap while it runs is ignored. */
export function useAttempt(): Attempt {
  const { state } = useCore();
  const isRunning = useRef(false);
  return useCallback(
    async (change) => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      try {
        await change();
      } catch {
        showToast({ tone: 'error', message: state.getState().t('failures.write') });
      } finally {
        isRunning.current = false;
      }
    },
    [state],
  );
}
