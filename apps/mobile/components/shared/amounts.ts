import type { Minor, MoneyNotation } from '@planner/core';
import type { Ink } from '@/constants/theme';

/** With a plus or a minus, so that color never carries the direction alone. */
export function signedText(amount: Minor, money: MoneyNotation): string {
  return amount > 0 ? `+${money.show(amount)}` : money.show(amount);
}

export function directionInk(amount: Minor): Ink {
  if (amount === 0) return 'strong';
  return amount > 0 ? 'moneyIn' : 'moneyOut';
}

/** For a balance or a remainder, which only stands out below zero. */
export function shortfallInk(amount: Minor): Ink {
  return amount < 0 ? 'moneyOut' : 'strong';
}
