import { keyOf, priceOn, setSkipped, unlinkOccurrence, type SettledOccurrence } from '@planner/core';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { EntryLine } from '@/components/shared/EntryLine';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Fact } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stacks';
import { Figure, Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { useWhenRoomFor } from '@/hooks/limits';
import { closeOccurrence, openItem } from '@/hooks/upcoming';
import { useAttempt } from '@/hooks/writing';
import { nearDayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { ItemFacts } from './ItemFacts';
import { differenceText, standingOf } from './wording';

function OccurrenceFacts({ occurrence }: { occurrence: SettledOccurrence }): ReactElement {
  const { money, today } = useHousehold();
  const { item, nominal, due, amount, entry } = occurrence;
  const usualAmount = priceOn(item, nominal);
  return (
    <Column gap={6}>
      <Row>
        <Column grow>
          <Figure size={28}>{money.show(entry?.amount ?? amount)}</Figure>
        </Column>
        <Badge {...standingOf(occurrence, today)} />
      </Row>
      <Fact label={t('upcoming.occurrence.due')} value={nearDayText(due, today)} />
      {due !== nominal && <Fact label={t('upcoming.occurrence.usualDate')} value={nearDayText(nominal, today)} />}
      {amount !== usualAmount && <Fact label={t('upcoming.occurrence.usualAmount')} value={money.show(usualAmount)} />}
      {entry ? (
        <>
          <Fact label={t('upcoming.occurrence.expected')} value={money.show(amount)} />
          <Fact label={t('upcoming.occurrence.difference')} value={differenceText(entry.amount, amount, money)} />
        </>
      ) : (
        <ItemFacts item={item} />
      )}
    </Column>
  );
}

interface OccurrenceActionsProps {
  occurrence: SettledOccurrence;
  onStep(step: 'link' | 'adjust'): void;
}

/** The sheet stays open after a skip or a link, so that either can be undone on the spot. */
export function OccurrenceActions({ occurrence, onStep }: OccurrenceActionsProps): ReactElement {
  const attempt = useAttempt();
  const whenRoom = useWhenRoomFor('transactions');
  const onItemScreen = usePathname() === '/recurring';
  const { item, state, entry } = occurrence;
  const key = keyOf(occurrence);
  const leaving = (go: () => void) => () => {
    closeOccurrence();
    go();
  };
  const record = (): void => whenRoom(leaving(() => router.navigate({ pathname: '/entry-form', params: { ...key } })));
  const skip = (skipped: boolean) => () => attempt((scope) => setSkipped(scope, key, skipped));

  return (
    <>
      <OccurrenceFacts occurrence={occurrence} />
      {state === 'untracked' && <Text variant="caption">{t('upcoming.occurrence.untracked')}</Text>}
      <Column gap={8}>
        {entry && (
          <>
            <RowsCard>
              <EntryLine
                entry={entry}
                withDate
                onPress={leaving(() => router.navigate({ pathname: '/entry', params: { id: entry.id } }))}
              />
            </RowsCard>
            <Button
              look="outline"
              icon="chain-broken"
              label={t('upcoming.occurrence.unlink')}
              onPress={() => attempt((scope) => unlinkOccurrence(scope, key))}
            />
            <Text variant="caption" center>
              {t('upcoming.occurrence.unlinkHint')}
            </Text>
          </>
        )}
        {state === 'skipped' && <Button icon="undo" label={t('upcoming.occurrence.unskip')} onPress={skip(false)} />}
        {!entry && state !== 'skipped' && (
          <>
            <Button icon="check" label={t('upcoming.occurrence.record')} onPress={record} />
            <Row wrap>
              <Button
                look="outline"
                grow
                icon="link"
                label={t('upcoming.occurrence.link')}
                onPress={() => onStep('link')}
              />
              <Button
                look="outline"
                grow
                icon="step-forward"
                label={t('upcoming.occurrence.skip')}
                onPress={skip(true)}
              />
            </Row>
            <Button
              look="outline"
              icon="pencil"
              label={t('upcoming.occurrence.adjust')}
              onPress={() => onStep('adjust')}
            />
          </>
        )}
        {!onItemScreen && (
          <Button look="link" label={t('upcoming.occurrence.openItem')} onPress={leaving(() => openItem(item.id))} />
        )}
      </Column>
    </>
  );
}
