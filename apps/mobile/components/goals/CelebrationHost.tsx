import type { Celebration } from '@planner/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useGoalActions, usePendingCelebration } from '@/hooks/goals';
import { useLockState } from '@/hooks/lock-state';
import { CelebrationSheet } from './CelebrationSheet';

/** Lets the form or dialog that caused it leave first, and keeps a double tap on Save from dismissing it unseen. */
const PAUSE_MS = 500;

function AfterPause({ celebration }: { celebration: Celebration }): ReactElement | null {
  const { dismiss } = useGoalActions();
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);

  // It closes even when the dismissal can't be stored, so that full storage never traps anyone behind it.
  const close = (): void => void dismiss(celebration).then(() => setShown(false));
  return shown ? <CelebrationSheet celebration={celebration} onClose={close} /> : null;
}

export function CelebrationHost(): ReactElement | null {
  const celebration = usePendingCelebration();
  const locked = useLockState((lock) => lock.locked);
  return celebration && !locked ? <AfterPause key={celebration.top.id} celebration={celebration} /> : null;
}
