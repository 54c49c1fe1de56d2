import { mean, sumBy } from 'es-toolkit';

import { getProbability, normalise, type Distribution } from '../distribution';
import { hasPhase, type Alleles, type Genotype } from '../genotype';
import { recombine } from '../inheritance';
import { Z_LOCI, type Locus } from '../loci';
import type { Member } from './family-graph';
import { getStateSpace, multiply } from './states';

/** The alleles at `locus` that `child` can have from its sire. */
function listPaternalAlleles(child: Member, dam: Member, locus: Locus): Set<string | undefined> {
  const { states } = getStateSpace(locus);
  const listStates = (member: Member) =>
    states.filter((_, state) => member.evidence.getWeights(locus)[state]);
  const maternalAlleles = listStates(dam).flat();
  const fitting = listStates(child).filter(([, maternal]) => !maternal || maternalAlleles.includes(maternal));
  return new Set(fitting.map(([paternal]) => paternal));
}

/**
 * Reweights a cock's Z genotypes, which were inferred locus by locus, by how much likelier each makes
 * his young under linkage than under independent loci. This is what reveals his phase.
 */
export function weighByLinkage(genotypes: Distribution<Genotype>, cock: Member): Distribution<Genotype> {
  if (!genotypes.some(({ value }) => hasPhase(value))) return genotypes;

  const observations = cock.families
    .filter(({ sire }) => sire === cock)
    .flatMap(({ dam, children }) =>
      children.map((child) => Z_LOCI.map((locus) => listPaternalAlleles(child, dam, locus))),
    );

  function getLogRatio(genotype: Genotype): number {
    const gametes = recombine(genotype);
    return sumBy(observations, (paternalAlleles) => {
      const fits = (allele: string, locusIndex: number) => paternalAlleles[locusIndex]?.has(allele);
      const linked = sumBy(gametes, ({ value, probability }) => (value.every(fits) ? probability : 0));
      const independent = Z_LOCI.reduce(
        (product, { id }, index) =>
          product * mean((genotype[id] ?? []).map((allele) => Number(fits(allele, index)))),
        1,
      );
      return independent > 0 ? Math.log(linked / independent) : 0;
    });
  }

  const scored = genotypes.map((outcome) => ({
    ...outcome,
    logRatio: hasPhase(outcome.value) ? getLogRatio(outcome.value) : 0,
  }));
  const maximum = Math.max(...scored.map(({ logRatio }) => logRatio));
  return normalise(
    scored.map(({ value, probability, logRatio }) => ({
      value,
      probability: probability * Math.exp(logRatio - maximum),
    })),
  );
}

/** Reweights one Z locus of an unsexed bird by what its other Z loci say about its number of Z chromosomes. */
export function weighBySex(
  posterior: Distribution<Alleles>,
  otherLoci: readonly Distribution<Alleles>[],
): Distribution<Alleles> {
  const weighted = posterior.map(({ value, probability }) => {
    const likelihoods = otherLoci.map((other) =>
      getProbability(other, ({ length }) => length === value.length),
    );
    return { value, probability: likelihoods.reduce(multiply, probability) };
  });
  const isContradictory = weighted.every(({ probability }) => probability === 0);
  return isContradictory ? posterior : normalise(weighted);
}
