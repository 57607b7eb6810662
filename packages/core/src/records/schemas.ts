// The stored records. They have one shape in the database, in memory and in the export file.
import * as z from 'zod';
import * as field from './fields';
import { orNull, says } from './fields';

export const ACCOUNT_KINDS = [
  'checking',
  'savings',
  'credit_card',
  'loan',
  'investment',
  'income_source',
  'other',
] as const;
export const CYCLE_TYPES = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;
export const ENTRY_TYPES = ['expense', 'income', 'transfer'] as const;
export const FREQUENCIES = ['weekly', 'biweekly', 'monthly', 'quarterly', 'yearly'] as const;
export const RECURRING_KINDS = ['bill', 'subscription', 'income'] as const;
export const MILESTONE_PERCENTS = [10, 25, 50, 75, 100] as const;
export const PARTNERS = field.partner.options;

const version = {
  status: z.enum(['active', 'superseded', 'voided']),
  supersedesId: orNull(field.id),
  createdAt: field.timestamp,
};

export const householdRecord = z.object({
  id: field.id,
  name: field.storedName,
  partnerAName: field.storedName,
  partnerBName: orNull(z.string()),
  currency: field.currency,
  lockEnabled: z.boolean(),
  createdAt: field.timestamp,
  schemaVersion: z.int(),
});

export const accountRecord = z.object({
  id: field.id,
  name: field.fitting(field.storedName, field.LONGEST_NAME),
  kind: z.enum(ACCOUNT_KINDS),
  openingBalance: field.signedAmount,
  openingDate: field.day,
  owner: field.partner,
  archived: z.boolean(),
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
  deletedAt: field.timestamp.nullish(),
});

export const categoryRecord = z.object({
  id: field.id,
  name: field.storedName,
  kind: z.enum(['income', 'expense']),
  color: field.color,
  icon: z.string(),
  archived: z.boolean(),
  carryFrom: field.day.nullish(),
});

export const entryRecord = z.object({
  id: field.id,
  type: z.enum(ENTRY_TYPES),
  amount: field.positiveAmount,
  date: field.day,
  accountId: field.id,
  toAccountId: orNull(field.id),
  categoryId: orNull(field.id),
  payee: orNull(z.string()),
  note: orNull(z.string()),
  partner: field.partner,
  ...version,
  recurringId: field.id.nullish(),
  occurrenceDate: field.day.nullish(),
});

export const receiptLineRecord = z.object({
  id: field.id,
  transactionId: field.id,
  description: z.string(),
  amount: field.signedAmount,
  position: z.int(),
});

export const cycleRule = z.object({ cycleType: z.enum(CYCLE_TYPES), anchorDate: field.day });

export const payCycleRecord = cycleRule.extend({ earlier: z.array(cycleRule.extend({ until: field.day })).nullish() });

export const allocationRecord = z.object({
  id: field.id,
  cycleStart: field.day,
  categoryId: field.id,
  plannedAmount: field.amountOrZero,
});

export const goalRecord = z.object({
  id: field.id,
  name: field.storedName,
  targetAmount: field.positiveAmount,
  targetDate: orNull(field.day),
  linkedAccountId: orNull(field.id),
  status: z.enum(['active', 'completed', 'archived']),
  createdAt: field.timestamp,
  deletedAt: field.timestamp.nullish(),
});

export const goalEntryRecord = z.object({
  id: field.id,
  goalId: field.id,
  kind: z.enum(['contribution', 'withdrawal']),
  amount: field.positiveAmount,
  date: field.day,
  partner: field.partner,
  note: orNull(z.string()),
  ...version,
});

export const milestoneRecord = z.object({
  id: field.id,
  goalId: field.id,
  percent: z.literal(MILESTONE_PERCENTS),
  reachedAt: field.timestamp,
  partner: field.partner.nullish(),
  targetAmount: field.positiveAmount.nullish(),
});

export const recurringRecord = z.object({
  id: field.id,
  name: field.storedName,
  kind: z.enum(RECURRING_KINDS),
  amount: field.amountOrZero,
  frequency: z.enum(FREQUENCIES),
  startDate: field.day,
  endDate: orNull(field.day),
  accountId: field.id,
  categoryId: orNull(field.id),
  partner: field.partner,
  active: z.boolean(),
  toAccountId: field.id.nullish(),
  trackFrom: field.day.nullish(),
  endOfMonth: z.boolean().nullish(),
  weekendShift: z.enum(['before', 'after']).nullish(),
  remindDaysBefore: z.int(says('badNotice')).min(0, says('badNotice')).max(365, says('badNotice')).nullish(),
  earlierAmounts: z.array(z.object({ until: field.day, amount: field.amountOrZero })).nullish(),
  exceptions: z
    .array(
      z.object({
        date: field.day,
        skipped: z.boolean().nullish(),
        movedTo: field.day.nullish(),
        amount: field.amountOrZero.nullish(),
      }),
    )
    .nullish(),
  deletedAt: field.timestamp.nullish(),
});

export type Partner = z.output<typeof field.partner>;
export type HouseholdRecord = z.output<typeof householdRecord>;
export type AccountRecord = z.output<typeof accountRecord>;
export type CategoryRecord = z.output<typeof categoryRecord>;
export type EntryRecord = z.output<typeof entryRecord>;
export type ReceiptLineRecord = z.output<typeof receiptLineRecord>;
export type CycleRule = z.output<typeof cycleRule>;
export type PayCycleRecord = z.output<typeof payCycleRecord>;
export type AllocationRecord = z.output<typeof allocationRecord>;
export type GoalRecord = z.output<typeof goalRecord>;
export type GoalEntryRecord = z.output<typeof goalEntryRecord>;
export type MilestoneRecord = z.output<typeof milestoneRecord>;
export type RecurringRecord = z.output<typeof recurringRecord>;

/** Each table under its key in the export file, in the file's order. */
export const RECORD_SCHEMAS = {
  household: householdRecord,
  accounts: accountRecord,
  categories: categoryRecord,
  transactions: entryRecord,
  receiptLines: receiptLineRecord,
  payCycle: payCycleRecord,
  allocations: allocationRecord,
  goals: goalRecord,
  goalEntries: goalEntryRecord,
  milestones: milestoneRecord,
  recurring: recurringRecord,
};

export type Table = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends Table> = z.output<(typeof RECORD_SCHEMAS)[Name]>;
export const TABLES = Object.keys(RECORD_SCHEMAS) as Table[];
