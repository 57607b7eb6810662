import type { Job } from '@planner/core';
import { keepPreviousData, replaceEqualDeep, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRuntime } from './runtime';

/**
 * A screen's question to the core. The key holds everything that the job depends on. It is undefined at first,
 * keeps the last answer while the next one loads, and rests while the screen is hidden.
 */
export function useScreenQuery<Result>(key: QueryKey, job: Job<Result>): Result | undefined {
  const { planner } = useRuntime();
  const subscribed = useIsFocused();
  return useQuery<Result>({
    queryKey: key,
    queryFn: () => planner.read(job),
    subscribed,
    placeholderData: keepPreviousData as never,
  }).data;
}

/** A question for the whole app. An unchanged answer keeps its identity, so a save redraws nothing needlessly. */
export function useAppQuery<Result>(key: QueryKey, job: Job<Result>): Result | undefined {
  const { planner } = useRuntime();
  return useQuery({ queryKey: key, queryFn: () => planner.read(job), structuralSharing: replaceEqualDeep }).data;
}
