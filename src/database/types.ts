export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** What a queued job may do. Users' text goes in `params`, never in `source`. */
export interface Sql {
  all<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
  /** Resolves to the number of rows changed. */
  run(source: string, params?: SqlValue[]): Promise<number>;
}

/** The one connection. Jobs run in turn, so a job must not wait for another `read` or `write`. */
export interface Database {
  /** No write comes between the job's statements. */
  read<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction; the change signal follows its commit. */
  write<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** Takes a change back. */
export type Undo = () => Promise<unknown>;
