import { describe, expect, test } from 'vitest';
import * as core from '..';
import { draft, openFixture, type Fixture } from '../../testing/fixture';
import { RELEASED_TODAY, releasedDatabase, releasedExport } from '../../testing/released';

const freshInstall = () => openFixture({ today: RELEASED_TODAY, household: null });

const ways: Record<string, (app: Fixture) => Promise<void>> = {
  database: (app) => app.open(releasedDatabase()),
  export: (app) => app.importText(releasedExport()),
};

describe.each(Object.entries(ways))('the version 1 %s', (_, load) => {
  test('opens with every record and field', async () => {
    const app = await freshInstall();
    await load(app);
    const released = JSON.parse(releasedExport());
    const exported = JSON.parse(await app.exportText());
    for (const table of core.TABLES) expect(exported[table]).toMatchObject(released[table]);
  });

  test('gives its figures, and takes a new entry', async () => {
    const app = await freshInstall();
    await load(app);
    await app.write(core.addEntry, draft.entry('checking', 10_00, { categoryId: 'food' }));

    const { accounts, netWorth } = await app.read(core.accountsOverview);
    expect(accounts.map(({ balance }) => balance)).toEqual([3555_00, -375_00, 1000_00]);
    expect(netWorth).toBe(4180_00);
    expect((await app.read(core.cycleFigures)).lines).toMatchObject([
      { id: 'food', planned: 400_00, carried: 65_00, spent: 90_00, refunded: 5_00, remaining: 380_00 },
      { id: 'housing', planned: 1200_00, spent: 1200_00, remaining: 0 },
    ]);
    expect((await app.read(core.goalsOverview)).standings).toMatchObject([{ saved: 270_00, reached: [10, 25] }]);
    expect((await app.read(core.upcomingGlance)).soon).toMatchObject([
      { due: '2026-03-31', amount: 200_00 },
      { due: '2026-04-03', amount: 1100_00 },
    ]);
    expect((await app.read(core.feedPage, { text: 'creme' })).entries).toMatchObject([{ id: 'shop' }]);
  });
});

test('the version 1 database keeps its pending celebration, and ends up with the schema of a fresh install', async () => {
  const app = await freshInstall();
  const schema = () => app.memory.all('SELECT type, name, sql FROM sqlite_schema ORDER BY name', []);
  const fresh = await schema();
  await app.open(releasedDatabase());
  expect(await schema()).toEqual(fresh);
  expect(await app.memory.all('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
  expect(await app.read(core.pendingCelebration)).toMatchObject({ percents: [25] });
});
