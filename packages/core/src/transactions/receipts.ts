import * as z from 'zod';
import { sumOf } from '../collections';
import type { Scope } from '../db/scope';
import type { Minor } from '../money/minor';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import { Refusal } from '../refusal';
import { addEntry, attachLines, entryFields } from './entries';

const lineText = field.fitting(z.string().trim().min(1, field.says('required')), field.LONGEST_PAYEE);

export const receiptDraft = entryFields.pick({ date: true, accountId: true, categoryId: true, partner: true }).extend({
  payee: lineText,
  /** A discount is a line with a negative amount. */
  lines: z
    .array(z.object({ description: lineText, amount: field.belowCeiling(field.signedAmount) }))
    .min(1, field.says('receiptEmpty')),
  tax: field.belowCeiling(field.amountOrZero),
  total: field.typedAmount,
});
export type ReceiptDraft = z.input<typeof receiptDraft>;

export function linesTotal(lines: readonly { amount: Minor }[], tax: Minor = 0): Minor {
  return sumOf(lines, (line) => line.amount) + tax;
}

interface ReceiptSums {
  lines: readonly { amount: Minor }[];
  tax: Minor;
  total: Minor;
}

/** What the total holds beyond the lines and tax. A receipt saves only at zero. */
export function receiptGap({ lines, tax, total }: ReceiptSums): Minor {
  return total - linesTotal(lines, tax);
}

export function mismatchOf(receipt: ReceiptSums): Refusal | null {
  const gap = receiptGap(receipt);
  return gap === 0 ? null : new Refusal('receiptMismatch', { at: 'total', amount: Math.abs(gap) });
}

export async function addReceipt(scope: Scope, draft: ReceiptDraft, taxLabel: string): Promise<Id> {
  const receipt = field.parsed(receiptDraft, draft);
  const mismatch = mismatchOf(receipt);
  if (mismatch) throw mismatch;
  const id = await addEntry(scope, { ...receipt, type: 'expense', amount: receipt.total, note: null });
  await attachLines(
    scope,
    id,
    receipt.tax ? [...receipt.lines, { description: taxLabel, amount: receipt.tax }] : receipt.lines,
  );
  return id;
}
