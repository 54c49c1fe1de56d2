import { adaptToSex, getDominantAllele, sortByDominance, type Alleles, type Genotype } from './genotype';
import { LOCI, LOCUS_BY_ID, WILD_TYPE, type Locus, type LocusId, type MaskId } from './loci';

/** The allele or compound that shows at each locus. A locus that the colour does not reveal is omitted. */
export type Phenotype = Partial<Record<LocusId, string>>;

export interface Mask {
  id: MaskId;
  locusId: LocusId;
  isActive(expression: string): boolean;
  hidesAll?: boolean;
}

/** In order of precedence. */
const MASKS: readonly Mask[] = [
  { id: 'albino', locusId: 'al', isActive: (expression) => expression === 'al', hidesAll: true },
  { id: 'white', locusId: 'z', isActive: (expression) => expression === 'zwh', hidesAll: true },
  { id: 'doubleAlmond', locusId: 'St', isActive: (expression) => expression.includes('/'), hidesAll: true },
  { id: 'red', locusId: 'e', isActive: (expression) => expression === 'e' },
  { id: 'spread', locusId: 'S', isActive: (expression) => expression === 'S' },
  { id: 'ashRed', locusId: 'b', isActive: (expression) => expression === 'BA' },
];

export const isMutant = (expression: string | undefined): expression is string =>
  expression !== undefined && expression !== WILD_TYPE;

/** What `alleles` show when nothing masks `locus`. */
export function expressAlleles(locus: Locus, alleles: Alleles): string {
  if (locus.compounds) {
    const compound = sortByDominance(locus, alleles).join('/');
    if (compound in locus.compounds) return compound;
  }
  return getDominantAllele(locus, alleles);
}

const isMasked = (locus: Locus, masks: readonly Mask[]) =>
  masks.some((mask) => (mask.hidesAll ? mask.locusId !== locus.id : locus.maskedBy?.includes(mask.id)));

/** The stencil loci show as one effect, which needs a pattern and uncovers it on spread and recessive red. */
function resolveStencil(visible: Phenotype, pattern: string | undefined): Phenotype {
  const { Ts1, Ts2, ts3, ...others } = visible;
  if (pattern === 'c') return others;
  if (isMutant(Ts1) && isMutant(Ts2) && isMutant(ts3)) return { ...others, C: pattern, Ts1, Ts2, ts3 };
  if (isMutant(Ts1)) return { ...others, C: pattern, Ts1 };
  if (isMutant(Ts2)) return { ...others, C: pattern, Ts1, Ts2 };
  // A masked pattern may be barless, so only a visible one proves that the stencil alleles are absent.
  return others.C ? { ...others, Ts1, Ts2 } : others;
}

/** Expresses `loci` under the masks of previously expressed loci, and returns the masks extended by their own. */
export function expressLoci(loci: readonly Locus[], genotype: Genotype, previousMasks: readonly Mask[]) {
  const expressions: Phenotype = {};
  for (const locus of loci) expressions[locus.id] = expressAlleles(locus, genotype[locus.id] ?? []);

  const masks = [...previousMasks];
  for (const mask of MASKS) {
    const expression = expressions[mask.locusId];
    if (expression && mask.isActive(expression) && !isMasked(LOCUS_BY_ID[mask.locusId], masks))
      masks.push(mask);
  }

  const visible: Phenotype = {};
  for (const locus of loci) {
    if (!locus.isTrait && !isMasked(locus, masks)) visible[locus.id] = expressions[locus.id];
  }
  return { phenotype: visible.Ts1 ? resolveStencil(visible, expressions.C) : visible, masks };
}

export const expressGenotype = (genotype: Genotype): Phenotype => expressLoci(LOCI, genotype, []).phenotype;

/** The phenotype of a colour variety, whose stored genotype is that of a cock. */
export const expressColour = (genotype: Genotype): Phenotype => expressGenotype(adaptToSex(genotype, 'cock'));

export const isSamePhenotype = (a: Phenotype, b: Phenotype, loci: readonly Locus[] = LOCI): boolean =>
  loci.every(({ id }) => a[id] === b[id]);

export const showsAllele = (phenotype: Phenotype, locus: Locus, allele: string): boolean =>
  phenotype[locus.id]?.split('/').includes(allele) ?? false;

/** The alleles that a bird of this phenotype could carry unseen. Blue and bar count below a visible allele. */
export const listHiddenAlleles = (phenotype: Phenotype, locus: Locus): string[] =>
  locus.alleleIds.filter((allele) => {
    const isNotable = allele !== WILD_TYPE || (locus.id in phenotype && locus.alleles[allele] !== null);
    return isNotable && !showsAllele(phenotype, locus, allele);
  });

/** Why an allele is unseen: it is recessive to its partner, or another locus masks its own. */
export type HiddenKind = 'recessive' | 'masked';

export const getHiddenKind = (phenotype: Phenotype, locus: Locus): HiddenKind =>
  locus.isTrait || locus.id in phenotype ? 'recessive' : 'masked';
