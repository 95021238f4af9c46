import { deleteNight } from '../sleep/actions';
import type { SleepEntry } from '../sleep/types';
import { joinDetails } from '../utils/text';
import { useAskToDelete } from './useAskToDelete';
import { useCore, useLocale } from './useCore';

/** Asks, deletes, and resolves to whether it did. */
export function useDeleteNight(): (night: SleepEntry) => Promise<boolean> {
  const core = useCore();
  const { t, format } = useLocale();
  const askToDelete = useAskToDelete();
  return async ({ id, nightDate, durationMin }) => {
    const details = joinDetails(format.heading(nightDate, 'full'), format.duration(durationMin));
    return askToDelete(t('sleepForm.deleteTitle'), details, () => deleteNight(core, id));
  };
}
