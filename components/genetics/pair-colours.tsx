import { sortBy, uniqBy } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { PhenotypeSwatch } from '@/components/birds/wing-swatch';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { hasPredictableGenes, inferGenes } from '@/lib/genetics/bird-genes';
import { KNOWN_SEXES } from '@/lib/genetics/genotype';
import { predictPair } from '@/lib/genetics/pair-colours';
import { findRisks, isHarmfulPairing } from '@/lib/genetics/risks';
import type { Bird } from '@/lib/records';

import { CompactColourList } from './colour-list';
import { RiskBanners } from './risk-banners';

const MAX_SWATCHES = 4;

interface PairProps {
  cock: Bird;
  hen: Bird;
}

/** The warnings and the likeliest colours of a pair. */
export function PairColours({ cock, hen }: PairProps) {
  const { t } = useWording();
  const loft = useLoft();
  const prediction = predictPair(loft, cock, hen);
  const ring = (hasPredictableGenes(loft, cock) ? hen : cock).ringNumber;
  return (
    <View className="gap-3">
      <RiskBanners risks={findRisks(inferGenes(loft, cock), inferGenes(loft, hen))} />
      {prediction ? (
        KNOWN_SEXES.map((sex) => <CompactColourList key={sex} sex={sex} colours={prediction[sex]} />)
      ) : (
        <Text variant="muted">{t('genetics.unpredictable.pair', { ring })}</Text>
      )}
      {prediction?.sexing === 'all' && <Banner tint="good" text={t('genetics.results.sexing.all')} />}
    </View>
  );
}

/** One line of wings for the likeliest colours of a pair, with a badge if the pairing is harmful. */
export function PairSwatches({ cock, hen }: PairProps) {
  const { t, language } = useWording();
  const loft = useLoft();
  const prediction = predictPair(loft, cock, hen, MAX_SWATCHES);
  const rows = sortBy(
    KNOWN_SEXES.flatMap((sex) => prediction?.[sex].rows ?? []),
    [({ probability }) => -probability],
  );
  const colours = uniqBy(rows, ({ name }) => name.en).slice(0, MAX_SWATCHES);
  const names = colours.map(({ name }) => name[language]).join(', ');
  return (
    <View className="shrink flex-row flex-wrap items-center gap-2">
      {colours.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={`${t('genetics.results.expected')}: ${names}`}
          className="flex-row gap-0.5"
        >
          {colours.map(({ name, phenotype }) => (
            <PhenotypeSwatch key={name.en} phenotype={phenotype} size={26} />
          ))}
        </View>
      )}
      {isHarmfulPairing(inferGenes(loft, cock), inferGenes(loft, hen)) && (
        <Badge tint="danger" icon={TriangleAlert} label={t('genetics.results.harmful')} />
      )}
    </View>
  );
}
