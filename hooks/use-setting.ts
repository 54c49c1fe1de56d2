import { useSyncExternalStore } from 'react';

import { useApp } from '@/context/app-context';
import type { Setting } from '@/lib/storage/device-store';

export function useSetting<Value>(setting: Setting<Value>): Value {
  const { device } = useApp();
  return useSyncExternalStore(device.subscribe, () => device.get(setting));
}
