import { expect, test } from 'vitest';
import * as core from '..';
import { draft, openHome } from '../../testing/fixture';

test('the limits are those of the two tiers', () => {
  expect(core.limitsFor(false)).toEqual({ accounts: 3, transactions: 150, goals: 2, recurring: 5 });
  expect(core.limitsFor(true)).toEqual({ accounts: 200, transactions: 100_000, goals: 100, recurring: 500 });
});

test.each(core.LIMITED)('at the free limit of %s, removing one or the purchase makes room', async (kind) => {
  const { app, add, refused } = await openHome({ lifetime: false });
  const { create, remove } = {
    accounts: { create: () => add.account({ archived: true }), remove: core.removeAccount },
    transactions: { create: () => add.entry(1), remove: core.voidEntry },
    goals: { create: () => add.goal(1), remove: core.removeGoal },
    recurring: { create: () => add.item(), remove: core.removeRecurring },
  }[kind];
  let last = '';
  while (core.hasRoomFor(kind, await app.read(core.currentUsage), core.FREE_LIMITS)) last = await create();
  expect((await app.read(core.currentUsage))[kind]).toBe(core.FREE_LIMITS[kind]);
  expect(await refused(create)).toEqual({ problem: 'limitReached', value: kind });

  await app.write(remove, last);
  await create();
  app.lifetime = true;
  await create();
  expect((await app.read(core.currentUsage))[kind]).toBe(core.FREE_LIMITS[kind] + 1);
});

test('corrections and edits work with every limit reached', async () => {
  const { app, add, checking } = await openHome({ lifetime: false });
  const [entry, goal, item] = [await add.entry(1), await add.goal(100), await add.item()];
  await Promise.all([add.account(), add.account(), add.goal(1)]);
  for (let n = 1; n < 150; n++) await add.entry(1);
  for (let n = 1; n < 5; n++) await add.item();

  await app.write(core.correctEntry, entry, draft.entry(checking, 2));
  await app.write(core.saveAccount, draft.account({ name: 'Main' }), checking);
  await app.write(core.saveGoal, draft.goal(200), goal);
  await app.write(core.changeRecurring, item, draft.item(checking, { amount: 5 }));
  await add.saving(goal, 50);
  expect(await app.read(core.currentUsage)).toEqual(core.FREE_LIMITS);
});

test('twice a month needs room for both items', async () => {
  const { add, refused } = await openHome({ lifetime: false });
  for (let n = 0; n < 4; n++) await add.item();
  expect(await refused(() => add.item({ secondStartDate: '2026-03-30' }))).toEqual({
    problem: 'limitReached',
    value: 'recurring',
  });
});

test('a free plan over a limit is read-only, but export, import, erase and the purchase still work', async () => {
  const { app, add, refused } = await openHome({ lifetime: false });
  await app.loadSample('six-months');
  expect(await refused(() => add.category('Pets'))).toEqual({ problem: 'readOnly' });
  expect(await refused(() => app.write(core.removeGoal, 'any'))).toEqual({ problem: 'readOnly' });
  const usage = await app.read(core.currentUsage);
  expect(core.LIMITED.filter((kind) => core.hasRoomFor(kind, usage, core.FREE_LIMITS))).toEqual([]);

  await app.importText(await app.exportText());
  expect(await app.read(core.currentUsage)).toEqual(usage);
  app.lifetime = true;
  await add.category('Pets');
  app.lifetime = false;
  await app.planner.erase();
  expect(await app.read(core.findHousehold)).toBeNull();
});

test('the lifetime limit holds too', async () => {
  const { add, refused } = await openHome();
  for (let n = 0; n < 100; n++) await add.goal(1);
  expect(await refused(() => add.goal(1))).toEqual({ problem: 'limitReached', value: 'goals' });
});
