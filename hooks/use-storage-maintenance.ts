import { useEffect } from 'react';

import { useApp } from '@/context/app-context';
import { startStorageMaintenance } from '@/lib/transfer/maintenance';

/** Keeps the daily snapshot current and removes unused photo files. */
export function useStorageMaintenance() {
  const app = useApp();
  useEffect(() => startStorageMaintenance(app), [app]);
}
