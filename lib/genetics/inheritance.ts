import { combineIndependent, createUniform, mergeOutcomes, type Distribution } from './distribution';
import {
  getAlleles,
  isHeterozygous,
  sortByDominance,
  type Alleles,
  type Genotype,
  type KnownSex,
} from './genotype';
import { WILD_TYPE, Z_LOCI, type Locus } from './loci';
import { memoizeWeakly } from './memoize-weakly';

/** The genes of a parent: a single genotype in the calculator, a distribution for a real bird. */
export interface ParentGenes {
  getLocus(locus: Locus): Distribution<Alleles>;
  /** All Z loci together, with a cock's phase. */
  getZGenotypes(): Distribution<Genotype>;
}

/** The alleles of one Z chromosome, in the order of `Z_LOCI`. */
export type Haplotype = string[];

/** The joint genotypes of `loci`, taken as independent. */
export const joinLoci = (loci: readonly Locus[], getLocus: ParentGenes['getLocus']): Distribution<Genotype> =>
  loci.reduce(
    (joint, locus) =>
      combineIndependent(joint, getLocus(locus), (genotype, alleles) => ({
        ...genotype,
        [locus.id]: alleles,
      })),
    createUniform<Genotype>([{}]),
  );

/** Without `isPhaseKnown`, every arrangement of a cock's Z alleles is equally likely. */
export function createParentGenes(genotype: Genotype, sex: KnownSex, isPhaseKnown = true): ParentGenes {
  function getLocus(locus: Locus) {
    const alleles = getAlleles(genotype, locus, sex);
    const hasTwoOrders = !isPhaseKnown && locus.isSexLinked && isHeterozygous(alleles);
    return createUniform(hasTwoOrders ? [alleles, [...alleles].reverse()] : [alleles]);
  }
  return { getLocus, getZGenotypes: () => joinLoci(Z_LOCI, getLocus) };
}

/** The Z chromosomes that a bird passes on. With a hen's single alleles, crossing-over has no effect. */
export function recombine(genotype: Genotype): Distribution<Haplotype> {
  let strands = [{ haplotype: [] as Haplotype, chromosomeIndex: 0, probability: 1 }];
  for (const locus of Z_LOCI) {
    const { crossoverRate = 0 } = locus;
    const alleles = getAlleles(genotype, locus, 'cock');
    strands = strands.flatMap((strand) =>
      alleles.map((allele, chromosomeIndex) => ({
        haplotype: [...strand.haplotype, allele],
        chromosomeIndex,
        probability:
          strand.probability *
          (chromosomeIndex === strand.chromosomeIndex ? 1 - crossoverRate : crossoverRate),
      })),
    );
  }
  return mergeOutcomes(
    strands.map(({ haplotype, probability }) => ({ value: haplotype, probability })),
    String,
  );
}

const getZGametes = memoizeWeakly((parent: ParentGenes) => {
  const gametes = parent
    .getZGenotypes()
    .flatMap((outcome) =>
      combineIndependent([outcome], recombine(outcome.value), (_, haplotype) => haplotype),
    );
  return mergeOutcomes(gametes, String);
});

const joinHaplotypes = (...haplotypes: Haplotype[]): Genotype =>
  Object.fromEntries(
    Z_LOCI.map(({ id }, index) => [id, haplotypes.map((haplotype) => haplotype[index] ?? WILD_TYPE)]),
  );

/** A son gets one Z chromosome from each parent, a daughter only the sire's. */
export function inheritZ(sire: ParentGenes, dam: ParentGenes, sex: KnownSex): Distribution<Genotype> {
  if (sex === 'cock') return combineIndependent(getZGametes(sire), getZGametes(dam), joinHaplotypes);
  return getZGametes(sire).map(({ value, probability }) => ({ value: joinHaplotypes(value), probability }));
}

function getGametes(parent: ParentGenes, locus: Locus): Distribution<string> {
  const gametes = parent
    .getLocus(locus)
    .flatMap(({ value: alleles, probability }) =>
      alleles.map((value) => ({ value, probability: probability / 2 })),
    );
  return mergeOutcomes(gametes, String);
}

export function inheritAutosomal(sire: ParentGenes, dam: ParentGenes, locus: Locus): Distribution<Alleles> {
  const pairs = combineIndependent(getGametes(sire, locus), getGametes(dam, locus), (paternal, maternal) =>
    sortByDominance(locus, [paternal, maternal]),
  );
  return mergeOutcomes(pairs, String);
}
