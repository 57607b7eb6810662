import { replacePlan } from './backup/restore';
import type { PlanFile, Progress } from './backup/format';
import { localDay, type Day } from './dates/day';
import { dropAll, schemaObjects } from './db/catalog';
import { Database, type Reach, type SqlDriver } from './db/database';
import { applyMigrations, prepareDatabase } from './db/migrations';
import { serialQueue } from './db/queue';
import type { Scope } from './db/scope';
import { currentUsage, exceededLimit, limitsFor } from './limits/limits';
import type { Id } from './records/fields';
import { Refusal } from './refusal';

export interface PlannerSetup {
  driver: SqlDriver;
  clock(): Date;
  newId(): Id;
  hasLifetime(): boolean;
}

export type Job<Result> = (scope: Scope) => Promise<Result>;

/** The only way to the database. Jobs run one at a time, so none sees another's half-made change. */
export interface Planner {
  read<Result>(query: Job<Result>): Promise<Result>;
  /** One transaction, refused when the plan is read-only or would pass a limit. */
  write<Result>(change: Job<Result>): Promise<Result>;
  /** One transaction for the device's own state, which a read-only plan still allows. */
  housekeep<Result>(change: Job<Result>): Promise<Result>;
  restore(file: PlanFile, onProgress?: Progress): Promise<void>;
  erase(): Promise<void>;
}

export async function openPlanner({ driver, clock, newId, hasLifetime }: PlannerSetup): Promise<Planner> {
  const db = new Database(driver);
  await prepareDatabase(db);
  const enqueue = serialQueue();
  const answers = new Map<Job<unknown>, { today: Day; answer: unknown }>();

  const scopeNow = (keepsAnswers: boolean): Scope => {
    const instant = clock();
    const today = localDay(instant);
    const shared = async <Result>(query: Job<Result>): Promise<Result> => {
      if (!keepsAnswers) return query(scope);
      if (answers.get(query)?.today !== today) answers.set(query, { today, answer: await query(scope) });
      return answers.get(query)?.answer as Result;
    };
    const scope = { db, today, now: instant.toISOString(), newId, shared };
    return scope;
  };
  const transact = <Result>(change: Job<Result>, reach: Reach): Promise<Result> =>
    enqueue(() => {
      answers.clear();
      return db.atomically(() => change(scopeNow(false)), reach);
    });

  const read: Planner['read'] = (query) => enqueue(() => query(scopeNow(true)));
  const housekeep: Planner['housekeep'] = (change) => transact(change, 'records');
  const wholesale = (change: Job<void>): Promise<void> => transact(change, 'wholePlan');

  return {
    read,
    housekeep,
    write: (change) =>
      housekeep(async (scope) => {
        const limits = limitsFor(hasLifetime());
        if (exceededLimit(await currentUsage(scope), limits)) throw new Refusal('readOnly');
        const result = await change(scope);
        const passed = exceededLimit(await currentUsage(scope), limits);
        if (passed) throw new Refusal('limitReached', { value: passed });
        return result;
      }),
    restore: (file, onProgress) => wholesale((scope) => replacePlan(scope, file, onProgress)),
    async erase() {
      await wholesale(async () => {
        await dropAll(db, await schemaObjects(db, 'view', 'table'));
        await applyMigrations(db, 0);
      });
      // The freed pages are zeroed already. This only gives the space back, so the erase stands if it fails.
      await read(() => db.exec('VACUUM')).catch(() => undefined);
    },
  };
}
