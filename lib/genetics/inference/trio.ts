import { union } from 'es-toolkit';

import type { Locus } from '../loci';
import { memoizeWeakly } from '../memoize-weakly';
import type { Evidence } from './evidence';
import { getChildLikelihood, getStateSpace, type Mating } from './states';

export interface Trio {
  sire: Evidence;
  dam: Evidence;
  child: Evidence;
}

/** The states of the parents at `locus` that fit the records of these three birds alone. */
export function listPossibleMatings({ sire, dam, child }: Trio, locus: Locus): Mating[] {
  const sireWeights = sire.getWeights(locus);
  const damWeights = dam.getWeights(locus);
  const childWeights = child.getWeights(locus);
  return getStateSpace(locus).matings.filter(
    (mating) =>
      sireWeights[mating.sireState] &&
      damWeights[mating.damState] &&
      getChildLikelihood(mating, childWeights),
  );
}

function checkTrio(trio: Trio): boolean {
  const loci = union(trio.child.mutantLoci, union(trio.sire.mutantLoci, trio.dam.mutantLoci));
  return loci.every((locus) => listPossibleMatings(trio, locus).length > 0);
}

const getSireCache = memoizeWeakly((sire: Evidence) =>
  memoizeWeakly((dam: Evidence) => memoizeWeakly((child: Evidence) => checkTrio({ sire, dam, child }))),
);

/** Cached, since a loft repeats few combinations of colours many times. */
export function isPossibleChild({ sire, dam, child }: Trio): boolean {
  const getForDam = getSireCache(sire);
  const getForChild = getForDam(dam);
  return getForChild(child);
}
