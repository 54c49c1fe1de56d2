import type { Pair } from '@/lib/records';
import { plusDays, yearOf, type Day } from '@/lib/time/day';

import type { Pigeon, Stock } from './stock';
import type { World } from './world';

export interface Couple {
  pair: Pair;
  cock: Pigeon;
  hen: Pigeon;
}

/** One round of a pair, as far as it has got by today. */
export function raiseBrood(
  { random, today, add }: World,
  stock: Stock,
  { pair, cock, hen }: Couple,
  layDate: Day,
) {
  const expectedHatch = plusDays(layDate, 18);
  const isRinged = plusDays(expectedHatch, 8) < today;
  const chicks = random.pick([2, 2, 2, 2, 2, 2, 1, 1, 1, 0]);
  const hatched = expectedHatch < today ? Math.min(chicks, isRinged ? stock.room() : chicks) : 0;
  const brood = add('brood', layDate, {
    pairId: pair.id,
    season: yearOf(layDate),
    layDate,
    expectedHatch,
    eggs: 2,
    hatched,
  });
  return isRinged
    ? Array.from({ length: hatched }, () => stock.ring(expectedHatch, brood.id, cock, hen))
    : [];
}
