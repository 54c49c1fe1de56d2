import fc from 'fast-check';

import { wordingIn } from '@/lib/text/wording';

import { formatAmountInput, MAX_AMOUNT_CENTS, parseAmount } from './amount';

const parseEuros = (amount) => parseAmount({ amount, currency: 'EUR' });
const centsArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
const wordingArbitrary = fc.constantFrom('de', 'en').map(wordingIn);

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  [' 12,5 ', 1250],
  ['12', 1200],
  ['12,', 1200],
  ['12,- €', 1200],
  [',05', 5],
  ['19.99', 1999],
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1 234', 123_400],
  ["1'234.50", 123_450],
  ['1.234.567', 123_456_700],
  ['€12.50', 1250],
  ['12,50 eur', 1250],
])('%j is %d cents', (text, cents) => {
  expect(parseEuros(text)).toEqual({ cents });
});

test.each([
  ['', 'amount'],
  [',', 'amount'],
  ['twelve', 'amount'],
  ['1e3', 'amount'],
  ['12 50', 'amount'],
  ['1.234.56', 'amount'],
  ['12,5055', 'amount'],
  ['1.250', 'ambiguousAmount'],
  ['12,505', 'ambiguousAmount'],
  ['0,00', 'notPositive'],
  ['-5', 'notPositive'],
  ['10000000', 'tooLarge'],
  ['£12', 'otherCurrency'],
  ['12 CHF', 'otherCurrency'],
])('%j is refused with the error %s', (text, errorKey) => {
  expect(parseEuros(text).error.key).toBe(`finances.errors.${errorKey}`);
});

test('the text of an amount field parses back to its cents', () => {
  fc.assert(
    fc.property(centsArbitrary, wordingArbitrary, (cents, wording) => {
      expect(parseEuros(formatAmountInput(cents, wording))).toEqual({ cents });
    }),
    { seed: 1 },
  );
});

test('a displayed amount parses back to its cents', () => {
  fc.assert(
    fc.property(centsArbitrary, wordingArbitrary, (cents, wording) => {
      expect(parseEuros(wording.money(cents, 'EUR'))).toEqual({ cents });
    }),
    { seed: 1 },
  );
});
