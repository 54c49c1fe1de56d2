import { NavigationContext } from '@react-navigation/native';
import { use, useMemo, useSyncExternalStore, type ContextType } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/context/app-context';
import type { Loft } from '@/lib/loft/loft';
import type { LoftState, LoftStore } from '@/lib/loft/store';
import type { RecordType } from '@/lib/records';

function whileInFront({ state }: LoftStore, screen: ContextType<typeof NavigationContext>) {
  let { loft } = state.getState();
  return {
    read: () => loft,
    subscribe(notify: () => void) {
      const catchUp = () => {
        if (screen && !screen.isFocused()) return;
        ({ loft } = state.getState());
        notify();
      };
      const stops = [state.subscribe(catchUp), screen?.addListener('focus', catchUp)];
      catchUp();
      return () => stops.forEach((stop) => stop?.());
    },
  };
}

/** The loft, anew after each change. A screen that is not in front does no work and catches up on return. */
export function useLoft(): Loft {
  const { store } = useApp();
  const screen = use(NavigationContext);
  const source = useMemo(() => whileInFront(store, screen), [store, screen]);
  return useSyncExternalStore(source.subscribe, source.read);
}

/** For rows of long lists: `select` runs after every change, and a shallowly equal result renders nothing. */
export const useLoftValue = <Value>(select: (loft: Loft) => Value): Value =>
  useLoftState(useShallow(({ loft }) => select(loft)));

export const useRecord = <Type extends RecordType>(type: Type, id: string | undefined) =>
  useLoftState(({ loft }) => loft.get(type, id));

export const useLoftState = <Value>(select: (state: LoftState) => Value): Value =>
  useStore(useApp().store.state, select);
