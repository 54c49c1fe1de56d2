import { Button } from '@/components/ui/button';
import { useWording } from '@/hooks/use-wording';

import { useImport } from './use-import';

/** For the empty Birds list, which is the first screen on a new phone. */
export function RestoreBackupButton() {
  const { t } = useWording();
  const { importFile } = useImport();
  return <Button variant="secondary" label={t('transfer.backup.restore')} onPress={importFile} />;
}
