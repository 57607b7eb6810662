import { LIFETIME_LIMITS, LIMITED } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { showNotice } from '@/components/ui/toasts';
import { usePalette } from '@/constants/theme';
import { checkEntitlement } from '@/hooks/billing';
import { openUpgradeSheet, useAllowance, useUpgradeSheet } from '@/hooks/limits';
import { countText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { storeSetting } from '@/platform/billing';

const close = (): void => useUpgradeSheet.setState({ open: false });

export async function visitStore(question: 'purchaseLifetime' | 'restore'): Promise<void> {
  const entitlement = await checkEntitlement(question);
  if (!entitlement) return showNotice(t('upgrade.unavailable'), 'near');
  if (!entitlement.lifetime) return showNotice(t('upgrade.nothingToRestore'));
  close();
  // The sheet takes its own toasts with it, so this one waits until it has gone.
  setTimeout(() => showNotice(t('upgrade.unlocked'), 'good'));
}

function Offer(): ReactElement {
  const [waiting, setWaiting] = useState(false);
  const ask = (question: Parameters<typeof visitStore>[0]) => (): void => {
    setWaiting(true);
    void visitStore(question).finally(() => setWaiting(false));
  };
  const { accounts, transactions, goals, recurring } = LIFETIME_LIMITS;
  return (
    <>
      <Text>{t('upgrade.pitch', { accounts, transactions: countText(transactions), goals, recurring })}</Text>
      <Button label={t('upgrade.buy')} disabled={waiting} onPress={ask('purchaseLifetime')} />
      {storeSetting() === 'test' && (
        <Text variant="caption" center>
          {t('upgrade.testStore')}
        </Text>
      )}
      <Button look="link" label={t('upgrade.restore')} disabled={waiting} onPress={ask('restore')} />
    </>
  );
}

export function UpgradeSheet(): ReactElement | null {
  const { open, reason } = useUpgradeSheet();
  const { lifetime, usage, limits, readOnly } = useAllowance();
  if (!open || !usage) return null;
  return (
    <Sheet title={t('upgrade.title')} onClose={close}>
      <Row>
        <Badge label={t(lifetime ? 'upgrade.owned' : 'upgrade.free')} tone={lifetime ? 'good' : 'neutral'} />
      </Row>
      {readOnly && <Notice tone="near" text={t('upgrade.readOnly')} />}
      {!readOnly && reason && (
        <Notice
          tone="near"
          text={t('upgrade.reached', { kind: t(`backup.table.${reason}`), limit: countText(limits[reason]) })}
        />
      )}
      {LIMITED.map((kind) => (
        <Column key={kind} gap={4}>
          <Fact
            label={t(`backup.table.${kind}`)}
            value={t('upgrade.usage', { used: countText(usage[kind]), limit: countText(limits[kind]) })}
          />
          <Bar share={Math.min(1, usage[kind] / limits[kind])} tone={usage[kind] < limits[kind] ? 'primary' : 'near'} />
        </Column>
      ))}
      {!lifetime && <Offer />}
    </Sheet>
  );
}

export function ReadOnlyBanner(): ReactElement | null {
  const backgroundColor = usePalette().tones.near.fill;
  if (!useAllowance().readOnly) return null;
  return (
    <Row style={{ backgroundColor, paddingHorizontal: 16 }}>
      <Text ink="near" grow>
        {t('upgrade.readOnly')}
      </Text>
      <Button look="link" label={t('upgrade.title')} onPress={openUpgradeSheet} />
    </Row>
  );
}
