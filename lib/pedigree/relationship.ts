import { compact, intersection, uniq } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';

/**
 * Closest first. A rule applies if `sharedCount` birds or couples are `ownDepth` generations above the bird
 * and `relativeDepth` generations above its relative.
 */
const RULES = [
  { name: 'parent', ownDepth: 1, relativeDepth: 0, shared: 'birds', sharedCount: 1 },
  { name: 'child', ownDepth: 0, relativeDepth: 1, shared: 'birds', sharedCount: 1 },
  { name: 'fullSibling', ownDepth: 1, relativeDepth: 1, shared: 'couples', sharedCount: 1 },
  { name: 'halfSibling', ownDepth: 1, relativeDepth: 1, shared: 'birds', sharedCount: 1 },
  { name: 'grandparent', ownDepth: 2, relativeDepth: 0, shared: 'birds', sharedCount: 1 },
  { name: 'grandchild', ownDepth: 0, relativeDepth: 2, shared: 'birds', sharedCount: 1 },
  { name: 'parentSibling', ownDepth: 2, relativeDepth: 1, shared: 'couples', sharedCount: 1 },
  { name: 'siblingChild', ownDepth: 1, relativeDepth: 2, shared: 'couples', sharedCount: 1 },
  { name: 'doubleCousin', ownDepth: 2, relativeDepth: 2, shared: 'couples', sharedCount: 2 },
  { name: 'greatGrandparent', ownDepth: 3, relativeDepth: 0, shared: 'birds', sharedCount: 1 },
  { name: 'greatGrandchild', ownDepth: 0, relativeDepth: 3, shared: 'birds', sharedCount: 1 },
  { name: 'parentHalfSibling', ownDepth: 2, relativeDepth: 1, shared: 'birds', sharedCount: 1 },
  { name: 'halfSiblingChild', ownDepth: 1, relativeDepth: 2, shared: 'birds', sharedCount: 1 },
  { name: 'cousin', ownDepth: 2, relativeDepth: 2, shared: 'couples', sharedCount: 1 },
  { name: 'halfCousin', ownDepth: 2, relativeDepth: 2, shared: 'birds', sharedCount: 1 },
  { name: 'parentCousin', ownDepth: 3, relativeDepth: 2, shared: 'couples', sharedCount: 1 },
  { name: 'cousinChild', ownDepth: 2, relativeDepth: 3, shared: 'couples', sharedCount: 1 },
  { name: 'secondCousin', ownDepth: 3, relativeDepth: 3, shared: 'couples', sharedCount: 1 },
] as const;
const MAX_DEPTH = 3;

export type Relationship = (typeof RULES)[number]['name'] | 'distant' | 'none';

/** The bird's ancestors and ancestral couples by depth; depth 0 is the bird itself. */
function listGenerations(loft: Loft, birdId: string) {
  const generations = [{ birds: [birdId], couples: [] as string[] }];
  for (let depth = 0; depth < MAX_DEPTH; depth++) {
    const children = compact(generations[depth]!.birds.map((id) => loft.get('bird', id)));
    const parentIds = children.map(({ fatherId, motherId }) => compact([fatherId, motherId]));
    generations.push({
      birds: uniq(parentIds.flat()),
      couples: uniq(parentIds.filter((ids) => ids.length === 2).map((ids) => ids.join())),
    });
  }
  return generations;
}

/** What `relativeId` is to `birdId`. `kinship` is the inbreeding coefficient of their young. */
export function findRelationship(
  loft: Loft,
  birdId: string,
  relativeId: string,
  kinship: number,
): Relationship {
  if (kinship === 0) return 'none';
  const own = listGenerations(loft, birdId);
  const relative = listGenerations(loft, relativeId);
  const rule = RULES.find(
    ({ ownDepth, relativeDepth, shared, sharedCount }) =>
      intersection(own[ownDepth]![shared], relative[relativeDepth]![shared]).length >= sharedCount,
  );
  return rule?.name ?? 'distant';
}
