import { occurrenceEffect, type Id, type Occurrence } from '@planner/core';
import type { ReactElement } from 'react';
import { directionInk, signedText } from '@/components/shared/amounts';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useHousehold } from '@/hooks/household';
import { openOccurrence } from '@/hooks/upcoming';
import { nearDayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { standingOf } from './wording';

interface OccurrenceLineProps {
  occurrence: Occurrence;
  /** Signs a payment as this account sees it. */
  accountId?: Id;
  /** Where a heading gives the day, the row gives the kind in its place. */
  underDay?: boolean;
}

export function OccurrenceLine({ occurrence, accountId, underDay }: OccurrenceLineProps): ReactElement {
  const { money, today, partners, partnerName, accountOf } = useHousehold();
  const { item, due, state, adjusted } = occurrence;
  const standing = standingOf(occurrence, today);
  const effect = occurrenceEffect(occurrence, accountId);
  const paidTo = accountOf(item.toAccountId);
  return (
    <ListRow
      testID="occurrence"
      title={item.name}
      details={[
        underDay ? t(`upcoming.kind.${item.kind}`) : nearDayText(due, today),
        partners.length > 1 && partnerName(item.partner),
        paidTo && t('upcoming.paidTo', { account: paidTo.name }),
        adjusted && t('upcoming.changed'),
      ]}
      value={signedText(effect, money)}
      valueInk={directionInk(effect)}
      struck={state === 'skipped'}
      stripe={standing.tone}
      trailing={<Badge {...standing} />}
      onPress={() => openOccurrence(occurrence)}
    />
  );
}
