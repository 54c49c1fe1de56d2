import type { Loft } from '@/lib/loft/loft';
import type { Pair } from '@/lib/records';
import { compareText } from '@/lib/text/compare';

import { computeMetric, type Metric } from './metrics';
import { isRecordedPair, type Mates, type PairSeason } from './pair-seasons';
import { sumTallies, type Tally } from './tally';

export const GROUPINGS = ['pair', 'cock', 'hen', 'breed'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** Group keys that no record id can equal, because they contain a space. */
const UNKNOWN_KEY = 'not known';
export const CROSS_KEY = 'mixed breeds';

export interface Group {
  /** A `matesKey`, a bird id, a breed id, a season, or one of the keys above. */
  key: string;
  /** The birds of the group's latest row. */
  mates: Mates | undefined;
  /** The group's latest pair record. */
  pair: Pair | undefined;
  firstSeason: number;
  lastSeason: number;
  /** Each recorded pair counts once for each of its seasons. */
  pairSeasonCount: number;
  tally: Tally;
}

export interface RankedGroup extends Group {
  /** From 1, and shared by groups that no tie-breaker separates. `undefined` if the metric has no value. */
  rank: number | undefined;
}

/** `pairSeasons` must be ordered latest season first. */
function groupPairSeasons(pairSeasons: readonly PairSeason[], getKey: (row: PairSeason) => string): Group[] {
  const groups = new Map<string, Group>();
  for (const row of pairSeasons) {
    const { season, mates, pair, tally } = row;
    const pairSeasonCount = isRecordedPair(row) ? 1 : 0;
    const key = getKey(row);
    const group = groups.get(key);
    if (group) {
      group.firstSeason = season;
      group.pair ??= pair;
      group.pairSeasonCount += pairSeasonCount;
      group.tally = sumTallies([group.tally, tally]);
    } else {
      groups.set(key, { key, mates, pair, firstSeason: season, lastSeason: season, pairSeasonCount, tally });
    }
  }
  return [...groups.values()];
}

/** One group for each season, latest first. */
export const groupBySeason = (pairSeasons: readonly PairSeason[]): Group[] =>
  groupPairSeasons(pairSeasons, ({ season }) => String(season));

function getGroupKey(loft: Loft, { matesKey, mates }: PairSeason, grouping: Grouping): string {
  if (grouping === 'pair') return matesKey;
  if (grouping === 'cock') return mates?.cockId ?? UNKNOWN_KEY;
  if (grouping === 'hen') return mates?.henId ?? UNKNOWN_KEY;
  const cockBreedId = loft.get('bird', mates?.cockId)?.breedId;
  const henBreedId = loft.get('bird', mates?.henId)?.breedId;
  if (cockBreedId && henBreedId && cockBreedId !== henBreedId) return CROSS_KEY;
  return cockBreedId ?? henBreedId ?? UNKNOWN_KEY;
}

const TIE_BREAKERS = ['topGrades', 'marked', 'weaned', 'offspring', 'fertility'] as const;

function compareTallies(a: Tally, b: Tally, metrics: readonly Metric[]): number {
  for (const metric of metrics) {
    const difference = (computeMetric(b, metric) ?? -1) - (computeMetric(a, metric) ?? -1);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Best first by `metric`, then by `TIE_BREAKERS`. */
export function rankGroups(
  loft: Loft,
  pairSeasons: readonly PairSeason[],
  grouping: Grouping,
  metric: Metric,
): RankedGroup[] {
  const metrics = [metric, ...TIE_BREAKERS];
  const groups = groupPairSeasons(pairSeasons, (row) => getGroupKey(loft, row, grouping)).sort(
    (a, b) => compareTallies(a.tally, b.tally, metrics) || compareText(a.key, b.key),
  );
  let rank = 1;
  return groups.map((group, index) => {
    const previous = groups[index - 1];
    if (previous && compareTallies(previous.tally, group.tally, metrics) !== 0) rank = index + 1;
    return { ...group, rank: computeMetric(group.tally, metric) === undefined ? undefined : rank };
  });
}

/** The latest season with any outcome, so that pairs planned in winter do not hide last year's results. */
export const findDefaultSeason = (pairSeasons: readonly PairSeason[]): number | undefined =>
  pairSeasons.find(({ tally }) => tally.fertile + tally.clear + tally.offspring > 0)?.season;
