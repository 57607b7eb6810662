import type { Day } from '../dates/day';
import type { ListTable, SingleTable } from '../db/store';
import type { RecordOf, Table } from '../records/schemas';

export const FILE_FORMAT = 'household-plan';
export const FILE_VERSION = 1;
export const LARGEST_FILE_MB = 150;

/** Rows handled between two reports of progress. */
export const CHUNK_ROWS = 5000;

/** A file that has passed every check. */
export type PlanFile = { exportedAt: string | null } & { [Name in SingleTable]: RecordOf<Name> } & {
  [Name in ListTable]: RecordOf<Name>[];
};

/** Told the share done, from 0 to 1. Work waits on it, which gives a screen the chance to draw. */
export type Progress = (share: number) => void | Promise<void>;

export function exportFileName(today: Day): string {
  return `household-${today}.json`;
}

export function recordsOf<Name extends Table>(file: PlanFile, table: Name): RecordOf<Name>[] {
  const held = file[table];
  return (Array.isArray(held) ? held : [held]) as RecordOf<Name>[];
}

/** Turns counts of finished rows into shares of `total`. */
export function rowCounter(total: number, onProgress?: Progress): (rows: number) => Promise<void> {
  let done = 0;
  return async (rows) => {
    done += rows;
    if (rows > 0) await onProgress?.(Math.min(1, done / total));
  };
}
