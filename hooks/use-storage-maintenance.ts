import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApp } from '@/context/app-context';
import { startStorageMaintenance } from '@/lib/transfer/maintenance';

/** Keeps the daily snapshot current and removes unused photo files. */
export function useStorageMaintenance() {
  const app = useApp();
  useEffect(() => {
    const { scheduleSnapshot, stopMaintenance } = startStorageMaintenance(app);
    // A phone keeps the app in memory for days, so a new day often begins without a start.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduleSnapshot();
    });
    return () => {
      subscription.remove();
      stopMaintenance();
    };
  }, [app]);
}
