import type { CategoryDraft } from '@planner/core';
import { CATEGORY_COLORS } from '@/constants/categories';
import { t } from '@/locales/i18n';

const STARTERS = [
  ['pay', 'green', 'money'],
  ['housing', 'blue', 'home'],
  ['groceries', 'teal', 'shopping-basket'],
  ['utilities', 'amber', 'bolt'],
  ['transport', 'purple', 'car'],
  ['dining', 'orange', 'cutlery'],
  ['subscriptions', 'sky', 'refresh'],
  ['health', 'red', 'medkit'],
  ['fun', 'pink', 'ticket'],
] as const;

export function starterCategories(): CategoryDraft[] {
  return STARTERS.map(([key, color, icon]) => ({
    name: t(`onboarding.category.${key}`),
    kind: key === 'pay' ? 'income' : 'expense',
    color: CATEGORY_COLORS[color],
    icon,
  }));
}
