import { memoize, range } from 'es-toolkit';
import fc from 'fast-check';

import { computeInbreeding, MAX_TABLE_ROWS } from './inbreeding';
import { runTaskSync } from './task';

/** `parents[n]` holds the sire and dam of bird `n + 1`. */
function computeCoefficients(parents) {
  const [sires, dams] = [0, 1].map((column) => Int32Array.from([0, ...parents.map((row) => row[column])]));
  return [...runTaskSync(computeInbreeding(sires, dams))].slice(1);
}

/** Wright's path method: every pair of paths from the parents that meet only at a common ancestor. */
function computeByPaths(parents) {
  const listPaths = memoize((bird) =>
    bird ? [[bird], ...parents[bird - 1].flatMap(listPaths).map((path) => [bird, ...path])] : [],
  );
  const coefficients = [];
  for (const [sire, dam] of parents) {
    let total = 0;
    for (const sirePath of listPaths(sire)) {
      for (const damPath of listPaths(dam)) {
        if (sirePath.at(-1) !== damPath.at(-1)) continue;
        const birdCount = new Set([...sirePath, ...damPath]).size;
        if (birdCount === sirePath.length + damPath.length - 1)
          total += 0.5 ** birdCount * (1 + coefficients[sirePath.at(-1) - 1]);
      }
    }
    coefficients.push(total);
  }
  return coefficients;
}

/** Broods of up to three young from any earlier birds, with unknown parents and repeated matings. */
const pedigreeArbitrary = fc
  .array(fc.tuple(fc.nat(6), fc.nat(6), fc.integer({ min: 1, max: 3 })), { maxLength: 14, size: 'max' })
  .map((broods) => {
    const parents = [];
    for (const [sireOffset, damOffset, youngCount] of broods) {
      const couple = [sireOffset, damOffset].map((offset) =>
        offset === 6 ? 0 : Math.max(0, parents.length - offset),
      );
      parents.push(...range(youngCount).map(() => couple));
    }
    return parents;
  });

const FOUNDER = [0, 0];

test('agrees with the path method on random pedigrees', () => {
  fc.assert(
    fc.property(pedigreeArbitrary, (parents) => {
      const expected = computeByPaths(parents).map((coefficient) => expect.closeTo(coefficient, 12));
      expect(computeCoefficients(parents)).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('does not treat two unknown parents as the same bird', () => {
  const halfSiblingMating = [FOUNDER, [1, 0], [1, 0], [2, 3]];
  expect(computeCoefficients(halfSiblingMating).at(-1)).toBe(0.125);
});

test("follows Wright's recurrence over 200 generations of full-sibling mating", () => {
  const parents = [FOUNDER, FOUNDER];
  const expected = [0, 0];
  for (const generation of range(200)) {
    const couple = [parents.length - 1, parents.length];
    parents.push(couple, couple);
    if (generation > 0) expected.push((1 + 2 * expected.at(-1) + expected.at(-2)) / 4);
  }
  const actual = computeCoefficients(parents).filter((_, index) => index % 2 === 0);
  expect(actual).toEqual(expected.map((coefficient) => expect.closeTo(coefficient, 12)));
});

test('returns no coefficients for an empty pedigree', () => {
  expect(computeCoefficients([])).toEqual([]);
});

test('refuses a pedigree that needs more than MAX_TABLE_ROWS rows', () => {
  const indexes = range(1, MAX_TABLE_ROWS + 1);
  const parents = [
    ...indexes.map(() => FOUNDER),
    ...indexes.map((index) => [index, 0]),
    ...indexes.map((index) => [MAX_TABLE_ROWS + index, 0]),
  ];
  expect(() => computeCoefficients(parents)).toThrow('pedigree.tooWide');
});
