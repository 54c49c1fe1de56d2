import { cloudCopies } from '@/lib/loft/ledger';
import type { LoftStore } from '@/lib/loft/store';
import type { StoredRecord } from '@/lib/records';
import { inSlices } from '@/lib/time/slices';

export const isUnsent = (store: LoftStore, record: StoredRecord): boolean =>
  store.ledger(cloudCopies).get(record.id)?.updatedAt !== record.updatedAt;

/** An in-memory index of the unsent records. It is derived from `cloudCopies` and needs no storage. */
export function createOutbox(store: LoftStore, onCountChange: (unsentCount: number) => void) {
  const unsentIds = new Set<string>();

  function indexRecord(id: string) {
    const record = store.state.getState().loft.stored(id);
    if (record && isUnsent(store, record)) unsentIds.add(id);
    else unsentIds.delete(id);
  }

  return {
    listIds: () => [...unsentIds],
    has: (id: string) => unsentIds.has(id),
    /** Call it after these records or their `cloudCopies` entries have changed. */
    reindexRecords(ids: readonly string[]) {
      ids.forEach(indexRecord);
      onCountChange(unsentIds.size);
    },
    async rebuildIndex() {
      await inSlices(store.state.getState().loft.everything(), ({ id }) => indexRecord(id));
      onCountChange(unsentIds.size);
    },
    moveToEnd(id: string) {
      if (unsentIds.delete(id)) unsentIds.add(id);
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
