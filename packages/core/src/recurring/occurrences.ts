import sql from 'sql-template-tag';
import type { Movement } from '../accounts/balances';
import { groupedBy } from '../collections';
import {
  compareDays,
  earlierDay,
  FIRST_DAY,
  laterDay,
  plusDays,
  plusMonths,
  spanHolds,
  type Day,
  type DaySpan,
} from '../dates/day';
import type { Scope } from '../db/scope';
import { selectRecords } from '../db/store';
import type { Minor } from '../money/minor';
import type { Id } from '../records/fields';
import type { RecurringRecord } from '../records/schemas';
import { isNominalDate, nominalDates, priceOn, SHIFT_REACH, shiftedDate, type OccurrenceChange } from './series';

/** `upcoming` and `overdue` are the open states. `untracked` is before the item's `trackFrom`, or while it is paused. */
export type OccurrenceState = 'upcoming' | 'overdue' | 'recorded' | 'skipped' | 'untracked';

export interface Occurrence {
  item: RecurringRecord;
  /** With the item's id, this names the occurrence wherever it is moved. */
  nominal: Day;
  due: Day;
  amount: Minor;
  state: OccurrenceState;
  /** Its date or amount was changed on its own. */
  adjusted: boolean;
}

const HORIZON_MONTHS = 12;

export function horizonOf(today: Day): Day {
  return plusMonths(today, HORIZON_MONTHS);
}

export function isOpen({ state }: Occurrence): boolean {
  return state === 'upcoming' || state === 'overdue';
}

/** It belongs to its dates, whether or not it has been recorded. */
export function isScheduled({ state, item }: Occurrence): boolean {
  return state === 'untracked' ? item.active : state !== 'skipped';
}

export function entryTypeOf({ toAccountId, kind }: Pick<RecurringRecord, 'toAccountId' | 'kind'>): Movement['type'] {
  if (toAccountId) return 'transfer';
  return kind === 'income' ? 'income' : 'expense';
}

export function isSpending({ item }: Occurrence): boolean {
  return entryTypeOf(item) === 'expense';
}

export function isExpectedIncome({ item }: Occurrence): boolean {
  return entryTypeOf(item) === 'income';
}

export function movementOf({ item, amount }: Occurrence): Movement {
  return { type: entryTypeOf(item), amount, accountId: item.accountId, toAccountId: item.toAccountId ?? null };
}

function stateOf(item: RecurringRecord, due: Day, today: Day, change?: OccurrenceChange): OccurrenceState {
  if (change?.skipped) return 'skipped';
  if (!item.active || due < (item.trackFrom ?? FIRST_DAY)) return 'untracked';
  return due < today ? 'overdue' : 'upcoming';
}

export function occurrenceOf(item: RecurringRecord, nominal: Day, recorded: boolean, today: Day): Occurrence {
  const change = item.exceptions?.find(({ date }) => date === nominal);
  const due = change?.movedTo ?? shiftedDate(item, nominal);
  return {
    item,
    nominal,
    due,
    amount: change?.amount ?? priceOn(item, nominal),
    state: recorded ? 'recorded' : stateOf(item, due, today, change),
    adjusted: Boolean(change?.movedTo) || typeof change?.amount === 'number',
  };
}

function storedItems({ db }: Scope): Promise<RecurringRecord[]> {
  return selectRecords(db, 'recurring', sql`WHERE deletedAt IS NULL ORDER BY seq`);
}

export function liveItems(scope: Scope): Promise<readonly RecurringRecord[]> {
  return scope.shared(storedItems);
}

interface Search {
  item: RecurringRecord;
  /** Where due dates are wanted. */
  due: DaySpan;
  /** The nominal dates that can be due there, in order. */
  nominals: Day[];
  /** Where to look for recorded ones. */
  reach: DaySpan;
}

function searchFor(item: RecurringRecord, due: DaySpan): Search {
  const near = { start: plusDays(due.start, -SHIFT_REACH), end: plusDays(due.end, SHIFT_REACH) };
  const movedIn = (item.exceptions ?? [])
    .filter(
      ({ date, movedTo }) => movedTo && spanHolds(due, movedTo) && !spanHolds(near, date) && isNominalDate(item, date),
    )
    .map(({ date }) => date);
  const reach = { start: movedIn.reduce(earlierDay, near.start), end: movedIn.reduce(laterDay, near.end) };
  const nominals = nominalDates(item, near);
  return { item, due, reach, nominals: movedIn.length ? [...nominals, ...new Set(movedIn)].sort() : nominals };
}

/** For each search, the nominal dates that an active transaction records, in order. */
async function recordedDates({ db }: Scope, searches: readonly Search[]): Promise<Day[][]> {
  if (searches.length === 0) return [];
  const ranges = JSON.stringify(searches.map(({ item, reach }) => [item.id, reach.start, reach.end]));
  const lines = await db.value<string>(sql`
    SELECT group_concat(coalesce((
      SELECT group_concat(occurrenceDate) FROM (
        SELECT occurrenceDate FROM transactions
        WHERE status = 'active' AND recurringId = value ->> 0 AND occurrenceDate BETWEEN value ->> 1 AND value ->> 2
        ORDER BY occurrenceDate)
    ), ''), ';') FROM json_each(${ranges})`);
  return lines.split(';').map((line) => (line ? line.split(',') : []) as Day[]);
}

/** Both lists are in order, so one walk through them does, which is quicker than a set of years of dates. */
function unrecorded(nominals: readonly Day[], recorded: readonly Day[]): Day[] {
  let next = 0;
  return nominals.filter((nominal) => {
    while ((recorded[next] ?? nominal) < nominal) next++;
    return recorded[next] !== nominal;
  });
}

/** Grouping by day first leaves only the distinct days to sort. */
function inDueOrder(occurrences: Occurrence[]): Occurrence[] {
  return [...groupedBy(occurrences, ({ due }) => due)]
    .sort(([a], [b]) => compareDays(a, b))
    .flatMap(([, sameDay]) => sameDay);
}

/** Occurrences in every state that are due in the span, soonest first. */
export async function occurrencesIn(
  scope: Scope,
  span: DaySpan,
  items?: readonly RecurringRecord[],
): Promise<Occurrence[]> {
  const due = { start: span.start, end: earlierDay(span.end, horizonOf(scope.today)) };
  const searches = (items ?? (await liveItems(scope))).map((item) => searchFor(item, due));
  const recorded = await recordedDates(scope, searches);
  const found = searches.flatMap(({ item, nominals }, position) => {
    // A recorded date stays in view after the schedule has changed around it.
    const done = new Set(recorded[position]);
    return [...new Set([...nominals, ...done])].map((nominal) =>
      occurrenceOf(item, nominal, done.has(nominal), scope.today),
    );
  });
  return inDueOrder(found.filter((occurrence) => spanHolds(due, occurrence.due)));
}

/** Open occurrences due in the span, soonest first. With no start, every overdue one is included. */
export async function openOccurrences(scope: Scope, span: Partial<DaySpan> = {}): Promise<Occurrence[]> {
  const end = earlierDay(span.end ?? horizonOf(scope.today), horizonOf(scope.today));
  const searches = (await liveItems(scope))
    .filter((item) => item.active)
    .map((item) => searchFor(item, { start: laterDay(span.start ?? FIRST_DAY, item.trackFrom ?? FIRST_DAY), end }))
    .filter(({ nominals }) => nominals.length > 0);
  const recorded = await recordedDates(scope, searches);
  const found = searches.flatMap(({ item, due, nominals }, position) =>
    unrecorded(nominals, recorded[position] ?? [])
      .map((nominal) => occurrenceOf(item, nominal, false, scope.today))
      .filter((occurrence) => isOpen(occurrence) && spanHolds(due, occurrence.due)),
  );
  return inDueOrder(found);
}

/** All of them, overdue ones first. Finding those takes every item's whole history, so the answer is shared. */
export function everyOpenOccurrence(scope: Scope): Promise<readonly Occurrence[]> {
  return scope.shared(openOccurrences);
}

/** The two fields by which a transaction records an occurrence. */
export interface OccurrenceKey {
  recurringId: Id;
  occurrenceDate: Day;
}

export function keyOf({ item, nominal }: Occurrence): OccurrenceKey {
  return { recurringId: item.id, occurrenceDate: nominal };
}
