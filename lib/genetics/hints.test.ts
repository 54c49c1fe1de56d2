import { loftOf } from '@/lib/loft/tables';
import { makeChild, makeCock, makeHen } from '@/test/support/genetics-lofts';

import { findColourHint } from './hints';

function findChildHint(sireColour, damColour, childColour, fields = {}) {
  const sire = makeCock(sireColour);
  const dam = makeHen(damColour);
  const child = makeChild(sire, dam, childColour, fields);
  return findColourHint(loftOf([sire, dam, child]), child);
}

test.each([
  ['ash-red-bar', 'ash-red-bar', 'blue-bar', { kind: 'sex', sex: 'hen' }],
  ['blue-bar', 'ash-red-bar', 'ash-red-bar', { kind: 'sex', sex: 'cock' }],
  [undefined, 'blue-bar', 'silver-bar', { kind: 'sex', sex: 'hen' }],
  [undefined, undefined, 'homozygous-faded', { kind: 'sex', sex: 'cock' }],
  ['blue-bar', 'blue-bar', 'ash-red-bar', { kind: 'impossibleAshRed' }],
  ['blue-bar', 'blue-bar', 'black', { kind: 'impossible' }],
  ['recessive-red', 'recessive-red', 'blue-bar', { kind: 'impossible' }],
  ['blue-bar', 'ash-red-bar', 'ash-yellow-bar', { kind: 'impossible' }],
  ['blue-bar', 'blue-bar', 'recessive-red', undefined],
  ['recessive-red', 'blue-bar', 'black', undefined],
  ['white', 'white', 'black', undefined],
  ['blue-bar', 'blue-bar', 'pied', undefined],
])('%s x %s with an unsexed %s child gives %j', (sire, dam, child, expected) => {
  expect(findChildHint(sire, dam, child)).toEqual(expected);
});

test('a recorded sex that the colour rules out is questioned', () => {
  expect(findChildHint('blue-bar', 'ash-red-bar', 'blue-bar', { sex: 'cock' })).toEqual({
    kind: 'sex',
    sex: 'hen',
  });
});

test('a recorded sex that fits gives no hint', () => {
  expect(findChildHint('blue-bar', 'ash-red-bar', 'blue-bar', { sex: 'hen' })).toBeUndefined();
});

test('entered genes that no longer fit the colour are pointed out', () => {
  expect(findChildHint('black', 'black', 'black', { genotype: { e: ['e', 'e'] } })).toEqual({
    kind: 'entriesRejected',
  });
});

test('entered genes that the parents cannot give are pointed out', () => {
  const fields = { genotype: { S: ['S', 'S'] } };
  expect(findChildHint('black', 'blue-bar', 'black', fields)).toEqual({ kind: 'entriesImpossible' });
});

test("the sire's own pedigree can rule a colour out", () => {
  const granddam = makeHen('blue-bar');
  const sire = makeCock('ash-red-bar', { motherId: granddam.id });
  const dam = makeHen('blue-bar');
  const child = makeChild(sire, dam, 'brown-bar', { sex: 'hen' });
  expect(findColourHint(loftOf([granddam, sire, dam, child]), child)).toEqual({
    kind: 'impossibleWithRelatives',
  });
});

test('a bird that is not saved yet gets its hint', () => {
  const sire = makeCock('blue-bar');
  const dam = makeHen('ash-red-bar');
  expect(findColourHint(loftOf([sire, dam]), makeChild(sire, dam, 'blue-bar'))).toEqual({
    kind: 'sex',
    sex: 'hen',
  });
});
