import { difference, groupBy, uniq } from 'es-toolkit';

import {
  broodsOfPairIn,
  listOffspringSeasons,
  offspringOfPair,
  offspringOfSeason,
  pairsBreedingIn,
} from '@/lib/breeding/offspring';
import type { Loft } from '@/lib/loft/loft';
import { broodsOfPair, broodsOfSeason, pairsOfBird, youngOfBrood } from '@/lib/loft/relations';
import type { Bird, Pair } from '@/lib/records';
import { compareText } from '@/lib/text/compare';
import type { Day } from '@/lib/time/day';
import { inSlices, progressBetween, type OnProgress } from '@/lib/time/slices';

import { buildTally, type Tally } from './tally';

export type Mates = Partial<Pick<Pair, 'cockId' | 'henId'>>;

/** The result of one cock and one hen in one season. Every other figure is a sum of these. */
export interface PairSeason {
  season: number;
  /** Equal for all pair records of the same two birds. */
  matesKey: string;
  /** `undefined` for the broods of a deleted pair. */
  mates: Mates | undefined;
  /** Their latest pair record of the season, if they have one. */
  pair: Pair | undefined;
  tally: Tally;
}

/** Deferred, so that the tallies of a large loft can run in slices. */
type TallyJob = () => PairSeason;

/** The share of the progress bar for listing the jobs. */
const LISTING_SHARE = 0.1;

const getMatesKey = ({ cockId, henId }: Mates) => `${cockId} ${henId}`;

const getParents = ({ fatherId, motherId }: Bird): Mates => ({ cockId: fatherId, henId: motherId });

function listLivePairJobs(loft: Loft, livePairs: readonly Pair[], season: number, today: Day): TallyJob[] {
  return Object.entries(groupBy(livePairs, getMatesKey)).map(([matesKey, pairs]) => () => {
    const broods = pairs.flatMap((pair) => broodsOfPairIn(loft, pair, season));
    // Two birds that are paired twice in a season share their offspring without a brood.
    const offspring = new Set(pairs.flatMap((pair) => offspringOfPair(loft, pair, season)));
    const [pair] = pairs.sort((a, b) => compareText(b.startedOn, a.startedOn));
    return { season, matesKey, mates: pair, pair, tally: buildTally(loft, broods, offspring, today) };
  });
}

function listDeletedPairJobs(loft: Loft, season: number, today: Day): TallyJob[] {
  const orphanedBroods = broodsOfSeason(loft, season).filter(({ pairId }) => !loft.get('pair', pairId));
  return Object.entries(groupBy(orphanedBroods, ({ pairId }) => pairId)).map(([matesKey, broods]) => () => {
    const offspring = broods.flatMap(({ id }) => youngOfBrood(loft, id));
    return {
      season,
      matesKey,
      mates: undefined,
      pair: undefined,
      tally: buildTally(loft, broods, offspring, today),
    };
  });
}

/** For young that have parents but neither a brood nor a pair record, as after a spreadsheet import. */
function listUnrecordedPairJobs(
  loft: Loft,
  livePairs: readonly Pair[],
  season: number,
  today: Day,
): TallyJob[] {
  const birds = difference(
    offspringOfSeason(loft, season).filter(({ broodId }) => !loft.get('brood', broodId)),
    livePairs.flatMap((pair) => offspringOfPair(loft, pair, season)),
  );
  const birdsByMates = groupBy(birds, (bird) => getMatesKey(getParents(bird)));
  return Object.entries(birdsByMates).map(([matesKey, siblings]) => () => {
    const [mates] = siblings.map(getParents);
    return { season, matesKey, mates, pair: undefined, tally: buildTally(loft, [], siblings, today) };
  });
}

/** Whether the row counts in a mean per pair. Without a pair record or broods, its weaned young are unknown. */
export const isRecordedPair = ({ pair, tally }: PairSeason): boolean =>
  pair !== undefined || tally.broods > 0;

export const tallyPair = (loft: Loft, pair: Pair, today: Day): Tally =>
  buildTally(loft, broodsOfPair(loft, pair.id), offspringOfPair(loft, pair), today);

/** Every season in which the two birds of `pair` were together, latest first. */
export function tallySeasonsOfMates(loft: Loft, pair: Pair, today: Day): PairSeason[] {
  const pairs = pairsOfBird(loft, pair.cockId).filter((other) => getMatesKey(other) === getMatesKey(pair));
  const records = [...pairs, ...pairs.flatMap(({ id }) => broodsOfPair(loft, id))];
  return uniq(records.map(({ season }) => season))
    .sort((a, b) => b - a)
    .flatMap((season) => listLivePairJobs(loft, pairs, season, today))
    .map((runJob) => runJob());
}

/** Tallies the whole loft in slices, latest season first. After an abort the result is incomplete. */
export async function computePairSeasons(
  loft: Loft,
  today: Day,
  { onProgress, signal }: { onProgress?: OnProgress; signal?: AbortSignal } = {},
): Promise<PairSeason[]> {
  const jobsBySeason: TallyJob[][] = [];
  await inSlices(
    listOffspringSeasons(loft),
    (season) => {
      const livePairs = pairsBreedingIn(loft, season);
      jobsBySeason.push([
        ...listLivePairJobs(loft, livePairs, season, today),
        ...listDeletedPairJobs(loft, season, today),
        ...listUnrecordedPairJobs(loft, livePairs, season, today),
      ]);
    },
    progressBetween(onProgress, 0, LISTING_SHARE),
  );

  const pairSeasons: PairSeason[] = [];
  await inSlices(
    jobsBySeason.flat(),
    (runJob) => {
      if (!signal?.aborted) pairSeasons.push(runJob());
    },
    progressBetween(onProgress, LISTING_SHARE, 1),
  );
  return pairSeasons;
}
