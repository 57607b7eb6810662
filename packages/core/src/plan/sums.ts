// The sums that every figure of the plan is made from.
import sql, { empty, type Sql } from 'sql-template-tag';
import type { DaySpan } from '../dates/day';
import type { Scope } from '../db/scope';
import type { Minor } from '../money/minor';
import type { Id } from '../records/fields';
import type { Partner } from '../records/schemas';
import { FIGURE_CONDITIONS } from '../transactions/feed';

/** By category id. */
export async function plannedIn({ db }: Scope, { start, end }: DaySpan): Promise<Map<Id, Minor>> {
  const rows = await db.all<{ categoryId: Id; planned: Minor }>(sql`
    SELECT categoryId, sum(plannedAmount) AS planned FROM allocations
    WHERE cycleStart BETWEEN ${start} AND ${end} AND categoryId IN (SELECT id FROM categories WHERE kind = 'expense')
    GROUP BY categoryId`);
  return new Map(rows.map((row) => [row.categoryId, row.planned]));
}

export interface SpendingSum {
  categoryId: Id | null;
  partner: Partner;
  spent: Minor;
  refunded: Minor;
}

export function spendingIn({ db }: Scope, { start, end }: DaySpan, onlyCategoryId?: Id | null): Promise<SpendingSum[]> {
  return db.all(sql`
    SELECT categoryId, partner, sum(amount * (type = 'expense')) AS spent, sum(amount * (type = 'income')) AS refunded
    FROM transactions INDEXED BY transactions_feed
    WHERE status = 'active' AND date BETWEEN ${start} AND ${end} AND ${FIGURE_CONDITIONS.spending}
      ${onlyCategoryId === undefined ? empty : sql`AND categoryId IS ${onlyCategoryId}`}
    GROUP BY categoryId, partner`);
}

/** Planned − spent + refunded for each category, over its own span. */
export async function leftOver(
  { db }: Scope,
  spans: readonly (DaySpan & { categoryId: Id })[],
): Promise<Map<Id, Minor>> {
  if (spans.length === 0) return new Map();
  const total = (type: string): Sql => sql`(
    SELECT coalesce(sum(amount), 0) FROM transactions
    WHERE status = 'active' AND categoryId = span.id AND type = ${type} AND date BETWEEN span.first AND span.last)`;
  const rows = await db.all<{ id: Id; amount: Minor }>(sql`
    WITH span AS MATERIALIZED (
      SELECT value ->> 'categoryId' AS id, value ->> 'start' AS first, value ->> 'end' AS last
      FROM json_each(${JSON.stringify(spans)}))
    SELECT id, ${total('income')} - ${total('expense')} + (
      SELECT coalesce(sum(plannedAmount), 0) FROM allocations
      WHERE categoryId = span.id AND cycleStart BETWEEN span.first AND span.last) AS amount
    FROM span`);
  return new Map(rows.map((row) => [row.id, row.amount]));
}
