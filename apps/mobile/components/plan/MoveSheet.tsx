import { indexedById, isPlannable, moveDraft, movePlanned, type CycleFigures, type Id } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/form/AmountField';
import { PickerField } from '@/components/form/PickerField';
import { categoryOption } from '@/components/form/RecordFields';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDraft, useSubmit } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { remainderText } from './Gauge';

interface MoveProps {
  figures: CycleFigures;
  fromCategoryId?: Id;
  toCategoryId?: Id;
}

function MoveSheet({
  figures,
  fromCategoryId = '',
  toCategoryId = '',
  onClose,
}: MoveProps & { onClose(): void }): ReactElement {
  const { categories, money } = useHousehold();
  const form = useDraft(moveDraft, { fromCategoryId, toCategoryId, amount: null as never });
  const submit = useSubmit(form, (scope, draft) => movePlanned(scope, figures.cycle.start, draft), onClose);
  const lines = indexedById(figures.lines);
  const choices = categories.map((category) => {
    const line = lines.get(category.id);
    const detail =
      line && `${t('plan.amountPlanned', { amount: money.show(line.planned) })} · ${remainderText(line, money)}`;
    return { ...categoryOption(category), detail, gives: (line?.planned ?? 0) > 0, takes: isPlannable(category) };
  });
  return (
    <Sheet title={t('plan.move')} onClose={onClose}>
      <PickerField
        form={form}
        name="fromCategoryId"
        label={t('plan.moveFrom')}
        options={choices.filter(({ gives }) => gives)}
      />
      <PickerField
        form={form}
        name="toCategoryId"
        label={t('plan.moveTo')}
        options={choices.filter(({ takes }) => takes)}
      />
      <AmountField form={form} name="amount" label={t('common.amount')} onSubmitEditing={submit} />
      <Button label={t('plan.moveNow')} onPress={submit} />
    </Sheet>
  );
}

/** Shows nothing while the cycle has no planned amount to move. */
export function MoveButton({
  look,
  grow,
  ...move
}: MoveProps & Pick<ButtonProps, 'look' | 'grow'>): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (move.figures.totals.planned === 0) return null;
  return (
    <>
      <Button look={look} grow={grow} icon="exchange" label={t('plan.move')} onPress={() => setOpen(true)} />
      {open && <MoveSheet {...move} onClose={() => setOpen(false)} />}
    </>
  );
}
