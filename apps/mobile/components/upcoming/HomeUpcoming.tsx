import type { UpcomingGlance } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { EmptyBox, Notice, Skeleton } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stacks';
import { useHousehold } from '@/hooks/household';
import { useNewItem, useUpcomingGlance } from '@/hooks/upcoming';
import { t } from '@/locales/i18n';
import { OccurrenceLine } from './OccurrenceLine';
import { lowestText, occurrenceId } from './wording';

function BelowZero({ belowZero: [deepest, ...others] }: Pick<UpcomingGlance, 'belowZero'>): ReactElement | null {
  const view = useHousehold();
  if (!deepest) return null;
  // In the middle of a line, an amount could be parted from its minus.
  const lines: string[] = [
    t('upcoming.home.belowZero', { account: deepest.account.name }),
    lowestText(deepest.lowest, view),
  ];
  if (others.length > 0) lines.push(t('upcoming.home.others', { count: others.length }));
  return (
    <Notice
      testID="below-zero"
      tone="near"
      text={lines.join('\n')}
      onPress={() => router.navigate('/recurring-projection')}
    />
  );
}

export function HomeUpcoming(): ReactElement {
  const glance = useUpcomingGlance();
  const newItem = useNewItem();
  const show = (view: 'review' | 'calendar') => () => router.navigate({ pathname: '/upcoming', params: { view } });
  return (
    <Section
      testID="home-upcoming"
      title={t('upcoming.title')}
      aside={
        <Row>
          <Button look="link" label={t('upcoming.view.calendar')} onPress={show('calendar')} />
          <Button look="link" label={t('upcoming.view.review')} onPress={show('review')} />
        </Row>
      }
    >
      {!glance && <Skeleton heights={[160]} />}
      {glance && glance.overdueCount > 0 && (
        <Notice
          tone="over"
          text={t('upcoming.home.overdue', { count: glance.overdueCount })}
          onPress={show('review')}
        />
      )}
      {glance && <BelowZero belowZero={glance.belowZero} />}
      {glance?.next.length === 0 && (
        <EmptyBox
          text={t('upcoming.empty')}
          action={{ look: 'outline', label: t('upcoming.addOne'), onPress: newItem }}
        />
      )}
      {glance?.next[0] && (
        <RowsCard>
          {glance.next.map((occurrence) => (
            <OccurrenceLine key={occurrenceId(occurrence)} occurrence={occurrence} />
          ))}
        </RowsCard>
      )}
    </Section>
  );
}
