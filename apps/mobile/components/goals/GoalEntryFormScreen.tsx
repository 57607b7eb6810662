import {
  addGoalEntry,
  correctGoalEntry,
  goalEntryDraft,
  progressOf,
  type GoalEntryBasis,
  type GoalEntryRecord,
} from '@planner/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '@/components/form/AmountField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { DateField } from '@/components/form/PickerField';
import { PartnerField } from '@/components/form/RecordFields';
import { TextField } from '@/components/form/TextField';
import { EmptyBox } from '@/components/ui/Notice';
import { AbsentScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/forms';
import { useGoalEntryBasis } from '@/hooks/goals';
import { useHousehold } from '@/hooks/household';
import { choiceIfValid, goBack, useRouteQuery } from '@/hooks/navigation';
import { t } from '@/locales/i18n';
import { EntryPreview } from './EntryPreview';

const KINDS = goalEntryDraft.shape.kind.options;

interface EntryFieldsProps {
  title: string;
  opened: GoalEntryBasis;
  firstKind: GoalEntryRecord['kind'];
}

/** Why the form can't be used at all, as when an old address is opened again. */
function closedReason({ goal, original }: GoalEntryBasis): string | undefined {
  if (goal.status === 'archived') return t('problem.goalArchived');
  return original && original.status !== 'active' ? t('problem.notActive') : undefined;
}

function EntryFields({ title, opened, firstKind }: EntryFieldsProps): ReactElement {
  const { money, today } = useHousehold();
  // Saving refreshes the query while the form is still sliding away, which would count the entry twice in the preview.
  const [basis] = useState(opened);
  const { goal, total, original, lastPartner } = basis;
  const form = useDraft(goalEntryDraft, {
    kind: original?.kind ?? firstKind,
    amount: original?.amount,
    date: original?.date ?? today,
    partner: original?.partner ?? lastPartner,
    note: original?.note ?? '',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  // An amount refused as a withdrawal may be fine as a contribution.
  useEffect(() => form.clearErrors('amount'), [form, kind]);

  const closed = closedReason(basis);
  if (closed) {
    return (
      <Screen title={title}>
        <EmptyBox text={closed} action={{ label: t('common.goBack'), onPress: goBack }} />
      </Screen>
    );
  }

  const savedNow = {
    name: goal.name,
    saved: money.show(progressOf(total, goal.targetAmount).saved),
    target: money.show(goal.targetAmount),
  };
  return (
    <FormScreen
      title={title}
      form={form}
      save={(scope, draft) =>
        original ? correctGoalEntry(scope, original.id, draft) : addGoalEntry(scope, goal.id, draft)
      }
      footer={<EntryPreview form={form} basis={basis} />}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t('common.kind')}
        bare
        options={KINDS.map((value) => ({ value, label: t(`goals.entry.kind.${value}`) }))}
      />
      <AmountField
        form={form}
        name="amount"
        label={t('common.amount')}
        hint={t('goals.entry.savedNow', savedNow)}
        large
        autoFocus
      />
      <PartnerField form={form} name="partner" />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="note" label={t('common.note')} />
      <Text variant="caption">{t(original ? 'goals.entry.correctionHint' : 'goals.entry.noMoneyMoves')}</Text>
    </FormScreen>
  );
}

export function GoalEntryFormScreen(): ReactElement {
  const { goalId, id, kind } = useRouteQuery<'goalId' | 'id' | 'kind'>();
  const basis = useGoalEntryBasis(goalId, id);
  const title = t(id ? 'goals.entry.correct' : 'goals.entry.add');
  return basis ? (
    <EntryFields title={title} opened={basis} firstKind={choiceIfValid(KINDS, kind) ?? 'contribution'} />
  ) : (
    <AbsentScreen title={title} record={basis} />
  );
}
