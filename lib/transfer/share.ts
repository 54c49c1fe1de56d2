import { difference } from 'es-toolkit';

import { moment } from '@/lib/records/fields';
import { defineSetting, type DeviceStore } from '@/lib/storage/device-store';
import type { Wording } from '@/lib/text/wording';
import { dayOf } from '@/lib/time/day';
import type { OnProgress } from '@/lib/time/slices';

import type { TransferDependencies } from './dependencies';
import { listPhotoPaths, type LoftExport } from './export-format';
import { fileName } from './files';
import { rethrowAsRefusal } from './rethrow';
import { captureExport, streamExport } from './write-export';

export const lastBackupSetting = defineSetting('lastBackupAt', moment.optional(), undefined);

export interface ShareResult {
  incomplete: boolean;
  /** The number of photos that a backup lacks because their files are on another device. */
  missingPhotoCount: number;
}

function buildFileName(kind: 'export' | 'backup', { exportedAt, incomplete }: LoftExport, { t }: Wording) {
  const parts = [t(`transfer.fileNames.${kind}`), dayOf(new Date(exportedAt))];
  if (incomplete) parts.push(t('transfer.fileNames.incomplete'));
  return fileName(parts, kind === 'export' ? 'json' : 'zip');
}

export async function shareExport(
  { store, files, clock }: TransferDependencies,
  wording: Wording,
  onProgress?: OnProgress,
): Promise<ShareResult> {
  const loftExport = await captureExport(store, clock);
  await files
    .share(
      buildFileName('export', loftExport, wording),
      'application/json',
      streamExport(loftExport, { onProgress }),
    )
    .catch(rethrowAsRefusal('transfer.errors.shareFailed'));
  return { incomplete: loftExport.incomplete, missingPhotoCount: 0 };
}

export async function shareBackup(
  { store, files, media, clock, device }: TransferDependencies & { device: DeviceStore },
  wording: Wording,
  onProgress?: OnProgress,
): Promise<ShareResult> {
  const { streamBackup } = await import('./backup');
  const loftExport = await captureExport(store, clock);
  const { exportedAt, incomplete, records } = loftExport;
  const missingPaths = difference(listPhotoPaths(records), (await media?.listIds()) ?? []);
  await files
    .share(
      buildFileName('backup', loftExport, wording),
      'application/zip',
      streamBackup(loftExport, media, onProgress),
    )
    .catch(rethrowAsRefusal('transfer.errors.shareFailed'));
  if (!incomplete) await device.set(lastBackupSetting, exportedAt);
  return { incomplete, missingPhotoCount: missingPaths.length };
}
