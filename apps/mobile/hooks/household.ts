import {
  allCategories,
  findHousehold,
  indexedById,
  liveAccounts,
  localDay,
  moneyNotation,
  PARTNERS,
  type AccountRecord,
  type CategoryRecord,
  type Day,
  type HouseholdRecord,
  type Id,
  type MoneyNotation,
  type Partner,
  type Scope,
} from '@planner/core';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { DEVICE_LOCALE } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { useAppQuery } from './queries';
import { useRuntime } from './runtime';

interface Directory {
  today: Day;
  household: HouseholdRecord | null;
  /** Archived ones included, in both lists. */
  accounts: readonly AccountRecord[];
  categories: readonly CategoryRecord[];
}

/** What every screen needs to put records into words. */
export interface HouseholdView extends Directory {
  household: HouseholdRecord;
  money: MoneyNotation;
  /** Who an entry can belong to. One person alone has no one to tell apart. */
  partners: readonly Partner[];
  partnerName(partner: Partner): string;
  accountOf(id: Id | null | undefined): AccountRecord | undefined;
  categoryOf(id: Id | null | undefined): CategoryRecord | undefined;
}

async function directoryOf(scope: Scope): Promise<Directory> {
  return {
    today: scope.today,
    household: await findHousehold(scope),
    accounts: await liveAccounts(scope),
    categories: await allCategories(scope),
  };
}

function viewOf(directory: Directory): HouseholdView | null {
  const { household } = directory;
  if (!household) return null;
  const [accounts, categories] = [indexedById(directory.accounts), indexedById(directory.categories)];
  const names = {
    a: household.partnerAName,
    b: household.partnerBName ?? t('common.secondPartner'),
    joint: t('common.joint'),
  };
  return {
    ...directory,
    household,
    money: moneyNotation(household.currency, DEVICE_LOCALE),
    partners: household.partnerBName ? PARTNERS : ['a'],
    partnerName: (partner) => names[partner],
    accountOf: (id) => accounts.get(id ?? ''),
    categoryOf: (id) => categories.get(id ?? ''),
  };
}

/** Undefined while loading, and null before onboarding. */
export function useHouseholdIfAny(): HouseholdView | null | undefined {
  const directory = useAppQuery(['directory'], directoryOf);
  return useMemo(() => directory && viewOf(directory), [directory]);
}

export const HouseholdContext = createContext<HouseholdView | null>(null);

export function useHousehold(): HouseholdView {
  const view = useContext(HouseholdContext);
  if (!view) throw new Error('No household has been set up');
  return view;
}

const MIDNIGHT_CHECK_MS = 5000;

/** Moves every screen on to the new day, at midnight and on return from the background. */
export function useFollowToday(shownDay: Day): void {
  const { refresh } = useRuntime();
  useEffect(() => {
    const check = (): void => void (localDay(new Date()) !== shownDay && refresh());
    const timer = setInterval(check, MIDNIGHT_CHECK_MS);
    const listener = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [shownDay, refresh]);
}
