import { BUILT_IN_COLOURS } from '@/lib/catalogue/built-in-colours';
import {
  countCopies,
  getAlleles,
  getDominantAllele,
  isPredictable,
  type Genotype,
  type KnownSex,
} from '@/lib/genetics/genotype';
import { LOCI, WILD_TYPE, type LocusId } from '@/lib/genetics/loci';
import { expressColour, expressGenotype, isSamePhenotype } from '@/lib/genetics/phenotype';
import { memoize } from 'es-toolkit';
import type Random from 'random-js';

/** What a demo bird inherits. Only its colour is recorded, so the app has to infer the genotype. */
export interface Heredity {
  colourId: string | undefined;
  genotype: Genotype;
}

/** Founders draw from these lists. Every combination of them is a built-in colour. */
const FOUNDER_ALLELES: Partial<Record<LocusId, string[]>> = {
  b: ['+', '+', '+', '+', '+', '+', '+', 'BA', 'BA', 'b'],
  d: ['+', '+', '+', '+', 'd'],
  C: ['+', '+', '+', '+', '+', '+', '+', '+', '+', 'C', 'C', 'CT'],
  S: ['+', '+', '+', '+', '+', '+', '+', '+', '+', '+', '+', 'S'],
  e: ['+', '+', '+', '+', 'e'],
};
const DEMO_LOCI = LOCI.filter(({ id }) => id in FOUNDER_ALLELES);

const findColourId = memoize(
  (genotype: Genotype) => {
    const phenotype = expressGenotype(genotype);
    return BUILT_IN_COLOURS.find(
      (colour) =>
        isPredictable(colour.genotype) && isSamePhenotype(expressColour(colour.genotype), phenotype),
    )?.id;
  },
  {
    getCacheKey: (genotype) =>
      DEMO_LOCI.map((locus) => getDominantAllele(locus, genotype[locus.id] ?? [])).join(),
  },
);

const toHeredity = (genotype: Genotype): Heredity => ({ genotype, colourId: findColourId(genotype) });

/** One allele for each of `DEMO_LOCI`, with crossing-over between the Z loci. */
function drawGamete(random: Random, { genotype }: Heredity): string[] {
  let isFirstChromosome = random.bool();
  return DEMO_LOCI.map((locus) => {
    if (random.bool(locus.crossoverRate ?? 0.5)) isFirstChromosome = !isFirstChromosome;
    return getAlleles(genotype, locus, 'cock')[isFirstChromosome ? 0 : 1] ?? WILD_TYPE;
  });
}

export function founderHeredity(random: Random, sex: KnownSex): Heredity {
  const entries = DEMO_LOCI.map((locus) => {
    const drawAllele = () => random.pick(FOUNDER_ALLELES[locus.id] ?? [WILD_TYPE]);
    return [locus.id, Array.from({ length: countCopies(locus, sex) }, drawAllele)];
  });
  return toHeredity(Object.fromEntries(entries));
}

export function childHeredity(random: Random, sex: KnownSex, sire: Heredity, dam: Heredity): Heredity {
  const sperm = drawGamete(random, sire);
  const egg = drawGamete(random, dam);
  const entries = DEMO_LOCI.map((locus, index) => [
    locus.id,
    [sperm[index], egg[index]].slice(0, countCopies(locus, sex)),
  ]);
  return toHeredity(Object.fromEntries(entries));
}
