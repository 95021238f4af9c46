import { useEffect } from 'react';
import { AppState } from 'react-native';
import { instantInZone, shiftDay, todayAt } from '../dates';
import type { Core } from '../startup/types';

/** Has the core read the clock again at midnight and on every return to the foreground. */
export function useResume(core: Core): void {
  useEffect(() => {
    let midnight: ReturnType<typeof setTimeout>;
    const resume = (): void => {
      core.resume();
      const moment = core.services.readClock();
      clearTimeout(midnight);
      midnight = setTimeout(resume, instantInZone(shiftDay(todayAt(moment), 1), '00:00', moment.zone) - moment.now);
    };
    // A notification may have started the core long before any screen.
    resume();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && resume());
    return () => {
      clearTimeout(midnight);
      foreground.remove();
    };
  }, [core]);
}
