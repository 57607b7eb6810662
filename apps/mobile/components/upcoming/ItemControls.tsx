import { endRecurring, removeRecurring, setPaused, type ItemStory } from '@planner/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useQuestion } from '@/components/ui/Question';
import { Row } from '@/components/ui/Stacks';
import { useHousehold } from '@/hooks/household';
import { goBack } from '@/hooks/navigation';
import { useAttempt } from '@/hooks/writing';
import { t } from '@/locales/i18n';

export function ItemControls({ story: { item, status, past } }: { story: ItemStory }): ReactElement {
  const { today } = useHousehold();
  const attempt = useAttempt();
  const [dialog, ask] = useQuestion();
  const { id, name } = item;
  const overdue = past.filter(({ state }) => state === 'overdue').length;
  const setItemPaused = (paused: boolean) => () => attempt((scope) => setPaused(scope, id, paused));

  // Resuming undoes a pause, except that overdue dates don't come back.
  const pause = overdue
    ? () =>
        ask({
          title: t('upcoming.item.pauseTitle', { name }),
          text: t('upcoming.item.pauseText', { count: overdue }),
          confirm: t('upcoming.item.pause'),
          onConfirm: setItemPaused(true),
        })
    : setItemPaused(true);
  const end = (): void =>
    ask({
      title: t('upcoming.item.endTitle', { name }),
      text: t('upcoming.item.endText'),
      confirm: t('upcoming.item.end'),
      onConfirm: () => attempt((scope) => endRecurring(scope, id)),
    });
  const remove = (): void =>
    ask({
      title: t('upcoming.item.deleteTitle', { name }),
      text: t('upcoming.item.deleteText'),
      confirm: t('common.delete'),
      destructive: true,
      onConfirm: () => attempt((scope) => removeRecurring(scope, id), { onDone: goBack }),
    });
  const canEnd = item.startDate <= today && (item.endDate === null || item.endDate > today);

  return (
    <Row wrap>
      {status === 'running' && <Button look="outline" grow label={t('upcoming.item.pause')} onPress={pause} />}
      {status === 'paused' && <Button grow label={t('upcoming.item.resume')} onPress={setItemPaused(false)} />}
      {canEnd && <Button look="outline" grow label={t('upcoming.item.end')} onPress={end} />}
      <Button look="danger" grow label={t('common.delete')} onPress={remove} />
      {dialog}
    </Row>
  );
}
