/** Every reason the core gives for turning input down. The app holds the wording for each. */
export const PROBLEMS = [
  'required',
  'wrongType',
  'wrongChoice',
  'tooLong',
  'notFound',
  'amountMissing',
  'amountMalformed',
  'amountDecimals',
  'amountWhole',
  'amountTooLarge',
  'amountNotPositive',
  'amountNegative',
  'amountNotInteger',
  'badDate',
  'badTimestamp',
  'badColor',
  'badCurrency',
  'badNotice',
  'currencyDecimals',
  'partnerInUse',
  'noSecondPartner',
  'accountMissing',
  'accountInUse',
  'sameAccount',
  'toAccountMissing',
  'categoryInUse',
  'categoryNameTaken',
  'categoryNotExpense',
  'sameCategory',
  'moveTooLarge',
  'changeInPast',
  'notActive',
  'receiptEmpty',
  'receiptMismatch',
  'withdrawalTooLarge',
  'goalShortfall',
  'goalArchived',
  'endBeforeStart',
  'alreadyRecorded',
  'alreadyLinked',
  'notAnOccurrence',
  'beforeTracking',
  'beyondHorizon',
  'sameMonthDay',
  'limitReached',
  'readOnly',
  'newerDatabase',
  'fileTooLarge',
  'notJson',
  'wrongFormat',
  'newerFile',
  'brokenReference',
  'duplicateId',
  'duplicateMilestone',
  'chainLoops',
  'chainBranches',
  'activeSuperseded',
  'rulesOutOfOrder',
  'totalsTooLarge',
  'overLifetimeLimit',
] as const;

export type Problem = (typeof PROBLEMS)[number];

export function isProblem(text: string): text is Problem {
  return (PROBLEMS as readonly string[]).includes(text);
}

export interface RefusalDetail {
  /** The form field, or the place in a file, that caused it. */
  at?: string;
  /** A figure to name in the message, in minor units. */
  amount?: number;
  /** What there is to take from, in minor units. */
  available?: number;
  /** Any other value to name. */
  value?: string | number;
}

/** Input that breaks a rule. Nothing has changed when one is thrown. */
export class Refusal extends Error {
  constructor(
    readonly problem: Problem,
    readonly detail: RefusalDetail = {},
  ) {
    super(detail.at ? `${problem} at ${detail.at}` : problem);
    this.name = 'Refusal';
  }
}
