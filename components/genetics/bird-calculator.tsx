import { compact } from 'es-toolkit';

import { pickBird } from '@/components/birds/bird-picker';
import { ColourSwatch } from '@/components/birds/wing-swatch';
import { Text } from '@/components/ui/text';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { dotted } from '@/lib/birds/labels';
import { colourName } from '@/lib/catalogue';
import { hasPredictableGenes, inferGenes } from '@/lib/genetics/bird-genes';
import { listHiddenGenes } from '@/lib/genetics/findings';
import { KNOWN_SEXES, type KnownSex } from '@/lib/genetics/genotype';
import { formatAllele, formatConfidence } from '@/lib/genetics/labels';
import type { Bird } from '@/lib/records';

import { ParentCard, ParentColumns } from './parent-card';
import { NoPrediction, PredictionView } from './prediction-view';
import { UnpredictableBird } from './unpredictable-notice';

interface BirdParentProps {
  sex: KnownSex;
  bird: Bird | undefined;
  onChange(sex: KnownSex, birdId: string): void;
}

function BirdParent({ sex, bird, onChange }: BirdParentProps) {
  const wording = useWording();
  const { t, language } = wording;
  const loft = useLoft();
  const hiddenGenes = (bird ? listHiddenGenes(inferGenes(loft, bird)) : []).map((gene) => {
    const text = formatAllele(gene, wording);
    return gene.level === 'sure' ? text : `${text} (${formatConfidence(gene, wording)})`;
  });

  async function chooseBird() {
    const birdId = await pickBird(t(`genetics.parent.${sex}`), {
      where: (candidate) => candidate.sex === sex && !candidate.ancestorOnly,
      emptyText: t(`genetics.noBirds.${sex}`),
    });
    if (birdId) onChange(sex, birdId);
  }

  return (
    <ParentCard
      sex={sex}
      swatch={<ColourSwatch colourId={bird?.colourId} size={52} />}
      title={bird?.ringNumber ?? t(`genetics.chooseBird.${sex}`)}
      detail={dotted(
        colourName(loft, bird?.colourId, language),
        hiddenGenes.length > 0 && t('genetics.carriesList', { genes: hiddenGenes.join(', ') }),
      )}
      onPress={chooseBird}
    />
  );
}

interface BirdCalculatorProps extends Pick<BirdParentProps, 'onChange'> {
  birdIds: Partial<Record<KnownSex, string>>;
}

export function BirdCalculator({ birdIds, onChange }: BirdCalculatorProps) {
  const { t } = useWording();
  const loft = useLoft();
  const [cock, hen] = KNOWN_SEXES.map((sex) => {
    const bird = loft.get('bird', birdIds[sex]);
    return bird?.sex === sex ? bird : undefined;
  });
  const notices = compact([cock, hen])
    .filter((bird) => !hasPredictableGenes(loft, bird))
    .map((bird) => <UnpredictableBird key={bird.id} bird={bird} />);
  const result =
    cock && hen ? (
      <>
        <PredictionView sire={inferGenes(loft, cock)} dam={inferGenes(loft, hen)} />
        <Text variant="muted" className="px-1">
          {t('genetics.results.fromRecords')}
        </Text>
      </>
    ) : (
      <NoPrediction />
    );
  return (
    <>
      <ParentColumns
        renderParent={(sex) => <BirdParent sex={sex} bird={{ cock, hen }[sex]} onChange={onChange} />}
      />
      {notices.length ? notices : result}
    </>
  );
}
