import sql from 'sql-template-tag';
import { isDebtKind, liveAccounts } from '../accounts/accounts';
import { indexedById, sumOf } from '../collections';
import type { Day, DaySpan } from '../dates/day';
import type { Scope } from '../db/scope';
import { findRecord, selectRecords } from '../db/store';
import { goalMovesIn, type GoalMove } from '../goals/overview';
import type { Minor } from '../money/minor';
import type { Id } from '../records/fields';
import type { EntryRecord } from '../records/schemas';
import { isExpectedIncome, isSpending, type Occurrence } from '../recurring/occurrences';
import { isRefund } from '../transactions/entries';
import { FIGURE_CONDITIONS, type PlanFigure } from '../transactions/feed';
import { allCategories, UNCATEGORIZED } from './categories';
import { cycleRun, type Cycle } from './cycles';
import { figuresOn, emptyLine, type CategoryLine, type CycleFigures } from './figures';
import { currentPayCycle } from './pay-cycle';
import { NO_SUMS, sumsIn } from './sums';

export interface CycleIncome {
  /** Oldest first. */
  entries: EntryRecord[];
  received: Minor;
  occurrences: Occurrence[];
  expected: Minor;
  total: Minor;
}

export interface CycleReport extends CycleFigures {
  income: CycleIncome;
  /** Income less planned; negative when the plan goes beyond income. */
  notYetPlanned: Minor;
  goalMoves: GoalMove[];
  debtPayments: { accountId: Id; paid: Minor; due: Minor }[];
}

function entriesBehind({ db }: Scope, figure: PlanFigure, { start, end }: DaySpan): Promise<EntryRecord[]> {
  return selectRecords(
    db,
    'transactions',
    sql`
    INDEXED BY transactions_feed
    WHERE status = 'active' AND date BETWEEN ${start} AND ${end} AND ${FIGURE_CONDITIONS[figure]} ORDER BY date, seq`,
  );
}

export async function incomeOf(scope: Scope, { cycle, open }: CycleFigures): Promise<CycleIncome> {
  const entries = await entriesBehind(scope, 'income', cycle);
  const categories = indexedById(await allCategories(scope));
  // What will be a refund once recorded is not income before then either.
  const occurrences = open
    .filter(isExpectedIncome)
    .filter(({ item }) => !isRefund({ type: 'income' }, categories.get(item.categoryId ?? UNCATEGORIZED)));
  const [received, expected] = [sumOf(entries, (entry) => entry.amount), sumOf(occurrences, (due) => due.amount)];
  return { entries, received, occurrences, expected, total: received + expected };
}

async function debtPaymentsOf(scope: Scope, { cycle, open }: CycleFigures): Promise<CycleReport['debtPayments']> {
  const entries = await entriesBehind(scope, 'debtPayments', cycle);
  const debts = (await liveAccounts(scope)).filter((account) => isDebtKind(account.kind));
  return debts
    .map(({ id }) => ({
      accountId: id,
      paid: sumOf(entries, (entry) => (entry.toAccountId === id ? entry.amount : 0)),
      due: sumOf(open, (due) => (due.item.toAccountId === id ? due.amount : 0)),
    }))
    .filter(({ paid, due }) => paid + due > 0);
}

/** Everything on the Plan tab. */
export async function cycleReport(scope: Scope, day?: Day): Promise<CycleReport> {
  const figures = await figuresOn(scope, day);
  const income = await incomeOf(scope, figures);
  return {
    ...figures,
    income,
    notYetPlanned: income.total - figures.totals.planned,
    goalMoves: await goalMovesIn(scope, figures.cycle),
    debtPayments: await debtPaymentsOf(scope, figures),
  };
}

export interface CategoryReport {
  figures: CycleFigures;
  line: CategoryLine;
  bills: Occurrence[];
  /** This cycle and the five before it, oldest first. */
  trend: { cycle: Cycle; planned: Minor; spent: Minor }[];
}

const TREND_CYCLES = 6;

export async function categoryReport(scope: Scope, id: Id, day?: Day): Promise<CategoryReport | null> {
  const category = id === UNCATEGORIZED ? null : await findRecord(scope.db, 'categories', id);
  if (category === undefined) return null;
  const categoryId = category?.id ?? null;
  const figures = await figuresOn(scope, day);
  const trend = [];
  for (const cycle of cycleRun(await currentPayCycle(scope), figures.cycle.start, TREND_CYCLES, 'back')) {
    const { planned, spent } = (await sumsIn(scope, cycle, categoryId)).get(categoryId) ?? NO_SUMS;
    trend.push({ cycle, planned, spent });
  }
  return {
    figures,
    line: figures.lines.find((line) => line.id === id) ?? emptyLine(category),
    bills: figures.open.filter((due) => isSpending(due) && due.item.categoryId === categoryId),
    trend,
  };
}
