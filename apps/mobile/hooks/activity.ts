import {
  draftFor,
  entryHabits,
  entryStory,
  feedPage,
  findOccurrence,
  suggestPayees,
  type EntryDraft,
  type EntryHabits,
  type EntryRecord,
  type EntryStory,
  type EntryType,
  type FeedFilter,
  type Id,
  type OccurrenceKey,
  type PayeeSuggestion,
  type Scope,
} from '@planner/core';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useScreenQuery } from './queries';
import { FEED_KEY, useRuntime } from './runtime';

export const useActivityFilter = create<FeedFilter>(() => ({}));

export function clearActivityFilter(): void {
  useActivityFilter.setState({}, true);
}

export interface Feed {
  entries: EntryRecord[] | undefined;
  loadMore(): void;
}

export function useFeed(filter: FeedFilter): Feed {
  const { planner } = useRuntime();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: [FEED_KEY, filter],
    queryFn: ({ pageParam }) => planner.read((scope) => feedPage(scope, filter, pageParam)),
    initialPageParam: null as Id | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const entries = useMemo(() => data?.pages.flatMap((page) => page.entries), [data]);
  return { entries, loadMore: () => void fetchNextPage({ cancelRefetch: false }) };
}

export function useEntryStory(id: Id): EntryStory | null | undefined {
  return useScreenQuery(['entry', id], (scope) => entryStory(scope, id));
}

export function useEntryHabits(): EntryHabits | undefined {
  return useScreenQuery(['habits'], entryHabits);
}

export function usePayeeSuggestions(type: EntryType, typed: string): PayeeSuggestion[] {
  return useScreenQuery(['payees', type, typed], (scope) => suggestPayees(scope, type, typed)) ?? [];
}

/** Why the transaction form was opened. */
export interface EntryPurpose {
  correctsId?: Id;
  settles?: OccurrenceKey;
  preset: Partial<Pick<EntryDraft, 'accountId' | 'categoryId' | 'date'>>;
}

async function startingDraft(
  scope: Scope,
  { correctsId, settles, preset }: EntryPurpose,
): Promise<Partial<EntryDraft> | null> {
  if (correctsId) return (await entryStory(scope, correctsId))?.history.find(({ id }) => id === correctsId) ?? null;
  if (settles) {
    const occurrence = await findOccurrence(scope, settles);
    return occurrence && draftFor(occurrence, scope.today);
  }
  const { accountId, partner } = await entryHabits(scope);
  return {
    type: 'expense',
    accountId: preset.accountId ?? accountId,
    categoryId: preset.categoryId ?? null,
    date: preset.date ?? scope.today,
    toAccountId: null,
    payee: null,
    note: null,
    partner,
  };
}

export function useStartingDraft(purpose: EntryPurpose): Partial<EntryDraft> | null | undefined {
  return useScreenQuery(['starting draft', purpose], (scope) => startingDraft(scope, purpose));
}
