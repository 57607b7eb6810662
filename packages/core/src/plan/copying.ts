import sql, { join } from 'sql-template-tag';
import { sumOf } from '../collections';
import type { Day, DaySpan } from '../dates/day';
import type { Scope } from '../db/scope';
import type { Minor } from '../money/minor';
import type { CategoryRecord } from '../records/schemas';
import { isScheduled, isSpending, occurrencesIn, type Occurrence } from '../recurring/occurrences';
import type { PlanDraft } from './allocations';
import { allCategories, isPlannable } from './categories';
import { cycleOn, type Cycle } from './cycles';
import { currentPayCycle } from './pay-cycle';
import { sumsIn } from './sums';

/** `asItWas` repeats each amount. `billsSwapped` takes the source cycle's bills out and puts this cycle's in. */
export type CopyStyle = 'asItWas' | 'billsSwapped';

export interface CopyLine extends Record<CopyStyle, Minor> {
  category: CategoryRecord;
  billsThen: Minor;
  billsNow: Minor;
}

export interface CopyOffer {
  source: Cycle;
  lines: CopyLine[];
  totals: Record<CopyStyle, Minor>;
  /** Whether the two styles give different plans. */
  billsDiffer: boolean;
}

async function billsIn(scope: Scope, cycle: DaySpan): Promise<Occurrence[]> {
  return (await occurrencesIn(scope, cycle)).filter((bill) => isSpending(bill) && isScheduled(bill));
}

/** The last cycle before the one that holds `day` with an amount that can be copied. Null when there is none. */
export async function copyOffer(scope: Scope, day: Day = scope.today): Promise<CopyOffer | null> {
  const payCycle = await currentPayCycle(scope);
  const cycle = cycleOn(payCycle, day);
  const categories = (await allCategories(scope)).filter(isPlannable);
  if (categories.length === 0) return null;
  const lastPlanned = await scope.db.value<Day | null>(sql`
    SELECT max(cycleStart) FROM allocations
    WHERE cycleStart < ${cycle.start} AND plannedAmount > 0 AND +categoryId IN (${join(categories.map(({ id }) => id))})`);
  if (!lastPlanned) return null;

  const source = cycleOn(payCycle, lastPlanned);
  const sumsThen = await sumsIn(scope, source);
  const [then, now] = [await billsIn(scope, source), await billsIn(scope, cycle)];
  const lines = categories.map((category): CopyLine => {
    const totalOf = (bills: Occurrence[]): Minor =>
      sumOf(bills, (bill) => (bill.item.categoryId === category.id ? bill.amount : 0));
    const asItWas = sumsThen.get(category.id)?.planned ?? 0;
    const [billsThen, billsNow] = [totalOf(then), totalOf(now)];
    return { category, asItWas, billsThen, billsNow, billsSwapped: Math.max(0, asItWas - billsThen) + billsNow };
  });
  return {
    source,
    lines,
    totals: { asItWas: sumOf(lines, (line) => line.asItWas), billsSwapped: sumOf(lines, (line) => line.billsSwapped) },
    billsDiffer: lines.some((line) => line.asItWas !== line.billsSwapped),
  };
}

export function copiedPlan(offer: CopyOffer, style: CopyStyle): PlanDraft {
  return { amounts: offer.lines.map((line) => ({ categoryId: line.category.id, amount: line[style] })) };
}
