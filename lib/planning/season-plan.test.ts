import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { loftOf } from '@/lib/loft/tables';
import { runTaskSync } from '@/lib/pedigree/task';
import { findBestAssignment } from '@/test/support/brute-force-assignment';
import { makePedigree } from '@/test/support/test-pedigree';

import { createDraft, forbidCouple, pinCouple } from './draft';
import { getCoupleKey } from './pairing';
import { MAX_BIRDS_PER_SEX, planSeason, resolveSelection } from './season-plan';

const TODAY = '2026-01-15';
const OPAL = { genotype: { Od: ['Od', '+'] } };
const NOT_OPAL = { genotype: { Od: ['+', '+'] } };
const TWO_SIBLING_COUPLES = 'A=F+m x=F+m B=G+n y=G+n';

const selectBirds = (cock, hen) => ({
  ...createDraft(TODAY),
  selectedIds: { cock: [...cock], hen: [...hen] },
});
const computePlan = (birds, draft) => runTaskSync(planSeason(loftOf(birds), draft));
const listPairKeys = (birds, draft) => computePlan(birds, draft).pairs.map(getCoupleKey);

test('matches brute force, with unequal numbers, harmful genes, a pin and forbidden couples', () => {
  const birdArbitrary = fc.record({
    father: fc.nat(2),
    mother: fc.nat(2),
    isOpal: fc.nat(3).map((value) => value === 0),
  });
  const sideArbitrary = fc.array(birdArbitrary, { minLength: 1, maxLength: 5 });
  const forbiddenArbitrary = fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { maxLength: 5 });
  fc.assert(
    fc.property(
      sideArbitrary,
      sideArbitrary,
      forbiddenArbitrary,
      fc.boolean(),
      (cocks, hens, forbidden, hasPin) => {
        const entries = [
          ...cocks.map((bird, index) => [`C${index}`, bird]),
          ...hens.map((bird, index) => [`h${index}`, bird]),
        ];
        const birds = makePedigree(
          entries.map(([id, { father, mother }]) => `${id}=F${father}+m${mother}`).join(' '),
          Object.fromEntries(entries.map(([id, { isOpal }]) => [id, isOpal ? OPAL : NOT_OPAL])),
        );
        let draft = selectBirds(
          range(5).map((index) => `C${index}`),
          range(5).map((index) => `h${index}`),
        );
        for (const [row, column] of forbidden)
          draft = forbidCouple(draft, { cockId: `C${row}`, henId: `h${column}` });
        if (hasPin) draft = pinCouple(draft, { cockId: 'C0', henId: 'h0' });

        const costs = cocks.map((cock, row) =>
          hens.map((hen, column) => {
            const isForbidden = forbidden.some((couple) => couple[0] === row && couple[1] === column);
            if (isForbidden || (cock.isOpal && hen.isOpal) || (hasPin && (row === 0 || column === 0)))
              return undefined;
            return (Number(cock.father === hen.father) + Number(cock.mother === hen.mother)) / 8;
          }),
        );
        const proposed = computePlan(birds, draft).pairs.filter(({ isPinned }) => !isPinned);
        const totalCost = sumBy(proposed, ({ inbreeding }) => inbreeding.coefficient);
        expect({ pairCount: proposed.length, totalCost }).toEqual(findBestAssignment(costs));
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('avoids pairing siblings', () => {
  expect(listPairKeys(makePedigree(TWO_SIBLING_COUPLES), selectBirds('AB', 'xy'))).toEqual(['A y', 'B x']);
});

test('keeps a pinned couple and plans the rest around it', () => {
  const draft = pinCouple(selectBirds('AB', 'xy'), { cockId: 'A', henId: 'x' });
  expect(listPairKeys(makePedigree(TWO_SIBLING_COUPLES), draft)).toEqual(['A x', 'B y']);
});

test('ignores a pin whose hen has left the flock', () => {
  const draft = pinCouple(selectBirds('A', 'xy'), { cockId: 'A', henId: 'x' });
  expect(listPairKeys(makePedigree('A x y', { x: { greyed: true } }), draft)).toEqual(['A y']);
});

test('leaves birds unpaired rather than propose a harmful pairing', () => {
  const { unpairedBirds } = computePlan(makePedigree('A x', { A: OPAL, x: OPAL }), selectBirds('A', 'x'));
  expect(unpairedBirds.map(({ id }) => id)).toEqual(['A', 'x']);
});

test('does not propose a bird whose ancestry contains a cycle', () => {
  expect(listPairKeys(makePedigree('A=F+? F=A+? B=G+n y=G+n'), selectBirds('AB', 'y'))).toEqual(['B y']);
});

test.each([
  [true, 'A x'],
  [false, 'A y'],
])('with sameBreedOnly %s proposes %s', (sameBreedOnly, expected) => {
  const birds = makePedigree('A=F+m x=F+m y', {
    A: { breedId: 'lahore' },
    x: { breedId: 'lahore' },
    y: { breedId: 'king' },
  });
  expect(listPairKeys(birds, { ...selectBirds('A', 'xy'), sameBreedOnly })).toEqual([expected]);
});

test('refuses more than MAX_BIRDS_PER_SEX cocks', () => {
  const cockIds = range(MAX_BIRDS_PER_SEX + 1).map((index) => `C${index}`);
  const birds = makePedigree([...cockIds, 'x'].join(' '));
  expect(() => computePlan(birds, selectBirds(cockIds, 'x'))).toThrow('planning.tooManyBirds');
});

describe('the default selection', () => {
  const loft = loftOf(
    makePedigree('A B C D', {
      A: { marked: true },
      C: { marked: true, greyed: true },
      D: { marked: true, hatchDate: '2025-08-10' },
    }),
  );
  const listCockIds = (startedOn) =>
    resolveSelection(loft, { ...createDraft(TODAY), startedOn }).cock.map(({ id }) => id);

  test('is the marked adults of the flock', () => {
    expect(listCockIds(TODAY)).toEqual(['A']);
  });

  test('includes a youngster that is an adult by the pairing date', () => {
    expect(listCockIds('2026-03-01')).toEqual(['A', 'D']);
  });
});
