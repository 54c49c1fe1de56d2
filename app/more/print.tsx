import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bird from 'lucide-react-native/icons/bird';
import Egg from 'lucide-react-native/icons/egg';
import Network from 'lucide-react-native/icons/network';
import Star from 'lucide-react-native/icons/star';
import Syringe from 'lucide-react-native/icons/syringe';
import Trophy from 'lucide-react-native/icons/trophy';

import { pickBird } from '@/components/birds/bird-picker';
import { openReport } from '@/components/reports/report-sheet';
import { BreederSettings } from '@/components/settings/breeder-settings';
import { Row, RowGroup } from '@/components/ui/rows';
import { ScrollScreen } from '@/components/ui/screen';
import { useWording } from '@/hooks/use-wording';
import { REPORT_KINDS, type ReportKind } from '@/lib/reports/request';

const ICONS: Record<ReportKind, LucideIcon> = {
  flock: Bird,
  topBirds: Star,
  offspring: Egg,
  pedigree: Network,
  shows: Trophy,
  vaccinations: Syringe,
  register: ArrowLeftRight,
};

export function PrintScreen() {
  const { t } = useWording();

  async function chooseReport(kind: ReportKind) {
    if (kind !== 'pedigree') return openReport({ kind });
    const emptyText = t('reports.kinds.pedigree.empty');
    const birdId = await pickBird(t('reports.chooseBird'), { where: () => true, emptyText });
    if (birdId) openReport({ kind, birdId });
  }

  return (
    <ScrollScreen title={t('reports.title')}>
      <RowGroup>
        {REPORT_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={ICONS[kind]}
            label={t(`reports.kinds.${kind}.title`)}
            detail={t(`reports.kinds.${kind}.detail`)}
            onPress={() => void chooseReport(kind)}
          />
        ))}
      </RowGroup>
      <BreederSettings />
    </ScrollScreen>
  );
}
