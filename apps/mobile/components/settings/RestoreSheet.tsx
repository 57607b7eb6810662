import { exceededLimit, LIMITED, limitsFor, usageOf, type PlanFile, type RestoreLoss } from '@planner/core';
import { useContext, useMemo, type ReactElement } from 'react';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useExport, type Restoring } from '@/hooks/backup';
import { useDevice } from '@/hooks/device';
import { HouseholdContext } from '@/hooks/household';
import { countText, timestampText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { TypedConfirmation } from './TypedConfirmation';

function FileContents({ file }: { file: PlanFile }): ReactElement {
  const usage = useMemo(() => usageOf(file), [file]);
  const limits = limitsFor(useDevice((device) => device.entitlement.lifetime));
  return (
    <>
      <Card gap={4} testID="file-contents">
        <Text variant="heading">{file.household.name}</Text>
        {file.exportedAt && (
          <Text variant="caption">{t('backup.exportedOn', { date: timestampText(file.exportedAt) })}</Text>
        )}
        {LIMITED.map((kind) => (
          <Fact key={kind} label={t(`backup.table.${kind}`)} value={countText(usage[kind])} />
        ))}
      </Card>
      {exceededLimit(usage, limits) && <Notice tone="near" text={t('backup.willBeReadOnly')} />}
    </>
  );
}

function Replacement({ loss, onConfirm }: { loss: RestoreLoss; onConfirm(): void }): ReactElement {
  const exporting = useExport();
  const { missing, missingByTable, different } = loss;
  return (
    <>
      {missing > 0 && (
        <Notice tone="over" text={t('backup.lost', { count: missing, shown: countText(missing) })}>
          <Text variant="caption" ink="over">
            {missingByTable.map(({ table, count }) => `${t(`backup.table.${table}`)} ${countText(count)}`).join(' · ')}
          </Text>
        </Notice>
      )}
      {different > 0 && (
        <Notice tone="near" text={t('backup.different', { count: different, shown: countText(different) })} />
      )}
      {missing + different === 0 && <Notice tone="good" text={t('backup.nothingLost')} />}
      <Button look="outline" icon="share-square-o" label={t('backup.exportFirst')} onPress={exporting.start} />
      {exporting.share === null ? (
        <TypedConfirmation label={t('backup.replace')} onConfirm={onConfirm} />
      ) : (
        <Bar share={exporting.share} label={t('backup.exporting')} />
      )}
    </>
  );
}

export function RestoreSheet({
  restoring: { state, choose, confirm, cancel },
}: {
  restoring: Restoring;
}): ReactElement | null {
  const replacesPlan = useContext(HouseholdContext) !== null;
  if (!state) return null;
  const working = 'share' in state;
  return (
    <Sheet title={t('backup.restoreFromFile')} onClose={working ? undefined : cancel}>
      {working && (
        <>
          <Text>{t(`backup.${state.step}`)}</Text>
          <Bar key={state.step} share={state.share} label={t(`backup.${state.step}`)} />
        </>
      )}
      {state.step === 'refused' && (
        <>
          <Text>{t('backup.refused')}</Text>
          <Notice tone="over" text={state.reason} />
          <Button look="outline" label={t('backup.chooseAnother')} onPress={choose} />
        </>
      )}
      {state.step === 'ready' && (
        <>
          <FileContents file={state.file} />
          {replacesPlan ? (
            <Replacement loss={state.loss} onConfirm={confirm} />
          ) : (
            <Button label={t('backup.restore')} onPress={confirm} />
          )}
        </>
      )}
    </Sheet>
  );
}
