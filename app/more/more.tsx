import Dna from 'lucide-react-native/icons/dna';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Wrench from 'lucide-react-native/icons/wrench';

import { SettleNotice } from '@/components/sync/settle-notice';
import { Row, RowGroup } from '@/components/ui/rows';
import { ScrollScreen } from '@/components/ui/screen';
import { useApp } from '@/context/app-context';
import { useGo } from '@/hooks/use-go';
import { useWording } from '@/hooks/use-wording';

export function MoreScreen() {
  const { t } = useWording();
  const { extraScreen } = useApp();
  const go = useGo();
  return (
    <ScrollScreen title={t('tabs.more')}>
      <SettleNotice />
      <RowGroup>
        <Row icon={Star} label={t('birds.top.title')} onPress={() => go('TopBirds')} />
        <Row icon={Dna} label={t('genetics.title')} onPress={() => go('Genetics', {})} />
      </RowGroup>
      <RowGroup>
        <Row icon={Settings} label={t('settings.title')} onPress={() => go('Settings')} />
        {extraScreen && <Row icon={Wrench} label={extraScreen.title} onPress={() => go('Extra')} />}
      </RowGroup>
    </ScrollScreen>
  );
}

export function ExtraScreen() {
  const { extraScreen } = useApp();
  return extraScreen && <extraScreen.Screen />;
}
