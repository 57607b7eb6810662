import { describe, expect, test } from 'vitest';
import * as core from '..';
import { day, refusalOf } from '../../testing/fixture';
import { exportWith, RELEASED_TODAY, releasedExport } from '../../testing/released';

const refusal = (text: string) => refusalOf(core.readPlanFile(text, day(RELEASED_TODAY)));

describe('a file that is not a plan', () => {
  test.each([
    '',
    ' ',
    'date,amount\n2026-01-01,5',
    '{"format":',
    `${releasedExport()}{}`,
    releasedExport().slice(0, -9),
  ])('is not JSON: case %#', async (text) => expect(await refusal(text)).toMatchObject({ problem: 'notJson' }));

  test.each(['null', '7', '"household-plan"', '[]', '{}', exportWith({ format: 'budget' })])(
    'has the wrong format: case %#',
    async (text) => expect(await refusal(text)).toEqual({ problem: 'wrongFormat' }),
  );

  test.each([2, 99, 1.5, 1e21])('schemaVersion %d is newer, whatever else the file holds', async (schemaVersion) => {
    const text = exportWith({ schemaVersion, accounts: 'in a new shape' });
    expect(await refusal(text)).toEqual({ problem: 'newerFile', value: schemaVersion });
  });

  test('a file over 150 MB is refused by its size', async () => {
    expect(() => core.checkFileSize(150_000_000)).not.toThrow();
    expect(() => core.checkFileSize(150_000_001)).toThrow('fileTooLarge');
    expect(await refusal(' '.repeat(150_000_001))).toEqual({ problem: 'fileTooLarge', value: 150 });
  });
});

const POSITIVE_AMOUNTS = ['transactions[0].amount', 'goals[0].targetAmount', 'goalEntries[1].amount'];
const DAYS = [
  'accounts[1].openingDate',
  'categories[0].carryFrom',
  'transactions[2].date',
  'transactions[4].occurrenceDate',
  'payCycle.anchorDate',
  'payCycle.earlier[0].until',
  'allocations[1].cycleStart',
  'goals[0].targetDate',
  'goalEntries[2].date',
  'recurring[1].startDate',
  'recurring[1].endDate',
  'recurring[0].trackFrom',
  'recurring[0].earlierAmounts[0].until',
  'recurring[0].exceptions[0].movedTo',
];
const REFERENCES = [
  ...['accountId', 'toAccountId', 'categoryId', 'supersedesId', 'recurringId'].map((name) => `transactions[3].${name}`),
  'receiptLines[1].transactionId',
  'allocations[2].categoryId',
  'goals[0].linkedAccountId',
  'goalEntries[2].goalId',
  'goalEntries[2].supersedesId',
  'milestones[1].goalId',
  ...['accountId', 'toAccountId', 'categoryId'].map((name) => `recurring[1].${name}`),
];

type Case = [at: string, value: unknown, problem: core.Problem];
const each = (places: string[], values: unknown[], problem: core.Problem): Case[] =>
  places.flatMap((at) => values.map((value): Case => [at, value, problem]));

test.each<Case>([
  ...each(REFERENCES, ['nowhere'], 'brokenReference'),
  ...each(DAYS, ['2026-02-29'], 'badDate'),
  ...each(
    ['transactions[0].date'],
    [
      '2026-04-31',
      '2026-13-01',
      '2026-00-10',
      '2026-1-5',
      '01/02/2026',
      '2026-01-05T00:00:00Z',
      '0026-01-05',
      20260105,
    ],
    'badDate',
  ),
  ...each(POSITIVE_AMOUNTS, [0, -500], 'amountNotPositive'),
  ...each(POSITIVE_AMOUNTS, [19.99, '1999', true, 2 ** 53], 'amountNotInteger'),
  ...each(POSITIVE_AMOUNTS, [null, undefined], 'amountMissing'),
  ...each(['allocations[0].plannedAmount', 'recurring[0].amount'], [-1], 'amountNegative'),
  ...each(['accounts[0].openingBalance', 'receiptLines[0].amount'], [0.5], 'amountNotInteger'),
  ...each([...core.TABLES, 'schemaVersion', 'transactions[1]', 'transactions[0].date'], [undefined], 'required'),
  ...each(['accounts[0].id', 'goals[0].name', 'transactions[0].accountId'], ['', null], 'required'),
  ...each(['accounts', 'transactions[0].id', 'transactions[0].payee', 'accounts[0].archived'], [7], 'wrongType'),
  ...each(['schemaVersion'], ['1', 0], 'wrongType'),
  ...each(['accounts[0].kind', 'transactions[0].type', 'milestones[0].percent'], ['Checking'], 'wrongChoice'),
  ['accounts[0].name', 'x'.repeat(41), 'tooLong'],
  ['household.currency', 'ABC', 'badCurrency'],
  ['categories[0].color', 'red', 'badColor'],
  ['goals[0].createdAt', '2026-02-30T12:00:00Z', 'badTimestamp'],
  ['recurring[0].remindDaysBefore', -1, 'badNotice'],
  ['accounts[2].id', 'checking', 'duplicateId'],
  ['categories[1].id', 'food', 'duplicateId'],
  ['transactions[7].id', 'salary', 'duplicateId'],
  ['receiptLines[1].id', 'line-1', 'duplicateId'],
  ['allocations[1].id', 'plan-1', 'duplicateId'],
  ['goals[1].id', 'trip', 'duplicateId'],
  ['goalEntries[3].id', 'taken', 'duplicateId'],
  ['milestones[1].id', 'first-mark', 'duplicateId'],
  ['recurring[2].id', 'rent', 'duplicateId'],
  ['milestones[1].percent', 10, 'duplicateMilestone'],
  ['transactions[7].supersedesId', 'twice', 'chainLoops'],
  ['goalEntries[3].supersedesId', 'saved-twice', 'chainLoops'],
  ['transactions[1].supersedesId', 'shop', 'chainLoops'],
  ['transactions[5].supersedesId', 'mistyped', 'chainBranches'],
  ['goalEntries[2].supersedesId', 'saved-1', 'chainBranches'],
  ['transactions[1].status', 'active', 'activeSuperseded'],
  ['goalEntries[0].status', 'active', 'activeSuperseded'],
  ['transactions[3].toAccountId', 'checking', 'sameAccount'],
  ['recurring[1].toAccountId', 'checking', 'sameAccount'],
  ...each(['transactions[3].toAccountId'], [null, undefined], 'toAccountMissing'),
  ...each(
    [...POSITIVE_AMOUNTS, 'receiptLines[0].amount', 'allocations[0].plannedAmount', 'recurring[0].amount'],
    [Number.MAX_SAFE_INTEGER],
    'totalsTooLarge',
  ),
])('%s = %j is refused as %s, at that place', async (at, value, problem) => {
  expect(await refusal(exportWith({ [at]: value }))).toMatchObject({ problem, at });
});

test.each(['earlierAmounts', 'exceptions'])('an amount among an item’s %s counts toward the totals', async (list) => {
  const text = exportWith({ [`recurring[0].${list}[0].amount`]: Number.MAX_SAFE_INTEGER });
  expect(await refusal(text)).toEqual({ problem: 'totalsTooLarge', at: 'recurring[0].amount' });
});

test('a correction can’t move a goal entry to another goal', async () => {
  const text = exportWith({ 'goalEntries[1].goalId': 'sofa' });
  expect(await refusal(text)).toMatchObject({ problem: 'brokenReference', at: 'goalEntries[1].supersedesId' });
});

test('earlier pay cycle rules must be oldest first', async () => {
  const text = exportWith({
    'payCycle.earlier[1]': { cycleType: 'weekly', anchorDate: '2026-01-02', until: '2026-02-01' },
  });
  expect(await refusal(text)).toEqual({ problem: 'rulesOutOfOrder', at: 'payCycle.earlier[1].until' });
});

test('of several faults, the first in the file is named', async () => {
  const text = exportWith({ 'goals[0].name': '', 'transactions[5].amount': 0, 'transactions[2].date': 'soon' });
  expect(await refusal(text)).toEqual({ problem: 'badDate', at: 'transactions[2].date' });
});

test.each(core.LIMITED)(
  '%s are accepted up to the lifetime limit, and not past it',
  { timeout: 60_000 },
  async (kind) => {
    const file: core.PlanFile = JSON.parse(releasedExport());
    const limit = core.LIFETIME_LIMITS[kind];
    const holding = (count: number) => {
      const copies = Array.from({ length: count - core.usageOf(file)[kind] }, (_, n) => ({
        ...file[kind][0],
        id: `${n}`,
      }));
      return exportWith({ [kind]: [...file[kind], ...copies] });
    };
    expect(core.usageOf(await core.readPlanFile(holding(limit), day(RELEASED_TODAY)))[kind]).toBe(limit);
    expect(await refusal(holding(limit + 1))).toEqual({ problem: 'overLifetimeLimit', at: kind, value: limit });
  },
);

test('a file saved in another encoding is refused, not garbled', () => {
  expect(core.planFileText(Buffer.from('\uFEFF"Café"'))).toBe('"Café"');
  expect(() => core.planFileText(Buffer.from('"Café"', 'latin1'))).toThrow('notJson');
});
