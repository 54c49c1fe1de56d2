import fc from 'fast-check';

import { computeAxisTicks } from './axis';

test.each([
  [0, [2, 1, 0]],
  [5, [6, 3, 0]],
  [100, [100, 50, 0]],
  [275, [300, 150, 0]],
  [1999.99, [2000, 1000, 0]],
])('the axis for a maximum of %d has the ticks %j', (maxValue, expected) => {
  expect(computeAxisTicks(maxValue)).toEqual(expected);
});

test('the tallest bar fills between half and all of the axis', () => {
  fc.assert(
    fc.property(fc.double({ min: 1, max: 1e9, noNaN: true }), (maxValue) => {
      const share = maxValue / computeAxisTicks(maxValue)[0];
      expect(share).toBeGreaterThanOrEqual(0.5);
      expect(share).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
