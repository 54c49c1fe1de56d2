import { loftOf } from '@/lib/loft/tables';
import { makeBird } from '@/test/support/test-loft';

import { nextFreeRing, ringAfter, ringKey, ringWithYear } from './ring';

test('a ring is stored trimmed and upper-cased, with its leading zeros', () => {
  expect(makeBird('  de 0123-24-55 ').ringNumber).toBe('DE 0123-24-55');
});

test.each([
  ['DE 0123-24-55', 'de0123 24 55', true],
  ['AB 1-23', 'AB 12-3', false],
  ['AB 012', 'AB 12', false],
  ['?', '!', false],
])('%s and %s are the same ring: %s', (first, second, expected) => {
  expect(ringKey(makeBird(first)) === ringKey(makeBird(second))).toBe(expected);
});

test.each([
  ['AB 099', 'AB 100'],
  ['AB 009', 'AB 010'],
  ['24 AB 9 J', '24 AB 10 J'],
  ['RED', undefined],
])('the ring after %s is %s', (ringNumber, expected) => {
  expect(ringAfter(ringNumber)).toBe(expected);
});

test('the next free ring skips rings in use in the same year only', () => {
  const loft = loftOf([makeBird('ab-2'), makeBird('AB 3', { ringYear: 2023 })]);
  expect(nextFreeRing(loft, { ringNumber: 'AB 1', ringYear: 2024 })).toBe('AB 3');
});

test.each([
  ['D 9 24 AB 123', 'D 9 24 AB 123'],
  ['AB 24', 'AB 24 (2024)'],
])('%s of 2024 is labelled %s', (ringNumber, expected) => {
  expect(ringWithYear(makeBird(ringNumber))).toBe(expected);
});
