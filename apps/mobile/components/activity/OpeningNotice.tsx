import { countsInBalance, type EntryDraft } from '@planner/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useHousehold } from '@/hooks/household';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';

/** Says so when an entry is dated before one of its accounts was opened. */
export function OpeningNotice({
  type,
  date,
  accountId,
  toAccountId,
}: Pick<EntryDraft, 'type' | 'date' | 'accountId' | 'toAccountId'>): ReactElement {
  const { accounts } = useHousehold();
  const tooEarly = accounts.filter(
    (account) =>
      (account.id === accountId || (type === 'transfer' && account.id === toAccountId)) &&
      !countsInBalance(account, date),
  );
  return (
    <>
      {tooEarly.map(({ id, name, openingDate }) => (
        <Notice
          key={id}
          tone="near"
          text={t(type === 'expense' ? 'activity.beforeOpeningSpent' : 'activity.beforeOpening', {
            account: name,
            date: dateText(openingDate),
          })}
        />
      ))}
    </>
  );
}
