import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';
import { DiskFailure, draft, openFixture, type Fixture } from '../../testing/fixture';

const PERCENTS = [10, 25, 50, 75, 100];
const SEQUENCES = 2000;

/** One goal as a person would keep it on paper. A correction overwrites its line, and a void blanks it. */
interface Model {
  target: number;
  lines: { id: string; signed: number }[];
  completed: boolean;
  fired: { percent: number; reachedAt: string; targetAmount: number }[];
  pending: number[];
}

const savedIn = ({ lines }: Model) => lines.reduce((total, { signed }) => total + signed, 0);

function everMetTarget({ lines, target }: Model): boolean {
  let held = 0;
  return lines.some(({ signed }) => (held += signed) >= target);
}

const amount = fc.integer({ min: 1, max: 45 });
const signed = fc.oneof(
  amount,
  amount,
  amount.map((size) => -size),
);
const failsAt = fc.oneof(
  { arbitrary: fc.constant(null), weight: 4 },
  { arbitrary: fc.integer({ min: 1, max: 20 }), weight: 1 },
);
const anyChange = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('add'), signed }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('correct'), line: fc.nat(), signed }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('void'), line: fc.nat() }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('retarget'), target: fc.integer({ min: 1, max: 150 }) }) },
);
type Change = typeof anyChange extends fc.Arbitrary<infer Value> ? Value : never;
const anyStep = fc.oneof(
  { weight: 24, arbitrary: fc.record({ change: anyChange, failsAt }) },
  { weight: 4, arbitrary: fc.constant('celebrate') },
  { weight: 1, arbitrary: fc.constant('reopen') },
  { weight: 1, arbitrary: fc.constant('transfer') },
);

/** Makes the change in the model, and returns the same change for the planner. Null when there is no line to change. */
function applied(model: Model, change: Change, goalId: string): core.Job<void> | null {
  if (change.kind === 'retarget') {
    model.target = change.target;
    return async (scope) => void (await core.saveGoal(scope, draft.goal(change.target), goalId));
  }
  if (change.kind === 'add') {
    const line = { id: '', signed: change.signed };
    model.lines.push(line);
    return async (scope) => void (line.id = await core.addGoalEntry(scope, goalId, draft.saving(line.signed)));
  }
  const live = model.lines.filter((line) => line.signed !== 0);
  const line = live[change.line % live.length];
  if (!line) return null;
  line.signed = change.kind === 'void' ? 0 : change.signed;
  if (change.kind === 'void') return (scope) => core.voidGoalEntry(scope, line.id);
  return async (scope) => void (line.id = await core.correctGoalEntry(scope, line.id, draft.saving(line.signed)));
}

function settle(model: Model, reachedAt: string): void {
  const { target } = model;
  model.completed = savedIn(model) >= target || (model.completed && everMetTarget(model));
  for (const percent of PERCENTS) {
    if (savedIn(model) * 100 < target * percent || model.fired.some((event) => event.percent === percent)) continue;
    model.fired.push({ percent, reachedAt, targetAmount: target });
    model.pending.push(percent);
  }
}

/** Read from the tables themselves, so that a doubled event could not hide. */
function stored({ memory }: Fixture) {
  const rows = (query: string) => memory.sqlite.exec(query)[0]?.values ?? [];
  const events = rows('SELECT percent, reachedAt, targetAmount, awaitsCelebration FROM milestones ORDER BY seq');
  return {
    completed: rows('SELECT status FROM goals')[0]?.[0] === 'completed',
    fired: events.map(([percent, reachedAt, targetAmount]) => ({ percent, reachedAt, targetAmount })),
    pending: events.filter((event) => event[3]).map(([percent]) => percent),
  };
}

test('each milestone is recorded exactly when first crossed, and celebrated at most once', async () => {
  const app = await openFixture();
  const seen = { saved: 0, refused: 0, failed: 0, celebrate: 0, reopen: 0, transfer: 0, reactivated: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 150 }),
      fc.array(anyStep, { minLength: 3, maxLength: 10 }),
      async (target, steps) => {
        // Far quicker than a new database for each sequence.
        await app.memory.exec('DELETE FROM milestones; DELETE FROM goalEntries; DELETE FROM goals');
        const goalId = await app.write(core.saveGoal, draft.goal(target));
        let model: Model = { target, lines: [], completed: false, fired: [], pending: [] };
        const celebrated: number[] = [];

        for (const step of steps) {
          app.now = new Date(app.now.getTime() + 1000);
          if (typeof step === 'string') seen[step] += 1;
          if (step === 'reopen') await app.reopen();
          else if (step === 'transfer') {
            await app.importText(await app.exportText());
            model.pending = [];
          } else if (step === 'celebrate') {
            const sheet = await app.read(core.pendingCelebration);
            expect(sheet?.percents ?? []).toEqual(model.pending);
            if (sheet) await app.write(core.dismissCelebration, sheet);
            celebrated.push(...(sheet?.percents ?? []));
            model.pending = [];
          } else {
            const next = structuredClone(model);
            const job = applied(next, step.change, goalId);
            if (!job) continue;
            app.driver.failAt(step.failsAt);
            const error = await app.planner.write(job).catch((thrown: unknown) => thrown);
            app.driver.failAt(null);
            if (error instanceof DiskFailure) seen.failed += 1;
            else if (savedIn(next) < 0) {
              expect(error).toBeInstanceOf(core.Refusal);
              seen.refused += 1;
            } else {
              expect(error).toBeUndefined();
              settle(next, app.now.toISOString());
              seen.saved += 1;
              seen.reactivated += Number(model.completed && !next.completed);
              model = next;
            }
          }

          expect(stored(app)).toEqual({ completed: model.completed, fired: model.fired, pending: model.pending });
        }
        expect((await app.read(core.goalStandings))[0]?.saved).toBe(savedIn(model));
        expect(celebrated).toEqual([...new Set(celebrated)]);
      },
    ),
    { seed: 8, numRuns: SEQUENCES },
  );
  // The sequences prove little unless every kind of step really came up.
  expect(Object.entries(seen).filter(([, count]) => count < 50)).toEqual([]);
});
