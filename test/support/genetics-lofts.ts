import { createRandom } from '@/dev/demo/random';
import type { Genotype, KnownSex } from '@/lib/genetics/genotype';
import { LOCI } from '@/lib/genetics/loci';
import type { Bird, ColourVariety, FieldsOf } from '@/lib/records';

import { getExpectedName } from './genetics-oracle';
import { make, makeBird } from './test-loft';

type BirdFields = Partial<FieldsOf<'bird'>>;

const AUTOSOMAL_TERMS = LOCI.filter(({ isSexLinked }) => !isSexLinked)
  .map(({ id, alleleIds }) => `${id}:${alleleIds.find((allele) => allele !== '+')}/+`)
  .join(' ');

export const ALL_HETEROZYGOUS = {
  sire: `St:St/+ b:BA/+ d:d/+ r:r/+ ${AUTOSOMAL_TERMS}`,
  dam: `b:b d:d r:r ${AUTOSOMAL_TERMS}`,
};

export const makeCock = (colourId?: string, fields: BirdFields = {}) =>
  makeBird('COCK', { sex: 'cock', colourId, ...fields });

export const makeHen = (colourId?: string, fields: BirdFields = {}) =>
  makeBird('HEN', { sex: 'hen', colourId, ...fields });

export const makeChild = (father: Bird, mother: Bird, colourId?: string, fields: BirdFields = {}) =>
  makeBird('CHILD', { fatherId: father.id, motherId: mother.id, colourId, ...fields });

/** An inbred loft with known genotypes, and with gaps in the recorded colours, sexes and parents. */
export function simulateLoft(seed: number, birdCount: number) {
  const random = createRandom(seed);
  const loci = LOCI.filter(({ id }) => random.bool(['b', 'd', 'C', 'S'].includes(id) ? 0.7 : 0.3));
  const colours = new Map<string, ColourVariety>();
  const truths: { bird: Bird; sex: KnownSex; genotype: Genotype }[] = [];

  function getColourId(genotype: Genotype) {
    const name = getExpectedName(genotype);
    // A colour stores a cock's genotype, in which a hen's single `St` allele needs a wild-type partner.
    const [first = '+', second = '+'] = genotype.St ?? [];
    if (!colours.has(name))
      colours.set(name, make('colourVariety', { name, genotype: { ...genotype, St: [first, second] } }));
    return colours.get(name)?.id;
  }

  while (truths.length < birdCount) {
    const sex = random.pick<KnownSex>(['cock', 'hen']);
    const parents = (['cock', 'hen'] as const).map((parentSex) => {
      const candidates = truths.filter(({ bird }, index) => bird.sex === parentSex && index % 3 === 0);
      return truths.length > 6 && candidates.length ? random.pick(candidates) : undefined;
    });
    const genotype: Genotype = {};
    for (const { id, alleleIds, isSexLinked } of loci) {
      const alleles = parents.map((parent) => random.pick(parent?.genotype[id] ?? ['+', ...alleleIds]));
      genotype[id] = isSexLinked && sex === 'hen' ? alleles.slice(0, 1) : alleles;
    }
    if (genotype.Od?.join() === 'Od,Od') continue;
    const bird = makeBird(`SIM ${truths.length}`, {
      sex: random.bool(0.85) ? sex : 'unknown',
      colourId: random.bool(0.9) ? getColourId(genotype) : undefined,
      fatherId: random.bool(0.9) ? parents[0]?.bird.id : undefined,
      motherId: random.bool(0.9) ? parents[1]?.bird.id : undefined,
      genotype: random.bool(0.1)
        ? Object.fromEntries(Object.entries(genotype).filter(() => random.bool(0.3)))
        : undefined,
    });
    truths.push({ bird, sex, genotype });
  }
  return { truths, records: [...colours.values(), ...truths.map(({ bird }) => bird)] };
}
