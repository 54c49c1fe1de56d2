import { varietyOptions } from '@/components/birds/variety-field';
import { ColourSwatch, PhenotypeSwatch } from '@/components/birds/wing-swatch';
import { Button } from '@/components/ui/button';
import { pickOption } from '@/components/ui/option-sheet';
import { openSheet, showSheet } from '@/components/ui/sheet-stack';
import { useLoft } from '@/hooks/use-loft';
import { useWording } from '@/hooks/use-wording';
import { colourName } from '@/lib/catalogue';
import { hasPhase, KNOWN_SEXES, type KnownSex } from '@/lib/genetics/genotype';
import { createParentGenes } from '@/lib/genetics/inheritance';
import { formatColour, formatHiddenGene } from '@/lib/genetics/labels';
import { formatGenotype } from '@/lib/genetics/notation';
import {
  getWildType,
  listCarrierOptions,
  resolveParent,
  type ParentInput,
} from '@/lib/genetics/parent-input';
import { expressGenotype } from '@/lib/genetics/phenotype';

import { CarrierSheet } from './carrier-sheet';
import { ParentCard, ParentColumns } from './parent-card';
import { ParentGenesSheet } from './parent-genes-sheet';
import { NoPrediction, PredictionView } from './prediction-view';
import { UnpredictableColour } from './unpredictable-notice';

const SWATCH_SIZE = 52;

interface ParentProps {
  sex: KnownSex;
  parent: ParentInput;
  onChange(parent: ParentInput): void;
}

function ColourParent({ sex, parent: { colourId, genotype }, onChange }: ParentProps) {
  const wording = useWording();
  const { t, language } = wording;
  const loft = useLoft();
  const phenotype = genotype && expressGenotype(genotype);
  const carried = genotype ? listCarrierOptions(genotype, sex).filter(({ isSelected }) => isSelected) : [];
  const summary =
    carried.map((gene) => formatHiddenGene(gene, wording)).join(', ') || t('genetics.nothingHidden');

  async function chooseColour() {
    const options = varietyOptions(loft, 'colourVariety', language);
    const picked = await pickOption({ title: t(`genetics.parent.${sex}`), options, value: colourId });
    if (picked) onChange({ colourId: picked.value });
  }

  return (
    <>
      <ParentCard
        sex={sex}
        swatch={
          phenotype ? (
            <PhenotypeSwatch phenotype={phenotype} size={SWATCH_SIZE} />
          ) : (
            <ColourSwatch colourId={colourId} size={SWATCH_SIZE} />
          )
        }
        title={
          colourName(loft, colourId, language) ??
          (phenotype ? formatColour(phenotype, wording) : t('genetics.chooseColour'))
        }
        detail={genotype && summary}
        onPress={chooseColour}
      />
      <Button
        variant="secondary"
        label={t('genetics.carriers.button')}
        spoken={t(`genetics.carriers.title.${sex}`)}
        disabled={!genotype}
        onPress={() =>
          genotype &&
          showSheet(
            <CarrierSheet
              sex={sex}
              initialGenotype={genotype}
              onChange={(next) => onChange({ colourId, genotype: next })}
            />,
          )
        }
      />
    </>
  );
}

function GeneParent({ sex, parent: { genotype = getWildType(sex), isPhaseKnown }, onChange }: ParentProps) {
  const phenotype = expressGenotype(genotype);
  async function editGenes() {
    const edited = await openSheet<ParentInput>((close) => (
      <ParentGenesSheet
        sex={sex}
        initialGenotype={genotype}
        isPhaseInitiallyKnown={isPhaseKnown ?? !hasPhase(genotype)}
        onDone={close}
      />
    ));
    if (edited) onChange(edited);
  }
  return (
    <ParentCard
      sex={sex}
      swatch={<PhenotypeSwatch phenotype={phenotype} size={SWATCH_SIZE} />}
      title={formatColour(phenotype, useWording())}
      detail={formatGenotype(genotype)}
      onPress={editGenes}
    />
  );
}

interface GenotypeCalculatorProps {
  mode: 'colour' | 'gene';
  inputs: Record<KnownSex, ParentInput>;
  onChange(sex: KnownSex, parent: ParentInput): void;
}

/** Both modes edit the same two genotypes, so a pair of colours can be refined gene by gene. */
export function GenotypeCalculator({ mode, inputs, onChange }: GenotypeCalculatorProps) {
  const loft = useLoft();
  const parents = {
    cock: resolveParent(loft, inputs.cock, 'cock'),
    hen: resolveParent(loft, inputs.hen, 'hen'),
  };
  const [sire, dam] = KNOWN_SEXES.map((sex) => {
    const genotype = parents[sex].genotype ?? (mode === 'gene' ? getWildType(sex) : undefined);
    return genotype && createParentGenes(genotype, sex, parents[sex].isPhaseKnown ?? false);
  });
  const notices = KNOWN_SEXES.flatMap((sex) => {
    const { colourId, genotype } = parents[sex];
    if (genotype || !colourId) return [];
    return (
      <UnpredictableColour
        key={sex}
        colourId={colourId}
        onResolve={(resolvedId) => onChange(sex, { colourId: resolvedId })}
      />
    );
  });
  const Parent = mode === 'gene' ? GeneParent : ColourParent;
  const fallback = notices.length ? notices : <NoPrediction />;
  return (
    <>
      <ParentColumns
        renderParent={(sex) => (
          <Parent sex={sex} parent={parents[sex]} onChange={(parent) => onChange(sex, parent)} />
        )}
      />
      {sire && dam ? <PredictionView sire={sire} dam={dam} /> : fallback}
    </>
  );
}
