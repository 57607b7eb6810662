import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, occurrenceKey, openHome } from '../../testing/fixture';

/** On March 10: power is overdue, music and a card payment come before pay on the 20th, and rent after it. */
async function openMonth() {
  const home = await openHome({ today: '2026-03-01', balance: 500_00 });
  const { app, add } = home;
  const card = await add.account({ kind: 'credit_card' });
  const ids = {
    power: await add.item({ name: 'Power', amount: 100_00, startDate: '2026-03-05' }),
    music: await add.item({
      name: 'Music',
      kind: 'subscription',
      amount: 10_00,
      startDate: '2026-03-10',
      partner: 'b',
    }),
    payoff: await add.item({ name: 'Card', amount: 690_00, startDate: '2026-03-19', toAccountId: card }),
    pay: await add.item({ name: 'Pay', kind: 'income', amount: 2000_00, startDate: '2026-03-20' }),
    rent: await add.item({ name: 'Rent', amount: 1000_00, startDate: '2026-03-31' }),
  };
  app.setToday('2026-03-10');
  return { ...home, ...ids, card };
}

const namesOf = (occurrences: core.Occurrence[]) => occurrences.map(({ item }) => item.name);
const summary = ({ kind, start, end, moneyIn, moneyOut, net }: core.ReviewGroup) => [
  kind,
  start,
  end,
  moneyIn,
  moneyOut,
  net,
];

describe('the review', () => {
  test('groups as overdue, before payday, then cycle by cycle for twelve months', async () => {
    const { app } = await openMonth();
    const { groups, ...head } = await app.read(core.upcomingReview);
    expect(head).toEqual({ payday: '2026-03-20', paydayIsIncome: true });
    expect(groups.slice(0, 4).map(summary)).toEqual([
      ['overdue', '2026-03-05', '2026-03-09', 0, 100_00, -100_00],
      ['beforePayday', '2026-03-10', '2026-03-19', 0, 700_00, -700_00],
      ['restOfCycle', '2026-03-20', '2026-03-31', 2000_00, 1000_00, 1000_00],
      ['cycle', '2026-04-01', '2026-04-30', 2000_00, 1800_00, 200_00],
    ]);
    expect(groups.at(-1)?.occurrences.map(({ due }) => due)).toEqual(['2027-03-05', '2027-03-10']);
    expect(groups.flatMap(({ occurrences }) => occurrences)).toEqual(await app.read(core.openOccurrences));
  });

  test('payday is the next open income after today, else the next cycle', async () => {
    const { app, pay } = await openMonth();
    app.setToday('2026-03-20');
    expect((await app.read(core.upcomingReview)).payday).toBe('2026-04-20');
    await app.write(core.setPaused, pay, true);
    const { groups, ...head } = await app.read(core.upcomingReview);
    expect(head).toEqual({ payday: '2026-04-01', paydayIsIncome: false });
    expect(groups.slice(0, 3).map(({ kind }) => kind)).toEqual(['overdue', 'beforePayday', 'cycle']);
  });

  test('chips narrow the rows but not payday, and a payment is money in to its card', async () => {
    const { app, card } = await openMonth();
    const first = async (filter: core.ReviewFilter) =>
      summary((await app.read(core.upcomingReview, filter)).groups[0]!);
    const head = ['beforePayday', '2026-03-10', '2026-03-19'];
    expect(await first({ kind: 'subscription' })).toEqual([...head, 0, 10_00, -10_00]);
    expect(await first({ partner: 'b' })).toEqual([...head, 0, 10_00, -10_00]);
    expect(await first({ accountId: card })).toEqual([...head, 690_00, 0, 690_00]);
    expect((await app.read(core.upcomingReview, { kind: 'income', partner: 'b' })).groups).toEqual([]);
  });

  test('Home has the next five, overdue first, and the account that goes below zero', async () => {
    const { app, checking } = await openMonth();
    const { next, ...glance } = await app.read(core.upcomingGlance);
    expect(namesOf(next)).toEqual(['Power', 'Music', 'Card', 'Pay', 'Rent']);
    expect(glance).toMatchObject({
      overdueCount: 1,
      belowZero: [{ account: { id: checking }, lowest: { date: '2026-03-19', balance: -300_00 } }],
    });
  });

  test('Home looks past 30 days to fill its rows', async () => {
    const { app, add } = await openHome();
    await add.item({ frequency: 'quarterly', startDate: '2026-04-09' });
    const { next, soon } = await app.read(core.upcomingGlance);
    expect([soon.length, next.map(({ due }) => due)]).toEqual([
      1,
      ['2026-04-09', '2026-07-09', '2026-10-09', '2027-01-09'],
    ]);
  });
});

describe('the calendar', () => {
  test.each(['2026-01-01', '2026-11-01'])(
    'has a quarterly bill from January 31 on April 30, seen on %s',
    async (today) => {
      const { app, add } = await openHome({ today });
      await add.item({ frequency: 'quarterly', startDate: '2026-01-31' });
      expect(Object.keys((await app.read(core.calendarMonth, day('2026-04-01'))).days)).toEqual(['2026-04-30']);
    },
  );

  test('shows each state, and leaves skipped and paused ones out of the totals', async () => {
    const { app, add, music, payoff, rent } = await openMonth();
    await add.entry(10_00, {}, occurrenceKey(music, '2026-03-10'));
    await app.write(core.setSkipped, occurrenceKey(payoff, '2026-03-19'), true);
    await app.write(core.setPaused, rent, true);
    const { days, ...month } = await app.read(core.calendarMonth, app.today);
    expect(
      Object.values(days)
        .flat()
        .map(({ state }) => state),
    ).toEqual(['overdue', 'recorded', 'skipped', 'upcoming']);
    expect(month).toEqual({
      moneyIn: 2000_00,
      moneyOut: 110_00,
      net: 1890_00,
      cycleStarts: ['2026-03-01'],
      horizon: '2027-03-10',
    });
    expect((await app.read(core.calendarMonth, day('2027-04-01'))).days).toEqual({});
  });
});

describe('the projection', () => {
  test('counts overdue items today, and later entries on their day', async () => {
    const { app, add } = await openMonth();
    await add.entry(50_00, { date: '2026-03-11' });
    const [checking, ...others] = await app.read(core.projectBalances, 'cycle');
    expect(others).toEqual([]);
    expect(checking?.points.slice(0, 2)).toEqual([
      { date: '2026-03-10', balance: 390_00 },
      { date: '2026-03-11', balance: 340_00 },
    ]);
    expect(checking?.points.at(-1)).toEqual({ date: '2026-03-31', balance: 650_00 });
    expect(checking?.lowest).toEqual({ date: '2026-03-19', balance: -350_00 });
    expect((await app.read(core.projectBalances, 90))[0]?.points.at(-1)?.date).toBe('2026-06-08');
  });

  test('goes by the end of each day, takes the earliest on a tie, and counts both sides of a transfer', async () => {
    const { app, add } = await openHome({ balance: 100_00 });
    const savings = await add.account({ kind: 'savings' });
    await add.item({ amount: 1000_00, toAccountId: savings });
    await add.item({ kind: 'income', amount: 1000_00 });
    expect(
      (await app.read(core.projectBalances, 30)).map(({ lowest, points }) => [lowest, points.at(-1)?.balance]),
    ).toEqual([
      [{ date: '2026-03-10', balance: 100_00 }, 100_00],
      [{ date: '2026-03-10', balance: 0 }, 1000_00],
    ]);
  });

  test('counts an occurrence recorded ahead of time once', async () => {
    const { app, add } = await openHome();
    await add.entry(990_00, { date: '2026-03-14' }, occurrenceKey(await add.item(), '2026-03-15'));
    expect((await app.read(core.projectBalances, 30))[0]?.lowest).toEqual({ date: '2026-03-14', balance: -990_00 });
  });
});
