import type { EntryRecord } from '@planner/core';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useHousehold } from '@/hooks/household';
import { dateText, timestampText } from '@/locales/dates';
import { t } from '@/locales/i18n';

type Version = Pick<EntryRecord, 'id' | 'status' | 'amount' | 'date' | 'partner' | 'note' | 'createdAt'>;

const STATUS_TONES = { active: 'good', superseded: 'neutral', voided: 'over' } as const;

export function VersionBadge({ status }: Pick<Version, 'status'>): ReactElement {
  return <Badge label={t(`common.status.${status}`)} tone={STATUS_TONES[status]} />;
}

/** A correction chain, newest first. `describe` gives a version's title, then any details particular to its kind. */
export function VersionHistory<Kind extends Version>({
  versions,
  describe,
}: {
  versions: readonly Kind[];
  describe(version: Kind): [string, ...string[]];
}): ReactElement {
  const { money, partnerName } = useHousehold();
  return (
    <Section title={t('common.history')}>
      <RowsCard testID="history">
        {versions.map((version) => {
          const [title, ...details] = describe(version);
          return (
            <ListRow
              key={version.id}
              testID="version"
              title={title}
              details={[
                dateText(version.date),
                ...details,
                partnerName(version.partner),
                version.note,
                t('common.savedOn', { date: timestampText(version.createdAt) }),
              ]}
              value={money.show(version.amount)}
              struck={version.status !== 'active'}
              trailing={<VersionBadge status={version.status} />}
            />
          );
        })}
      </RowsCard>
    </Section>
  );
}
