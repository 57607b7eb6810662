import sql, { type Sql } from 'sql-template-tag';
import { sumOf } from '../collections';
import { LAST_DAY, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { findRecord } from '../db/store';
import type { Minor } from '../money/minor';
import type { Id } from '../records/fields';
import { ACCOUNT_KINDS, type AccountRecord, type EntryRecord } from '../records/schemas';
import { isDebtKind, liveAccounts, type AccountKind } from './accounts';

export interface BalancedAccount extends AccountRecord {
  /** Signed: debt is negative. */
  balance: Minor;
}

export interface AccountsOverview {
  netWorth: Minor;
  assets: Minor;
  /** What is owed, as a positive figure. */
  liabilities: Minor;
  accounts: BalancedAccount[];
  groups: { kind: AccountKind; total: Minor; accounts: BalancedAccount[] }[];
}

/** The accounts with their balances, from entries dated up to `through`. */
export async function withBalances(
  { db }: Scope,
  accounts: readonly AccountRecord[],
  through: Day = LAST_DAY,
): Promise<BalancedAccount[]> {
  // One index range for each side and type leaves SQLite nothing to test row by row.
  const total = (side: Sql): Sql => sql`(
    SELECT coalesce(sum(amount), 0) FROM transactions
    WHERE status = 'active' AND ${side} AND date BETWEEN a.openingDate AND ${through})`;
  const balances = await db.all<{ balance: Minor }>(sql`
    SELECT openingBalance
      + ${total(sql`accountId = a.id AND type = 'income'`)}
      - ${total(sql`accountId = a.id AND type = 'expense'`)}
      - ${total(sql`accountId = a.id AND type = 'transfer'`)}
      + ${total(sql`toAccountId = a.id AND type = 'transfer'`)} AS balance
    FROM json_each(${JSON.stringify(accounts.map(({ id }) => id))}) chosen CROSS JOIN accounts a ON a.id = chosen.value
    ORDER BY chosen.key`);
  return accounts.map((account, position) => ({ ...account, balance: balances[position]?.balance ?? 0 }));
}

export async function findBalancedAccount(scope: Scope, id: Id): Promise<BalancedAccount | null> {
  const account = await findRecord(scope.db, 'accounts', id);
  return (await withBalances(scope, account ? [account] : []))[0] ?? null;
}

export async function accountsOverview(scope: Scope): Promise<AccountsOverview> {
  const accounts = await withBalances(scope, await liveAccounts(scope));
  const totalOf = (some: BalancedAccount[]): Minor => sumOf(some, (account) => account.balance);
  const netWorth = totalOf(accounts);
  // A card or loan paid past zero is an asset.
  const liabilities = 0 - totalOf(accounts.filter((account) => isDebtKind(account.kind) && account.balance < 0));
  const groups = ACCOUNT_KINDS.map((kind) => {
    const members = accounts
      .filter((account) => account.kind === kind)
      .sort((a, b) => Number(a.archived) - Number(b.archived));
    return { kind, total: totalOf(members), accounts: members };
  }).filter((group) => group.accounts.length > 0);
  return { netWorth, assets: netWorth + liabilities, liabilities, accounts, groups };
}

export type Movement = Pick<EntryRecord, 'type' | 'amount' | 'accountId' | 'toAccountId'>;

/** What a movement adds to one account, or with none given, to the account it is entered on. */
export function signedEffect({ type, amount, accountId, toAccountId }: Movement, onAccountId: Id = accountId): Minor {
  if (onAccountId === accountId) return type === 'income' ? amount : 0 - amount;
  return type === 'transfer' && onAccountId === toAccountId ? amount : 0;
}

/** The opening balance already holds whatever came before it. */
export function countsInBalance(account: AccountRecord, date: Day): boolean {
  return date >= account.openingDate;
}
