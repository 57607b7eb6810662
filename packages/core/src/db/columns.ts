// How records map to columns, worked out from their schemas.
import * as z from 'zod';
import { memoized } from '../collections';
import { RECORD_SCHEMAS, type EntryRecord, type RecordOf, type Table } from '../records/schemas';
import { searchTextOf } from '../transactions/folding';

interface Column {
  name: string;
  /** Left out of the record when null. */
  optional: boolean;
  nullable: boolean;
  /** SQL for the column's value as JSON text, where SQLite would not write it that way by itself. */
  asJson?: string;
}

function describeColumn(name: string, schema: z.core.$ZodType): Column {
  let inner = schema;
  while (inner instanceof z.ZodOptional || inner instanceof z.ZodNullable) inner = inner.unwrap();
  const column = { name, optional: schema instanceof z.ZodOptional, nullable: z.safeParse(schema, null).success };
  if (inner instanceof z.ZodBoolean)
    return { ...column, asJson: `CASE ${name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END` };
  return inner instanceof z.ZodArray ? { ...column, asJson: name } : column;
}

const columnsOf = memoized((table: Table) =>
  Object.entries(RECORD_SCHEMAS[table].shape).map(([name, schema]) => describeColumn(name, schema)),
);

/** SQL that turns a row into its record as JSON text. One string crosses to JavaScript far faster than many cells. */
export const recordJson = memoized((table: Table): string => {
  const always = columnsOf(table)
    .filter(({ optional }) => !optional)
    .map(({ name, asJson }) => `'${name}', ${asJson ? `json(${asJson})` : name}`);
  // `||` gives null for a null column, and `concat` leaves nulls out.
  const whenSet = columnsOf(table)
    .filter(({ optional }) => optional)
    .map(({ name, asJson }) => `',"${name}":' || ${asJson ?? `nullif(json_quote(${name}), 'null')`}`);
  const object = `json_object(${always.join(', ')})`;
  return whenSet.length ? `concat(rtrim(${object}, '}'), ${whenSet.join(', ')}, '}')` : object;
});

/** Those that may be null come last, so that most rows are short. */
const storedFields = memoized((table: Table) =>
  [...columnsOf(table)].sort((a, b) => Number(a.nullable) - Number(b.nullable)).map(({ name }) => name),
);

export function columnNames(table: Table): string[] {
  return table === 'transactions' ? ['searchText', ...storedFields(table)] : storedFields(table);
}

function valueIn(record: object, name: string): unknown {
  return (record as Record<string, unknown>)[name] ?? null;
}

/** The record's values in the order of `columnNames`, without the nulls at the end. */
export function columnValues<Name extends Table>(table: Name, record: RecordOf<Name>): unknown[] {
  const values: unknown[] = table === 'transactions' ? [searchTextOf(record as EntryRecord)] : [];
  for (const name of storedFields(table)) values.push(valueIn(record, name));
  while (values.at(-1) === null) values.pop();
  return values;
}

/** Whether the two would be stored alike. */
export function sameValues<Name extends Table>(table: Name, a: RecordOf<Name>, b: RecordOf<Name>): boolean {
  return columnsOf(table).every(({ name }) => {
    const [one, other] = [valueIn(a, name), valueIn(b, name)];
    return one === other || JSON.stringify(one) === JSON.stringify(other);
  });
}
