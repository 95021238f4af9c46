import { defineTable } from '../database/defineTable';
import type { Sql } from '../database/types';
import type { Template } from './types';

export const templateTable = defineTable<Template>('Template', {
  id: 'plain',
  name: 'plain',
  activityTypeId: 'plain',
  defaultTime: 'plain',
  durationMin: 'plain',
  distanceKm: 'decimal',
  order: 'plain',
});

export const readTemplates = (sql: Sql): Promise<Template[]> => templateTable.select(sql, 'ORDER BY "order", rowid');
