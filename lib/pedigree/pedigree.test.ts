import { range } from 'es-toolkit';

import { changed, removed } from '@/lib/loft/action';
import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { openTestLoft } from '@/test/support/test-loft';
import { makePedigree } from '@/test/support/test-pedigree';

import { formatCompleteness, formatCycle, formatFraction, formatInbreeding } from './labels';
import { getPedigree } from './pedigree';
import { runTask, runTaskSync } from './task';

const HALF_SIBLING_MATING = 'X=S+d S=A+b d=A+c';
const english = wordingIn('en');

const createPedigree = (notation) => getPedigree(loftOf(makePedigree(notation)));

async function describeBird(notation, wording = english) {
  const result = await createPedigree(notation).analyzeBird('X');
  return [formatInbreeding(result, wording), formatCompleteness(result, wording)];
}

async function openLoft(notation) {
  const testLoft = await openTestLoft();
  await testLoft.run(() => makePedigree(notation));
  return testLoft;
}

describe('coefficient and completeness', () => {
  test.each([
    ['parents that share a father', HALF_SIBLING_MATING, '12.5\u00a0%', '2 generations known'],
    ['two parents and no grandparents', 'X=A+b', '0.0\u00a0%', '1 generation known'],
    ['a father paired to his daughter', 'X=A+d d=A+b', '25.0\u00a0%', '1 generation known'],
    ['one parent', 'X=A+?', '–', 'Only one parent known'],
    ['no parents', 'X', '–', 'No parents known'],
    ['a cycle among its ancestors', 'X=A+m A=B+? B=A+?', '–', 'Loop in the pedigree'],
    ['itself as father', 'X=X+m', '–', 'Loop in the pedigree'],
  ])('of a bird with %s', async (_, notation, ...expected) => {
    expect(await describeBird(notation)).toEqual(expected);
  });

  test('are formatted in German', async () => {
    expect(await describeBird(HALF_SIBLING_MATING, wordingIn('de'))).toEqual([
      '12,5\u00a0%',
      '2 Generationen bekannt',
    ]);
  });

  test('a tiny coefficient does not read as zero', () => {
    expect(formatFraction(0.0001, english)).toBe('<\u00a00.1\u00a0%');
  });

  test('a line of 20,000 generations does not overflow the stack', async () => {
    const [bird] = makePedigree('X');
    const line = range(20_001).map((index) => ({
      ...bird,
      id: `G${index}`,
      fatherId: index ? `G${index - 1}` : undefined,
    }));
    expect(await getPedigree(loftOf(line)).analyzeBird('G20000')).toMatchObject({
      maxGenerationCount: 20_000,
    });
  });
});

describe('a deleted ancestor', () => {
  async function analyzeAfterDeletion() {
    const { loft, run } = await openLoft(HALF_SIBLING_MATING);
    await getPedigree(loft).analyzeBird('X');
    await run(() => [removed(loft.get('bird', 'A'))]);
    return await getPedigree(loft).analyzeBird('X');
  }

  test('still links its young', async () => {
    expect((await analyzeAfterDeletion()).coefficient).toBe(0.125);
  });

  test('no longer counts as known', async () => {
    expect((await analyzeAfterDeletion()).completeGenerationCount).toBe(1);
  });
});

describe('a cycle', () => {
  test('is named without the birds that only descend from it', async () => {
    const loft = loftOf(makePedigree('X=S+m S=A+? A=B+? B=A+?'));
    const { cycleIds } = await getPedigree(loft).analyzeBird('X');
    expect(formatCycle(loft, cycleIds, english)).toContain(': A (2024) → B (2024) → A (2024).');
  });

  test('does not affect the other matings of a matrix', () => {
    const pedigree = createPedigree('A=B+? B=A+? S=F+m d=F+m u');
    const results = runTaskSync(pedigree.analyzeMatrix(makePedigree('A S'), makePedigree('d u'))).flat();
    expect(results.map(({ coefficient }) => coefficient)).toEqual([undefined, undefined, 0.25, 0]);
  });
});

describe('the cache', () => {
  test('survives an edit that changes no parent', async () => {
    const { loft, run } = await openLoft(HALF_SIBLING_MATING);
    const result = await getPedigree(loft).analyzeBird('X');
    await run(() => [changed(loft.get('bird', 'A'), { marked: true })]);
    expect(await getPedigree(loft).analyzeBird('X')).toBe(result);
  });

  test('is invalidated when an ancestor loses a parent', async () => {
    const { loft, run } = await openLoft(HALF_SIBLING_MATING);
    await getPedigree(loft).analyzeBird('X');
    await run(() => [changed(loft.get('bird', 'S'), { fatherId: undefined })]);
    expect((await getPedigree(loft).analyzeBird('X')).coefficient).toBe(0);
  });

  test('stays empty when the task is aborted', async () => {
    const pedigree = createPedigree(HALF_SIBLING_MATING);
    const mating = { fatherId: 'S', motherId: 'd' };
    await expect(runTask(pedigree.analyzeMating(mating), AbortSignal.abort())).rejects.toThrow('aborted');
    expect(pedigree.getCachedResult(mating)).toBeUndefined();
  });
});
