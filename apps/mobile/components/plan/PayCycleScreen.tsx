import {
  changePayCycle,
  cycleChangeDraft,
  cycleOn,
  plusDays,
  Refusal,
  spanLength,
  type CycleChangeDraft,
  type PayCycleRecord,
} from '@planner/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { DateField } from '@/components/form/PickerField';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { AbsentScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { useCycleChangePreview, usePayCycle } from '@/hooks/plan';
import { spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { refusalText } from '@/locales/refusals';
import { CycleRuleFields } from './CycleRuleFields';

function ChangePreview({ draft }: { draft: CycleChangeDraft }): ReactElement | null {
  const { today, money } = useHousehold();
  const preview = useCycleChangePreview(draft);
  if (!preview) return null;
  if (preview instanceof Refusal) return <Notice tone="near" text={refusalText(preview)} />;
  return (
    <Section title={t('plan.cycle.preview')}>
      <Text>{t(preview.allTime ? 'plan.cycle.allTime' : 'plan.cycle.keepsPast')}</Text>
      <RowsCard>
        {preview.cycles.map((cycle) => (
          <ListRow
            key={cycle.start}
            testID="previewed-cycle"
            title={spanText(cycle, today)}
            details={[t('plan.cycle.days', { count: spanLength(cycle) }), cycle.short && t('plan.short')]}
            value={money.show(cycle.planned)}
            trailing={<Text variant="caption">{t('plan.planned')}</Text>}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

function PayCycleEditor({ payCycle }: { payCycle: PayCycleRecord }): ReactElement {
  const { today } = useHousehold();
  // A change that is still to come opens on its own date, so saving it again changes nothing.
  const pending = payCycle.earlier?.at(-1)?.until;
  const nextStart = plusDays(cycleOn(payCycle, today).end, 1);
  const form = useDraft(cycleChangeDraft, {
    cycleType: payCycle.cycleType,
    anchorDate: payCycle.anchorDate,
    from: pending && pending > today ? pending : nextStart,
  });
  const [cycleType, anchorDate, from] = useWatch({ control: form.control, name: ['cycleType', 'anchorDate', 'from'] });
  return (
    <FormScreen title={t('plan.cycle.title')} form={form} save={changePayCycle}>
      <CycleRuleFields form={form} cycleType={cycleType} />
      <DateField form={form} name="from" label={t('plan.cycle.from')} />
      <ChangePreview draft={{ cycleType, anchorDate, from }} />
    </FormScreen>
  );
}

export function PayCycleScreen(): ReactElement {
  const payCycle = usePayCycle();
  return payCycle ? (
    <PayCycleEditor payCycle={payCycle} />
  ) : (
    <AbsentScreen title={t('plan.cycle.title')} record={payCycle} />
  );
}
