import { minBy, sumBy } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { childrenOf } from '@/lib/loft/relations';
import type { Bird, Sex } from '@/lib/records';

import type { Genotype, KnownSex } from '../genotype';
import type { Locus } from '../loci';
import { getEvidence, type Evidence } from './evidence';
import { isPossibleChild } from './trio';

export const GENETIC_FIELDS = ['sex', 'colourId', 'fatherId', 'motherId', 'genotype'] as const;
/** Ancestors tell most about a bird, so the search reaches them first. */
const DISTANCE = { parent: 2, child: 5, sibling: 7, mate: 7 };

/** The fields of a saved or unsaved bird that inference reads. */
export type GeneticRecord = Pick<Bird, 'id' | (typeof GENETIC_FIELDS)[number]>;

export interface Member {
  /** Undefined for a parent that is not on record. */
  bird: GeneticRecord | undefined;
  evidence: Evidence;
  /** Its own assumed genotype, or else that of the relative through which the search reached it. */
  assumed: Genotype;
  birthFamily?: Family;
  /** All families in the graph that it belongs to, `birthFamily` included. */
  families: Family[];
}

export interface Family {
  sire: Member;
  dam: Member;
  children: Member[];
}

export interface FamilyGraph {
  subject: Member;
  /** Nearest to `subject` first. */
  families: Family[];
  /** Two members are related along more than one path. */
  hasLoops: boolean;
  /** The loci at which any member has a mutant allele. */
  mutantLoci: Set<Locus>;
}

/** A link to a deleted bird, to the bird itself or to one of another sex counts as missing. */
export function findParent(loft: Loft, bird: GeneticRecord, sex: KnownSex): GeneticRecord | undefined {
  const parent = loft.get('bird', sex === 'cock' ? bird.fatherId : bird.motherId);
  return parent?.sex === sex && parent.id !== bird.id ? parent : undefined;
}

/**
 * The families around `bird`: all of its own, then those of its nearest relatives up to about
 * `familyLimit`. A child whose parents cannot give its colour is left out of their family.
 */
export function buildFamilyGraph(loft: Loft, bird: GeneticRecord, familyLimit: number): FamilyGraph {
  const members = new Map<string, Member>();
  const families: Family[] = [];
  const visitedChildIds = new Set<string>();
  const expanded = new Set<Member>();
  const frontier = new Map<Member, number>();

  function getMember(record: GeneticRecord | undefined, sex: Sex, fallback: Genotype): Member {
    const known = record && members.get(record.id);
    if (known) return known;
    const evidence = getEvidence(loft, record ?? { sex });
    const member = { bird: record, evidence, assumed: evidence.assumed ?? fallback, families: [] };
    if (record) members.set(record.id, member);
    return member;
  }

  function addBirthFamily(child: GeneticRecord, fallback: Genotype) {
    if (visitedChildIds.has(child.id)) return;
    const father = findParent(loft, child, 'cock');
    const mother = findParent(loft, child, 'hen');
    if (!father && !mother) return;
    // Children with a missing parent need not share that parent, so each has a family of its own.
    const siblings =
      father && mother ? childrenOf(loft, mother.id).filter(({ fatherId }) => fatherId === father.id) : [];
    const sire = getMember(father, 'cock', fallback);
    const dam = getMember(mother, 'hen', fallback);
    const family: Family = { sire, dam, children: [] };
    // `child` may be an unsaved draft, which the loft does not list among the siblings.
    for (const sibling of [child, ...siblings.filter(({ id }) => id !== child.id)]) {
      visitedChildIds.add(sibling.id);
      const member = getMember(sibling, sibling.sex, fallback);
      const isOwnParent = member === sire || member === dam;
      if (isOwnParent || !isPossibleChild({ sire: sire.evidence, dam: dam.evidence, child: member.evidence }))
        continue;
      member.birthFamily = family;
      family.children.push(member);
    }
    for (const member of [sire, dam, ...family.children]) member.families.push(family);
    families.push(family);
  }

  function enqueue(member: Member, distance: number) {
    const hasChildren = childrenOf(loft, member.bird?.id).length > 0;
    if (hasChildren && !expanded.has(member))
      frontier.set(member, Math.min(distance, frontier.get(member) ?? Infinity));
  }

  function expand(member: Member, distance: number) {
    frontier.delete(member);
    expanded.add(member);
    if (!member.bird) return;
    for (const record of [member.bird, ...childrenOf(loft, member.bird.id)])
      addBirthFamily(record, member.assumed);
    for (const family of member.families) {
      const isChild = family === member.birthFamily;
      for (const parent of [family.sire, family.dam])
        enqueue(parent, distance + (isChild ? DISTANCE.parent : DISTANCE.mate));
      for (const child of family.children)
        enqueue(child, distance + (isChild ? DISTANCE.sibling : DISTANCE.child));
    }
  }

  const subject = getMember(bird, bird.sex, {});
  expand(subject, 0);
  while (families.length < familyLimit) {
    const nearest = minBy([...frontier], ([, distance]) => distance);
    if (!nearest) break;
    expand(...nearest);
  }
  const distinctEvidence = new Set([...members.values()].map(({ evidence }) => evidence));
  const mutantLoci = new Set([...distinctEvidence].flatMap((evidence) => evidence.mutantLoci));
  const linkCount = sumBy([...members.values()], (member) => Math.max(0, member.families.length - 1));
  return { subject, families, hasLoops: linkCount >= families.length, mutantLoci };
}
