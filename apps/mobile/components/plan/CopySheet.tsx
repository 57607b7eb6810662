import { copiedPlan, type CopyOffer, type CopyStyle, type PlanDraft } from '@planner/core';
import type { ReactElement } from 'react';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';

interface CopySheetProps {
  offer: CopyOffer;
  onCopy(draft: PlanDraft): void;
  onClose(): void;
}

export function CopySheet({ offer, onCopy, onClose }: CopySheetProps): ReactElement {
  const { money, today } = useHousehold();
  const swaps = (line: CopyOffer['lines'][number]): boolean => line.asItWas !== line.billsSwapped;
  const lines = offer.lines
    .filter((line) => line.asItWas + line.billsSwapped > 0)
    .sort((a, b) => Number(swaps(b)) - Number(swaps(a)));
  const choice = (style: CopyStyle, label: string): { label: string; onPress(): void } => ({
    label: `${label} · ${money.show(offer.totals[style])}`,
    onPress() {
      onClose();
      onCopy(copiedPlan(offer, style));
    },
  });
  return (
    <Sheet title={t('plan.copy.title', { dates: spanText(offer.source, today) })} onClose={onClose}>
      {offer.billsDiffer && <Text>{t('plan.copy.explain')}</Text>}
      {offer.billsDiffer && <Button {...choice('billsSwapped', t('plan.copy.billsSwapped'))} />}
      <Button look={offer.billsDiffer ? 'outline' : 'solid'} {...choice('asItWas', t('plan.copy.asItWas'))} />
      <RowsCard>
        {lines.map((line) => (
          <ListRow
            key={line.category.id}
            testID="copied-line"
            title={line.category.name}
            details={[
              swaps(line) &&
                t('plan.copy.billsChange', { then: money.show(line.billsThen), now: money.show(line.billsNow) }),
            ]}
            leading={<CategoryDisc category={line.category} size={28} />}
            value={money.show(line.billsSwapped)}
            trailing={
              swaps(line) && <Text variant="caption">{t('plan.copy.was', { amount: money.show(line.asItWas) })}</Text>
            }
          />
        ))}
      </RowsCard>
    </Sheet>
  );
}
