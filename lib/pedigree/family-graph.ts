/**
 * Full siblings have the same kinship to every bird that descends from neither, so one node stands for a
 * whole family. Only a bird with young in several families needs a node of its own.
 */
export interface KinshipNode {
  /** The nodes of the two parents. For an individual, both are the node of its family. */
  sireNode: number;
  damNode: number;
  isIndividual: boolean;
  /** The last node that is derived from this one; 0 if there is none. */
  lastDependent: number;
}

export interface FamilyGraph {
  /** In topological order. */
  nodes: KinshipNode[];
  familyByBird: Int32Array;
  nodeByFamily: Int32Array;
}

export const UNKNOWN_NODE = 0;
/** The family of all birds without a known parent. */
const FOUNDER_NODE = 1;
export const FIRST_DERIVED_NODE = 2;

/** Family 0 holds the founders. Siblings that are far apart may get separate families, which only costs time. */
function groupFamilies(sires: Int32Array, dams: Int32Array) {
  const firstChildren = [0];
  const familyByBird = new Int32Array(sires.length);
  const latestFamilyByParent = new Int32Array(sires.length);
  const familyCountByParent = new Int32Array(sires.length);
  for (let bird = 1; bird < sires.length; bird++) {
    const sire = sires[bird]!;
    const dam = dams[bird]!;
    const parent = dam || sire;
    const firstChild = firstChildren[latestFamilyByParent[parent]!]!;
    if (sires[firstChild] !== sire || dams[firstChild] !== dam) {
      latestFamilyByParent[parent] = firstChildren.length;
      firstChildren.push(bird);
      familyCountByParent[sire]!++;
      familyCountByParent[dam]!++;
    }
    familyByBird[bird] = latestFamilyByParent[parent]!;
  }
  return { firstChildren, familyByBird, familyCountByParent };
}

/** `sires` and `dams` are those of a `NumberedPedigree`. */
export function buildFamilyGraph(sires: Int32Array, dams: Int32Array): FamilyGraph {
  const { firstChildren, familyByBird, familyCountByParent } = groupFamilies(sires, dams);
  const nodes: KinshipNode[] = [];
  const nodeByFamily = new Int32Array(firstChildren.length);
  const individualNodeByBird = new Int32Array(sires.length);

  function addNode(sireNode: number, damNode: number, isIndividual: boolean): number {
    const index = nodes.length;
    nodes.push({ sireNode, damNode, isIndividual, lastDependent: 0 });
    nodes[sireNode]!.lastDependent = index;
    nodes[damNode]!.lastDependent = index;
    return index;
  }

  function getParentNode(parent: number): number {
    if (parent === 0) return UNKNOWN_NODE;
    const familyNode = nodeByFamily[familyByBird[parent]!]!;
    if (familyCountByParent[parent] === 1) return familyNode;
    return (individualNodeByBird[parent] ||= addNode(familyNode, familyNode, true));
  }

  while (nodes.length < FIRST_DERIVED_NODE) addNode(UNKNOWN_NODE, UNKNOWN_NODE, false);
  nodeByFamily[0] = FOUNDER_NODE;
  for (let family = 1; family < firstChildren.length; family++) {
    const child = firstChildren[family]!;
    nodeByFamily[family] = addNode(getParentNode(sires[child]!), getParentNode(dams[child]!), false);
  }
  return { nodes, familyByBird, nodeByFamily };
}
