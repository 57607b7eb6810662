import { sumOf } from '../collections';

/** An integer count of the household currency's smallest unit. */
export type Minor = number;

/** Typed amounts stay below this, so that sums of them stay exact. */
export const AMOUNT_CEILING: Minor = 10 ** 13;

/** `amount × times ÷ over` for non-negative integers, exact where the product passes 2^53. */
export function scaled(amount: Minor, times: number, over: number, rounding: 'down' | 'up' | 'nearest'): Minor {
  const divisor = BigInt(over);
  const bias = { down: 0n, up: divisor - 1n, nearest: divisor / 2n }[rounding];
  return Number((BigInt(amount) * BigInt(times) + bias) / divisor);
}

/** Whole percents that add up to 100: the largest remainders get the points left by rounding down. */
export function percentShares(amounts: readonly Minor[]): number[] {
  const total = sumOf(amounts, (amount) => amount);
  if (total === 0) return amounts.map(() => 0);
  const parts = amounts.map((amount) => ({
    percent: scaled(amount, 100, total, 'down'),
    remainder: Number((BigInt(amount) * 100n) % BigInt(total)),
  }));
  const spare = 100 - sumOf(parts, (part) => part.percent);
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, spare)) part.percent += 1;
  return parts.map((part) => part.percent);
}
