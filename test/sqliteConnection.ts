import Sqlite from 'better-sqlite3';
import type { SqlConnection } from '../src/database/types';

/** Real SQLite behind the calls that the app makes on expo-sqlite, with the same transaction handling. */
export function connectSqlite(sqlite: Sqlite.Database = new Sqlite(':memory:')): SqlConnection {
  // better-sqlite3 switches them on by itself; a phone's SQLite leaves that to the app.
  sqlite.pragma('foreign_keys = OFF');
  const connection: SqlConnection = {
    async execAsync(source) {
      sqlite.exec(source);
    },
    runAsync: async (source, params) => sqlite.prepare(source).run(params),
    getAllAsync: async (source, params) =>
      sqlite
        .prepare(source)
        .all(params)
        .map((row) => ({ ...row })),
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    // The handle stays open, so that a test can look at an in-memory database or launch on it again.
    closeAsync: async () => undefined,
  };
  return connection;
}
