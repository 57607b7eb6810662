// What a person does with one occurrence.
import sql from 'sql-template-tag';
import * as z from 'zod';
import { compareDays, daysFrom, earlierDay, FIRST_DAY, plusDays, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { anyRow, findRecord, requireRecord, saveRecords, selectRecords } from '../db/store';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import type { EntryRecord } from '../records/schemas';
import { Refusal } from '../refusal';
import type { EntryDraft } from '../transactions/entries';
import { folded } from '../transactions/folding';
import { entryTypeOf, horizonOf, movementOf, occurrenceOf, type Occurrence, type OccurrenceKey } from './occurrences';
import { isNominalDate, priceOn, shiftedDate, type OccurrenceChange } from './series';

export interface SettledOccurrence extends Occurrence {
  /** The transaction that records it. */
  entry: EntryRecord | null;
}

export async function findOccurrence(
  scope: Scope,
  { recurringId, occurrenceDate }: OccurrenceKey,
): Promise<SettledOccurrence | null> {
  const item = await findRecord(scope.db, 'recurring', recurringId);
  const [entry = null] = await selectRecords(
    scope.db,
    'transactions',
    sql`WHERE status = 'active' AND recurringId = ${recurringId} AND occurrenceDate = ${occurrenceDate}`,
  );
  if (!item || !(entry || isNominalDate(item, occurrenceDate))) return null;
  return { ...occurrenceOf(item, occurrenceDate, entry !== null, scope.today), entry };
}

export async function requireUnrecorded(scope: Scope, key: OccurrenceKey): Promise<Occurrence> {
  const occurrence = await findOccurrence(scope, key);
  if (!occurrence) throw new Refusal('notAnOccurrence');
  if (occurrence.entry) throw new Refusal('alreadyRecorded');
  return occurrence;
}

/** What "Record now" starts from: dated when it fell due, or today when that is still ahead. */
export function draftFor(occurrence: Occurrence, today: Day): EntryDraft {
  const { name, categoryId, partner } = occurrence.item;
  return {
    ...movementOf(occurrence),
    date: earlierDay(occurrence.due, today),
    categoryId,
    payee: name,
    note: null,
    partner,
  };
}

/** A link to a deleted item can't be undone from any screen, so it doesn't hold the entry. */
const UNLINKED = sql`(recurringId IS NULL OR recurringId IN (SELECT id FROM recurring WHERE deletedAt IS NOT NULL))`;

export async function linkEntry(scope: Scope, key: OccurrenceKey, entryId: Id): Promise<void> {
  await requireUnrecorded(scope, key);
  const entry = await requireRecord(scope.db, 'transactions', entryId);
  if (entry.status !== 'active') throw new Refusal('notActive');
  if (!(await anyRow(scope.db, sql`SELECT 1 FROM transactions WHERE id = ${entryId} AND ${UNLINKED}`)))
    throw new Refusal('alreadyLinked');
  await scope.db.all(
    sql`UPDATE transactions SET recurringId = ${key.recurringId}, occurrenceDate = ${key.occurrenceDate} WHERE id = ${entryId}`,
  );
}

/** The entry stays, and the occurrence is open again. */
export async function unlinkOccurrence({ db }: Scope, { recurringId, occurrenceDate }: OccurrenceKey): Promise<void> {
  await db.all(sql`
    UPDATE transactions SET recurringId = NULL, occurrenceDate = NULL
    WHERE status = 'active' AND recurringId = ${recurringId} AND occurrenceDate = ${occurrenceDate}`);
}

export interface LinkCandidate {
  entry: EntryRecord;
  likely: boolean;
}

export const LINK_REACH_DAYS = 31;
const MOST_CANDIDATES = 40;
const LIKELY_SCORE = 4;

/** One or two letters turn up inside too many words to mean anything. */
function mentions(text: string, part: string): boolean {
  return part.length > 2 ? text.includes(part) : text.split(/\s+/).includes(part);
}

function resemblance(entry: EntryRecord, { item, amount }: Occurrence): number {
  const [payee, name] = [folded(entry.payee ?? ''), folded(item.name)];
  return (
    4 * Number(payee !== '' && (mentions(payee, name) || mentions(name, payee))) +
    2 * Number(entry.amount === amount) +
    Number(Math.abs(entry.amount - amount) * 10 <= amount) +
    2 *
      Number(
        item.toAccountId
          ? entry.toAccountId === item.toAccountId
          : item.categoryId !== null && entry.categoryId === item.categoryId,
      ) +
    Number(entry.accountId === item.accountId)
  );
}

/** Unlinked entries of the same type near the due date, likely matches first. */
export async function linkCandidates(scope: Scope, key: OccurrenceKey): Promise<LinkCandidate[]> {
  const occurrence = await findOccurrence(scope, key);
  if (!occurrence) return [];
  const { due, item } = occurrence;
  const nearby = await selectRecords(
    scope.db,
    'transactions',
    sql`
    INDEXED BY transactions_feed
    WHERE status = 'active' AND date BETWEEN ${plusDays(due, -LINK_REACH_DAYS)} AND ${plusDays(due, LINK_REACH_DAYS)}
      AND type = ${entryTypeOf(item)} AND ${UNLINKED}`,
  );
  return nearby
    .map((entry) => ({ entry, score: resemblance(entry, occurrence), distance: Math.abs(daysFrom(due, entry.date)) }))
    .sort((a, b) => b.score - a.score || a.distance - b.distance)
    .slice(0, MOST_CANDIDATES)
    .map(({ entry, score }) => ({ entry, likely: score >= LIKELY_SCORE }));
}

async function changeOccurrence(
  scope: Scope,
  { item, nominal }: Occurrence,
  patch: Omit<OccurrenceChange, 'date'>,
): Promise<void> {
  const known = item.exceptions ?? [];
  const change = { ...known.find(({ date }) => date === nominal), date: nominal, ...patch };
  const exceptions = known.filter(({ date }) => date !== nominal);
  if (change.skipped || change.movedTo || typeof change.amount === 'number') exceptions.push(change);
  exceptions.sort((a, b) => compareDays(a.date, b.date));
  await saveRecords(scope.db, 'recurring', [{ ...item, exceptions: exceptions.length ? exceptions : null }]);
}

export async function setSkipped(scope: Scope, key: OccurrenceKey, skipped: boolean): Promise<void> {
  await changeOccurrence(scope, await requireUnrecorded(scope, key), { skipped: skipped || undefined });
}

export const adjustmentDraft = z.object({ due: field.day, amount: field.typedAmount });
export type AdjustmentDraft = z.input<typeof adjustmentDraft>;

/** Changes the date or amount of this occurrence alone. Null puts back the item's own. */
export async function adjustOccurrence(scope: Scope, key: OccurrenceKey, draft: AdjustmentDraft | null): Promise<void> {
  const occurrence = await requireUnrecorded(scope, key);
  const { item, nominal } = occurrence;
  const usual = { due: shiftedDate(item, nominal), amount: priceOn(item, nominal) };
  const { due, amount } = draft ? field.parsed(adjustmentDraft, draft) : usual;
  // It would leave the review without having been recorded or skipped.
  if (due !== usual.due) {
    if (due < (item.trackFrom ?? FIRST_DAY)) throw new Refusal('beforeTracking', { at: 'due' });
    if (due > horizonOf(scope.today)) throw new Refusal('beyondHorizon', { at: 'due' });
  }
  await changeOccurrence(scope, occurrence, {
    movedTo: due === usual.due ? undefined : due,
    amount: amount === usual.amount ? undefined : amount,
  });
}
