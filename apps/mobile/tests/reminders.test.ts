import { NativeModules } from 'react-native';
import { fill, install, launch, ownLifetime, see, tap } from './support/app';
import { device } from './support/device';

test('without notifee’s native module the review works and nothing is scheduled', async () => {
  delete NativeModules.NotifeeApiModule;
  await install();
  await launch('/upcoming');
  await see('Electricity');
  expect(device.triggers.size).toBe(0);
});

test('each open bill gets one morning reminder with no amount, however often the app starts', async () => {
  await install();
  await launch();
  const first = [...device.triggers];
  await launch();
  expect([...device.triggers]).toEqual(first);
  expect(first[0][1]).toEqual({ title: 'Rent is due tomorrow', timestamp: new Date(2026, 0, 31, 9).getTime() });
});

test('saving a bill asks for permission, and a refusal schedules nothing', async () => {
  device.notificationsAllowed = false;
  await install();
  ownLifetime();
  await launch('/recurring-form');
  expect(device.permissionRequests).toBe(0);
  await fill({ Name: 'Water', Amount: '40' });
  await tap(/^Account:/);
  await tap(/Joint checking/, 'radio');
  await tap('Save');
  expect([device.permissionRequests, device.triggers.size]).toEqual([1, 0]);
});
