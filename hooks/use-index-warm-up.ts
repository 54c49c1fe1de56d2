import { useEffect } from 'react';

import { useApp } from '@/context/app-context';
import { buildIndexes } from '@/lib/loft/lookup';

/** Builds the indexes after start-up, so that the first use of a screen does not have to. */
export function useIndexWarmUp() {
  const { store } = useApp();
  useEffect(() => void store.whenOpen().then(buildIndexes), [store]);
}
