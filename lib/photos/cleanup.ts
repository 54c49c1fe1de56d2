import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { defineLedger } from '@/lib/loft/ledger';
import type { LoftStore } from '@/lib/loft/store';
import { isOfType, type StoredRecord } from '@/lib/records';
import { moment } from '@/lib/records/fields';
import { conflictLedger } from '@/lib/sync/ledgers';
import { breathe } from '@/lib/time/slices';
import { BACKGROUND_SLICE_MS, visitBatches } from '@/lib/transfer/batches';
import type { TransferDependencies } from '@/lib/transfer/dependencies';
import type { Files } from '@/lib/transfer/files';
import { listSnapshots, readSnapshotPhotoPaths } from '@/lib/transfer/snapshot-files';

import { lockPhotoFiles } from './photo-files';

/** Covers an undo of the deletion, on this device or on a synced one. */
export const DELETED_RETENTION_DAYS = 7;
/** A record can be missing after damage to the store, and return by an import or by sync. */
export const ORPHAN_RETENTION_DAYS = 30;

/** When each file was first found without a live record, by this device's clock. `id` is the file's path. */
const unusedPhotoFiles = defineLedger('unusedPhotoFiles', z.object({ id: z.string(), since: moment }));

async function collectPhotoPaths(records: readonly StoredRecord[]) {
  const livePaths = new Set<string>();
  const deletedPaths = new Set<string>();
  function collectBatch(batch: StoredRecord[]) {
    for (const record of batch)
      if (isOfType(record, 'photo')) (record.deleted ? deletedPaths : livePaths).add(record.localUri);
  }
  await visitBatches(records, collectBatch, { sliceMs: BACKGROUND_SLICE_MS });
  return { livePaths, deletedPaths };
}

function updateLedger(store: LoftStore, unusedPaths: ReadonlySet<string>, now: Date): Promise<void> {
  const entries = store.ledger(unusedPhotoFiles);
  const addedPaths = [...unusedPaths].filter((path) => !entries.has(path));
  const stalePaths = [...entries.keys()].filter((path) => !unusedPaths.has(path));
  return store.receive(() => ({
    ledgers: [
      ...addedPaths.map((id) => unusedPhotoFiles.put({ id, since: now.toISOString() })),
      ...stalePaths.map(unusedPhotoFiles.drop),
    ],
  }));
}

async function excludeSnapshotPhotos(files: Files, paths: string[]): Promise<string[]> {
  const remainingPaths = new Set(paths);
  for (const snapshot of await listSnapshots(files)) {
    const snapshotPaths = await readSnapshotPhotoPaths(snapshot);
    if (!snapshotPaths) return [];
    for (const path of snapshotPaths) remainingPaths.delete(path);
  }
  return [...remainingPaths];
}

/**
 * Removes the photo files that no live record and no snapshot refers to, once their retention has expired.
 * Run it once per start of the app: undo lasts until the app closes, and a deletion made in this run is
 * then not yet expired.
 */
export async function removeUnusedPhotoFiles({ store, files, media, clock }: TransferDependencies) {
  const loft = await store.whenOpen();
  if (!media || store.state.getState().damage.length) return;
  // Settling a conflict can restore a deleted bird with its photos.
  if (store.ledger(conflictLedger).size > 0) return;
  await lockPhotoFiles(async () => {
    const storedPaths = await media.listIds();
    if (!storedPaths.length) return;
    const now = clock();
    const { livePaths, deletedPaths } = await collectPhotoPaths(loft.everything());
    await updateLedger(store, new Set(storedPaths.filter((path) => !livePaths.has(path))), now);

    const expiredPaths = [...store.ledger(unusedPhotoFiles).values()]
      .filter(({ id, since }) => {
        const retentionDays = deletedPaths.has(id) ? DELETED_RETENTION_DAYS : ORPHAN_RETENTION_DAYS;
        return now.getTime() - Date.parse(since) >= retentionDays * millisecondsInDay;
      })
      .map(({ id }) => id);
    if (!expiredPaths.length) return;

    const removablePaths = new Set(await excludeSnapshotPhotos(files, expiredPaths));
    // Sync may have brought a record back since the scan.
    for (const { localUri } of loft.all('photo')) removablePaths.delete(localUri);
    for (const path of removablePaths) {
      await media.remove(path);
      await breathe();
    }
    await store.receive(() => ({ ledgers: [...removablePaths].map(unusedPhotoFiles.drop) }));
  });
}
