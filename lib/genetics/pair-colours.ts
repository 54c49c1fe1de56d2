import { varietyOf } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';

import { hasPredictableGenes, inferGenes } from './bird-genes';
import { createCross, getColourProbability } from './cross';
import { isPredictable } from './genotype';
import { LOCI } from './loci';
import { expressAlleles, expressColour, isMutant, type Phenotype } from './phenotype';
import { predictCross, type Prediction } from './prediction';

export interface ColourChance {
  /** The share of the surviving sons, from 0 to 1. */
  cock: number;
  hen: number;
  overall: number;
}

/** Undefined for a colour whose genes are not known. */
export function findColourPhenotype(loft: Loft, colourId: string | undefined): Phenotype | undefined {
  const genotype = varietyOf(loft, 'colourVariety', colourId)?.genotype;
  return isPredictable(genotype) ? expressColour(genotype) : undefined;
}

const isPredictablePair = (loft: Loft, cock: Bird, hen: Bird) =>
  cock.sex === 'cock' &&
  hen.sex === 'hen' &&
  hasPredictableGenes(loft, cock) &&
  hasPredictableGenes(loft, hen);

/** Undefined if the genes of either bird are not known. */
export function predictPair(loft: Loft, cock: Bird, hen: Bird, limit?: number): Prediction | undefined {
  if (!isPredictablePair(loft, cock, hen)) return undefined;
  return predictCross(inferGenes(loft, cock), inferGenes(loft, hen), limit);
}

/** Undefined if the genes of the colour or of either bird are not known. */
export function getColourChance(
  loft: Loft,
  cock: Bird,
  hen: Bird,
  colourId: string,
): ColourChance | undefined {
  const phenotype = findColourPhenotype(loft, colourId);
  if (!phenotype || !isPredictablePair(loft, cock, hen)) return undefined;
  const sire = inferGenes(loft, cock);
  const dam = inferGenes(loft, hen);
  const sons = getColourProbability(createCross(sire, dam, 'cock'), phenotype);
  const daughters = getColourProbability(createCross(sire, dam, 'hen'), phenotype);
  return { cock: sons, hen: daughters, overall: (sons + daughters) / 2 };
}

/** A prefilter for `getColourChance`: false only if `bird` cannot give the colour with any mate. */
export function canContribute(loft: Loft, bird: Bird, colourId: string): boolean {
  const phenotype = findColourPhenotype(loft, colourId);
  if (!phenotype || !hasPredictableGenes(loft, bird)) return false;
  // A hen's Z alleles do not limit the colour of her daughters.
  const loci = LOCI.filter(
    ({ id, isSexLinked }) => isMutant(phenotype[id]) && !(isSexLinked && bird.sex === 'hen'),
  );
  return loci.every((locus) => {
    const ownAlleles = inferGenes(loft, bird)
      .getLocus(locus)
      .flatMap(({ value }) => value);
    return ownAlleles.some((own) =>
      locus.alleleIds.some((other) => expressAlleles(locus, [own, other]) === phenotype[locus.id]),
    );
  });
}
