import sql from 'sql-template-tag';
import type * as z from 'zod';
import type { Scope } from '../db/scope';
import { anyRow, requireRecord, saveRecords, selectRecords } from '../db/store';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import { categoryRecord, type CategoryRecord } from '../records/schemas';
import { Refusal } from '../refusal';
import { folded } from '../transactions/folding';
import { cycleOn } from './cycles';
import { currentPayCycle } from './pay-cycle';

/** Stands for "no category" where an id is needed. */
export const UNCATEGORIZED: Id = '~none';

export const categoryDraft = categoryRecord
  .pick({ kind: true, color: true, icon: true })
  .extend({ name: field.typedName });
export type CategoryDraft = z.input<typeof categoryDraft>;

function storedCategories({ db }: Scope): Promise<CategoryRecord[]> {
  return selectRecords(db, 'categories');
}

/** Archived ones included. */
export function allCategories(scope: Scope): Promise<readonly CategoryRecord[]> {
  return scope.shared(storedCategories);
}

export function isPlannable(category: CategoryRecord): boolean {
  return category.kind === 'expense' && !category.archived;
}

export function categoryIsInUse({ db }: Scope, id: Id): Promise<boolean> {
  return anyRow(
    db,
    sql`SELECT 1 FROM transactions WHERE status = 'active' AND categoryId = ${id}`,
    sql`SELECT 1 FROM transactions WHERE status <> 'active' AND categoryId = ${id}`,
    sql`SELECT 1 FROM allocations WHERE categoryId = ${id} AND plannedAmount > 0`,
    sql`SELECT 1 FROM recurring WHERE categoryId = ${id} AND deletedAt IS NULL`,
  );
}

export async function saveCategory(scope: Scope, draft: CategoryDraft, id?: Id): Promise<Id> {
  const details = field.parsed(categoryDraft, draft);
  const before = id ? await requireRecord(scope.db, 'categories', id) : undefined;
  if (before && before.kind !== details.kind && (await categoryIsInUse(scope, before.id)))
    throw new Refusal('categoryInUse', { at: 'kind' });

  const isNamesake = (other: CategoryRecord): boolean =>
    other.kind === details.kind && folded(other.name) === folded(details.name);
  const keepsName = before !== undefined && isNamesake(before);
  if (!keepsName && (await allCategories(scope)).some(isNamesake))
    throw new Refusal('categoryNameTaken', { at: 'name' });

  const category = { id: scope.newId(), archived: false, ...before, ...details };
  await saveRecords(scope.db, 'categories', [category]);
  return category.id;
}

export async function setCategoryArchived({ db }: Scope, id: Id, archived: boolean): Promise<void> {
  await saveRecords(db, 'categories', [{ ...(await requireRecord(db, 'categories', id)), archived }]);
}

/** Carry-over starts with what the current cycle leaves, so turning it on changes no earlier figure. */
export async function setCarryOver(scope: Scope, id: Id, carries: boolean): Promise<void> {
  const category = await requireRecord(scope.db, 'categories', id);
  const carryFrom = carries ? (category.carryFrom ?? cycleOn(await currentPayCycle(scope), scope.today).start) : null;
  await saveRecords(scope.db, 'categories', [{ ...category, carryFrom }]);
}
