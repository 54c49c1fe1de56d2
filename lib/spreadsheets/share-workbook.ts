import type { Wording } from '@/lib/text/wording';
import { dayOf } from '@/lib/time/day';
import type { OnProgress } from '@/lib/time/slices';
import type { TransferDependencies } from '@/lib/transfer/dependencies';
import { fileName } from '@/lib/transfer/files';
import { rethrowAsRefusal } from '@/lib/transfer/rethrow';

/** Opens the share sheet with the loft as a workbook. The file of a damaged store is named incomplete. */
export async function shareWorkbook(
  { store, files, clock }: Pick<TransferDependencies, 'store' | 'files' | 'clock'>,
  wording: Wording,
  onProgress?: OnProgress,
): Promise<{ isIncomplete: boolean }> {
  const { exportWorkbook, XLSX_MIME_TYPE } = await import('./export/export-workbook');
  const loft = await store.whenOpen();
  const isIncomplete = store.state.getState().damage.length > 0;
  const nameParts = [dayOf(clock()), ...(isIncomplete ? [wording.t('transfer.fileNames.incomplete')] : [])];
  await files
    .share(fileName(nameParts, 'xlsx'), XLSX_MIME_TYPE, exportWorkbook(loft, wording, onProgress))
    .catch(rethrowAsRefusal('transfer.errors.shareFailed'));
  return { isIncomplete };
}
