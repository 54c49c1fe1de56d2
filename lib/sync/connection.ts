import type { LoftStore } from '@/lib/loft/store';

import type { CloudDocument, Cursor, RemoteStore } from './cloud';
import { conflictLedger, patchCheckpoint, unreadableLedger } from './ledgers';
import { mergeDocuments } from './merge';
import type { Outbox } from './outbox';
import type { SendRequest } from './scheduler';
import type { SyncState } from './state';

/** The two stores that a download or an upload works on. */
export interface Connection {
  store: LoftStore;
  remote: RemoteStore;
  outbox: Outbox;
  sendRequest: SendRequest;
  setState(patch: Partial<SyncState>): void;
}

/** Merges `documents` into the loft and, in the same atomic write, moves the checkpoint to `cursor`. */
export async function saveDocuments(
  { store, outbox, setState }: Connection,
  documents: readonly CloudDocument[],
  cursor?: Cursor,
): Promise<void> {
  let hasNewConflict = false;
  await store.receive((loft) => {
    const { records, ledgers } = mergeDocuments(store, loft, documents);
    hasNewConflict = ledgers.some(({ table }) => table === conflictLedger.table);
    return { records, ledgers: cursor ? [...ledgers, patchCheckpoint(store, { cursor })] : ledgers };
  });
  outbox.reindexRecords(documents.map(({ id }) => id));
  setState({ unreadableCount: store.ledger(unreadableLedger).size });
  if (hasNewConflict) setState({ conflicts: [...store.ledger(conflictLedger).values()] });
}
