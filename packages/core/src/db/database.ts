import type { Sql } from 'sql-template-tag';

export type SqlValue = string | number | null;

/** All that the core needs of a SQLite binding. */
export interface SqlDriver {
  /** Runs one or more statements that take no values. */
  exec(script: string): Promise<void>;
  all(statement: string, values: SqlValue[]): Promise<unknown[]>;
}

/** How much a transaction changes: some records, or the whole plan at once. */
export type Reach = 'records' | 'wholePlan';

const SETTINGS: Record<Reach, string> = {
  // With a write-ahead log a save waits for the disk once, not four times. A browser has none, and keeps its journal.
  records: 'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL',
  // A file's references were checked when it was read. The log goes and the journal is emptied: both hold the old plan.
  wholePlan: 'PRAGMA foreign_keys = OFF; PRAGMA journal_mode = TRUNCATE',
};

export class Database {
  private setFor: Reach | null = null;

  constructor(private readonly driver: SqlDriver) {}

  exec(script: string): Promise<void> {
    return this.driver.exec(script);
  }

  all<Row>(query: Sql): Promise<Row[]> {
    return this.driver.all(query.sql, query.values as SqlValue[]) as Promise<Row[]>;
  }

  /** The first column of a query that always gives one row. */
  async value<Value>(query: Sql): Promise<Value> {
    const [row] = await this.all<Record<string, Value>>(query);
    return Object.values(row ?? {})[0] as Value;
  }

  /** All of `work` is stored, or none of it. */
  async atomically<Result>(work: () => Promise<Result>, reach: Reach = 'records'): Promise<Result> {
    // SQLite ignores these pragmas inside a transaction, and compiles every prepared statement again after them.
    if (this.setFor !== reach) {
      this.setFor = null;
      await this.exec(SETTINGS[reach]);
      this.setFor = reach;
    }
    try {
      await this.exec('BEGIN IMMEDIATE');
      const result = await work();
      await this.exec('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and this one fails. The first error is the one to tell.
      await this.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
