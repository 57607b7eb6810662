import type { CategoryRecord } from '@planner/core';
import type { ReactElement } from 'react';
import { IconDisc, knownIcon } from '@/components/ui/Icon';
import { t } from '@/locales/i18n';

type MaybeCategory = Pick<CategoryRecord, 'name' | 'color' | 'icon'> | null | undefined;

export function categoryColor(category: MaybeCategory): string {
  return category?.color ?? '#8B93A1';
}

export function categoryName(category: MaybeCategory): string {
  return category?.name ?? t('common.uncategorized');
}

export function CategoryDisc({ category, size }: { category: MaybeCategory; size?: number }): ReactElement {
  return (
    <IconDisc name={category ? knownIcon(category.icon) : 'question'} color={categoryColor(category)} size={size} />
  );
}
