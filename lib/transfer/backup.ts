import { Zip, ZipPassThrough } from 'fflate';

import { isPhotoPath, type MediaStore } from '@/lib/photos/media';
import { Refusal } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';
import { breathe, progressBetween, type OnProgress } from '@/lib/time/slices';

import {
  BACKUP_EXPORT_NAME,
  listPhotoPaths,
  type ImportFile,
  type LoftExport,
  type PhotoFile,
} from './export-format';
import type { Content, Source } from './files';
import { BYTES_PER_GIGABYTE, BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES, MAX_PHOTO_BYTES } from './limits';
import { readExportStream } from './read-export';
import { collectBytes } from './streams';
import { streamExport } from './write-export';
import { listZipEntries } from './zip-directory';
import { streamZipEntry } from './zip-entry';

/** Weights the progress: one photo has about as many bytes as this number of records. */
const RECORDS_PER_PHOTO = 1000;

/**
 * Streams a ZIP with the export and the photo files that this device has, one photo at a time. Entries are
 * stored uncompressed: JPEG data does not shrink, and deflate is slow without a JIT.
 */
export const streamBackup =
  (loftExport: LoftExport, media: MediaStore | undefined, onProgress?: OnProgress): Content =>
  async (write) => {
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      write(chunk);
    });

    async function addEntry(path: string, content: Content) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      await content((chunk) => entry.push(chunk));
      entry.push(new Uint8Array(), true);
    }

    const photoPaths = listPhotoPaths(loftExport.records).filter(isPhotoPath);
    const recordCount = loftExport.records.length;
    const exportShare = photoPaths.length
      ? recordCount / (recordCount + photoPaths.length * RECORDS_PER_PHOTO)
      : 1;
    const onPhotoProgress = progressBetween(onProgress, exportShare, 1);

    await addEntry(
      BACKUP_EXPORT_NAME,
      streamExport(loftExport, { onProgress: progressBetween(onProgress, 0, exportShare) }),
    );
    for (const [index, path] of photoPaths.entries()) {
      const bytes = await media?.readBytes(path);
      if (bytes) await addEntry(path, async (writeEntry) => writeEntry(bytes));
      onPhotoProgress((index + 1) / photoPaths.length);
      await breathe();
    }
    zip.end();
  };

/** Reads and validates the export in a backup. Its photos are read only on request. */
export async function readBackup(
  archive: Source,
  wording: Wording,
  onProgress?: OnProgress,
): Promise<ImportFile> {
  if (archive.size > MAX_BACKUP_BYTES)
    throw new Refusal('transfer.errors.backupTooLarge', { limit: MAX_BACKUP_BYTES / BYTES_PER_GIGABYTE });
  const entries = await listZipEntries(archive);
  // A backup that was extracted and zipped again has its files inside a directory.
  const exportEntry = entries.find(({ path }) => path.split('/').pop() === BACKUP_EXPORT_NAME);
  if (!exportEntry) throw new Refusal('transfer.errors.foreignFile');
  const rootPath = exportEntry.path.slice(0, -BACKUP_EXPORT_NAME.length);

  const loftExport = await readExportStream(
    {
      size: exportEntry.size,
      open: (onReadProgress) => streamZipEntry(archive, exportEntry, onReadProgress),
    },
    wording,
    onProgress,
  );

  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const photoFiles: PhotoFile[] = [];
  for (const path of listPhotoPaths(loftExport.records).filter(isPhotoPath)) {
    const entry = entriesByPath.get(rootPath + path);
    if (!entry) continue;
    if (entry.size > MAX_PHOTO_BYTES)
      throw new Refusal('transfer.errors.photoTooLarge', {
        path,
        limit: MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE,
      });
    photoFiles.push({ path, readBytes: () => collectBytes(streamZipEntry(archive, entry), entry.size) });
  }
  return { ...loftExport, photoFiles };
}
