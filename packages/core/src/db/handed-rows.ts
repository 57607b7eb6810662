import sql, { raw, type Sql } from 'sql-template-tag';

/** A `SELECT` of any number of rows from JavaScript, handed over as one JSON value. */
export function handedRows(columns: readonly string[], rows: readonly unknown[][]): Sql {
  const cells = columns.map((name, position) => `cells ->> '$[${position}]' AS ${name}`);
  // The OFFSET keeps SQLite from merging the two queries, which would parse each row again for every column.
  return sql`
    SELECT ${raw(cells.join(', '))}
    FROM (SELECT jsonb(value) AS cells FROM json_each(${JSON.stringify(rows)}) LIMIT -1 OFFSET 0)`;
}
