import { Refusal } from '@/lib/text/message';

import {
  buildFamilyGraph,
  FIRST_DERIVED_NODE,
  UNKNOWN_NODE,
  type FamilyGraph,
  type KinshipNode,
} from './family-graph';
import { KinshipTable } from './kinship-table';
import type { Task } from './task';

/** The table takes 8 × rows² bytes. A line-bred loft of 20,000 birds needs about 400 rows. */
export const MAX_TABLE_ROWS = 10_000;
const NODES_PER_BATCH = 64;

/**
 * Gives each node a row of the kinship table from its creation to its last dependent, then reuses the row.
 * Row 0 stays zero: it serves unknown parents, founders and nodes without a dependent.
 */
function allocateRows(nodes: readonly KinshipNode[]) {
  const rowByNode = new Int32Array(nodes.length);
  const freeRows: number[] = [];
  let rowCount = 1;
  for (let node = FIRST_DERIVED_NODE; node < nodes.length; node++) {
    const { sireNode, damNode, lastDependent } = nodes[node]!;
    const sireRow = rowByNode[sireNode]!;
    const damRow = rowByNode[damNode]!;
    if (sireRow && nodes[sireNode]!.lastDependent === node) freeRows.push(sireRow);
    if (damRow && damRow !== sireRow && nodes[damNode]!.lastDependent === node) freeRows.push(damRow);
    if (lastDependent) rowByNode[node] = freeRows.pop() ?? rowCount++;
  }
  return { rowByNode, rowCount };
}

function mapNodesToBirds({ familyByBird, nodeByFamily }: FamilyGraph, valueByNode: Float64Array) {
  const valueByBird = new Float64Array(familyByBird.length);
  for (let bird = 1; bird < familyByBird.length; bird++)
    valueByBird[bird] = valueByNode[nodeByFamily[familyByBird[bird]!]!]!;
  return valueByBird;
}

const getSelfKinship = (inbreeding: number) => (1 + inbreeding) / 2;

/**
 * Wright's inbreeding coefficient of every bird, by bird index. `sires` and `dams` are those of a
 * `NumberedPedigree`. This is the tabular method, on a table of only the families whose young still breed.
 */
export function* computeInbreeding(sires: Int32Array, dams: Int32Array): Task<Float64Array> {
  const graph = buildFamilyGraph(sires, dams);
  const { nodes } = graph;
  yield;
  const { rowByNode, rowCount } = allocateRows(nodes);
  if (rowCount > MAX_TABLE_ROWS) throw new Refusal('pedigree.tooWide', { limit: MAX_TABLE_ROWS });
  const table = new KinshipTable(rowCount);
  const inbreedingByNode = new Float64Array(nodes.length);
  // An unknown parent's self-kinship is then 0, so it does not relate its young to each other.
  inbreedingByNode[UNKNOWN_NODE] = -1;

  for (let node = FIRST_DERIVED_NODE; node < nodes.length; node++) {
    if (node % NODES_PER_BATCH === 0) yield;
    const { sireNode, damNode, isIndividual } = nodes[node]!;
    const row = rowByNode[node]!;
    const sireRow = rowByNode[sireNode]!;
    const damRow = rowByNode[damNode]!;
    const inbreeding = isIndividual ? inbreedingByNode[sireNode]! : table.getKinship(sireRow, damRow);
    inbreedingByNode[node] = inbreeding;
    if (row === 0) continue;

    const sireKinship = getSelfKinship(inbreedingByNode[sireNode]!);
    const damKinship = getSelfKinship(inbreedingByNode[damNode]!);
    const siblingKinship = (sireKinship + damKinship + 2 * inbreeding) / 4;
    table.averageRows(row, sireRow, damRow);
    table.setDiagonal(row, isIndividual ? getSelfKinship(inbreeding) : siblingKinship);
  }
  return mapNodesToBirds(graph, inbreedingByNode);
}
