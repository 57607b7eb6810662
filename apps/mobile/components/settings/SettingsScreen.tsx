import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showNotice } from '@/components/ui/toasts';
import { useErase, useExport, useRestoring } from '@/hooks/backup';
import { useDevice } from '@/hooks/device';
import { useHousehold } from '@/hooks/household';
import { openUpgradeSheet } from '@/hooks/limits';
import { useLockActions } from '@/hooks/lock';
import { useLockState } from '@/hooks/lock-state';
import { timestampText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { LockToggle } from './LockToggle';
import { RestoreSheet } from './RestoreSheet';
import { TypedConfirmation } from './TypedConfirmation';
import { visitStore } from './UpgradeSheet';

function DataSection(): ReactElement {
  const lastExportAt = useDevice((device) => device.lastExportAt);
  const exporting = useExport();
  const restoring = useRestoring(() => {
    router.dismissTo('/');
    showNotice(t('backup.restored'), 'good');
  });
  const lastExport = lastExportAt
    ? t('backup.lastExport', { date: timestampText(lastExportAt) })
    : t('backup.neverExported');
  return (
    <Section title={t('settings.data')}>
      <RowsCard>
        <ListRow title={t('backup.export')} details={[lastExport]} onPress={exporting.start} />
        <ListRow title={t('backup.import')} details={[t('backup.importHint')]} onPress={restoring.choose} />
      </RowsCard>
      {exporting.share !== null && <Bar share={exporting.share} label={t('backup.exporting')} />}
      <RestoreSheet restoring={restoring} />
    </Section>
  );
}

function EraseButton(): ReactElement {
  const [asking, setAsking] = useState(false);
  const erase = useErase();
  return (
    <>
      <Button look="danger" label={t('settings.erase')} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={t('settings.erase')} onClose={() => setAsking(false)}>
          <Text>{t('settings.eraseText')}</Text>
          <TypedConfirmation label={t('settings.eraseNow')} onConfirm={erase} />
        </Sheet>
      )}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { household } = useHousehold();
  const lifetime = useDevice((device) => device.entitlement.lifetime);
  const lockEnabled = useLockState((lock) => lock.enabled);
  const { switchLock } = useLockActions();
  return (
    <Screen title={t('settings.title')}>
      <RowsCard>
        <ListRow
          title={t('settings.household')}
          details={[household.partnerAName, household.partnerBName, household.currency]}
          onPress={() => router.navigate('/household')}
        />
        <ListRow title={t('plan.cycle.title')} onPress={() => router.navigate('/pay-cycle')} />
        <ListRow title={t('plan.categories')} onPress={() => router.navigate('/categories')} />
      </RowsCard>
      <Section title={t('settings.privacy')}>
        <LockToggle value={lockEnabled} onChange={switchLock} />
      </Section>
      <DataSection />
      <Section title={t('settings.purchase')}>
        <RowsCard>
          <ListRow
            title={t('upgrade.title')}
            details={[t(lifetime ? 'upgrade.owned' : 'upgrade.free')]}
            onPress={openUpgradeSheet}
          />
          <ListRow title={t('upgrade.restore')} onPress={() => visitStore('restore')} />
        </RowsCard>
      </Section>
      <RowsCard>
        <ListRow title={t('settings.about')} onPress={() => router.navigate('/about')} />
      </RowsCard>
      <EraseButton />
    </Screen>
  );
}
