import { type Table, WITH_IDS } from '../../database/defineTable';
import type { Sql } from '../../database/types';
import type { Day, DayRange } from '../../dates';
import type { Core } from '../../startup/types';
import type { Reading } from '../cells/createReading';
import { RowReader } from '../cells/RowReader';
import { RowError } from '../faults';
import type { CsvRow } from '../table/types';
import type { ImportPlan } from '../types';

/** What each subject's planner works with. It fills in `plan`. */
export interface Planning {
  core: Core;
  sql: Sql;
  reading: Reading;
  plan: ImportPlan;
}

export interface Numbered<Item> {
  row: number;
  item: Item;
}

/** Undefined when the step finds fault with the rows, which the plan then lists as invalid. */
export function attemptRows<Result>(plan: ImportPlan, rows: number[], step: () => Result): Result | undefined {
  try {
    return step();
  } catch (error) {
    if (!(error instanceof RowError)) {
      throw error;
    }
    rows.forEach((row) => plan.invalidRows.push({ ...error.fault, row }));
    return undefined;
  }
}

/** `read` gives null for a row that it has accounted for itself. */
export function readRows<Item>(
  { plan, reading }: Planning,
  read: (reader: RowReader, row: CsvRow) => Item | null,
): Numbered<Item>[] {
  const items: Numbered<Item>[] = [];
  for (const row of plan.file.rows) {
    const item = attemptRows(plan, [row.number], () => {
      if (row.problem !== undefined) {
        throw new RowError({ problem: row.problem });
      }
      return read(new RowReader(row, reading), row);
    });
    if (item) {
      items.push({ row: row.number, item });
    }
  }
  return items;
}

/** A range that holds nothing when there are no days. */
export const rangeOf = (days: readonly Day[]): DayRange => ({
  from: days.reduce((first, day) => (day < first ? day : first), days[0] ?? ''),
  to: days.reduce((last, day) => (day > last ? day : last), ''),
});

/** Which of the file's ids are in the table already. */
export async function readTakenIds<Stored extends { id: string }>(
  sql: Sql,
  table: Table<Stored>,
  rows: readonly Numbered<{ id?: string }>[],
): Promise<Set<string>> {
  const ids = rows.map(({ item }) => item.id).filter((id) => id !== undefined);
  const stored = await table.select(sql, WITH_IDS, [JSON.stringify(ids)]);
  return new Set(stored.map(({ id }) => id));
}

/** Tells whether a row's key is new. A row whose key is stored, or was an earlier row's, is listed as skipped. */
export function createTwinCheck(plan: ImportPlan, stored: ReadonlySet<string>): (row: number, key: string) => boolean {
  const earlier = new Set<string>();
  return (row, key) => {
    if (stored.has(key) || earlier.has(key)) {
      plan.skippedRows[stored.has(key) ? 'alreadyLogged' : 'repeated'].push(row);
      return false;
    }
    earlier.add(key);
    return true;
  };
}
