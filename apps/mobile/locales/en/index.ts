import { accounts } from './accounts';
import { activity, receipt } from './activity';
import { common, lock, shell } from './common';
import { goals } from './goals';
import { home, plan } from './plan';
import { problem } from './problem';
import { backup, household, onboarding, settings, upgrade } from './settings';
import { upcoming } from './upcoming';

export const en = {
  accounts,
  activity,
  backup,
  common,
  goals,
  home,
  household,
  lock,
  onboarding,
  plan,
  problem,
  receipt,
  settings,
  shell,
  upcoming,
  upgrade,
} as const;
