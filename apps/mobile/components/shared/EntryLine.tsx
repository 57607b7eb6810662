import { isRefund, signedEffect, type EntryRecord, type Id } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useHousehold, type HouseholdView } from '@/hooks/household';
import { dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { directionInk, signedText } from './amounts';
import { categoryColor, CategoryDisc, categoryName } from './CategoryDisc';
import { VersionBadge } from './VersionHistory';

export function entryTitle(entry: EntryRecord, { categoryOf }: HouseholdView): string {
  return entry.payee || categoryOf(entry.categoryId)?.name || t(`activity.type.${entry.type}`);
}

/** Its category and account, or the two accounts of a transfer. */
export function entryPlace(entry: EntryRecord, { accountOf, categoryOf }: HouseholdView): string[] {
  const nameOf = (id: Id | null): string => accountOf(id)?.name ?? t('common.deletedAccount');
  if (entry.type === 'transfer')
    return [t('activity.fromTo', { from: nameOf(entry.accountId), to: nameOf(entry.toAccountId) })];
  const category = categoryOf(entry.categoryId);
  const what = isRefund(entry, category)
    ? t('activity.refundIn', { category: categoryName(category) })
    : categoryName(category);
  return [what, nameOf(entry.accountId)];
}

interface EntryLineProps {
  entry: EntryRecord;
  /** The account or category that the list is about. It goes unnamed, and a transfer is signed as the account sees it. */
  accountId?: Id;
  categoryId?: Id;
  /** Where no heading gives the day. */
  withDate?: boolean;
  trailing?: ReactNode;
  /** Opens the entry by default. */
  onPress?(): void;
}

export function EntryLine({ entry, accountId, categoryId, withDate, trailing, onPress }: EntryLineProps): ReactElement {
  const view = useHousehold();
  const { money, today, partners, partnerName, accountOf, categoryOf } = view;
  const isTransfer = entry.type === 'transfer';
  const effect = signedEffect(entry, accountId);
  // Between the household's own accounts, money is neither in nor out.
  const neutral = isTransfer && !accountId;
  const title = entryTitle(entry, view);
  const evident = [title, accountOf(accountId)?.name, categoryOf(categoryId)?.name];
  const who = partners.length > 1 && (
    <Text variant="caption" numberOfLines={1} style={{ maxWidth: 110 }}>
      {partnerName(entry.partner)}
    </Text>
  );
  return (
    <ListRow
      testID="entry"
      title={title}
      details={[
        withDate && dayText(entry.date, today),
        ...entryPlace(entry, view).filter((part) => !evident.includes(part)),
      ]}
      leading={
        isTransfer ? (
          <IconDisc name="exchange" color={categoryColor(null)} />
        ) : (
          <CategoryDisc category={categoryOf(entry.categoryId)} />
        )
      }
      value={neutral ? money.show(entry.amount) : signedText(effect, money)}
      valueInk={neutral ? 'body' : directionInk(effect)}
      struck={entry.status !== 'active'}
      trailing={entry.status === 'active' ? (trailing ?? who) : <VersionBadge status={entry.status} />}
      onPress={onPress ?? (() => router.navigate({ pathname: '/entry', params: { id: entry.id } }))}
    />
  );
}
