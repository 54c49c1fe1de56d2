import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import { childrenOf } from '@/lib/loft/relations';
import type { Bird } from '@/lib/records';
import type { Day } from '@/lib/time/day';

import { youngTest } from './age';

const present = lookup('bird', (bird) => [bird.greyed ? undefined : 'flock']);

/** The birds that are in the loft now, in no set order. */
export const flockOf = (loft: Loft): readonly Bird[] => present(loft, 'flock');

export function flockCount(loft: Loft, today: Day) {
  const flock = flockOf(loft);
  const young = flock.filter(youngTest(loft, today)).length;
  return { total: flock.length, young, adults: flock.length - young };
}

/** Greyed young count; birds entered only for a pedigree do not. */
export const offspringOf = (loft: Loft, birdId: string): Bird[] =>
  childrenOf(loft, birdId).filter((child) => !child.ancestorOnly);

export const birdsOfVariety = {
  breed: lookup('bird', (bird) => [bird.breedId]),
  colourVariety: lookup('bird', (bird) => [bird.colourId]),
};
