import Constants from 'expo-constants';

import { AccessSettings } from '@/components/access/access-settings';
import { LegalLinks } from '@/components/access/legal';
import { BreederSettings } from '@/components/settings/breeder-settings';
import { BreedingSettings } from '@/components/settings/breeding-settings';
import { DisplaySettings } from '@/components/settings/display-settings';
import { SheetSettings } from '@/components/spreadsheets/sheet-settings';
import { SyncSettings } from '@/components/sync/sync-settings';
import { TransferSettings } from '@/components/transfer/transfer-settings';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';

export function SettingsScreen() {
  const { t } = useWording();
  return (
    <ScrollScreen title={t('settings.title')}>
      <DisplaySettings />
      <BreederSettings />
      <BreedingSettings />
      <SyncSettings />
      <TransferSettings />
      <SheetSettings />
      <AccessSettings />
      <LegalLinks />
      <Text variant="muted" className="text-center">
        Pedigeon {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}
