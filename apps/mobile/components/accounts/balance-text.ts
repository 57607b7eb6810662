import { isDebtKind, type AccountKind, type Minor, type MoneyNotation } from '@planner/core';
import { t } from '@/locales/i18n';

/** A debt reads as a positive figure under "Owed" or "In credit". Any other balance keeps its sign and has no label. */
export function balanceText(
  kind: AccountKind,
  balance: Minor,
  money: MoneyNotation,
): { value: string; label?: string } {
  if (!isDebtKind(kind)) return { value: money.show(balance) };
  return { value: money.show(Math.abs(balance)), label: t(balance > 0 ? 'accounts.inCredit' : 'accounts.owed') };
}
