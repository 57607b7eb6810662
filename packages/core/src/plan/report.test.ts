import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, occurrenceKey, openHome } from '../../testing/fixture';

async function openPlan(planned = 100_00) {
  const home = await openHome();
  const food = await home.add.category('Food');
  await home.add.plan('2026-03-01', { [food]: planned });
  const line = async (date = '2026-03-10') => (await home.app.read(core.categoryReport, food, day(date)))?.line;
  return { ...home, food, line };
}

describe('a category’s figures', () => {
  test('count expenses and refunds in the cycle, with bills due beside them', async () => {
    const { app, add, food: categoryId, line } = await openPlan(400_00);
    for (const date of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'])
      await add.entry(60_00, { date, categoryId });
    await add.entry(20_00, { type: 'income', categoryId });
    await add.entry(999_00, { type: 'transfer', toAccountId: await add.account(), categoryId });
    const box = await add.item({ kind: 'subscription', amount: 50_00, categoryId });
    expect(await line()).toMatchObject({
      spent: 120_00,
      refunded: 20_00,
      remaining: 300_00,
      billsDue: 50_00,
      afterBills: 250_00,
      usedShare: 0.25,
      billsShare: 0.125,
    });
    expect(await app.read(core.cycleReport)).toMatchObject({ perDay: 13_63, daysLeft: 22, income: { total: 0 } });

    await add.entry(55_00, { categoryId }, occurrenceKey(box, '2026-03-15'));
    expect(await line()).toMatchObject({ spent: 175_00, billsDue: 0, afterBills: 245_00 });
  });

  test.each([
    [100_00, 84_99, 'within'],
    [100_00, 85_00, 'near'],
    [100_00, 100_00, 'near'],
    [100_00, 100_01, 'over'],
    [0, 1, 'unplanned'],
  ])('with %i planned and %i spent, it is %s', async (planned, spent, standing) => {
    const { add, food, line } = await openPlan(planned);
    await add.entry(spent, { categoryId: food });
    expect((await line())?.standing).toBe(standing);
  });

  test('carry over from the cycle in which it is turned on, overspending included', async () => {
    const { app, add, food, line } = await openPlan();
    await add.plan('2026-02-01', { [food]: 500_00 });
    await add.plan('2026-04-01', { [food]: 100_00 });
    await add.entry(70_00, { categoryId: food });
    await add.entry(200_00, { categoryId: food, date: '2026-04-30' });
    await add.entry(5_00, { categoryId: food, date: '2026-04-30', type: 'income' });
    const carried = () =>
      Promise.all(['02', '03', '04', '05'].map(async (month) => (await line(`2026-${month}-01`))?.carried));
    expect(await carried()).toEqual([0, 0, 0, 0]);

    await app.write(core.setCarryOver, food, true);
    app.setToday('2026-05-02');
    await app.write(core.setCarryOver, food, true);
    expect(await carried()).toEqual([0, 0, 30_00, -65_00]);
    expect(await line('2026-05-01')).toMatchObject({
      remaining: -65_00,
      standing: 'over',
      usedShare: 1,
      billsShare: 0,
    });
    await app.write(core.setCarryOver, food, false);
    expect(await carried()).toEqual([0, 0, 0, 0]);
  });
});

test('nothing is left per day when overspent, and a finished cycle has no such figure', async () => {
  const { app, add } = await openPlan();
  await add.entry(500_00);
  expect((await app.read(core.cycleFigures)).perDay).toBe(0);
  expect((await app.read(core.cycleFigures, day('2026-02-01'))).perDay).toBeNull();
});

test('income is what came and what is expected, never a refund, against the plan', async () => {
  const { app, add, food } = await openPlan(3000_00);
  await add.entry(1200_00, { type: 'income', partner: 'b', categoryId: await add.category('Pay', 'income') });
  await add.entry(30_00, { type: 'income', categoryId: food });
  const salary = await add.item({ kind: 'income', amount: 1500_00 });
  await add.item({ kind: 'income', name: 'Meal allowance', amount: 80_00, categoryId: food });
  expect(await app.read(core.cycleReport)).toMatchObject({
    income: { received: 1200_00, expected: 1500_00, entries: [{ partner: 'b' }], occurrences: [{ due: '2026-03-15' }] },
    notYetPlanned: -300_00,
  });
  await add.entry(1500_00, { type: 'income' }, occurrenceKey(salary, '2026-03-15'));
  expect(await app.read(core.cycleReport)).toMatchObject({
    income: { received: 2700_00, expected: 0 },
    notYetPlanned: -300_00,
  });
});

test('goal contributions and debt payments stand outside Spent and bills due', async () => {
  const { app, add } = await openPlan();
  const [card, savings, goalId] = [
    await add.account({ kind: 'credit_card' }),
    await add.account({ kind: 'savings' }),
    await add.goal(5000_00),
  ];
  await add.entry(200_00, { type: 'transfer', toAccountId: card });
  await add.entry(300_00, { type: 'transfer', toAccountId: savings });
  await add.item({ amount: 75_00, toAccountId: card });
  await add.saving(goalId, 90_00, { date: '2026-02-28' });
  await add.saving(goalId, 40_00);
  await add.saving(goalId, -15_00);
  expect(await app.read(core.cycleReport)).toMatchObject({
    totals: { spent: 0, billsDue: 0 },
    debtPayments: [{ accountId: card, paid: 200_00, due: 75_00 }],
    goalMoves: [{ goalId, contributed: 40_00, withdrawn: 15_00 }],
  });
});

test('category detail has partners’ shares, bills and six cycles, for Uncategorized too', async () => {
  const { app, add, food } = await openPlan();
  await add.entry(10_00, { categoryId: food, partner: 'b' });
  await add.entry(20_00, { categoryId: food, partner: 'joint' });
  await add.entry(7_00, { categoryId: food, date: '2025-10-01' });
  await add.entry(3_00);
  await add.item();
  const report = await app.read(core.categoryReport, food);
  expect(report).toMatchObject({
    bills: [],
    line: {
      byPartner: [
        { partner: 'b', spent: 10_00 },
        { partner: 'joint', spent: 20_00 },
      ],
    },
  });
  expect(report?.trend.map(({ planned, spent }) => [planned, spent])).toEqual([
    [0, 7_00],
    [0, 0],
    [0, 0],
    [0, 0],
    [0, 0],
    [100_00, 30_00],
  ]);
  expect(await app.read(core.categoryReport, core.UNCATEGORIZED)).toMatchObject({
    line: { category: null, spent: 3_00 },
    bills: [{ amount: 1000_00 }],
  });
  expect(await app.read(core.categoryReport, 'unknown')).toBeNull();
});

test('the categories closest to their limit go by share left, and are planned ones', async () => {
  const { app, add, food } = await openPlan();
  const [fun, fuel] = [await add.category('Fun'), await add.category('Fuel')];
  await add.plan('2026-03-01', { [fun]: 10_00, [fuel]: 1000_00 });
  await add.entry(50_00, { categoryId: food });
  await add.entry(900_00, { categoryId: fuel });
  await add.entry(5_00);
  expect(core.closestToLimit((await app.read(core.cycleFigures)).lines, 2).map(({ id }) => id)).toEqual([fuel, food]);
});
