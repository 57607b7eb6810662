import { currentUsage, exceededLimit, hasRoomFor, limitsFor, type Limited, type Usage } from '@planner/core';
import { create } from 'zustand';
import { useDevice } from './device';
import { useAppQuery } from './queries';
import { useRuntime } from './runtime';

interface UpgradeState {
  open: boolean;
  /** The limit that was met, when that is why the sheet opened. */
  reason?: Limited;
}

export const useUpgradeSheet = create<UpgradeState>(() => ({ open: false }));

export function openUpgradeSheet(reason?: Limited): void {
  useUpgradeSheet.setState({ open: true, reason });
}

const USAGE_KEY = ['usage'];

export interface Allowance {
  lifetime: boolean;
  usage: Usage | undefined;
  limits: Usage;
  readOnly: boolean;
}

export function useAllowance(): Allowance {
  const lifetime = useDevice((device) => device.entitlement.lifetime);
  const usage = useAppQuery(USAGE_KEY, currentUsage);
  const limits = limitsFor(lifetime);
  return { lifetime, usage, limits, readOnly: usage !== undefined && exceededLimit(usage, limits) !== undefined };
}

/** Wraps the opening of a form for a new record, so that nobody fills one in only to meet the limit. */
export function useWhenRoomFor(kind: Limited): (openForm: () => void) => void {
  const { planner, queries } = useRuntime();
  return async (openForm) => {
    const usage = await queries.fetchQuery({ queryKey: USAGE_KEY, queryFn: () => planner.read(currentUsage) });
    if (hasRoomFor(kind, usage, limitsFor(useDevice.getState().entitlement.lifetime))) openForm();
    else openUpgradeSheet(kind);
  };
}
