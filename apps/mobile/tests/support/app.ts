import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { localDay, openPlanner, readPlanFile } from '@planner/core';
import { memoryDriver } from '@planner/core/testing';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { useUpgradeSheet } from '@/hooks/limits';
import { device } from './device';

const NOW = new Date(2026, 0, 20, 12);
const PATIENCE = { timeout: 20_000 };
const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function sampleText(name: 'starter' | 'six-months') {
  return readFileSync(join(__dirname, `../../../../packages/core/testing/households/${name}.json`), 'utf8');
}

/** Puts a sample household in the stand-in phone's database. */
export async function install(name: 'starter' | 'six-months' = 'starter') {
  device.database = await memoryDriver();
  const planner = await openPlanner({
    driver: device.database,
    clock: () => NOW,
    newId: () => 'unused',
    hasLifetime: () => true,
  });
  await planner.restore(await readPlanFile(sampleText(name), localDay(NOW)));
}

export function ownLifetime() {
  device.keychain.set('entitlement', JSON.stringify({ lifetime: true, productId: 'lifetime', verifiedAt: null }));
}

/** Starts the app at an address, on whatever the device holds. */
export async function launch(initialUrl = '/') {
  if (!screen.isDetached) screen.unmount();
  useUpgradeSheet.setState({ open: false });
  appStateListeners.clear();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  renderRouter(join(__dirname, '../../app'), { initialUrl });
  jest.setSystemTime(NOW);
  await settle();
}

/** Lets queries, reminders and toasts run their course. */
export async function settle(milliseconds = 1000) {
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(milliseconds / 10));
}

export async function moveApp(state: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export const see = async (text: string | RegExp) => (await screen.findAllByText(text, {}, PATIENCE))[0];

export async function tap(name: string | RegExp, role: 'button' | 'tab' | 'radio' | 'switch' = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENCE)).at(-1)!);
  await settle();
}

/** Both taps land before the screen has drawn again. */
export async function tapTwice(name: string | RegExp) {
  const button = (await screen.findAllByRole('button', { name }, PATIENCE)).at(-1)!;
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await settle();
}

export async function fill(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), value);
  await settle();
}
