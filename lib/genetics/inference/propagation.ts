import { WILD_TYPE, type Locus } from '../loci';
import type { Evidence } from './evidence';
import type { Family, FamilyGraph, Member } from './family-graph';
import {
  getChildLikelihood,
  getStateSpace,
  multiply,
  multiplyWeights,
  UNEXPECTED_WEIGHT,
  type Mating,
  type Weights,
} from './states';

/** Where the young show that a bird is not pure, the wild type is a far likelier cause than a new mutant. */
const UNEXPECTED_WILD_TYPE_WEIGHT = 1e-4;

/** A family at one locus, with the children that have no other family already multiplied in. */
interface Factor {
  family: Family;
  matings: { mating: Mating; weight: number }[];
  linkedChildren: Member[];
  /** The latest message from this family to each of its members. */
  messages: Map<Member, Weights>;
}

/** A member's own evidence. Without parents in the graph, alleles outside its assumed genotype are unlikely. */
export function getLocalWeights(member: Member, locus: Locus, hasParents: boolean): Weights {
  const weights = member.evidence.getWeights(locus);
  if (hasParents) return weights;
  const assumed = member.assumed[locus.id] ?? [WILD_TYPE];
  function weighAllele(allele: string) {
    if (assumed.includes(allele)) return 1;
    return allele === WILD_TYPE ? UNEXPECTED_WILD_TYPE_WEIGHT : UNEXPECTED_WEIGHT;
  }
  return getStateSpace(locus).states.map(
    ([first = WILD_TYPE, second = first], state) =>
      (weights[state] ?? 0) * weighAllele(first) * (second === first ? 1 : weighAllele(second)),
  );
}

function createFactor(family: Family, subject: Member, locus: Locus): Factor {
  const linkedChildren: Member[] = [];
  const leafCounts = new Map<Evidence, number>();
  for (const child of family.children) {
    if (child === subject || child.families.length > 1) linkedChildren.push(child);
    else leafCounts.set(child.evidence, (leafCounts.get(child.evidence) ?? 0) + 1);
  }
  const sireWeights = family.sire.evidence.getWeights(locus);
  const damWeights = family.dam.evidence.getWeights(locus);
  const matings = getStateSpace(locus)
    .matings.filter(({ sireState, damState }) => sireWeights[sireState] && damWeights[damState])
    .map((mating) => ({ mating, weight: 1 }));
  for (const [evidence, count] of leafCounts) {
    const weights = evidence.getWeights(locus);
    for (const entry of matings) {
      const likelihood = getChildLikelihood(entry.mating, weights);
      entry.weight = multiply(entry.weight, likelihood && Math.max(likelihood ** count, Number.MIN_VALUE));
    }
  }
  return { family, matings: matings.filter(({ weight }) => weight > 0), linkedChildren, messages: new Map() };
}

/**
 * The weights of the subject's states at `locus`, by belief propagation between families. They are exact in a
 * pedigree without loops and approximate with inbreeding. In both, only an impossible state gets zero.
 */
export function propagate({ subject, families, hasLoops }: FamilyGraph, locus: Locus): Weights {
  const { states } = getStateSpace(locus);
  const uniform = states.map(() => 1);
  const factors = new Map(families.map((family) => [family, createFactor(family, subject, locus)]));

  function getBelief(member: Member, excludedFamily?: Family): Weights {
    let belief = getLocalWeights(member, locus, member.birthFamily !== undefined);
    for (const family of member.families) {
      const message = family !== excludedFamily && factors.get(family)?.messages.get(member);
      if (message) belief = multiplyWeights(belief, message);
    }
    return belief;
  }

  function sendMessages({ family, matings, linkedChildren, messages }: Factor) {
    const { sire, dam } = family;
    const beliefs = new Map(
      [sire, dam, ...linkedChildren].map((member) => [member, getBelief(member, family)]),
    );
    for (const target of beliefs.keys()) {
      if (target !== subject && target.families.length === 1) continue;
      const getInput = (member: Member) => (member === target ? uniform : (beliefs.get(member) ?? uniform));
      const sireInput = getInput(sire);
      const damInput = getInput(dam);
      const childInputs = linkedChildren.map(getInput);
      const message = states.map(() => 0);
      for (const { mating, weight: leafWeight } of matings) {
        const { sireState, damState, childStates } = mating;
        let weight = multiply(leafWeight, multiply(sireInput[sireState] ?? 0, damInput[damState] ?? 0));
        for (const input of childInputs) weight = multiply(weight, getChildLikelihood(mating, input));
        const targetStates = target === sire ? [sireState] : target === dam ? [damState] : childStates;
        for (const state of targetStates) message[state] = (message[state] ?? 0) + weight;
      }
      messages.set(target, message);
    }
  }

  const outward = [...factors.values()];
  const inward = [...outward].reverse();
  // One inward sweep is exact on a tree. Further sweeps carry evidence along both paths of a loop.
  for (const sweep of hasLoops ? [inward, outward, inward] : [inward]) sweep.forEach(sendMessages);
  return getBelief(subject);
}
