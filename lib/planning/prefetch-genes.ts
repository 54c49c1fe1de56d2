import { inferGenes } from '@/lib/genetics/bird-genes';
import { LOCI } from '@/lib/genetics/loci';
import type { Loft } from '@/lib/loft/loft';
import type { Task } from '@/lib/pedigree/task';

import type { Couple } from './pairing';

/** About the number of cards that a list renders at first. */
const PREFETCHED_COUPLE_COUNT = 8;

/** Fills the gene cache for the first couples, so that their cards need no inference while they render. */
export function* prefetchGenes(loft: Loft, couples: readonly Couple[]): Task<void> {
  for (const bird of couples.slice(0, PREFETCHED_COUPLE_COUNT).flatMap(({ cock, hen }) => [cock, hen])) {
    const genes = inferGenes(loft, bird);
    for (const locus of LOCI) {
      genes.getLocus(locus);
      yield;
    }
  }
}
