import fc from 'fast-check';

import { AMBIGUOUS_COLOURS, BUILT_IN_COLOURS } from '@/lib/catalogue/built-in-colours';
import { getExpectedName } from '@/test/support/genetics-oracle';

import { getColourName } from './colour-names';
import { isPredictable } from './genotype';
import { LOCI } from './loci';
import { parseGenotype } from './notation';
import { expressGenotype } from './phenotype';
import { getWingStyle } from './wing-style';

const expressNotation = (notation) => expressGenotype(parseGenotype(notation, 'cock'));

test('the English name of any genotype follows the naming rules', () => {
  const entries = LOCI.map(({ id, alleleIds }) => {
    const allele = fc.constantFrom(...alleleIds);
    return [id, fc.oneof(fc.constant(['+', '+']), fc.tuple(allele, allele))];
  });
  fc.assert(
    fc.property(fc.record(Object.fromEntries(entries)), (genotype) => {
      expect(getColourName(expressGenotype(genotype)).en).toBe(getExpectedName(genotype));
    }),
    { seed: 5, numRuns: 3000 },
  );
});

test.each([
  [
    'r:r/r C:C/C sy:sy/sy G:G/+',
    'reduced smoky blue check grizzle',
    'blaugehämmert (Reduced, Smoky, Schimmel)',
  ],
  ['d:dP/dP S:S/+', 'pale black', 'schwarz (Pale)'],
  ['St:St/+ d:d/d e:e/e', 'dilute DeRoy', 'DeRoy (verdünnt)'],
  ['St:StF/St', 'almond/faded', 'Stipper/Faded'],
  ['S:S/S Ts1:Ts1/+ Ts2:Ts2/+ ts3:ts3/ts3', 'toy stencil black bar', 'schwarz (bindig, Toy Stencil)'],
  ['C:c/c Ts1:Ts1/+', 'blue barless', 'blau ohne Binden'],
  ['d:d/d S:S/S my:my/my', 'dilute lavender', 'silber (Milky, verdünnt)'],
  ['C:C/+ Od:Od/+', 'dominant opal blue check', 'hellblau-weißgeschuppt'],
  ['cr:cr/cr tr:tr/tr', 'blue bar', 'blau mit schwarzen Binden'],
])('"%s" is %s', (notation, en, de) => {
  expect(getColourName(expressNotation(notation))).toEqual({ en, de });
});

describe('built-in colours', () => {
  test.each(['id', 'en', 'de'])('differ in %s', (field) => {
    expect(new Set(BUILT_IN_COLOURS.map((colour) => colour[field])).size).toBe(BUILT_IN_COLOURS.length);
  });

  test('an ambiguous one stands for predictable ones', () => {
    const predictableIds = BUILT_IN_COLOURS.filter(({ genotype }) => isPredictable(genotype)).map(
      ({ id }) => id,
    );
    expect(predictableIds).toEqual(expect.arrayContaining([...AMBIGUOUS_COLOURS.values()].flat()));
  });
});

test.each([
  ['', { shield: '#9AA5B4', pattern: { shape: 'bar', fill: '#23262D' } }],
  ['b:BA/BA d:d/d C:C/C', { shield: '#EAE1D2', pattern: { shape: 'check', fill: '#D1A05E' } }],
  ['S:S/S In:In/+', { shield: '#4A5468', pattern: undefined }],
  ['d:dP/dP e:e/e', { shield: '#B9702F', pattern: undefined }],
  ['St:St/+ C:CT/CT', { shield: '#C8954E', overlay: { shape: 'flecks' } }],
  ['z:zwh/zwh', { shield: '#FAFAF7' }],
])('the wing of "%s" has its colours', (notation, expected) => {
  expect(getWingStyle(expressNotation(notation))).toMatchObject(expected);
});
