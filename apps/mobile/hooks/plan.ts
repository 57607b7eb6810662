import {
  categoryIsInUse,
  categoryReport,
  copyOffer,
  currentPayCycle,
  figuresOn,
  cycleReport,
  planWorksheet,
  previewCycleChange,
  Refusal,
  type CategoryReport,
  type CopyOffer,
  type CycleChangeDraft,
  type CycleChangePreview,
  type CycleFigures,
  type CycleReport,
  type Day,
  type Id,
  type PayCycleRecord,
  type PlanWorksheet,
} from '@planner/core';
import { useScreenQuery } from './queries';

// With no day, each of these is about the current cycle, and follows it.

export function useCurrentFigures(): CycleFigures | undefined {
  return useScreenQuery(['cycle figures'], figuresOn);
}

export function useCycleReport(day?: Day): CycleReport | undefined {
  return useScreenQuery(['cycle report', day], (scope) => cycleReport(scope, day));
}

export function useCategoryReport(id: Id, day?: Day): CategoryReport | null | undefined {
  return useScreenQuery(['category report', id, day], (scope) => categoryReport(scope, id, day));
}

export function usePlanWorksheet(day?: Day): PlanWorksheet | undefined {
  return useScreenQuery(['worksheet', day], (scope) => planWorksheet(scope, day));
}

export function useCopyOffer(day?: Day): CopyOffer | null | undefined {
  return useScreenQuery(['copy offer', day], (scope) => copyOffer(scope, day));
}

export function usePayCycle(): PayCycleRecord | undefined {
  return useScreenQuery(['pay cycle'], currentPayCycle);
}

export function useCycleChangePreview(draft: CycleChangeDraft): CycleChangePreview | Refusal | undefined {
  return useScreenQuery(['cycle change', draft], (scope) =>
    previewCycleChange(scope, draft).catch((error: unknown) =>
      error instanceof Refusal ? error : Promise.reject(error),
    ),
  );
}

export function useCategoryInUse(id: Id | undefined): boolean {
  return (
    useScreenQuery(['category in use', id], async (scope) => id !== undefined && categoryIsInUse(scope, id)) ??
    id !== undefined
  );
}
