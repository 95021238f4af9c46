import { deleteIndicatorValue } from '../indicators/actions';
import { showValue } from '../indicators/showValue';
import { indicatorTable, readOverviews } from '../indicators/storage';
import type { Indicator, IndicatorOverview, Reading } from '../indicators/types';
import { joinDetails } from '../utils/text';
import { useAskToDelete } from './useAskToDelete';
import { useCore, useLocale } from './useCore';
import { useStoredData } from './useStoredData';

export const useIndicatorOverviews = (): IndicatorOverview[] | undefined =>
  useStoredData(['indicatorOverviews'], readOverviews);

/** Null when there is none with this id. */
export const useIndicator = (id: string | undefined): Indicator | null | undefined =>
  useStoredData(['indicator', id], async (sql) => (id === undefined ? null : indicatorTable.find(sql, id)));

/** Asks, deletes, and resolves to whether it did. */
export function useDeleteReading(): (reading: Reading) => Promise<boolean> {
  const core = useCore();
  const { t, format } = useLocale();
  const askToDelete = useAskToDelete();
  return async ({ indicator: { name, unit }, entry: { id, date, value } }) => {
    const details = joinDetails(name, showValue(value, unit, format), format.day(date, 'dayMonthYear'));
    return askToDelete(t('indicators.deleteValueTitle'), details, () => deleteIndicatorValue(core, id));
  };
}
