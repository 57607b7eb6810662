// Correction chains, which transactions and goal entries share.
import sql, { raw } from 'sql-template-tag';
import type { Id } from '../records/fields';
import type { RecordOf } from '../records/schemas';
import { Refusal } from '../refusal';
import type { Database } from './database';
import { requireRecord, selectRecords } from './store';

export type VersionedTable = 'transactions' | 'goalEntries';

/** Takes the active end of a chain out of the figures, and returns it as it was. */
export async function retireVersion<Name extends VersionedTable>(
  db: Database,
  table: Name,
  id: Id,
  status: 'superseded' | 'voided',
): Promise<RecordOf<Name>> {
  const record = await requireRecord(db, table, id);
  if (record.status !== 'active') throw new Refusal('notActive');
  await db.all(sql`UPDATE ${raw(table)} SET status = ${status} WHERE id = ${id}`);
  return record;
}

/** The whole chain that any one version belongs to, newest first. */
export async function versionChain<Name extends VersionedTable>(
  db: Database,
  table: Name,
  id: Id,
): Promise<RecordOf<Name>[]> {
  const name = raw(table);
  return selectRecords(
    db,
    table,
    sql`
    JOIN (
      WITH RECURSIVE
        older (link, age) AS (
          SELECT ${id}, 0 UNION ALL SELECT supersedesId, age + 1 FROM older JOIN ${name} ON id = link),
        newer (link, age) AS (
          SELECT ${id}, 0 UNION ALL SELECT id, age - 1 FROM newer JOIN ${name} ON supersedesId = link)
      SELECT * FROM older UNION SELECT * FROM newer
    ) ON id = link ORDER BY age`,
  );
}
