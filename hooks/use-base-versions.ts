import { useEffect, useState } from 'react';

import { useApp } from '@/context/app-context';
import type { StoredRecord } from '@/lib/records';

/** Collects the previous version of each record that changes after mounting, or after `clear()`. */
export function useBaseVersions(): Map<string, StoredRecord> {
  const { store } = useApp();
  const [baseVersions] = useState(() => new Map<string, StoredRecord>());
  useEffect(
    () =>
      store.state.subscribe(({ revisions }) => {
        for (const { before } of revisions) {
          if (before && !baseVersions.has(before.id)) baseVersions.set(before.id, before);
        }
      }),
    [store, baseVersions],
  );
  return baseVersions;
}
