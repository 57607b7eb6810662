import { savingEffect, type GoalEntryRecord } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { directionInk, signedText } from '@/components/shared/amounts';
import { VersionBadge } from '@/components/shared/VersionHistory';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PARTNER_COLORS } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';

export function SavingLine({ entry }: { entry: GoalEntryRecord }): ReactElement {
  const { money, today, partners, partnerName } = useHousehold();
  const effect = savingEffect(entry);
  const counts = entry.status === 'active';
  return (
    <ListRow
      testID="goal-entry"
      leading={<IconDisc name={effect > 0 ? 'plus' : 'minus'} color={PARTNER_COLORS[entry.partner]} />}
      title={entry.note || t(`goals.entry.kind.${entry.kind}`)}
      details={[
        dayText(entry.date, today),
        partners.length > 1 && partnerName(entry.partner),
        entry.supersedesId !== null && t('goals.entry.corrected'),
      ]}
      value={signedText(effect, money)}
      valueInk={directionInk(effect)}
      struck={!counts}
      trailing={!counts && <VersionBadge status={entry.status} />}
      onPress={() => router.navigate({ pathname: '/goal-entry', params: { id: entry.id } })}
    />
  );
}
