import sql from 'sql-template-tag';
import * as z from 'zod';
import { FILE_VERSION } from '../backup/format';
import type { Scope } from '../db/scope';
import { anyRow, insertRecords, saveSingle, selectRecords } from '../db/store';
import { findCurrency } from '../money/currency';
import { categoryDraft, type CategoryDraft } from '../plan/categories';
import * as field from '../records/fields';
import { cycleRule, type HouseholdRecord, type Partner } from '../records/schemas';
import { Refusal } from '../refusal';

export const householdDraft = z.object({
  name: field.typedName,
  partnerAName: field.typedName,
  partnerBName: field.typedText(field.LONGEST_NAME),
  currency: field.currency,
});
export type HouseholdDraft = z.input<typeof householdDraft>;

export const setupDraft = householdDraft.extend(cycleRule.shape);
export type SetupDraft = z.input<typeof setupDraft>;

export async function findHousehold({ db }: Scope): Promise<HouseholdRecord | null> {
  return (await selectRecords(db, 'household'))[0] ?? null;
}

/** Whose a new record is, until someone says otherwise. */
export function usualPartner(household: HouseholdRecord | null): Partner {
  return household?.partnerBName ? 'joint' : 'a';
}

async function requireHousehold(scope: Scope): Promise<HouseholdRecord> {
  const household = await findHousehold(scope);
  if (!household) throw new Refusal('notFound');
  return household;
}

/** Does nothing once there is a household, so a double tap sets up one. */
export async function setUpHousehold(
  scope: Scope,
  draft: SetupDraft,
  categories: readonly CategoryDraft[],
): Promise<void> {
  if (await findHousehold(scope)) return;
  const { db, now, newId } = scope;
  const { cycleType, anchorDate, ...details } = field.parsed(setupDraft, draft);
  await insertRecords(db, 'household', [
    { ...details, id: newId(), lockEnabled: false, createdAt: now, schemaVersion: FILE_VERSION },
  ]);
  await insertRecords(db, 'payCycle', [{ cycleType, anchorDate }]);
  await insertRecords(
    db,
    'categories',
    categories.map((category) => ({ ...field.parsed(categoryDraft, category), id: newId(), archived: false })),
  );
}

/** Refuses a change of details that would misstate or orphan what is stored. */
export async function checkHouseholdChange(scope: Scope, draft: HouseholdDraft): Promise<HouseholdRecord> {
  const before = await requireHousehold(scope);
  const after = { ...before, ...field.parsed(householdDraft, draft) };
  const shiftsDecimals = findCurrency(after.currency)?.digits !== findCurrency(before.currency)?.digits;
  if (shiftsDecimals && (await holdsAmounts(scope)))
    throw new Refusal('currencyDecimals', { at: 'currency', value: after.currency });
  if (before.partnerBName && !after.partnerBName && (await namesSecondPartner(scope)))
    throw new Refusal('partnerInUse', { at: 'partnerBName' });
  return after;
}

export async function changeHousehold(scope: Scope, draft: HouseholdDraft): Promise<void> {
  await saveSingle(scope.db, 'household', await checkHouseholdChange(scope, draft));
}

export async function noteLockSetting({ db }: Scope, enabled: boolean): Promise<void> {
  await db.all(sql`UPDATE household SET lockEnabled = ${Number(enabled)}`);
}

export async function requirePartner(scope: Scope, partner: Partner, at = 'partner'): Promise<void> {
  if (partner !== 'b' || (await requireHousehold(scope)).partnerBName) return;
  // An imported plan may use the label without naming the person.
  if (!(await namesSecondPartner(scope))) throw new Refusal('noSecondPartner', { at });
}

function holdsAmounts({ db }: Scope): Promise<boolean> {
  return anyRow(
    db,
    sql`SELECT 1 FROM transactions`,
    sql`SELECT 1 FROM accounts WHERE openingBalance <> 0 AND deletedAt IS NULL`,
    sql`SELECT 1 FROM allocations WHERE plannedAmount > 0`,
    sql`SELECT 1 FROM goals WHERE deletedAt IS NULL`,
    sql`SELECT 1 FROM recurring WHERE deletedAt IS NULL`,
  );
}

function namesSecondPartner({ db }: Scope): Promise<boolean> {
  return anyRow(
    db,
    sql`SELECT 1 FROM accounts WHERE owner = 'b' AND deletedAt IS NULL`,
    sql`SELECT 1 FROM recurring WHERE partner = 'b' AND deletedAt IS NULL`,
    sql`SELECT 1 FROM goalEntries WHERE partner = 'b'`,
    sql`SELECT 1 FROM transactions WHERE partner = 'b'`,
  );
}
