import { defineTable } from '../database/defineTable';
import type { Sql } from '../database/types';
import type { Day, DayRange } from '../dates';
import type { SleepEntry } from './types';

export const sleepTable = defineTable<SleepEntry>('SleepEntry', {
  id: 'plain',
  nightDate: 'plain',
  bedtime: 'plain',
  wakeTime: 'plain',
  durationMin: 'plain',
  rating: 'plain',
  note: 'plain',
});

export const readNights = (sql: Sql, { from, to }: DayRange): Promise<SleepEntry[]> =>
  sleepTable.select(sql, 'WHERE nightDate BETWEEN ? AND ? ORDER BY nightDate', [from, to]);

export const readNight = (sql: Sql, nightDate: Day): Promise<SleepEntry | null> =>
  sleepTable.first(sql, 'WHERE nightDate = ?', [nightDate]);

export const readLatestNights = (sql: Sql, count: number): Promise<SleepEntry[]> =>
  sleepTable.select(sql, 'ORDER BY nightDate DESC LIMIT ?', [count]);
