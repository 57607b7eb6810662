import type * as z from 'zod';
import { dayOfMonth, earlierDay, LAST_DAY, plusDays, type Day } from '../dates/day';
import type { Scope } from '../db/scope';
import { markDeleted, requireRecord, saveRecords } from '../db/store';
import type { Minor } from '../money/minor';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import { recurringRecord, type RecurringRecord } from '../records/schemas';
import { Refusal, type Problem } from '../refusal';
import { requireReferences } from '../transactions/entries';
import { entryTypeOf } from './occurrences';
import { nominalDates, priceOn, SHIFT_REACH, shiftedDate, stepsByMonth, type Schedule } from './series';

const recurringFields = recurringRecord
  .pick({
    kind: true,
    frequency: true,
    startDate: true,
    endDate: true,
    categoryId: true,
    partner: true,
    toAccountId: true,
    endOfMonth: true,
    weekendShift: true,
    remindDaysBefore: true,
  })
  .extend({
    name: field.typedName,
    amount: field.typedAmount,
    accountId: field.accountChoice,
    /** Makes a new monthly item twice a month: a second item starts on this date, and `endOfMonth` is that one's. */
    secondStartDate: field.day.nullish(),
    /** When a changed amount starts to apply. Today by default. */
    amountFrom: field.day.nullish(),
  });

/** A second date left over from another frequency means nothing. */
function secondStartOf({
  frequency,
  secondStartDate,
}: Pick<RecurringRecord, 'frequency'> & { secondStartDate?: Day | null }): Day | null {
  return (frequency === 'monthly' && secondStartDate) || null;
}

export const recurringDraft = recurringFields.superRefine((draft, context) => {
  const refuse = (at: string, problem: Problem): void =>
    context.addIssue({ code: 'custom', path: [at], message: problem });
  const { startDate, endDate } = draft;
  const secondStartDate = secondStartOf(draft);
  if (endDate && endDate < startDate) refuse('endDate', 'endBeforeStart');
  else if (endDate && secondStartDate && endDate < secondStartDate) refuse('endDate', 'endBeforeStart');
  if (draft.kind !== 'income' && draft.toAccountId === draft.accountId) refuse('toAccountId', 'sameAccount');
  if (secondStartDate && dayOfMonth(startDate) === (draft.endOfMonth ? 31 : dayOfMonth(secondStartDate)))
    refuse('secondStartDate', 'sameMonthDay');
});
export type RecurringDraft = z.input<typeof recurringDraft>;
export type ScheduleDraft = Pick<RecurringDraft, keyof Schedule | 'secondStartDate'>;

function schedulesOf(draft: ScheduleDraft): [Schedule, ...Schedule[]] {
  const { frequency, startDate, endDate = null, endOfMonth, weekendShift } = draft;
  const secondStartDate = secondStartOf(draft);
  const schedule = {
    frequency,
    startDate,
    endDate,
    weekendShift,
    endOfMonth: (endOfMonth && stepsByMonth(frequency)) || null,
  };
  if (!secondStartDate) return [schedule];
  return [
    { ...schedule, endOfMonth: null },
    { ...schedule, startDate: secondStartDate },
  ];
}

/** The next due dates that a draft would have. */
export function nextDueDates(draft: ScheduleDraft, today: Day, count: number): Day[] {
  const ahead = { start: plusDays(today, -SHIFT_REACH), end: LAST_DAY };
  return schedulesOf(draft)
    .flatMap((schedule) => nominalDates(schedule, ahead, count + 1).map((nominal) => shiftedDate(schedule, nominal)))
    .filter((due) => due >= today)
    .sort()
    .slice(0, count);
}

function repriced(item: RecurringRecord, amount: Minor, from: Day): RecurringRecord['earlierAmounts'] {
  if (amount === item.amount) return item.earlierAmounts;
  if (from <= item.startDate) return null;
  const earlier = (item.earlierAmounts ?? []).filter(({ until }) => until < from);
  const replaced = priceOn(item, plusDays(from, -1));
  if (replaced !== amount) earlier.push({ until: from, amount: replaced });
  return earlier.length ? earlier : null;
}

/** A later end brings back dates that were never open, so it restarts tracking like any other new schedule. */
function isRescheduled(before: RecurringRecord, after: Schedule, today: Day): boolean {
  const revived = before.endDate !== null && before.endDate < today && (after.endDate ?? LAST_DAY) > before.endDate;
  return (
    revived ||
    before.frequency !== after.frequency ||
    before.startDate !== after.startDate ||
    Boolean(before.endOfMonth) !== Boolean(after.endOfMonth)
  );
}

async function checkedDraft(
  scope: Scope,
  draft: RecurringDraft,
): Promise<{
  details: Pick<
    RecurringRecord,
    'name' | 'kind' | 'amount' | 'accountId' | 'toAccountId' | 'categoryId' | 'partner' | 'remindDaysBefore'
  >;
  amountFrom: Day;
}> {
  const { name, kind, amount, accountId, partner, remindDaysBefore, amountFrom, ...rest } = field.parsed(
    recurringDraft,
    draft,
  );
  const toAccountId = kind === 'income' ? null : (rest.toAccountId ?? null);
  const details = {
    name,
    kind,
    amount,
    accountId,
    toAccountId,
    categoryId: toAccountId ? null : rest.categoryId,
    partner,
    remindDaysBefore,
  };
  await requireReferences(scope, { ...details, type: entryTypeOf(details) });
  return { details, amountFrom: amountFrom ?? scope.today };
}

/** Returns one id, or two for twice a month. */
export async function addRecurring(scope: Scope, draft: RecurringDraft): Promise<Id[]> {
  const { details } = await checkedDraft(scope, draft);
  const items = schedulesOf(draft).map((schedule) => ({
    ...details,
    ...schedule,
    id: scope.newId(),
    active: true,
    trackFrom: scope.today,
  }));
  await saveRecords(scope.db, 'recurring', items);
  return items.map((item) => item.id);
}

export async function changeRecurring(scope: Scope, id: Id, draft: RecurringDraft): Promise<void> {
  const before = await requireRecord(scope.db, 'recurring', id);
  const { details, amountFrom } = await checkedDraft(scope, draft);
  const [schedule] = schedulesOf({ ...draft, secondStartDate: null });
  const trackFrom = isRescheduled(before, schedule, scope.today) ? scope.today : before.trackFrom;
  const earlierAmounts = repriced(before, details.amount, amountFrom);
  await saveRecords(scope.db, 'recurring', [{ ...before, ...details, ...schedule, trackFrom, earlierAmounts }]);
}

/** What fell due during a pause does not come back as overdue. */
export async function setPaused({ db, today }: Scope, id: Id, paused: boolean): Promise<void> {
  const item = await requireRecord(db, 'recurring', id);
  const resumes = !paused && !item.active;
  await saveRecords(db, 'recurring', [{ ...item, active: !paused, trackFrom: resumes ? today : item.trackFrom }]);
}

/** No date after today remains. Earlier ones stay as they are. */
export async function endRecurring({ db, today }: Scope, id: Id): Promise<void> {
  const item = await requireRecord(db, 'recurring', id);
  if (item.startDate > today) throw new Refusal('endBeforeStart');
  await saveRecords(db, 'recurring', [{ ...item, endDate: earlierDay(item.endDate ?? today, today) }]);
}

export function removeRecurring({ db, now }: Scope, id: Id): Promise<void> {
  return markDeleted(db, 'recurring', id, now);
}
