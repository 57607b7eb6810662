import { isDay, type Day } from '@planner/core';
import { router, useRoute } from 'expo-router';

/** After a reload or a deep link there is nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The route's query. Anything may be missing, since an address can be typed. */
export function useRouteQuery<Name extends string>(): Partial<Record<Name, string>> {
  // useLocalSearchParams would decode a second time, and so change an id that holds a percent sign.
  const entries = Object.entries(useRoute().params ?? {}).filter(
    ([, value]) => typeof value === 'string' && value !== '',
  );
  return Object.fromEntries(entries) as Partial<Record<Name, string>>;
}

export function dayIfValid(text: string | undefined): Day | undefined {
  return isDay(text) ? text : undefined;
}

export function choiceIfValid<Choice extends string>(
  choices: readonly Choice[],
  text: string | undefined,
): Choice | undefined {
  return choices.find((choice) => choice === text);
}
