import { limitAsync, noop } from 'es-toolkit';

import { breathe, type OnProgress } from '@/lib/time/slices';
import type { PhotoFile } from '@/lib/transfer/export-format';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

import type { MediaStore } from './media';

/** Keeps the cleanup from removing a file whose record an import is about to bring back. */
export const lockPhotoFiles = limitAsync(<Result>(task: () => Promise<Result>) => task(), 1);

/** Ignores failures, since the cleanup later finds any file without a record. */
export async function discardPhotoFiles(media: MediaStore, paths: readonly string[]): Promise<void> {
  for (const path of paths) await media.remove(path).catch(noop);
}

/**
 * Stores the `photoFiles` that this device lacks, one at a time, and then runs `saveRecords`. Removes them
 * again if anything rejects or `saveRecords` resolves to `undefined`. No existing file is overwritten.
 */
export function runWithPhotoFiles<Result>(
  media: MediaStore | undefined,
  photoFiles: readonly PhotoFile[],
  saveRecords: () => Promise<Result>,
  onProgress: OnProgress,
): Promise<Result> {
  if (!media) return saveRecords();
  return lockPhotoFiles(async () => {
    const storedPaths = new Set(await media.listIds());
    const newFiles = photoFiles.filter(({ path }) => !storedPaths.has(path));
    const writtenPaths: string[] = [];
    let result: Result | undefined;
    try {
      for (const { path, readBytes } of newFiles) {
        const bytes = await readBytes().catch(rethrowAsRefusal('transfer.errors.readFailed'));
        await media.writeBytes(path, bytes).catch(rethrowAsRefusal('transfer.errors.photoWriteFailed'));
        writtenPaths.push(path);
        onProgress(writtenPaths.length / newFiles.length);
        await breathe();
      }
      result = await saveRecords();
      return result;
    } finally {
      if (result === undefined) await discardPhotoFiles(media, writtenPaths);
    }
  });
}
