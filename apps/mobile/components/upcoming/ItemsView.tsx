import { compareDays, folded, type ItemsOverview, type ItemSummary, type PriceChange } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card, Section } from '@/components/ui/Card';
import { GroupedList, type RowGroup } from '@/components/ui/GroupedList';
import { SearchInput } from '@/components/ui/Input';
import { Fact, ListRow } from '@/components/ui/ListRow';
import { EmptyBox, Skeleton } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useHousehold } from '@/hooks/household';
import { openItem, useItemsOverview, useNewItem } from '@/hooks/upcoming';
import { dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { PriceChangeLine } from './PriceChangeLine';
import { equivalentsText } from './wording';

const SEARCH_FROM = 15;

/** An item, or with `change`, one of its price changes. */
interface ItemRow {
  summary: ItemSummary;
  change?: PriceChange;
}

function ItemLine({ summary: { item, status, price, nextDue, monthly, yearly } }: ItemRow): ReactElement {
  const { money, today, partners, partnerName } = useHousehold();
  return (
    <ListRow
      testID="item"
      title={item.name}
      details={[
        t(`upcoming.frequency.${item.frequency}`),
        nextDue && t('upcoming.items.next', { date: dayText(nextDue, today) }),
        partners.length > 1 && partnerName(item.partner),
      ]}
      value={money.show(price)}
      trailing={
        status === 'running' ? (
          <>
            {item.frequency !== 'monthly' && (
              <Text variant="caption">{t('upcoming.items.aMonth', { amount: money.show(monthly) })}</Text>
            )}
            {item.frequency !== 'yearly' && (
              <Text variant="caption">{t('upcoming.items.aYear', { amount: money.show(yearly) })}</Text>
            )}
          </>
        ) : (
          <Badge label={t(`upcoming.items.status.${status}`)} />
        )
      }
      onPress={() => openItem(item.id)}
    />
  );
}

function KindHeading({ total }: { total: ItemsOverview['kinds'][number] }): ReactElement {
  const { money } = useHousehold();
  return (
    <Column gap={0} testID={`kind-${total.kind}`}>
      <Section title={t('upcoming.counted', { label: t(`upcoming.kinds.${total.kind}`), count: total.items.length })} />
      <Text variant="caption">{equivalentsText(total, money)}</Text>
    </Column>
  );
}

function SubscriptionCosts({
  overview: { kinds, subscriptionsByPartner },
}: {
  overview: ItemsOverview;
}): ReactElement | null {
  const { money, partners, partnerName } = useHousehold();
  const total = kinds.find(({ kind }) => kind === 'subscription');
  if (!total?.yearly) return null;
  return (
    <Section title={t('upcoming.items.subscriptionCosts')} testID="subscription-costs">
      <Tiles>
        <Tile lead label={t('upcoming.items.perMonth')} value={money.show(total.monthly)} />
        <Tile label={t('upcoming.items.perYear')} value={money.show(total.yearly)} />
      </Tiles>
      {partners.length > 1 && (
        <Card gap={6} style={{ padding: 12 }}>
          {subscriptionsByPartner.map((share) => (
            <Fact
              key={share.partner}
              testID="share"
              label={partnerName(share.partner)}
              value={equivalentsText(share, money)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

function groupsOf({ kinds }: ItemsOverview, search: string): RowGroup<ItemRow>[] {
  const wanted = folded(search.trim());
  const byKind = kinds.map((total) => ({
    key: total.kind,
    heading: <KindHeading total={total} />,
    items: total.items.filter(({ item }) => folded(item.name).includes(wanted)).map((summary) => ({ summary })),
  }));
  const changes = byKind
    .flatMap(({ items }) => items.flatMap(({ summary }) => summary.priceChanges.map((change) => ({ summary, change }))))
    .sort((a, b) => compareDays(b.change.from, a.change.from));
  return [
    ...byKind,
    { key: 'changes', heading: <Section title={t('upcoming.items.priceChanges')} />, items: changes },
  ].filter(({ items }) => items.length > 0);
}

export function ItemsView(): ReactElement {
  const overview = useItemsOverview();
  const newItem = useNewItem();
  const [search, setSearch] = useState('');
  const groups = overview ? groupsOf(overview, search) : [];
  const isSearchable = search !== '' || (overview?.kinds.flatMap(({ items }) => items).length ?? 0) >= SEARCH_FROM;
  const empty = search ? (
    <EmptyBox text={t('common.noMatches')} />
  ) : (
    <EmptyBox
      icon="repeat"
      text={t('upcoming.items.empty')}
      action={{ label: t('upcoming.addOne'), onPress: newItem }}
    />
  );

  return (
    <GroupedList
      testID="items"
      groups={groups}
      keyOf={({ summary, change }) => `${summary.item.id} ${change?.from ?? ''}`}
      renderRow={({ summary, change }) =>
        change ? (
          <PriceChangeLine change={change} name={summary.item.name} onPress={() => openItem(summary.item.id)} />
        ) : (
          <ItemLine summary={summary} />
        )
      }
      header={
        <>
          {isSearchable && (
            <SearchInput
              aria-label={t('upcoming.items.search')}
              placeholder={t('upcoming.items.search')}
              value={search}
              onChangeText={setSearch}
            />
          )}
          {!overview && <Skeleton />}
          {overview && !search && <SubscriptionCosts overview={overview} />}
          {overview && groups.length === 0 && empty}
        </>
      }
    />
  );
}
