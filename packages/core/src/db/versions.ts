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
  const versions = await selectRecords(
    db,
    table,
    sql`
    WHERE id IN (
      WITH RECURSIVE
        older (link) AS (SELECT ${id} UNION ALL SELECT supersedesId FROM older CROSS JOIN ${name} ON id = link),
        newer (link) AS (SELECT ${id} UNION ALL SELECT id FROM newer CROSS JOIN ${name} ON supersedesId = link)
      SELECT link FROM older UNION ALL SELECT link FROM newer)`,
  );
  // An imported file may list a chain in any order, so the links decide.
  const correctionOf = new Map(versions.map((version) => [version.supersedesId, version]));
  const chain: RecordOf<Name>[] = [];
  for (let version = correctionOf.get(null); version; version = correctionOf.get(version.id)) chain.push(version);
  return chain.reverse();
}
