import { isOfType, type StoredRecord } from '@/lib/records';
import { dayOf } from '@/lib/time/day';
import type { OnProgress } from '@/lib/time/slices';

import { BACKGROUND_SLICE_MS, visitBatches, type BatchOptions } from './batches';
import type { TransferDependencies } from './dependencies';
import { listPhotoPaths } from './export-format';
import { rethrowAsRefusal } from './rethrow';
import { listSnapshots, removeSnapshot, writeSnapshot, type SnapshotKind } from './snapshot-files';
import { captureExport, streamExport } from './write-export';

export const DAILY_SNAPSHOT_COUNT = 3;
const IMPORT_SNAPSHOT_COUNT = 2;
/** Keeps the sum of timestamps an exact integer. */
const FINGERPRINT_MODULUS = 2 ** 48;

const isDamaged = ({ store }: TransferDependencies) => store.state.getState().damage.length > 0;

/** Every change adds a record, removes one or raises an `updatedAt`, and so changes the fingerprint. */
async function summarizeRecords(records: readonly StoredRecord[], sliceMs: number | undefined) {
  const photoPaths: string[] = [];
  let birdCount = 0;
  let timestampSum = 0;
  function summarizeBatch(batch: StoredRecord[]) {
    photoPaths.push(...listPhotoPaths(batch));
    for (const record of batch) {
      if (isOfType(record, 'bird') && !record.deleted) birdCount += 1;
      timestampSum = (timestampSum + Date.parse(record.updatedAt)) % FINGERPRINT_MODULUS;
    }
  }
  await visitBatches(records, summarizeBatch, { sliceMs });
  return { photoPaths, birdCount, fingerprint: `${records.length}-${timestampSum.toString(36)}` };
}

async function pruneSnapshots({ files }: TransferDependencies): Promise<void> {
  const snapshots = await listSnapshots(files);
  const expired = [
    ...snapshots.filter(({ kind }) => kind === 'daily').slice(DAILY_SNAPSHOT_COUNT),
    ...snapshots.filter(({ kind }) => kind !== 'daily').slice(IMPORT_SNAPSHOT_COUNT),
  ];
  for (const snapshot of expired) await removeSnapshot(files, snapshot);
}

/** Skips an empty or unchanged loft, so that neither displaces an older snapshot. */
async function createSnapshot(dependencies: TransferDependencies, kind: SnapshotKind, options: BatchOptions) {
  const { store, files, clock } = dependencies;
  const loftExport = await captureExport(store, clock);
  if (!loftExport.records.length) return;
  const { photoPaths, birdCount, fingerprint } = await summarizeRecords(loftExport.records, options.sliceMs);
  const snapshots = await listSnapshots(files);
  if (snapshots.find((snapshot) => snapshot.kind === kind)?.fingerprint === fingerprint) return;

  const sequence = (snapshots[0]?.sequence ?? 0) + 1;
  const metadata = { sequence, kind, createdAt: new Date(loftExport.exportedAt), birdCount, fingerprint };
  await writeSnapshot(files, metadata, streamExport(loftExport, options), photoPaths);
  if (!loftExport.incomplete) await pruneSnapshots(dependencies);
}

/** Does nothing if today has a daily snapshot already or the store is damaged. */
export async function createDailySnapshot(dependencies: TransferDependencies): Promise<void> {
  const { store, files, clock } = dependencies;
  await store.whenOpen();
  if (isDamaged(dependencies)) return;
  const latest = (await listSnapshots(files)).find(({ kind }) => kind === 'daily');
  if (latest && dayOf(latest.createdAt) === dayOf(clock())) return;
  await createSnapshot(dependencies, 'daily', { sliceMs: BACKGROUND_SLICE_MS });
}

export function createImportSnapshot(
  dependencies: TransferDependencies,
  onProgress?: OnProgress,
): Promise<void> {
  const kind = isDamaged(dependencies) ? 'incomplete' : 'import';
  return createSnapshot(dependencies, kind, { onProgress }).catch(
    rethrowAsRefusal('transfer.errors.snapshotFailed'),
  );
}
