// The sums that every figure of the plan is made from.
import sql, { empty, raw } from 'sql-template-tag';
import { sumOf } from '../collections';
import { earlierDay, laterDay, monthAround, plusDays, type DaySpan } from '../dates/day';
import { handedRows } from '../db/handed-rows';
import type { Scope } from '../db/scope';
import type { Minor } from '../money/minor';
import type { Id } from '../records/fields';
import { PARTNERS } from '../records/schemas';

const ACTIVE_ENTRIES = `transactions INDEXED BY transactions_category WHERE status = 'active'`;
const NET_INFLOW = `CASE type WHEN 'income' THEN amount WHEN 'expense' THEN -amount ELSE 0 END`;

/** For an import, which adds its rows without the triggers that keep these sums. */
export function sumMonthsAnew({ db }: Scope): Promise<void> {
  // Stepping through the index from each month to the next spares sorting the entries.
  const entriesAfter = (day: string): string => `${ACTIVE_ENTRIES} AND categoryId = category AND date > ${day}`;
  return db.exec(`
    DELETE FROM leftOverMonths;
    WITH RECURSIVE months (category, month) AS (
      SELECT id, '' FROM categories
      UNION ALL SELECT category, (SELECT substr(min(date), 1, 7) FROM ${entriesAfter(`month || '-31'`)})
      FROM months WHERE month IS NOT NULL)
    INSERT INTO leftOverMonths SELECT category, substr(month, 1, 7), sum(amount) FROM (
      SELECT category, month, (SELECT sum(${NET_INFLOW}) FROM ${entriesAfter('month')} AND date <= month || '-31') AS amount
      FROM months WHERE month <> ''
      UNION ALL SELECT categoryId, cycleStart, plannedAmount FROM allocations)
    GROUP BY 1, 2`);
}

type Range = [first: string, last: string];

/** A span as its whole months, which are summed already, and the loose days either side. Any of them may be empty. */
function rangesOf({ start, end }: DaySpan): Record<'months' | 'before' | 'after', Range> {
  const first = plusDays(monthAround(plusDays(start, -1)).end, 1);
  const last = plusDays(monthAround(plusDays(end, 1)).start, -1);
  return {
    months: [first.slice(0, 7), last.slice(0, 7)],
    before: [start, earlierDay(end, plusDays(first, -1))],
    after: [laterDay(first, plusDays(last, 1)), end],
  };
}

export interface CategorySums {
  planned: Minor;
  spent: Minor;
  refunded: Minor;
  /** In the order of `PARTNERS`. */
  spentBy: Minor[];
}

export const NO_SUMS: CategorySums = { planned: 0, spent: 0, refunded: 0, spentBy: [] };

const SPENT_BY_PARTNER = PARTNERS.map(
  (partner) => `sum(amount) FILTER (WHERE partner = '${partner}' AND type = 'expense')`,
).join(', ');

/**
 * By category id, with null for entries that have none, or only for `onlyCategoryId`.
 * Each category is one range of an index, so nothing is sorted.
 */
export async function sumsIn(
  { db }: Scope,
  { start, end }: DaySpan,
  onlyCategoryId?: Id | null,
): Promise<Map<Id | null, CategorySums>> {
  const sums = await db.value<string>(sql`
    SELECT json_group_array(json((
      SELECT json_array(
        chosen,
        (SELECT sum(plannedAmount) FROM allocations
          WHERE kind = 'expense' AND categoryId = chosen AND cycleStart BETWEEN ${start} AND ${end}),
        sum(amount) FILTER (WHERE type = 'income' AND kind = 'expense'),
        ${raw(SPENT_BY_PARTNER)})
      FROM ${raw(ACTIVE_ENTRIES)} AND categoryId IS chosen AND date BETWEEN ${start} AND ${end})))
    FROM (SELECT id AS chosen, kind FROM categories UNION ALL SELECT NULL, NULL)
    ${onlyCategoryId === undefined ? empty : sql`WHERE chosen IS ${onlyCategoryId}`}`);
  return new Map(
    (JSON.parse(sums) as [Id | null, ...(Minor | null)[]][]).map(([categoryId, planned, refunded, ...byPartner]) => {
      const spentBy = byPartner.map((amount) => amount ?? 0);
      const spent = sumOf(spentBy, (amount) => amount);
      return [categoryId, { planned: planned ?? 0, spent, refunded: refunded ?? 0, spentBy }];
    }),
  );
}

/** The first comparison spares an empty range its search of the index. */
function sumWithin(amount: string, rows: string, by: string, range: string): string {
  const [first, last] = [`span.${range}First`, `span.${range}Last`];
  return `iif(${first} > ${last}, 0, (SELECT coalesce(sum(${amount}), 0) FROM ${rows} AND ${by} BETWEEN ${first} AND ${last}))`;
}

const SPAN_COLUMNS = ['id', 'monthsFirst', 'monthsLast', 'beforeFirst', 'beforeLast', 'afterFirst', 'afterLast'];
const LEFT_OVER = raw(
  [
    sumWithin('amount', 'leftOverMonths WHERE category = span.id', 'month', 'months'),
    ...['before', 'after'].flatMap((days) => [
      sumWithin(NET_INFLOW, `${ACTIVE_ENTRIES} AND categoryId = span.id`, 'date', days),
      sumWithin('plannedAmount', 'allocations WHERE categoryId = span.id', 'cycleStart', days),
    ]),
  ].join(' + '),
);

/** Planned − spent + refunded for each category, over its own span. */
export async function leftOver(
  { db }: Scope,
  spans: readonly (DaySpan & { categoryId: Id })[],
): Promise<Map<Id, Minor>> {
  if (spans.length === 0) return new Map();
  const ranges = spans.map((span) => {
    const { months, before, after } = rangesOf(span);
    return [span.categoryId, ...months, ...before, ...after];
  });
  // The OFFSET has each span's columns worked out once, and not for every entry that is compared with them.
  const rows = await db.all<{ id: Id; amount: Minor }>(
    sql`SELECT id, ${LEFT_OVER} AS amount FROM (${handedRows(SPAN_COLUMNS, ranges)} LIMIT -1 OFFSET 0) span`,
  );
  return new Map(rows.map((row) => [row.id, row.amount]));
}
