import { numberPedigree } from '@/lib/pedigree/numbering';
import { runTask } from '@/lib/pedigree/task';

import type { RowDraft } from './drafts';
import type { ParentIndex } from './parent-index';
import type { ParentReference } from './row-identity';

/**
 * Sorts by ring year, and within a year parents before their young. A bird is then linked before it has
 * children, so the cycle check, which visits all its ancestors, rarely has to run.
 */
export async function sortOldestFirst(drafts: readonly RowDraft[], index: ParentIndex): Promise<RowDraft[]> {
  const draftsById = new Map(drafts.map((draft) => [draft.bird.id, draft]));
  const findParentId = (reference: ParentReference | undefined) => {
    const candidates = reference ? index.findExact(reference) : [];
    return candidates.length === 1 ? candidates[0]?.bird.id : undefined;
  };
  const { indexById } = await runTask(
    numberPedigree(draftsById.keys(), (id) => ({
      fatherId: findParentId(draftsById.get(id)?.row.father),
      motherId: findParentId(draftsById.get(id)?.row.mother),
    })),
  );
  const numbered = [...indexById.keys()].flatMap((id) => draftsById.get(id) ?? []);
  const cyclic = drafts.filter(({ bird }) => !indexById.has(bird.id));
  return [...numbered, ...cyclic].sort((a, b) => a.bird.ringYear - b.bird.ringYear);
}
