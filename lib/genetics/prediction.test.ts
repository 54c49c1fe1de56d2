import { groupBy, mapValues, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { wordingIn } from '@/lib/text/wording';
import CROSSES from '@/test/fixtures/genetics/crosses.json';
import { ALL_HETEROZYGOUS } from '@/test/support/genetics-lofts';
import { listExpectedYoung } from '@/test/support/genetics-oracle';

import { countCopies, KNOWN_SEXES } from './genotype';
import { createParentGenes } from './inheritance';
import { formatGeneNotes } from './labels';
import { LOCI, Z_LOCI } from './loci';
import { parseGenotype } from './notation';
import { getImpairedShare, listGeneNotes, MAX_LISTED_COLOURS, predictCross } from './prediction';

const predictNotation = (sire, dam, isPhaseKnown = true) =>
  predictCross(
    createParentGenes(parseGenotype(sire, 'cock'), 'cock', isPhaseKnown),
    createParentGenes(parseGenotype(dam, 'hen'), 'hen'),
  );
const getPercents = ({ rows }) => Object.fromEntries(rows.map(({ name, percent }) => [name.en, percent]));
const sumProbabilities = (outcomes) => sumBy(outcomes, ({ probability }) => probability);

test.each(CROSSES)('$name', ({ sire, dam, cocks, hens }) => {
  const prediction = predictNotation(sire, dam);
  for (const [sex, expected] of [
    ['cock', cocks],
    ['hen', hens],
  ] as const) {
    expect(prediction[sex].rows.map(({ name, probability }) => [name.en, probability * 100])).toEqual(
      expected.map(({ colour, percent }) => [colour, expect.closeTo(percent, 9)]),
    );
  }
});

describe('against the full Punnett square', () => {
  const createGenotypeArbitrary = (loci, sex) =>
    fc
      .record(
        Object.fromEntries(
          loci.map((locus) => {
            const length = countCopies(locus, sex);
            return [
              locus.id,
              fc.array(fc.constantFrom('+', ...locus.alleleIds), { minLength: length, maxLength: length }),
            ];
          }),
        ),
      )
      .filter((genotype) => String(genotype.Od) !== 'Od,Od');
  const parentsArbitrary = fc
    .tuple(
      fc.subarray(Z_LOCI),
      fc.subarray(
        LOCI.filter(({ isSexLinked }) => !isSexLinked),
        { minLength: 2, maxLength: 5 },
      ),
    )
    .chain((loci) => fc.tuple(...KNOWN_SEXES.map((sex) => createGenotypeArbitrary(loci.flat(), sex))));
  const assertForCrosses = (check, limit = Infinity) =>
    fc.assert(
      fc.property(parentsArbitrary, fc.constantFrom(...KNOWN_SEXES), ([sire, dam], sex) => {
        const { rows } = predictCross(createParentGenes(sire, 'cock'), createParentGenes(dam, 'hen'), limit)[
          sex
        ];
        check(
          rows,
          groupBy(listExpectedYoung(sire, dam, sex), ({ name }) => name),
        );
      }),
      { seed: 5, numRuns: 60 },
    );

  test('every colour has the same probability', () =>
    assertForCrosses((rows, youngByName) => {
      expect(rows).toHaveLength(Object.keys(youngByName).length);
      expect(Object.fromEntries(rows.map(({ name, probability }) => [name.en, probability]))).toEqual(
        mapValues(youngByName, (young) => expect.closeTo(sumProbabilities(young), 11)),
      );
    }));

  test('a limit keeps the likeliest colours', () =>
    assertForCrosses((rows, youngByName) => {
      const expected = Object.values(youngByName)
        .map(sumProbabilities)
        .sort((a, b) => b - a)
        .slice(0, 3);
      expect(rows.map(({ probability }) => probability)).toEqual(
        expected.map((value) => expect.closeTo(value, 11)),
      );
    }, 3));

  test('the young of a colour carry an allele equally often', () =>
    assertForCrosses((rows, youngByName) => {
      for (const row of rows) {
        const young = youngByName[row.name.en];
        for (const { locus, allele, share } of listGeneNotes(row).filter((note) => !note.locus.isTrait)) {
          const carriers = young.filter(({ genotype }) => genotype[locus.id].includes(allele));
          expect(share).toBeCloseTo(sumProbabilities(carriers) / sumProbabilities(young), 9);
        }
      }
    }, 6));

  test('percentages sum to exactly 100', () =>
    assertForCrosses((rows) => expect(sumBy(rows, ({ percent }) => Math.round(percent * 10))).toBe(1000)));
});

describe('rounding', () => {
  test('gives the spare tenth to the largest remainder', () => {
    expect(getPercents(predictNotation('Od:Od/+', 'Od:Od/+').hen)).toEqual({
      'dominant opal blue bar': 66.7,
      'blue bar': 33.3,
    });
  });

  test('truncates the cross with every locus heterozygous', () => {
    const { hen } = predictNotation(ALL_HETEROZYGOUS.sire, ALL_HETEROZYGOUS.dam);
    expect(hen.rows).toHaveLength(MAX_LISTED_COLOURS);
    expect(hen.rows[0]).toMatchObject({ name: { en: 'albino' }, percent: 25 });
    expect(hen.isTruncated).toBe(true);
  });
});

describe('phase', () => {
  test('swaps the parental and recombinant shares', () => {
    expect(getPercents(predictNotation('b:BA/+ d:+/d', '').hen)).toEqual({
      'ash-red bar': 30,
      'silver bar': 30,
      'ash-yellow bar': 20,
      'blue bar': 20,
    });
  });

  test('is averaged when unknown', () => {
    const prediction = predictNotation('b:BA/+ d:+/d', '', false);
    expect(prediction.hen.rows.map(({ percent }) => percent)).toEqual([25, 25, 25, 25]);
    expect(prediction.isPhaseAveraged).toBe(true);
  });

  test('does not matter with one heterozygous Z locus', () => {
    expect(predictNotation('d:+/d', '', false).isPhaseAveraged).toBe(false);
  });
});

test.each([
  ['all', 'b:+/+', 'b:BA'],
  ['some', 'd:+/d', ''],
  ['some', 'e:+/e', 'b:BA e:+/e'],
  ['none', 'b:BA/BA', ''],
])('%s of the young of "%s" x "%s" can be sexed by colour', (expected, sire, dam) => {
  expect(predictNotation(sire, dam).sexing).toBe(expected);
});

test.each([
  [true, 'C:C/+ S:S/+'],
  [false, 'C:C/+ S:S/S'],
])('isApproximate is %s for the sire "%s"', (expected, sire) => {
  expect(predictNotation(sire, '').isApproximate).toBe(expected);
});

describe('risks', () => {
  test.each([
    ['Od:Od/+', 'Od:Od/+', { id: 'doubleOpal', severity: 'lethal', share: 0.25 }],
    ['St:St/+', 'St:St', { id: 'doubleAlmond', severity: 'harmful', share: 0.5 }],
    ['al:+/al', 'al:+/al', { id: 'albino', severity: 'harmful', share: 0.25 }],
    ['C:+/c', 'C:C/c', { id: 'barless', severity: 'minor', share: 0.25 }],
    ['St:StF/StF', 'St:St', { id: 'almondCompound', severity: 'minor', share: 1 }],
  ])('"%s" x "%s" is reported', (sire, dam, expected) => {
    expect(predictNotation(sire, dam).risks).toEqual([expected]);
  });

  test('the auto-sexing faded pairing has none', () => {
    expect(predictNotation('St:StF/StF', 'St:StF').risks).toEqual([]);
  });

  test('masked young are flagged too', () => {
    const [white] = predictNotation('St:St/+ z:zwh/zwh', 'St:St z:zwh/zwh').cock.rows;
    expect(getImpairedShare(white)).toBe(0.5);
  });
});

test.each([
  ['d:+/d', 'b:BA', 'all carry blue; half carry dilute; may be flecked'],
  ['sy:+/sy', 'sy:+/sy', '67\u00a0% carry smoky'],
  ['cr:+/cr', 'cr:+/cr', 'half carry crest; 25\u00a0% with crest'],
  ['S:S/S C:C/C', '', 'all carry check'],
])('the likeliest sons of "%s" x "%s" have the note "%s"', (sire, dam, expected) => {
  expect(formatGeneNotes(predictNotation(sire, dam).cock.rows[0], wordingIn('en'))).toBe(expected);
});
