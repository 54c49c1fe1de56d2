import { findLocus, LOCI, WILD_TYPE, Z_LOCI, type Locus } from './loci';

export const KNOWN_SEXES = ['cock', 'hen'] as const;
export type KnownSex = (typeof KNOWN_SEXES)[number];

/** Two alleles, or one at a hen's Z locus. A cock's Z alleles with the same index share a chromosome. */
export type Alleles = string[];

/** Alleles by locus id. An omitted locus is wild type. */
export type Genotype = Record<string, Alleles>;

export const countCopies = (locus: Locus, sex: KnownSex): number =>
  locus.isSexLinked && sex === 'hen' ? 1 : 2;

export const isHeterozygous = (alleles: Alleles): boolean =>
  alleles.length === 2 && alleles[0] !== alleles[1];

export const getDominantAllele = (locus: Locus, alleles: Alleles): string =>
  locus.alleleIds.find((allele) => alleles.includes(allele)) ?? WILD_TYPE;

export const sortByDominance = (locus: Locus, alleles: Alleles): Alleles =>
  alleles[0] === getDominantAllele(locus, alleles) ? alleles : [...alleles].reverse();

/** The alleles at `locus` for `sex`: a single one counts as homozygous, and a hen keeps the dominant Z allele. */
export function getAlleles(genotype: Genotype, locus: Locus, sex: KnownSex): Alleles {
  const [first = WILD_TYPE, second = first] = genotype[locus.id] ?? [];
  return countCopies(locus, sex) === 1 ? [getDominantAllele(locus, [first, second])] : [first, second];
}

/** `allele` with `partner`, or alone where `sex` has a single copy. */
export const pairAlleles = (locus: Locus, sex: KnownSex, allele: string, partner: string): Alleles =>
  countCopies(locus, sex) === 1 ? [allele] : sortByDominance(locus, [partner, allele]);

/** Phase matters only to a cock that is heterozygous at two Z loci or more. */
export const hasPhase = (genotype: Genotype): boolean =>
  Z_LOCI.filter(({ id }) => isHeterozygous(genotype[id] ?? [])).length > 1;

/** Gives every listed locus the number of alleles that `sex` has. */
export const adaptToSex = (genotype: Genotype, sex: KnownSex): Genotype =>
  Object.fromEntries(
    LOCI.filter(({ id }) => id in genotype).map((locus) => [locus.id, getAlleles(genotype, locus, sex)]),
  );

/** False for an empty genotype, and for one with a locus or allele that the table lacks. */
export function isPredictable(genotype: Genotype | undefined): genotype is Genotype {
  const entries = Object.entries(genotype ?? {});
  const isInTable = ([id, alleles]: [string, Alleles]) =>
    alleles.length > 0 && alleles.every((allele) => findLocus(id)?.alleleIds.includes(allele));
  return entries.length > 0 && entries.every(isInTable);
}
