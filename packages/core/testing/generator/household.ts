import {
  cycleAfter,
  cycleOn,
  FILE_FORMAT,
  FILE_VERSION,
  FREE_LIMITS,
  groupedBy,
  LIFETIME_LIMITS,
  monthAround,
  plusMonths,
  spanLength,
  storedOpening,
  sumOf,
  type AccountRecord,
  type AllocationRecord,
  type Day,
  type PayCycleRecord,
  type PlanFile,
  type Usage,
} from '../../src';
import { ACCOUNTS, EARNING, nth, SPENDING, type CategorySketch } from './catalog';
import { seededDice, type Dice } from './dice';
import { everydayEntry, ledgerOf, type EntrySketch } from './entries';
import { savingsOf } from './goals';
import { recurringItems, settleOccurrences } from './recurring';
import { near, noonOf, PARTNER_MIX, type Setting, type SketchedCategory } from './setting';

interface Shape extends Usage {
  months: number;
  expenseCategories: number;
  entriesPerGoal: number;
}

/** Saves that the largest household still has room for. */
export const ROOM_FOR_SAVES = 100;

export const HOUSEHOLD_SIZES = {
  /** Fits the free tier. */
  small: { ...FREE_LIMITS, transactions: 100, months: 2, expenseCategories: 8, entriesPerGoal: 8 },
  medium: {
    accounts: 20,
    transactions: 10_000,
    goals: 10,
    recurring: 50,
    months: 60,
    expenseCategories: SPENDING.length,
    entriesPerGoal: 50,
  },
  limits: {
    ...LIFETIME_LIMITS,
    transactions: LIFETIME_LIMITS.transactions - ROOM_FOR_SAVES,
    months: 120,
    expenseCategories: SPENDING.length,
    entriesPerGoal: 100,
  },
} satisfies Record<string, Shape>;

export type HouseholdSize = keyof typeof HOUSEHOLD_SIZES;

/** `JSON.stringify` makes an export file of it. */
export type GeneratedHousehold = PlanFile & { format: string; schemaVersion: number };

function accountsOf(dice: Dice, count: number, openingDate: Day): AccountRecord[] {
  return Array.from({ length: count }, (_, n) => {
    const { item, named } = nth(ACCOUNTS, n);
    return {
      id: dice.uuid(),
      name: named(item.name),
      kind: item.kind,
      openingBalance: storedOpening({ ...item, openingBalance: near(dice, item.kind === 'credit_card' ? 5e4 : 6e5) }),
      openingDate,
      owner: n === 0 ? 'joint' : dice.pick(PARTNER_MIX),
      archived: n % 20 === 19,
      createdAt: noonOf(openingDate),
      updatedAt: noonOf(openingDate),
    };
  });
}

function categoriesOf(dice: Dice, sketches: CategorySketch[], kind: 'income' | 'expense'): SketchedCategory[] {
  return sketches.map((sketch) => {
    const { name, color, icon } = sketch;
    return { ...sketch, record: { id: dice.uuid(), name, kind, color, icon, archived: false } };
  });
}

/** Every cycle up to the current one, planned at about what each category takes on average. */
function allocationsOf(setting: Setting, payCycle: PayCycleRecord, entries: EntrySketch[]): AllocationRecord[] {
  const { dice, life, spending } = setting;
  const entriesIn = groupedBy(entries, ({ categoryId }) => categoryId);
  const daily = spending.map(({ record }) => ({
    categoryId: record.id,
    amount: sumOf(entriesIn.get(record.id) ?? [], ({ amount }) => amount) / spanLength(life),
  }));
  const allocations: AllocationRecord[] = [];
  for (let cycle = cycleOn(payCycle, life.start); cycle.start <= life.end; cycle = cycleAfter(payCycle, cycle)) {
    for (const { categoryId, amount } of daily) {
      const plannedAmount = (1 + Math.floor((amount * spanLength(cycle) * dice.between(85, 115)) / 100_000)) * 1000;
      allocations.push({ id: dice.uuid(), cycleStart: cycle.start, categoryId, plannedAmount });
    }
  }
  return allocations;
}

/**
 * A household whose history ends on `today`. The same arguments give the same file.
 * It was paid biweekly for the first half of its life and plans by calendar month since.
 */
export function generateHousehold(seed: number, size: HouseholdSize, today: Day): GeneratedHousehold {
  const shape: Shape = HOUSEHOLD_SIZES[size];
  const dice = seededDice(seed);
  const monthsAgo = (months: number): Day => monthAround(plusMonths(today, -months)).start;
  const [start, midlife] = [monthsAgo(shape.months), monthsAgo(shape.months / 2)];
  const setting: Setting = {
    dice,
    life: { start, end: today },
    accounts: accountsOf(dice, shape.accounts, start),
    spending: categoriesOf(dice, SPENDING.slice(0, shape.expenseCategories), 'expense'),
    earning: categoriesOf(dice, EARNING, 'income'),
  };
  const payCycle: PayCycleRecord = {
    cycleType: 'monthly',
    anchorDate: midlife,
    earlier: [{ cycleType: 'biweekly', anchorDate: start, until: midlife }],
  };

  const recurring = recurringItems(setting, shape.recurring);
  const entries = recurring.flatMap((item) => settleOccurrences(setting, item));
  // The last few fall on today, so that the current cycle has spending even on its first day.
  const lately = { ...setting, life: { start: today, end: today } };
  for (let left = shape.transactions - entries.length; left > 0; left--)
    entries.push(everydayEntry(left > 8 ? setting : lately, left));

  return {
    format: FILE_FORMAT,
    schemaVersion: FILE_VERSION,
    exportedAt: noonOf(today),
    household: {
      id: dice.uuid(),
      name: 'Sample household',
      partnerAName: 'Partner A',
      partnerBName: 'Partner B',
      currency: 'USD',
      lockEnabled: false,
      createdAt: noonOf(start),
      schemaVersion: FILE_VERSION,
    },
    accounts: setting.accounts,
    categories: [
      ...setting.spending.map(({ record }, n) => (n % 3 === 0 ? { ...record, carryFrom: start } : record)),
      ...setting.earning.map(({ record }) => record),
    ],
    ...ledgerOf(setting, entries),
    payCycle,
    allocations: allocationsOf(setting, payCycle, entries),
    ...savingsOf(setting, shape.goals, shape.entriesPerGoal),
    recurring,
  };
}
