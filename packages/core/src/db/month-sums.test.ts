import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';
import { day, draft, openHome } from '../../testing/fixture';
import { leftOver, sumsIn } from '../plan/sums';

const anyDay = fc.oneof(
  fc.integer({ min: 0, max: 130 }).map((offset) => core.plusDays(day('2023-11-25'), offset)),
  fc.constantFrom(...['2023-12-01', '2023-12-31', '2024-01-01', '2024-02-01', '2024-02-29'].map(day)),
);
const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'correct', 'void', 'plan', 'import'),
  type: fc.constantFrom(...core.ENTRY_TYPES),
  partner: fc.constantFrom(...core.PARTNERS),
  category: fc.nat(2),
  date: anyDay,
  amount: fc.integer({ min: 1, max: 9999 }),
});
const span = fc.record({ start: anyDay, end: anyDay });

test(
  'the sums kept by month agree with the entries, over any span and after any changes',
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 25 }),
      fc.array(span, { minLength: 8, maxLength: 8 }),
      async (steps, spans) => {
        const { app, checking, add } = await openHome({ household: { cycleType: 'weekly' } });
        const [food, toAccountId] = [await add.category('Food'), await add.account()];
        const categories = [food, await add.category('Fun'), null];
        const active: core.Id[] = [];
        for (const { action, category, amount, ...details } of steps) {
          const entry = draft.entry(checking, amount, { ...details, toAccountId, categoryId: categories[category] });
          const target = action === 'correct' || action === 'void' ? active.shift() : undefined;
          if (action === 'plan') await add.plan(details.date, { [food]: amount });
          else if (action === 'import') await app.importText(await app.exportText());
          else if (!target) active.push(await app.write(core.addEntry, entry));
          else if (action === 'void') await app.write(core.voidEntry, target);
          else active.push(await app.write(core.correctEntry, target, entry));
        }

        const { transactions, allocations }: core.PlanFile = JSON.parse(await app.exportText());
        expect((await app.read(core.currentUsage)).transactions).toBe(active.length);
        for (const within of spans) {
          const total = (type: string, categoryId: core.Id | null, partner?: core.Partner) =>
            transactions
              .filter((entry) => entry.status === 'active' && core.spanHolds(within, entry.date))
              .filter((entry) => entry.type === type && entry.categoryId === categoryId)
              .reduce((sum, entry) => sum + (entry.partner === (partner ?? entry.partner) ? entry.amount : 0), 0);
          const planned = core.sumOf(allocations, (one) =>
            core.spanHolds(within, one.cycleStart) ? one.plannedAmount : 0,
          );
          const sums = await app.read(sumsIn, within);
          for (const categoryId of categories) {
            expect(sums.get(categoryId)).toEqual({
              planned: categoryId === food ? planned : 0,
              spent: total('expense', categoryId),
              refunded: categoryId ? total('income', categoryId) : 0,
              spentBy: core.PARTNERS.map((partner) => total('expense', categoryId, partner)),
            });
            expect([...(await app.read(sumsIn, within, categoryId))]).toEqual([[categoryId, sums.get(categoryId)]]);
          }
          const left = await app.read(leftOver, [{ ...within, categoryId: food }]);
          expect(left.get(food)).toBe(planned - total('expense', food) + total('income', food));
        }
        app.close();
      },
    );
    await fc.assert(property, { numRuns: 25 });
  },
);
