import sql from 'sql-template-tag';
import { groupedBy, sumOf } from '../collections';
import { compareDays, FIRST_DAY, LAST_DAY, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { findRecord, selectRecords } from '../db/store';
import { scaled, type Minor } from '../money/minor';
import type { Id } from '../records/fields';
import { PARTNERS, RECURRING_KINDS, type Partner, type RecurringRecord } from '../records/schemas';
import type { SettledOccurrence } from './links';
import { horizonOf, isOpen, liveItems, occurrencesIn, everyOpenOccurrence, type Occurrence } from './occurrences';
import { priceOn, timesPerYear } from './series';

export interface Equivalents {
  monthly: Minor;
  yearly: Minor;
}

export interface PriceChange {
  from: Day;
  before: Minor;
  after: Minor;
  /** Positive when it costs, or brings, more. */
  yearlyEffect: Minor;
}

export interface ItemSummary extends Equivalents {
  item: RecurringRecord;
  status: 'running' | 'paused' | 'ended';
  /** The price today. */
  price: Minor;
  /** The next open due date from today. */
  nextDue: Day | null;
  /** Newest first. */
  priceChanges: PriceChange[];
}

export interface ItemsOverview {
  /** Totals count running items only. */
  kinds: (Equivalents & { kind: RecurringRecord['kind']; items: ItemSummary[] })[];
  subscriptionsByPartner: (Equivalents & { partner: Partner })[];
}

function equivalents(yearly: Minor): Equivalents {
  return { yearly, monthly: scaled(yearly, 1, 12, 'nearest') };
}

function runningTotal(summaries: readonly ItemSummary[]): Equivalents {
  return equivalents(sumOf(summaries, ({ status, yearly }) => (status === 'running' ? yearly : 0)));
}

function summarize(item: RecurringRecord, next: Occurrence | undefined, today: Day): ItemSummary {
  const perYear = timesPerYear(item.frequency);
  const price = priceOn(item, today);
  const priceChanges = (item.earlierAmounts ?? [])
    .map(({ until, amount }) => ({ from: until, before: amount, after: priceOn(item, until) }))
    .map((change) => ({ ...change, yearlyEffect: (change.after - change.before) * perYear }))
    .reverse();
  const hasEnded = !next && item.endDate !== null && item.endDate <= today;
  const status = hasEnded ? 'ended' : item.active ? 'running' : 'paused';
  return { item, status, price, nextDue: next?.due ?? null, priceChanges, ...equivalents(price * perYear) };
}

export async function itemsOverview(scope: Scope): Promise<ItemsOverview> {
  const items = await liveItems(scope);
  const upcoming = (await everyOpenOccurrence(scope)).filter(({ state }) => state === 'upcoming');
  const ahead = groupedBy(upcoming, ({ item }) => item.id);
  const summaries = items
    .map((item) => summarize(item, ahead.get(item.id)?.[0], scope.today))
    .sort((a, b) => compareDays(a.nextDue ?? LAST_DAY, b.nextDue ?? LAST_DAY));
  const ofKind = groupedBy(summaries, ({ item }) => item.kind);
  const subscriptions = groupedBy(ofKind.get('subscription') ?? [], ({ item }) => item.partner);
  return {
    kinds: RECURRING_KINDS.map((kind) => ({
      kind,
      items: ofKind.get(kind) ?? [],
      ...runningTotal(ofKind.get(kind) ?? []),
    })),
    subscriptionsByPartner: PARTNERS.map((partner) => ({
      partner,
      ...runningTotal(subscriptions.get(partner) ?? []),
    })).filter(({ yearly }) => yearly > 0),
  };
}

export interface ItemStory extends ItemSummary {
  /** From today on and not yet recorded, soonest first, skipped ones included. */
  ahead: Occurrence[];
  /** Recorded, skipped and overdue ones, newest first. */
  past: SettledOccurrence[];
}

export async function itemStory(scope: Scope, id: Id): Promise<ItemStory | null> {
  const { db, today } = scope;
  const item = await findRecord(db, 'recurring', id);
  if (!item) return null;
  const entries = await selectRecords(
    db,
    'transactions',
    sql`WHERE status = 'active' AND recurringId = ${id} ORDER BY occurrenceDate`,
  );
  const entryOn = new Map(entries.map((entry) => [entry.occurrenceDate, entry]));
  const all = (await occurrencesIn(scope, { start: FIRST_DAY, end: horizonOf(today) }, [item])).filter(
    ({ state }) => state !== 'untracked',
  );
  const isPast = ({ due, state }: Occurrence): boolean => due < today || state === 'recorded';
  const ahead = all.filter((occurrence) => !isPast(occurrence));
  const past = all
    .filter(isPast)
    .map((occurrence) => ({ ...occurrence, entry: entryOn.get(occurrence.nominal) ?? null }));
  return { ...summarize(item, ahead.find(isOpen), today), ahead, past: past.reverse() };
}
