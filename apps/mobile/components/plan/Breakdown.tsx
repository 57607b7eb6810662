import { percentShares, type CycleFigures, type Day, type PartnerSpending } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openEntriesBehind } from '@/components/activity/FigureEntriesScreen';
import { categoryColor, categoryName } from '@/components/shared/CategoryDisc';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Dot } from '@/components/ui/Icon';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Stacks';
import { Figure, Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { PARTNER_COLORS, RADIUS, usePalette } from '@/constants/theme';
import { useHousehold, type HouseholdView } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { openCategory } from './CategoryPlanCard';
import { Donut, type Slice } from './Donut';

interface Part extends Slice {
  name: string;
  open(): void;
}

/** The largest first, with whole percents that add up to 100. */
function withShares(parts: Part[]): (Part & { percent: number })[] {
  const sorted = parts.filter(({ amount }) => amount > 0).sort((a, b) => b.amount - a.amount);
  const percents = percentShares(sorted.map(({ amount }) => amount));
  return sorted.map((part, position) => ({ ...part, percent: percents[position] ?? 0 }));
}

export function partnerParts(
  spending: readonly PartnerSpending[],
  { partnerName }: HouseholdView,
  open: (partner: PartnerSpending['partner']) => void,
): Part[] {
  return spending.map(({ partner, spent }) => ({
    id: partner,
    name: partnerName(partner),
    color: PARTNER_COLORS[partner],
    amount: spent,
    open: () => open(partner),
  }));
}

/** Each row opens its entries. */
export function Legend({ parts, selectedId }: { parts: Part[]; selectedId?: string }): ReactElement {
  const { money } = useHousehold();
  const backgroundColor = usePalette().tones.primary.fill;
  return (
    <View>
      {withShares(parts).map(({ id, name, color, amount, percent, open }) => (
        <Touch
          key={id}
          testID="legend-row"
          onPress={open}
          style={[styles.row, id === selectedId && { backgroundColor }]}
        >
          <Dot color={color} />
          <Row grow spread wrap>
            <Text ink="strong" style={styles.name}>
              {name}
            </Text>
            <Text variant="strong">{money.show(amount)}</Text>
          </Row>
          <Text style={styles.percent}>{t('plan.breakdown.share', { percent })}</Text>
        </Touch>
      ))}
    </View>
  );
}

export function Breakdown({ figures, day }: { figures: CycleFigures; day?: Day }): ReactElement {
  const view = useHousehold();
  const { money, partners } = view;
  const [by, setBy] = useState<'category' | 'partner'>('category');
  const [selectedId, setSelectedId] = useState<string>();
  const parts = withShares(
    by === 'partner'
      ? partnerParts(figures.byPartner, view, (partner) =>
          openEntriesBehind(figures.cycle, { type: 'expense', partner }),
        )
      : figures.lines.map(({ id, category, spent }) => ({
          id,
          name: categoryName(category),
          color: categoryColor(category),
          amount: spent,
          open: () => openCategory(id, day),
        })),
  );
  const selected = parts.find(({ id }) => id === selectedId);
  const total = money.show(figures.totals.spent);
  const listed = parts
    .map(({ name, amount, percent }) => t('plan.breakdown.part', { name, amount: money.show(amount), percent }))
    .join('; ');
  const options = (['category', 'partner'] as const).map((value) => ({ value, label: t(`plan.breakdown.${value}`) }));

  return (
    <Section title={t('plan.breakdown.title')}>
      <Card>
        {partners.length > 1 && (
          <Segmented label={t('plan.breakdown.by')} options={options} value={by} onChange={setBy} />
        )}
        <Donut
          slices={parts}
          selectedId={selected?.id}
          onSelect={setSelectedId}
          spoken={listed ? t('plan.breakdown.spoken', { total, parts: listed }) : t('plan.breakdown.empty')}
        >
          <Text variant="caption" center numberOfLines={2}>
            {selected?.name ?? t('plan.spent')}
          </Text>
          <Figure center>{selected ? money.show(selected.amount) : total}</Figure>
          {selected && <Text variant="caption">{t('plan.breakdown.share', { percent: selected.percent })}</Text>}
        </Donut>
        {selected && (
          <Button look="outline" label={t('plan.breakdown.open', { name: selected.name })} onPress={selected.open} />
        )}
        {parts.length > 0 ? (
          <Legend parts={parts} selectedId={selected?.id} />
        ) : (
          <Text center>{t('plan.breakdown.empty')}</Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
  name: { flexShrink: 1 },
  percent: { minWidth: 38, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
