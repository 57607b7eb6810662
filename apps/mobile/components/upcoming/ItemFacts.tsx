import type { RecurringRecord } from '@planner/core';
import type { ReactElement } from 'react';
import { categoryName } from '@/components/shared/CategoryDisc';
import { Fact } from '@/components/ui/ListRow';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { accountsText } from './wording';

/** Where an item's money goes, and whose it is. */
export function ItemFacts({ item }: { item: RecurringRecord }): ReactElement {
  const view = useHousehold();
  return (
    <>
      <Fact label={t('common.account')} value={accountsText(item, view)} />
      {!item.toAccountId && (
        <Fact label={t('common.category')} value={categoryName(view.categoryOf(item.categoryId))} />
      )}
      {view.partners.length > 1 && <Fact label={t('common.partner')} value={view.partnerName(item.partner)} />}
    </>
  );
}
