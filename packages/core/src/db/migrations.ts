import sql from 'sql-template-tag';
import { Refusal } from '../refusal';
import type { Database } from './database';
import { INITIAL_SCHEMA } from './schema-1';

/** Migration n takes a database from version n − 1 to n. A released one never changes. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function applyMigrations(db: Database, fromVersion: number): Promise<void> {
  for (const script of MIGRATIONS.slice(fromVersion)) await db.exec(script);
  await db.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

export async function prepareDatabase(db: Database): Promise<void> {
  const version = await db.value<number>(sql`PRAGMA user_version`);
  if (version > MIGRATIONS.length) throw new Refusal('newerDatabase');
  // Large pages, which only a new file takes, mean fewer reads and writes of a large plan.
  // secure_delete zeroes freed pages, so that a replaced or erased plan can't be read from the file.
  // Some builds of SQLite sync a write-ahead log only now and then, which could lose a confirmed save.
  // A short log is soon written over, which is quicker than growing it.
  await db.exec(`
    PRAGMA page_size = 16384; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;
    PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 100;
    PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY`);
  if (version < MIGRATIONS.length) await db.atomically(() => applyMigrations(db, version));
}
