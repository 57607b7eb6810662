import type { AccountsOverview } from '@planner/core';
import type { ReactElement } from 'react';
import { shortfallInk } from '@/components/shared/amounts';
import { Tile } from '@/components/ui/Tile';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';

interface NetWorthTileProps {
  overview: AccountsOverview;
  lead?: boolean;
  onPress?(): void;
}

export function NetWorthTile({
  overview: { netWorth, assets, liabilities },
  ...tile
}: NetWorthTileProps): ReactElement {
  const { money } = useHousehold();
  const note = t('accounts.worthParts', { assets: money.show(assets), liabilities: money.show(liabilities) });
  return (
    <Tile
      {...tile}
      wide
      testID="net-worth"
      label={t('accounts.netWorth')}
      value={money.show(netWorth)}
      ink={shortfallInk(netWorth)}
      note={note}
    />
  );
}
