import type { GoalEntryRecord, Id } from '@planner/core';
import { router } from 'expo-router';
import { useWhenRoomFor } from '@/hooks/limits';

export function openGoal(id: Id): void {
  router.navigate({ pathname: '/goal', params: { id } });
}

/** With `id`, the form corrects that entry. */
export function openGoalEntryForm(params: { goalId: Id; id?: Id; kind?: GoalEntryRecord['kind'] }): void {
  router.navigate({ pathname: '/goal-entry-form', params });
}

export function useOpenNewGoal(): () => void {
  const whenRoom = useWhenRoomFor('goals');
  return () => whenRoom(() => router.navigate('/goal-form'));
}
