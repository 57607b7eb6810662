import type { CategoryReport, Day } from '@planner/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Dot } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { usePalette } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { monthDayText, spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';

const HEIGHT = 104;

/** Planned beside spent for each cycle. Tapping a pair goes to its cycle. */
export function TrendChart({
  trend,
  onSelect,
}: Pick<CategoryReport, 'trend'> & { onSelect(day: Day): void }): ReactElement {
  const { money, today } = useHousehold();
  const { tones, border } = usePalette();
  const most = Math.max(...trend.flatMap(({ planned, spent }) => [planned, spent]));
  const column = (amount: number, backgroundColor: string): ReactElement => (
    <View style={[styles.column, { backgroundColor, height: amount && Math.max(2, (amount / most) * HEIGHT) }]} />
  );
  const key = [
    [tones.neutral.bar, t('plan.planned')],
    [tones.primary.bar, t('plan.spent')],
    [tones.over.bar, t('plan.detail.spentMore')],
  ] as const;

  return (
    <Card gap={8}>
      <Text variant="caption">{t('plan.detail.scale', { amount: money.show(most) })}</Text>
      <Row gap={0} style={styles.chart}>
        {trend.map(({ cycle, planned, spent }, position) => (
          <Touch
            key={cycle.start}
            testID="trend-cycle"
            aria-label={t('plan.detail.trendPart', {
              dates: spanText(cycle, today),
              spent: money.show(spent),
              planned: money.show(planned),
            })}
            onPress={() => onSelect(cycle.start)}
            style={styles.pair}
          >
            <Row gap={2} style={[styles.columns, { borderColor: border }]}>
              {column(planned, tones.neutral.bar)}
              {column(spent, tones[spent > planned ? 'over' : 'primary'].bar)}
            </Row>
            <Text variant={position === trend.length - 1 ? 'badge' : 'caption'} center mostScale={1.2}>
              {monthDayText(cycle.start)}
            </Text>
          </Touch>
        ))}
      </Row>
      <Row gap={12} wrap>
        {key.map(([color, label]) => (
          <Row key={label} gap={4}>
            <Dot color={color} size={8} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start', marginHorizontal: -8 },
  pair: { flex: 1, gap: 4 },
  columns: { height: HEIGHT + 1, alignItems: 'flex-end', justifyContent: 'center', borderBottomWidth: 1 },
  column: { width: 14, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
