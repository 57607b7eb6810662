import { deadlineOf, goalDraft, newlyReached, progressOf, saveGoal } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '@/components/form/AmountField';
import { FormScreen } from '@/components/form/FormScreen';
import { DateField } from '@/components/form/PickerField';
import { AccountField } from '@/components/form/RecordFields';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { AbsentScreen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/forms';
import { useGoalFormBasis, type GoalFormBasis } from '@/hooks/goals';
import { useHousehold } from '@/hooks/household';
import { useRouteQuery } from '@/hooks/navigation';
import { t } from '@/locales/i18n';
import { crossingText, deadlineText } from './wording';

function GoalFields({ title, opened }: { title: string; opened: GoalFormBasis }): ReactElement {
  const { money, today } = useHousehold();
  // Saving refreshes the query while the form is still sliding away.
  const [{ existing, payCycle }] = useState(opened);
  const { goal, total = 0, fired = [] } = existing ?? {};
  const form = useDraft(goalDraft, {
    name: goal?.name ?? '',
    targetAmount: goal?.targetAmount,
    targetDate: goal?.targetDate ?? null,
    linkedAccountId: goal?.linkedAccountId ?? null,
  });

  const [typedTarget, targetDate] = useWatch({ control: form.control, name: ['targetAmount', 'targetDate'] });
  const target = goalDraft.shape.targetAmount.safeParse(typedTarget).data;
  const crossing = target ? crossingText(newlyReached(total, target, fired)) : undefined;
  const left = target ? progressOf(total, target).left : 0;
  const timing =
    targetDate && left > 0 ? deadlineText(deadlineOf(left, targetDate, payCycle, today), left, money) : undefined;

  return (
    <FormScreen
      title={title}
      form={form}
      save={(scope, draft) => saveGoal(scope, draft, goal?.id)}
      footer={crossing && <Notice tone="near" text={crossing} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('common.name')}
        placeholder={t('goals.nameExample')}
        autoFocus={!goal}
      />
      <AmountField form={form} name="targetAmount" label={t('goals.target')} />
      <DateField form={form} name="targetDate" label={t('goals.targetDate')} hint={timing} optional />
      <AccountField
        form={form}
        name="linkedAccountId"
        label={t('goals.linkedAccount')}
        noneLabel={t('common.none')}
        hint={t('goals.linkedHint')}
      />
    </FormScreen>
  );
}

export function GoalFormScreen(): ReactElement {
  const { id } = useRouteQuery<'id'>();
  const basis = useGoalFormBasis(id);
  const title = t(id ? 'goals.edit' : 'goals.add');
  return basis ? <GoalFields title={title} opened={basis} /> : <AbsentScreen title={title} record={basis} />;
}
