import { beforeAll, describe, expect, test } from 'vitest';
import * as core from '..';
import { generateHousehold } from '../../testing';
import { day, openFixture, openHome, type Fixture } from '../../testing/fixture';

describe('search', () => {
  async function payeesFound(payees: string[], text: string) {
    const { app, add } = await openHome();
    for (const payee of payees) await add.entry(1, { payee });
    return (await app.read(core.feedPage, { text })).entries.map(({ payee }) => payee);
  }

  test.each([
    ['groc', 'Grocer'],
    ['uvery', 'Úvěry'],
    ['ÚVĚRY', 'uvery'],
    ['cafe\u0301', 'Café'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['smorrebrod', 'SMØRREBRØD'],
    ['istanbul', 'İstanbul'],
    ['KIRMIZI', 'kırmızı'],
    ['pho dong', 'Phở Đông'],
    ['καφεσ', 'ΚΑΦΈΣ'],
    ['елка', 'Ёлка'],
    ['שלום', 'שָׁלוֹם'],
    ['محمد', 'مُحَمَّد'],
    ['スーパー', 'ｽｰﾊﾟｰ'],
    ['마트', '이마트'],
    ["joe's", 'Joe’s'],
    ['❤', 'Gift ❤️'],
    ['  market   farm ', 'Farm Market'],
  ])('%j finds %j', async (text, payee) => {
    expect(await payeesFound(['Fuel', payee], text)).toEqual([payee]);
  });

  const SIGNS = ['%', '_', '?', '*', "'", '"', '\\', '['];
  test.each(SIGNS)('%s matches only itself', async (sign) => {
    expect(await payeesFound(['ab', 'axb', ...SIGNS.map((one) => `a${one}b`)], `a${sign}b`)).toEqual([`a${sign}b`]);
  });

  test('each word may be in the payee, the note or the category’s present name', async () => {
    const { app, add } = await openHome();
    const categoryId = await add.category('Épicerie');
    const entry = await add.entry(1, { payee: 'Corner', note: 'Birthday cake', categoryId });
    await add.entry(1, { payee: 'Fuel' });
    const found = async (text: string) => (await app.read(core.feedPage, { text })).entries.map(({ id }) => id);

    for (const text of ['corner', 'CAKE', 'epic', 'epic cake corner']) expect(await found(text)).toEqual([entry]);
    for (const text of ['cornerbirthday', 'epic fuel', 'null']) expect(await found(text)).toEqual([]);
    expect(await found('  ')).toHaveLength(2);
    await app.write(core.saveCategory, { name: 'Food', kind: 'expense', color: '#000', icon: 'tag' }, categoryId);
    expect([await found('epic'), await found('food')]).toEqual([[], [entry]]);
  });
});

describe('filters and paging', { timeout: 60_000 }, () => {
  const household = generateHousehold(5, 'medium', day('2026-03-10'));
  const [checking, card] = household.accounts.map(({ id }) => id);
  const groceries = household.categories[0]!.id;
  const kinds = new Map<string | null, string>(
    [...household.categories, ...household.accounts].map(({ id, kind }) => [id, kind]),
  );
  const isRefund = (entry: core.EntryRecord) => entry.type === 'income' && kinds.get(entry.categoryId) === 'expense';
  const touches = (entry: core.EntryRecord, id?: string) => entry.accountId === id || entry.toAccountId === id;
  const from = day('2025-10-01');
  let app: Fixture;

  beforeAll(async () => {
    app = await openFixture();
    await app.importText(JSON.stringify(household));
  }, 60_000);

  test.each<[string, core.FeedFilter, (entry: core.EntryRecord) => boolean]>([
    ['no filter', {}, () => true],
    ['an account, on either side', { accountId: card }, (entry) => touches(entry, card)],
    [
      'an account and a type',
      { accountId: card, type: 'expense' },
      (entry) => touches(entry, card) && entry.type === 'expense',
    ],
    ['a partner', { partner: 'b' }, ({ partner }) => partner === 'b'],
    ['a category', { categoryId: groceries }, ({ categoryId }) => categoryId === groceries],
    ['no category', { categoryId: core.UNCATEGORIZED }, ({ categoryId, type }) => !categoryId && type !== 'transfer'],
    ['a type', { type: 'transfer' }, ({ type }) => type === 'transfer'],
    ['dates, both ends included', { from, to: day('2025-12-31') }, ({ date }) => date >= from && date <= '2025-12-31'],
    ['income', { figure: 'income' }, (entry) => entry.type === 'income' && !isRefund(entry)],
    ['refunds', { figure: 'refunds' }, isRefund],
    ['spending', { figure: 'spending' }, (entry) => entry.type === 'expense' || isRefund(entry)],
    [
      'debt payments',
      { figure: 'debtPayments' },
      ({ toAccountId }) => /credit_card|loan/.test(kinds.get(toAccountId) ?? ''),
    ],
    ['voided entries', { voided: true }, () => true],
    ['voided entries of an account', { voided: true, accountId: checking }, (entry) => touches(entry, checking)],
    [
      'several at once',
      { text: 'corner', accountId: checking, partner: 'a', from },
      (entry) =>
        entry.payee === 'Corner Grocer' && touches(entry, checking) && entry.partner === 'a' && entry.date >= from,
    ],
  ])('the pages for %s hold each match once, newest first', async (_, filter, matches) => {
    const status = filter.voided ? 'voided' : 'active';
    const wanted = household.transactions.filter((entry) => entry.status === status && matches(entry)).reverse();
    const pages = [await app.read(core.feedPage, filter)];
    for (let next = pages[0]!.next; next; next = pages.at(-1)!.next)
      pages.push(await app.read(core.feedPage, filter, next));

    expect(wanted.length).toBeGreaterThan(0);
    expect(pages).toHaveLength(Math.ceil(wanted.length / 50));
    expect(pages.flatMap(({ entries }) => entries.map(({ id }) => id))).toEqual(wanted.map(({ id }) => id));
  });
});

test('a full last page has no next, and paging survives changes to the page before', async () => {
  const { app, add } = await openHome();
  const backdated = () => add.entry(1, { date: '2026-01-01' });
  for (let n = 0; n < 50; n++) await add.entry(1);
  expect((await app.read(core.feedPage, {})).next).toBeNull();

  const oldest = await backdated();
  const { next } = await app.read(core.feedPage, {});
  await app.write(core.voidEntry, next!);
  await add.entry(1);
  expect(await app.read(core.feedPage, {}, next)).toMatchObject({ entries: [{ id: oldest }], next: null });
});
