import { cloudCopies } from '@/lib/loft/ledger';
import type { Loft } from '@/lib/loft/loft';
import { sameContent } from '@/lib/loft/stamp';
import type { LoftStore } from '@/lib/loft/store';
import type { StoredRecord } from '@/lib/records';
import type { RowWrite } from '@/lib/storage/shard-store';

import type { CloudDocument } from './cloud';
import { detectConflict } from './conflicts';
import { fitsInStorage, parseDocument } from './documents';
import { conflictLedger, getCheckpoint, unreadableLedger } from './ledgers';

const isSameVersion = (a: StoredRecord, b: StoredRecord) =>
  a.updatedAt === b.updatedAt && a.createdAt === b.createdAt && sameContent(a, b);

/**
 * Computes what to save for documents that the cloud holds. The highest `updatedAt` wins, and a tie
 * goes to the cloud's version. Call it inside `store.receive`.
 */
export function mergeDocuments(store: LoftStore, loft: Loft, documents: readonly CloudDocument[]) {
  const records: StoredRecord[] = [];
  const ledgers: RowWrite[] = [];
  const copies = store.ledger(cloudCopies);
  const unreadableDocuments = store.ledger(unreadableLedger);
  const ownWriteIds = new Set<unknown>(getCheckpoint(store).recentWriteIds);

  for (const document of documents) {
    const { id, data } = document;
    const remote = parseDocument(document);
    if (!remote) {
      ledgers.push(unreadableLedger.put({ id, data: fitsInStorage(document) ? data : {} }));
      continue;
    }
    if (unreadableDocuments.has(id)) ledgers.push(unreadableLedger.drop(id));

    const local = loft.stored(id);
    if (!local || (remote.updatedAt >= local.updatedAt && !isSameVersion(local, remote)))
      records.push(remote);

    const copy = copies.get(id);
    if (copy?.updatedAt === remote.updatedAt) continue;
    const isOwnWrite = ownWriteIds.has(data.writeId);
    const sentFirst = isOwnWrite && (data.baseUpdatedAt === null || copy?.sentFirst);
    ledgers.push(cloudCopies.put({ id, updatedAt: remote.updatedAt, ...(sentFirst && { sentFirst }) }));

    const hasUnsentEdit = local && local.updatedAt > (copy?.updatedAt ?? '');
    const conflict = hasUnsentEdit && !isOwnWrite && detectConflict(local, remote);
    if (conflict) ledgers.push(conflictLedger.put(conflict));
  }
  return { records, ledgers };
}
