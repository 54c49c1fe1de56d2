import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Dna from 'lucide-react-native/icons/dna';
import Network from 'lucide-react-native/icons/network';
import Palette from 'lucide-react-native/icons/palette';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Syringe from 'lucide-react-native/icons/syringe';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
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
        <Row icon={Wallet} label={t('finances.title')} onPress={() => go('Finances')} />
        <Row icon={Trophy} label={t('shows.title')} onPress={() => go('Shows')} />
        <Row icon={Syringe} label={t('health.title')} onPress={() => go('Health')} />
        <Row icon={ChartColumn} label={t('figures.title')} onPress={() => go('Figures')} />
        <Row icon={Printer} label={t('reports.title')} onPress={() => go('Print')} />
      </RowGroup>
      <RowGroup>
        <Row icon={Users} label={t('movements.title')} onPress={() => go('Contacts')} />
        <Row icon={Network} label={t('ancestors.title')} onPress={() => go('Ancestors')} />
        <Row icon={Palette} label={t('varieties.title')} onPress={() => go('Varieties')} />
      </RowGroup>
      <RowGroup>
        <Row icon={BookOpen} label={t('guide.title')} onPress={() => go('Guide')} />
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
