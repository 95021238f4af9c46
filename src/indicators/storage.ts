import { defineTable } from '../database/defineTable';
import type { Sql } from '../database/types';
import type { Day } from '../dates';
import type { Indicator, IndicatorOverview, IndicatorValue, Reading } from './types';

export const indicatorTable = defineTable<Indicator>('Indicator', {
  id: 'plain',
  name: 'plain',
  unit: 'plain',
  createdAt: 'plain',
});

export const indicatorValueTable = defineTable<IndicatorValue>('IndicatorValue', {
  id: 'plain',
  indicatorId: 'plain',
  date: 'plain',
  value: 'decimal',
});

const RECENT_VALUES = 30;

const readIndicators = (sql: Sql): Promise<Indicator[]> => indicatorTable.select(sql, 'ORDER BY rowid');

/** Newest first. Of two values on one date, the one added later is the newer. */
export const readLatestValues = (sql: Sql, indicatorId: string, count: number): Promise<IndicatorValue[]> =>
  indicatorValueTable.select(sql, 'WHERE indicatorId = ? ORDER BY date DESC, rowid DESC LIMIT ?', [indicatorId, count]);

/** Oldest first. */
export const readValuesSince = (sql: Sql, indicatorId: string, from: Day): Promise<IndicatorValue[]> =>
  indicatorValueTable.select(sql, 'WHERE indicatorId = ? AND date >= ? ORDER BY date, rowid', [indicatorId, from]);

export const countValues = (sql: Sql, indicatorId: string): Promise<number> =>
  indicatorValueTable.count(sql, 'WHERE indicatorId = ?', [indicatorId]);

export async function readOverviews(sql: Sql): Promise<IndicatorOverview[]> {
  const overviews = [];
  for (const indicator of await readIndicators(sql)) {
    overviews.push({ indicator, recent: (await readLatestValues(sql, indicator.id, RECENT_VALUES)).reverse() });
  }
  return overviews;
}

export async function readDayReadings(sql: Sql, day: Day): Promise<Reading[]> {
  const entries = await indicatorValueTable.select(sql, 'WHERE date = ? ORDER BY rowid', [day]);
  return (await readIndicators(sql)).flatMap((indicator) =>
    entries.filter((entry) => entry.indicatorId === indicator.id).map((entry) => ({ indicator, entry })),
  );
}
