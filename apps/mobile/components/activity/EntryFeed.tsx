import { groupedBy, type FeedFilter } from '@planner/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { EntryLine } from '@/components/shared/EntryLine';
import { Section } from '@/components/ui/Card';
import { GroupedList } from '@/components/ui/GroupedList';
import { Skeleton } from '@/components/ui/Notice';
import { useFeed } from '@/hooks/activity';
import { useHousehold } from '@/hooks/household';
import { nearDayText } from '@/locales/dates';

interface EntryFeedProps {
  filter: FeedFilter;
  header?: ReactNode;
  empty: ReactNode;
}

/** Entries by day, newest first, loaded a page at a time. It goes inside a `Frame`. */
export function EntryFeed({ filter, header, empty }: EntryFeedProps): ReactElement {
  const { today } = useHousehold();
  const { entries, loadMore } = useFeed(filter);
  const groups = useMemo(
    () =>
      [...groupedBy(entries ?? [], ({ date }) => date)].map(([day, items]) => ({
        key: day,
        items,
        heading: <Section title={nearDayText(day, today)} />,
      })),
    [entries, today],
  );
  return (
    <GroupedList
      testID="feed"
      header={header}
      footer={entries ? entries.length === 0 && empty : <Skeleton heights={[56, 56, 56]} />}
      groups={groups}
      keyOf={({ id }) => id}
      renderRow={(entry) => <EntryLine entry={entry} accountId={filter.accountId} />}
      onEndReached={loadMore}
    />
  );
}
