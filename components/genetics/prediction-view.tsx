import Dna from 'lucide-react-native/icons/dna';
import { useCallback, useDeferredValue } from 'react';

import { Banner } from '@/components/ui/banner';
import { Busy, EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAsync } from '@/hooks/use-async';
import { useWording } from '@/hooks/use-wording';
import { KNOWN_SEXES } from '@/lib/genetics/genotype';
import type { ParentGenes } from '@/lib/genetics/inheritance';
import { predictCrossInSlices, type Prediction } from '@/lib/genetics/prediction';

import { ColourListCard } from './colour-list';
import { RiskBanners } from './risk-banners';

export function NoPrediction() {
  const { t } = useWording();
  return <EmptyState icon={Dna} title={t('genetics.empty.title')} text={t('genetics.empty.text')} />;
}

function PredictionResult({ prediction }: { prediction: Prediction }) {
  const { t } = useWording();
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

export function PredictionView({ sire, dam }: { sire: ParentGenes; dam: ParentGenes }) {
  const { say } = useWording();
  const { value, failure } = useAsync(useCallback(() => predictCrossInSlices(sire, dam), [sire, dam]));
  // Deferred, so that React renders the rows in slices too.
  const prediction = useDeferredValue(value);
  if (failure) return <Banner tint="danger" text={say(failure)} />;
  return prediction ? <PredictionResult prediction={prediction} /> : <Busy />;
}
