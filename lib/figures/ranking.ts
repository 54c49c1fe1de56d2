import type { Loft } from '@/lib/loft/loft';
import type { Pair } from '@/lib/records';
import { compareText } from '@/lib/text/compare';

import { computeMetric, type Metric } from './metrics';
import type { PairSeason } from './pair-seasons';
import { sumTallies, type Tally } from './tally';

export const GROUPINGS = ['pair', 'cock', 'hen', 'breed'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** Group keys that no record id can equal, because they contain a space. */
export const UNKNOWN_KEY = 'not known';
export const CROSS_KEY = 'mixed breeds';

export interface Group {
  /** A `matesKey`, a bird id, a breed id, a season, or one of the keys above. */
  key: string;
  /** The group's latest pair record. */
  pair: Pair | undefined;
  firstSeason: number;
  lastSeason: number;
  /** Each pair counts once for each of its seasons. */
  pairSeasonCount: number;
  tally: Tally;
}

export interface RankedGroup extends Group {
  /** From 1, and shared by groups with equal values. `undefined` if the metric has no value. */
  rank: number | undefined;
}

/** `pairSeasons` must be ordered latest season first. */
function groupPairSeasons(pairSeasons: readonly PairSeason[], getKey: (row: PairSeason) => string): Group[] {
  const groups = new Map<string, Group>();
  for (const row of pairSeasons) {
    const { season, pair, tally } = row;
    const key = getKey(row);
    const group = groups.get(key);
    if (group) {
      group.firstSeason = season;
      group.pairSeasonCount += 1;
      group.tally = sumTallies([group.tally, tally]);
    } else {
      groups.set(key, { key, pair, firstSeason: season, lastSeason: season, pairSeasonCount: 1, tally });
    }
  }
  return [...groups.values()];
}

/** One group for each season, latest first. */
export const groupBySeason = (pairSeasons: readonly PairSeason[]): Group[] =>
  groupPairSeasons(pairSeasons, ({ season }) => String(season));

function getGroupKey(loft: Loft, { matesKey, pair }: PairSeason, grouping: Grouping): string {
  if (grouping === 'pair') return matesKey;
  if (grouping === 'cock') return pair?.cockId ?? UNKNOWN_KEY;
  if (grouping === 'hen') return pair?.henId ?? UNKNOWN_KEY;
  const cockBreedId = loft.get('bird', pair?.cockId)?.breedId;
  const henBreedId = loft.get('bird', pair?.henId)?.breedId;
  if (cockBreedId && henBreedId && cockBreedId !== henBreedId) return CROSS_KEY;
  return cockBreedId ?? henBreedId ?? UNKNOWN_KEY;
}

const compareTallies = (a: Tally, b: Tally) =>
  b.topGrades - a.topGrades || b.marked - a.marked || b.weaned - a.weaned || b.offspring - a.offspring;

/** Best first by `metric`. Ties are ordered by v and hv, then marked young, then young. */
export function rankGroups(
  loft: Loft,
  pairSeasons: readonly PairSeason[],
  grouping: Grouping,
  metric: Metric,
): RankedGroup[] {
  const sorted = groupPairSeasons(pairSeasons, (row) => getGroupKey(loft, row, grouping))
    .map((group) => ({ group, value: computeMetric(group.tally, metric) }))
    .sort(
      (a, b) =>
        (b.value ?? -1) - (a.value ?? -1) ||
        compareTallies(a.group.tally, b.group.tally) ||
        compareText(a.group.key, b.group.key),
    );
  let rank = 0;
  return sorted.map(({ group, value }, index) => {
    if (value !== sorted[index - 1]?.value) rank = index + 1;
    return { ...group, rank: value === undefined ? undefined : rank };
  });
}

/** The latest season with any outcome, so that pairs planned in winter do not hide last year's results. */
export const findDefaultSeason = (pairSeasons: readonly PairSeason[]): number | undefined =>
  pairSeasons.find(({ tally }) => tally.fertile + tally.clear + tally.offspring > 0)?.season;
