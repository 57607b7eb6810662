// The sums that every figure of the plan is made from.
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { earlierDay, laterDay, monthAround, plusDays, type DaySpan } from '../dates/day';
import { handedRows } from '../db/handed-rows';
import type { Scope } from '../db/scope';
import type { Minor } from '../money/minor';
import type { Id } from '../records/fields';
import type { Partner } from '../records/schemas';

/** By category id. */
export async function plannedIn({ db }: Scope, { start, end }: DaySpan): Promise<Map<Id, Minor>> {
  const rows = await db.all<{ categoryId: Id; planned: Minor }>(sql`
    SELECT categoryId, sum(plannedAmount) AS planned
    FROM categories c CROSS JOIN allocations ON categoryId = c.id AND cycleStart BETWEEN ${start} AND ${end}
    WHERE kind = 'expense' GROUP BY c.seq`);
  return new Map(rows.map((row) => [row.categoryId, row.planned]));
}

/** For an import, which adds its rows without the triggers that keep these sums. */
export function sumMonthsAnew({ db }: Scope): Promise<void> {
  return db.exec(`
    DELETE FROM spendingMonths; DELETE FROM leftOverMonths;
    INSERT INTO spendingMonths
    SELECT category, month, partner, sum(spent), sum(received) FROM categoryFlows GROUP BY month, category, partner;
    INSERT INTO leftOverMonths SELECT category, month, sum(amount) FROM (
      SELECT category, month, received - spent AS amount FROM spendingMonths
      UNION ALL SELECT categoryId, substr(cycleStart, 1, 7), plannedAmount FROM allocations)
    GROUP BY category, month`);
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

export interface SpendingSum {
  categoryId: Id | null;
  partner: Partner;
  spent: Minor;
  refunded: Minor;
}

export async function spendingIn({ db }: Scope, span: DaySpan, onlyCategoryId?: Id | null): Promise<SpendingSum[]> {
  const { months, before, after } = rangesOf(span);
  const chosen =
    onlyCategoryId === undefined ? sql`SELECT id FROM categories UNION ALL SELECT ''` : sql`${onlyCategoryId ?? ''}`;
  const flows = (source: string, by: string, [first, last]: Range): Sql => sql`
    SELECT category, partner, spent, received FROM ${raw(source)}
    WHERE ${raw(by)} BETWEEN ${first} AND ${last} AND category IN (${chosen})`;
  const loose = [before, after].filter(([first, last]) => first <= last);
  const parts = [
    flows('spendingMonths', 'month', months),
    ...loose.map((days) => flows('categoryFlows', 'date', days)),
  ];
  const sums = await db.value<string>(sql`
    SELECT json_group_array(json_array(
      nullif(category, ''), partner, spent,
      iif(received > 0 AND (SELECT kind FROM categories WHERE id = category) = 'expense', received, 0)))
    FROM (
      SELECT category, partner, sum(spent) AS spent, sum(received) AS received
      FROM (${join(parts, ' UNION ALL ')}) GROUP BY category, partner)`);
  const rows = JSON.parse(sums) as [Id | null, Partner, Minor, Minor][];
  return rows.map(([categoryId, partner, spent, refunded]) => ({ categoryId, partner, spent, refunded }));
}

function sumWithin(amount: string, source: string, category: string, by: string, range: string): string {
  return `(
    SELECT coalesce(sum(${amount}), 0) FROM ${source}
    WHERE ${category} = span.id AND ${by} BETWEEN span.${range}First AND span.${range}Last)`;
}

const SPAN_COLUMNS = ['id', 'monthsFirst', 'monthsLast', 'beforeFirst', 'beforeLast', 'afterFirst', 'afterLast'];
const LEFT_OVER = raw(
  [
    sumWithin('amount', 'leftOverMonths', 'category', 'month', 'months'),
    ...['before', 'after'].flatMap((days) => [
      sumWithin('received - spent', 'categoryFlows', 'category', 'date', days),
      sumWithin('plannedAmount', 'allocations', 'categoryId', 'cycleStart', days),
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
