import { PARENT_ROLES } from '@/lib/birds/rules';
import { changed, existing, type Action } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';
import { inSlices } from '@/lib/time/slices';

export interface ParentLink {
  child: Bird;
  parent: Bird;
  field: (typeof PARENT_ROLES)[number]['field'];
}

/**
 * Returns disjoint loops as bird ids, each followed by one of its parents. The depth-first search is
 * iterative, because a pedigree can be deeper than the call stack.
 */
export async function findAncestryLoops(loft: Loft): Promise<string[][]> {
  const loops: string[][] = [];
  const finishedIds = new Set<string>();
  const pathIndexes = new Map<string, number>();

  function findUnfinishedParent(id: string | undefined) {
    const bird = loft.get('bird', id);
    return [bird?.fatherId, bird?.motherId].find((parentId) => parentId && !finishedIds.has(parentId));
  }

  function searchAncestors({ id }: Bird) {
    if (finishedIds.has(id)) return;
    const path = [id];
    pathIndexes.set(id, 0);
    while (path.length > 0) {
      const parentId = findUnfinishedParent(path[path.length - 1]);
      const loopStart = parentId ? pathIndexes.get(parentId) : undefined;
      if (parentId && loopStart === undefined) {
        pathIndexes.set(parentId, path.length);
        path.push(parentId);
      } else {
        const removedIds = path.splice(loopStart ?? -1);
        if (loopStart !== undefined) loops.push(removedIds);
        for (const removedId of removedIds) finishedIds.add(removedId);
      }
    }
  }

  await inSlices(loft.all('bird'), searchAncestors);
  return loops;
}

/** The links that form a loop; empty if one of them no longer exists. */
export function listLoopLinks(loft: Loft, birdIds: readonly string[]): ParentLink[] {
  const links = birdIds.flatMap((id, index) => {
    const child = loft.get('bird', id);
    const parent = loft.get('bird', birdIds[(index + 1) % birdIds.length]);
    if (!child || !parent) return [];
    const role = PARENT_ROLES.find(({ field }) => child[field] === parent.id);
    return role ? [{ child, parent, field: role.field }] : [];
  });
  return links.length === birdIds.length ? links : [];
}

export const removeParentLink =
  ({ child, field }: ParentLink): Action =>
  (loft) => [changed(existing(loft, 'bird', child.id), { [field]: undefined })];
