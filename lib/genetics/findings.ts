import { maxBy, sortBy } from 'es-toolkit';

import type { BirdGenes } from './bird-genes';
import { getProbability, mergeOutcomes, type Distribution } from './distribution';
import { isHeterozygous, sortByDominance, type Alleles } from './genotype';
import { LOCI, WILD_TYPE, type Locus } from './loci';
import { listPhases, type Phase } from './phase';
import { expressAlleles, getHiddenKind, isMutant, listHiddenAlleles, type HiddenKind } from './phenotype';

const MIN_LISTED_PROBABILITY = 0.05;
/** Above this, every alternative needs an allele for which the records give no reason. */
const ASSUMED_PROBABILITY = 0.9995;

export interface Confidence {
  /** `sure` only where the records allow nothing else. */
  level: 'sure' | 'probable' | 'assumed';
  probability: number;
}

export interface HiddenGene extends Confidence {
  kind: HiddenKind;
  locus: Locus;
  allele: string;
}

export interface LocusSummary {
  locus: Locus;
  alleles: (Confidence & { allele: string })[];
}

const getUnprovenLevel = (probability: number) =>
  probability > ASSUMED_PROBABILITY ? 'assumed' : 'probable';

function getConfidence(posterior: Distribution<Alleles>, matches: (alleles: Alleles) => boolean): Confidence {
  const probability = getProbability(posterior, matches);
  if (probability > 0 && posterior.every(({ value }) => matches(value)))
    return { level: 'sure', probability: 1 };
  return { level: getUnprovenLevel(probability), probability };
}

/** The alleles that a bird surely or probably has and does not show, likeliest first. */
export function listHiddenGenes(genes: BirdGenes): HiddenGene[] {
  const { phenotype = {} } = genes.getGraph().subject.evidence;
  const candidates = LOCI.flatMap((locus) =>
    listHiddenAlleles(phenotype, locus).map((allele) => {
      const isHidden = (alleles: Alleles) =>
        alleles.includes(allele) && !(locus.isTrait && expressAlleles(locus, alleles) === allele);
      const confidence = getConfidence(genes.inferLocus(locus).posterior, isHidden);
      return { kind: getHiddenKind(phenotype, locus), locus, allele, ...confidence };
    }),
  );
  const listed = candidates.filter(({ probability }) => probability >= MIN_LISTED_PROBABILITY);
  return sortBy(listed, [({ probability }) => -probability]);
}

/** The likeliest genotype of the base colour, the pattern, and each locus that probably has a mutant allele. */
export function summariseLoci(genes: BirdGenes): LocusSummary[] {
  const isUnsexed = genes.getGraph().subject.bird?.sex === 'unknown';
  return LOCI.flatMap((locus) => {
    const unordered = genes
      .inferLocus(locus)
      .posterior.map((outcome) => ({ ...outcome, value: sortByDominance(locus, outcome.value) }));
    const posterior = mergeOutcomes(unordered, String);
    const likeliest = maxBy(posterior, ({ probability }) => probability)?.value;
    if (!likeliest || !(likeliest.some(isMutant) || locus.alleles[WILD_TYPE])) return [];
    // An unsexed bird may have no second Z chromosome.
    const alleles = likeliest.slice(0, isUnsexed && locus.isSexLinked ? 1 : 2).map((allele, index) => ({
      allele,
      ...getConfidence(posterior, (candidate) => candidate[index] === allele),
    }));
    return { locus, alleles };
  });
}

/** The phase of each two Z loci at which a cock is heterozygous in every likely genotype. */
export const summarisePhases = (genes: BirdGenes): (Phase & Confidence)[] =>
  listPhases(genes)
    .filter(({ first, second }) =>
      [first, second].every(({ locus }) => genes.getLocus(locus).every(({ value }) => isHeterozygous(value))),
    )
    .map((phase) => {
      const isSure = [phase.first, phase.second].every(
        ({ locus }) => genes.inferLocus(locus).posterior.length === 1,
      );
      return { ...phase, level: isSure ? 'sure' : getUnprovenLevel(phase.probability) };
    });

export const listConflictingLoci = (genes: BirdGenes): Locus[] =>
  LOCI.filter((locus) => genes.inferLocus(locus).hasConflict);
