import { runWithPhotoFiles } from '@/lib/photos/photo-files';
import { Refusal } from '@/lib/text/message';
import { progressBetween, type OnProgress } from '@/lib/time/slices';

import { selectNewerRecords } from './apply-import';
import type { TransferDependencies } from './dependencies';
import type { ImportFile } from './export-format';

/**
 * Merges `file` into a damaged store and clears the damage report. It needs no Full Access, and no stored
 * record is replaced by an older one. Resolves to the number of live records recovered.
 */
export async function repairStore(
  { store, media }: TransferDependencies,
  file: ImportFile,
  onProgress?: OnProgress,
): Promise<number> {
  if (!store.state.getState().damage.length) throw new Refusal('transfer.errors.notDamaged');

  async function recoverRecords() {
    let recoveredCount = 0;
    await store.receive((loft) => {
      const records = selectNewerRecords(loft, file);
      recoveredCount = records.filter(({ deleted }) => !deleted).length;
      return { records };
    });
    return recoveredCount;
  }

  const recoveredCount = await runWithPhotoFiles(
    media,
    file.photoFiles,
    recoverRecords,
    progressBetween(onProgress, 0, 0.9),
  );
  await store.acceptDamage();
  return recoveredCount;
}
