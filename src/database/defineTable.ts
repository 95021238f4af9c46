import type { Sql, SqlValue } from './types';

/** How a field is stored: as it is, a boolean as 0 or 1, or a number as decimal text (see migrations.ts). */
type ColumnKind = 'plain' | 'flag' | 'decimal';

export interface Table<Item> {
  name: string;
  /** Another table with the same columns. */
  twin(name: string): Table<Item>;
  /** `clause` is what follows `FROM <table>`. */
  select(sql: Sql, clause?: string, params?: SqlValue[]): Promise<Item[]>;
  first(sql: Sql, clause: string, params?: SqlValue[]): Promise<Item | null>;
  find(sql: Sql, id: string): Promise<Item | null>;
  count(sql: Sql, clause?: string, params?: SqlValue[]): Promise<number>;
  /** `onBatch` hears how many rows each statement added. */
  insert(sql: Sql, items: readonly Item[], onBatch?: (rows: number) => void): Promise<void>;
  /** Inserts, or updates the rows that have the same id. */
  save(sql: Sql, items: readonly Item[]): Promise<void>;
  remove(sql: Sql, ids: readonly string[]): Promise<void>;
}

const READERS: Record<ColumnKind, (stored: SqlValue) => unknown> = {
  plain: (stored) => stored,
  flag: Boolean,
  decimal: Number,
};

/** A clause whose one parameter is a JSON list of ids. */
export const WITH_IDS = 'WHERE id IN (SELECT ids.value FROM json_each(?) AS ids)';

const ROWS_PER_STATEMENT = 5000;

export function defineTable<Item extends { id: string }>(
  table: string,
  kinds: Record<keyof Item & string, ColumnKind>,
): Table<Item> {
  const fields = Object.keys(kinds) as (keyof Item & string)[];
  const columns = fields.map((field) => `"${field}"`);
  const cells = fields.map((_, index) => `value ->> ${index}`);
  // "WHERE true" keeps SQLite from reading the upsert's ON as a join.
  const insert = `INSERT INTO ${table} (${columns}) SELECT ${cells} FROM json_each(?) WHERE true`;
  const updates = columns.filter((column) => column !== '"id"').map((column) => `${column} = excluded.${column}`);
  const upsert = `${insert} ON CONFLICT (id) DO UPDATE SET ${updates}`;

  const toRow = (item: Item): unknown[] =>
    fields.map((field) => (kinds[field] === 'decimal' && item[field] !== null ? String(item[field]) : item[field]));

  function toItem({ row }: { row: string }): Item {
    const values: SqlValue[] = JSON.parse(row);
    const item: Record<string, unknown> = {};
    fields.forEach((field, index) => {
      item[field] = values[index] === null ? null : READERS[kinds[field]](values[index]);
    });
    return item as Item;
  }

  async function writeRows(sql: Sql, statement: string, items: readonly Item[], onBatch?: (rows: number) => void) {
    for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
      const rows = items.slice(start, start + ROWS_PER_STATEMENT).map(toRow);
      await sql.run(statement, [JSON.stringify(rows)]);
      onBatch?.(rows.length);
    }
  }

  // A row leaves SQLite as one text, since each value that crosses to JavaScript has a price.
  const select: Table<Item>['select'] = async (sql, clause = '', params) =>
    (await sql.all<{ row: string }>(`SELECT json_array(${columns}) AS row FROM ${table} ${clause}`, params)).map(
      toItem,
    );

  const first: Table<Item>['first'] = async (sql, clause, params) =>
    (await select(sql, `${clause} LIMIT 1`, params))[0] ?? null;

  return {
    name: table,
    twin: (name) => defineTable<Item>(name, kinds),
    select,
    first,
    find: (sql, id) => first(sql, 'WHERE id = ?', [id]),
    count: async (sql, clause = '', params) =>
      (await sql.all<{ total: number }>(`SELECT count(*) AS total FROM ${table} ${clause}`, params))[0].total,
    insert: (sql, items, onBatch) => writeRows(sql, insert, items, onBatch),
    save: (sql, items) => writeRows(sql, upsert, items),
    async remove(sql, ids) {
      await sql.run(`DELETE FROM ${table} ${WITH_IDS}`, [JSON.stringify(ids)]);
    },
  };
}
