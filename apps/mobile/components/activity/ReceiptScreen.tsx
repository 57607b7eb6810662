import { addReceipt, mismatchOf, receiptDraft, type EntryHabits } from '@planner/core';
import { useEffect, useState, type ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { Bar } from '@/components/ui/Bar';
import { AbsentScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEntryHabits } from '@/hooks/activity';
import { useDraft, useFieldRefusal } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { NeedsAccountScreen } from './EntryFormScreen';
import { BLANK_LINE, LinesStep, MerchantStep, ReviewStep, TotalStep } from './ReceiptSteps';

const STEPS = [
  { name: 'merchant', Fields: MerchantStep, checks: ['payee', 'date'] },
  { name: 'lines', Fields: LinesStep, checks: ['lines'] },
  { name: 'total', Fields: TotalStep, checks: ['tax', 'total'] },
  { name: 'review', Fields: ReviewStep, checks: [] },
] as const;

function ReceiptFlow({ habits }: { habits: EntryHabits }): ReactElement {
  const { today } = useHousehold();
  const form = useDraft(receiptDraft, {
    ...habits,
    payee: '',
    date: today,
    lines: [BLANK_LINE],
    tax: 0,
    total: null as never,
    categoryId: null,
  });
  const showRefusal = useFieldRefusal(form);
  const [position, setPosition] = useState(0);
  const { name, Fields, checks } = STEPS[position] ?? STEPS[0];
  const isLast = position === STEPS.length - 1;

  // Before the last step nothing has been submitted, so the form would not clear a mended field's error by itself.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: (change) => change.type === 'change' && form.clearErrors(change.name as never),
      }),
    [form],
  );

  const advance = async (): Promise<void> => {
    if (!(await form.trigger([...checks], { shouldFocus: true }))) return;
    const mismatch = name === 'total' && mismatchOf(form.getValues());
    if (mismatch) showRefusal(mismatch);
    else setPosition(position + 1);
  };
  const progress = t('receipt.step', { step: position + 1, steps: STEPS.length, name: t(`receipt.steps.${name}`) });

  return (
    <FormScreen
      title={t('receipt.title')}
      form={form}
      save={(scope, draft) => addReceipt(scope, draft, t('receipt.tax'))}
      saveLabel={isLast ? undefined : t('common.next')}
      beforeSave={isLast ? undefined : advance}
      onBack={position > 0 ? () => setPosition(position - 1) : undefined}
      pinned={
        <>
          <Text aria-live="polite">{progress}</Text>
          <Bar share={(position + 1) / STEPS.length} />
        </>
      }
    >
      <Fields form={form} />
    </FormScreen>
  );
}

export function ReceiptScreen(): ReactElement {
  const habits = useEntryHabits();
  if (!habits) return <AbsentScreen title={t('receipt.title')} record={habits} />;
  return habits.accountId ? <ReceiptFlow habits={habits} /> : <NeedsAccountScreen title={t('receipt.title')} />;
}
