import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, draft, occurrenceKey, openHome, type Changes } from '../../testing/fixture';

async function openItem(first: Changes<core.RecurringDraft> = {}, today = '2026-01-10') {
  const home = await openHome({ today });
  const { app } = home;
  const details = { startDate: '2026-01-15', ...first };
  const id = await home.add.item(details);
  const open = (end: string) => app.read(core.openOccurrences, { end: day(end) });
  return {
    ...home,
    id,
    change: (changes: Changes<core.RecurringDraft>) =>
      app.write(core.changeRecurring, id, draft.item(home.checking, { ...details, ...changes })),
    dues: async (end: string) => (await open(end)).map(({ due }) => due.slice(5)),
    amounts: async (end: string) => (await open(end)).map(({ amount }) => amount),
    story: async () => (await app.read(core.itemStory, id))!,
  };
}

describe('the form', () => {
  test.each<[Changes<core.RecurringDraft>, string, string]>([
    [{ endDate: '2026-03-14' }, 'endBeforeStart', 'endDate'],
    [{ secondStartDate: '2026-03-30', endDate: '2026-03-20' }, 'endBeforeStart', 'endDate'],
    [{ secondStartDate: '2026-04-15' }, 'sameMonthDay', 'secondStartDate'],
    [{ accountId: '' }, 'accountMissing', 'accountId'],
    [{ accountId: 'unknown' }, 'notFound', 'accountId'],
    [{ accountId: 'same', toAccountId: 'same' }, 'sameAccount', 'toAccountId'],
    [{ amount: 0 }, 'amountNotPositive', 'amount'],
    [{ remindDaysBefore: -1 }, 'badNotice', 'remindDaysBefore'],
  ])('refuses %j', async (changes, problem, at) => {
    const { add, refused } = await openHome();
    expect(await refused(() => add.item(changes))).toEqual({ problem, at });
  });

  test('twice a month makes two monthly items, as previewed', async () => {
    const details = { secondStartDate: '2026-01-20', endOfMonth: true, weekendShift: 'before' as const };
    const { app, checking, dues } = await openItem(details);
    const dates = ['01-15', '01-30', '02-13', '02-27', '03-13', '03-31'];
    expect(await app.read(core.liveItems)).toMatchObject([{ frequency: 'monthly' }, { frequency: 'monthly' }]);
    expect(await dues('2026-03-31')).toEqual(dates);
    const preview = core.nextDueDates(draft.item(checking, { ...details, startDate: '2026-01-15' }), app.today, 6);
    expect(preview.map((due) => due.slice(5))).toEqual(dates);
  });

  test('options that the frequency or kind hides are neither checked nor kept', async () => {
    const { app, add, checking } = await openHome();
    await add.item({
      kind: 'income',
      toAccountId: checking,
      frequency: 'weekly',
      secondStartDate: '2026-04-15',
      endDate: '2026-03-31',
      endOfMonth: true,
    });
    const items = await app.read(core.liveItems);
    expect(items.map((item) => [item.toAccountId, item.endOfMonth])).toEqual([[undefined, undefined]]);
  });

  test('a start years ago brings no overdue rows', async () => {
    const { dues } = await openItem({ startDate: '2015-01-05' });
    expect(await dues('2026-02-28')).toEqual(['02-05']);
  });
});

describe('a new amount', () => {
  test('applies from today or a chosen date, and leaves the past alone', async () => {
    const { app, change, amounts } = await openItem();
    app.setToday('2026-02-20');
    await change({ amount: 1100_00 });
    await change({ amount: 1200_00, amountFrom: '2026-04-15' });
    await change({ amount: 1200_00, name: 'Flat' });
    expect(await amounts('2026-05-31')).toEqual([1000_00, 1000_00, 1100_00, 1200_00, 1200_00]);
  });

  test('replaces a rise that is still ahead, and from the start replaces all', async () => {
    const { change, amounts, story } = await openItem();
    await change({ amount: 1200_00, amountFrom: '2026-04-01' });
    await change({ amount: 1100_00, amountFrom: '2026-03-01' });
    expect(await amounts('2026-04-30')).toEqual([1000_00, 1000_00, 1100_00, 1100_00]);
    await change({ amount: 1000_00, amountFrom: '2026-03-01' });
    expect((await story()).priceChanges).toEqual([]);
    await change({ amount: 900_00, amountFrom: '2026-01-15' });
    expect(await amounts('2026-02-28')).toEqual([900_00, 900_00]);
  });

  test('shows with its yearly effect, while the equivalents use today’s price', async () => {
    const { change, story } = await openItem({ amount: 15_49 });
    await change({ amount: 17_99, amountFrom: '2026-04-01' });
    expect(await story()).toMatchObject({
      price: 15_49,
      yearly: 185_88,
      priceChanges: [{ from: '2026-04-01', before: 15_49, after: 17_99, yearlyEffect: 30_00 }],
    });
  });
});

describe('tracking', () => {
  test('an edit keeps what is overdue, and a new schedule starts afresh with what was recorded still in view', async () => {
    const { app, add, id, change, dues, story } = await openItem();
    await add.entry(990_00, {}, occurrenceKey(id, '2026-01-15'));
    app.setToday('2026-03-10');
    await change({ name: 'Flat' });
    expect(await dues('2026-03-31')).toEqual(['02-15', '03-15']);
    await change({ startDate: '2026-01-20' });
    expect(await dues('2026-03-31')).toEqual(['03-20']);
    expect((await story()).past).toMatchObject([
      { due: '2026-01-15', state: 'recorded', amount: 1000_00, entry: { amount: 990_00 } },
    ]);
  });

  test('nothing is open during a pause, and what fell due in it does not come back', async () => {
    const { app, id, dues, story } = await openItem();
    await app.write(core.setPaused, id, true);
    expect([await dues('2026-12-31'), (await story()).status]).toEqual([[], 'paused']);
    app.setToday('2026-03-15');
    await app.write(core.setPaused, id, false);
    app.setToday('2026-03-20');
    await app.write(core.setPaused, id, false);
    expect(await dues('2026-04-30')).toEqual(['03-15', '04-15']);
  });

  test('ending keeps earlier dates, and taking the end away later brings no flood', async () => {
    const { app, id, change, dues, story, refused } = await openItem();
    expect(await refused(() => app.write(core.endRecurring, id))).toEqual({ problem: 'endBeforeStart' });
    app.setToday('2026-02-20');
    await app.write(core.endRecurring, id);
    expect(await dues('2026-12-31')).toEqual(['01-15', '02-15']);
    expect(await story()).toMatchObject({ status: 'ended', nextDue: null, ahead: [] });
    app.setToday('2026-08-01');
    await change({ endDate: null });
    expect(await dues('2026-08-31')).toEqual(['08-15']);
  });

  test('a deleted item has no occurrences, and its entries keep its name', async () => {
    const { app, add, id, dues } = await openItem();
    const entry = await add.entry(1, {}, occurrenceKey(id, '2026-01-15'));
    await app.write(core.removeRecurring, id);
    expect([await dues('2026-12-31'), await app.read(core.itemStory, id)]).toEqual([[], null]);
    expect((await app.read(core.entryStory, entry))?.recurringName).toBe('Rent');
  });

  test('an imported item without a first tracked day starts on the day of the import', async () => {
    const { app, dues } = await openItem();
    const file = JSON.parse(await app.exportText());
    delete file.recurring[0].trackFrom;
    app.setToday('2026-06-01');
    await app.importText(JSON.stringify(file));
    expect(await dues('2026-06-30')).toEqual(['06-15']);
  });
});

test('totals give monthly and yearly equivalents of running items, and subscriptions by partner', async () => {
  const { app, add } = await openHome();
  await add.item({ kind: 'income', frequency: 'biweekly', amount: 1000_00 });
  await add.item({ kind: 'subscription', frequency: 'yearly', amount: 100_00, partner: 'a', startDate: '2026-09-01' });
  await add.item({ kind: 'subscription', frequency: 'weekly', amount: 3_00, partner: 'b' });
  await app.write(core.setPaused, await add.item({ kind: 'subscription' }), true);
  await add.item({ startDate: '2025-01-01', endDate: '2025-12-31' });
  await add.item({ frequency: 'quarterly', amount: 90_00 });
  expect(await app.read(core.itemsOverview)).toMatchObject({
    kinds: [
      { kind: 'bill', monthly: 30_00, yearly: 360_00, items: [{ status: 'running' }, { status: 'ended' }] },
      {
        kind: 'subscription',
        monthly: 21_33,
        yearly: 256_00,
        items: [{ nextDue: '2026-03-15' }, { nextDue: '2026-09-01' }, { status: 'paused' }],
      },
      { kind: 'income', monthly: 2166_67, yearly: 26000_00 },
    ],
    subscriptionsByPartner: [
      { partner: 'a', monthly: 8_33 },
      { partner: 'b', monthly: 13_00 },
    ],
  });
});
