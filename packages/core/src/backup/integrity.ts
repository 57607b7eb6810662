// The checks on a file that span records.
import { sumOf } from '../collections';
import { isSingleTable, type ListTable } from '../db/store';
import type { VersionedTable } from '../db/versions';
import { exceededLimit, LIFETIME_LIMITS, type Usage } from '../limits/limits';
import type { Id } from '../records/fields';
import { TABLES, type RecordOf } from '../records/schemas';
import { timesPerYear } from '../recurring/series';
import { Refusal } from '../refusal';
import { transferProblem } from '../transactions/entries';
import { recordsOf, type PlanFile } from './format';

const LIST_TABLES = TABLES.filter((table): table is ListTable => !isSingleTable(table));

const REFERENCES: { [Name in ListTable]?: { [Field in keyof RecordOf<Name>]?: ListTable } } = {
  transactions: {
    accountId: 'accounts',
    toAccountId: 'accounts',
    categoryId: 'categories',
    supersedesId: 'transactions',
    recurringId: 'recurring',
  },
  receiptLines: { transactionId: 'transactions' },
  allocations: { categoryId: 'categories' },
  goals: { linkedAccountId: 'accounts' },
  goalEntries: { goalId: 'goals', supersedesId: 'goalEntries' },
  milestones: { goalId: 'goals' },
  recurring: { accountId: 'accounts', categoryId: 'categories', toAccountId: 'accounts' },
};

/** Each id's place in its list. */
type Positions = Map<Id, number>;

function positionsOf(file: PlanFile, table: ListTable): Positions {
  const positions: Positions = new Map();
  recordsOf(file, table).forEach(({ id }, row) => {
    if (positions.set(id, row).size <= row) throw new Refusal('duplicateId', { at: `${table}[${row}].id`, value: id });
  });
  return positions;
}

function checkReferences(file: PlanFile, table: ListTable, positions: Record<ListTable, Positions>): void {
  const references = Object.entries(REFERENCES[table] ?? {}) as [string, ListTable][];
  recordsOf(file, table).forEach((record, row) => {
    for (const [name, target] of references) {
      const id = (record as Record<string, unknown>)[name];
      if (typeof id === 'string' && !positions[target].has(id))
        throw new Refusal('brokenReference', { at: `${table}[${row}].${name}`, value: id });
    }
  });
}

function checkChains(file: PlanFile, table: VersionedTable, positions: Positions): void {
  const records = recordsOf(file, table);
  const at = (row: number, name: string): { at: string } => ({ at: `${table}[${row}].${name}` });
  const correctionOf = new Map<number, number>();
  records.forEach(({ supersedesId }, row) => {
    const original = supersedesId === null ? undefined : positions.get(supersedesId);
    if (original === undefined) return;
    if (correctionOf.has(original)) throw new Refusal('chainBranches', at(row, 'supersedesId'));
    correctionOf.set(original, row);
  });

  // With no branches, a correction that no original leads to is in a loop.
  const unreached = new Set(correctionOf.values());
  for (const original of correctionOf.keys()) {
    if (records[original]?.supersedesId !== null) continue;
    for (let row = correctionOf.get(original); row !== undefined; row = correctionOf.get(row)) unreached.delete(row);
  }
  for (const row of unreached) throw new Refusal('chainLoops', at(row, 'supersedesId'));

  const goalOf = (row: number): Id | undefined => (table === 'goalEntries' ? file.goalEntries[row]?.goalId : undefined);
  for (const [original, row] of correctionOf) {
    if (records[original]?.status === 'active') throw new Refusal('activeSuperseded', at(original, 'status'));
    if (goalOf(original) !== goalOf(row))
      throw new Refusal('brokenReference', { ...at(row, 'supersedesId'), value: records[original]?.id });
  }
}

function checkTransfers({ transactions, recurring }: PlanFile): void {
  transactions.forEach((entry, row) => {
    const problem = transferProblem(entry);
    if (problem) throw new Refusal(problem, { at: `transactions[${row}].toAccountId` });
  });
  const row = recurring.findIndex((item) => item.toAccountId === item.accountId);
  if (row >= 0) throw new Refusal('sameAccount', { at: `recurring[${row}].toAccountId` });
}

function checkSequences({ payCycle, milestones }: PlanFile): void {
  const unordered = (payCycle.earlier ?? []).findIndex(
    ({ until }, row, rules) => until <= (rules[row - 1]?.until ?? ''),
  );
  if (unordered >= 0) throw new Refusal('rulesOutOfOrder', { at: `payCycle.earlier[${unordered}].until` });
  const seen = new Set<string>();
  milestones.forEach(({ goalId, percent }, row) => {
    if (seen.add(`${percent} ${goalId}`).size <= row)
      throw new Refusal('duplicateMilestone', { at: `milestones[${row}].percent` });
  });
}

/** Any figure is a sum of some of these amounts, so it is exact while all of them together are. */
function checkTotals(file: PlanFile): void {
  let total = 0;
  const add = <Name extends ListTable>(table: Name, name: string, amountOf: (record: RecordOf<Name>) => number): void =>
    recordsOf(file, table).forEach((record, row) => {
      total += Math.abs(amountOf(record));
      if (total > Number.MAX_SAFE_INTEGER) throw new Refusal('totalsTooLarge', { at: `${table}[${row}].${name}` });
    });
  add('accounts', 'openingBalance', (account) => account.openingBalance);
  add('transactions', 'amount', (entry) => entry.amount);
  add('receiptLines', 'amount', (line) => line.amount);
  add('allocations', 'plannedAmount', (allocation) => allocation.plannedAmount);
  add('goals', 'targetAmount', (goal) => goal.targetAmount);
  add('goalEntries', 'amount', (entry) => entry.amount);
  add('recurring', 'amount', ({ amount, frequency, earlierAmounts, exceptions }) => {
    const highest = (earlierAmounts ?? []).reduce((most, earlier) => Math.max(most, earlier.amount), amount);
    return highest * (timesPerYear(frequency) + 1) + sumOf(exceptions ?? [], (exception) => exception.amount ?? 0);
  });
}

export function usageOf({ accounts, transactions, goals, recurring }: PlanFile): Usage {
  const live = (records: readonly { deletedAt?: string | null }[]): number =>
    records.filter(({ deletedAt }) => !deletedAt).length;
  return {
    accounts: live(accounts),
    transactions: transactions.filter(({ status }) => status === 'active').length,
    goals: live(goals),
    recurring: live(recurring),
  };
}

export function checkIntegrity(file: PlanFile): void {
  const exceeded = exceededLimit(usageOf(file), LIFETIME_LIMITS);
  if (exceeded) throw new Refusal('overLifetimeLimit', { at: exceeded, value: LIFETIME_LIMITS[exceeded] });
  const positions = Object.fromEntries(LIST_TABLES.map((table) => [table, positionsOf(file, table)])) as Record<
    ListTable,
    Positions
  >;
  for (const table of LIST_TABLES) checkReferences(file, table, positions);
  checkChains(file, 'transactions', positions.transactions);
  checkChains(file, 'goalEntries', positions.goalEntries);
  checkTransfers(file);
  checkSequences(file);
  checkTotals(file);
}
