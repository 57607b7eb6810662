import { adjustmentDraft, adjustOccurrence, keyOf, type AdjustmentDraft, type Occurrence } from '@planner/core';
import type { ReactElement } from 'react';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/PickerField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useDraft, useSubmit } from '@/hooks/forms';
import { useAttempt } from '@/hooks/writing';
import { t } from '@/locales/i18n';

export function AdjustStep({ occurrence, onDone }: { occurrence: Occurrence; onDone(): void }): ReactElement {
  const attempt = useAttempt();
  const key = keyOf(occurrence);
  const form = useDraft<AdjustmentDraft>(adjustmentDraft, { due: occurrence.due, amount: occurrence.amount });
  const submit = useSubmit(form, (scope, draft) => adjustOccurrence(scope, key, draft), onDone);
  return (
    <>
      <Text>{t('upcoming.occurrence.adjustHint')}</Text>
      <AmountField form={form} name="amount" label={t('common.amount')} />
      <DateField form={form} name="due" label={t('upcoming.occurrence.dueDate')} />
      <Row wrap>
        <Button look="outline" grow label={t('common.cancel')} onPress={onDone} />
        <Button grow label={t('common.save')} onPress={submit} />
      </Row>
      {occurrence.adjusted && (
        <Button
          look="link"
          label={t('upcoming.occurrence.putBack')}
          onPress={() => attempt((scope) => adjustOccurrence(scope, key, null), { onDone })}
        />
      )}
    </>
  );
}
