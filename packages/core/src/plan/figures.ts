import { groupedBy, sumOf } from '../collections';
import { plusDays, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { scaled, type Minor } from '../money/minor';
import type { Id } from '../records/fields';
import { PARTNERS, type CategoryRecord, type Partner, type PayCycleRecord } from '../records/schemas';
import { isSpending, openOccurrences, type Occurrence } from '../recurring/occurrences';
import { allCategories, UNCATEGORIZED } from './categories';
import { cycleAfter, cycleBefore, cycleOn, positionIn, type Cycle, type CyclePosition } from './cycles';
import { currentPayCycle } from './pay-cycle';
import { leftOver, NO_SUMS, sumsIn, type CategorySums } from './sums';

/** The figures that are added up from records. The others follow from them. */
const SUMMED = ['planned', 'spent', 'refunded', 'carried', 'billsDue'] as const;
type Sums = Record<(typeof SUMMED)[number], Minor>;
export type PlanFigures = Sums & Record<'remaining' | 'afterBills', Minor>;

/** `unplanned` is spending with nothing set aside for it. */
export type Standing = 'within' | 'near' | 'over' | 'unplanned';

export interface Gauged extends PlanFigures {
  standing: Standing;
  /** Planned plus carried. */
  available: Minor;
  /** For drawing a bar: the parts of what is available that are used, and that bills will use. Together at most 1. */
  usedShare: number;
  billsShare: number;
}

export interface CategoryLine extends Gauged {
  /** The category's id, or `UNCATEGORIZED`. */
  id: Id;
  category: CategoryRecord | null;
  byPartner: PartnerSpending[];
}

export interface PartnerSpending {
  partner: Partner;
  spent: Minor;
}

export interface CycleFigures extends CyclePosition {
  cycle: Cycle;
  previous: Cycle;
  next: Cycle;
  totals: Gauged;
  /** Remaining over the days left, rounded down. Null once the cycle is over. */
  perDay: Minor | null;
  /** Every category with a figure, so the lines add up to the totals. */
  lines: CategoryLine[];
  byPartner: PartnerSpending[];
  /** Open occurrences of every kind that are due in the cycle. */
  open: Occurrence[];
}

const NEAR_PERCENT = 85;

function standingOf(available: Minor, used: Minor, planned: Minor): Standing {
  if (used > available) return available === 0 && planned === 0 ? 'unplanned' : 'over';
  return available > 0 && used >= scaled(available, NEAR_PERCENT, 100, 'up') ? 'near' : 'within';
}

function gauged({ planned, carried, spent, refunded, billsDue }: Sums): Gauged {
  const available = planned + carried;
  const used = spent - refunded;
  const remaining = available - used;
  const shareOf = (amount: Minor): number =>
    available > 0 ? Math.min(1, Math.max(0, amount / available)) : Number(amount > available);
  const usedShare = shareOf(used);
  return {
    planned,
    spent,
    refunded,
    carried,
    remaining,
    billsDue,
    afterBills: remaining - billsDue,
    available,
    standing: standingOf(available, used, planned),
    usedShare,
    billsShare: shareOf(used + billsDue) - usedShare,
  };
}

function byPartner(sums: readonly CategorySums[]): PartnerSpending[] {
  return PARTNERS.map((partner, at) => ({
    partner,
    spent: sumOf(sums, (sum) => sum.spentBy[at] ?? 0),
  })).filter(({ spent }) => spent > 0);
}

function carriedInto(
  scope: Scope,
  payCycle: PayCycleRecord,
  cycle: Cycle,
  categories: readonly CategoryRecord[],
): Promise<Map<Id, Minor>> {
  const spans = categories.flatMap(({ id, kind, carryFrom }) => {
    if (!carryFrom || kind !== 'expense') return [];
    const first = cycleAfter(payCycle, cycleOn(payCycle, plusDays(carryFrom, -1)));
    return [{ categoryId: id, start: first.start, end: plusDays(cycle.start, -1) }];
  });
  return leftOver(scope, spans);
}

/** The figures of the cycle that holds `day`. */
export async function cycleFigures(scope: Scope, day: Day = scope.today): Promise<CycleFigures> {
  const payCycle = await currentPayCycle(scope);
  const cycle = cycleOn(payCycle, day);
  const categories = await allCategories(scope);
  const carriedBy = await carriedInto(scope, payCycle, cycle, categories);
  const sumsBy = await sumsIn(scope, cycle);
  const open = await openOccurrences(scope, cycle);
  const billsBy = groupedBy(open.filter(isSpending), ({ item }) => item.categoryId);

  const lines = [...categories, null]
    .map((category): CategoryLine => {
      const categoryId = category?.id ?? null;
      const sums = sumsBy.get(categoryId) ?? NO_SUMS;
      const { planned, spent, refunded } = sums;
      const carried = category ? (carriedBy.get(category.id) ?? 0) : 0;
      const billsDue = sumOf(billsBy.get(categoryId) ?? [], (bill) => bill.amount);
      return Object.assign(gauged({ planned, spent, refunded, carried, billsDue }), {
        id: categoryId ?? UNCATEGORIZED,
        category,
        byPartner: byPartner([sums]),
      });
    })
    .filter((line) => SUMMED.some((name) => line[name] !== 0));

  const totals = gauged(Object.fromEntries(SUMMED.map((name) => [name, sumOf(lines, (line) => line[name])])) as Sums);
  const position = positionIn(cycle, scope.today);
  return {
    ...position,
    cycle,
    previous: cycleBefore(payCycle, cycle),
    next: cycleAfter(payCycle, cycle),
    totals,
    perDay: position.daysLeft ? scaled(Math.max(0, totals.remaining), 1, position.daysLeft, 'down') : null,
    lines,
    byPartner: byPartner([...sumsBy.values()]),
    open,
  };
}

/** With no day, the current cycle's figures, which most screens of the plan share. */
export function figuresOn(scope: Scope, day?: Day): Promise<CycleFigures> {
  return day ? cycleFigures(scope, day) : scope.shared(cycleFigures);
}

export function emptyLine(category: CategoryRecord | null): CategoryLine {
  const zeros = Object.fromEntries(SUMMED.map((name) => [name, 0])) as Sums;
  return { id: category?.id ?? UNCATEGORIZED, category, byPartner: [], ...gauged(zeros) };
}

/** Planned categories, those with the least of their amount left first. */
export function closestToLimit(lines: readonly CategoryLine[], count: number): CategoryLine[] {
  const shareLeft = (line: CategoryLine): number => line.remaining / Math.max(line.available, 1);
  return lines
    .filter((line) => line.planned > 0 || line.carried !== 0)
    .sort((a, b) => shareLeft(a) - shareLeft(b))
    .slice(0, count);
}
