import sql from 'sql-template-tag';
import { liveAccounts } from '../accounts/accounts';
import type { Scope } from '../db/scope';
import { selectRecords } from '../db/store';
import { findHousehold, usualPartner } from '../household/household';
import type { Id } from '../records/fields';
import type { EntryRecord } from '../records/schemas';
import type { EntryType } from './entries';
import { folded } from './folding';

export interface PayeeSuggestion {
  payee: string;
  categoryId: Id | null;
}

const RECENT_ENTRIES = 100;
const MOST_SUGGESTIONS = 6;

/** Recent payees that hold the typed text, each with the category it was last given. */
export async function suggestPayees({ db }: Scope, type: EntryType, typed: string): Promise<PayeeSuggestion[]> {
  const text = folded(typed.trim());
  const recent = await db.all<PayeeSuggestion>(sql`
    SELECT payee, (SELECT id FROM categories WHERE id = categoryId AND NOT archived) AS categoryId
    FROM transactions INDEXED BY transactions_feed
    WHERE status = 'active' AND instr(searchText, ${text}) > 0 AND type = ${type} AND payee <> ''
    ORDER BY date DESC, seq DESC LIMIT ${RECENT_ENTRIES}`);
  const latest = new Map<string, PayeeSuggestion>();
  for (const suggestion of recent) {
    const key = folded(suggestion.payee);
    if (key.includes(text) && !latest.has(key)) latest.set(key, suggestion);
  }
  return [...latest.values()].slice(0, MOST_SUGGESTIONS);
}

export type EntryHabits = Pick<EntryRecord, 'accountId' | 'partner'>;

/** The account and partner that a new entry starts with: those of the last one typed in. */
export async function entryHabits(scope: Scope): Promise<EntryHabits> {
  const [last] = await selectRecords(
    scope.db,
    'transactions',
    sql`WHERE supersedesId IS NULL ORDER BY seq DESC LIMIT 1`,
  );
  const open = (await liveAccounts(scope)).filter((account) => !account.archived);
  const account =
    open.find(({ id }) => id === last?.accountId) ?? open.find(({ kind }) => kind === 'checking') ?? open[0];
  return { accountId: account?.id ?? '', partner: last?.partner ?? usualPartner(await findHousehold(scope)) };
}
