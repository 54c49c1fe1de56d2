import { uniq } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import { broodsOfPair, broodsOfSeason, childrenOf, pairsOfSeason, youngOfBrood } from '@/lib/loft/relations';
import type { Bird, Brood, Pair } from '@/lib/records';
import { yearOf } from '@/lib/time/day';

const getBirdSeason = (bird: Bird): number => (bird.hatchDate ? yearOf(bird.hatchDate) : bird.ringYear);

const youngOf = (loft: Loft, broods: readonly Brood[]) => broods.flatMap(({ id }) => youngOfBrood(loft, id));

const youngWithoutBrood = (loft: Loft, pair: Pair) =>
  childrenOf(loft, pair.cockId).filter(
    (bird) =>
      bird.motherId === pair.henId &&
      !bird.ancestorOnly &&
      !loft.get('brood', bird.broodId) &&
      getBirdSeason(bird) === pair.season,
  );

export const broodsOfPairIn = (loft: Loft, pair: Pair, season?: number): Brood[] =>
  broodsOfPair(loft, pair.id).filter((brood) => brood.season === (season ?? brood.season));

/** The young of a pair, in one season or in all. Greyed birds count. */
export const offspringOfPair = (loft: Loft, pair: Pair, season?: number): Bird[] => [
  ...youngOf(loft, broodsOfPairIn(loft, pair, season)),
  ...((season ?? pair.season) === pair.season ? youngWithoutBrood(loft, pair) : []),
];

const findBirdsWithParents = lookup('bird', (bird) => {
  const isHomeBred = !bird.ancestorOnly && !bird.arrivedOn && !bird.sellerId;
  return isHomeBred && (bird.fatherId || bird.motherId) ? [getBirdSeason(bird)] : [];
});

const hasOwnParent = (loft: Loft, { fatherId, motherId }: Bird) =>
  [loft.get('bird', fatherId), loft.get('bird', motherId)].some((parent) => parent && !parent.ancestorOnly);

/** Includes young without a pair or brood record, because a spreadsheet import creates neither. */
export const offspringOfSeason = (loft: Loft, season: number): Bird[] => [
  ...youngOf(loft, broodsOfSeason(loft, season)),
  ...uniq([
    ...pairsOfSeason(loft, season).flatMap((pair) => youngWithoutBrood(loft, pair)),
    ...findBirdsWithParents(loft, season).filter(
      (bird) => !loft.get('brood', bird.broodId) && hasOwnParent(loft, bird),
    ),
  ]),
];

/** The pairs formed in a season, and older ones that still bred in it. */
export const pairsBreedingIn = (loft: Loft, season: number): Pair[] =>
  uniq([
    ...pairsOfSeason(loft, season),
    ...broodsOfSeason(loft, season).flatMap(({ pairId }) => loft.get('pair', pairId) ?? []),
  ]);

/** Newest first. */
export const breedingSeasons = (loft: Loft): number[] =>
  uniq([...pairsOfSeason.keys(loft), ...broodsOfSeason.keys(loft)]).sort((a, b) => b - a);

/** Newest first. A season may have pairs and no offspring yet. */
export const listOffspringSeasons = (loft: Loft): number[] =>
  uniq([...breedingSeasons(loft), ...findBirdsWithParents.keys(loft)]).sort((a, b) => b - a);
