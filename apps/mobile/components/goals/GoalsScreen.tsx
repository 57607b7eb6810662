import { groupedBy, type GoalRecord, type GoalsOverview, type GoalStanding } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { directionInk, signedText } from '@/components/shared/amounts';
import { Icon } from '@/components/ui/Icon';
import { EmptyBox, Skeleton } from '@/components/ui/Notice';
import { Frame, LongList, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { Touch } from '@/components/ui/Touch';
import { useGoalsOverview } from '@/hooks/goals';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { useOpenNewGoal } from './links';
import { StandingCard } from './StandingCard';

type Status = GoalRecord['status'];
type Cell = GoalStanding | { status: Status; count: number };

const SECTIONS: Status[] = ['active', 'completed', 'archived'];

function Totals({ overview }: { overview: GoalsOverview }): ReactElement {
  const { money } = useHousehold();
  const { standings, totalSaved, totalTarget, savedThisCycle } = overview;
  const note = standings.some(({ goal }) => goal.status === 'archived') ? t('goals.withoutArchived') : undefined;
  return (
    <Tiles>
      <Tile lead wide testID="total-saved" label={t('goals.totalSaved')} value={money.show(totalSaved)} note={note} />
      <Tile testID="total-target" label={t('goals.totalTarget')} value={money.show(totalTarget)} />
      <Tile
        testID="saved-this-cycle"
        label={t('goals.savedThisCycle')}
        value={signedText(savedThisCycle, money)}
        ink={directionInk(savedThisCycle)}
      />
    </Tiles>
  );
}

function Fold({ label, open, onPress }: { label: string; open: boolean; onPress(): void }): ReactElement {
  return (
    <Touch aria-expanded={open} aria-label={label} onPress={onPress} style={styles.fold}>
      <Text variant="label">{label}</Text>
      <Icon name={open ? 'angle-up' : 'angle-down'} size={18} />
    </Touch>
  );
}

export function GoalsScreen(): ReactElement {
  const overview = useGoalsOverview();
  const add = { label: t('goals.add'), onPress: useOpenNewGoal() };
  const [open, setOpen] = useState<Record<Status, boolean>>({ active: true, completed: true, archived: false });

  if (!overview?.standings.length) {
    return (
      <Screen kind="tab" title={t('goals.title')}>
        {overview ? <EmptyBox icon="flag-o" text={t('goals.empty')} action={add} /> : <Skeleton />}
      </Screen>
    );
  }

  const byStatus = groupedBy(overview.standings, ({ goal }) => goal.status);
  const cells = SECTIONS.flatMap((status): Cell[] => {
    const standings = byStatus.get(status);
    return standings ? [{ status, count: standings.length }, ...(open[status] ? standings : [])] : [];
  });

  return (
    <Frame kind="tab" title={t('goals.title')} add={add}>
      <LongList
        testID="goal-list"
        header={<Totals overview={overview} />}
        data={cells}
        getItemType={(cell) => ('goal' in cell ? 'goal' : 'fold')}
        keyExtractor={(cell) => ('goal' in cell ? `goal ${cell.goal.id}` : cell.status)}
        renderItem={({ item: cell }) =>
          'goal' in cell ? (
            <View style={styles.spaced}>
              <StandingCard testID="goal" standing={cell} />
            </View>
          ) : (
            <Fold
              label={t('goals.section', { title: t(`goals.status.${cell.status}`), count: cell.count })}
              open={open[cell.status]}
              onPress={() => setOpen({ ...open, [cell.status]: !open[cell.status] })}
            />
          )
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  spaced: { paddingBottom: 8 },
});
