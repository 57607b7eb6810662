import sql, { raw, type Sql } from 'sql-template-tag';
import { memoized } from '../collections';

/** SQLite finds an element by stepping over those before it, so rows go in short runs. */
const RUN = 22;

/** Finding each row by its path is quicker than `json_each` over the rows, which turns each back into text. */
const rowPaths = memoized((count: number) =>
  JSON.stringify(Array.from({ length: count }, (_, row) => `$[${Math.floor(row / RUN)}][${row % RUN}]`)),
);

/** A `SELECT` of any number of rows from JavaScript, handed over as one JSON value. A short row ends in nulls. */
export function handedRows(columns: readonly string[], rows: readonly unknown[][]): Sql {
  const runs = Array.from({ length: Math.ceil(rows.length / RUN) }, (_, run) => rows.slice(run * RUN, (run + 1) * RUN));
  const shortest = rows.reduce((least, row) => Math.min(least, row.length), columns.length);
  const cells = columns.map((name, position) => {
    const cell = `cells ->> '$[${position}]'`;
    return `${position < shortest ? cell : `iif(size > ${position}, ${cell}, NULL)`} AS ${name}`;
  });
  // Each OFFSET keeps SQLite from merging two queries, which would find each row again for every column.
  return sql`
    SELECT ${raw(cells.join(', '))} FROM (
      SELECT cells, json_array_length(cells) AS size FROM (
        SELECT jsonb_extract(jsonb(${JSON.stringify(runs)}), value) AS cells
        FROM json_each(${rowPaths(rows.length)}) LIMIT -1 OFFSET 0)
      LIMIT -1 OFFSET 0)`;
}
