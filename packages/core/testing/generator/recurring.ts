import {
  entryTypeOf,
  laterDay,
  nominalDates,
  occurrenceOf,
  plusDays,
  spanLength,
  type RecurringRecord,
} from '../../src';
import { ITEMS, nth } from './catalog';
import type { EntrySketch } from './entries';
import { near, PARTNER_MIX, type Setting } from './setting';

const RECENT_DAYS = 10;

export function recurringItems({ dice, life, accounts, spending, earning }: Setting, count: number): RecurringRecord[] {
  const checking = accounts.filter(({ kind }) => kind === 'checking');
  const cards = accounts.filter(({ kind }) => kind === 'credit_card');
  const partWay = (share: number) => plusDays(life.start, Math.floor(spanLength(life) * share));
  return Array.from({ length: count }, (_, n) => {
    const { item, named } = nth(ITEMS, n);
    // The first round of items is plain and runs throughout, so that even the small household has each kind.
    const varies = n >= ITEMS.length;
    const startDate = dice.dayIn({ start: life.start, end: varies ? partWay(0.75) : plusDays(life.start, 13) });
    const amount = near(dice, item.usual / 100) * 100;
    return {
      id: dice.uuid(),
      name: named(item.name),
      kind: item.kind,
      amount,
      frequency: item.frequency,
      startDate,
      endDate: varies && dice.chance(0.04) ? dice.dayIn({ start: partWay(0.8), end: life.end }) : null,
      accountId: dice.favorite(checking).id,
      categoryId: [...spending, ...earning].find(({ name }) => name === item.category)?.record.id ?? null,
      partner: dice.pick(PARTNER_MIX),
      active: !varies || dice.chance(0.97),
      trackFrom: startDate,
      ...(item.category === null && { toAccountId: dice.favorite(cards).id }),
      ...(item.kind === 'income' && { weekendShift: 'before' as const }),
      ...(varies && item.frequency === 'monthly' && dice.chance(0.1) && { endOfMonth: true }),
      ...(n % 4 === 1 && { remindDaysBefore: 3 }),
      ...(n % 4 === 2 && { earlierAmounts: [{ until: partWay(0.8), amount: amount - 100 }] }),
    };
  });
}

/** Records most past occurrences and skips a few, on the item itself. The rest, nearly all recent, stay overdue. */
export function settleOccurrences({ dice, life }: Setting, item: RecurringRecord): EntrySketch[] {
  const recent = plusDays(life.end, -RECENT_DAYS);
  return nominalDates(item, life).flatMap((nominal) => {
    const { due, amount } = occurrenceOf(item, nominal, false, life.end);
    if (due >= life.end || dice.chance(due >= recent ? 0.3 : 0.001)) return [];
    if (dice.chance(0.02)) {
      (item.exceptions ??= []).push({ date: nominal, skipped: true });
      return [];
    }
    return {
      type: entryTypeOf(item),
      amount,
      date: laterDay(due, life.start),
      accountId: item.accountId,
      toAccountId: item.toAccountId ?? null,
      categoryId: item.categoryId,
      payee: item.name,
      note: null,
      partner: item.partner,
      recurringId: item.id,
      occurrenceDate: nominal,
    };
  });
}
