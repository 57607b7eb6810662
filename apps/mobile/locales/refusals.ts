import { Refusal, type MoneyNotation } from '@planner/core';
import { t } from './i18n';

export function refusalText({ problem, detail }: Refusal, money?: MoneyNotation): string {
  const { amount = 0, available = 0, value = '' } = detail;
  const show = money?.show ?? String;
  return t(`problem.${problem}`, { value, amount: show(amount), available: show(available) });
}

/** Why a file was turned down, with the place of its first fault. */
export function fileRefusalText(refusal: Refusal): string {
  const { at } = refusal.detail;
  return at ? t('common.problemAt', { at, problem: refusalText(refusal) }) : refusalText(refusal);
}

export function failureText(error: unknown): string {
  if (error instanceof Refusal) return refusalText(error);
  return error instanceof Error ? error.message : String(error);
}
