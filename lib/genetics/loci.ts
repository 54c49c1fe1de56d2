import { keyBy } from 'es-toolkit';

import type { Language } from '@/locales';

export const WILD_TYPE = '+';

export type LocalisedName = Record<Language, string>;

/** A phenotype that hides other loci. `phenotype.ts` defines when each is active. */
export type MaskId = 'albino' | 'white' | 'doubleAlmond' | 'red' | 'spread' | 'ashRed';

type NameRow = readonly [en: string, de: string];

interface LocusRow {
  /** Defaults to the name of the first mutant allele. */
  name?: NameRow;
  /** In dominance order, highest first. The wild type has a name only where breeders use one. */
  alleles: Record<string, NameRow | null>;
  /** Marks a Z locus: the recombination rate with the preceding Z locus, 0.5 for the first. */
  crossoverRate?: number;
  /** Genotypes that differ visibly from their dominant allele alone. */
  compounds?: Record<string, NameRow>;
  /** In addition to the masks that hide all colour. */
  maskedBy?: readonly MaskId[];
  /** Its English word follows the core name. */
  isSuffix?: boolean;
  /** Inherited, but never part of a colour. */
  isTrait?: boolean;
}

/** The order is that of the words in a colour name, and of the Z loci on the chromosome. */
const LOCUS_TABLE = {
  St: {
    alleles: { St: ['almond', 'Stipper'], StQ: ['qualmond', 'Qualmond'], StF: ['faded', 'Faded'], '+': null },
    crossoverRate: 0.5,
    compounds: {
      'St/St': ['homozygous almond', 'reinerbig Stipper'],
      'StQ/StQ': ['homozygous qualmond', 'reinerbig Qualmond'],
      'StF/StF': ['homozygous faded', 'reinerbig Faded'],
      'St/StQ': ['almond/qualmond', 'Stipper/Qualmond'],
      'St/StF': ['almond/faded', 'Stipper/Faded'],
      'StQ/StF': ['qualmond/faded', 'Qualmond/Faded'],
    },
  },
  b: {
    name: ['base colour', 'Grundfarbe'],
    alleles: { BA: ['ash-red', 'Dominant Rot'], '+': ['blue', 'Blau'], b: ['brown', 'Braun'] },
    crossoverRate: 0.03,
    maskedBy: ['red'],
  },
  d: {
    name: ['dilution', 'Verdünnung'],
    alleles: { '+': null, dP: ['pale', 'Pale'], d: ['dilute', 'verdünnt'], dex: ['ecru', 'Ecru'] },
    crossoverRate: 0.4,
  },
  r: {
    name: ['reduced', 'Reduced'],
    alleles: { '+': null, rru: ['rubella', 'Rubella'], r: ['reduced', 'Reduced'] },
    crossoverRate: 0.07,
  },
  C: {
    name: ['pattern', 'Zeichnung'],
    alleles: {
      CT: ['T-check', 'dunkelgehämmert'],
      C: ['check', 'gehämmert'],
      '+': ['bar', 'bindig'],
      c: ['barless', 'hohlig'],
    },
    maskedBy: ['red', 'spread'],
  },
  S: { alleles: { S: ['spread', 'Ausbreitungsfaktor'], '+': null }, maskedBy: ['red'] },
  e: { alleles: { '+': null, e: ['recessive red', 'Rezessiv Rot'] } },
  al: { alleles: { '+': null, al: ['albino', 'Albino'] } },
  my: { alleles: { '+': null, my: ['milky', 'Milky'] } },
  Od: { alleles: { Od: ['dominant opal', 'Dominant Opal'], '+': null } },
  o: { alleles: { '+': null, o: ['recessive opal', 'Rezessiv Opal'] }, maskedBy: ['red', 'ashRed'] },
  In: {
    alleles: { In: ['indigo', 'Indigo'], '+': null },
    compounds: { 'In/In': ['homozygous indigo', 'reinerbig Indigo'] },
    maskedBy: ['red', 'ashRed'],
  },
  Ic: { alleles: { Ic: ['ice', 'Eis'], '+': null }, maskedBy: ['red', 'spread'] },
  sy: { alleles: { '+': null, sy: ['smoky', 'Smoky'] }, maskedBy: ['red', 'spread'] },
  So: { alleles: { So: ['sooty', 'Sooty'], '+': null }, maskedBy: ['red', 'spread'] },
  V: { alleles: { V: ['dirty', 'Dirty'], '+': null }, maskedBy: ['red', 'spread'] },
  Ts1: { alleles: { Ts1: ['bronze stencil', 'Modena-Bronze'], '+': null } },
  Ts2: { alleles: { Ts2: ['oyster stencil', 'Toy Stencil 2'], '+': null } },
  ts3: { alleles: { '+': null, ts3: ['toy stencil', 'Toy Stencil'] } },
  fs: { alleles: { '+': null, fs: ['frill stencil', 'Frill Stencil'] } },
  G: {
    name: ['grizzle', 'Schimmel'],
    alleles: { GT: ['tiger', 'Tiger'], G: ['grizzle', 'Schimmel'], '+': null },
    compounds: { 'G/G': ['stork-marked', 'gestorcht'] },
    isSuffix: true,
  },
  z: {
    name: ['gazzi and recessive white', 'Gazzi und Rezessiv Weiß'],
    alleles: { '+': null, z: ['gazzi', 'Gazzi'], zwh: ['recessive white', 'Rezessiv Weiß'] },
    isSuffix: true,
  },
  cr: { alleles: { '+': null, cr: ['crest', 'Haube'] }, isTrait: true },
  tr: { alleles: { '+': null, tr: ['pearl eye', 'Perlauge'] }, isTrait: true },
} satisfies Record<string, LocusRow>;

export type LocusId = keyof typeof LOCUS_TABLE;

export interface Locus extends LocusRow {
  id: LocusId;
  /** In dominance order, highest first. */
  alleleIds: readonly string[];
  isSexLinked: boolean;
}

export const LOCI: readonly Locus[] = Object.entries<LocusRow>(LOCUS_TABLE).map(([id, row]) => ({
  ...row,
  id: id as LocusId,
  alleleIds: Object.keys(row.alleles),
  isSexLinked: row.crossoverRate !== undefined,
}));

export const LOCUS_BY_ID = keyBy(LOCI, ({ id }) => id);
export const Z_LOCI = LOCI.filter(({ isSexLinked }) => isSexLinked);

export const findLocus = (id: string): Locus | undefined => LOCI.find((locus) => locus.id === id);

/** The name of an allele or of a compound such as `G/G`. */
export function getAlleleName(locus: Locus, allele: string): LocalisedName {
  const [en, de] = locus.compounds?.[allele] ?? locus.alleles[allele] ?? ['wild type', 'Wildtyp'];
  return { en, de };
}

export function getLocusName(locus: Locus): LocalisedName {
  if (locus.name) return { en: locus.name[0], de: locus.name[1] };
  return getAlleleName(locus, locus.alleleIds.find((allele) => allele !== WILD_TYPE) ?? WILD_TYPE);
}
