import sql, { join } from 'sql-template-tag';
import type { Database } from './database';

export interface SchemaObject {
  type: 'table' | 'index' | 'view' | 'trigger';
  name: string;
  /** The statement that creates it. */
  definition: string;
}

/** In the order they were created, without SQLite's own. */
export function schemaObjects(db: Database, ...types: SchemaObject['type'][]): Promise<SchemaObject[]> {
  return db.all(sql`
    SELECT type, name, sql AS definition FROM sqlite_schema
    WHERE type IN (${join(types)}) AND name NOT GLOB 'sqlite_*' ORDER BY rowid`);
}

export function dropAll(db: Database, objects: readonly SchemaObject[]): Promise<void> {
  return db.exec(objects.map(({ type, name }) => `DROP ${type} ${name}`).join('; '));
}
