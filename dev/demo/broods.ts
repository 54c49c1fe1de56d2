import { DAYS_TO_CANDLE, DAYS_TO_WEAN, expectedHatchFor } from '@/lib/breeding/nest';
import type { EggLoss, Pair } from '@/lib/records';
import { plusDays, yearOf, type Day } from '@/lib/time/day';
import { range } from 'es-toolkit';

import type { Pigeon, Stock } from './stock';
import type { World } from './world';

export interface Couple {
  pair: Pair;
  cock: Pigeon;
  hen: Pigeon;
}

const EGG_COUNT = 2;
const DAYS_UNTIL_RINGED = 8;
const CHICK_COUNTS = [2, 2, 2, 2, 2, 2, 1, 1, 1, 0];
const EGG_LOSSES: EggLoss[] = ['clear', 'clear', 'clear', 'deadInShell', 'deadInShell', 'broken'];

/** Adds one brood in the state that it has reached by `today`, and returns its ringed young. */
export function raiseBrood(
  { random, today, add }: World,
  stock: Stock,
  { pair, cock, hen }: Couple,
  layDate: Day,
) {
  const expectedHatch = expectedHatchFor(layDate);
  const weaningDay = plusDays(expectedHatch, DAYS_TO_WEAN);
  const isHatched = expectedHatch < today;
  const isRinged = plusDays(expectedHatch, DAYS_UNTIL_RINGED) < today;
  const hatched = isHatched ? random.pick(CHICK_COUNTS) : 0;
  const survivorCount = hatched && random.bool(0.1) ? hatched - 1 : hatched;
  const ringedCount = isRinged ? Math.min(survivorCount, stock.room()) : 0;
  const brood = add('brood', layDate, {
    pairId: pair.id,
    season: yearOf(layDate),
    layDate,
    expectedHatch,
    eggs: EGG_COUNT,
    hatched,
    ...(plusDays(layDate, DAYS_TO_CANDLE) < today && { candled: true }),
    ...(isHatched &&
      hatched < EGG_COUNT && { lostEggs: range(EGG_COUNT - hatched).map(() => random.pick(EGG_LOSSES)) }),
    ...(isRinged && ringedCount < hatched && { died: hatched - ringedCount }),
    ...(ringedCount > 0 && weaningDay < today && { weanedOn: weaningDay }),
  });
  return range(ringedCount).map(() => stock.ring(expectedHatch, brood.id, cock, hen));
}
