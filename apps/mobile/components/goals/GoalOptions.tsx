import type { GoalRecord } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useQuestion } from '@/components/ui/Question';
import { Sheet } from '@/components/ui/Sheet';
import { useGoalActions } from '@/hooks/goals';
import { goBack } from '@/hooks/navigation';
import { t } from '@/locales/i18n';

/** The header button, and its sheet that archives, restores or deletes. */
export function GoalOptions({ goal }: { goal: GoalRecord }): ReactElement {
  const [open, setOpen] = useState(false);
  const [dialog, ask] = useQuestion();
  const { setArchived, remove } = useGoalActions();
  const archived = goal.status === 'archived';

  const switchArchived = (): void => {
    setOpen(false);
    void setArchived(goal.id, !archived);
  };
  const askToDelete = (): void =>
    ask({
      title: t('goals.deleteTitle', { name: goal.name }),
      text: t('goals.deleteText'),
      confirm: t('common.delete'),
      destructive: true,
      onConfirm() {
        setOpen(false);
        void remove(goal.id, goBack);
      },
    });

  return (
    <>
      <IconButton icon="ellipsis-h" label={t('goals.options')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('goals.options')} onClose={() => setOpen(false)}>
          <RowsCard>
            <ListRow
              leading={<Icon name={archived ? 'undo' : 'archive'} size={18} />}
              title={t(archived ? 'goals.restore' : 'goals.archive')}
              details={[t(archived ? 'goals.restoreHint' : 'goals.archiveHint')]}
              onPress={switchArchived}
            />
            <ListRow
              leading={<Icon name="trash" size={22} ink="moneyOut" />}
              title={t('goals.delete')}
              details={[t('goals.deleteHint')]}
              onPress={askToDelete}
            />
          </RowsCard>
          {dialog}
        </Sheet>
      )}
    </>
  );
}
