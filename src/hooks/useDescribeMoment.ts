import { type DateTime, dayOf, timeOf } from '../dates';
import { useLocale, useToday } from './useCore';

/** "23 Mar, 09:00", with the year when it is not this one. */
export function useDescribeMoment(): (dateTime: DateTime) => string {
  const { format } = useLocale();
  const today = useToday();
  return (dateTime) => `${format.shortDay(dayOf(dateTime), today)}, ${format.time(timeOf(dateTime))}`;
}
