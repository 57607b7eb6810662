import type { Sql } from 'sql-template-tag';

export type SqlValue = string | number | null;

/** All that the core needs of a SQLite binding. */
export interface SqlDriver {
  /** Runs one or more statements that take no values. */
  exec(script: string): Promise<void>;
  all(statement: string, values: SqlValue[]): Promise<unknown[]>;
}

export class Database {
  /** Null while unknown. */
  private checksForeignKeys: boolean | null = null;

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
  async atomically<Result>(work: () => Promise<Result>, { foreignKeys = true } = {}): Promise<Result> {
    // SQLite ignores this pragma inside a transaction, and compiles every prepared statement again after it.
    if (this.checksForeignKeys !== foreignKeys) {
      this.checksForeignKeys = null;
      await this.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
      this.checksForeignKeys = foreignKeys;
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
