import { describe, expect, test } from 'vitest';
import * as core from '..';
import { generateHousehold } from '../../testing';
import { day, draft, openFixture, refusalOf, sampleText, type Fixture } from '../../testing/fixture';
import { exportWith, RELEASED_TODAY, releasedExport } from '../../testing/released';
import { noteLockSetting } from '../household/household';

async function holdingReleased() {
  const app = await openFixture({ today: RELEASED_TODAY });
  await app.importText(releasedExport());
  return app;
}

describe('export, erase, import', () => {
  test('gives identical rows in every table', async () => {
    const app = await openFixture({ today: '2026-06-24' });
    await app.loadSample('six-months');
    const [rows, report, text] = [app.dump(), await app.read(core.cycleReport), await app.exportText()];
    expect(rows.transactions).toHaveLength(JSON.parse(sampleText('six-months')).transactions.length);

    await app.planner.erase();
    expect(Object.values(app.dump()).flat()).toEqual([]);
    await app.importText(text);
    expect(app.dump()).toEqual(rows);
    expect(await app.read(core.cycleReport)).toEqual(report);
  });

  test('keeps a plan of several chunks whole, and reports progress that rises to 1', { timeout: 60_000 }, async () => {
    const app = await openFixture();
    const household = generateHousehold(3, 'medium', app.today);
    const shares: Record<string, number[]> = { read: [], restore: [], export: [] };
    const noting = (step: string) => (share: number) => void shares[step]?.push(share);

    await app.planner.restore(
      await core.readPlanFile(JSON.stringify(household), app.today, noting('read')),
      noting('restore'),
    );
    const exported = JSON.parse((await app.read(core.exportParts, noting('export'))).join(''));
    expect(exported).toEqual({ ...household, exportedAt: app.now.toISOString() });
    for (const told of Object.values(shares)) {
      expect(told.length).toBeGreaterThan(3);
      expect(told).toEqual(told.toSorted((a, b) => a - b));
      expect(told.at(-1)).toBe(1);
    }
  });
});

test('the export has the spec’s name and top level', async () => {
  const exported = JSON.parse(await (await holdingReleased()).exportText());
  expect(core.exportFileName(day('2026-03-10'))).toBe('household-2026-03-10.json');
  expect(Object.keys(exported).join(' ')).toBe(
    'format schemaVersion exportedAt household accounts categories transactions receiptLines payCycle allocations goals goalEntries milestones recurring',
  );
  expect(exported).toMatchObject({ format: 'household-plan', schemaVersion: 1 });
});

describe('an import', () => {
  test('replaces the plan, leaving nothing of the old one in any figure', async () => {
    const [used, fresh] = [await openFixture({ today: RELEASED_TODAY }), await holdingReleased()];
    await used.loadSample('six-months');
    await used.importText(releasedExport());
    expect(used.dump()).toEqual(fresh.dump());
    expect(await used.read(core.cycleReport)).toEqual(await fresh.read(core.cycleReport));
  });

  test('celebrates nothing, and records the milestones that its totals have passed', async () => {
    const app = await holdingReleased();
    await app.write(core.addGoalEntry, 'trip', draft.saving(300_00));
    expect(await app.read(core.pendingCelebration)).toMatchObject({ percents: [50] });

    await app.importText(exportWith({ milestones: [], 'goals[0].targetAmount': 270_00 }));
    expect(await app.read(core.pendingCelebration)).toBeNull();
    expect((await app.read(core.goalsOverview)).standings).toMatchObject([
      { reached: [10, 25, 50, 75, 100], goal: { status: 'completed' } },
    ]);
    await app.write(core.addGoalEntry, 'trip', draft.saving(1_00));
    expect(await app.read(core.pendingCelebration)).toBeNull();
  });

  test.each([true, false])('leaves the device’s lock at %s', async (locked) => {
    const app = await holdingReleased();
    await app.write(noteLockSetting, locked);
    await app.importText(exportWith({ 'household.lockEnabled': !locked }));
    expect((await app.read(core.findHousehold))?.lockEnabled).toBe(locked);
  });

  test('does not lock a fresh install', async () => {
    const app = await openFixture({ household: null });
    await app.importText(exportWith({ 'household.lockEnabled': true }));
    expect((await app.read(core.findHousehold))?.lockEnabled).toBe(false);
  });

  test('over the free limits is read-only, and can still be exported and erased', async () => {
    const app = await openFixture({ lifetime: false });
    await app.loadSample('six-months');
    expect(await refusalOf(app.write(core.saveCategory, draft.category('New')))).toEqual({ problem: 'readOnly' });
    expect(JSON.parse(await app.exportText()).transactions.length).toBeGreaterThan(150);
    await app.planner.erase();
    expect(await app.read(core.findHousehold)).toBeNull();
  });
});

describe('what a restore would lose', () => {
  const lossFrom = async (app: Fixture, text: string) =>
    app.read(core.restoreLoss, await core.readPlanFile(text, app.today));

  test('is nothing for the device’s own export, or a file that only adds', async () => {
    const app = await holdingReleased();
    const rent = { recurringId: 'rent', occurrenceDate: day('2026-05-01') };
    await app.write(core.adjustOccurrence, rent, { due: day('2026-05-02'), amount: 5 });
    await app.write(core.setSkipped, rent, true);
    const nothing = { missing: 0, missingByTable: [], different: 0 };
    const own = await app.exportText();
    expect(await lossFrom(app, own)).toEqual(nothing);
    expect(await lossFrom(await openFixture(), own)).toEqual(nothing);
  });

  test('counts records that the file lacks by table, and those it holds in another state', async () => {
    const app = await holdingReleased();
    await app.write(core.addEntry, draft.entry('checking', 5_00));
    await app.write(core.correctEntry, 'market', draft.entry('card', 70_00));
    await app.write(core.voidEntry, 'salary');
    await app.write(core.setSkipped, { recurringId: 'rent', occurrenceDate: day('2026-05-01') }, true);
    expect(await lossFrom(app, releasedExport())).toEqual({
      missing: 4,
      missingByTable: [
        { table: 'transactions', count: 2 },
        { table: 'receiptLines', count: 2 },
      ],
      different: 3,
    });
  });
});

describe('nothing readable stays in the database file', () => {
  const readable = (app: Fixture, words: string[]) => {
    const bytes = Buffer.from(app.memory.sqlite.export());
    return words.filter((word) => bytes.includes(word));
  };
  const [OLD, NEW] = [
    ['Corner Grocer', 'corner grocer', 'Emergency fund', '2026-02'],
    ['Sample household', 'Partner B', 'Passports', 'epicerie', 'housing', '2026-03'],
  ];

  async function importedTwice() {
    const app = await openFixture();
    await app.importText(JSON.stringify(generateHousehold(1, 'small', app.today)));
    await app.reopen();
    expect(readable(app, OLD)).toEqual(OLD);
    await app.reopen();
    await app.importText(releasedExport());
    return app;
  }

  test('of the plan that an import replaced', async () => {
    expect(readable(await importedTwice(), [...OLD.slice(0, 3), ...NEW])).toEqual(NEW);
  });

  test('after an erase', async () => {
    const app = await importedTwice();
    await app.planner.erase();
    expect(readable(app, [...OLD, ...NEW])).toEqual([]);
  });

  test('or in a write-ahead log, which saves use and an import or an erase ends', async () => {
    const app = await holdingReleased();
    const journal = () => app.memory.sqlite.exec('PRAGMA journal_mode')[0]?.values[0]?.[0];
    for (const replace of [() => app.importText(releasedExport()), () => app.planner.erase()]) {
      await app.write(core.addEntry, draft.entry('checking', 5_00));
      expect(journal()).toBe('wal');
      await replace();
      expect(journal()).toBe('truncate');
    }
  });

  test('after an erase that could not shrink the file', async () => {
    const app = await importedTwice();
    const { exec } = app.memory;
    app.memory.exec = (script) => (script === 'VACUUM' ? Promise.reject(new Error('disk is full')) : exec(script));
    await app.planner.erase();
    expect(await app.memory.all('PRAGMA freelist_count', [])).not.toEqual([{ freelist_count: 0 }]);
    expect(readable(app, [...OLD, ...NEW])).toEqual([]);
  });
});
