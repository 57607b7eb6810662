import { DEFAULT_NOTICE_DAYS, type ItemStory, type Occurrence, type SettledOccurrence } from '@planner/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { GroupedList } from '@/components/ui/GroupedList';
import { Fact, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { AbsentScreen, Frame } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useHousehold } from '@/hooks/household';
import { useRouteQuery } from '@/hooks/navigation';
import { openOccurrence, useItemStory } from '@/hooks/upcoming';
import { dateText, dayText, nearDayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { ItemControls } from './ItemControls';
import { ItemFacts } from './ItemFacts';
import { PriceChangeLine } from './PriceChangeLine';
import { differenceText, noticeText, occurrenceId, standingOf } from './wording';

const FIRST_AHEAD = 3;

/** One date of the item. Once recorded, it shows what was recorded against what was expected. */
function DateLine({ occurrence }: { occurrence: Occurrence & Partial<SettledOccurrence> }): ReactElement {
  const { money, today } = useHousehold();
  const { due, amount, entry, state, adjusted } = occurrence;
  const standing = standingOf(occurrence, today);
  return (
    <ListRow
      testID="item-date"
      title={nearDayText(due, today)}
      details={[
        entry && entry.amount !== amount && t('upcoming.occurrence.expectedAmount', { amount: money.show(amount) }),
        entry && differenceText(entry.amount, amount, money),
        adjusted && t('upcoming.changed'),
      ]}
      value={money.show(entry?.amount ?? amount)}
      struck={state === 'skipped'}
      stripe={standing.tone}
      trailing={<Badge {...standing} />}
      onPress={() => openOccurrence(occurrence)}
    />
  );
}

function ItemHeader({ story }: { story: ItemStory }): ReactElement {
  const { money, today } = useHousehold();
  const { item, status, price, nextDue, monthly, yearly, priceChanges } = story;
  const frequency = t(`upcoming.frequency.${item.frequency}`);
  return (
    <>
      {status === 'paused' && <Notice text={t('upcoming.item.paused')} />}
      {status === 'ended' && item.endDate && (
        <Notice text={t('upcoming.item.ended', { date: dateText(item.endDate) })} />
      )}
      <Tiles>
        <Tile
          lead
          testID="price"
          label={t(`upcoming.kind.${item.kind}`)}
          value={money.show(price)}
          note={item.endOfMonth ? t('upcoming.item.onLastDay', { frequency }) : frequency}
        />
        <Tile
          testID="next-due"
          label={t('upcoming.item.next')}
          value={nextDue ? dayText(nextDue, today) : t('common.none')}
        />
      </Tiles>
      <Card gap={6} testID="item-facts">
        <Fact label={t('upcoming.items.perMonth')} value={money.show(monthly)} />
        <Fact label={t('upcoming.items.perYear')} value={money.show(yearly)} />
        <ItemFacts item={item} />
        <Fact label={t('upcoming.form.start')} value={dateText(item.startDate)} />
        {item.endDate && <Fact label={t('upcoming.form.end')} value={dateText(item.endDate)} />}
        {item.weekendShift && (
          <Fact label={t('upcoming.form.weekend')} value={t(`upcoming.form.shift.${item.weekendShift}`)} />
        )}
        {item.kind !== 'income' && (
          <Fact label={t('upcoming.form.notice')} value={noticeText(item.remindDaysBefore ?? DEFAULT_NOTICE_DAYS)} />
        )}
      </Card>
      <ItemControls story={story} />
      {priceChanges.length > 0 && (
        <Section title={t('upcoming.items.priceChanges')}>
          <RowsCard>
            {priceChanges.map((change) => (
              <PriceChangeLine key={change.from} change={change} />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}

export function ItemScreen(): ReactElement {
  const story = useItemStory(useRouteQuery<'id'>().id);
  const [showsAll, setShowsAll] = useState(false);
  if (!story) return <AbsentScreen title={t('upcoming.item.title')} record={story} />;

  const { item, ahead, past } = story;
  const toggle = ahead.length > FIRST_AHEAD && (
    <Button
      look="link"
      label={showsAll ? t('upcoming.item.showFewer') : t('upcoming.item.showAll', { count: ahead.length })}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  const groups = [
    {
      key: 'ahead',
      heading: <Section title={t('upcoming.item.ahead')} aside={toggle} />,
      items: showsAll ? ahead : ahead.slice(0, FIRST_AHEAD),
    },
    { key: 'past', heading: <Section title={t('upcoming.item.past')} />, items: past },
  ];
  return (
    <Frame
      title={item.name}
      actions={
        <Button
          look="link"
          label={t('common.edit')}
          onPress={() => router.navigate({ pathname: '/recurring-form', params: { id: item.id } })}
        />
      }
    >
      <GroupedList
        testID="item-story"
        groups={groups.filter(({ items }) => items.length > 0)}
        keyOf={occurrenceId}
        renderRow={(occurrence) => <DateLine occurrence={occurrence} />}
        header={<ItemHeader story={story} />}
        footer={
          past.length === 0 && (
            <Text variant="caption" center>
              {t('upcoming.item.noPast')}
            </Text>
          )
        }
      />
    </Frame>
  );
}
