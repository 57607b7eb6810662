import {
  currentPayCycle,
  dismissCelebration,
  goalEntryBasis,
  goalEntryHistory,
  goalsOverview,
  goalStory,
  pendingCelebration,
  removeGoal,
  setGoalArchived,
  voidGoalEntry,
  type Celebration,
  type GoalEntryBasis,
  type GoalEntryRecord,
  type GoalsOverview,
  type GoalStory,
  type Id,
  type PayCycleRecord,
} from '@planner/core';
import { useAppQuery, useScreenQuery } from './queries';
import { useAttempt } from './writing';

export function useGoalsOverview(): GoalsOverview | undefined {
  return useScreenQuery(['goals'], goalsOverview);
}

export function useGoalStory(id: Id = ''): GoalStory | null | undefined {
  return useScreenQuery(['goal', id], (scope) => goalStory(scope, id));
}

export interface GoalFormBasis {
  /** Null for a new goal. */
  existing: GoalEntryBasis | null;
  payCycle: PayCycleRecord;
}

export function useGoalFormBasis(id: Id | undefined): GoalFormBasis | null | undefined {
  return useScreenQuery(['goal form', id], async (scope) => {
    const existing = id ? await goalEntryBasis(scope, id) : null;
    return id && !existing ? null : { existing, payCycle: await currentPayCycle(scope) };
  });
}

export function useGoalEntryBasis(goalId: Id = '', originalId?: Id): GoalEntryBasis | null | undefined {
  return useScreenQuery(['goal entry form', goalId, originalId], async (scope) => {
    const basis = await goalEntryBasis(scope, goalId, originalId);
    return basis?.original && basis.original.goalId !== goalId ? null : basis;
  });
}

export interface GoalEntryChain {
  latest: GoalEntryRecord;
  versions: GoalEntryRecord[];
  /** For correcting or voiding `latest`. */
  basis: GoalEntryBasis;
}

/** Any version's id leads to the whole chain, so an address holds after a correction. */
export function useGoalEntryChain(id: Id = ''): GoalEntryChain | null | undefined {
  return useScreenQuery(['goal entry', id], async (scope) => {
    const versions = await goalEntryHistory(scope, id);
    const [latest] = versions;
    const basis = latest && (await goalEntryBasis(scope, latest.goalId, latest.id));
    return latest && basis ? { latest, versions, basis } : null;
  });
}

export function usePendingCelebration(): Celebration | null | undefined {
  return useAppQuery(['celebration'], pendingCelebration);
}

export interface GoalActions {
  setArchived(id: Id, archived: boolean): Promise<void>;
  remove(id: Id, onDone: () => void): Promise<void>;
  voidEntry(id: Id): Promise<void>;
  dismiss(celebration: Celebration): Promise<void>;
}

export function useGoalActions(): GoalActions {
  const attempt = useAttempt();
  return {
    setArchived: (id, archived) => attempt((scope) => setGoalArchived(scope, id, archived)),
    remove: (id, onDone) => attempt((scope) => removeGoal(scope, id), { onDone }),
    voidEntry: (id) => attempt((scope) => voidGoalEntry(scope, id)),
    dismiss: (celebration) => attempt((scope) => dismissCelebration(scope, celebration), { housekeeping: true }),
  };
}
