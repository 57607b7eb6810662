import sql from 'sql-template-tag';
import * as z from 'zod';
import { groupedBy, indexedById } from '../collections';
import type { Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { saveRecords, selectRecords } from '../db/store';
import { AMOUNT_CEILING, type Minor } from '../money/minor';
import * as field from '../records/fields';
import type { AllocationRecord, CategoryRecord } from '../records/schemas';
import { Refusal } from '../refusal';
import { allCategories, isPlannable } from './categories';
import { cycleOn, type Cycle } from './cycles';
import { figuresOn, emptyLine, type CategoryLine } from './figures';
import { currentPayCycle } from './pay-cycle';
import { incomeOf } from './report';
import { sumsIn } from './sums';

/** A blank amount plans nothing. */
export const planDraft = z.object({
  amounts: z.array(
    z.object({
      categoryId: field.id,
      amount: field
        .belowCeiling(field.amountOrZero)
        .nullable()
        .transform((amount) => amount ?? 0),
    }),
  ),
});
export type PlanDraft = z.input<typeof planDraft>;

export const moveDraft = z
  .object({ fromCategoryId: field.id, toCategoryId: field.id, amount: field.typedAmount })
  .refine((move) => move.fromCategoryId !== move.toCategoryId, {
    path: ['toCategoryId'],
    ...field.says('sameCategory'),
  });
export type MoveDraft = z.input<typeof moveDraft>;

/** Sets what the listed categories have planned in the cycle that holds `day`. Others keep their amounts. */
export async function setPlannedAmounts(scope: Scope, day: Day, draft: PlanDraft): Promise<void> {
  const { amounts } = field.parsed(planDraft, draft);
  const { start, end } = cycleOn(await currentPayCycle(scope), day);
  const categories = indexedById(await allCategories(scope));
  const stored = groupedBy(
    await selectRecords(scope.db, 'allocations', sql`WHERE cycleStart BETWEEN ${start} AND ${end} ORDER BY seq`),
    (allocation) => allocation.categoryId,
  );

  const changed = [...new Map(amounts.map(({ categoryId, amount }) => [categoryId, amount]))].flatMap(
    ([categoryId, plannedAmount]): AllocationRecord[] => {
      if (categories.get(categoryId)?.kind !== 'expense') throw new Refusal('categoryNotExpense');
      // A change of rule can leave several allocations in one cycle. The first takes the whole amount.
      const [first, ...others] = stored.get(categoryId) ?? [];
      if (!first && plannedAmount === 0) return [];
      return [
        { id: first?.id ?? scope.newId(), cycleStart: start, categoryId, plannedAmount },
        ...others.map((other) => ({ ...other, plannedAmount: 0 })),
      ];
    },
  );
  await saveRecords(scope.db, 'allocations', changed);
}

export async function movePlanned(scope: Scope, day: Day, draft: MoveDraft): Promise<void> {
  const { fromCategoryId, toCategoryId, amount } = field.parsed(moveDraft, draft);
  const sums = await sumsIn(scope, cycleOn(await currentPayCycle(scope), day));
  const source = sums.get(fromCategoryId)?.planned ?? 0;
  if (amount > source) throw new Refusal('moveTooLarge', { at: 'amount', amount: source });
  const target = (sums.get(toCategoryId)?.planned ?? 0) + amount;
  if (target >= AMOUNT_CEILING) throw new Refusal('amountTooLarge', { at: 'amount' });
  await setPlannedAmounts(scope, day, {
    amounts: [
      { categoryId: fromCategoryId, amount: source - amount },
      { categoryId: toCategoryId, amount: target },
    ],
  });
}

export interface PlanWorksheet {
  cycle: Cycle;
  /** Received and still expected. */
  income: Minor;
  /** Every category that can be planned, and archived ones that still hold an amount. */
  rows: { category: CategoryRecord; now: CategoryLine; last: CategoryLine }[];
}

export async function planWorksheet(scope: Scope, day?: Day): Promise<PlanWorksheet> {
  const figures = await figuresOn(scope, day);
  const now = indexedById(figures.lines);
  const last = indexedById((await figuresOn(scope, figures.previous.start)).lines);
  const rows = (await allCategories(scope))
    .map((category) => ({
      category,
      now: now.get(category.id) ?? emptyLine(category),
      last: last.get(category.id) ?? emptyLine(category),
    }))
    .filter((row) => isPlannable(row.category) || row.now.planned > 0);
  return { cycle: figures.cycle, income: (await incomeOf(scope, figures)).total, rows };
}
