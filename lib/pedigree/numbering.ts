import type { Task } from './task';

export interface Parents {
  fatherId?: string;
  motherId?: string;
}

/** Returns `undefined` for an id without a record. Such a bird is a founder, and still links its young. */
export type GetParents = (id: string) => Parents | undefined;

/** Birds are indexed from 1, parents before their young. Index 0 is an unknown parent. */
export interface NumberedPedigree {
  sires: number[];
  dams: number[];
  /** In index order. Lacks the birds that are in an ancestry cycle or descend from one. */
  indexById: Map<string, number>;
}

interface Vertex extends Parents {
  id: string;
  children: Vertex[];
  pendingParentCount: number;
}

const BATCH_SIZE = 256;

function* collectAncestors(rootIds: Iterable<string>, getParents: GetParents): Task<Vertex[]> {
  const vertices: Vertex[] = [];
  const vertexById = new Map<string, Vertex>();
  function getOrAddVertex(id: string): Vertex {
    let vertex = vertexById.get(id);
    if (!vertex) {
      const { fatherId, motherId } = getParents(id) ?? {};
      vertex = { id, fatherId, motherId, children: [], pendingParentCount: 0 };
      vertexById.set(id, vertex);
      vertices.push(vertex);
    }
    return vertex;
  }
  function linkParent(child: Vertex, parentId: string | undefined) {
    if (parentId === undefined) return;
    getOrAddVertex(parentId).children.push(child);
    child.pendingParentCount++;
  }

  for (const id of rootIds) getOrAddVertex(id);
  // `vertices` is also the queue of this breadth-first search.
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index]!;
    linkParent(vertex, vertex.fatherId);
    linkParent(vertex, vertex.motherId);
    if (index % BATCH_SIZE === 0) yield;
  }
  return vertices;
}

/** 0 for an unknown bird, and `undefined` for one whose ancestry contains a cycle. */
export const getBirdIndex = ({ indexById }: NumberedPedigree, id: string | undefined): number | undefined =>
  id === undefined ? 0 : indexById.get(id);

/**
 * Sorts `rootIds` and all their ancestors topologically (Kahn's algorithm). Its generation-by-generation
 * order also keeps the kinship table small.
 */
export function* numberPedigree(rootIds: Iterable<string>, getParents: GetParents): Task<NumberedPedigree> {
  const vertices = yield* collectAncestors(rootIds, getParents);
  const pedigree: NumberedPedigree = { sires: [0], dams: [0], indexById: new Map() };
  const { sires, dams, indexById } = pedigree;
  const queue = vertices.filter((vertex) => vertex.pendingParentCount === 0);
  for (const { id, fatherId, motherId, children } of queue) {
    indexById.set(id, sires.length);
    sires.push(getBirdIndex(pedigree, fatherId)!);
    dams.push(getBirdIndex(pedigree, motherId)!);
    for (const child of children) if (--child.pendingParentCount === 0) queue.push(child);
    if (sires.length % BATCH_SIZE === 0) yield;
  }
  return pedigree;
}

/** The ids of one cycle in the ancestry of `parents`, each followed by its parent. Empty if there is none. */
export function findCycle(pedigree: NumberedPedigree, parents: Parents, getParents: GetParents): string[] {
  const findUnnumberedParent = ({ fatherId, motherId }: Parents = {}) =>
    [fatherId, motherId].find((id) => getBirdIndex(pedigree, id) === undefined);
  const visitedIds = new Set<string>();
  let id = findUnnumberedParent(parents);
  while (id !== undefined && !visitedIds.has(id)) {
    visitedIds.add(id);
    id = findUnnumberedParent(getParents(id));
  }
  const path = [...visitedIds];
  return id === undefined ? [] : path.slice(path.indexOf(id));
}
