import { sumBy } from 'es-toolkit';

export interface Outcome<Value> {
  value: Value;
  probability: number;
}

export type Distribution<Value> = readonly Outcome<Value>[];

export const createUniform = <Value>(values: readonly Value[]): Distribution<Value> =>
  values.map((value) => ({ value, probability: 1 / values.length }));

export function getProbability<Value>(
  distribution: Distribution<Value>,
  matches: (value: Value) => boolean,
): number {
  return sumBy(distribution, ({ value, probability }) => (matches(value) ? probability : 0));
}

/** Drops impossible outcomes and scales the others to a sum of 1. */
export function normalise<Value>(distribution: Distribution<Value>): Distribution<Value> {
  const total = sumBy(distribution, ({ probability }) => probability);
  return distribution
    .filter(({ probability }) => probability > 0)
    .map(({ value, probability }) => ({ value, probability: probability / total }));
}

/** Adds up the outcomes that have the same key. */
export function mergeOutcomes<Value>(
  distribution: Distribution<Value>,
  getKey: (value: Value) => string,
): Distribution<Value> {
  const merged = new Map<string, Outcome<Value>>();
  for (const { value, probability } of distribution) {
    const key = getKey(value);
    merged.set(key, { value, probability: probability + (merged.get(key)?.probability ?? 0) });
  }
  return [...merged.values()];
}

/** The joint distribution of two independent ones. */
export const combineIndependent = <A, B, Value>(
  first: Distribution<A>,
  second: Distribution<B>,
  join: (a: A, b: B) => Value,
): Distribution<Value> =>
  first.flatMap((a) =>
    second.map((b) => ({ value: join(a.value, b.value), probability: a.probability * b.probability })),
  );
