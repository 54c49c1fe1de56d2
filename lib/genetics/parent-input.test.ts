import { loftOf } from '@/lib/loft/tables';

import { listCarrierOptions, resolveParent } from './parent-input';

const resolveColour = (colourId, sex) => resolveParent(loftOf([]), { colourId }, sex);
const listOptions = (colourId, sex) =>
  listCarrierOptions(resolveColour(colourId, sex).genotype, sex).map(
    ({ kind, allele }) => `${kind} ${allele}`,
  );

test('an unpredictable colour gets no genotype', () => {
  expect(resolveColour('pied', 'cock')).toEqual({ colourId: 'pied' });
});

test('the hen of an auto-sexing colour loses its name', () => {
  expect(resolveColour('homozygous-faded', 'hen')).toEqual({ genotype: { St: ['StF'], b: ['+'] } });
});

test.each([
  ['blue-bar', 'cock', 'recessive d'],
  ['black', 'hen', 'singleCopy S'],
  ['recessive-red', 'hen', 'masked BA'],
])('a %s %s has the option "%s"', (colourId, sex, option) => {
  expect(listOptions(colourId, sex)).toContain(option);
});

test.each([
  ['blue-bar', 'hen', 'recessive d'],
  ['blue-bar', 'cock', 'recessive BA'],
  ['dominant-opal-bar', 'cock', 'singleCopy Od'],
  ['andalusian', 'cock', 'singleCopy In'],
])('a %s %s lacks the option "%s"', (colourId, sex, option) => {
  expect(listOptions(colourId, sex)).not.toContain(option);
});
