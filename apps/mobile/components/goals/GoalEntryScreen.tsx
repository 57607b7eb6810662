import { goalEntryOutcome, savingEffect } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { directionInk, signedText } from '@/components/shared/amounts';
import { VersionBadge, VersionHistory } from '@/components/shared/VersionHistory';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Fact } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useQuestion } from '@/components/ui/Question';
import { AbsentScreen, Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stacks';
import { Figure, Text } from '@/components/ui/Text';
import { useGoalActions, useGoalEntryChain, type GoalEntryChain } from '@/hooks/goals';
import { useHousehold } from '@/hooks/household';
import { useRouteQuery } from '@/hooks/navigation';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { refusalText } from '@/locales/refusals';
import { openGoalEntryForm } from './links';
import { crossingText } from './wording';

function CorrectOrVoid({ chain: { latest, basis } }: { chain: GoalEntryChain }): ReactElement {
  const { money } = useHousehold();
  const { voidEntry } = useGoalActions();
  const [dialog, ask] = useQuestion();
  const [tried, setTried] = useState(false);
  const { saved, crosses, refusal } = goalEntryOutcome(basis, null);

  const askToVoid = (): void =>
    ask({
      title: t('goals.entry.voidTitle'),
      text: [t('goals.entry.voidText', { saved: money.show(saved) }), crossingText(crosses)].filter(Boolean).join(' '),
      confirm: t('common.void'),
      destructive: true,
      onConfirm: () => void voidEntry(latest.id),
    });

  return (
    <>
      <Row wrap>
        <Button
          grow
          look="outline"
          icon="pencil"
          label={t('common.correct')}
          onPress={() => openGoalEntryForm({ goalId: latest.goalId, id: latest.id })}
        />
        <Button
          grow
          look="danger"
          icon="ban"
          label={t('common.void')}
          onPress={refusal ? () => setTried(true) : askToVoid}
        />
      </Row>
      {tried && refusal && (
        <Notice tone="over" text={t('goals.entry.voidRefused', { reason: refusalText(refusal, money) })} />
      )}
      {dialog}
    </>
  );
}

export function GoalEntryScreen(): ReactElement {
  const { money, partners, partnerName } = useHousehold();
  const chain = useGoalEntryChain(useRouteQuery<'id'>().id);
  if (!chain) return <AbsentScreen title={t('goals.entry.title')} record={chain} />;

  const {
    latest,
    versions,
    basis: { goal },
  } = chain;
  const effect = savingEffect(latest);
  const counts = latest.status === 'active';
  return (
    <Screen title={t(`goals.entry.kind.${latest.kind}`)}>
      <Card testID="goal-entry-facts" gap={10}>
        <Figure size={32} ink={counts ? directionInk(effect) : 'muted'}>
          {signedText(effect, money)}
        </Figure>
        {!counts && (
          <Row>
            <VersionBadge status={latest.status} />
          </Row>
        )}
        {latest.note ? <Text variant="row">{latest.note}</Text> : null}
        <Divider />
        <Fact label={t('goals.goal')} value={goal.name} />
        <Fact label={t('common.date')} value={dateText(latest.date)} />
        {partners.length > 1 && <Fact label={t('common.partner')} value={partnerName(latest.partner)} />}
      </Card>
      {counts &&
        (goal.status === 'archived' ? (
          <Notice text={t('problem.goalArchived')} />
        ) : (
          <CorrectOrVoid key={latest.id} chain={chain} />
        ))}
      <VersionHistory versions={versions} describe={({ kind }) => [t(`goals.entry.kind.${kind}`)]} />
    </Screen>
  );
}
