// The one write path of the screens.
import { Refusal, type Job, type Limited } from '@planner/core';
import { useContext } from 'react';
import { showFailure } from '@/components/ui/toasts';
import { HouseholdContext } from './household';
import { openUpgradeSheet } from './limits';
import { useOneAtATime } from './one-at-a-time';
import { useRuntime } from './runtime';

export interface AttemptOptions<Result> {
  onDone?(result: Result): void;
  /** Returns true when it has shown the refusal itself. */
  onRefused?(refusal: Refusal): boolean;
  /** For the device's own state, which a read-only plan still allows. */
  housekeeping?: boolean;
}

export type Attempt = <Result>(change: Job<Result>, options?: AttemptOptions<Result>) => Promise<void>;

/** Runs a change, refreshes the screens, and tells the person of a failure. A second tap meanwhile is ignored. */
export function useAttempt(): Attempt {
  const { planner, refresh } = useRuntime();
  const money = useContext(HouseholdContext)?.money;
  const alone = useOneAtATime();

  return (change, { onDone, onRefused, housekeeping } = {}) =>
    alone(async () => {
      try {
        const result = await (housekeeping ? planner.housekeep(change) : planner.write(change));
        await refresh();
        onDone?.(result);
      } catch (error) {
        if (!(error instanceof Refusal)) showFailure(error);
        else if (error.problem === 'limitReached') openUpgradeSheet(error.detail.value as Limited);
        else if (!onRefused?.(error)) showFailure(error, money);
      }
    });
}
