import coerce from 'semver/functions/coerce';
import gt from 'semver/functions/gt';
import * as z from 'zod';
import { memoized, sumOf } from '../collections';
import type { Day } from '../dates/day';
import { isSingleTable } from '../db/store';
import { parsed, timestamp } from '../records/fields';
import { RECORD_SCHEMAS, TABLES, type Table } from '../records/schemas';
import { Refusal } from '../refusal';
import { checkIntegrity } from './integrity';
import {
  CHUNK_ROWS,
  FILE_FORMAT,
  FILE_VERSION,
  LARGEST_FILE_MB,
  rowCounter,
  type PlanFile,
  type Progress,
} from './format';
import { normalize } from './normalize';

const anyList = z.custom<unknown[]>(Array.isArray);

/** Where code can't be generated, zod hands the schema back as it is. */
const compiledSchema = memoized((table: Table) => z.compile(RECORD_SCHEMAS[table]));

/** Call it with a file's size before reading the file. */
export function checkFileSize(bytes: number): void {
  if (bytes > LARGEST_FILE_MB * 1_000_000) throw new Refusal('fileTooLarge', { value: LARGEST_FILE_MB });
}

/** Bytes in another encoding are refused, since reading on would garble people's names. */
export function planFileText(bytes: ArrayBuffer | Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Refusal('notJson', { value: (error as Error).message });
  }
}

function parseJson(text: string): unknown {
  try {
    // JSON.parse refuses a byte-order mark, which trimming takes off.
    return JSON.parse(text.trimStart());
  } catch (error) {
    throw new Refusal('notJson', { value: (error as Error).message });
  }
}

function checkedEnvelope(text: string): Record<string, unknown> {
  const envelope = parseJson(text) as Record<string, unknown> | null;
  if (envelope?.format !== FILE_FORMAT) throw new Refusal('wrongFormat');
  const version = parsed(z.number().min(1), envelope.schemaVersion, ['schemaVersion']);
  if (gt(coerce(version) ?? '0.0.0', `${FILE_VERSION}.0.0`) || version > Number.MAX_SAFE_INTEGER)
    throw new Refusal('newerFile', { value: version });
  return envelope;
}

/** Checks a whole file without touching the database, and refuses it at its first fault. */
export async function readPlanFile(text: string, today: Day, onProgress?: Progress): Promise<PlanFile> {
  checkFileSize(text.length);
  const envelope = checkedEnvelope(text);
  const count = rowCounter(
    sumOf(Object.values(envelope), (held) => (Array.isArray(held) ? held.length : 0)),
    onProgress,
  );
  const checked: Record<string, unknown> = { exportedAt: timestamp.safeParse(envelope.exportedAt).data ?? null };

  for (const table of TABLES) {
    const schema = compiledSchema(table);
    if (isSingleTable(table)) {
      checked[table] = parsed(schema, envelope[table], [table]);
      continue;
    }
    // Each row is replaced where it stands, so the file is never held twice.
    const rows = parsed(anyList, envelope[table], [table]);
    for (let start = 0; start < rows.length; start += CHUNK_ROWS) {
      const end = Math.min(rows.length, start + CHUNK_ROWS);
      for (let row = start; row < end; row++) rows[row] = parsed(schema, rows[row], [table, row]);
      await count(end - start);
    }
    checked[table] = rows;
  }

  const file = checked as PlanFile;
  checkIntegrity(file);
  normalize(file, today);
  return file;
}
