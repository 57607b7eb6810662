import { findHousehold, openPlanner, type Planner } from '@planner/core';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext } from 'react';
import { openDriver } from '@/platform/database';
import { clearCachedFiles } from '@/platform/files';
import { claimStorage } from '@/platform/window';
import { checkEntitlement } from './billing';
import { loadDeviceSettings, useDevice } from './device';
import { startLock } from './lock-state';
import { reminderSync } from './reminders';

export interface Runtime {
  planner: Planner;
  queries: QueryClient;
  /** Brings the screens and the reminders up to date with the database. */
  refresh(): Promise<void>;
}

export const FEED_KEY = 'feed';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('The app has not started');
  return runtime;
}

/** Null when another browser tab has the database. */
export async function startRuntime(): Promise<Runtime | null> {
  if (!(await claimStorage())) return null;
  const [driver] = await Promise.all([openDriver(), loadDeviceSettings()]);
  const planner = await openPlanner({
    driver,
    clock: () => new Date(),
    newId: randomUUID,
    hasLifetime: () => useDevice.getState().entitlement.lifetime,
  });
  startLock(await planner.read(findHousehold));

  // Only this app changes the database, so an answer holds until the next write or the next day.
  const queries = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: Infinity,
        retry: false,
        networkMode: 'always',
        throwOnError: true,
        structuralSharing: false,
      },
    },
  });
  const syncReminders = reminderSync(planner);
  const refresh = async (): Promise<void> => {
    // Hidden screens ask again when they are next shown, so no form ever opens on an old answer.
    // A feed keeps its pages, and so its place.
    queries.removeQueries({ type: 'inactive', predicate: ({ queryKey }) => queryKey[0] !== FEED_KEY });
    await queries.invalidateQueries();
    syncReminders();
  };

  void checkEntitlement();
  void clearCachedFiles().catch(() => undefined);
  syncReminders();
  return { planner, queries, refresh };
}
