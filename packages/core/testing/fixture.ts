import { deepStrictEqual } from 'node:assert';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import * as core from '../src';
import { memoryDriver, type MemoryDriver } from './memory-driver';

export function day(text: string): core.Day {
  if (!core.isDay(text)) throw new Error(`Not a day: ${text}`);
  return text;
}

export const SAMPLES = ['starter', 'six-months'] as const;
export type Sample = (typeof SAMPLES)[number];

export function samplePath(name: Sample | `${Sample}.expected`): string {
  return fileURLToPath(new URL(`./households/${name}.json`, import.meta.url));
}

export function sampleText(name: Sample | `${Sample}.expected`): string {
  return readFileSync(samplePath(name), 'utf8');
}

export class DiskFailure extends Error {}

export interface FailingDriver extends core.SqlDriver {
  /** The nth statement from now throws a `DiskFailure` and does not run. Null calls that off. */
  failAt(nth: number | null): void;
  /** How many statements it has been handed. */
  readonly statements: number;
}

export function failingDriver(inner: core.SqlDriver): FailingDriver {
  let statements = 0;
  let doomed: number | null = null;
  const pass = (text: string): void => {
    // A rollback is the answer to a failure, so it is never made to fail itself.
    if (text !== 'ROLLBACK' && ++statements === doomed) throw new DiskFailure('disk I/O error');
  };
  return {
    get statements() {
      return statements;
    },
    failAt: (nth) => void (doomed = nth === null ? null : statements + nth),
    async exec(script) {
      pass(script);
      return inner.exec(script);
    },
    async all(text, values) {
      pass(text);
      return inner.all(text, values);
    },
  };
}

export interface FixtureOptions {
  /** The clock starts at local noon on this day. */
  today?: string;
  lifetime?: boolean;
  /** Changes to the household that is set up. Null leaves a fresh install. */
  household?: Partial<Record<keyof core.SetupDraft, string | null>> | null;
}

type Operation<Args extends unknown[], Result> = (scope: core.Scope, ...args: Args) => Promise<Result>;

const HOUSEHOLD = {
  name: 'Home',
  partnerAName: 'Partner A',
  partnerBName: 'Partner B',
  currency: 'USD',
  cycleType: 'monthly',
  anchorDate: '2026-01-01',
};

/** A planner on SQLite in memory, with a clock, a purchase and a disk that a test controls. */
export class Fixture {
  planner!: core.Planner;
  memory!: MemoryDriver;
  driver!: FailingDriver;
  now = new Date(0);
  lifetime = true;
  private lastId = 0;

  get today(): core.Day {
    return core.localDay(this.now);
  }

  setToday(text: string, hour = 12): void {
    this.now = core.localInstant(day(text), hour);
  }

  read<Args extends unknown[], Result>(query: Operation<Args, Result>, ...args: Args): Promise<Result> {
    return this.planner.read((scope) => query(scope, ...args));
  }

  write<Args extends unknown[], Result>(change: Operation<Args, Result>, ...args: Args): Promise<Result> {
    return this.planner.write((scope) => change(scope, ...args));
  }

  /** Opens the bytes of a database file, or with none an empty database. */
  async open(bytes?: Uint8Array): Promise<void> {
    this.memory = await memoryDriver(bytes);
    this.driver = failingDriver(this.memory);
    this.planner = await core.openPlanner({
      driver: this.driver,
      clock: () => this.now,
      newId: () => `id-${++this.lastId}`,
      hasLifetime: () => this.lifetime,
    });
  }

  /** A restart of the app: only what is in the database file survives. */
  async reopen(): Promise<void> {
    const bytes = this.memory.sqlite.export();
    this.close();
    await this.open(bytes);
  }

  /** Frees the database, which a test that opens hundreds must do. */
  close(): void {
    this.memory.sqlite.close();
  }

  async exportText(): Promise<string> {
    return (await this.read(core.exportParts)).join('');
  }

  async importText(text: string): Promise<void> {
    await this.planner.restore(await core.readPlanFile(text, this.today));
  }

  loadSample(name: Sample): Promise<void> {
    return this.importText(sampleText(name));
  }

  /** Every row of every table, to compare before and after. */
  dump(): Record<core.Table, unknown[][]> {
    const rows = core.TABLES.map((table) => [
      table,
      this.memory.sqlite.exec(`SELECT * FROM ${table} ORDER BY seq`)[0]?.values ?? [],
    ]);
    return Object.fromEntries(rows);
  }
}

/** By default: two partners, dollars, cycles from the 1st of each month, no categories, lifetime, 2026-03-10. */
export async function openFixture(options: FixtureOptions = {}): Promise<Fixture> {
  const { today = '2026-03-10', lifetime = true, household = {} } = options;
  const fixture = new Fixture();
  fixture.setToday(today);
  fixture.lifetime = lifetime;
  await fixture.open();
  if (household) await fixture.write(core.setUpHousehold, { ...HOUSEHOLD, ...household } as core.SetupDraft, []);
  return fixture;
}

/** The problem and detail that `work` is refused with. Anything else it does fails the test. */
export async function refusalOf(work: Promise<unknown>): Promise<{ problem: core.Problem } & core.RefusalDetail> {
  try {
    await work;
  } catch (error) {
    if (error instanceof core.Refusal) return { problem: error.problem, ...error.detail };
    throw error;
  }
  throw new Error('Expected a refusal, but it was accepted');
}

/** Any of a draft's fields, with days as plain text. */
export type Changes<Draft> = { [Key in keyof Draft]?: core.Day extends Draft[Key] ? string | null : Draft[Key] };

function drafted<Draft>(usual: Changes<Draft>, changes: Changes<Draft>): Draft {
  return { ...usual, ...changes } as Draft;
}

/** Valid drafts, so that a test states only what matters to it. */
export const draft = {
  account: (changes: Changes<core.AccountDraft> = {}) =>
    drafted<core.AccountDraft>(
      {
        name: 'Checking',
        kind: 'checking',
        openingBalance: 0,
        openingDate: '2020-01-01',
        owner: 'joint',
        archived: false,
      },
      changes,
    ),
  category: (name: string, kind: 'expense' | 'income' = 'expense'): core.CategoryDraft => ({
    name,
    kind,
    color: '#2563EB',
    icon: 'tag',
  }),
  entry: (accountId: core.Id, amount: number, changes: Changes<core.EntryDraft> = {}) =>
    drafted<core.EntryDraft>({ accountId, amount, type: 'expense', date: '2026-03-10', partner: 'a' }, changes),
  goal: (targetAmount: number, changes: Changes<core.GoalDraft> = {}) =>
    drafted<core.GoalDraft>({ name: 'Trip', targetAmount }, changes),
  /** A negative amount is a withdrawal. */
  saving: (signed: number, changes: Changes<core.GoalEntryDraft> = {}) =>
    drafted<core.GoalEntryDraft>(
      { kind: signed < 0 ? 'withdrawal' : 'contribution', amount: Math.abs(signed), date: '2026-03-10', partner: 'a' },
      changes,
    ),
  item: (accountId: core.Id, changes: Changes<core.RecurringDraft> = {}) =>
    drafted<core.RecurringDraft>(
      {
        accountId,
        name: 'Rent',
        kind: 'bill',
        amount: 1000_00,
        frequency: 'monthly',
        startDate: '2026-03-15',
        partner: 'joint',
      },
      changes,
    ),
  plan: (amounts: Record<core.Id, number | null>): core.PlanDraft => ({
    amounts: Object.entries(amounts).map(([categoryId, amount]) => ({ categoryId, amount })),
  }),
};

export function occurrenceKey(recurringId: core.Id, nominal: string): core.OccurrenceKey {
  return { recurringId, occurrenceDate: day(nominal) };
}

/** A household with one checking account, and short ways to fill it. */
export async function openHome(options: FixtureOptions & { balance?: number } = {}) {
  const app = await openFixture(options);
  const checking = await app.write(core.saveAccount, draft.account({ openingBalance: options.balance ?? 0 }));
  const add = {
    account: (changes?: Changes<core.AccountDraft>) => app.write(core.saveAccount, draft.account(changes)),
    category: (name: string, kind?: 'expense' | 'income') => app.write(core.saveCategory, draft.category(name, kind)),
    entry: (amount: number, changes?: Changes<core.EntryDraft>, settles?: core.OccurrenceKey) =>
      app.write(core.addEntry, draft.entry(checking, amount, changes), settles),
    goal: (target: number, changes?: Changes<core.GoalDraft>) => app.write(core.saveGoal, draft.goal(target, changes)),
    saving: (goalId: core.Id, signed: number, changes?: Changes<core.GoalEntryDraft>) =>
      app.write(core.addGoalEntry, goalId, draft.saving(signed, changes)),
    item: async (changes?: Changes<core.RecurringDraft>) =>
      (await app.write(core.addRecurring, draft.item(checking, changes)))[0] as core.Id,
    plan: (date: string, amounts: Record<core.Id, number | null>) =>
      app.write(core.setPlannedAmounts, day(date), draft.plan(amounts)),
  };
  /** The refusal that a change meets, having checked that it stored nothing. */
  const refused = async (change: () => Promise<unknown>) => {
    const before = app.dump();
    const refusal = await refusalOf(change());
    deepStrictEqual(app.dump(), before);
    return refusal;
  };
  return { app, checking, add, refused };
}
