import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, draft, occurrenceKey, openHome, type Changes } from '../../testing/fixture';

async function openRent(changes?: Changes<core.RecurringDraft>) {
  const home = await openHome({ balance: 5000_00 });
  const { app } = home;
  const id = await home.add.item(changes);
  const key = occurrenceKey(id, '2026-03-15');
  return {
    ...home,
    id,
    key,
    found: async () => (await app.read(core.findOccurrence, key))!,
    adjust: (due: string, amount = 1000_00) => app.write(core.adjustOccurrence, key, { due: day(due), amount }),
    candidates: async () =>
      (await app.read(core.linkCandidates, key)).map(({ entry, likely }) => [entry.payee, likely]),
  };
}

describe('recording', () => {
  test('is pre-filled for today, or for the due date once that has passed', async () => {
    const { app, checking, found } = await openRent();
    expect(core.draftFor(await found(), app.today)).toMatchObject({
      type: 'expense',
      amount: 1000_00,
      date: '2026-03-10',
      payee: 'Rent',
      accountId: checking,
      partner: 'joint',
    });
    app.setToday('2026-03-15');
    expect((await found()).state).toBe('upcoming');
    app.setToday('2026-03-16');
    expect([(await found()).state, core.draftFor(await found(), app.today).date]).toEqual(['overdue', '2026-03-15']);
  });

  test('settles it once, at any amount; a correction keeps it settled and a void reopens it', async () => {
    const { app, add, checking, key, found, refused } = await openRent();
    const entry = await add.entry(990_00, {}, key);
    for (const again of [() => add.entry(1, {}, key), () => app.write(core.setSkipped, key, true)])
      expect(await refused(again)).toEqual({ problem: 'alreadyRecorded' });
    const corrected = await app.write(core.correctEntry, entry, draft.entry(checking, 995_00));
    expect(await found()).toMatchObject({ state: 'recorded', amount: 1000_00, entry: { id: corrected } });
    await app.write(core.voidEntry, corrected);
    expect(await found()).toMatchObject({ state: 'upcoming', entry: null });
  });

  test('leaves the right ones open, in whatever order they are recorded and wherever they are moved', async () => {
    const { app, add, id, adjust, key } = await openRent();
    const openIn = async (date: string) =>
      (await app.read(core.cycleFigures, day(date))).open.map(({ nominal }) => nominal);
    await adjust('2026-08-16');
    for (const date of ['2026-08-15', '2026-04-15', '2026-06-15'])
      await add.entry(1000_00, {}, occurrenceKey(id, date));
    const { next } = await app.read(core.upcomingGlance);
    expect(next.map(({ due }) => due)).toEqual(['2026-05-15', '2026-07-15', '2026-08-16', '2026-09-15', '2026-10-15']);
    expect(await openIn('2026-08-16')).toEqual(['2026-03-15']);
    await add.entry(1000_00, {}, key);
    expect(await openIn('2026-08-16')).toEqual([]);
  });

  test('a date off the schedule is refused', async () => {
    const { add, id, refused } = await openRent();
    for (const date of ['2026-03-16', '2026-02-15'])
      expect(await refused(() => add.entry(1, {}, occurrenceKey(id, date)))).toEqual({ problem: 'notAnOccurrence' });
  });

  test('a card payment is a transfer, so it is never spent twice', async () => {
    const { app, add } = await openHome();
    const card = await add.account({ kind: 'credit_card', openingBalance: 1000_00 });
    const key = occurrenceKey(await add.item({ toAccountId: card }), '2026-03-15');
    await app.write(core.addEntry, core.draftFor((await app.read(core.findOccurrence, key))!, app.today), key);
    expect((await app.read(core.cycleFigures)).totals.spent).toBe(0);
    expect(await app.read(core.accountsOverview)).toMatchObject({ netWorth: -1000_00, liabilities: 0 });
  });
});

describe('linking', () => {
  test('offers unlinked entries of the same type near the date, likely ones first', async () => {
    const { add, id, candidates } = await openRent();
    await add.entry(12_00, { payee: 'Cafe', date: '2026-03-15' });
    await add.entry(1000_00, { payee: 'Landlord' });
    await add.entry(1000_00, { payee: 'RENT March', date: '2026-03-01' });
    await add.entry(1000_00, { payee: 'Rent', date: '2026-02-11' });
    await add.entry(1000_00, { payee: 'Rent', type: 'income' });
    await add.entry(1000_00, { payee: 'Rent' }, occurrenceKey(id, '2026-04-15'));
    expect(await candidates()).toEqual([
      ['RENT March', true],
      ['Landlord', true],
      ['Cafe', false],
    ]);
  });

  test('a very short name is likely only as a whole word', async () => {
    const { add, candidates } = await openRent({ name: 'EE' });
    await add.entry(3_00, { payee: 'Coffee' });
    await add.entry(3_00, { payee: 'ee' });
    expect(await candidates()).toEqual([
      ['ee', true],
      ['Coffee', false],
    ]);
  });

  test('settles the occurrence, and unlinking reopens it and keeps the entry', async () => {
    const { app, add, id, key, found, refused } = await openRent();
    const [entry, voided] = [await add.entry(1000_00), await add.entry(1)];
    await app.write(core.voidEntry, voided);
    expect(await refused(() => app.write(core.linkEntry, key, voided))).toEqual({ problem: 'notActive' });
    await app.write(core.linkEntry, key, entry);
    expect((await found()).state).toBe('recorded');
    expect(await refused(() => app.write(core.linkEntry, occurrenceKey(id, '2026-04-15'), entry))).toEqual({
      problem: 'alreadyLinked',
    });
    await app.write(core.unlinkOccurrence, key);
    expect((await found()).state).toBe('upcoming');
    expect((await app.read(core.accountsOverview)).netWorth).toBe(4000_00);
  });

  test('an entry that recorded a deleted item is free to record its replacement', async () => {
    const { app, add, key, found, candidates } = await openRent();
    const old = await add.item();
    const entry = await add.entry(1000_00, { payee: 'Rent' }, occurrenceKey(old, '2026-03-15'));
    await app.write(core.removeRecurring, old);
    expect(await candidates()).toEqual([['Rent', true]]);
    await app.write(core.linkEntry, key, entry);
    expect((await found()).state).toBe('recorded');
  });
});

describe('one occurrence', () => {
  test('is skipped and brought back with its own amount, and recording outranks a skip', async () => {
    const { app, add, key, found, adjust } = await openRent();
    await adjust('2026-03-15', 800_00);
    await app.write(core.setSkipped, key, true);
    expect([(await found()).state, (await app.read(core.cycleFigures)).totals.billsDue]).toEqual(['skipped', 0]);
    await app.write(core.setSkipped, key, false);
    expect(await found()).toMatchObject({ state: 'upcoming', amount: 800_00, adjusted: true });
    await app.write(core.setSkipped, key, true);
    await add.entry(1, {}, key);
    expect((await found()).state).toBe('recorded');
  });

  test('moves to another cycle under its own name, past any weekend shift, and goes back without a trace', async () => {
    const { app, key, found, adjust } = await openRent({ weekendShift: 'after' });
    const billsDue = async (date: string) => (await app.read(core.cycleFigures, day(date))).totals.billsDue;
    const before = app.dump();
    expect((await found()).due).toBe('2026-03-16');
    await adjust('2026-05-02', 700_00);
    expect(await found()).toMatchObject({ nominal: '2026-03-15', due: '2026-05-02' });
    expect([await billsDue('2026-03-01'), await billsDue('2026-04-01'), await billsDue('2026-05-01')]).toEqual([
      0, 1000_00, 1700_00,
    ]);
    await app.write(core.adjustOccurrence, key, null);
    expect(app.dump()).toEqual(before);
  });

  test('can’t be moved to where no screen would show it', async () => {
    const { app, adjust, refused } = await openRent();
    expect(await refused(() => adjust('2026-03-09'))).toEqual({ problem: 'beforeTracking', at: 'due' });
    expect(await refused(() => adjust('2027-03-11'))).toEqual({ problem: 'beyondHorizon', at: 'due' });
    await adjust('2027-03-10');
    expect((await app.read(core.openOccurrences)).at(-1)).toMatchObject({ nominal: '2026-03-15', due: '2027-03-10' });
  });
});
