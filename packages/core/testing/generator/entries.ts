import { compareDays, type EntryRecord, type ReceiptLineRecord } from '../../src';
import { GOODS, NOTES } from './catalog';
import { near, noonOf, PARTNER_MIX, type Setting } from './setting';

export type EntrySketch = Omit<EntryRecord, 'id' | 'status' | 'supersedesId' | 'createdAt'>;

/** By position and not by chance, so that any 50 of them hold every kind. */
export function everydayEntry({ dice, life, accounts, spending, earning }: Setting, n: number): EntrySketch {
  const account = dice.favorite(accounts);
  const shared = {
    date: dice.dayIn(life),
    accountId: account.id,
    note: dice.chance(0.2) ? dice.pick(NOTES) : null,
    partner: dice.pick(PARTNER_MIX),
  };
  if (n % 16 === 0) {
    const toAccountId = dice.favorite(accounts.filter((other) => other !== account)).id;
    return { ...shared, type: 'transfer', amount: near(dice, 20000), toAccountId, categoryId: null, payee: null };
  }
  const [earns, refunds] = [n % 25 === 1, n % 50 === 2];
  const category = earns ? dice.pick(earning) : dice.chance(0.5) ? dice.favorite(spending) : dice.pick(spending);
  return {
    ...shared,
    type: earns || refunds ? 'income' : 'expense',
    amount: near(dice, category.usual),
    toAccountId: null,
    categoryId: n % 40 === 3 ? null : category.record.id,
    payee: dice.favorite(category.payees),
  };
}

/** Saves the entries in date order, some through a correction or with a receipt, with voided ones in between. */
export function ledgerOf(
  { dice }: Setting,
  sketches: EntrySketch[],
): { transactions: EntryRecord[]; receiptLines: ReceiptLineRecord[] } {
  const transactions: EntryRecord[] = [];
  const receiptLines: ReceiptLineRecord[] = [];
  const save = (sketch: EntrySketch, status: EntryRecord['status'], supersedesId: string | null = null): string => {
    const id = dice.uuid();
    transactions.push({ id, ...sketch, status, supersedesId, createdAt: noonOf(sketch.date) });
    return id;
  };

  let purchases = 0;
  [...sketches]
    .sort((a, b) => compareDays(a.date, b.date))
    .forEach((sketch, n) => {
      if (n % 67 === 5) save(sketch, 'voided');
      let earlier = n % 33 === 7 ? save({ ...sketch, amount: sketch.amount + 500 }, 'superseded') : null;
      if (n % 330 === 7) earlier = save({ ...sketch, amount: sketch.amount + 50 }, 'superseded', earlier);
      const transactionId = save(sketch, 'active', earlier);

      if (sketch.type !== 'expense' || sketch.recurringId || purchases++ % 30 !== 0) return;
      const lines = dice.between(2, 5);
      for (let position = 0; position < lines; position++) {
        const amount = Math.floor(sketch.amount / lines) + (position === 0 ? sketch.amount % lines : 0);
        receiptLines.push({ id: dice.uuid(), transactionId, description: dice.pick(GOODS), amount, position });
      }
    });
  return { transactions, receiptLines };
}
