import type { Sql } from '../database/types';
import type { DateTime } from '../dates';
import type { Settings } from '../settings/types';
import { LIST_NAMES, mapLists, readAllRecords, TABLES } from './records';
import type { Restorable } from './types';

const KEPT_TABLES = mapLists((list) => TABLES[list].twin(`Kept${TABLES[list].name}`));

/** Copies the present records, in place of the copy kept before. */
export async function keepCopy(sql: Sql, keptAt: DateTime, settings: Settings): Promise<void> {
  for (const list of LIST_NAMES) {
    await sql.run(`DELETE FROM ${KEPT_TABLES[list].name}`);
    await sql.run(`INSERT INTO ${KEPT_TABLES[list].name} SELECT * FROM ${TABLES[list].name} ORDER BY rowid`);
  }
  await sql.run('REPLACE INTO KeptCopy VALUES (1, ?, ?)', [keptAt, JSON.stringify(settings)]);
}

/** Null when no copy has been kept. */
export const readKeptAt = async (sql: Sql): Promise<DateTime | null> =>
  (await sql.all<{ keptAt: DateTime }>('SELECT keptAt FROM KeptCopy'))[0]?.keptAt ?? null;

/** Rejects when no copy has been kept. */
export async function readKeptCopy(sql: Sql): Promise<Restorable> {
  const [{ keptAt, settings }] = await sql.all<{ keptAt: DateTime; settings: string }>('SELECT * FROM KeptCopy');
  const records = await readAllRecords(sql, KEPT_TABLES);
  return { source: 'keptCopy', exportedAt: keptAt, settings: JSON.parse(settings), records };
}

/** The settings store cannot join a transaction, so a restore commits its settings here first. */
interface LastRestore {
  restoreId: string;
  settings: Partial<Settings>;
}

export async function writeLastRestore(sql: Sql, { restoreId, settings }: LastRestore): Promise<void> {
  await sql.run('REPLACE INTO LastRestore VALUES (1, ?, ?)', [restoreId, JSON.stringify(settings)]);
}

export async function readLastRestore(sql: Sql): Promise<LastRestore | null> {
  const [row] = await sql.all<{ restoreId: string; settings: string }>('SELECT * FROM LastRestore');
  return row ? { restoreId: row.restoreId, settings: JSON.parse(row.settings) } : null;
}
