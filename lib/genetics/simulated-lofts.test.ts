import { range } from 'es-toolkit';

import { loftOf } from '@/lib/loft/tables';
import { simulateLoft } from '@/test/support/genetics-lofts';

import { inferGenes } from './bird-genes';
import { listConflictingLoci, listHiddenGenes, summariseLoci, summarisePhases } from './findings';
import { sortByDominance } from './genotype';
import { findColourHint } from './hints';
import { canContribute, getColourChance } from './pair-colours';

const LOFT_COUNT = 20;

const birds = range(LOFT_COUNT).flatMap((seed) => {
  const { records, truths } = simulateLoft(seed, 30);
  const loft = loftOf(records);
  return truths.map((truth) => ({ ...truth, loft, genes: inferGenes(loft, truth.bird) }));
});
const isSure = ({ level }) => level === 'sure';

/** `minimumCount` keeps the test from passing on an inference that claims nothing. */
function expectAllTrue(verdicts, minimumCount) {
  expect(verdicts.length).toBeGreaterThanOrEqual(minimumCount);
  expect(verdicts).not.toContain(false);
}

test('a bird has every hidden gene that is called sure', () => {
  const verdicts = birds.flatMap(({ genes, genotype }) =>
    listHiddenGenes(genes)
      .filter(isSure)
      .map(({ locus, allele }) => genotype[locus.id].includes(allele)),
  );
  expectAllTrue(verdicts, 300);
});

test('every allele that the summary calls sure is right', () => {
  const verdicts = birds.flatMap(({ genes, genotype }) =>
    summariseLoci(genes).flatMap(({ locus, alleles }) => {
      const expected = sortByDominance(locus, genotype[locus.id] ?? ['+', '+']);
      return alleles.flatMap((entry, index) => (isSure(entry) ? entry.allele === expected[index] : []));
    }),
  );
  expectAllTrue(verdicts, 2000);
});

test('every phase that is called sure is right', () => {
  const verdicts = birds.flatMap(({ genes, genotype }) => {
    const getChromosome = ({ locus, allele }) => genotype[locus.id].indexOf(allele);
    return summarisePhases(genes)
      .filter(isSure)
      .map(
        ({ first, second, isSameChromosome }) =>
          isSameChromosome === (getChromosome(first) === getChromosome(second)),
      );
  });
  expectAllTrue(verdicts, 5);
});

test('the only hints on true records propose the true sex', () => {
  const verdicts = birds.flatMap(({ loft, bird, sex }) => {
    const hint = findColourHint(loft, bird);
    return hint ? hint.kind === 'sex' && hint.sex === sex : [];
  });
  expectAllTrue(verdicts, 10);
});

test('true records never conflict', () => {
  expect(birds.flatMap(({ genes }) => listConflictingLoci(genes).map(({ id }) => id))).toEqual([]);
});

test('the prefilter keeps both birds of a pair that can give a colour', () => {
  const verdicts = birds.flatMap(({ loft, bird: { fatherId, motherId, colourId } }) => {
    const [cock, hen] = [fatherId, motherId].map((id) => loft.get('bird', id));
    if (!cock || !hen || !getColourChance(loft, cock, hen, colourId)?.overall) return [];
    return canContribute(loft, cock, colourId) && canContribute(loft, hen, colourId);
  });
  expectAllTrue(verdicts, 100);
});
