import type { Day } from '../dates/day';
import type { Id } from '../records/fields';
import type { Database } from './database';

/** What a query or a change is handed: the database to itself, and one reading of the clock. */
export interface Scope {
  db: Database;
  today: Day;
  /** An ISO timestamp. */
  now: string;
  newId(): Id;
  /** The answer to a query that several screens share. It is kept until the next change or the next day. */
  shared<Result>(query: (scope: Scope) => Promise<Result>): Promise<Result>;
}
