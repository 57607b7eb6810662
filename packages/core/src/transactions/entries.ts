import sql from 'sql-template-tag';
import type * as z from 'zod';
import type { Scope } from '../db/scope';
import { insertRecords, requireRecord, selectRecords } from '../db/store';
import { retireVersion, versionChain } from '../db/versions';
import { requirePartner } from '../household/household';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import { entryRecord, type CategoryRecord, type EntryRecord, type ReceiptLineRecord } from '../records/schemas';
import { requireUnrecorded } from '../recurring/links';
import type { OccurrenceKey } from '../recurring/occurrences';
import { Refusal, type Problem } from '../refusal';

export type EntryType = EntryRecord['type'];

export function transferProblem(entry: Pick<EntryRecord, 'type' | 'accountId' | 'toAccountId'>): Problem | undefined {
  if (entry.type !== 'transfer') return undefined;
  if (!entry.toAccountId) return 'toAccountMissing';
  return entry.toAccountId === entry.accountId ? 'sameAccount' : undefined;
}

export const entryFields = entryRecord
  .pick({ type: true, date: true, toAccountId: true, categoryId: true, partner: true })
  .extend({
    amount: field.typedAmount,
    accountId: field.accountChoice,
    payee: field.typedText(field.LONGEST_PAYEE),
    note: field.typedText(field.LONGEST_NOTE),
  });

export const entryDraft = entryFields
  .superRefine((entry, context) => {
    const problem = transferProblem(entry);
    if (problem) context.addIssue({ code: 'custom', path: ['toAccountId'], message: problem });
  })
  .transform((entry) => (entry.type === 'transfer' ? { ...entry, categoryId: null } : { ...entry, toAccountId: null }));
export type EntryDraft = z.input<typeof entryDraft>;

/** Income in an expense category is a refund. */
export function isRefund(entry: Pick<EntryRecord, 'type'>, category: CategoryRecord | undefined): boolean {
  return entry.type === 'income' && category?.kind === 'expense';
}

export function categorySuits(type: EntryType, category: CategoryRecord): boolean {
  return type === 'income' || (type === 'expense' && category.kind === 'expense');
}

/** Checks what an entry, or the recurring item behind one, refers to. */
export async function requireReferences(
  scope: Scope,
  entry: Pick<EntryRecord, 'type' | 'accountId' | 'toAccountId' | 'categoryId' | 'partner'>,
): Promise<void> {
  await requireRecord(scope.db, 'accounts', entry.accountId, 'accountId');
  if (entry.toAccountId) await requireRecord(scope.db, 'accounts', entry.toAccountId, 'toAccountId');
  if (entry.categoryId) {
    const category = await requireRecord(scope.db, 'categories', entry.categoryId, 'categoryId');
    if (!categorySuits(entry.type, category)) throw new Refusal('categoryNotExpense', { at: 'categoryId' });
  }
  await requirePartner(scope, entry.partner);
}

async function insertEntry(
  scope: Scope,
  draft: EntryDraft,
  links: Pick<EntryRecord, 'supersedesId' | 'recurringId' | 'occurrenceDate'>,
): Promise<Id> {
  const details = field.parsed(entryDraft, draft);
  await requireReferences(scope, details);
  const id = scope.newId();
  await insertRecords(scope.db, 'transactions', [{ ...details, ...links, id, status: 'active', createdAt: scope.now }]);
  return id;
}

/** With `settles`, the entry records that occurrence of a recurring item. */
export async function addEntry(scope: Scope, draft: EntryDraft, settles?: OccurrenceKey): Promise<Id> {
  if (settles) await requireUnrecorded(scope, settles);
  return insertEntry(scope, draft, {
    supersedesId: null,
    recurringId: settles?.recurringId,
    occurrenceDate: settles?.occurrenceDate,
  });
}

export async function correctEntry(scope: Scope, id: Id, draft: EntryDraft): Promise<Id> {
  const { recurringId, occurrenceDate } = await retireVersion(scope.db, 'transactions', id, 'superseded');
  const correctionId = await insertEntry(scope, draft, { supersedesId: id, recurringId, occurrenceDate });
  await attachLines(scope, correctionId, await receiptLinesOf(scope, id));
  return correctionId;
}

export async function voidEntry({ db }: Scope, id: Id): Promise<void> {
  await retireVersion(db, 'transactions', id, 'voided');
}

export function attachLines(
  scope: Scope,
  transactionId: Id,
  lines: readonly Pick<ReceiptLineRecord, 'description' | 'amount'>[],
): Promise<void> {
  return insertRecords(
    scope.db,
    'receiptLines',
    lines.map(({ description, amount }, position) => ({
      id: scope.newId(),
      transactionId,
      description,
      amount,
      position,
    })),
  );
}

function receiptLinesOf({ db }: Scope, transactionId: Id): Promise<ReceiptLineRecord[]> {
  return selectRecords(db, 'receiptLines', sql`WHERE transactionId = ${transactionId} ORDER BY position, seq`);
}

export interface EntryStory {
  /** The newest version, whichever one was asked for. */
  entry: EntryRecord;
  history: EntryRecord[];
  lines: ReceiptLineRecord[];
  recurringName: string | null;
}

export async function entryStory(scope: Scope, id: Id): Promise<EntryStory | null> {
  const history = await versionChain(scope.db, 'transactions', id);
  const [entry] = history;
  if (!entry) return null;
  const name = await scope.db.value<string | undefined>(
    sql`SELECT name FROM recurring WHERE id = ${entry.recurringId ?? null}`,
  );
  return { entry, history, lines: await receiptLinesOf(scope, entry.id), recurringName: name ?? null };
}
