// How records map to columns, worked out from their schemas.
import * as z from 'zod';
import { memoized } from '../collections';
import { RECORD_SCHEMAS, type EntryRecord, type RecordOf, type Table } from '../records/schemas';
import { searchTextOf } from '../transactions/folding';

interface Column {
  name: string;
  /** Left out of the record when null. */
  optional: boolean;
  /** SQL for the column's value inside a JSON object. */
  asJson: string;
}

function describeColumn(name: string, schema: z.core.$ZodType): Column {
  let inner = schema;
  while (inner instanceof z.ZodOptional || inner instanceof z.ZodNullable) inner = inner.unwrap();
  let asJson = name;
  if (inner instanceof z.ZodBoolean) asJson = `json(CASE ${name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  if (inner instanceof z.ZodArray) asJson = `json(${name})`;
  return { name, optional: schema instanceof z.ZodOptional, asJson };
}

const columnsOf = memoized((table: Table) =>
  Object.entries(RECORD_SCHEMAS[table].shape).map(([name, schema]) => describeColumn(name, schema)),
);

function jsonObject(columns: Column[]): string {
  return `json_object(${columns.map(({ name, asJson }) => `'${name}', ${asJson}`).join(', ')})`;
}

/** SQL that turns a row into its record as JSON text. One string crosses to JavaScript far faster than many cells. */
export const recordJson = memoized((table: Table): string => {
  const always = jsonObject(columnsOf(table).filter((column) => !column.optional));
  const optional = columnsOf(table).filter((column) => column.optional);
  if (optional.length === 0) return always;
  const noneSet = optional.map(({ name }) => `${name} IS NULL`).join(' AND ');
  return `iif(${noneSet}, ${always}, json_patch(${always}, ${jsonObject(optional)}))`;
});

export function columnNames(table: Table): string[] {
  const names = columnsOf(table).map((column) => column.name);
  return table === 'transactions' ? [...names, 'searchText'] : names;
}

/** The record's values in the order of `columnNames`. */
export function columnValues<Name extends Table>(table: Name, record: RecordOf<Name>): unknown[] {
  const values = columnsOf(table).map(({ name }) => (record as Record<string, unknown>)[name] ?? null);
  if (table === 'transactions') values.push(searchTextOf(record as EntryRecord));
  return values;
}
