import { RECURRING_KINDS, type ReviewFilter, type ReviewGroup } from '@planner/core';
import { useMemo, useState, type ReactElement } from 'react';
import { accountOption, partnerOptions } from '@/components/form/RecordFields';
import { Section } from '@/components/ui/Card';
import { ChipStrip, FilterChip } from '@/components/ui/Chip';
import { GroupedList } from '@/components/ui/GroupedList';
import { EmptyBox, Skeleton } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { useNewItem, useUpcomingReview } from '@/hooks/upcoming';
import { spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { FlowFigures } from './FlowFigures';
import { OccurrenceLine } from './OccurrenceLine';
import { ReviewSummary } from './ReviewSummary';
import { occurrenceId } from './wording';

function ReviewFilters({
  filter,
  onChange,
}: {
  filter: ReviewFilter;
  onChange(filter: ReviewFilter): void;
}): ReactElement {
  const view = useHousehold();
  const kinds = RECURRING_KINDS.map((value) => ({ value, label: t(`upcoming.kinds.${value}`) }));
  return (
    <ChipStrip>
      <FilterChip
        label={t('common.kind')}
        options={kinds}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      {view.partners.length > 1 && (
        <FilterChip
          label={t('common.partner')}
          options={partnerOptions(view)}
          value={filter.partner}
          onChange={(partner) => onChange({ ...filter, partner })}
        />
      )}
      <FilterChip
        label={t('common.account')}
        options={view.accounts.map(accountOption)}
        value={filter.accountId}
        onChange={(accountId) => onChange({ ...filter, accountId })}
      />
    </ChipStrip>
  );
}

function ReviewHeading({ group }: { group: ReviewGroup }): ReactElement {
  const { today } = useHousehold();
  return (
    <Column gap={0} testID={`group-${group.kind}`}>
      <Section title={`${t(`upcoming.review.group.${group.kind}`)} · ${spanText(group, today)}`} />
      <FlowFigures flow={group} />
    </Column>
  );
}

export function ReviewView(): ReactElement {
  const [filter, setFilter] = useState<ReviewFilter>({});
  const review = useUpcomingReview(filter);
  const newItem = useNewItem();
  const groups = useMemo(
    () =>
      (review?.groups ?? []).map((group) => ({
        key: group.start,
        heading: <ReviewHeading group={group} />,
        items: group.occurrences,
      })),
    [review],
  );
  const isFiltered = Object.values(filter).some(Boolean);
  const hasRows = groups.length > 0;
  const empty = isFiltered ? (
    <EmptyBox
      text={t('upcoming.review.noMatches')}
      action={{ look: 'outline', label: t('upcoming.review.clearFilters'), onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyBox
      icon="calendar-check-o"
      text={t('upcoming.empty')}
      action={{ label: t('upcoming.addOne'), onPress: newItem }}
    />
  );

  return (
    <GroupedList
      testID="review"
      groups={groups}
      keyOf={occurrenceId}
      renderRow={(occurrence) => <OccurrenceLine occurrence={occurrence} accountId={filter.accountId} />}
      header={
        <Column gap={8}>
          {(hasRows || isFiltered) && <ReviewFilters filter={filter} onChange={setFilter} />}
          {!review && <Skeleton />}
          {review && (hasRows ? <ReviewSummary review={review} accountId={filter.accountId} /> : empty)}
        </Column>
      }
      footer={
        review && (
          <Text variant="caption" center>
            {t('upcoming.planningOnly')}
          </Text>
        )
      }
    />
  );
}
