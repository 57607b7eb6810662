import type { Day } from '../dates/day';
import type { ListTable, SingleTable } from '../db/store';
import type { RecordOf, Table } from '../records/schemas';

export const FILE_FORMAT = 'household-plan';
export const FILE_VERSION = 1;
export const LARGEST_FILE_MB = 150;

/** Rows to a statement. Larger chunks outgrow the processor's cache, and smaller ones cost more calls. */
export const CHUNK_ROWS = 500;

/** Each report of progress redraws a screen, so there are no more than this. */
const MOST_REPORTS = 25;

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
  let [done, told] = [0, 0];
  return async (rows) => {
    done += rows;
    const share = Math.min(1, Math.floor((done * MOST_REPORTS) / total) / MOST_REPORTS);
    if (share > told) await onProgress?.((told = share));
  };
}
