import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/context/app-context';

export const useEntitlement = () => useStore(useApp().access.state);

/** Checks Full Access at start and on each return to the foreground. */
export function useAccessChecks() {
  const { access } = useApp();
  useEffect(() => {
    void access.recheck();
    const watch = AppState.addEventListener('change', (state) => {
      void (state === 'active' ? access.recheck() : access.noteTime());
    });
    return () => watch.remove();
  }, [access]);
}
