import type { Wording } from '@/lib/text/wording';
import type { OnProgress } from '@/lib/time/slices';

import type { ImportFile } from './export-format';
import type { Source } from './files';
import { readExport } from './read-export';

/** Checks the content, because messengers and cloud drives rename files. */
async function isZipFile(source: Source): Promise<boolean> {
  return String.fromCharCode(...(await source.read(0, 2))) === 'PK';
}

/** Reads a JSON export or a ZIP backup. Rejects with a `Refusal` for the first error. */
export async function readImportFile(
  source: Source,
  wording: Wording,
  onProgress?: OnProgress,
): Promise<ImportFile> {
  if (await isZipFile(source)) {
    const { readBackup } = await import('./backup');
    return readBackup(source, wording, onProgress);
  }
  return { ...(await readExport(source, wording, onProgress)), photoFiles: [] };
}
