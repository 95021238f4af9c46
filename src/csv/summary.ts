import type { Day, DayRange } from '../dates';
import { groupBy, sumBy } from '../utils/collections';
import type { Fault } from './faults';
import { rangeOf } from './plan/planning';
import type { ImportPlan } from './types';

export const countAdded = ({ file, additions }: ImportPlan): number => additions[file.format.subject].length;

export const countSkipped = ({ skippedRows, invalidRows }: ImportPlan): number =>
  sumBy(Object.values(skippedRows), (rows) => rows.length) + invalidRows.length;

export const isWhollyInvalid = (plan: ImportPlan): boolean =>
  plan.invalidRows.length > 0 && plan.invalidRows.length + plan.mergedRows.length === plan.file.rows.length;

export const dayOfRecord = (record: { date: Day } | { nightDate: Day }): Day =>
  'date' in record ? record.date : record.nightDate;

export const addedRange = ({ file, additions }: ImportPlan): DayRange =>
  rangeOf(additions[file.format.subject].map(dayOfRecord));

/** Invalid rows with the same trouble in the same column, under the first one's fault. */
export const groupInvalidRows = ({ invalidRows }: ImportPlan): (Fault & { rows: number[] })[] =>
  [...groupBy(invalidRows, ({ problem, cell }) => `${problem.split('|')[0]} ${cell?.header}`).values()].map(
    (group) => ({
      ...group[0],
      rows: group.map(({ row }) => row),
    }),
  );

/** Ascending numbers as runs: ["2–40", "43"]. */
export function listRuns(rows: readonly number[]): string[] {
  const firsts = rows.filter((row, index) => rows[index - 1] !== row - 1);
  const lasts = rows.filter((row, index) => rows[index + 1] !== row + 1);
  return firsts.map((first, index) => (first === lasts[index] ? `${first}` : `${first}–${lasts[index]}`));
}
