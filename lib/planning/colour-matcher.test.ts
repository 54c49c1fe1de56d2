import fc from 'fast-check';

import { varietiesOf } from '@/lib/catalogue';
import { hasPredictableGenes, inferGenes } from '@/lib/genetics/bird-genes';
import { isPredictable } from '@/lib/genetics/genotype';
import { getColourChance } from '@/lib/genetics/pair-colours';
import { loftOf } from '@/lib/loft/tables';
import { makePedigree } from '@/test/support/test-pedigree';

import { createColourMatcher } from './colour-matcher';

const COLOURS = varietiesOf(loftOf([]), 'colourVariety').filter(({ genotype }) => isPredictable(genotype));

/** `colours` are those of the cock, his parents, the hen and her parents. Each is also tried as the target. */
function expectSameChances(colours) {
  const birds = makePedigree('A=F+m x=G+n').map((bird, index) => ({ ...bird, colourId: colours[index]?.id }));
  const loft = loftOf(birds);
  const couple = [loft.get('bird', 'A'), loft.get('bird', 'x')];
  fc.pre(couple.every((bird) => hasPredictableGenes(loft, bird)));
  for (const { id, genotype } of colours.filter(Boolean)) {
    const matcher = createColourMatcher(genotype);
    const actual = matcher.getChance(...couple.map((bird) => matcher.listGametes(inferGenes(loft, bird))));
    const expected = getColourChance(loft, ...couple, id);
    expect(actual).toMatchObject({
      cock: expect.closeTo(expected.cock, 10),
      hen: expect.closeTo(expected.hen, 10),
    });
  }
}

test('agrees with the calculator on random families', () => {
  const coloursArbitrary = fc.array(fc.constantFrom(...COLOURS), { minLength: 6, maxLength: 6 });
  fc.assert(fc.property(coloursArbitrary, expectSameChances), { seed: 1, numRuns: 50 });
});

test('agrees with the calculator when a lethal genotype is removed', () => {
  const opal = COLOURS.find(({ genotype }) => genotype.Od?.includes('Od'));
  expectSameChances([opal, undefined, undefined, opal]);
});
