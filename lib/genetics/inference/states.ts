import { memoize } from 'es-toolkit';

import { sortByDominance, type Alleles } from '../genotype';
import type { Locus } from '../loci';

/** A relative weight for each state of a locus. Zero means that the records rule the state out. */
export type Weights = readonly number[];

/** The weight of a state that is possible, but for which the records give no reason. */
export const UNEXPECTED_WEIGHT = 1e-8;
const MIN_WEIGHT = 1e-250;

export interface Mating {
  sireState: number;
  damState: number;
  /** The four equally likely states of a child. */
  childStates: readonly number[];
}

interface StateSpace {
  /** Every genotype of the locus. A cock's Z alleles are ordered, paternal first, and a hen has one. */
  states: readonly Alleles[];
  matings: readonly Mating[];
}

function listStates(locus: Locus): Alleles[] {
  const { alleleIds, isSexLinked } = locus;
  const pairs = alleleIds.flatMap((first, index) =>
    alleleIds.slice(isSexLinked ? 0 : index).map((second) => [first, second]),
  );
  return isSexLinked ? [...pairs, ...alleleIds.map((allele) => [allele])] : pairs;
}

function listChildren(locus: Locus, sire: Alleles, dam: Alleles): Alleles[] {
  if (locus.isSexLinked) return sire.flatMap((paternal) => [[paternal, ...dam], [paternal]]);
  return sire.flatMap((paternal) => dam.map((maternal) => sortByDominance(locus, [paternal, maternal])));
}

export const getStateSpace = memoize((locus: Locus): StateSpace => {
  const states = listStates(locus);
  const keys = states.map(String);
  const damCopyCount = locus.isSexLinked ? 1 : 2;
  const matings = states.flatMap((sire, sireState) =>
    states.flatMap((dam, damState) => {
      if (sire.length !== 2 || dam.length !== damCopyCount) return [];
      const childStates = listChildren(locus, sire, dam).map((child) => keys.indexOf(String(child)));
      return [{ sireState, damState, childStates }];
    }),
  );
  return { states, matings };
});

/** Never underflows to zero, which would turn an unlikely state into an impossible one. */
export function multiply(a: number, b: number): number {
  const product = a * b;
  return product < MIN_WEIGHT && a > 0 && b > 0 ? MIN_WEIGHT : product;
}

/** The element-wise product, scaled to a maximum of 1. */
export function multiplyWeights(a: Weights, b: Weights): Weights {
  const product = a.map((weight, state) => multiply(weight, b[state] ?? 0));
  const maximum = Math.max(...product);
  return maximum > 0 ? product.map((weight) => weight / maximum) : product;
}

export const isSatisfiable = (weights: Weights): boolean => weights.some((weight) => weight > 0);

export function getChildLikelihood({ childStates }: Mating, child: Weights): number {
  let sum = 0;
  for (const state of childStates) sum += child[state] ?? 0;
  return sum / childStates.length;
}
