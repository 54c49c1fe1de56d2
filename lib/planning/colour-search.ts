import { chunk, compact, partition } from 'es-toolkit';

import { varietyOf } from '@/lib/catalogue';
import { inferGenes } from '@/lib/genetics/bird-genes';
import { canContribute } from '@/lib/genetics/pair-colours';
import type { Loft } from '@/lib/loft/loft';
import { getPedigree } from '@/lib/pedigree/pedigree';
import { mapInBatches, type Task } from '@/lib/pedigree/task';
import type { Day } from '@/lib/time/day';
import { progressBetween, type OnProgress } from '@/lib/time/slices';

import { createColourMatcher } from './colour-matcher';
import { COMPARATORS, listCandidates, type MateQuery, type RankedPairing, type Ranking } from './mates';
import { areSameBreed } from './pairing';

export const MAX_LISTED_PAIRINGS = 200;
/** Bounds the memory and the longest step of one inbreeding calculation. */
const COCKS_PER_MATRIX = 64;
const INFERENCE_PROGRESS_SHARE = 0.7;

/** The pairings in the flock that can give the query's colour, likeliest first. */
export function* findColourPairings(
  loft: Loft,
  query: MateQuery,
  today: Day,
  onProgress?: OnProgress,
): Task<Ranking> {
  const { colourId, sameBreedOnly } = query;
  const genotype = varietyOf(loft, 'colourVariety', colourId)?.genotype;
  if (!colourId || !genotype) return { pairings: [], totalCount: 0 };
  const matcher = createColourMatcher(genotype);
  const reportInference = progressBetween(onProgress, 0, INFERENCE_PROGRESS_SHARE);
  const reportMatching = progressBetween(onProgress, INFERENCE_PROGRESS_SHARE, 1);

  const candidates = [
    ...listCandidates(loft, 'cock', query, today),
    ...listCandidates(loft, 'hen', query, today),
  ];
  const contributors = yield* mapInBatches(candidates, 1, (bird, index) => {
    reportInference(index / candidates.length);
    return (
      canContribute(loft, bird, colourId) && { bird, gametes: matcher.listGametes(inferGenes(loft, bird)) }
    );
  });
  const [sires, dams] = partition(compact(contributors), ({ bird }) => bird.sex === 'cock');

  let pairings: RankedPairing[] = [];
  let totalCount = 0;
  const hens = dams.map(({ bird }) => bird);
  for (const sireBatch of chunk(sires, COCKS_PER_MATRIX)) {
    const cocks = sireBatch.map(({ bird }) => bird);
    const results = yield* getPedigree(loft).analyzeMatrix(cocks, hens);
    for (const [row, sire] of sireBatch.entries()) {
      const matches = dams.flatMap((dam, column): RankedPairing[] => {
        if (sameBreedOnly && !areSameBreed(sire.bird, dam.bird)) return [];
        const colourChance = matcher.getChance(sire.gametes, dam.gametes);
        const inbreeding = results[row]![column]!;
        return colourChance.overall > 0 ? [{ cock: sire.bird, hen: dam.bird, inbreeding, colourChance }] : [];
      });
      totalCount += matches.length;
      pairings = [...pairings, ...matches].sort(COMPARATORS.colour).slice(0, MAX_LISTED_PAIRINGS);
      reportMatching(sires.indexOf(sire) / sires.length);
      yield;
    }
  }
  return { pairings, totalCount };
}
