import type { CategoryLine, CyclePosition, Day, Id } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { shortfallInk, signedText } from '@/components/shared/amounts';
import { CategoryDisc, categoryName } from '@/components/shared/CategoryDisc';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { GaugeBar, remainderText, StandingBadge } from './Gauge';

export function openCategory(id: Id, day?: Day): void {
  router.navigate({ pathname: '/category', params: day ? { id, day } : { id } });
}

interface CategoryPlanCardProps {
  line: CategoryLine;
  position: CyclePosition;
  onPress?(): void;
}

export function CategoryPlanCard({ line, position, onPress }: CategoryPlanCardProps): ReactElement {
  const { money } = useHousehold();
  const { category, planned, spent, remaining, refunded, carried, billsDue, afterBills } = line;
  return (
    <Card gap={10} onPress={onPress} testID="category-card">
      <Row gap={10}>
        <CategoryDisc category={category} size={32} />
        <Text variant="heading" numberOfLines={2} grow>
          {categoryName(category)}
        </Text>
        {category?.archived && <Text variant="caption">{t('common.archived')}</Text>}
        <StandingBadge figures={line} />
      </Row>
      <GaugeBar figures={line} position={position} />
      <Column gap={2}>
        <Row spread wrap>
          <Text style={{ flexShrink: 1 }}>
            {t('plan.spentOf', { spent: money.show(spent), planned: money.show(planned) })}
          </Text>
          <Text variant="heading" ink={shortfallInk(remaining)}>
            {remainderText(line, money)}
          </Text>
        </Row>
        {refunded !== 0 && <Fact label={t('plan.refunded')} value={signedText(refunded, money)} ink="body" />}
        {carried !== 0 && <Fact label={t('plan.carried')} value={signedText(carried, money)} ink="body" />}
        {billsDue !== 0 && <Fact label={t('plan.billsDue')} value={money.show(billsDue)} ink="body" />}
        {billsDue !== 0 && (
          <Fact label={t('plan.afterBills')} value={money.show(afterBills)} ink={shortfallInk(afterBills)} />
        )}
      </Column>
    </Card>
  );
}
