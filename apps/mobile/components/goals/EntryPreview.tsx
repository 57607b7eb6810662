import { goalEntryDraft, goalEntryOutcome, type GoalEntryBasis, type GoalEntryDraft } from '@planner/core';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Bar } from '@/components/ui/Bar';
import { Fact } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import type { DraftForm } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { refusalText } from '@/locales/refusals';
import { crossingText } from './wording';

const saving = goalEntryDraft.pick({ kind: true, amount: true });

/** What Save would do. It is kept short, since it shares the screen with the keyboard. */
export function EntryPreview({
  form,
  basis,
}: {
  form: DraftForm<GoalEntryDraft>;
  basis: GoalEntryBasis;
}): ReactElement | null {
  const { money } = useHousehold();
  const { errors } = useFormState({ control: form.control, name: 'amount' });
  const entry = saving.safeParse(useWatch({ control: form.control })).data;
  if (!entry) return null;

  const { saved, percent, crosses, refusal } = goalEntryOutcome(basis, entry);
  // After Save, the field says the same.
  if (refusal)
    return errors.amount ? null : <Notice testID="entry-preview" tone="over" text={refusalText(refusal, money)} />;
  const crossing = crossingText(crosses);
  return (
    <Column gap={6} testID="entry-preview" aria-live="polite">
      <Fact
        label={t('goals.entry.newTotal')}
        value={t('goals.entry.totalAndPercent', { saved: money.show(saved), percent })}
      />
      <Bar share={percent / 100} tone={percent === 100 ? 'good' : 'primary'} />
      {crossing && (
        <Text variant="strong" ink="primary">
          {crossing}
        </Text>
      )}
    </Column>
  );
}
