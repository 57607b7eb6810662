import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { selectRecords } from '../db/store';
import { allCategories, UNCATEGORIZED } from '../plan/categories';
import type { Id } from '../records/fields';
import { ENTRY_TYPES, type EntryRecord, type Partner } from '../records/schemas';
import type { EntryType } from './entries';
import { folded } from './folding';

/** The entries behind a figure of the plan. */
export type PlanFigure = 'income' | 'refunds' | 'spending' | 'debtPayments';

export interface FeedFilter {
  text?: string;
  accountId?: Id;
  partner?: Partner;
  /** A category's id, or `UNCATEGORIZED`. */
  categoryId?: Id;
  type?: EntryType;
  figure?: PlanFigure;
  from?: Day;
  to?: Day;
  /** Voided entries in place of active ones. */
  voided?: boolean;
}

export interface FeedPage {
  entries: EntryRecord[];
  /** Pass as `after` for the next page. */
  next: Id | null;
}

const PAGE_SIZE = 50;
const MOST_SEARCH_WORDS = 12;

const IS_REFUND = sql`(type = 'income' AND coalesce(categoryId IN (SELECT id FROM categories WHERE kind = 'expense'), false))`;

export const FIGURE_CONDITIONS: Record<PlanFigure, Sql> = {
  refunds: IS_REFUND,
  income: sql`(type = 'income' AND NOT ${IS_REFUND})`,
  spending: sql`(type = 'expense' OR ${IS_REFUND})`,
  debtPayments: sql`(type = 'transfer' AND +toAccountId IN (SELECT id FROM accounts WHERE kind IN ('credit_card', 'loan')))`,
};

/** Every word must occur in the payee, the note or the category's name. */
async function searchConditions(scope: Scope, text: string): Promise<Sql[]> {
  const words = folded(text).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const categories = words.length ? await allCategories(scope) : [];
  return words.map((word) => {
    const named = categories.filter((category) => folded(category.name).includes(word)).map((category) => category.id);
    const inText = sql`instr(searchText, ${word}) > 0`;
    return named.length ? sql`(${inText} OR categoryId IN (${join(named)}))` : inText;
  });
}

function filterConditions({ partner, categoryId, type, figure, from, to }: FeedFilter): Sql[] {
  const uncategorized = sql`(categoryId IS NULL AND type <> 'transfer')`;
  return [
    partner && sql`partner = ${partner}`,
    categoryId && (categoryId === UNCATEGORIZED ? uncategorized : sql`categoryId = ${categoryId}`),
    type && sql`type = ${type}`,
    figure && FIGURE_CONDITIONS[figure],
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
  ].filter((condition): condition is Sql => Boolean(condition));
}

/** Newest first. Paging goes by position, so a deep page costs what the first does. */
export async function feedPage(scope: Scope, filter: FeedFilter, after: Id | null = null): Promise<FeedPage> {
  const conditions = [
    raw(filter.voided ? `status <> 'active' AND status = 'voided'` : `status = 'active'`),
    ...filterConditions(filter),
    ...(await searchConditions(scope, filter.text ?? '')),
  ];
  if (after) conditions.push(sql`(date, seq) < (SELECT date, seq FROM transactions WHERE id = ${after})`);
  const newest = sql`ORDER BY date DESC, seq DESC LIMIT ${PAGE_SIZE + 1}`;
  const candidates = walksFor(filter).map(
    ({ index, only }) => sql`
    SELECT * FROM (
      SELECT seq FROM transactions INDEXED BY ${raw(filter.voided ? 'transactions_retired' : index)}
      WHERE ${join([...only, ...conditions], ' AND ')} ${newest})`,
  );
  const found = await selectRecords(
    scope.db,
    'transactions',
    sql`WHERE seq IN (${join(candidates, ' UNION ALL ')}) ${newest}`,
  );
  const entries = found.slice(0, PAGE_SIZE);
  return { entries, next: found.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
}

/** The index ranges that hold the entries in date order, so that reading each one stops at a full page. */
function walksFor({ accountId }: FeedFilter): { index: string; only: Sql[] }[] {
  if (!accountId) return [{ index: 'transactions_feed', only: [] }];
  return [
    ...ENTRY_TYPES.map((type) => ({
      index: 'transactions_account',
      only: [sql`accountId = ${accountId} AND type = ${type}`],
    })),
    { index: 'transactions_received', only: [sql`toAccountId = ${accountId} AND type = 'transfer'`] },
  ];
}
