import { screen } from 'expo-router/testing-library';
import * as billing from '@/platform/billing';
import { fill, install, launch, ownLifetime, see, settle, tap } from './support/app';
import { device } from './support/device';

const READ_ONLY = 'Read-only: this plan is over the free limits.';

function storeAnswers(answer: () => Promise<never>) {
  jest
    .spyOn(billing, 'connectBilling')
    .mockReturnValue({ getEntitlement: answer, purchaseLifetime: answer, restore: answer });
}

afterEach(() => jest.mocked(billing.connectBilling).mockRestore?.());

test('the test store lifts the account limit at no charge, for good', async () => {
  await install();
  await launch('/accounts');
  await tap('Add account');
  await see('Test store: no charge');
  await tap('Unlock for life');
  await see('The lifetime limits are unlocked.');
  await launch('/accounts');
  await tap('Add account');
  await fill({ Name: 'Fourth' });
  await tap('Save');
  expect(await see('Fourth')).toBeVisible();
});

test('an unavailable store says so for a purchase and for a restore', async () => {
  process.env.EXPO_PUBLIC_STORE = 'unavailable';
  await install('six-months');
  await launch('/settings');
  await tap(/^Restore purchase/);
  await see('Store unavailable, try again later.');
  await launch();
  await tap('Upgrade');
  await tap('Unlock for life');
  await see('Store unavailable, try again later.');
  expect(device.keychain.has('entitlement')).toBe(false);
});

test('a purchase that the store knows of ends read-only on launch', async () => {
  await install('six-months');
  await launch();
  expect(await see(READ_ONLY)).toBeVisible();
  process.env.EXPO_PUBLIC_STORE = 'owned';
  await launch();
  expect(screen.queryByText(READ_ONLY)).toBeNull();
});

test.each([
  ['refuses', () => Promise.reject(new Error('refused'))],
  ['never answers', () => new Promise<never>(() => undefined)],
])('launch does not wait, and the cached purchase stands, when the store %s', async (_, answer) => {
  storeAnswers(answer);
  await install('six-months');
  ownLifetime();
  await launch('/settings');
  expect(screen.getByText('Lifetime unlock')).toBeVisible();
  await tap(/^Restore purchase/);
  await see('Store unavailable, try again later.');
  await settle(10_000);
  expect(screen.getByText('Lifetime unlock')).toBeVisible();
});
