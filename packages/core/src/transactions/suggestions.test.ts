import { describe, expect, test } from 'vitest';
import * as core from '..';
import { draft, openFixture, openHome } from '../../testing/fixture';

describe('payee suggestions', () => {
  test('are the latest first, each once, as last spelled and last categorized', async () => {
    const { app, add } = await openHome();
    const [food, treats] = [await add.category('Food'), await add.category('Treats')];
    await add.entry(1, { payee: 'Café', categoryId: treats, date: '2026-03-09' });
    await add.entry(1, { payee: 'CAFE', categoryId: food, date: '2026-03-01' });
    await add.entry(1, { payee: 'Grocer', categoryId: food, date: '2026-03-05' });
    expect(await app.read(core.suggestPayees, 'expense', '')).toEqual([
      { payee: 'Café', categoryId: treats },
      { payee: 'Grocer', categoryId: food },
    ]);
    expect(await app.read(core.suggestPayees, 'expense', ' cafe ')).toEqual([{ payee: 'Café', categoryId: treats }]);
  });

  test('leave out other types, voided entries, matches in a note and archived categories', async () => {
    const { app, add } = await openHome();
    const categoryId = await add.category('Old');
    await add.entry(1, { payee: 'Shop', categoryId });
    await add.entry(1, { payee: 'Shop wages', type: 'income' });
    await add.entry(1, { payee: 'Fuel', note: 'By the shop' });
    await add.entry(1, { note: 'Shop' });
    await app.write(core.voidEntry, await add.entry(1, { payee: 'Shopp' }));
    await app.write(core.setCategoryArchived, categoryId, true);
    expect(await app.read(core.suggestPayees, 'expense', 'shop')).toEqual([{ payee: 'Shop', categoryId: null }]);
  });

  test('are six at most', async () => {
    const { app, add } = await openHome();
    for (const payee of 'abcdefgh') await add.entry(1, { payee });
    expect((await app.read(core.suggestPayees, 'expense', '')).map(({ payee }) => payee)).toEqual([...'hgfedc']);
  });
});

describe('a new entry starts with', () => {
  test('a checking account, and both partners where there are two', async () => {
    const app = await openFixture();
    expect(await app.read(core.entryHabits)).toEqual({ accountId: '', partner: 'joint' });
    await app.write(core.saveAccount, draft.account({ kind: 'savings' }));
    const checking = await app.write(core.saveAccount, draft.account());
    expect((await app.read(core.entryHabits)).accountId).toBe(checking);
    const alone = await openFixture({ household: { partnerBName: null } });
    expect((await alone.read(core.entryHabits)).partner).toBe('a');
  });

  test('the account and partner last typed in, which a correction does not change', async () => {
    const { app, checking, add } = await openHome();
    const card = await add.account({ kind: 'credit_card' });
    const first = await add.entry(1);
    await add.entry(1, { accountId: card, partner: 'b', date: '2026-01-01' });
    await app.write(core.correctEntry, first, draft.entry(checking, 2));
    expect(await app.read(core.entryHabits)).toEqual({ accountId: card, partner: 'b' });
    await app.write(core.setAccountArchived, card, true);
    expect(await app.read(core.entryHabits)).toEqual({ accountId: checking, partner: 'b' });
  });
});
