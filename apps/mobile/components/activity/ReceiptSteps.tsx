import { linesTotal, receiptGap, type ReceiptDraft } from '@planner/core';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AmountField, isAmount } from '@/components/form/AmountField';
import { DateField } from '@/components/form/PickerField';
import { AccountField, CategoryField, PartnerField } from '@/components/form/RecordFields';
import { TextField } from '@/components/form/TextField';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Fact } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import type { DraftForm } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { OpeningNotice } from './OpeningNotice';

interface StepProps {
  form: DraftForm<ReceiptDraft>;
}

export const BLANK_LINE = { description: '', amount: null as never };

export function MerchantStep({ form }: StepProps): ReactElement {
  return (
    <>
      <TextField autoFocus form={form} name="payee" label={t('receipt.merchant')} autoCapitalize="words" />
      <DateField form={form} name="date" label={t('common.date')} />
    </>
  );
}

export function LinesStep({ form }: StepProps): ReactElement {
  const { money } = useHousehold();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const lines = useWatch({ control: form.control, name: 'lines' });
  return (
    <>
      {fields.map(({ id }, position) => (
        <Row key={id} style={{ alignItems: 'flex-start', marginRight: -12 }}>
          <Column grow>
            <TextField
              form={form}
              name={`lines.${position}.description`}
              label={t('receipt.item', { number: position + 1 })}
            />
          </Column>
          <View style={{ width: '36%' }}>
            <AmountField
              signed
              form={form}
              name={`lines.${position}.amount`}
              label={t('receipt.itemAmount', { number: position + 1 })}
            />
          </View>
          <View style={{ marginTop: 24, marginLeft: -8 }}>
            <IconButton
              icon="minus-circle"
              ink="muted"
              label={t('receipt.removeLine', { number: position + 1 })}
              disabled={fields.length === 1}
              onPress={() => remove(position)}
            />
          </View>
        </Row>
      ))}
      <Button look="outline" icon="plus" label={t('receipt.addLine')} onPress={() => append(BLANK_LINE)} />
      <Fact label={t('receipt.lines')} value={money.show(linesTotal(lines.filter(({ amount }) => isAmount(amount))))} />
      <Text variant="caption">{t('receipt.discountHint')}</Text>
    </>
  );
}

export function TotalStep({ form }: StepProps): ReactElement {
  const { money } = useHousehold();
  const [lines, tax, total] = useWatch({ control: form.control, name: ['lines', 'tax', 'total'] });
  const gap = isAmount(tax) && isAmount(total) ? receiptGap({ lines, tax, total }) : null;
  const adjust = (amount: number): void => {
    form.setValue('lines', [...lines, { description: t('receipt.adjustment'), amount }]);
    form.clearErrors('total');
  };
  return (
    <>
      <Fact label={t('receipt.lines')} value={money.show(linesTotal(lines))} />
      <AmountField blankIsZero form={form} name="tax" label={t('receipt.tax')} />
      <AmountField
        form={form}
        name="total"
        label={t('receipt.total')}
        hint={isAmount(tax) ? `${t('receipt.linesAndTax')}: ${money.show(linesTotal(lines, tax))}` : undefined}
      />
      {gap === 0 && <Notice tone="good" text={t('receipt.matches')} />}
      {gap ? (
        <Notice
          tone="near"
          text={t(gap > 0 ? 'receipt.totalAbove' : 'receipt.totalBelow', { amount: money.show(Math.abs(gap)) })}
        >
          <Button look="outline" label={t('receipt.addAdjustment')} onPress={() => adjust(gap)} />
        </Notice>
      ) : null}
    </>
  );
}

export function ReviewStep({ form }: StepProps): ReactElement {
  const { money } = useHousehold();
  const [payee, date, lines, tax, total, accountId] = useWatch({
    control: form.control,
    name: ['payee', 'date', 'lines', 'tax', 'total', 'accountId'],
  });
  return (
    <>
      <AccountField form={form} name="accountId" label={t('common.account')} />
      <OpeningNotice type="expense" date={date} accountId={accountId} />
      <CategoryField form={form} name="categoryId" offers="expense" />
      <PartnerField form={form} name="partner" />
      <Card gap={6} testID="receipt">
        <Text variant="heading">{payee}</Text>
        <Text variant="caption">{dateText(date)}</Text>
        {lines.map(({ description, amount }, position) => (
          <Fact key={position} label={description} value={money.show(amount)} />
        ))}
        {tax > 0 && <Fact label={t('receipt.tax')} value={money.show(tax)} />}
        <Divider />
        <Fact label={t('receipt.total')} value={money.show(total)} />
      </Card>
    </>
  );
}
