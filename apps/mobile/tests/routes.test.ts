import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { fill, install, launch, ownLifetime, see, tap, tapTwice } from './support/app';
import { device } from './support/device';

test('a new household adds an account and an expense, and finds them after a restart', async () => {
  await launch();
  await fill({ 'Household name': 'Our home', 'Your name': 'Partner A' });
  await tap('Start planning');
  await tap('Add your first account');
  await fill({ Name: 'Checking', 'Opening balance': '100' });
  await tap('Save');
  await tap('Add transaction');
  await fill({ Amount: '30' });
  await tap('Save');
  await launch();
  expect(screen.getByTestId('net-worth')).toHaveTextContent(/Net worth\$70\.00/);
});

test.each([
  ['/', '$12,484.49'],
  ['/', '10 days left'],
  ['/accounts', '$4,607.55'],
  ['/account?id=card', '$923.06'],
  ['/activity', 'Today'],
  ['/entry?id=t1', 'History'],
  ['/receipt', /Step 1 of 4/],
  ['/plan', '$819.99'],
  ['/plan-edit', /\$1,257\.00 of/],
  ['/category?id=groceries', '$480.30 left'],
  ['/categories', 'Groceries'],
  ['/pay-cycle', 'Jan 30 – Feb 12'],
  ['/goals', 'Autumn trip'],
  ['/goal?id=trip', /\$235\.00/],
  ['/upcoming?view=review', 'Electricity'],
  ['/upcoming?view=calendar', 'January 2026'],
  ['/upcoming?view=items', 'Rent'],
  ['/settings', 'Lock the app'],
  ['/about', /no financial advice/],
  ['/nowhere', 'No such page'],
])('%s shows %s', async (address, text) => {
  await install();
  await launch(address);
  expect(await see(text)).toBeVisible();
});

test.each(['Add transaction', 'Settings'])('a double tap on %s opens one screen', async (button) => {
  await install();
  await launch();
  await tapTwice(button);
  expect(screen).not.toHavePathname('/');
  await tap('Back');
  expect(screen).toHavePathname('/');
});

test('the system’s Back goes to a receipt’s previous step, and asks before leaving the first', async () => {
  await install();
  await launch('/activity');
  await tap('Enter receipt');
  await fill({ Merchant: 'Shop' });
  await tap('Next');
  await see(/Step 2 of 4/);
  await act(async () => router.back());
  expect(await screen.findByLabelText('Merchant')).toHaveDisplayValue('Shop');
  await act(async () => router.back());
  expect(await see('Keep editing')).toBeVisible();
});

test('text follows the system’s size as it changes, up to twice the usual', async () => {
  const window = Dimensions.get('window');
  await install();
  await launch('/categories');
  for (const [fontScale, fontSize] of [
    [1, 16],
    [1.5, 24],
    [3.5, 32],
  ]) {
    await act(async () => Dimensions.set({ window: { ...window, fontScale } }));
    expect(await see('Groceries')).toHaveStyle({ fontSize });
  }
  await act(async () => Dimensions.set({ window }));
});

test('a failed write shows a toast and leaves the form filled, and saving again works', async () => {
  await install();
  await launch('/entry-form');
  await fill({ Amount: '30', Payee: 'Grocer' });
  device.failing = /^COMMIT/;
  await tap('Save');
  await see(/nothing was changed.*disk is full/);
  expect(screen.getByLabelText('Payee')).toHaveDisplayValue('Grocer');
  device.failing = null;
  await tap('Save');
  expect(screen.getByTestId('net-worth')).toHaveTextContent(/\$12,454\.49/);
});

test('a database from a newer version is named as such and left as it is', async () => {
  await install();
  await device.database!.exec('PRAGMA user_version = 99');
  const before = device.database!.sqlite.export();
  await launch();
  await see('Your plan was saved by a newer version of this app.');
  expect(Buffer.compare(device.database!.sqlite.export(), before)).toBe(0);
});

test('a database that can’t be read says so, and opens on a later try', async () => {
  await install();
  ownLifetime();
  device.failing = /./;
  await launch();
  await see('Your plan can’t be opened');
  device.failing = null;
  await tap('Try again');
  expect(await see('$12,484.49')).toBeVisible();
});
