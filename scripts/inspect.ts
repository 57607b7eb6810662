// Prints the figures that the screens would show for an export file.
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import * as core from '@planner/core';
import { memoryDriver } from '@planner/core/testing';
import { failureText, fileRefusalText } from '../apps/mobile/locales/refusals';

const USAGE = 'Usage: npm run -s inspect -- FILE [--today YYYY-MM-DD]';

async function shownFigures(scope: core.Scope): Promise<object> {
  const { netWorth, accounts } = await core.accountsOverview(scope);
  const { cycle, daysLeft, totals, lines } = await core.cycleReport(scope);
  const { standings } = await core.goalsOverview(scope);
  const { soon } = await core.upcomingGlance(scope);
  const projections = await core.projectBalances(scope, core.GLANCE_DAYS);
  const categories = lines.map(({ category, planned, spent, refunded, carried, remaining, billsDue }) => [
    category?.id ?? 'none',
    { planned, spent, refunded, carried, remaining, billsDue },
  ]);
  return {
    netWorth,
    balances: Object.fromEntries(accounts.map(({ id, balance }) => [id, balance])),
    cycle: {
      start: cycle.start,
      end: cycle.end,
      daysLeft,
      planned: totals.planned,
      spent: totals.spent,
      categories: Object.fromEntries(categories),
    },
    goals: Object.fromEntries(standings.map(({ goal, saved, reached }) => [goal.id, { saved, milestones: reached }])),
    upcoming: soon.map(({ item, due, amount }) => ({ recurringId: item.id, date: due, amount })),
    lowest: Object.fromEntries(projections.map(({ account, lowest }) => [account.id, lowest])),
  };
}

async function inspect(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { today: { type: 'string' } }, allowPositionals: true });
  const [path] = positionals;
  const today = values.today ?? core.localDay(new Date());
  if (!path || positionals.length > 1) throw new Error(USAGE);
  if (!core.isDay(today)) throw new core.Refusal('badDate', { at: '--today' });

  core.checkFileSize((await stat(path)).size);
  const file = await core.readPlanFile(core.planFileText(await readFile(path)), today);
  const planner = await core.openPlanner({
    driver: await memoryDriver(),
    clock: () => core.localInstant(today, 12),
    newId: randomUUID,
    hasLifetime: () => true,
  });
  await planner.restore(file);
  console.log(JSON.stringify(await planner.read(shownFigures), null, 2));
}

inspect().catch((error: unknown) => {
  console.error(error instanceof core.Refusal ? fileRefusalText(error) : failureText(error));
  process.exitCode = 1;
});
