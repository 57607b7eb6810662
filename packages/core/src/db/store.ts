import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Id } from '../records/fields';
import type { RecordOf, Table } from '../records/schemas';
import { Refusal } from '../refusal';
import { columnNames, columnValues, recordJson } from './columns';
import type { Database } from './database';
import { handedRows } from './handed-rows';

export type SingleTable = 'household' | 'payCycle';
export type ListTable = Exclude<Table, SingleTable>;

export function isSingleTable(table: Table): table is SingleTable {
  return table === 'household' || table === 'payCycle';
}

/** Records as JSON text, one to a line with commas between. `clauses` follows `FROM table`. */
export function recordLines(db: Database, table: Table, clauses: Sql): Promise<string> {
  return db.value<string>(sql`
    SELECT coalesce(group_concat(${raw(recordJson(table))}, ',' || char(10)), '')
    FROM (SELECT * FROM ${raw(table)} ${clauses})`);
}

export async function selectRecords<Name extends Table>(
  db: Database,
  table: Name,
  clauses: Sql = sql`ORDER BY seq`,
): Promise<RecordOf<Name>[]> {
  return JSON.parse(`[${await recordLines(db, table, clauses)}]`) as RecordOf<Name>[];
}

export async function findRecord<Name extends ListTable>(
  db: Database,
  table: Name,
  id: Id,
): Promise<RecordOf<Name> | undefined> {
  const [record] = await selectRecords(db, table, sql`WHERE id = ${id}`);
  return record && 'deletedAt' in record ? undefined : record;
}

/** The record, unless it is unknown or deleted. `at` names the form field that chose it. */
export async function requireRecord<Name extends ListTable>(
  db: Database,
  table: Name,
  id: Id,
  at?: string,
): Promise<RecordOf<Name>> {
  const record = await findRecord(db, table, id);
  if (!record) throw new Refusal('notFound', { at });
  return record;
}

export async function insertRecords<Name extends Table>(
  db: Database,
  table: Name,
  records: readonly RecordOf<Name>[],
  onConflict: Sql = empty,
): Promise<void> {
  if (records.length === 0) return;
  const names = columnNames(table);
  const rows = handedRows(
    names,
    records.map((record) => columnValues(table, record)),
  );
  await db.all(sql`INSERT INTO ${raw(table)} (${raw(names.join(', '))}) ${rows} WHERE true ${onConflict}`);
}

/** Adds the records, or updates those whose id is known. */
export function saveRecords<Name extends ListTable>(
  db: Database,
  table: Name,
  records: readonly RecordOf<Name>[],
): Promise<void> {
  // Assigning the id, even unchanged, would make SQLite scan every table that refers to it.
  const updates = columnNames(table)
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  return insertRecords(db, table, records, raw(`ON CONFLICT (id) DO UPDATE SET ${updates.join(', ')}`));
}

export async function saveSingle<Name extends SingleTable>(
  db: Database,
  table: Name,
  record: RecordOf<Name>,
): Promise<void> {
  await db.exec(`DELETE FROM ${table}`);
  await insertRecords(db, table, [record]);
}

export async function markDeleted(
  db: Database,
  table: 'accounts' | 'goals' | 'recurring',
  id: Id,
  now: string,
): Promise<void> {
  await requireRecord(db, table, id);
  await db.all(sql`UPDATE ${raw(table)} SET deletedAt = ${now} WHERE id = ${id}`);
}

/** Whether any of the queries gives a row. */
export async function anyRow(db: Database, ...queries: Sql[]): Promise<boolean> {
  for (const query of queries) if (await db.value<number>(sql`SELECT EXISTS (${query})`)) return true;
  return false;
}
