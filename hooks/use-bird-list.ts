import { useFocusEffect } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';

import { useApp } from '@/context/app-context';
import { createBirdList, type BirdFilter } from '@/lib/birds/bird-list';

import { useToday } from './use-today';

/** The same array for as long as the rows stay the same, so that an edit renders its row alone. */
export function useBirdList(filter: BirdFilter): string[] {
  const { store } = useApp();
  const today = useToday();
  const list = useMemo(() => createBirdList(store.state, filter, today), [store, filter, today]);
  useFocusEffect(list.refresh);
  return useSyncExternalStore(list.subscribe, list.ids);
}
