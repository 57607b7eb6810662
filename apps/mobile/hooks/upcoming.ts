import {
  calendarMonth,
  findOccurrence,
  itemsOverview,
  itemStory,
  keyOf,
  linkCandidates,
  monthAround,
  projectBalances,
  upcomingGlance,
  upcomingReview,
  type AccountProjection,
  type CalendarMonth,
  type Day,
  type Id,
  type ItemsOverview,
  type ItemStory,
  type LinkCandidate,
  type Occurrence,
  type OccurrenceKey,
  type ProjectionReach,
  type ReviewFilter,
  type SettledOccurrence,
  type UpcomingGlance,
  type UpcomingReview,
} from '@planner/core';
import { router } from 'expo-router';
import { create } from 'zustand';
import { useWhenRoomFor } from './limits';
import { useScreenQuery } from './queries';
import { askToRemindOnce } from './reminders';
import { useRuntime } from './runtime';

export function useUpcomingGlance(): UpcomingGlance | undefined {
  return useScreenQuery(['upcoming', 'glance'], upcomingGlance);
}

export function useUpcomingReview(filter: ReviewFilter): UpcomingReview | undefined {
  return useScreenQuery(['upcoming', 'review', filter], (scope) => upcomingReview(scope, filter));
}

/** Accounts that go below zero come first, the deepest at the top, and those that nothing touches come last. */
function inOrderOfInterest(projections: AccountProjection[]): AccountProjection[] {
  const depth = ({ lowest }: AccountProjection): number => Math.min(0, lowest.balance);
  const isFlat = ({ points, lowest }: AccountProjection): number =>
    Number(points.every(({ balance }) => balance === lowest.balance));
  return projections.sort((a, b) => depth(a) - depth(b) || isFlat(a) - isFlat(b));
}

export function useProjections(reach: ProjectionReach): AccountProjection[] | undefined {
  return useScreenQuery(['upcoming', 'projections', reach], async (scope) =>
    inOrderOfInterest(await projectBalances(scope, reach)),
  );
}

export function useCalendarMonth(day: Day): CalendarMonth | undefined {
  const { start } = monthAround(day);
  return useScreenQuery(['upcoming', 'month', start], (scope) => calendarMonth(scope, start));
}

export function useItemsOverview(): ItemsOverview | undefined {
  return useScreenQuery(['upcoming', 'items'], itemsOverview);
}

export function useItemStory(id: Id = ''): ItemStory | null | undefined {
  return useScreenQuery(['upcoming', 'item', id], (scope) => itemStory(scope, id));
}

export function useOccurrence(key: OccurrenceKey): SettledOccurrence | null | undefined {
  return useScreenQuery(['upcoming', 'occurrence', key], (scope) => findOccurrence(scope, key));
}

export function useLinkCandidates(key: OccurrenceKey): LinkCandidate[] | undefined {
  return useScreenQuery(['upcoming', 'candidates', key], (scope) => linkCandidates(scope, key));
}

/** The occurrence whose sheet is open. It lives outside the rows, since a write can remove or recycle the one tapped. */
export const useChosenOccurrence = create<{ chosen: OccurrenceKey | null }>(() => ({ chosen: null }));

export function openOccurrence(occurrence: Occurrence): void {
  useChosenOccurrence.setState({ chosen: keyOf(occurrence) });
}

export function closeOccurrence(): void {
  useChosenOccurrence.setState({ chosen: null });
}

export function openItem(id: Id): void {
  router.navigate({ pathname: '/recurring', params: { id } });
}

/** Returns the function that opens the form for a new item, starting on `start` or today. */
export function useNewItem(): (start?: Day) => void {
  const whenRoom = useWhenRoomFor('recurring');
  return (start) => whenRoom(() => router.navigate({ pathname: '/recurring-form', params: start ? { start } : {} }));
}

/** Returns the function that asks for permission to notify, then schedules what the answer allows. */
export function useAskToRemind(): () => void {
  const { refresh } = useRuntime();
  // Without permission or a notifier, everything else works as before.
  return () =>
    void askToRemindOnce()
      .then(refresh)
      .catch(() => undefined);
}
