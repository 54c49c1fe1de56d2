import { birdsWithRing, ringKey } from '@/lib/birds/ring';
import type { Loft } from '@/lib/loft/loft';
import { sameContent } from '@/lib/loft/stamp';
import { isOfType, type Bird, type StoredRecord } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';
import { inSlices, progressBetween, type OnProgress } from '@/lib/time/slices';

import type { TransferDependencies } from './dependencies';
import { listPhotoPaths, type ImportFile } from './export-format';
import type { Source } from './files';
import { readImportFile } from './read-import-file';
import { rethrowAsRefusal } from './rethrow';

/** How a record in the file relates to the stored record with the same id. */
export const DIFFERENCES = [
  'added',
  'newerInFile',
  'deletedInFile',
  'newerOnDevice',
  'deletedOnDevice',
  'unchanged',
] as const;
type Difference = (typeof DIFFERENCES)[number];

export interface ImportPreview {
  file: ImportFile;
  /** The number of live records in the file, by record type. */
  typeCounts: Map<string, number>;
  differenceCounts: Map<Difference, number>;
  /** The stored records whose content equals the file's. An edit replaces the object, so it drops out. */
  unchangedRecords: Set<StoredRecord>;
  /** The number of birds in the file whose ring belongs to a stored bird that is not in the file. */
  duplicateRingCount: number;
  /** The number of photo files that the file has and this device lacks. */
  newPhotoCount: number;
  /** The number of photos whose file is neither in the file nor on this device. */
  missingPhotoCount: number;
}

export const isNewerThanStored = (loft: Loft, record: StoredRecord): boolean =>
  record.updatedAt > (loft.stored(record.id)?.updatedAt ?? '');

/** Returns `undefined` for a tombstone that deletes nothing. */
function classifyRecord(record: StoredRecord, stored: StoredRecord | undefined): Difference | undefined {
  if (record.deleted && (!stored || stored.deleted)) return undefined;
  if (!stored) return 'added';
  // Most records are identical, and the native comparison is several times faster than `sameContent`.
  if (JSON.stringify(record) === JSON.stringify(stored) || sameContent(record, stored)) return 'unchanged';
  if (record.updatedAt > stored.updatedAt) return record.deleted ? 'deletedInFile' : 'newerInFile';
  return stored.deleted ? 'deletedOnDevice' : 'newerOnDevice';
}

function incrementCount<Key>(counts: Map<Key, number>, key: Key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Returns the other stored birds with this bird's ring, unless the bird already has that ring here. */
function findRingDuplicates(loft: Loft, bird: Bird): readonly Bird[] {
  const stored = loft.get('bird', bird.id);
  return stored && ringKey(stored) === ringKey(bird) ? [] : birdsWithRing(loft, bird);
}

async function compareRecords(loft: Loft, records: readonly StoredRecord[], onProgress: OnProgress) {
  const typeCounts = new Map<string, number>();
  const differenceCounts = new Map<Difference, number>();
  const unchangedRecords = new Set<StoredRecord>();
  const fileBirdIds = new Set<string>();
  const ringDuplicates: Bird[] = [];

  function compareRecord(record: StoredRecord) {
    const stored = loft.stored(record.id);
    const difference = classifyRecord(record, stored);
    if (!record.deleted) incrementCount(typeCounts, record.recordType);
    if (difference) incrementCount(differenceCounts, difference);
    if (stored && difference === 'unchanged') unchangedRecords.add(stored);
    if (!isOfType(record, 'bird')) return;
    fileBirdIds.add(record.id);
    if (!record.deleted && difference !== 'unchanged')
      ringDuplicates.push(...findRingDuplicates(loft, record));
  }

  await inSlices(records, compareRecord, onProgress);
  const duplicateRingCount = ringDuplicates.filter(({ id }) => !fileBirdIds.has(id)).length;
  return { typeCounts, differenceCounts, unchangedRecords, duplicateRingCount };
}

/** Reads `source` and compares it with the loft. Writes nothing. */
export async function previewImport(
  { store, media }: Pick<TransferDependencies, 'store' | 'media'>,
  source: Source,
  wording: Wording,
  onProgress?: OnProgress,
): Promise<ImportPreview> {
  const file = await readImportFile(source, wording, progressBetween(onProgress, 0, 0.75)).catch(
    rethrowAsRefusal('transfer.errors.readFailed'),
  );
  const loft = await store.whenOpen();
  const comparison = await compareRecords(loft, file.records, progressBetween(onProgress, 0.75, 1));

  const storedPaths = new Set(await media?.listIds());
  const absentCount = listPhotoPaths(file.records).filter((path) => !storedPaths.has(path)).length;
  const newPhotoCount = media ? file.photoFiles.filter(({ path }) => !storedPaths.has(path)).length : 0;
  return { file, ...comparison, newPhotoCount, missingPhotoCount: absentCount - newPhotoCount };
}
