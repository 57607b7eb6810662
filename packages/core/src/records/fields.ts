import * as z from 'zod';
import { isDay, type Day } from '../dates/day';
import { findCurrency } from '../money/currency';
import { AMOUNT_CEILING } from '../money/minor';
import { isProblem, Refusal, type Problem } from '../refusal';

/** A schema's message is the code of a problem, which the app puts into words. */
export function says(problem: Problem): { error: Problem } {
  return { error: problem };
}

/** An absent value is "missing", whatever a wrong one is called. */
function saysUnlessAbsent(problem: Problem, absent: Problem): { error: (issue: { input?: unknown }) => Problem } {
  return { error: ({ input }) => (input === undefined || input === null ? absent : problem) };
}

export type Id = string;

export const LONGEST_NAME = 40;
export const LONGEST_PAYEE = 80;
export const LONGEST_NOTE = 500;

export const id = z.string().min(1, says('required'));
export const accountChoice = z.string(says('accountMissing')).min(1, says('accountMissing'));
export const day = z.custom<Day>(isDay, saysUnlessAbsent('badDate', 'required'));
export const timestamp = z.iso.datetime({ offset: true, local: true, ...saysUnlessAbsent('badTimestamp', 'required') });
export const partner = z.enum(['a', 'b', 'joint']);
export const color = z.string().regex(/^#([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/i, says('badColor'));
export const currency = z.string().trim().toUpperCase().refine(findCurrency, says('badCurrency'));

export const signedAmount = z.int(saysUnlessAbsent('amountNotInteger', 'amountMissing'));
export const positiveAmount = signedAmount.min(1, says('amountNotPositive'));
export const amountOrZero = signedAmount.min(0, says('amountNegative'));

export function belowCeiling(amount: z.ZodInt): z.ZodInt {
  return amount.gt(-AMOUNT_CEILING, says('amountTooLarge')).lt(AMOUNT_CEILING, says('amountTooLarge'));
}

export const typedAmount = belowCeiling(positiveAmount);

/** Length in characters, so that an emoji counts once. */
export function fitting(text: z.ZodString, most: number): z.ZodString {
  return text.refine((value) => value.length <= most || [...value].length <= most, says('tooLong'));
}

export const storedName = z.string().min(1, says('required'));
export const typedName = fitting(z.string().trim().min(1, says('required')), LONGEST_NAME);

/** Blank text is stored as null. */
export function typedText(most: number): z.ZodType<string | null, string | null | undefined> {
  return fitting(z.string().trim(), most)
    .nullish()
    .transform((text) => text || null);
}

export function orNull<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null as never);
}

function placeOf(path: readonly PropertyKey[]): string {
  return path
    .map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`))
    .join('')
    .replace(/^\./, '');
}

function refusalFor(issue: z.core.$ZodIssue, within: readonly PropertyKey[]): Refusal {
  const at = placeOf([...within, ...issue.path]);
  if (isProblem(issue.message)) return new Refusal(issue.message, { at });
  if (issue.input === undefined || issue.input === null) return new Refusal('required', { at });
  if (issue.code === 'invalid_value') return new Refusal('wrongChoice', { at, value: issue.values.join(', ') });
  return new Refusal('wrongType', { at });
}

/** The parsed value, or a refusal that names the first fault and its place. */
export function parsed<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  within: readonly PropertyKey[] = [],
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  // Reporting inputs slows every row, so only a failed value is parsed that way.
  const issue = schema.safeParse(value, { reportInput: true }).error?.issues[0];
  throw issue ? refusalFor(issue, within) : result.error;
}
