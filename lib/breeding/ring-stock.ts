import { orderBy } from 'es-toolkit';

import { birdsWithRing, nextFreeRing, ringAfter, serialOf } from '@/lib/birds/ring';
import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { Bird, RingStock } from '@/lib/records';

export const MAX_RUN = 5000;

const ringedIn = lookup('bird', (bird) => [bird.broodId ? bird.ringYear : undefined]);

export const runLength = ({ firstRing, lastNumber }: Pick<RingStock, 'firstRing' | 'lastNumber'>): number =>
  lastNumber - serialOf(firstRing) + 1;

/** The unused rings of a run. Those after the last one used come first, since a skipped ring is often lost. */
export function freeRings(loft: Loft, stock: RingStock): string[] {
  const skipped: string[] = [];
  let ahead: string[] = [];
  let ringNumber: string | undefined = stock.firstRing;
  for (let left = Math.min(runLength(stock), MAX_RUN); ringNumber && left > 0; left--) {
    if (birdsWithRing(loft, { ringNumber, ringYear: stock.year }).length) {
      skipped.push(...ahead);
      ahead = [];
    } else ahead.push(ringNumber);
    ringNumber = ringAfter(ringNumber);
  }
  return [...ahead, ...skipped];
}

const isLater = (a: Bird, b: Bird) =>
  a.createdAt === b.createdAt ? serialOf(a.ringNumber) > serialOf(b.ringNumber) : a.createdAt > b.createdAt;

/** Rings for the next chicks: from the year's stock, or without one, those after the last ring used. */
export function nextRings(
  loft: Loft,
  ringYear: number,
  breedId: string | undefined,
  count: number,
): string[] {
  const stocks = loft
    .all('ringStock')
    .filter((stock) => stock.year === ringYear && (stock.breedId ?? breedId) === breedId);
  if (stocks.length) {
    const ownSizeFirst = orderBy(stocks, [(stock) => !stock.breedId, 'createdAt'], ['asc']);
    return ownSizeFirst.flatMap((stock) => freeRings(loft, stock)).slice(0, count);
  }
  const ringed = ringedIn(loft, ringYear);
  let ringNumber = ringed.length ? ringed.reduce((a, b) => (isLater(a, b) ? a : b)).ringNumber : undefined;
  const rings: string[] = [];
  while (rings.length < count && (ringNumber &&= nextFreeRing(loft, { ringNumber, ringYear })))
    rings.push(ringNumber);
  return rings;
}
