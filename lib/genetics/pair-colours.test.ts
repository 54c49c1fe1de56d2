import { loftOf } from '@/lib/loft/tables';
import { makeCock, makeHen } from '@/test/support/genetics-lofts';

import { inferGenes } from './bird-genes';
import { canContribute, getColourChance, predictPair } from './pair-colours';
import { isHarmfulPairing } from './risks';

const predictFounders = (cock, hen) => predictPair(loftOf([cock, hen]), cock, hen);

test('the chance of a colour uses the genes inferred from the pedigree', () => {
  const dam = makeHen('silver-bar');
  const cock = makeCock('blue-bar', { motherId: dam.id });
  const hen = makeHen('blue-bar');
  expect(getColourChance(loftOf([dam, cock, hen]), cock, hen, 'silver-bar')).toEqual({
    cock: 0,
    hen: expect.closeTo(0.5, 9),
    overall: expect.closeTo(0.25, 9),
  });
});

test.each([undefined, 'pied', 'red', 'deleted-colour', 'homozygous-faded'])(
  'a hen with the colour %s is not predicted',
  (colourId) => {
    expect(predictFounders(makeCock('blue-bar'), makeHen(colourId))).toBeUndefined();
  },
);

test('an entered trait does not make a bird predictable', () => {
  expect(
    predictFounders(makeCock('blue-bar'), makeHen('pied', { genotype: { cr: ['+', 'cr'] } })),
  ).toBeUndefined();
});

test('an entered base colour makes a bird predictable', () => {
  const { cock } = predictFounders(makeCock('blue-bar'), makeHen('pied', { genotype: { b: ['BA'] } }));
  expect(cock.rows).toMatchObject([{ name: { en: 'ash-red bar' }, percent: 100 }]);
});

test('a bird without a recessive allele cannot contribute to its colour', () => {
  const hen = makeHen('blue-bar');
  expect(canContribute(loftOf([hen]), hen, 'recessive-red')).toBe(false);
});

test.each([
  [true, 'almond', 'deroy'],
  [true, 'isabel', 'dominant-opal-bar'],
  [false, 'almond', 'black'],
  [false, 'blue-barless', 'blue-barless'],
  [false, 'almond', undefined],
])('isHarmfulPairing is %s for %s x %s', (expected, cockColour, henColour) => {
  const cock = makeCock(cockColour);
  const hen = makeHen(henColour);
  const loft = loftOf([cock, hen]);
  expect(isHarmfulPairing(inferGenes(loft, cock), inferGenes(loft, hen))).toBe(expected);
});
