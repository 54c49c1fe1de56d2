import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { dayOf, type Day } from '@/lib/time/day';

const MINUTE_MS = 60_000;
const today = createStore(() => dayOf(new Date()));

/** Keeps `useToday` right past midnight, until the returned function is called. */
export function watchToday(): () => void {
  const look = () => today.setState(dayOf(new Date()));
  const timer = setInterval(look, MINUTE_MS);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

export const useToday = (): Day => useSyncExternalStore(today.subscribe, today.getState);
