import { loftOf } from '@/lib/loft/tables';
import { make, makeBird } from '@/test/support/test-loft';

import { ringStockFormSchema } from './forms';
import { nextRings } from './ring-stock';

const stock = make('ringStock', { year: 2024, firstRing: 'AB 098', lastNumber: 101 });

test('offers the rings after the last used one before skipped ones', () => {
  expect(nextRings(loftOf([stock, makeBird('ab-099')]), 2024, undefined, 5)).toEqual([
    'AB 100',
    'AB 101',
    'AB 098',
  ]);
});

test.each([
  ['king', 'K 1'],
  ['show-homer', 'AB 098'],
])('with a run reserved for king, the next ring of %s is %s', (breedId, expected) => {
  const kingStock = make('ringStock', { year: 2024, firstRing: 'K 1', lastNumber: 9, breedId: 'king' });
  expect(nextRings(loftOf([stock, kingStock]), 2024, breedId, 1)).toEqual([expected]);
});

test('without a stock, continues after the last home-bred ring', () => {
  const loft = loftOf([makeBird('AB 7', { broodId: 'brood' }), makeBird('BOUGHT 50')]);
  expect(nextRings(loft, 2024, undefined, 2)).toEqual(['AB 8', 'AB 9']);
});

test('the form accepts a whole ring as the last number', () => {
  const input = { year: '2026', firstRing: 'kl 101', lastNumber: 'KL 160', breedId: null };
  expect(ringStockFormSchema.parse(input)).toEqual({ year: 2026, firstRing: 'KL 101', lastNumber: 160 });
});

test.each(['100', '99999', 'none'])('the form rejects the last number %s after KL 101', (lastNumber) => {
  const result = ringStockFormSchema.safeParse({
    year: '2026',
    firstRing: 'KL 101',
    lastNumber,
    breedId: null,
  });
  expect(result.error.issues).toMatchObject([{ path: ['lastNumber'] }]);
});
