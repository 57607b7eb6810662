import {
  checkFileSize,
  exportFileName,
  exportParts,
  localDay,
  readPlanFile,
  Refusal,
  restoreLoss,
  type PlanFile,
  type Progress,
  type RestoreLoss,
} from '@planner/core';
import { useState } from 'react';
import { showFailure } from '@/components/ui/toasts';
import { failureText, fileRefusalText } from '@/locales/refusals';
import { clearCachedFiles, handOverFile, pickFile } from '@/platform/files';
import { clearActivityFilter } from './activity';
import { saveDeviceSetting } from './device';
import { useLockActions } from './lock';
import { useOneAtATime } from './one-at-a-time';
import { FEED_KEY, useRuntime } from './runtime';
import { useAskToRemind } from './upcoming';

/** Waiting a tick lets the bar draw between two chunks of work. */
function drawn(show: (share: number) => void): Progress {
  return (share) => {
    show(share);
    return new Promise((resolve) => setTimeout(resolve));
  };
}

/** `share` is null unless an export is under way. */
export function useExport(): { share: number | null; start(): Promise<void> } {
  const { planner } = useRuntime();
  const [share, setShare] = useState<number | null>(null);
  const alone = useOneAtATime();
  const exportPlan = async (): Promise<void> => {
    setShare(0);
    try {
      const { today, now, parts } = await planner.read(async (scope) => ({
        ...scope,
        parts: await exportParts(scope, setShare),
      }));
      await handOverFile(exportFileName(today), parts);
      await saveDeviceSetting('lastExportAt', now);
    } catch (error) {
      showFailure(error);
    }
    setShare(null);
  };
  return { share, start: () => alone(exportPlan) };
}

/** After the whole plan is replaced, nothing remembered of the old one may show. */
function useFreshStart(): () => Promise<void> {
  const { queries, refresh } = useRuntime();
  return () => {
    clearActivityFilter();
    queries.removeQueries({ queryKey: [FEED_KEY] });
    return refresh();
  };
}

export type RestoreStep =
  | { step: 'checking' | 'restoring'; share: number }
  | { step: 'refused'; reason: string }
  | { step: 'ready'; file: PlanFile; loss: RestoreLoss };

export interface Restoring {
  state: RestoreStep | null;
  choose(): Promise<void>;
  confirm(): Promise<void>;
  cancel(): void;
}

export function useRestoring(onRestored: () => void): Restoring {
  const { planner } = useRuntime();
  const freshStart = useFreshStart();
  const askToRemind = useAskToRemind();
  const [state, setState] = useState<RestoreStep | null>(null);
  const checking = (from: number): Progress =>
    drawn((share) => setState({ step: 'checking', share: from + share / 2 }));

  return {
    state,
    cancel: () => setState(null),
    async choose() {
      try {
        const picked = await pickFile();
        if (!picked) return;
        checkFileSize(picked.size);
        await checking(0)(0);
        const file = await readPlanFile(await picked.text(), localDay(new Date()), checking(0));
        setState({ step: 'ready', file, loss: await planner.read((scope) => restoreLoss(scope, file, checking(0.5))) });
      } catch (error) {
        setState({ step: 'refused', reason: error instanceof Refusal ? fileRefusalText(error) : failureText(error) });
      }
    },
    async confirm() {
      if (state?.step !== 'ready') return;
      setState({ step: 'restoring', share: 0 });
      try {
        await planner.restore(state.file, (share) => setState({ step: 'restoring', share }));
      } catch (error) {
        setState(state);
        return showFailure(error);
      }
      setState(null);
      await freshStart();
      onRestored();
      if (state.file.recurring.some(({ kind }) => kind !== 'income')) askToRemind();
    },
  };
}

export function useErase(): () => Promise<void> {
  const { planner } = useRuntime();
  const { storeLock } = useLockActions();
  const freshStart = useFreshStart();
  const alone = useOneAtATime();
  return () =>
    alone(async () => {
      try {
        await clearCachedFiles();
        await planner.erase();
        await Promise.all([storeLock(false), saveDeviceSetting('lastExportAt', null)]).finally(freshStart);
      } catch (error) {
        showFailure(error);
      }
    });
}
