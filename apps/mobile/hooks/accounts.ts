import {
  accountsOverview,
  findBalancedAccount,
  type AccountsOverview,
  type BalancedAccount,
  type Id,
} from '@planner/core';
import { useScreenQuery } from './queries';

export function useAccountsOverview(): AccountsOverview | undefined {
  return useScreenQuery(['accounts'], accountsOverview);
}

export function useBalancedAccount(id: Id): BalancedAccount | null | undefined {
  return useScreenQuery(['account', id], (scope) => findBalancedAccount(scope, id));
}
