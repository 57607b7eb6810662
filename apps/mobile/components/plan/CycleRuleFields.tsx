import { CYCLE_TYPES, type CycleRule } from '@planner/core';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/PickerField';
import type { DraftForm } from '@/hooks/forms';
import { t } from '@/locales/i18n';

export function CycleRuleFields<Draft extends CycleRule>({
  form,
  cycleType,
}: { form: DraftForm<Draft> } & Pick<CycleRule, 'cycleType'>): ReactElement {
  const options = CYCLE_TYPES.map((value) => ({ value, label: t(`plan.cycle.types.${value}`) }));
  return (
    <>
      <ChoiceField
        form={form}
        name={'cycleType' as Path<Draft>}
        label={t('plan.cycle.type')}
        hint={t(`plan.cycle.explain.${cycleType}`)}
        options={options}
      />
      {cycleType !== 'semimonthly' && (
        <DateField
          form={form}
          name={'anchorDate' as Path<Draft>}
          label={t('plan.cycle.anchor')}
          hint={t('plan.cycle.anchorHint')}
        />
      )}
    </>
  );
}
