import { range } from 'es-toolkit';

import { removed } from '@/lib/loft/action';
import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { makeChild, makeCock, makeHen } from '@/test/support/genetics-lofts';
import { openTestLoft } from '@/test/support/test-loft';

import { setBirdColour, setBirdGenotype, setColourGenotype } from './actions';
import { inferGenes } from './bird-genes';
import { listConflictingLoci, listHiddenGenes, summariseLoci, summarisePhases } from './findings';
import { formatReason } from './labels';
import { findReason } from './reasons';

const findHiddenGene = (loft, bird, allele) =>
  listHiddenGenes(inferGenes(loft, bird)).find((gene) => gene.allele === allele);
const explainGene = (loft, bird, allele) =>
  formatReason(
    loft,
    findReason(inferGenes(loft, bird).getGraph(), findHiddenGene(loft, bird, allele)),
    wordingIn('en'),
  );
const makeChildren = (count, ...parameters: Parameters<typeof makeChild>) =>
  range(count).map(() => makeChild(...parameters));

describe('two blues with a recessive red child', () => {
  const sire = makeCock('blue-bar');
  const dam = makeHen('blue-bar');
  const son = makeChild(sire, dam, 'blue-bar', { sex: 'cock' });
  const redHen = makeHen('recessive-red');
  const family = [sire, dam, son, redHen, makeChild(sire, dam, 'recessive-red', { ringNumber: 'RED 1' })];

  test('both surely carry it', () => {
    expect([sire, dam].map((bird) => findHiddenGene(loftOf(family), bird, 'e').level)).toEqual([
      'sure',
      'sure',
    ]);
  });

  test('the reason names the red child', () => {
    expect(explainGene(loftOf(family), dam, 'e')).toBe('One of its young, RED 1, is recessive red.');
  });

  test('a blue child carries it with 2/3', () => {
    expect(findHiddenGene(loftOf(family), son, 'e')).toMatchObject({
      level: 'probable',
      probability: expect.closeTo(2 / 3, 4),
    });
  });

  test('five blue young from a red mate lower that to 1/17', () => {
    const loft = loftOf([...family, ...makeChildren(5, son, redHen, 'blue-bar')]);
    expect(findHiddenGene(loft, son, 'e').probability).toBeCloseTo(1 / 17, 4);
  });

  test('the blue child of two blue siblings carries it with 1/2', () => {
    const daughter = makeChild(sire, dam, 'blue-bar', { sex: 'hen' });
    const inbred = makeChild(son, daughter, 'blue-bar');
    expect(findHiddenGene(loftOf([...family, daughter, inbred]), inbred, 'e').probability).toBeCloseTo(
      1 / 2,
      4,
    );
  });
});

describe('the son of a cock that carries dilute', () => {
  const sire = makeCock('blue-bar', { genotype: { d: ['+', 'd'] } });
  const dam = makeHen('blue-bar');
  const son = makeChild(sire, dam, 'blue-bar', { sex: 'cock' });
  const mate = makeHen('blue-bar');

  test.each([
    ['no young', 1 / 2, []],
    ['three undiluted daughters', 1 / 9, makeChildren(3, son, mate, 'blue-bar', { sex: 'hen' })],
    ['three undiluted sons', 1 / 2, makeChildren(3, son, mate, 'blue-bar', { sex: 'cock' })],
  ])('with %s carries it with %d', (_, expected, young) => {
    expect(findHiddenGene(loftOf([sire, dam, son, mate, ...young]), son, 'd').probability).toBeCloseTo(
      expected,
      4,
    );
  });

  test('is never surely pure, however many undiluted daughters he has', () => {
    const loft = loftOf([sire, dam, son, mate, ...makeChildren(1200, son, mate, 'blue-bar', { sex: 'hen' })]);
    const { locus } = findHiddenGene(loft, sire, 'd');
    expect(
      inferGenes(loft, son)
        .inferLocus(locus)
        .posterior.map(({ value }) => value),
    ).toContainEqual(['d', '+']);
  });
});

test('the son of a silver hen carries dilute because of her', () => {
  const sire = makeCock('blue-bar');
  const dam = makeHen('silver-bar');
  const son = makeChild(sire, dam, 'blue-bar', { sex: 'cock' });
  expect(explainGene(loftOf([sire, dam, son]), son, 'd')).toBe('The mother, HEN, is silver bar.');
});

test('the second allele of a visible dominant is only assumed', () => {
  const cock = makeCock('ash-red-bar');
  expect(summariseLoci(inferGenes(loftOf([cock]), cock))[0].alleles).toMatchObject([
    { allele: 'BA', level: 'sure' },
    { allele: 'BA', level: 'assumed' },
  ]);
});

test('a check with a bar child is assumed to carry bar and not barless', () => {
  const sire = makeCock('blue-check');
  const dam = makeHen('blue-bar');
  const loft = loftOf([sire, dam, makeChild(sire, dam, 'blue-bar')]);
  expect(listHiddenGenes(inferGenes(loft, sire))).toMatchObject([{ allele: '+', level: 'assumed' }]);
});

test.each([
  ['ash-red-bar', 'sure'],
  ['blue-bar', undefined],
])(
  'an unsexed %s child, sexed by its base colour, has its dam’s dilute at the level %s',
  (colourId, expected) => {
    const sire = makeCock('blue-bar');
    const dam = makeHen('ash-yellow-bar');
    const child = makeChild(sire, dam, colourId);
    expect(findHiddenGene(loftOf([sire, dam, child]), child, 'd')?.level).toBe(expected);
  },
);

describe('phase', () => {
  test('follows from the dam', () => {
    const sire = makeCock('blue-bar', { genotype: { b: ['+', '+'] } });
    const dam = makeHen('ash-yellow-bar');
    const son = makeChild(sire, dam, 'ash-red-bar', { sex: 'cock' });
    expect(summarisePhases(inferGenes(loftOf([sire, dam, son]), son))).toMatchObject([
      { first: { allele: 'BA' }, second: { allele: 'd' }, isSameChromosome: true, level: 'sure' },
    ]);
  });

  test('rises to 9/13 after two ash-yellow daughters', () => {
    const cock = makeCock('ash-red-bar', { genotype: { b: ['BA', '+'], d: ['+', 'd'] } });
    const mate = makeHen('blue-bar');
    const loft = loftOf([cock, mate, ...makeChildren(2, cock, mate, 'ash-yellow-bar', { sex: 'hen' })]);
    expect(summarisePhases(inferGenes(loft, cock))).toMatchObject([
      { isSameChromosome: true, probability: expect.closeTo(9 / 13, 4) },
    ]);
  });
});

describe('faulty and extreme pedigrees', () => {
  test('an impossible child proves nothing about its parents', () => {
    const sire = makeCock('blue-bar');
    const dam = makeHen('blue-bar');
    expect(
      listHiddenGenes(inferGenes(loftOf([sire, dam, makeChild(sire, dam, 'ash-yellow-bar')]), sire)),
    ).toEqual([]);
  });

  test('young that need three alleles of one cock are a conflict', () => {
    const sire = makeCock('ash-red-bar');
    const dam = makeHen('blue-bar');
    const daughters = ['blue-bar', 'brown-bar'].map((colourId) =>
      makeChild(sire, dam, colourId, { sex: 'hen' }),
    );
    const genes = inferGenes(loftOf([sire, dam, ...daughters]), sire);
    expect(listConflictingLoci(genes)).toMatchObject([{ id: 'b' }]);
    expect(listHiddenGenes(genes)).toEqual([]);
  });

  test('a deleted parent counts as unknown', () => {
    const sire = makeCock('recessive-red');
    const dam = makeHen('silver-bar');
    const son = makeChild(sire, dam, 'blue-bar', { sex: 'cock' });
    expect(listHiddenGenes(inferGenes(loftOf([removed(sire), dam, son]), son))).toMatchObject([
      { allele: 'd', level: 'sure' },
    ]);
  });

  test.each([1, 2, 3])('an ancestry cycle of length %d terminates', (length) => {
    const dam = makeHen('silver-bar');
    const cocks = range(length).map((index) => ({
      ...makeCock('blue-bar', { fatherId: `cock-${(index + 1) % length}`, motherId: dam.id }),
      id: `cock-${index}`,
    }));
    expect(findHiddenGene(loftOf([dam, ...cocks]), cocks[0], 'd').level).toBe('sure');
  });

  test('200 generations of sibling matings terminate', () => {
    const birds = [makeCock('blue-bar'), makeHen('silver-bar')];
    for (let generation = 0; generation < 200; generation++) {
      const [sire, dam] = birds.slice(-2);
      birds.push(
        makeChild(sire, dam, 'blue-bar', { sex: 'cock' }),
        makeChild(sire, dam, 'silver-bar', { sex: 'hen' }),
      );
    }
    expect(findHiddenGene(loftOf(birds), birds.at(-2), 'd').level).toBe('sure');
  });
});

describe('edits', () => {
  async function openFamily() {
    const testLoft = await openTestLoft();
    const colour = await testLoft.add('colourVariety', { name: 'Own' });
    const dam = await testLoft.addBird('1', { sex: 'hen', colourId: colour.id });
    const son = await testLoft.addBird('2', { sex: 'cock', colourId: 'blue-bar', motherId: dam.id });
    expect(findHiddenGene(testLoft.loft, son, 'd')).toBeUndefined();
    return { ...testLoft, colour, dam, son };
  }

  test("a relative's new colour changes the inference", async () => {
    const { loft, run, dam, son } = await openFamily();
    await run(setBirdColour(dam.id, 'silver-bar'));
    expect(findHiddenGene(loft, son, 'd').level).toBe('sure');
  });

  test("an own colour's new genotype changes the inference", async () => {
    const { loft, run, colour, son } = await openFamily();
    await run(setColourGenotype(colour.id, { d: ['d', 'd'] }));
    expect(findHiddenGene(loft, son, 'd').level).toBe('sure');
  });

  test("genes that contradict the bird's colour are refused", async () => {
    const { run, son } = await openFamily();
    await expect(run(setBirdGenotype(son.id, { d: ['d', 'd'] }))).rejects.toThrow('genetics.editor.notSaved');
  });
});
