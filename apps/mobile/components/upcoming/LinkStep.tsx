import { keyOf, LINK_REACH_DAYS, linkEntry, type Occurrence } from '@planner/core';
import type { ReactElement } from 'react';
import { EntryLine } from '@/components/shared/EntryLine';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { EmptyBox, Skeleton } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { useLinkCandidates } from '@/hooks/upcoming';
import { useAttempt } from '@/hooks/writing';
import { dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';

export function LinkStep({ occurrence, onDone }: { occurrence: Occurrence; onDone(): void }): ReactElement {
  const { money, today } = useHousehold();
  const attempt = useAttempt();
  const key = keyOf(occurrence);
  const candidates = useLinkCandidates(key);
  return (
    <>
      <Row wrap>
        <Text grow style={{ minWidth: 200 }}>
          {t('upcoming.occurrence.linkHint', {
            amount: money.show(occurrence.amount),
            date: dayText(occurrence.due, today),
          })}
        </Text>
        <Button look="link" label={t('common.cancel')} onPress={onDone} />
      </Row>
      {!candidates && <Skeleton heights={[160]} />}
      {candidates?.length === 0 && (
        <EmptyBox text={t('upcoming.occurrence.noCandidates', { count: LINK_REACH_DAYS })} />
      )}
      {candidates?.[0] && (
        <RowsCard testID="candidates">
          {candidates.map(({ entry, likely }) => (
            <EntryLine
              key={entry.id}
              entry={entry}
              withDate
              trailing={likely && <Badge label={t('upcoming.occurrence.likely')} tone="primary" />}
              onPress={() => attempt((scope) => linkEntry(scope, key, entry.id), { onDone })}
            />
          ))}
        </RowsCard>
      )}
    </>
  );
}
