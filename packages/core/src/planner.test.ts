import sql from 'sql-template-tag';
import { describe, expect, test, vi } from 'vitest';
import * as core from '.';
import { memoryDriver } from '../testing';
import { DiskFailure, draft, failingDriver, openHome, sampleText } from '../testing/fixture';
import { releasedDatabase } from '../testing/released';

const open = (driver: core.SqlDriver) =>
  core.openPlanner({ driver, clock: () => new Date(), newId: () => 'id', hasLifetime: () => false });
const pause = () => new Promise((resolve) => setTimeout(resolve));

describe('opening', () => {
  const changed = (change: (bytes: Buffer) => unknown) => {
    const bytes = Buffer.from(releasedDatabase());
    change(bytes);
    return bytes;
  };
  const USER_VERSION_OFFSET = 60;

  test.each([
    ['from a newer version', changed((bytes) => bytes.writeInt32BE(999, USER_VERSION_OFFSET)), 'newerDatabase'],
    ['that has lost its version', changed((bytes) => bytes.writeInt32BE(0, USER_VERSION_OFFSET)), 'already exists'],
  ])('a database %s is refused and left untouched', async (_, bytes, message) => {
    const driver = await memoryDriver(Uint8Array.from(bytes));
    await expect(open(driver)).rejects.toThrow(message);
    expect(bytes.equals(driver.sqlite.export())).toBe(true);
  });

  test.each([
    ['with a damaged header', changed((bytes) => bytes.fill(0xff, 0, 40)), 'not a database'],
    ['with a damaged schema', changed((bytes) => bytes.fill(0xff, 100, 4096)), 'malformed'],
    ['cut short', Buffer.from(releasedDatabase()).subarray(0, 20_000), 'malformed'],
  ])('a database %s is refused before anything is written to it', async (_, bytes, message) => {
    const driver = await memoryDriver(Uint8Array.from(bytes));
    const exec = vi.spyOn(driver, 'exec');
    await expect(open(driver)).rejects.toThrow(message);
    expect(exec.mock.settledResults.filter(({ type }) => type === 'fulfilled')).toEqual([]);
  });

  test('a first launch that fails at any statement starts clean the next time', async () => {
    const counted = failingDriver(await memoryDriver());
    await open(counted);
    for (let nth = 1; nth <= counted.statements; nth++) {
      const driver = failingDriver(await memoryDriver());
      driver.failAt(nth);
      await expect(open(driver)).rejects.toThrow(DiskFailure);
      expect(await (await open(driver)).read(core.findHousehold)).toBeNull();
    }
  });
});

describe('the queue', () => {
  test('runs jobs one at a time and in order, past one that fails', async () => {
    const enqueue = core.serialQueue();
    const events: string[] = [];
    const job = (name: string) =>
      enqueue(async () => {
        events.push(`${name} starts`);
        await pause();
        events.push(`${name} ends`);
        if (name === 'b') throw new Error(name);
        return name;
      });
    expect(await Promise.allSettled(['a', 'b', 'c'].map(job))).toMatchObject([
      { value: 'a' },
      { reason: { message: 'b' } },
      { value: 'c' },
    ]);
    expect(events).toEqual(['a starts', 'a ends', 'b starts', 'b ends', 'c starts', 'c ends']);
  });

  test('no read sees a half-made change, and a failed one takes no other with it', async () => {
    const { app, checking, add } = await openHome();
    const balance = async () => (await app.read(core.accountsOverview)).netWorth;
    const abandoned = app.planner.write(async (scope) => {
      await core.addEntry(scope, draft.entry(checking, 500));
      await pause();
      throw new Error('Abandoned');
    });
    expect(await Promise.allSettled([abandoned, balance(), add.entry(7), balance()])).toMatchObject([
      { status: 'rejected' },
      { value: 0 },
      { status: 'fulfilled' },
      { value: -7 },
    ]);
  });

  test('saves made at once can’t pass a limit together', async () => {
    const { app, add } = await openHome({ lifetime: false });
    const results = await Promise.allSettled([add.account(), add.account(), add.account(), add.account()]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'rejected']);
    expect((await app.read(core.currentUsage)).accounts).toBe(3);
  });

  test('an export made during an import holds the new plan whole', async () => {
    const { app } = await openHome();
    const file = await core.readPlanFile(sampleText('starter'), app.today);
    const [, during] = await Promise.all([
      app.planner.restore(file, async () => void (await pause())),
      app.exportText(),
    ]);
    expect(during).toBe(await app.exportText());
    expect(JSON.parse(during).transactions).toHaveLength(file.transactions.length);
  });
});

test('references are enforced again after an import, even one that failed', async () => {
  const { app } = await openHome();
  const orphan = () =>
    app.planner.write(({ db }) => db.all(sql`UPDATE transactions SET accountId = 'nowhere' WHERE seq = 1`));
  await app.loadSample('starter');
  await expect(orphan()).rejects.toThrow('FOREIGN KEY');
  app.driver.failAt(5);
  await expect(app.loadSample('starter')).rejects.toThrow(DiskFailure);
  await expect(orphan()).rejects.toThrow('FOREIGN KEY');
});

test('a shared answer is worked out once, and again after a change, a failed change or midnight', async () => {
  const { app, add } = await openHome();
  let runs = 0;
  const counted = async () => (runs += 1);
  const ask = () => app.planner.read((scope) => scope.shared(counted));
  expect([await ask(), await ask()]).toEqual([1, 1]);
  await add.entry(100);
  expect(await ask()).toBe(2);
  const undone = app.planner.write(async (scope) => Promise.reject(new Error(`run ${await scope.shared(counted)}`)));
  await expect(undone).rejects.toThrow('run 3');
  expect(await ask()).toBe(4);
  app.setToday(core.plusDays(app.today, 1));
  expect(await ask()).toBe(5);
});
