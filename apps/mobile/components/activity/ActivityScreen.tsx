import { ENTRY_TYPES, UNCATEGORIZED } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { accountOption, categoryOption, partnerOptions } from '@/components/form/RecordFields';
import { Button } from '@/components/ui/Button';
import { Chip, ChipStrip, FilterChip } from '@/components/ui/Chip';
import { SearchInput } from '@/components/ui/Input';
import { EmptyBox } from '@/components/ui/Notice';
import { Frame } from '@/components/ui/Screen';
import { clearActivityFilter, useActivityFilter } from '@/hooks/activity';
import { useHousehold } from '@/hooks/household';
import { useWhenRoomFor } from '@/hooks/limits';
import { t } from '@/locales/i18n';
import { useAddEntry } from './add-entry';
import { DatesChip } from './DatesChip';
import { EntryFeed } from './EntryFeed';

const narrow = useActivityFilter.setState;

function ActivityFilters(): ReactElement {
  const view = useHousehold();
  const filter = useActivityFilter();
  const categories = [
    ...view.categories.map(categoryOption),
    { value: UNCATEGORIZED, label: t('common.uncategorized') },
  ];
  const types = ENTRY_TYPES.map((value) => ({ value, label: t(`activity.type.${value}`) }));
  return (
    <>
      <SearchInput
        placeholder={t('activity.searchHint')}
        value={filter.text ?? ''}
        onChangeText={(text) => narrow({ text })}
      />
      <ChipStrip>
        <FilterChip
          label={t('common.account')}
          options={view.accounts.map(accountOption)}
          value={filter.accountId}
          onChange={(accountId) => narrow({ accountId })}
        />
        {view.partners.length > 1 && (
          <FilterChip
            label={t('common.partner')}
            options={partnerOptions(view)}
            value={filter.partner}
            onChange={(partner) => narrow({ partner })}
          />
        )}
        <FilterChip
          label={t('common.category')}
          options={categories}
          value={filter.categoryId}
          onChange={(categoryId) => narrow({ categoryId })}
        />
        <FilterChip
          label={t('activity.typeLabel')}
          options={types}
          value={filter.type}
          onChange={(type) => narrow({ type })}
        />
        <DatesChip range={filter} onChange={narrow} />
        <Chip
          role="checkbox"
          label={t('common.status.voided')}
          selected={filter.voided}
          onPress={() => narrow({ voided: !filter.voided })}
        />
      </ChipStrip>
    </>
  );
}

export function ActivityScreen(): ReactElement {
  const filter = useActivityFilter();
  const addEntry = useAddEntry();
  const whenRoom = useWhenRoomFor('transactions');
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyBox
      text={t('activity.noMatches')}
      action={{ look: 'outline', label: t('activity.clearFilters'), onPress: clearActivityFilter }}
    />
  ) : (
    <EmptyBox icon="list" text={t('activity.empty')} action={{ label: t('activity.addFirst'), onPress: addEntry }} />
  );
  return (
    <Frame
      kind="tab"
      title={t('activity.title')}
      actions={
        <Button
          look="link"
          icon="file-text-o"
          label={t('receipt.start')}
          onPress={() => whenRoom(() => router.navigate('/receipt'))}
        />
      }
      pinned={<ActivityFilters />}
      add={{ label: t('activity.add'), onPress: addEntry }}
    >
      <EntryFeed filter={filter} empty={empty} />
    </Frame>
  );
}
