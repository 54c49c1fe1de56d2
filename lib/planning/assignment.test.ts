import { range, sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { findBestAssignment } from '@/test/support/brute-force-assignment';

import { solveAssignment } from './assignment';

const costArbitrary = fc.oneof(
  fc.constantFrom(undefined, 0, 0.125),
  fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000),
);
const createArrayArbitrary = (item, length) => fc.array(item, { minLength: length, maxLength: length });
const matrixArbitrary = fc
  .tuple(fc.nat(6), fc.nat(6))
  .chain(([rowCount, columnCount]) =>
    createArrayArbitrary(createArrayArbitrary(costArbitrary, columnCount), rowCount),
  );
const OPTIONS = { seed: 1, numRuns: 500 };

test('matches brute force in pair count and total cost', () => {
  fc.assert(
    fc.property(matrixArbitrary, (costs) => {
      const pairs = solveAssignment(costs);
      const expected = findBestAssignment(costs);
      expect(pairs).toHaveLength(expected.pairCount);
      expect(sumBy(pairs, ([row, column]) => costs[row][column])).toBeCloseTo(expected.totalCost, 10);
    }),
    OPTIONS,
  );
});

test('uses no row or column twice', () => {
  fc.assert(
    fc.property(matrixArbitrary, (costs) => {
      const pairs = solveAssignment(costs);
      for (const axis of range(2)) expect(uniq(pairs.map((pair) => pair[axis]))).toHaveLength(pairs.length);
    }),
    OPTIONS,
  );
});
