import sql, { raw } from 'sql-template-tag';
import { sumOf } from '../collections';
import type { Scope } from '../db/scope';
import { isSingleTable, recordLines } from '../db/store';
import { TABLES, type Table } from '../records/schemas';
import { CHUNK_ROWS, FILE_FORMAT, FILE_VERSION, rowCounter, type Progress } from './format';

/** Hands over every stored record as JSON text, table by table, a chunk at a time. An empty table gives one empty chunk. */
export async function eachStoredChunk(
  { db }: Scope,
  take: (table: Table, lines: string) => void,
  onProgress?: Progress,
): Promise<void> {
  const extents = [];
  for (const table of TABLES)
    extents.push({ table, last: await db.value<number>(sql`SELECT coalesce(max(seq), 0) FROM ${raw(table)}`) });
  const count = rowCounter(
    sumOf(extents, ({ last }) => last),
    onProgress,
  );
  for (const { table, last } of extents) {
    for (let after = 0; after === 0 || after < last; after += CHUNK_ROWS) {
      take(
        table,
        await recordLines(db, table, sql`WHERE seq > ${after} AND seq <= ${after + CHUNK_ROWS} ORDER BY seq`),
      );
      await count(Math.min(CHUNK_ROWS, last - after));
    }
  }
}

/** The export file, in parts to be written one after another. */
export async function exportParts(scope: Scope, onProgress?: Progress): Promise<string[]> {
  const chunks = new Map<Table, string[]>(TABLES.map((table) => [table, []]));
  await eachStoredChunk(scope, (table, lines) => void (lines && chunks.get(table)?.push(lines)), onProgress);
  const tables = [...chunks].flatMap(([table, lines]) => {
    const body = lines.flatMap((chunk, position) => (position ? [',\n', chunk] : [chunk]));
    return isSingleTable(table) ? [`,\n"${table}":`, ...body] : [`,\n"${table}":[\n`, ...body, ']'];
  });
  return [`{"format":"${FILE_FORMAT}","schemaVersion":${FILE_VERSION},"exportedAt":"${scope.now}"`, ...tables, '}\n'];
}
