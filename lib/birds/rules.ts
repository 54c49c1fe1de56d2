import type { Rule } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { childrenOf, pairsOfBird, youngOfBrood } from '@/lib/loft/relations';
import type { Bird } from '@/lib/records';
import { Refusal } from '@/lib/text/message';

import { birdsWithRing, ringKey, ringWithYear } from './ring';

export const PARENT_ROLES = [
  { field: 'fatherId', sex: 'cock' },
  { field: 'motherId', sex: 'hen' },
] as const;

export const hatchedTooLate = (parent: Bird, child: Bird): boolean =>
  parent.hatchDate !== undefined && child.hatchDate !== undefined && parent.hatchDate >= child.hatchDate;

/** Safe on pedigrees that already hold a loop. */
export function descendsFrom(loft: Loft, bird: Bird, ancestorId: string): boolean {
  const line = new Set([bird]);
  for (const { fatherId, motherId } of line) {
    if (fatherId === ancestorId || motherId === ancestorId) return true;
    for (const parent of [loft.get('bird', fatherId), loft.get('bird', motherId)])
      if (parent) line.add(parent);
  }
  return false;
}

const checkRing: Rule<'bird'> = (loft, bird, before) => {
  if (before && ringKey(before) === ringKey(bird)) return;
  const twin = birdsWithRing(loft, bird).find(({ id }) => id !== bird.id);
  if (!twin) return;
  const key = twin.ancestorOnly ? 'birds.errors.ringOfAncestor' : 'birds.errors.duplicateRing';
  throw new Refusal(key, { year: bird.ringYear }, 'ringNumber');
};

const checkParents: Rule<'bird'> = (loft, bird, before) => {
  for (const { field, sex } of PARENT_ROLES) {
    const parent = loft.get('bird', bird[field]);
    if (!parent) continue;
    const isNewLink = before?.[field] !== parent.id;
    const ring = { ring: ringWithYear(parent) };
    if (isNewLink) {
      if (parent.id === bird.id) throw new Refusal('birds.errors.ownParent', {}, field);
      if (parent.sex !== sex) throw new Refusal(`birds.errors.parentNot.${sex}`, ring, field);
      if (childrenOf(loft, bird.id).length && descendsFrom(loft, parent, bird.id)) {
        throw new Refusal('birds.errors.loop', ring, field);
      }
    }
    if ((isNewLink || before?.hatchDate !== bird.hatchDate) && hatchedTooLate(parent, bird)) {
      throw new Refusal('birds.errors.parentTooYoung', ring, isNewLink ? field : 'hatchDate');
    }
  }
};

const checkChildren: Rule<'bird'> = (loft, bird, before) => {
  const isSexNew = before?.sex !== bird.sex;
  const isHatchNew = before?.hatchDate !== bird.hatchDate;
  if (!isSexNew && !isHatchNew) return;
  for (const child of childrenOf(loft, bird.id)) {
    const ring = { ring: ringWithYear(child) };
    const violatedRole = PARENT_ROLES.find(({ field, sex }) => child[field] === bird.id && bird.sex !== sex);
    if (isSexNew && violatedRole)
      throw new Refusal(`birds.errors.hasYoungAs.${violatedRole.sex}`, ring, 'sex');
    if (isHatchNew && hatchedTooLate(bird, child))
      throw new Refusal('birds.errors.childTooOld', ring, 'hatchDate');
  }
};

export const findContradictingPairs = (loft: Loft, bird: Bird) =>
  pairsOfBird(loft, bird.id).filter(
    ({ cockId, henId }) =>
      (cockId === bird.id && bird.sex !== 'cock') || (henId === bird.id && bird.sex !== 'hen'),
  );

const checkPairs: Rule<'bird'> = (loft, bird, before) => {
  if (before?.sex !== bird.sex && findContradictingPairs(loft, bird).length) {
    throw new Refusal('birds.errors.pairedOtherwise', { ring: bird.ringNumber }, 'sex');
  }
};

const checkBrood: Rule<'bird'> = (loft, bird, before) => {
  const brood = before?.broodId === bird.broodId ? undefined : loft.get('brood', bird.broodId);
  if (brood && youngOfBrood(loft, brood.id).length > brood.hatched)
    throw new Refusal('birds.errors.broodFull');
};

export const birdRule: Rule<'bird'> = (loft, bird, before) => {
  for (const check of [checkRing, checkParents, checkChildren, checkPairs, checkBrood])
    check(loft, bird, before);
};
