import { linesTotal, voidEntry, type EntryRecord, type EntryStory } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { entryPlace, entryTitle } from '@/components/shared/EntryLine';
import { VersionHistory } from '@/components/shared/VersionHistory';
import { Button } from '@/components/ui/Button';
import { Card, Divider, Section } from '@/components/ui/Card';
import { Fact } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useQuestion } from '@/components/ui/Question';
import { AbsentScreen, Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stacks';
import { Tile } from '@/components/ui/Tile';
import { useEntryStory } from '@/hooks/activity';
import { useHousehold } from '@/hooks/household';
import { useRouteQuery } from '@/hooks/navigation';
import { useAttempt } from '@/hooks/writing';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';

function EntryActions({ entry: { id } }: { entry: EntryRecord }): ReactElement {
  const attempt = useAttempt();
  const [dialog, ask] = useQuestion();
  const confirmVoid = (): void =>
    ask({
      title: t('activity.voidTitle'),
      text: t('activity.voidText'),
      confirm: t('common.void'),
      destructive: true,
      onConfirm: () => attempt((scope) => voidEntry(scope, id)),
    });
  return (
    <Row>
      <Button
        grow
        look="outline"
        icon="pencil"
        label={t('common.correct')}
        onPress={() => router.navigate({ pathname: '/entry-form', params: { corrects: id } })}
      />
      <Button grow look="danger" icon="ban" label={t('common.void')} onPress={confirmVoid} />
      {dialog}
    </Row>
  );
}

function ReceiptLines({ story: { entry, lines } }: { story: EntryStory }): ReactElement {
  const { money } = useHousehold();
  const corrected = entry.amount - linesTotal(lines);
  return (
    <Section title={t('receipt.title')}>
      <Card gap={6} testID="receipt">
        {lines.map((line) => (
          <Fact key={line.id} label={line.description} value={money.show(line.amount)} />
        ))}
        {corrected !== 0 && <Fact label={t('receipt.notOnReceipt')} value={money.show(corrected)} />}
        <Divider />
        <Fact label={t('receipt.total')} value={money.show(entry.amount)} />
      </Card>
    </Section>
  );
}

export function EntryScreen(): ReactElement {
  const { id = '' } = useRouteQuery<'id'>();
  const view = useHousehold();
  const story = useEntryStory(id);
  if (!story) return <AbsentScreen title={t('activity.entryTitle')} record={story} />;

  const { entry, history, lines, recurringName } = story;
  return (
    <Screen title={entryTitle(entry, view)}>
      <Tile
        lead
        wide
        testID="entry-amount"
        label={t(`activity.type.${entry.type}`)}
        value={view.money.show(entry.amount)}
        note={entryPlace(entry, view).join(' · ')}
      />
      <Card gap={6}>
        <Fact label={t('common.date')} value={dateText(entry.date)} />
        <Fact label={t('common.partner')} value={view.partnerName(entry.partner)} />
        {entry.note ? <Fact label={t('common.note')} value={entry.note} /> : null}
        {recurringName && entry.occurrenceDate ? (
          <Fact
            label={t('activity.records')}
            value={t('activity.recordsValue', { name: recurringName, date: dateText(entry.occurrenceDate) })}
          />
        ) : null}
      </Card>
      {entry.status === 'active' ? <EntryActions entry={entry} /> : <Notice text={t('activity.retired')} />}
      {lines.length > 0 && <ReceiptLines story={story} />}
      <VersionHistory
        versions={history}
        describe={(version) => [
          entryTitle(version, view),
          t(`activity.type.${version.type}`),
          ...entryPlace(version, view),
        ]}
      />
    </Screen>
  );
}
