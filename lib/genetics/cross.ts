import { memoize } from 'es-toolkit';

import { combineIndependent, normalise, type Distribution, type Outcome } from './distribution';
import type { Genotype, KnownSex } from './genotype';
import { inheritAutosomal, inheritZ, joinLoci, type ParentGenes } from './inheritance';
import { LOCI, LOCUS_BY_ID, Z_LOCI, type Locus } from './loci';
import { expressLoci, isSamePhenotype, type Mask, type Phenotype } from './phenotype';
import { isLethal } from './risks';

const { al, z, e, S, C, Ts1, Ts2, ts3 } = LOCUS_BY_ID;
/** Loci that are linked or mask each other share a group, and a group masks only later ones. */
const INTERACTING_GROUPS = [[al], [z, e, ...Z_LOCI], [S], [C, Ts1, Ts2, ts3]];
const INDEPENDENT_LOCI = LOCI.filter((locus) => !INTERACTING_GROUPS.flat().includes(locus));
export const GROUPS = [...INTERACTING_GROUPS, ...INDEPENDENT_LOCI.map((locus) => [locus])];

/** The genotypes of one group of loci that look alike. */
export interface Branch {
  loci: readonly Locus[];
  phenotype: Phenotype;
  masks: readonly Mask[];
  probability: number;
  genotypes: Outcome<Genotype>[];
}

/** The young of one sex from two parents. */
export interface Cross {
  getBranches(loci: readonly Locus[], previousMasks: readonly Mask[]): Branch[];
}

/** A linked list with one branch of each group, which together make one colour. */
export interface ColourPath {
  probability: number;
  branch?: Branch;
  previous?: ColourPath;
}

/** The genotypes at `loci` among the surviving young. */
function inheritGroup(
  sire: ParentGenes,
  dam: ParentGenes,
  sex: KnownSex,
  loci: readonly Locus[],
): Distribution<Genotype> {
  const autosomalLoci = loci.filter(({ isSexLinked }) => !isSexLinked);
  const autosomal = joinLoci(autosomalLoci, (locus) =>
    normalise(inheritAutosomal(sire, dam, locus).filter(({ value }) => !isLethal(locus, value))),
  );
  if (autosomalLoci.length === loci.length) return autosomal;
  return combineIndependent(autosomal, inheritZ(sire, dam, sex), (a, b) => ({ ...a, ...b }));
}

function groupByPhenotype(
  loci: readonly Locus[],
  genotypes: Distribution<Genotype>,
  previousMasks: readonly Mask[],
): Branch[] {
  const branches = new Map<string, Branch>();
  for (const outcome of genotypes) {
    const { phenotype, masks } = expressLoci(loci, outcome.value, previousMasks);
    const key = loci.map(({ id }) => phenotype[id]).join();
    const branch: Branch = branches.get(key) ?? { loci, phenotype, masks, probability: 0, genotypes: [] };
    branch.probability += outcome.probability;
    branch.genotypes.push(outcome);
    branches.set(key, branch);
  }
  return [...branches.values()];
}

const getMaskKey = (masks: readonly Mask[]) => masks.map(({ id }) => id).join();

export function createCross(sire: ParentGenes, dam: ParentGenes, sex: KnownSex): Cross {
  const getGroup = memoize((loci: readonly Locus[]) => {
    const genotypes = inheritGroup(sire, dam, sex, loci);
    const expressGroup = (masks: readonly Mask[]) => groupByPhenotype(loci, genotypes, masks);
    return { getBranches: memoize(expressGroup, { getCacheKey: getMaskKey }) };
  });
  return { getBranches: (loci, masks) => getGroup(loci).getBranches(masks) };
}

const keepLikeliest = (paths: ColourPath[], limit: number) =>
  paths.length > limit ? paths.sort((a, b) => b.probability - a.probability).slice(0, limit) : paths;

/**
 * The `limit` likeliest colours, in no set order. Paths with the same masks have the same continuations,
 * so pruning each such state to `limit` paths is exact (k-best Viterbi) and avoids the full Punnett square.
 */
export function findLikeliestColours(cross: Cross, limit: number): ColourPath[] {
  type State = { masks: readonly Mask[]; paths: ColourPath[] };
  let states: State[] = [{ masks: [], paths: [{ probability: 1 }] }];
  for (const loci of GROUPS) {
    const nextStates = new Map<string, State>();
    for (const { masks, paths } of states) {
      for (const branch of cross.getBranches(loci, masks)) {
        const key = getMaskKey(branch.masks);
        const next = nextStates.get(key) ?? { masks: branch.masks, paths: [] };
        for (const previous of paths)
          next.paths.push({ probability: previous.probability * branch.probability, branch, previous });
        nextStates.set(key, next);
      }
    }
    states = [...nextStates.values()].map(({ masks, paths }) => ({
      masks,
      paths: keepLikeliest(paths, limit),
    }));
  }
  return keepLikeliest(
    states.flatMap(({ paths }) => paths),
    limit,
  );
}

export function listBranches(path: ColourPath): Branch[] {
  const branches: Branch[] = [];
  for (let node: ColourPath | undefined = path; node?.branch; node = node.previous)
    branches.push(node.branch);
  return branches.reverse();
}

export const getPathPhenotype = (path: ColourPath): Phenotype =>
  listBranches(path).reduce<Phenotype>((joint, { phenotype }) => Object.assign(joint, phenotype), {});

/** The share of the surviving young that have `phenotype`. */
export function getColourProbability(cross: Cross, phenotype: Phenotype): number {
  let probability = 1;
  let masks: readonly Mask[] = [];
  for (const loci of GROUPS) {
    const branches = cross.getBranches(loci, masks);
    const branch = branches.find((candidate) => isSamePhenotype(candidate.phenotype, phenotype, loci));
    if (!branch) return 0;
    probability *= branch.probability;
    masks = branch.masks;
  }
  return probability;
}
