import { maxBy } from 'es-toolkit';

import { mergeOutcomes, normalise, type Distribution } from './distribution';
import { getDominantAllele, isHeterozygous, type Genotype } from './genotype';
import type { ParentGenes } from './inheritance';
import { WILD_TYPE, Z_LOCI, type Locus } from './loci';

export interface LocusAllele {
  locus: Locus;
  allele: string;
}

/** The likeliest arrangement of two mutant alleles on a cock's Z chromosomes. */
export interface Phase {
  first: LocusAllele;
  second: LocusAllele;
  isSameChromosome: boolean;
  /** Given that the cock is heterozygous at both loci. */
  probability: number;
}

function locateMutant(genotype: Genotype, locus: Locus) {
  const alleles = genotype[locus.id] ?? [];
  const allele = getDominantAllele(
    locus,
    alleles.filter((candidate) => candidate !== WILD_TYPE),
  );
  return { locus, allele, chromosomeIndex: alleles.indexOf(allele) };
}

function findPhase(
  genotypes: Distribution<Genotype>,
  firstLocus: Locus,
  secondLocus: Locus,
): Phase | undefined {
  const arrangements = genotypes
    .filter(({ value }) => [firstLocus, secondLocus].every(({ id }) => isHeterozygous(value[id] ?? [])))
    .map(({ value, probability }) => {
      const first = locateMutant(value, firstLocus);
      const second = locateMutant(value, secondLocus);
      return {
        value: { first, second, isSameChromosome: first.chromosomeIndex === second.chromosomeIndex },
        probability,
      };
    });
  const merged = mergeOutcomes(normalise(arrangements), ({ first, second, isSameChromosome }) =>
    [first.allele, second.allele, isSameChromosome].join(),
  );
  const likeliest = maxBy(merged, ({ probability }) => probability);
  return likeliest && { ...likeliest.value, probability: likeliest.probability };
}

/** One entry for each two Z loci at which `parent` can be heterozygous. */
export function listPhases(parent: ParentGenes): Phase[] {
  const genotypes = parent.getZGenotypes();
  return Z_LOCI.flatMap((first, index) =>
    Z_LOCI.slice(index + 1).flatMap((second) => findPhase(genotypes, first, second) ?? []),
  );
}
