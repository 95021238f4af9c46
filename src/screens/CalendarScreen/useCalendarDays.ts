import { readCalendarDays } from '../../calendar/storage';
import type { CalendarDay, CalendarMode } from '../../calendar/types';
import type { DayRange } from '../../dates';
import { useStoredData } from '../../hooks';

export const useCalendarDays = (range: DayRange, mode: CalendarMode): CalendarDay[] | undefined =>
  useStoredData(['calendar days', range, mode], (sql) => readCalendarDays(sql, range, mode));
