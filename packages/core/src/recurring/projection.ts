import sql from 'sql-template-tag';
import { liveAccounts } from '../accounts/accounts';
import { countsInBalance, signedEffect, withBalances, type Movement } from '../accounts/balances';
import { daysFrom, daysOf, plusDays, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import type { Minor } from '../money/minor';
import { cycleOn } from '../plan/cycles';
import { currentPayCycle } from '../plan/pay-cycle';
import type { AccountRecord } from '../records/schemas';
import { movementOf, everyOpenOccurrence, type Occurrence } from './occurrences';

export type ProjectionReach = 'cycle' | 30 | 90;

export interface BalancePoint {
  date: Day;
  balance: Minor;
}

export interface AccountProjection {
  account: AccountRecord;
  /** The end-of-day balance for each day from today. */
  points: BalancePoint[];
  /** The earliest on a tie. */
  lowest: BalancePoint;
}

async function project(scope: Scope, end: Day): Promise<AccountProjection[]> {
  const { db, today } = scope;
  const days = daysOf({ start: today, end });
  const cash = (await liveAccounts(scope)).filter(({ kind }) => kind === 'checking' || kind === 'savings');
  const accounts = await withBalances(scope, cash, today);
  const ledgers = new Map(accounts.map((account) => [account.id, { account, changes: days.map(() => 0) }]));
  const post = (movement: Movement, date: Day, isEntry: boolean): void => {
    for (const id of new Set([movement.accountId, movement.toAccountId ?? movement.accountId])) {
      const ledger = ledgers.get(id);
      if (!ledger || (isEntry && !countsInBalance(ledger.account, date))) continue;
      const offset = Math.max(0, daysFrom(today, date));
      ledger.changes[offset] = (ledger.changes[offset] ?? 0) + signedEffect(movement, id);
    }
  };

  const later = await db.all<Movement & { date: Day }>(sql`
    SELECT type, amount, accountId, toAccountId, date FROM transactions
    WHERE status = 'active' AND date > ${today} AND date <= ${end}`);
  for (const entry of later) post(entry, entry.date, true);
  for (const occurrence of await everyOpenOccurrence(scope))
    if (occurrence.due <= end) post(movementOf(occurrence), occurrence.due, false);

  return [...ledgers.values()].map(({ account: { balance: opening, ...account }, changes }) => {
    let balance = opening;
    const points = days.map((date, offset) => ({ date, balance: (balance += changes[offset] ?? 0) }));
    return { account, points, lowest: points.reduce((low, point) => (point.balance < low.balance ? point : low)) };
  });
}

function projectGlance(scope: Scope): Promise<AccountProjection[]> {
  return project(scope, plusDays(scope.today, GLANCE_DAYS));
}

/** Each checking and savings account's balance, counting only entries and listed items. Overdue items count today. */
export async function projectBalances(scope: Scope, reach: ProjectionReach): Promise<AccountProjection[]> {
  if (reach === GLANCE_DAYS) return [...(await scope.shared(projectGlance))];
  const end = reach === 'cycle' ? cycleOn(await currentPayCycle(scope), scope.today).end : plusDays(scope.today, reach);
  return project(scope, end);
}

export interface UpcomingGlance {
  /** Overdue first. */
  next: Occurrence[];
  overdueCount: number;
  /** Open within `GLANCE_DAYS`, overdue ones included. */
  soon: Occurrence[];
  /** Accounts that go below zero within `GLANCE_DAYS`, the deepest first. */
  belowZero: Omit<AccountProjection, 'points'>[];
}

export const GLANCE_DAYS = 30;
const GLANCE_ROWS = 5;

/** What Home shows of the review. */
export async function upcomingGlance(scope: Scope): Promise<UpcomingGlance> {
  const end = plusDays(scope.today, GLANCE_DAYS);
  const open = await everyOpenOccurrence(scope);
  const soon = open.filter(({ due }) => due <= end);
  return {
    next: open.slice(0, GLANCE_ROWS),
    overdueCount: soon.filter(({ state }) => state === 'overdue').length,
    soon,
    belowZero: (await projectBalances(scope, GLANCE_DAYS))
      .filter(({ lowest }) => lowest.balance < 0)
      .map(({ account, lowest }) => ({ account, lowest }))
      .sort((a, b) => a.lowest.balance - b.lowest.balance),
  };
}
