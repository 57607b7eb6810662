import { planDraft, setPlannedAmounts, sumOf, type Day, type PlanDraft, type PlanWorksheet } from '@planner/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AmountField, isAmount } from '@/components/form/AmountField';
import { FormScreen } from '@/components/form/FormScreen';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Fact, ListRow } from '@/components/ui/ListRow';
import { EmptyBox } from '@/components/ui/Notice';
import { AbsentScreen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { useDraft, type DraftForm } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { dayIfValid, useRouteQuery } from '@/hooks/navigation';
import { useCopyOffer, usePlanWorksheet } from '@/hooks/plan';
import { spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { CopySheet } from './CopySheet';
import { unplannedIncome } from './IncomeSection';

/** A longer amount gets a line of its own. */
const DIGITS_BESIDE_NAME = 9;

type WorksheetRow = PlanWorksheet['rows'][number];

function startingAmount({ category, now }: WorksheetRow): PlanDraft['amounts'][number] {
  return { categoryId: category.id, amount: now.planned };
}

/** A category can be archived, or change kind, while the form is open. */
function stillListed(amounts: PlanDraft['amounts'], { rows }: PlanWorksheet): PlanDraft['amounts'] {
  return amounts.filter(({ categoryId }) => rows.some(({ category }) => category.id === categoryId));
}

function AmountRow({
  form,
  position,
  row: { category, now, last },
}: {
  form: DraftForm<PlanDraft>;
  position: number;
  row: WorksheetRow;
}): ReactElement {
  const { money } = useHousehold();
  const isLong = money.editable(Math.max(now.planned, last.planned)).length * useTextScale() > DIGITS_BESIDE_NAME;
  return (
    <Column gap={2} testID="plan-row" style={{ padding: 12 }}>
      <Row gap={10} wrap>
        <CategoryDisc category={category} size={32} />
        <Text variant="row" numberOfLines={2} grow>
          {category.name}
        </Text>
        <View style={isLong ? { width: '100%' } : { width: '46%', maxWidth: 200 }}>
          <AmountField bare blankIsZero form={form} name={`amounts.${position}.amount`} label={category.name} />
        </View>
      </Row>
      <Text variant="caption">
        {t('plan.editor.lastCycle', { planned: money.show(last.planned), spent: money.show(last.spent) })}
      </Text>
      {now.billsDue > 0 && (
        <Text variant="caption" ink="primary">
          {t('plan.editor.bills', { amount: money.show(now.billsDue) })}
        </Text>
      )}
    </Column>
  );
}

function RunningTotal({ form, worksheet }: { form: DraftForm<PlanDraft>; worksheet: PlanWorksheet }): ReactElement {
  const { money } = useHousehold();
  const total = sumOf(stillListed(useWatch({ control: form.control, name: 'amounts' }), worksheet), ({ amount }) =>
    isAmount(amount) ? Math.max(0, amount) : 0,
  );
  const { label, size, ink } = unplannedIncome(worksheet.income - total);
  return (
    <Column gap={0} testID="running-total">
      <Fact
        label={t('plan.editor.total')}
        value={t('plan.editor.ofIncome', { total: money.show(total), income: money.show(worksheet.income) })}
      />
      <Fact label={label} value={money.show(size)} ink={ink} />
    </Column>
  );
}

function CopyButton({ form, day }: { form: DraftForm<PlanDraft>; day?: Day }): ReactElement | null {
  const offer = useCopyOffer(day);
  const [previewing, setPreviewing] = useState(false);
  if (!offer) return null;
  const fill = ({ amounts }: PlanDraft): void =>
    form.getValues('amounts').forEach(({ categoryId }, position) => {
      const copied = amounts.find((line) => line.categoryId === categoryId);
      if (copied)
        form.setValue(`amounts.${position}.amount`, copied.amount, { shouldDirty: true, shouldValidate: true });
    });
  return (
    <>
      <Button look="outline" icon="clone" label={t('plan.copy.start')} onPress={() => setPreviewing(true)} />
      {previewing && <CopySheet offer={offer} onCopy={fill} onClose={() => setPreviewing(false)} />}
    </>
  );
}

function PlanEditor({ worksheet, day }: { worksheet: PlanWorksheet; day?: Day }): ReactElement {
  const { today } = useHousehold();
  const { cycle, rows } = worksheet;
  const form = useDraft(planDraft, { amounts: rows.map(startingAmount) });
  const { fields, append } = useFieldArray({ control: form.control, name: 'amounts' });
  // A category added meanwhile joins the form, and what was typed stays.
  useEffect(() => {
    const added = rows.filter(
      ({ category }) => !form.getValues('amounts').some(({ categoryId }) => categoryId === category.id),
    );
    if (added.length) append(added.map(startingAmount), { shouldFocus: false });
  }, [rows, form, append]);

  return (
    <FormScreen
      title={t('plan.edit')}
      form={form}
      save={(scope, { amounts }) => setPlannedAmounts(scope, cycle.start, { amounts: stillListed(amounts, worksheet) })}
      footer={<RunningTotal form={form} worksheet={worksheet} />}
    >
      <RowsCard>
        <ListRow
          title={spanText(cycle, today)}
          details={[t('plan.editor.cycleSettings')]}
          onPress={() => router.navigate('/pay-cycle')}
        />
      </RowsCard>
      <CopyButton form={form} day={day} />
      {rows.length === 0 ? (
        <EmptyBox text={t('plan.editor.noCategories')} />
      ) : (
        <RowsCard>
          {fields.map(({ id, categoryId }, position) => {
            const row = rows.find(({ category }) => category.id === categoryId);
            return row && <AmountRow key={id} form={form} position={position} row={row} />;
          })}
        </RowsCard>
      )}
      <Button look="link" icon="tags" label={t('plan.editor.manage')} onPress={() => router.navigate('/categories')} />
    </FormScreen>
  );
}

export function PlanEditScreen(): ReactElement {
  const day = dayIfValid(useRouteQuery<'day'>().day);
  const worksheet = usePlanWorksheet(day);
  return worksheet ? (
    <PlanEditor worksheet={worksheet} day={day} />
  ) : (
    <AbsentScreen title={t('plan.edit')} record={worksheet} />
  );
}
