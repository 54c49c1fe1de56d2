import { compact } from 'es-toolkit';

import { PARENT_ROLES } from '@/lib/birds/rules';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';

export const TREE_GENERATION_COUNT = 4;

export interface AncestorSlot {
  /** An `id` without a `bird` is a deleted ancestor. */
  id?: string;
  bird?: Bird;
  sex: 'cock' | 'hen';
  /** The letter that all slots of a repeated ancestor share. */
  marker?: string;
}

export interface RepeatedAncestor {
  id: string;
  count: number;
  marker: string;
}

export interface AncestorTree {
  /** The parents first. Slot `n` has its father at `2n` and its mother at `2n + 1` of the next generation. */
  generations: AncestorSlot[][];
  /** The nearest first. */
  repeated: RepeatedAncestor[];
}

const FIRST_MARKER_CODE = 'A'.charCodeAt(0);

function findRepeatedAncestors(slots: readonly AncestorSlot[]): RepeatedAncestor[] {
  const countById = new Map<string, number>();
  for (const id of compact(slots.map((slot) => slot.id))) countById.set(id, (countById.get(id) ?? 0) + 1);
  return [...countById]
    .filter(([, count]) => count > 1)
    .map(([id, count], index) => ({ id, count, marker: String.fromCharCode(FIRST_MARKER_CODE + index) }));
}

/** Its depth is fixed, so an ancestry cycle only shows as repeated ancestors. */
export function buildAncestorTree(
  loft: Loft,
  bird: Bird,
  generationCount = TREE_GENERATION_COUNT,
): AncestorTree {
  const generations: AncestorSlot[][] = [];
  let children: (Bird | undefined)[] = [bird];
  while (generations.length < generationCount) {
    const slots = children.flatMap((child) =>
      PARENT_ROLES.map(({ field, sex }) => ({
        id: child?.[field],
        bird: loft.get('bird', child?.[field]),
        sex,
      })),
    );
    generations.push(slots);
    children = slots.map((slot) => slot.bird);
  }
  const repeated = findRepeatedAncestors(generations.flat());
  for (const slot of generations.flat()) slot.marker = repeated.find(({ id }) => id === slot.id)?.marker;
  return { generations, repeated };
}
