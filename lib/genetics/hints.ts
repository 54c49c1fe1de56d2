import type { Loft } from '@/lib/loft/loft';
import { childrenOf } from '@/lib/loft/relations';
import type { Sex } from '@/lib/records';

import { KNOWN_SEXES, type KnownSex } from './genotype';
import { getEvidence, type Evidence } from './inference/evidence';
import { buildFamilyGraph, findParent, type GeneticRecord } from './inference/family-graph';
import { propagate } from './inference/propagation';
import { isSatisfiable, multiplyWeights } from './inference/states';
import { isPossibleChild, listPossibleMatings, type Trio } from './inference/trio';
import { LOCUS_BY_ID } from './loci';

const FAMILY_LIMIT = 12;

export type ColourHint =
  /** The colour settles the sex, which is not recorded or is recorded differently. */
  | { kind: 'sex'; sex: KnownSex }
  | {
      kind:
        | 'impossible'
        | 'impossibleAshRed'
        | 'impossibleWithRelatives'
        | 'entriesRejected'
        | 'entriesImpossible';
    };

function getTrio(loft: Loft, bird: GeneticRecord, child: Evidence): Trio {
  const getParentEvidence = (sex: KnownSex) => getEvidence(loft, findParent(loft, bird, sex) ?? { sex });
  return { sire: getParentEvidence('cock'), dam: getParentEvidence('hen'), child };
}

/** Returns a test of evidence against what the bird's parents can give, as their other relatives reveal them. */
function createInheritanceTest(loft: Loft, bird: GeneticRecord): (child: Evidence) => boolean {
  const graph = buildFamilyGraph(
    loft,
    { ...bird, sex: 'unknown', colourId: undefined, genotype: undefined },
    FAMILY_LIMIT,
  );
  const families = graph.families.filter(({ sire, dam }) => sire !== graph.subject && dam !== graph.subject);
  const constraints = [...graph.mutantLoci]
    .map((locus) => ({ locus, weights: propagate({ ...graph, families }, locus) }))
    // A contradiction among the relatives says nothing about this bird.
    .filter(({ weights }) => isSatisfiable(weights));
  return (child) =>
    constraints.every(({ locus, weights }) =>
      isSatisfiable(multiplyWeights(weights, child.getWeights(locus))),
    );
}

function findInheritanceHint(loft: Loft, bird: GeneticRecord): ColourHint | undefined {
  const getColourEvidence = (sex: Sex) => getEvidence(loft, { colourId: bird.colourId, sex });
  const recorded = getTrio(loft, bird, getColourEvidence(bird.sex));
  const { phenotype } = recorded.child;
  if (!phenotype) return undefined;

  const canInherit = createInheritanceTest(loft, bird);
  const possibleSexes = KNOWN_SEXES.filter((sex) =>
    isPossibleChild({ ...recorded, child: getColourEvidence(sex) }),
  );
  const fittingSexes = possibleSexes.filter((sex) => canInherit(getColourEvidence(sex)));
  const [sex] = fittingSexes;
  if (fittingSexes.length > 1 || sex === bird.sex) return undefined;
  const isSexProven = bird.sex !== 'unknown' && childrenOf(loft, bird.id).length > 0;
  if (sex && !isSexProven) return { kind: 'sex', sex };
  if (possibleSexes.some((possible) => bird.sex === possible || bird.sex === 'unknown'))
    return { kind: 'impossibleWithRelatives' };
  const isUnexplainedAshRed = phenotype.b === 'BA' && !listPossibleMatings(recorded, LOCUS_BY_ID.b).length;
  return { kind: isUnexplainedAshRed ? 'impossibleAshRed' : 'impossible' };
}

/** What to point out about a bird's colour and entered genes. No hint ever blocks a record. */
export function findColourHint(loft: Loft, bird: GeneticRecord): ColourHint | undefined {
  const inheritanceHint = findInheritanceHint(loft, bird);
  if (inheritanceHint) return inheritanceHint;
  const evidence = getEvidence(loft, bird);
  if (evidence.rejectedLoci.length) return { kind: 'entriesRejected' };
  return isPossibleChild(getTrio(loft, bird, evidence)) ? undefined : { kind: 'entriesImpossible' };
}
