import Dna from 'lucide-react-native/icons/dna';
import { useDeferredValue } from 'react';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { KNOWN_SEXES } from '@/lib/genetics/genotype';
import type { ParentGenes } from '@/lib/genetics/inheritance';
import { predictCross } from '@/lib/genetics/prediction';

import { ColourListCard } from './colour-list';
import { RiskBanners } from './risk-banners';

export function NoPrediction() {
  const { t } = useWording();
  return <EmptyState icon={Dna} title={t('genetics.empty.title')} text={t('genetics.empty.text')} />;
}

export function PredictionView({ sire, dam }: { sire: ParentGenes; dam: ParentGenes }) {
  const { t } = useWording();
  // Deferred, so that typing and picking respond first and React renders the rows in slices.
  const prediction = predictCross(useDeferredValue(sire), useDeferredValue(dam));
  const { risks, sexing, isPhaseAveraged, isApproximate } = prediction;
  return (
    <>
      <RiskBanners risks={risks} />
      {sexing !== 'none' && <Banner tint="good" text={t(`genetics.results.sexing.${sexing}`)} />}
      {KNOWN_SEXES.map((sex) => (
        <ColourListCard key={sex} sex={sex} colours={prediction[sex]} hasSexBadges={sexing === 'some'} />
      ))}
      {isPhaseAveraged && <Banner text={t('genetics.results.phaseAveraged')} />}
      {isApproximate && <Banner text={t('genetics.results.approximate')} />}
      <Text variant="muted" className="px-1">
        {t('genetics.results.perEgg')}
      </Text>
    </>
  );
}
