import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { fill, install, launch, moveApp, see, settle, tap } from './support/app';
import { device } from './support/device';

const showsData = () => screen.queryAllByText(/\$|Sample household|Joint checking/).length > 0;
const isLocked = () => screen.queryByText('Your plan is locked') !== null;

async function leaveFor(seconds: number) {
  await moveApp('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await moveApp('active');
}

describe('with the lock on', () => {
  beforeEach(async () => {
    await install();
    device.keychain.set('lockEnabled', 'true');
  });

  test('a deep link shows nothing until the device authenticates', async () => {
    await launch('/account?id=checking');
    expect([isLocked(), showsData()]).toEqual([true, false]);
    await tap('Unlock');
    expect(await see('$4,607.55')).toBeVisible();
  });

  test('a form opened by a link raises no keyboard behind the lock screen', async () => {
    await launch('/entry-form');
    expect(screen.getByLabelText('Amount', { includeHiddenElements: true })).toHaveProp('autoFocus', false);
  });

  test('cancelling, failing and a lockout all stay locked', async () => {
    await launch();
    const notAPasscodeProblem = Platform.OS === 'ios' ? 'not_enrolled' : 'not_available';
    for (const error of ['user_cancel', 'authentication_failed', 'lockout', notAPasscodeProblem]) {
      device.authentication = { success: false, error };
      await tap('Unlock');
      expect([error, isLocked(), showsData()]).toEqual([error, true, false]);
    }
    expect(device.haptics).toHaveLength(4);
    expect(device.keychain.get('lockEnabled')).toBe('true');
  });

  test('a device with no passcode turns the lock off, with a notice', async () => {
    device.authentication = { success: false, error: Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
    await launch();
    await tap('Unlock');
    await see('This device has no passcode, so the lock is off.');
    await launch();
    expect([isLocked(), showsData()]).toEqual([false, true]);
  });

  test('it locks after more than 60 s away, or when the clock went backwards', async () => {
    await launch();
    for (const [seconds, locks] of [
      [60, false],
      [61, true],
      [-5, true],
    ] as const) {
      if (isLocked()) await tap('Unlock');
      await leaveFor(seconds);
      expect([seconds, isLocked(), showsData()]).toEqual([seconds, locks, !locks]);
    }
  });

  test('the app switcher sees a cover at once', async () => {
    await launch();
    await tap('Unlock');
    expect(device.secureWindow).toBe(Platform.OS === 'android');
    await moveApp(Platform.OS === 'ios' ? 'inactive' : 'background');
    expect(screen.getByTestId('privacy-cover')).toBeVisible();
    await moveApp('active');
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  test('an open sheet leaves while locked, and a half-filled form is there afterwards', async () => {
    await launch('/entry-form');
    await tap('Unlock');
    await fill({ Amount: '12' });
    await tap(/^Account:/);
    await leaveFor(120);
    expect(screen.queryByRole('radio', { name: /Savings/, includeHiddenElements: true })).toBeNull();
    await tap('Unlock');
    await tap('Close');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
  });

  test('a pending celebration waits behind the lock', async () => {
    await device.database!.exec(
      `INSERT INTO milestones (id, goalId, percent, reachedAt, awaitsCelebration) VALUES ('m', 'trip', 10, '2026-01-20T12:00:00Z', 1)`,
    );
    await launch();
    expect(screen.queryByText(/10%.*Autumn trip|Autumn trip.*10%/, { includeHiddenElements: true })).toBeNull();
    expect(device.haptics).toEqual([]);
    await tap('Unlock');
    await see(/10%.*Autumn trip|Autumn trip.*10%/);
    expect(device.haptics).not.toEqual([]);
  });
});

test('turning the lock on takes authentication, and it holds when the keychain is lost', async () => {
  await install();
  await launch('/settings');
  device.authentication = { success: false, error: 'user_cancel' };
  await tap('Lock the app', 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  device.authentication = { success: true };
  await tap('Lock the app', 'switch');
  expect(screen.getByRole('switch')).toBeChecked();
  device.keychain.clear();
  await launch();
  expect(isLocked()).toBe(true);
});

test('onboarding offers the lock', async () => {
  await launch();
  await fill({ 'Household name': 'Our home', 'Your name': 'Partner A' });
  await tap('Lock the app', 'switch');
  await tap('Start planning');
  await settle();
  await launch();
  expect(isLocked()).toBe(true);
});
