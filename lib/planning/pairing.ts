import { createPairingAgeTest } from '@/lib/birds/age';
import { flockOf } from '@/lib/birds/flock';
import { shortRing } from '@/lib/birds/ring';
import { sortBirds } from '@/lib/birds/roster';
import type { Loft } from '@/lib/loft/loft';
import { pairsOfBird } from '@/lib/loft/relations';
import type { InbreedingResult } from '@/lib/pedigree/matings';
import type { Bird, Pair } from '@/lib/records';
import type { Day } from '@/lib/time/day';

export type BreederSex = 'cock' | 'hen';

export interface Couple {
  cock: Bird;
  hen: Bird;
}

/** A possible pair, with the inbreeding of its young. */
export interface Pairing extends Couple {
  inbreeding: InbreedingResult;
}

export const getCoupleKey = ({ cock, hen }: Couple): string => `${cock.id} ${hen.id}`;

/** Only adults in the flock can be paired. */
export function createBreederFilter(loft: Loft, sex: BreederSex, day: Day): (bird: Bird) => boolean {
  const isOldEnough = createPairingAgeTest(loft, day);
  return (bird) => bird.sex === sex && !bird.greyed && isOldEnough(bird);
}

export const listBreeders = (
  loft: Loft,
  sex: BreederSex,
  day: Day,
  predicate: (bird: Bird) => boolean,
): Bird[] =>
  sortBirds(
    flockOf(loft)
      .filter(createBreederFilter(loft, sex, day))
      .filter(predicate),
  );

/** A bird without a breed matches every breed. */
export const areSameBreed = (a: Bird, b: Bird): boolean =>
  !a.breedId || !b.breedId || a.breedId === b.breedId;

export const isPaired = (loft: Loft, bird: Bird): boolean =>
  pairsOfBird(loft, bird.id).some(({ active }) => active);

export const findActivePair = (loft: Loft, { cock, hen }: Couple): Pair | undefined =>
  pairsOfBird(loft, cock.id).find(({ active, henId }) => active && henId === hen.id);

export const formatCouple = ({ cock, hen }: Couple): string => `${shortRing(cock)} × ${shortRing(hen)}`;
