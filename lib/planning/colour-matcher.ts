import { memoize } from 'es-toolkit';

import { GROUPS } from '@/lib/genetics/cross';
import {
  combineIndependent,
  createUniform,
  mergeOutcomes,
  type Distribution,
} from '@/lib/genetics/distribution';
import { adaptToSex, type Genotype } from '@/lib/genetics/genotype';
import { joinLoci, recombine, type ParentGenes } from '@/lib/genetics/inheritance';
import { Z_LOCI, type Locus } from '@/lib/genetics/loci';
import type { ColourChance } from '@/lib/genetics/pair-colours';
import { expressLoci, isSamePhenotype, type Mask } from '@/lib/genetics/phenotype';
import { isLethal } from '@/lib/genetics/risks';

/** One allele per locus of a group. Equal gametes are one object, which caches its zygotes. */
interface Gamete {
  alleles: Genotype;
  classifyZygote(partner: Gamete): 'target' | 'other' | 'lethal';
}

/** A bird's gametes for each group of loci. A hen's W gametes have no Z alleles, and give her daughters. */
export type BirdGametes = Record<'z' | 'w', Distribution<Gamete>[]>;

const listAutosomalGametes = (genes: ParentGenes, loci: readonly Locus[]) =>
  joinLoci(
    loci.filter(({ isSexLinked }) => !isSexLinked),
    (locus) => {
      const outcomes = genes
        .getLocus(locus)
        .flatMap((outcome) =>
          combineIndependent([outcome], createUniform(outcome.value), (_, allele) => [allele]),
        );
      return mergeOutcomes(outcomes, String);
    },
  );

function listZChromosomes(genes: ParentGenes): Distribution<Genotype> {
  const haplotypes = genes
    .getZGenotypes()
    .flatMap((outcome) =>
      combineIndependent([outcome], recombine(outcome.value), (_, haplotype) => haplotype),
    );
  return mergeOutcomes(haplotypes, String).map(({ value, probability }) => ({
    value: Object.fromEntries(Z_LOCI.map(({ id }, index) => [id, value.slice(index, index + 1)])),
    probability,
  }));
}

function createGameteInterner(loci: readonly Locus[], target: Genotype, masks: readonly Mask[]) {
  const { phenotype } = expressLoci(loci, target, masks);
  function classifyZygote(paternal: Genotype, maternal: Genotype) {
    const zygote = Object.fromEntries(
      loci.map(({ id }) => [id, [...(paternal[id] ?? []), ...(maternal[id] ?? [])]]),
    );
    if (loci.some((locus) => isLethal(locus, zygote[locus.id]!))) return 'lethal';
    return isSamePhenotype(expressLoci(loci, zygote, masks).phenotype, phenotype, loci) ? 'target' : 'other';
  }
  const createGamete = (alleles: Genotype): Gamete => ({
    alleles,
    classifyZygote: memoize((partner: Gamete) => classifyZygote(alleles, partner.alleles)),
  });
  return memoize(createGamete, { getCacheKey: (alleles) => loci.map(({ id }) => alleles[id]).join() });
}

function getTargetShare(sperm: Distribution<Gamete>[], eggs: Distribution<Gamete>[]): number {
  let share = 1;
  for (let group = 0; group < sperm.length && share > 0; group++) {
    let targetProbability = 0;
    let survivalProbability = 0;
    for (const paternal of sperm[group]!) {
      for (const maternal of eggs[group]!) {
        const zygote = paternal.value.classifyZygote(maternal.value);
        const probability = paternal.probability * maternal.probability;
        if (zygote === 'target') targetProbability += probability;
        if (zygote !== 'lethal') survivalProbability += probability;
      }
    }
    share *= survivalProbability > 0 ? targetProbability / survivalProbability : 0;
  }
  return share;
}

/**
 * `getColourChance` for many pairs and one colour. Gametes are listed once per bird and each zygote is
 * classified once, which leaves only a short sum for each pair.
 */
export function createColourMatcher(colourGenotype: Genotype) {
  const target = adaptToSex(colourGenotype, 'cock');
  let masks: readonly Mask[] = [];
  const groups = GROUPS.map((loci) => {
    const internGamete = createGameteInterner(loci, target, masks);
    masks = expressLoci(loci, target, masks).masks;
    return { loci, internGamete };
  });

  function listGametes(genes: ParentGenes): BirdGametes {
    const gametes: BirdGametes = { z: [], w: [] };
    for (const { loci, internGamete } of groups) {
      const internAll = (outcomes: Distribution<Genotype>) =>
        outcomes.map(({ value, probability }) => ({ value: internGamete(value), probability }));
      const withoutZ = listAutosomalGametes(genes, loci);
      const withZ = loci.some(({ isSexLinked }) => isSexLinked)
        ? combineIndependent(withoutZ, listZChromosomes(genes), (autosomes, z) => ({ ...autosomes, ...z }))
        : withoutZ;
      gametes.z.push(internAll(withZ));
      gametes.w.push(internAll(withoutZ));
    }
    return gametes;
  }

  function getChance(sire: BirdGametes, dam: BirdGametes): ColourChance {
    const cock = getTargetShare(sire.z, dam.z);
    const hen = getTargetShare(sire.z, dam.w);
    return { cock, hen, overall: (cock + hen) / 2 };
  }

  return { listGametes, getChance };
}
