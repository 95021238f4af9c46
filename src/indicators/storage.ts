import { defineTable } from '../database/defineTable';
import type { Indicator, IndicatorValue } from './types';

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
