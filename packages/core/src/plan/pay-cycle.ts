import sql from 'sql-template-tag';
import type * as z from 'zod';
import { sumOf } from '../collections';
import { earlierDay, plusDays, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { anyRow, saveSingle, selectRecords } from '../db/store';
import type { Minor } from '../money/minor';
import * as field from '../records/fields';
import { cycleRule, type PayCycleRecord } from '../records/schemas';
import { Refusal } from '../refusal';
import { cycleOn, cycleRun, withRuleFrom, type Cycle } from './cycles';
import { sumsIn } from './sums';

export const cycleChangeDraft = cycleRule.extend({ from: field.day });
export type CycleChangeDraft = z.input<typeof cycleChangeDraft>;

const PREVIEWED_CYCLES = 5;

async function storedPayCycle({ db }: Scope): Promise<PayCycleRecord> {
  const [payCycle] = await selectRecords(db, 'payCycle');
  if (!payCycle) throw new Refusal('notFound');
  return payCycle;
}

export function currentPayCycle(scope: Scope): Promise<PayCycleRecord> {
  return scope.shared(storedPayCycle);
}

function plannedBefore({ db }: Scope, day: Day): Promise<boolean> {
  return anyRow(db, sql`SELECT 1 FROM allocations WHERE cycleStart < ${day} AND plannedAmount > 0`);
}

async function changedPayCycle(
  scope: Scope,
  draft: CycleChangeDraft,
): Promise<{ payCycle: PayCycleRecord; allTime: boolean }> {
  const { from, ...rule } = field.parsed(cycleChangeDraft, draft);
  const before = await currentPayCycle(scope);
  const { start } = cycleOn(before, scope.today);
  if (from < start && (await plannedBefore(scope, start))) throw new Refusal('changeInPast', { at: 'from' });
  const allTime = !(await plannedBefore(scope, from));
  return { payCycle: allTime ? rule : withRuleFrom(before, rule, from), allTime };
}

export interface CycleChangePreview {
  /** No earlier cycle has a plan, so the new rule holds for all dates. */
  allTime: boolean;
  cycles: (Cycle & { planned: Minor })[];
}

export async function previewCycleChange(scope: Scope, draft: CycleChangeDraft): Promise<CycleChangePreview> {
  const { payCycle, allTime } = await changedPayCycle(scope, draft);
  const cycles = [];
  for (const cycle of cycleRun(
    payCycle,
    allTime ? earlierDay(scope.today, draft.from) : plusDays(draft.from, -1),
    PREVIEWED_CYCLES,
  )) {
    cycles.push({ ...cycle, planned: sumOf([...(await sumsIn(scope, cycle)).values()], ({ planned }) => planned) });
  }
  return { allTime, cycles };
}

export async function changePayCycle(scope: Scope, draft: CycleChangeDraft): Promise<void> {
  await saveSingle(scope.db, 'payCycle', (await changedPayCycle(scope, draft)).payCycle);
}
