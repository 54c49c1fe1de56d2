import type { Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import type { CommitOptions } from '@/lib/loft/store';
import { unlessDeleted } from '@/lib/loft/tables';
import type { Saved } from '@/lib/loft/undo';
import { runWithPhotoFiles } from '@/lib/photos/photo-files';
import type { StoredRecord } from '@/lib/records';
import { progressBetween, type OnProgress } from '@/lib/time/slices';

import type { TransferDependencies } from './dependencies';
import type { ImportFile } from './export-format';
import { isNewerThanStored, type ImportPreview } from './import-preview';
import { createImportSnapshot } from './snapshots';

/** `merge`: the newer record wins and keeps its timestamps. `restore`: the file wins, as a new edit. */
export type ImportMode = 'merge' | 'restore';

/** `store.commit`, or a wrapper of it that resolves to `undefined` when nothing was saved. */
type Commit = (action: Action, options: CommitOptions) => Promise<Saved | undefined>;

export const selectNewerRecords = (loft: Loft, file: ImportFile): StoredRecord[] =>
  file.records.filter((record) => isNewerThanStored(loft, record));

function selectDifferingRecords(loft: Loft, { file, unchangedRecords }: ImportPreview): StoredRecord[] {
  return file.records.filter((record) => {
    const stored = loft.stored(record.id);
    return !stored || !unchangedRecords.has(stored);
  });
}

/** Whether importing in `mode` would change a record that the user can see. */
export function hasRecordChanges({ differenceCounts }: ImportPreview, mode: ImportMode): boolean {
  const fileIsNewer = (['added', 'newerInFile', 'deletedInFile'] as const).some((key) =>
    differenceCounts.has(key),
  );
  const deviceIsNewer = differenceCounts.has('newerOnDevice') || differenceCounts.has('deletedOnDevice');
  return fileIsNewer || (mode === 'restore' && deviceIsNewer);
}

/** Leaves out tombstones that deleted nothing. */
export const countVisibleChanges = ({ revisions }: Saved): number =>
  revisions.filter(({ before, after }) => unlessDeleted(before) ?? unlessDeleted(after)).length;

/** Whether any record still is as the import left it. */
export const canUndoImport = (loft: Loft, { revisions }: Saved): boolean =>
  revisions.some(({ after }) => after && loft.stored(after.id) === after);

/**
 * Imports all or nothing: the photo files first, then a snapshot of the loft, then the records in one
 * commit. Records that are not in the file stay in either mode.
 */
export function applyImport(
  dependencies: TransferDependencies,
  preview: ImportPreview,
  { mode, commit, onProgress }: { mode: ImportMode; commit: Commit; onProgress?: OnProgress },
): Promise<Saved | undefined> {
  const photoShare = preview.newPhotoCount ? 0.7 : 0;
  const onRecordProgress = progressBetween(onProgress, photoShare, 1);

  async function commitRecords() {
    if (hasRecordChanges(preview, mode))
      await createImportSnapshot(dependencies, progressBetween(onRecordProgress, 0, 0.2));
    const onCommitProgress = progressBetween(onRecordProgress, 0.2, 1);
    return mode === 'merge'
      ? commit((loft) => selectNewerRecords(loft, preview.file), {
          imported: 'asFiled',
          onProgress: onCommitProgress,
        })
      : commit((loft) => selectDifferingRecords(loft, preview), {
          imported: 'stamped',
          onProgress: onCommitProgress,
        });
  }

  return runWithPhotoFiles(
    dependencies.media,
    preview.file.photoFiles,
    commitRecords,
    progressBetween(onProgress, 0, photoShare),
  );
}
