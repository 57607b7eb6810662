import type { SqlDriver } from '@planner/core';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('household.db');
  // Only the async calls are used: in the browser the sync ones cut long results short.
  return {
    exec: (script) => database.execAsync(script),
    all: (statement, values) => database.getAllAsync(statement, values),
  };
}
