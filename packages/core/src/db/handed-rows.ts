import sql, { raw, type Sql } from 'sql-template-tag';

/** A `SELECT` of any number of rows from JavaScript, handed over as one JSON value. A short row ends in nulls. */
export function handedRows(columns: readonly string[], rows: readonly unknown[][]): Sql {
  const cells = columns.map((name, position) => `iif(size > ${position}, cells ->> '$[${position}]', NULL) AS ${name}`);
  // Each OFFSET keeps SQLite from merging two queries, which would parse each row again for every column.
  return sql`
    SELECT ${raw(cells.join(', '))} FROM (
      SELECT cells, json_array_length(cells) AS size
      FROM (SELECT jsonb(value) AS cells FROM json_each(${JSON.stringify(rows)}) LIMIT -1 OFFSET 0) LIMIT -1 OFFSET 0)`;
}
