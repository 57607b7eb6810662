import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';
import { day, draft, openHome } from '../../testing/fixture';

const DAY_MS = 86_400_000;
const FIRST = Date.UTC(2027, 9, 1);
const dayAt = (offset: number) => new Date(FIRST + offset * DAY_MS).toISOString().slice(0, 10) as core.Day;
/** Both changes of daylight saving, a new year and a leap day. */
const WINDOW = Array.from({ length: 220 }, (_, offset) => dayAt(offset));

const anyDay = fc.constantFrom(...WINDOW);
const anyRule = fc.record({
  cycleType: fc.constantFrom(...core.CYCLE_TYPES),
  anchorDate: fc.oneof(
    fc.integer({ min: -4000, max: 4000 }).map(dayAt),
    fc.constantFrom(...['29', '30', '31'].map((date) => day(`2026-01-${date}`))),
  ),
});
const anyChanges = fc.array(fc.record({ rule: anyRule, from: anyDay }), { maxLength: 4 });

function startsCycle({ cycleType, anchorDate }: core.CycleRule, date: core.Day): boolean {
  const dayOfMonth = Number(date.slice(8));
  const sinceAnchor = (Date.parse(date) - Date.parse(anchorDate)) / DAY_MS;
  const endsMonth = new Date(Date.parse(date) + DAY_MS).getUTCDate() === 1;
  const wanted = Number(anchorDate.slice(8));
  return {
    weekly: sinceAnchor % 7 === 0,
    biweekly: sinceAnchor % 14 === 0,
    semimonthly: dayOfMonth === 1 || dayOfMonth === 16,
    monthly: dayOfMonth === wanted || (endsMonth && dayOfMonth < wanted),
  }[cycleType];
}

test('after any history of changes, cycles tile the days and start where the rule in force says', () => {
  fc.assert(
    fc.property(anyRule, anyChanges, (first, changes) => {
      const payCycle = changes.reduce<core.PayCycleRecord>(
        (before, { rule, from }) => core.withRuleFrom(before, rule, from),
        first,
      );
      const cuts = (payCycle.earlier ?? []).map(({ until }) => until);
      expect(cuts).toEqual([...new Set(cuts)].sort());

      const cycles = WINDOW.map((date) => core.cycleOn(payCycle, date));
      const distinct = [...new Map(cycles.map((cycle) => [JSON.stringify(cycle), cycle])).values()];
      expect(WINDOW.filter((date) => distinct.filter((cycle) => core.spanHolds(cycle, date)).length !== 1)).toEqual([]);
      expect(WINDOW.filter((date, at) => !core.spanHolds(cycles[at]!, date))).toEqual([]);

      const ruleOn = (date: core.Day) => changes.findLast(({ from }) => from <= date)?.rule ?? first;
      expect(WINDOW.filter((date, at) => cycles[at]?.start === date)).toEqual(
        WINDOW.filter((date) => cuts.includes(date) || startsCycle(ruleOn(date), date)),
      );
      expect(cuts.filter((cut) => !changes.some(({ from }) => from === cut))).toEqual([]);

      expect(distinct.slice(0, -1).map((cycle) => core.cycleAfter(payCycle, cycle))).toEqual(distinct.slice(1));
      expect(distinct.slice(1).map((cycle) => core.cycleBefore(payCycle, cycle))).toEqual(distinct.slice(0, -1));
      expect(core.cyclesTouching(payCycle, { start: dayAt(0), end: dayAt(WINDOW.length - 1) })).toBe(distinct.length);
    }),
    { seed: 6, numRuns: 250 },
  );
});

test('through any changes of cycle, each figure is its plain sum, lines add up to totals, and no amount is lost', async () => {
  const near = fc.constantFrom(...WINDOW.slice(0, 70));
  const amount = fc.integer({ min: 1, max: 500_00 });
  const household = fc.record({
    rule: anyRule,
    plans: fc.array(fc.tuple(near, amount, amount), { minLength: 1, maxLength: 3 }),
    changes: fc.array(fc.tuple(anyRule, near), { maxLength: 3 }),
    entries: fc.array(
      fc.record({
        date: near,
        amount,
        type: fc.constantFrom(...core.ENTRY_TYPES),
        category: fc.nat(2),
        partner: fc.constantFrom(...core.PARTNERS),
        voided: fc.boolean(),
      }),
      { minLength: 8, maxLength: 14 },
    ),
  });

  await fc.assert(
    fc.asyncProperty(household, async ({ rule, plans, changes, entries }) => {
      const { app, add, checking } = await openHome({ today: dayAt(0), household: rule });
      const ids = [await add.category('Food'), await add.category('Fun'), null] as const;
      const toAccountId = await add.account();
      await app.write(core.setCarryOver, ids[0], true);
      await app.write(
        core.addRecurring,
        draft.item(checking, { frequency: 'weekly', startDate: dayAt(0), categoryId: ids[1] }),
      );
      for (const [date, food, fun] of plans) await add.plan(date, { [ids[0]]: food, [ids[1]]: fun });
      for (const { amount, category, voided, ...details } of entries) {
        const id = await add.entry(amount, { ...details, toAccountId, categoryId: ids[category] });
        if (voided) await app.write(core.voidEntry, id);
      }
      for (const [next, from] of changes) await app.write(core.changePayCycle, { ...next, from });
      await app.write(core.setCategoryArchived, ids[1], true);

      const { allocations, categories } = JSON.parse(await app.exportText()) as core.PlanFile;
      const payCycle = await app.read(core.currentPayCycle);
      let [carried, plannedInAll] = [0, 0];
      for (
        let cycle = core.cycleOn(payCycle, dayAt(-32));
        cycle.start < dayAt(70);
        cycle = core.cycleAfter(payCycle, cycle)
      ) {
        const { lines, totals, byPartner } = await app.read(core.cycleFigures, cycle.end);
        const holds = (date: core.Day) => core.spanHolds(cycle, date);
        const expected = ids.map((id, at) => {
          const own = entries.filter((entry) => entry.category === at && !entry.voided && holds(entry.date));
          const total = (type: string) => core.sumOf(own, (entry) => (entry.type === type ? entry.amount : 0));
          const figures = {
            planned: core.sumOf(allocations, (one) =>
              one.categoryId === id && holds(one.cycleStart) ? one.plannedAmount : 0,
            ),
            spent: total('expense'),
            refunded: id ? total('income') : 0,
            carried: at === 0 ? carried : 0,
            billsDue: at === 1 ? WINDOW.filter((date, offset) => offset % 7 === 0 && holds(date)).length * 1000_00 : 0,
          };
          const remaining = figures.planned + figures.carried - figures.spent + figures.refunded;
          const line = lines.find((one) => one.id === (id ?? core.UNCATEGORIZED)) ?? core.emptyLine(null);
          expect(line).toMatchObject({ ...figures, remaining });
          return { ...figures, remaining };
        });
        for (const name of ['planned', 'spent', 'refunded', 'carried', 'remaining', 'billsDue'] as const)
          expect(totals[name]).toBe(core.sumOf(expected, (line) => line[name]));
        expect(core.sumOf(byPartner, ({ spent }) => spent)).toBe(totals.spent);
        if (cycle.start >= categories[0]!.carryFrom!) carried = expected[0]!.remaining;
        plannedInAll += totals.planned;
      }
      expect(plannedInAll).toBe(core.sumOf(allocations, ({ plannedAmount }) => plannedAmount));
      app.close();
    }),
    { seed: 7, numRuns: 15 },
  );
});
