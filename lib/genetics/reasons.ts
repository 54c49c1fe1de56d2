import { uniq } from 'es-toolkit';

import type { HiddenGene } from './findings';
import type { Family, FamilyGraph, Member } from './inference/family-graph';
import { getStateSpace } from './inference/states';
import { listPossibleMatings } from './inference/trio';
import { showsAllele } from './phenotype';

export type Relation =
  | 'father'
  | 'mother'
  | 'child'
  | 'sibling'
  | 'halfSibling'
  | 'grandparent'
  | 'grandchild'
  | 'greatGrandparent';

/** Why a bird has a hidden gene. */
export type Reason =
  | { kind: 'entered' | 'colour' | 'relatives' }
  | { kind: 'relativeShows' | 'relativeEntered'; relation: Relation; birdId: string };

const listParents = ({ birthFamily }: Member) => (birthFamily ? [birthFamily.sire, birthFamily.dam] : []);

const listChildren = (member: Member) =>
  member.families.flatMap((family) => (family === member.birthFamily ? [] : family.children));

/** Nearest first. A relative that fits several relations is found under the first. */
function listRelatives(subject: Member): [Relation, Member[]][] {
  const parents = listParents(subject);
  const grandparents = parents.flatMap(listParents);
  const children = listChildren(subject);
  return [
    ['father', parents.slice(0, 1)],
    ['mother', parents.slice(1)],
    ['child', children],
    ['sibling', subject.birthFamily?.children ?? []],
    ['grandparent', grandparents],
    ['halfSibling', parents.flatMap(listChildren)],
    ['grandchild', children.flatMap(listChildren)],
    ['greatGrandparent', grandparents.flatMap(listParents)],
  ];
}

/** Whether `child` and its parents alone prove that `subject`, one of the three, has the gene. */
function isProvenByTrio(
  subject: Member,
  { sire, dam }: Family,
  child: Member,
  { locus, allele }: HiddenGene,
): boolean {
  const matings = listPossibleMatings(
    { sire: sire.evidence, dam: dam.evidence, child: child.evidence },
    locus,
  );
  const subjectStates = matings.flatMap(({ sireState, damState, childStates }) => {
    if (subject === child) return childStates.filter((state) => child.evidence.getWeights(locus)[state]);
    return subject === sire ? sireState : damState;
  });
  return uniq(subjectStates).every((state) => getStateSpace(locus).states[state]?.includes(allele));
}

/** A sure gene cites only a parent or child that proves it. */
function isCitable(subject: Member, relative: Member, relation: Relation, gene: HiddenGene): boolean {
  const isMaternalZ = relation === 'mother' && gene.locus.isSexLinked;
  if (relative === subject || (isMaternalZ && subject.bird?.sex === 'hen')) return false;
  if (gene.level !== 'sure') return true;
  if (relation !== 'father' && relation !== 'mother' && relation !== 'child') return false;
  const child = relation === 'child' ? relative : subject;
  return child.birthFamily !== undefined && isProvenByTrio(subject, child.birthFamily, child, gene);
}

export function findReason({ subject }: FamilyGraph, gene: HiddenGene): Reason {
  const { locus, allele } = gene;
  const hasEntry = ({ evidence }: Member) => evidence.entered[locus.id]?.includes(allele);
  const isShown = ({ evidence }: Member) => showsAllele(evidence.phenotype ?? {}, locus, allele);
  if (hasEntry(subject)) return { kind: 'entered' };

  for (const [relation, relatives] of listRelatives(subject)) {
    const relative = relatives.find(
      (member) => (isShown(member) || hasEntry(member)) && isCitable(subject, member, relation, gene),
    );
    if (relative?.bird)
      return {
        kind: isShown(relative) ? 'relativeShows' : 'relativeEntered',
        relation,
        birdId: relative.bird.id,
      };
  }
  const isInColour = gene.level !== 'sure' && subject.evidence.assumed?.[locus.id]?.includes(allele);
  return { kind: isInColour ? 'colour' : 'relatives' };
}
