import { indexedById, memoized, sumOf } from '../collections';
import { sameValues } from '../db/columns';
import { dropAll, schemaObjects } from '../db/catalog';
import type { Scope } from '../db/scope';
import { insertRecords, isSingleTable, type ListTable } from '../db/store';
import { findHousehold, noteLockSetting } from '../household/household';
import { countEntriesAnew } from '../limits/limits';
import { sumMonthsAnew } from '../plan/sums';
import { recurringRecord, TABLES, type RecordOf } from '../records/schemas';
import { eachStoredChunk } from './export';
import { CHUNK_ROWS, recordsOf, rowCounter, type PlanFile, type Progress } from './format';

/** Runs inside one transaction. */
export async function replacePlan(scope: Scope, file: PlanFile, onProgress?: Progress): Promise<void> {
  const { db } = scope;
  const locked = (await findHousehold(scope))?.lockEnabled ?? false;
  // Building an index or a sum once, after the rows, is faster than keeping it up row by row.
  const upkeep = await schemaObjects(db, 'index', 'trigger');
  await dropAll(db, upkeep);
  await db.exec(TABLES.map((table) => `DELETE FROM ${table}`).join('; '));

  // The indexes take about as long as the rows.
  const rows = sumOf(TABLES, (table) => recordsOf(file, table).length);
  const count = rowCounter(rows * 2, onProgress);
  for (const table of TABLES) {
    const records = recordsOf(file, table);
    for (let start = 0; start < records.length; start += CHUNK_ROWS) {
      const chunk = records.slice(start, start + CHUNK_ROWS);
      await insertRecords(db, table, chunk);
      await count(chunk.length);
    }
  }

  for (const { definition } of upkeep) {
    await db.exec(definition);
    await count(Math.ceil(rows / upkeep.length));
  }
  await sumMonthsAnew(scope);
  await countEntriesAnew(scope);
  await noteLockSetting(scope, locked);
}

export interface RestoreLoss {
  /** Records on this device that the file lacks, in all and by table. */
  missing: number;
  missingByTable: { table: ListTable; count: number }[];
  /** Records that the file holds in another state, such as an entry voided only here. */
  different: number;
}

/** What restoring the file would take from this device. */
export async function restoreLoss(scope: Scope, file: PlanFile, onProgress?: Progress): Promise<RestoreLoss> {
  const inFile = memoized((table: ListTable) => indexedById(recordsOf(file, table)));
  const missing = new Map<ListTable, number>();
  let different = 0;
  await eachStoredChunk(
    scope,
    (table, lines) => {
      if (isSingleTable(table)) return;
      for (const mine of JSON.parse(`[${lines}]`) as RecordOf<ListTable>[]) {
        const theirs = inFile(table).get(mine.id);
        if (!theirs) missing.set(table, (missing.get(table) ?? 0) + 1);
        else if (!sameRecord(table, mine, theirs)) different += 1;
      }
    },
    onProgress,
  );
  const missingByTable = [...missing].map(([table, count]) => ({ table, count }));
  return { missing: sumOf(missingByTable, ({ count }) => count), missingByTable, different };
}

/** A recurring item is parsed first, which puts the keys of its nested lists in the order that the file's have. */
function sameRecord(table: ListTable, mine: RecordOf<ListTable>, theirs: RecordOf<ListTable>): boolean {
  return sameValues(table, table === 'recurring' ? recurringRecord.parse(mine) : mine, theirs);
}
