import { showToast } from '@/components/ui/toast';
import type { Wording } from '@/lib/text/wording';
import type { ShareResult } from '@/lib/transfer/share';

export function showShareResult(
  kind: 'export' | 'backup',
  { incomplete, missingPhotoCount }: ShareResult,
  { t }: Wording,
): void {
  if (incomplete) showToast({ text: t('transfer.sharedIncomplete'), alert: true });
  else if (missingPhotoCount)
    showToast({ text: t('transfer.backup.missingPhotos', { count: missingPhotoCount }), alert: true });
  else showToast({ text: t(`transfer.${kind}.done`) });
}
