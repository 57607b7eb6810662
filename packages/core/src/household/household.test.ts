import { describe, expect, test } from 'vitest';
import * as core from '..';
import { draft, openFixture, openHome, refusalOf } from '../../testing/fixture';

const DETAILS = { name: 'Home', partnerAName: 'Partner A', partnerBName: 'Partner B', currency: 'USD' };
type Home = Awaited<ReturnType<typeof openHome>>;

describe('setting up', () => {
  const setup = { ...DETAILS, cycleType: 'weekly', anchorDate: '2026-01-02' } as core.SetupDraft;

  test('stores tidied details and the categories, and no sample data', async () => {
    const app = await openFixture({ household: null });
    expect(await app.read(core.findHousehold)).toBeNull();
    const typed = { ...setup, name: ' Home ', partnerBName: ' ', currency: 'eur' };
    await app.write(core.setUpHousehold, typed, [draft.category('Food')]);
    expect(await app.read(core.findHousehold)).toMatchObject({
      name: 'Home',
      partnerBName: null,
      currency: 'EUR',
      lockEnabled: false,
    });
    expect(await app.read(core.currentPayCycle)).toEqual({ cycleType: 'weekly', anchorDate: '2026-01-02' });
    expect(await app.read(core.allCategories)).toMatchObject([{ name: 'Food', archived: false }]);
    expect(await app.read(core.currentUsage)).toEqual({ accounts: 0, transactions: 0, goals: 0, recurring: 0 });
  });

  test.each([
    ['name', ' ', 'required'],
    ['partnerAName', 'x'.repeat(41), 'tooLong'],
    ['currency', 'ZZZ', 'badCurrency'],
    ['anchorDate', '2026-02-30', 'badDate'],
  ])('refuses %s %j', async (at, value, problem) => {
    const app = await openFixture({ household: null });
    expect(await refusalOf(app.write(core.setUpHousehold, { ...setup, [at]: value }, []))).toEqual({ problem, at });
    expect(await app.read(core.findHousehold)).toBeNull();
  });

  test('a second tap on Finish is no error and changes nothing', async () => {
    const app = await openFixture();
    const before = app.dump();
    await app.write(core.setUpHousehold, setup, [draft.category('Food')]);
    expect(app.dump()).toEqual(before);
  });
});

describe('changing currency', () => {
  test('relabels amounts', async () => {
    const { app } = await openHome({ balance: 2000_00 });
    await app.write(core.changeHousehold, { ...DETAILS, currency: 'EUR' });
    expect((await app.read(core.findHousehold))?.currency).toBe('EUR');
    expect((await app.read(core.accountsOverview)).netWorth).toBe(2000_00);
  });

  test('to other decimal places works while no amount is stored', async () => {
    const { app } = await openHome();
    await app.write(core.changeHousehold, { ...DETAILS, currency: 'JPY' });
    expect((await app.read(core.findHousehold))?.currency).toBe('JPY');
  });

  test.each<[string, (home: Home) => Promise<unknown>]>([
    ['an opening balance', ({ add }) => add.account({ openingBalance: 2000_00 })],
    ['a voided entry', async ({ app, add }) => app.write(core.voidEntry, await add.entry(1))],
    ['a plan', async ({ add }) => add.plan('2026-03-01', { [await add.category('Food')]: 1 })],
    ['a goal', ({ add }) => add.goal(1)],
    ['a recurring item', ({ add }) => add.item()],
  ])('to other decimal places is refused once there is %s', async (_, store) => {
    const home = await openHome();
    await store(home);
    const change = () => home.app.write(core.changeHousehold, { ...DETAILS, currency: 'JPY' });
    expect(await home.refused(change)).toEqual({ problem: 'currencyDecimals', at: 'currency', value: 'JPY' });
  });
});

describe('the second partner', () => {
  test.each<[string, (home: Home) => Promise<unknown>]>([
    ['an account', ({ add }) => add.account({ owner: 'b' })],
    ['a voided entry', async ({ app, add }) => app.write(core.voidEntry, await add.entry(1, { partner: 'b' }))],
    ['a goal entry', async ({ add }) => add.saving(await add.goal(100), 1, { partner: 'b' })],
    ['a recurring item', ({ add }) => add.item({ partner: 'b' })],
  ])('with %s can be renamed but not removed, and must exist to have one', async (_, store) => {
    const home = await openHome();
    await store(home);
    const rename = (partnerBName: string) => home.app.write(core.changeHousehold, { ...DETAILS, partnerBName });
    expect(await home.refused(() => rename(''))).toEqual({ problem: 'partnerInUse', at: 'partnerBName' });
    await rename('Benedict');
    expect((await home.app.read(core.findHousehold))?.partnerBName).toBe('Benedict');

    const single = await openHome({ household: { partnerBName: null } });
    expect((await refusalOf(store(single))).problem).toBe('noSecondPartner');
  });

  test('with no entries can be removed, which leaves the lock setting alone', async () => {
    const { app, add } = await openHome();
    await add.entry(1, { partner: 'joint' });
    await app.planner.housekeep((scope) => core.noteLockSetting(scope, true));
    await app.write(core.changeHousehold, { ...DETAILS, partnerBName: '' });
    expect(await app.read(core.findHousehold)).toMatchObject({ partnerBName: null, lockEnabled: true });
  });
});

test.each([
  [0, false],
  [60_000, false],
  [60_001, true],
  [-1, true],
  [NaN, true],
])('after %d ms away, locking is %s', (away, locks) => {
  expect(core.locksOnReturn(1_000_000, 1_000_000 + away)).toBe(locks);
});
