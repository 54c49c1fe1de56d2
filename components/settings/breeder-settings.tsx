import IdCard from 'lucide-react-native/icons/id-card';

import { useEdit } from '@/components/editing/use-edit';
import { BreederForm } from '@/components/reports/breeder-form';
import { usePaper } from '@/components/reports/use-paper';
import { Row, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { breederOf } from '@/lib/loft/owner';
import { PAPERS, paperSetting } from '@/lib/reports/paper';

/** The breeder's details and the paper size, in Settings and on the Print screen. */
export function BreederSettings() {
  const { t } = useWording();
  const { openForm, setSetting } = useEdit();
  const breeder = breederOf(useLoft());
  return (
    <>
      <Section title={t('reports.breeder.title')}>
        <RowGroup>
          <Row
            icon={IdCard}
            label={breeder.name || t('reports.breeder.add')}
            detail={dotted(breeder.address, breeder.club) || t('reports.breeder.hint')}
            onPress={() => openForm(<BreederForm breeder={breeder} />)}
          />
        </RowGroup>
      </Section>
      <Section title={t('reports.paper')}>
        <Segmented
          label={t('reports.paper')}
          options={PAPERS.map((paper) => ({ value: paper, label: t(`reports.papers.${paper}`) }))}
          value={usePaper()}
          onChange={(paper) => setSetting(paperSetting, paper)}
        />
      </Section>
    </>
  );
}
