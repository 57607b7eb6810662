import { setPlannedAmounts, type Day } from '@planner/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stacks';
import { useCopyOffer } from '@/hooks/plan';
import { useAttempt } from '@/hooks/writing';
import { t } from '@/locales/i18n';
import { CopySheet } from './CopySheet';

export function openPlanEditor(day?: Day): void {
  router.navigate({ pathname: '/plan-edit', params: day && { day } });
}

/** Plans an unplanned cycle in two taps: the current one, or the one that holds `day`. */
export function UnplannedNotice({ day }: { day?: Day }): ReactElement {
  const offer = useCopyOffer(day);
  const attempt = useAttempt();
  const [previewing, setPreviewing] = useState(false);
  return (
    <Notice tone="primary" text={t('plan.unplanned')}>
      <Row wrap>
        {offer && <Button grow icon="clone" label={t('plan.copy.start')} onPress={() => setPreviewing(true)} />}
        <Button
          grow
          look={offer ? 'outline' : 'solid'}
          label={t('plan.setAmounts')}
          onPress={() => openPlanEditor(day)}
        />
      </Row>
      {previewing && offer && (
        <CopySheet
          offer={offer}
          onClose={() => setPreviewing(false)}
          onCopy={(draft) => attempt((scope) => setPlannedAmounts(scope, day ?? scope.today, draft))}
        />
      )}
    </Notice>
  );
}
