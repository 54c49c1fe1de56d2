import { themeSetting } from '@/lib/settings';
import { TestStorage } from '@/test/support/test-storage';

import { openDeviceStore } from './device-store';

test('a setting survives a restart', async () => {
  const storage = new TestStorage();
  await (await openDeviceStore(storage)).set(themeSetting, 'dark');
  expect((await openDeviceStore(storage)).get(themeSetting)).toBe('dark');
});

test('an invalid stored value reads as the default', async () => {
  const device = await openDeviceStore(new TestStorage(new Map([[themeSetting.key, '"purple"']])));
  expect(device.get(themeSetting)).toBe('system');
});

test('a setting that cannot be saved is rolled back', async () => {
  const storage = new TestStorage();
  const device = await openDeviceStore(storage);
  storage.failAfter(0);
  await expect(device.set(themeSetting, 'dark')).rejects.toThrow('storage.saveFailed');
  expect(device.get(themeSetting)).toBe('system');
});
