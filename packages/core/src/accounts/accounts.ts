import sql from 'sql-template-tag';
import type * as z from 'zod';
import type { Scope } from '../db/scope';
import { anyRow, markDeleted, requireRecord, saveRecords, selectRecords } from '../db/store';
import { requirePartner } from '../household/household';
import type { Minor } from '../money/minor';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import { accountRecord, type AccountRecord } from '../records/schemas';
import { Refusal } from '../refusal';

export type AccountKind = AccountRecord['kind'];

export const accountDraft = accountRecord
  .pick({ kind: true, openingDate: true, owner: true, archived: true })
  .extend({ name: field.typedName, openingBalance: field.belowCeiling(field.signedAmount) });
export type AccountDraft = z.input<typeof accountDraft>;

export function isDebtKind(kind: AccountKind): boolean {
  return kind === 'credit_card' || kind === 'loan';
}

/** Debt is stored negative whichever sign it came with, so that one balance formula serves every kind. */
export function storedOpening({ kind, openingBalance }: Pick<AccountRecord, 'kind' | 'openingBalance'>): Minor {
  return isDebtKind(kind) ? 0 - Math.abs(openingBalance) : openingBalance;
}

function storedAccounts({ db }: Scope): Promise<AccountRecord[]> {
  return selectRecords(db, 'accounts', sql`WHERE deletedAt IS NULL ORDER BY seq`);
}

export function liveAccounts(scope: Scope): Promise<readonly AccountRecord[]> {
  return scope.shared(storedAccounts);
}

export async function saveAccount(scope: Scope, draft: AccountDraft, id?: Id): Promise<Id> {
  const details = field.parsed(accountDraft, draft);
  await requirePartner(scope, details.owner, 'owner');
  const base = id ? await requireRecord(scope.db, 'accounts', id) : { id: scope.newId(), createdAt: scope.now };
  await saveRecords(scope.db, 'accounts', [
    { ...base, ...details, openingBalance: storedOpening(details), updatedAt: scope.now },
  ]);
  return base.id;
}

export async function setAccountArchived({ db, now }: Scope, id: Id, archived: boolean): Promise<void> {
  await saveRecords(db, 'accounts', [{ ...(await requireRecord(db, 'accounts', id)), archived, updatedAt: now }]);
}

export function accountIsInUse({ db }: Scope, id: Id): Promise<boolean> {
  return anyRow(
    db,
    sql`SELECT 1 FROM recurring WHERE deletedAt IS NULL AND ${id} IN (accountId, toAccountId)`,
    sql`SELECT 1 FROM transactions WHERE ${id} IN (accountId, toAccountId)`,
  );
}

export async function removeAccount(scope: Scope, id: Id): Promise<void> {
  if (await accountIsInUse(scope, id)) throw new Refusal('accountInUse');
  await markDeleted(scope.db, 'accounts', id, scope.now);
}
