import initSqlJs, { type Database } from 'sql.js';
import type { SqlDriver } from '../src';

export interface MemoryDriver extends SqlDriver {
  sqlite: Database;
}

/** Real SQLite in memory: empty, or opened from the bytes of a database file. */
export async function memoryDriver(bytes?: Uint8Array): Promise<MemoryDriver> {
  const sqlite = new (await initSqlJs()).Database(bytes);
  return {
    sqlite,
    exec: async (script) => void sqlite.exec(script),
    async all(text, values) {
      const statement = sqlite.prepare(text, values);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
