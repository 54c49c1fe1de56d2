import { Refusal } from '@/lib/text/message';

import { buildFamilyGraph, FIRST_DERIVED_NODE, UNKNOWN_NODE, type KinshipNode } from './family-graph';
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
  function releaseRow(node: number, dependent: number) {
    if (node >= FIRST_DERIVED_NODE && nodes[node]!.lastDependent === dependent)
      freeRows.push(rowByNode[node]!);
  }
  for (let node = FIRST_DERIVED_NODE; node < nodes.length; node++) {
    const { sireNode, damNode, lastDependent } = nodes[node]!;
    if (lastDependent) rowByNode[node] = freeRows.pop() ?? rowCount++;
    releaseRow(sireNode, node);
    if (damNode !== sireNode) releaseRow(damNode, node);
  }
  return { rowByNode, rowCount };
}

/** A bird's kinship to any earlier bird is the mean of its parents' kinships. Writes row and column. */
function averageRows(table: Float64Array, rowCount: number, row: number, sireRow: number, damRow: number) {
  const offset = row * rowCount;
  const sireOffset = sireRow * rowCount;
  const damOffset = damRow * rowCount;
  for (let column = 0, mirrored = row; column < rowCount; column++, mirrored += rowCount) {
    const kinship = (table[sireOffset + column]! + table[damOffset + column]!) / 2;
    table[offset + column] = kinship;
    table[mirrored] = kinship;
  }
}

/**
 * Wright's inbreeding coefficient of every bird, by bird index. `sires` and `dams` are those of a
 * `NumberedPedigree`. This is the tabular method, on a table of only the families whose young still breed.
 */
export function* computeInbreeding(sires: Int32Array, dams: Int32Array): Task<Float64Array> {
  const { nodes, familyByBird, nodeByFamily } = buildFamilyGraph(sires, dams);
  yield;
  const { rowByNode, rowCount } = allocateRows(nodes);
  if (rowCount > MAX_TABLE_ROWS) throw new Refusal('pedigree.tooWide', { limit: MAX_TABLE_ROWS });
  const table = new Float64Array(rowCount * rowCount);
  const inbreedingByNode = new Float64Array(nodes.length);
  // An unknown parent's self-kinship is then 0, so it does not relate its young to each other.
  inbreedingByNode[UNKNOWN_NODE] = -1;
  const getSelfKinship = (node: number) => (1 + inbreedingByNode[node]!) / 2;

  function evaluateNode(node: number) {
    const { sireNode, damNode, isIndividual } = nodes[node]!;
    const row = rowByNode[node]!;
    const sireRow = rowByNode[sireNode]!;
    const damRow = rowByNode[damNode]!;
    const inbreeding = isIndividual ? inbreedingByNode[sireNode]! : table[sireRow * rowCount + damRow]!;
    inbreedingByNode[node] = inbreeding;
    if (row === 0) return;
    averageRows(table, rowCount, row, sireRow, damRow);
    // A family's diagonal holds the kinship between two of its members.
    table[row * rowCount + row] = isIndividual
      ? getSelfKinship(node)
      : (getSelfKinship(sireNode) + getSelfKinship(damNode) + 2 * inbreeding) / 4;
  }

  for (let node = FIRST_DERIVED_NODE; node < nodes.length; node++) {
    evaluateNode(node);
    if (node % NODES_PER_BATCH === 0) yield;
  }
  return new Float64Array(sires.length).map(
    (_, bird) => inbreedingByNode[nodeByFamily[familyByBird[bird]!]!]!,
  );
}
