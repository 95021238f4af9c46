import { createQueue } from '../utils/createQueue';
import { MIGRATIONS } from './migrations';
import type { Database, Sql, SqlConnection } from './types';

export class NewerDatabaseError extends Error {}

interface Options {
  /** Runs inside the transaction that migrates, to add the rows that every database has. */
  seed: (sql: Sql) => Promise<void>;
  onCommit: () => void;
}

async function prepare(connection: SqlConnection, sql: Sql, seed: Options['seed']): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database has version ${version}; this app reads up to ${MIGRATIONS.length}.`);
  }
  // Neither can be switched on inside a transaction.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  if (version < MIGRATIONS.length) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(`${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`);
      await seed(sql);
    });
  }
}

export async function openDatabase(connection: SqlConnection, { seed, onCommit }: Options): Promise<Database> {
  const sql: Sql = {
    all: (source, params = []) => connection.getAllAsync(source, params),
    run: async (source, params = []) => (await connection.runAsync(source, params)).changes,
  };
  try {
    await prepare(connection, sql, seed);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  // A statement sent during another's transaction would join it and be rolled back with it.
  const enqueue = createQueue();
  return {
    read: (job) => enqueue(() => job(sql)),
    async write<Result>(job: (sql: Sql) => Promise<Result>) {
      let result!: Result;
      await enqueue(() =>
        connection.withTransactionAsync(async () => {
          result = await job(sql);
        }),
      );
      onCommit();
      return result;
    },
  };
}
