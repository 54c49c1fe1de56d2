import { sumBy } from 'es-toolkit';

import { breathe } from '@/lib/time/slices';

import { getColourName } from './colour-names';
import {
  createCross,
  findLikeliestColours,
  getColourProbability,
  getPathPhenotype,
  listBranches,
  type Branch,
  type ColourPath,
  type Cross,
} from './cross';
import { getProbability } from './distribution';
import { isHeterozygous, type Alleles, type KnownSex } from './genotype';
import type { ParentGenes } from './inheritance';
import { LOCUS_BY_ID, type LocalisedName, type Locus } from './loci';
import { addPercentages } from './percentages';
import { listPhases } from './phase';
import {
  expressAlleles,
  getHiddenKind,
  listHiddenAlleles,
  type HiddenKind,
  type Phenotype,
} from './phenotype';
import { findRisks, getSeverity, type Risk } from './risks';

export const MAX_LISTED_COLOURS = 64;
/** They share an autosome at an unconfirmed distance, and are treated as independent. */
const LINKED_AUTOSOMAL_LOCI = [LOCUS_BY_ID.C, LOCUS_BY_ID.S, LOCUS_BY_ID.o];
const TOLERANCE = 1e-12;

export interface ColourRow {
  path: ColourPath;
  phenotype: Phenotype;
  name: LocalisedName;
  /** The share of the surviving young of one sex. */
  probability: number;
  /** `probability` rounded to 0.1 %. */
  percent: number;
  /** The other sex cannot have this colour. */
  revealsSex: boolean;
}

export interface ColourList {
  /** Likeliest first. */
  rows: ColourRow[];
  /** Rarer colours were left out. */
  isTruncated: boolean;
}

export interface Prediction extends Record<KnownSex, ColourList> {
  risks: Risk[];
  /** Which of the young can be sexed by their colour. */
  sexing: 'all' | 'some' | 'none';
  isPhaseAveraged: boolean;
  isApproximate: boolean;
}

/** An allele that some young of one colour carry, or a trait such as a crest that they show. */
export interface GeneNote {
  kind: HiddenKind | 'shown';
  locus: Locus;
  allele: string;
  share: number;
}

function listColours(cross: Cross, otherSex: Cross, limit: number): ColourList {
  const rows = findLikeliestColours(cross, limit).map((path) => {
    const phenotype = getPathPhenotype(path);
    const revealsSex = getColourProbability(otherSex, phenotype) === 0;
    return { path, phenotype, name: getColourName(phenotype), probability: path.probability, revealsSex };
  });
  const unlisted = { probability: Math.max(0, 1 - sumBy(rows, ({ probability }) => probability)) };
  const shares = addPercentages(
    [...rows.map((row) => ({ row, probability: row.probability })), { ...unlisted, row: undefined }],
    ({ row }) => row?.name.en ?? '',
  );
  return {
    rows: shares.flatMap(({ row, percent }) => (row ? [{ ...row, percent }] : [])),
    isTruncated: unlisted.probability > TOLERANCE,
  };
}

function getSexing(lists: ColourList[]): Prediction['sexing'] {
  const rows = lists.flatMap((list) => list.rows);
  const isComplete = lists.every(({ isTruncated }) => !isTruncated);
  if (isComplete && rows.every(({ revealsSex }) => revealsSex)) return 'all';
  return rows.some(({ revealsSex }) => revealsSex) ? 'some' : 'none';
}

const hasAutosomalLinkage = (parent: ParentGenes) =>
  LINKED_AUTOSOMAL_LOCI.filter((locus) => getProbability(parent.getLocus(locus), isHeterozygous) > 0).length >
  1;

function buildPrediction(sire: ParentGenes, dam: ParentGenes, cock: ColourList, hen: ColourList): Prediction {
  return {
    cock,
    hen,
    risks: findRisks(sire, dam),
    sexing: getSexing([cock, hen]),
    isPhaseAveraged: listPhases(sire).some(({ probability }) => probability < 1 - TOLERANCE),
    isApproximate: hasAutosomalLinkage(sire) || hasAutosomalLinkage(dam),
  };
}

export function predictCross(sire: ParentGenes, dam: ParentGenes, limit = MAX_LISTED_COLOURS): Prediction {
  const sons = createCross(sire, dam, 'cock');
  const daughters = createCross(sire, dam, 'hen');
  return buildPrediction(sire, dam, listColours(sons, daughters, limit), listColours(daughters, sons, limit));
}

/** Like `predictCross`, but yields to the event loop between its steps. */
export async function predictCrossInSlices(sire: ParentGenes, dam: ParentGenes): Promise<Prediction> {
  const sons = createCross(sire, dam, 'cock');
  const daughters = createCross(sire, dam, 'hen');
  // A search for one colour fills the branch cache of a cross, which is most of the work.
  await breathe().then(() => findLikeliestColours(sons, 1));
  await breathe().then(() => findLikeliestColours(daughters, 1));
  const cock = await breathe().then(() => listColours(sons, daughters, MAX_LISTED_COLOURS));
  const hen = await breathe().then(() => listColours(daughters, sons, MAX_LISTED_COLOURS));
  return buildPrediction(sire, dam, cock, hen);
}

const getBranchShare = (branch: Branch, locus: Locus, matches: (alleles: Alleles) => boolean) =>
  getProbability(branch.genotypes, (genotype) => matches(genotype[locus.id] ?? [])) / branch.probability;

function listLocusNotes(branch: Branch, locus: Locus): GeneNote[] {
  return listHiddenAlleles(branch.phenotype, locus).flatMap((allele): GeneNote[] => {
    const isShown = (alleles: Alleles) => Boolean(locus.isTrait) && expressAlleles(locus, alleles) === allele;
    const isCarried = (alleles: Alleles) => alleles.includes(allele) && !isShown(alleles);
    return [
      { kind: 'shown', locus, allele, share: getBranchShare(branch, locus, isShown) },
      {
        kind: getHiddenKind(branch.phenotype, locus),
        locus,
        allele,
        share: getBranchShare(branch, locus, isCarried),
      },
    ];
  });
}

export const listGeneNotes = ({ path }: ColourRow): GeneNote[] =>
  listBranches(path)
    .flatMap((branch) => branch.loci.flatMap((locus) => listLocusNotes(branch, locus)))
    .filter(({ share }) => share > 0);

/** The share of the young of one colour that have a harmful genotype, whether or not it shows. */
export function getImpairedShare({ path }: ColourRow): number {
  const healthyShares = listBranches(path).map(
    ({ loci, genotypes, probability }) =>
      getProbability(genotypes, (genotype) =>
        loci.every((locus) => getSeverity(locus, genotype[locus.id] ?? []) !== 'harmful'),
      ) / probability,
  );
  return 1 - healthyShares.reduce((product, share) => product * share, 1);
}
