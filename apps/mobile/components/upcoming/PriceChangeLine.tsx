import type { PriceChange } from '@planner/core';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useHousehold } from '@/hooks/household';
import { dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';

interface PriceChangeLineProps {
  change: PriceChange;
  /** The item's, where the screen doesn't give it. */
  name?: string;
  onPress?(): void;
}

export function PriceChangeLine({
  change: { from, before, after, yearlyEffect },
  name,
  onPress,
}: PriceChangeLineProps): ReactElement {
  const { money, today } = useHousehold();
  const rose = yearlyEffect > 0;
  const effect = t(rose ? 'upcoming.items.moreAYear' : 'upcoming.items.lessAYear', {
    amount: money.show(Math.abs(yearlyEffect)),
  });
  return (
    <ListRow
      testID="price-change"
      title={name ? `${name}: ${effect}` : effect}
      details={[
        t('upcoming.items.priceChange', { before: money.show(before), after: money.show(after) }),
        t('upcoming.items.from', { date: dayText(from, today) }),
      ]}
      leading={<Icon name={rose ? 'arrow-up' : 'arrow-down'} />}
      onPress={onPress}
    />
  );
}
