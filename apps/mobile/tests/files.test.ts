import { screen } from 'expo-router/testing-library';
import { fill, install, launch, ownLifetime, sampleText, see, tap, tapTwice } from './support/app';
import { device } from './support/device';

function offer(text: string) {
  device.pickedUri = 'cache/DocumentPicker/chosen.json';
  device.files.set(device.pickedUri, text);
}

test('an export goes to the share sheet once, and its copy is gone after the next launch', async () => {
  await install();
  await launch('/settings');
  await tapTwice(/^Export/);
  expect(device.shared).toEqual(['cache/exports/household-2026-01-20.json']);
  expect(JSON.parse(device.files.get(device.shared[0])!).transactions).toHaveLength(56);
  await launch('/settings');
  await see('Last exported from this device on Jan 20, 2026');
  expect(device.files.size).toBe(0);
});

test('cancelling the picker does nothing, and a file restores on a new phone without its lock', async () => {
  await launch();
  await tap('Restore from a file');
  expect(screen.queryByText('Checking the file')).toBeNull();
  offer(sampleText('starter').replace('"lockEnabled": false', '"lockEnabled": true'));
  await tap('Restore from a file');
  await tap('Restore this plan');
  await launch();
  expect(await see('$12,484.49')).toBeVisible();
});

test('an import that fails part-way says so and keeps the old plan', async () => {
  await install();
  await launch('/settings');
  offer(sampleText('six-months'));
  await tap(/^Import/);
  await fill({ 'Type ERASE to confirm': 'ERASE' });
  device.failing = /INSERT INTO goals/;
  await tap('Replace my plan');
  await see(/nothing was changed/);
  await launch();
  expect(await see('$12,484.49')).toBeVisible();
});

test('erasing takes the plan, reminders, lock and cached exports, and keeps the purchase', async () => {
  await install();
  ownLifetime();
  device.keychain.set('lockEnabled', 'true');
  await launch('/settings');
  await tap('Unlock');
  await tap(/^Export/);
  expect([device.triggers.size > 0, device.files.size]).toEqual([true, 1]);
  await tap('Erase all data');
  await fill({ 'Type ERASE to confirm': 'ERASE' });
  await tap('Erase everything');
  await see('Start planning');
  expect([device.triggers.size, device.files.size, device.keychain.get('lockEnabled')]).toEqual([0, 0, 'false']);
  expect(device.keychain.get('entitlement')).toContain('"lifetime":true');
});
