import { cycleOn, findCurrency, localDay, setupDraft, setUpHousehold } from '@planner/core';
import { getLocales } from 'expo-localization';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { CycleRuleFields } from '@/components/plan/CycleRuleFields';
import { CurrencyField } from '@/components/settings/CurrencyField';
import { LockToggle } from '@/components/settings/LockToggle';
import { RestoreSheet } from '@/components/settings/RestoreSheet';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { showNotice } from '@/components/ui/toasts';
import { useRestoring } from '@/hooks/backup';
import { useDraft, useSubmit } from '@/hooks/forms';
import { useHouseholdIfAny } from '@/hooks/household';
import { useLockActions } from '@/hooks/lock';
import { spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { starterCategories } from './starter-categories';

function SetupForm(): ReactElement {
  const [today] = useState(() => localDay(new Date()));
  const [wantsLock, setWantsLock] = useState(false);
  const { switchLock, storeLock } = useLockActions();
  // An iPhone's keychain outlives the app, so a lock from an earlier install is cleared here.
  const settleLock = (): void => void (wantsLock ? switchLock(true) : storeLock(false).catch(() => undefined));
  const restoring = useRestoring(() => {
    showNotice(t('backup.restored'), 'good');
    settleLock();
  });
  const currency = findCurrency(getLocales()[0].currencyCode ?? '')?.code ?? 'USD';
  const form = useDraft(setupDraft, {
    name: '',
    partnerAName: '',
    partnerBName: '',
    currency,
    cycleType: 'biweekly',
    anchorDate: today,
  });
  const [cycleType, anchorDate] = useWatch({ control: form.control, name: ['cycleType', 'anchorDate'] });
  const submit = useSubmit(form, (scope, draft) => setUpHousehold(scope, draft, starterCategories()), settleLock);

  return (
    <Screen
      kind="alone"
      title={t('settings.appName')}
      footer={<Button label={t('onboarding.start')} onPress={submit} />}
    >
      <Card tone="primary" gap={4}>
        <Text variant="heading">{t('onboarding.title')}</Text>
        <Text>{t('onboarding.lead')}</Text>
      </Card>
      <Row spread wrap>
        <Text variant="caption">{t('onboarding.restoreHint')}</Text>
        <Button look="link" label={t('backup.restoreFromFile')} onPress={restoring.choose} />
      </Row>
      <Section title={t('onboarding.household')} />
      <TextField form={form} name="name" label={t('household.name')} autoCapitalize="words" />
      <TextField form={form} name="partnerAName" label={t('household.partnerA')} autoCapitalize="words" />
      <TextField form={form} name="partnerBName" label={t('household.partnerB')} autoCapitalize="words" />
      <CurrencyField form={form} name="currency" />
      <Section title={t('onboarding.payCycle')} />
      <CycleRuleFields form={form} cycleType={cycleType} />
      <Text variant="strong">
        {t('plan.cycle.firstCycle', { dates: spanText(cycleOn({ cycleType, anchorDate }, today), today) })}
      </Text>
      <Section title={t('settings.privacy')} />
      <LockToggle value={wantsLock} onChange={setWantsLock} />
      <RestoreSheet restoring={restoring} />
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement | null {
  const view = useHouseholdIfAny();
  if (view === undefined) return null;
  return view ? <Redirect href="/" /> : <SetupForm />;
}
