import { describe, expect, test } from 'vitest';
import * as core from '..';
import { draft, openHome } from '../../testing/fixture';

describe('net worth', () => {
  test.each([500_00, -500_00])(
    'a card entered as %i owes 500, and follows purchases and payments',
    async (openingBalance) => {
      const { app, add } = await openHome({ balance: 2000_00 });
      const card = await add.account({ kind: 'credit_card', openingBalance });
      const overview = () => app.read(core.accountsOverview);
      expect(await overview()).toMatchObject({ netWorth: 1500_00, assets: 2000_00, liabilities: 500_00 });
      await add.entry(100_00, { accountId: card });
      expect(await overview()).toMatchObject({ netWorth: 1400_00, liabilities: 600_00 });
      await add.entry(200_00, { type: 'transfer', toAccountId: card });
      expect(await overview()).toMatchObject({ netWorth: 1400_00, assets: 1800_00, liabilities: 400_00 });
    },
  );

  test.each(['credit_card', 'loan'] as const)('a %s paid past zero is an asset', async (kind) => {
    const { app, add } = await openHome({ balance: 2000_00 });
    const debt = await add.account({ kind, openingBalance: 500_00 });
    await add.entry(600_00, { type: 'transfer', toAccountId: debt });
    expect(await app.read(core.accountsOverview)).toMatchObject({ netWorth: 1500_00, assets: 1500_00, liabilities: 0 });
  });

  test('groups hold their totals, and an archived account still counts, listed last', async () => {
    const { app, add, checking } = await openHome({ balance: 10_00 });
    await add.account({ kind: 'investment', openingBalance: 70_00 });
    const overdrawn = await add.account({ openingBalance: -25_00 });
    await app.write(core.setAccountArchived, checking, true);
    expect(await app.read(core.accountsOverview)).toMatchObject({
      netWorth: 55_00,
      groups: [
        { kind: 'checking', total: -15_00, accounts: [{ id: overdrawn }, { id: checking }] },
        { kind: 'investment', total: 70_00 },
      ],
    });
  });
});

test('an entry before the opening date is in Spent but not in the balance', async () => {
  const { app, add } = await openHome();
  const accountId = await add.account({ openingBalance: 100_00, openingDate: '2026-03-05' });
  await add.entry(7_00, { accountId, date: '2026-03-04' });
  await add.entry(30_00, { accountId, date: '2026-03-05' });
  await add.entry(5_00, { accountId, type: 'income' });
  await add.entry(9_00, { type: 'transfer', toAccountId: accountId, date: '2026-03-04' });
  expect((await app.read(core.accountsOverview)).accounts.map(({ balance }) => balance)).toEqual([-9_00, 75_00]);
  expect((await app.read(core.cycleFigures)).totals.spent).toBe(37_00);
});

test('an edit keeps the id and creation time, and a change to a debt kind turns the sign', async () => {
  const { app, checking } = await openHome();
  const createdAt = app.now.toISOString();
  app.setToday('2026-04-01');
  await app.write(core.saveAccount, draft.account({ name: ' Car ', kind: 'loan', openingBalance: 900 }), checking);
  expect(await app.read(core.liveAccounts)).toMatchObject([
    { id: checking, name: 'Car', openingBalance: -900, createdAt, updatedAt: app.now.toISOString() },
  ]);
});

test('a name takes 40 characters, an emoji counting once', async () => {
  const { add, refused } = await openHome();
  await add.account({ name: '🏠'.repeat(40) });
  expect(await refused(() => add.account({ name: 'x'.repeat(41) }))).toEqual({ problem: 'tooLong', at: 'name' });
  expect(await refused(() => add.account({ name: ' ' }))).toEqual({ problem: 'required', at: 'name' });
});

describe('deleting', () => {
  test('takes the account off the screens and totals, and leaves it in the export', async () => {
    const { app, add, checking, refused } = await openHome({ balance: 100_00 });
    await app.write(core.removeAccount, checking);
    expect(await app.read(core.accountsOverview)).toMatchObject({ netWorth: 0, accounts: [] });
    expect(JSON.parse(await app.exportText()).accounts).toMatchObject([
      { id: checking, deletedAt: app.now.toISOString() },
    ]);
    expect(await refused(() => add.entry(1))).toEqual({ problem: 'notFound', at: 'accountId' });
  });

  test('is refused on either side of a voided transfer', async () => {
    const { app, add, checking, refused } = await openHome();
    const savings = await add.account();
    await app.write(core.voidEntry, await add.entry(1, { type: 'transfer', toAccountId: savings }));
    for (const id of [checking, savings])
      expect(await refused(() => app.write(core.removeAccount, id))).toEqual({ problem: 'accountInUse' });
  });

  test('is refused on either side of a recurring item, until that is deleted', async () => {
    const { app, add, checking, refused } = await openHome();
    const card = await add.account({ kind: 'credit_card' });
    const item = await add.item({ toAccountId: card });
    for (const id of [checking, card])
      expect(await refused(() => app.write(core.removeAccount, id))).toEqual({ problem: 'accountInUse' });
    await app.write(core.removeRecurring, item);
    await app.write(core.removeAccount, card);
    expect(await app.read(core.liveAccounts)).toMatchObject([{ id: checking }]);
  });
});
