import { getColourChance, type ColourChance } from '@/lib/genetics/pair-colours';
import type { Loft } from '@/lib/loft/loft';
import { getPedigree } from '@/lib/pedigree/pedigree';
import { mapInBatches, type Task } from '@/lib/pedigree/task';
import type { Bird, ShowResult } from '@/lib/records';
import { compareResults, findBestResult } from '@/lib/shows/grades';
import type { Day } from '@/lib/time/day';
import type { OnProgress } from '@/lib/time/slices';

import { areSameBreed, isPaired, listBreeders, type BreederSex, type Pairing } from './pairing';
import { prefetchGenes } from './prefetch-genes';

/** Above any coefficient, so that pairings with an ancestry cycle sort last. */
const UNKNOWN_COEFFICIENT = 2;

export interface MateQuery {
  order: 'inbreeding' | 'grade' | 'colour';
  /** The target colour; set only if `order` is `colour`. */
  colourId?: string;
  sameBreedOnly: boolean;
  unpairedOnly: boolean;
}

export interface RankedPairing extends Pairing {
  /** Of the target colour. `undefined` if there is none, or if the pair's colours cannot be predicted. */
  colourChance?: ColourChance;
  /** The best show result of the proposed mate. */
  bestResult?: ShowResult;
}

export interface Ranking {
  pairings: RankedPairing[];
  /** Exceeds the length of `pairings` if the list was truncated. */
  totalCount: number;
}

type Comparator = (a: RankedPairing, b: RankedPairing) => number;

/** Of two equal coefficients, the one from the more complete pedigree is more reliable. */
const compareInbreeding: Comparator = ({ inbreeding: a }, { inbreeding: b }) =>
  (a.coefficient ?? UNKNOWN_COEFFICIENT) - (b.coefficient ?? UNKNOWN_COEFFICIENT) ||
  b.completeGenerationCount - a.completeGenerationCount;

const compareGrades: Comparator = ({ bestResult: a }, { bestResult: b }) =>
  a && b ? compareResults(a, b) : Number(!a) - Number(!b);

/** In per mille, as displayed, so that rounding errors do not break a tie. */
const getChanceRank = ({ colourChance }: RankedPairing) =>
  colourChance ? Math.round(colourChance.overall * 1000) + Math.sign(colourChance.overall) : -1;

export const COMPARATORS: Record<MateQuery['order'], Comparator> = {
  inbreeding: compareInbreeding,
  grade: (a, b) => compareGrades(a, b) || compareInbreeding(a, b),
  colour: (a, b) => getChanceRank(b) - getChanceRank(a) || compareInbreeding(a, b),
};

export const listCandidates = (loft: Loft, sex: BreederSex, { unpairedOnly }: MateQuery, today: Day) =>
  listBreeders(loft, sex, today, (bird) => !unpairedOnly || !isPaired(loft, bird));

export const getMateSex = (bird: Bird): BreederSex => (bird.sex === 'hen' ? 'cock' : 'hen');

/** All possible partners of `bird`, best first. */
export function* rankMates(
  loft: Loft,
  bird: Bird,
  query: MateQuery,
  today: Day,
  onProgress?: OnProgress,
): Task<Ranking> {
  const { order, colourId, sameBreedOnly } = query;
  const mateSex = getMateSex(bird);
  const mates = listCandidates(loft, mateSex, query, today).filter(
    (mate) => !sameBreedOnly || areSameBreed(bird, mate),
  );
  const [cocks, hens] = mateSex === 'hen' ? [[bird], mates] : [mates, [bird]];
  const results = (yield* getPedigree(loft).analyzeMatrix(cocks, hens)).flat();

  const pairings = yield* mapInBatches(mates, 1, (mate, index): RankedPairing => {
    if (colourId) onProgress?.(index / mates.length);
    const [cock, hen] = mateSex === 'hen' ? [bird, mate] : [mate, bird];
    return {
      cock,
      hen,
      inbreeding: results[index]!,
      colourChance: colourId ? getColourChance(loft, cock, hen, colourId) : undefined,
      bestResult: findBestResult(loft, mate.id),
    };
  });
  pairings.sort(COMPARATORS[order]);
  yield* prefetchGenes(loft, pairings);
  return { pairings, totalCount: pairings.length };
}
