import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/context/app-context';
import { listProblems, type Problem } from '@/lib/sync/problems';

import { useLoft } from './use-loft';

/** Runs sync while mounted, and catches up on each return to the foreground. */
export function useCloudSync() {
  const { sync } = useApp();
  useEffect(() => {
    const stopSync = sync.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') sync.syncNow();
    });
    return () => {
      subscription.remove();
      stopSync();
    };
  }, [sync]);
}

export const useSyncState = () => useStore(useApp().sync.state);

export function useProblems(): Problem[] {
  const { sync } = useApp();
  const loft = useLoft();
  const report = useStore(sync.integrity);
  const conflicts = useStore(sync.state, (state) => state.conflicts);
  return listProblems(loft, report, conflicts);
}
