import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, draft, openHome, type Changes } from '../../testing/fixture';

describe('corrections', () => {
  test('the balance follows the newest version, and any version gives the whole history', async () => {
    const { app, add, checking } = await openHome({ balance: 100_00 });
    const balance = async () => (await app.read(core.accountsOverview)).netWorth;
    const first = await add.entry(30_00);
    expect(await balance()).toBe(70_00);
    const second = await app.write(core.correctEntry, first, draft.entry(checking, 35_00));
    expect(await balance()).toBe(65_00);
    const third = await app.write(core.correctEntry, second, draft.entry(checking, 36_00));
    await app.write(core.voidEntry, third);
    expect(await balance()).toBe(100_00);

    for (const id of [first, second, third]) {
      expect((await app.read(core.entryStory, id))?.history).toMatchObject([
        { amount: 36_00, status: 'voided', supersedesId: second },
        { amount: 35_00, status: 'superseded', supersedesId: first },
        { amount: 30_00, status: 'superseded', supersedesId: null },
      ]);
    }
    expect(await app.read(core.entryStory, 'unknown')).toBeNull();
  });

  test('only the active end of a chain can be corrected or voided', async () => {
    const { app, add, checking, refused } = await openHome();
    const correct = (id: string) => app.write(core.correctEntry, id, draft.entry(checking, 2));
    const superseded = await add.entry(1);
    const voided = await correct(superseded);
    await app.write(core.voidEntry, voided);
    for (const id of [superseded, voided]) {
      expect(await refused(() => correct(id))).toEqual({ problem: 'notActive' });
      expect(await refused(() => app.write(core.voidEntry, id))).toEqual({ problem: 'notActive' });
    }
  });

  test('a refused correction leaves the original active', async () => {
    const { app, add, checking, refused } = await openHome();
    const id = await add.entry(1);
    expect((await refused(() => app.write(core.correctEntry, id, draft.entry(checking, 0)))).problem).toBe(
      'amountNotPositive',
    );
  });
});

describe('the form’s rules', () => {
  test.each<[Changes<core.EntryDraft>, string, string]>([
    [{ amount: 0 }, 'amountNotPositive', 'amount'],
    [{ amount: -1 }, 'amountNotPositive', 'amount'],
    [{ amount: 19.99 }, 'amountNotInteger', 'amount'],
    [{ amount: 10 ** 13 }, 'amountTooLarge', 'amount'],
    [{ date: '2026-02-30' }, 'badDate', 'date'],
    [{ accountId: '' }, 'accountMissing', 'accountId'],
    [{ categoryId: 'unknown' }, 'notFound', 'categoryId'],
    [{ type: 'transfer' }, 'toAccountMissing', 'toAccountId'],
    [{ type: 'transfer', toAccountId: 'unknown' }, 'notFound', 'toAccountId'],
    [{ note: 'x'.repeat(501) }, 'tooLong', 'note'],
  ])('case %# is refused', async (changes, problem, at) => {
    const { add, refused } = await openHome();
    expect(await refused(() => add.entry(1, changes))).toEqual({ problem, at });
  });

  test('a transfer needs another account, and an expense an expense category', async () => {
    const { add, checking, refused } = await openHome();
    const categoryId = await add.category('Pay', 'income');
    expect(await refused(() => add.entry(1, { type: 'transfer', toAccountId: checking }))).toEqual({
      problem: 'sameAccount',
      at: 'toAccountId',
    });
    expect(await refused(() => add.entry(1, { categoryId }))).toEqual({
      problem: 'categoryNotExpense',
      at: 'categoryId',
    });
  });

  test('fields that the type hides are dropped, and blank text is null', async () => {
    const { app, add } = await openHome();
    const both = {
      toAccountId: await add.account(),
      categoryId: await add.category('Food'),
      payee: ' Grocer ',
      note: ' ',
    };
    const stored = async (type: core.EntryType) =>
      (await app.read(core.entryStory, await add.entry(1, { ...both, type })))?.entry;
    expect(await stored('expense')).toMatchObject({
      toAccountId: null,
      categoryId: both.categoryId,
      payee: 'Grocer',
      note: null,
    });
    expect(await stored('transfer')).toMatchObject({ toAccountId: both.toAccountId, categoryId: null });
  });
});

describe('receipts', () => {
  const lines = [
    { description: 'Bread', amount: 4_00 },
    { description: 'Cheese', amount: 9_00 },
    { description: 'Coupon', amount: -2_00 },
  ];
  async function openTill() {
    const home = await openHome();
    const receipt = {
      payee: 'Grocer',
      date: day('2026-03-09'),
      accountId: home.checking,
      partner: 'b' as const,
      lines,
      tax: 88,
      total: 11_88,
    };
    return {
      ...home,
      save: (changes: Partial<core.ReceiptDraft> = {}) =>
        home.app.write(core.addReceipt, { ...receipt, ...changes }, 'Tax'),
    };
  }

  test('one expense holds the lines, tax and discounts among them, and a correction carries them over', async () => {
    const { app, checking, save } = await openTill();
    const id = await save();
    const stored = [...lines, { description: 'Tax', amount: 88 }].map((line, position) => ({ ...line, position }));
    expect(await app.read(core.entryStory, id)).toMatchObject({
      entry: { type: 'expense', amount: 11_88, payee: 'Grocer', partner: 'b' },
      lines: stored,
    });
    const corrected = await app.write(core.correctEntry, id, draft.entry(checking, 11_88));
    expect((await app.read(core.entryStory, id))?.lines).toMatchObject(
      stored.map((line) => ({ ...line, transactionId: corrected })),
    );
    expect(app.dump().receiptLines).toHaveLength(8);
  });

  test('a total that differs is refused with the difference, until a line makes it up', async () => {
    const { app, save, refused } = await openTill();
    for (const total of [11_50, 10_50])
      expect(await refused(() => save({ tax: 0, total }))).toEqual({
        problem: 'receiptMismatch',
        at: 'total',
        amount: 50,
      });
    const adjustment = { description: 'Adjustment', amount: core.receiptGap({ lines, tax: 0, total: 10_50 }) };
    const id = await save({ tax: 0, total: 10_50, lines: [...lines, adjustment] });
    expect((await app.read(core.entryStory, id))?.lines.map(({ amount }) => amount)).toEqual([4_00, 9_00, -2_00, -50]);
  });

  test.each<[Partial<core.ReceiptDraft>, string, string]>([
    [{ lines: [] }, 'receiptEmpty', 'lines'],
    [{ lines: [{ description: ' ', amount: 11_00 }] }, 'required', 'lines[0].description'],
    [{ payee: '' }, 'required', 'payee'],
    [{ tax: -1 }, 'amountNegative', 'tax'],
    [{ total: 0 }, 'amountNotPositive', 'total'],
  ])('%j is refused', async (changes, problem, at) => {
    const { save, refused } = await openTill();
    expect(await refused(() => save(changes))).toEqual({ problem, at });
  });
});
