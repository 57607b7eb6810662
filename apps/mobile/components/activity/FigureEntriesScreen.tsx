import { ENTRY_TYPES, PARTNERS, type DaySpan, type FeedFilter } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { categoryName } from '@/components/shared/CategoryDisc';
import { EmptyBox } from '@/components/ui/Notice';
import { Frame } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { choiceIfValid, dayIfValid, useRouteQuery } from '@/hooks/navigation';
import { t } from '@/locales/i18n';
import { rangeText } from './DatesChip';
import { EntryFeed } from './EntryFeed';

type Narrowing = Pick<FeedFilter, 'figure' | 'type' | 'partner' | 'categoryId' | 'accountId'>;

export function openEntriesBehind({ start, end }: DaySpan, narrowing: Narrowing): void {
  router.navigate({ pathname: '/entries', params: { ...narrowing, from: start, to: end } });
}

/** The entries behind one figure of the plan. */
export function FigureEntriesScreen(): ReactElement {
  const { today, partnerName, categoryOf, accountOf } = useHousehold();
  const query = useRouteQuery<keyof Narrowing | 'from' | 'to'>();
  const { categoryId, accountId } = query;
  const figure = choiceIfValid(['income', 'refunds', 'spending', 'debtPayments'], query.figure);
  const partner = choiceIfValid(PARTNERS, query.partner);
  const filter = {
    figure,
    partner,
    categoryId,
    accountId,
    type: choiceIfValid(ENTRY_TYPES, query.type),
    from: dayIfValid(query.from),
    to: dayIfValid(query.to),
  };
  const scope = [
    rangeText(filter, today),
    categoryId && categoryName(categoryOf(categoryId)),
    accountOf(accountId)?.name,
    partner && partnerName(partner),
  ];
  return (
    <Frame
      title={figure ? t(`activity.figure.${figure}`) : t('plan.spent')}
      pinned={<Text>{scope.filter(Boolean).join(' · ')}</Text>}
    >
      <EntryFeed filter={filter} empty={<EmptyBox text={t('activity.noMatches')} />} />
    </Frame>
  );
}
