import sql, { empty, type Sql } from 'sql-template-tag';
import { findBalancedAccount, type BalancedAccount } from '../accounts/balances';
import { groupedBy, sumOf } from '../collections';
import type { DaySpan } from '../dates/day';
import type { Scope } from '../db/scope';
import { selectRecords } from '../db/store';
import type { Minor } from '../money/minor';
import { cycleOn } from '../plan/cycles';
import { currentPayCycle } from '../plan/pay-cycle';
import type { Id } from '../records/fields';
import {
  MILESTONE_PERCENTS,
  PARTNERS,
  type GoalEntryRecord,
  type GoalRecord,
  type MilestoneRecord,
  type Partner,
} from '../records/schemas';
import { milestonesOf, SIGNED_SAVING } from './milestones';
import {
  deadlineOf,
  milestoneAmount,
  paceDate,
  progressOf,
  savingEffect,
  type Deadline,
  type GoalProgress,
  type MilestonePercent,
  type SavedPoint,
} from './progress';

export interface GoalStanding extends GoalProgress {
  goal: GoalRecord;
  /** Milestones that have fired, whatever is saved now. */
  reached: MilestonePercent[];
}

export async function goalStandings({ db }: Scope, narrowed: Sql = empty): Promise<GoalStanding[]> {
  const chosen = sql`WHERE deletedAt IS NULL ${narrowed} ORDER BY seq`;
  const goals = await selectRecords(db, 'goals', chosen);
  const sums = await db.all<{ total: Minor; reached: string }>(sql`
    SELECT (SELECT coalesce(sum(${SIGNED_SAVING}), 0) FROM goalEntries WHERE goalId = g.id AND status = 'active') AS total,
      (SELECT json_group_array(percent ORDER BY percent) FROM milestones WHERE goalId = g.id) AS reached
    FROM goals g ${chosen}`);
  return goals.map((goal, position) => ({
    goal,
    reached: JSON.parse(sums[position]?.reached ?? '[]') as MilestonePercent[],
    ...progressOf(sums[position]?.total ?? 0, goal.targetAmount),
  }));
}

export interface GoalMove {
  goalId: Id;
  name: string;
  contributed: Minor;
  withdrawn: Minor;
}

/** What went into and out of each goal in the span. */
export function goalMovesIn({ db }: Scope, { start, end }: DaySpan): Promise<GoalMove[]> {
  return db.all(sql`
    SELECT goalId, name, sum(amount * (kind = 'contribution')) AS contributed, sum(amount * (kind = 'withdrawal')) AS withdrawn
    FROM goals g CROSS JOIN goalEntries e ON goalId = g.id AND e.status = 'active' AND date BETWEEN ${start} AND ${end}
    WHERE deletedAt IS NULL GROUP BY g.seq`);
}

export interface GoalsOverview {
  standings: GoalStanding[];
  /** The three totals leave out archived goals. */
  totalSaved: Minor;
  totalTarget: Minor;
  /** Contributions less withdrawals. */
  savedThisCycle: Minor;
}

export async function goalsOverview(scope: Scope): Promise<GoalsOverview> {
  const standings = await goalStandings(scope);
  const counted = standings.filter(({ goal }) => goal.status !== 'archived');
  const countedIds = new Set(counted.map(({ goal }) => goal.id));
  const moves = await goalMovesIn(scope, cycleOn(await currentPayCycle(scope), scope.today));
  return {
    standings,
    totalSaved: sumOf(counted, ({ saved }) => saved),
    totalTarget: sumOf(counted, ({ goal }) => goal.targetAmount),
    savedThisCycle: sumOf(moves, (move) => (countedIds.has(move.goalId) ? move.contributed - move.withdrawn : 0)),
  };
}

export interface MilestoneStep {
  percent: MilestonePercent;
  /** What it takes against today's target. */
  amount: Minor;
  event: MilestoneRecord | null;
  /** It fired, and less than its amount is saved now. */
  fallenBelow: boolean;
}

export interface GoalStory extends GoalStanding {
  steps: MilestoneStep[];
  byPartner: { partner: Partner; contributed: Minor; withdrawn: Minor; net: Minor }[];
  /** The total at the end of each day that has an entry, oldest first. */
  history: SavedPoint[];
  /** The newest version of each entry, voided ones included, newest first. */
  entries: GoalEntryRecord[];
  /** Null without a target date, or once the goal is completed. */
  deadline: Deadline | null;
  paceDate: SavedPoint['date'] | null;
  /** `earmarked` is saved in all unarchived goals linked to the account; `shortfall` is how far that passes its balance. */
  linked: { account: BalancedAccount; earmarked: Minor; shortfall: Minor } | null;
}

async function linkedAccountOf(scope: Scope, { linkedAccountId }: GoalRecord): Promise<GoalStory['linked']> {
  const account = linkedAccountId ? await findBalancedAccount(scope, linkedAccountId) : null;
  if (!account) return null;
  const earmarked = sumOf(
    await goalStandings(scope, sql`AND linkedAccountId = ${account.id} AND status <> 'archived'`),
    ({ saved }) => saved,
  );
  return { account, earmarked, shortfall: earmarked > 0 ? Math.max(0, earmarked - account.balance) : 0 };
}

function partnerTotals(entries: readonly GoalEntryRecord[]): GoalStory['byPartner'] {
  return PARTNERS.map((partner) => {
    const total = (kind: GoalEntryRecord['kind']): Minor =>
      sumOf(entries, (entry) => (entry.partner === partner && entry.kind === kind ? entry.amount : 0));
    const [contributed, withdrawn] = [total('contribution'), total('withdrawal')];
    return { partner, contributed, withdrawn, net: contributed - withdrawn };
  }).filter(({ contributed, withdrawn }) => contributed + withdrawn > 0);
}

export async function goalStory(scope: Scope, id: Id): Promise<GoalStory | null> {
  const [standing] = await goalStandings(scope, sql`AND id = ${id}`);
  if (!standing) return null;
  const { goal, saved, left } = standing;
  const events = await milestonesOf(scope, id);
  const entries = await selectRecords(
    scope.db,
    'goalEntries',
    sql`WHERE goalId = ${id} AND status <> 'superseded' ORDER BY date DESC, seq DESC`,
  );
  const active = entries.filter(({ status }) => status === 'active').reverse();
  let total = 0;
  const history = [...groupedBy(active, ({ date }) => date)].map(([date, sameDay]) => ({
    date,
    saved: Math.max(0, (total += sumOf(sameDay, savingEffect))),
  }));
  const underWay = goal.status === 'active';

  return {
    ...standing,
    steps: MILESTONE_PERCENTS.map((percent) => {
      const [amount, event] = [
        milestoneAmount(goal.targetAmount, percent),
        events.find((one) => one.percent === percent) ?? null,
      ];
      return { percent, amount, event, fallenBelow: event !== null && saved < amount };
    }),
    byPartner: partnerTotals(active),
    history,
    entries,
    deadline:
      underWay && goal.targetDate ? deadlineOf(left, goal.targetDate, await currentPayCycle(scope), scope.today) : null,
    paceDate: underWay ? paceDate(history, left, scope.today) : null,
    linked: await linkedAccountOf(scope, goal),
  };
}
