import { KNOWN_SEXES } from '@/lib/genetics/genotype';
import { createParentGenes } from '@/lib/genetics/inheritance';
import { parseGenotype } from '@/lib/genetics/notation';
import { predictCross } from '@/lib/genetics/prediction';
import { sumBy } from 'es-toolkit';

import { crossCommand } from './cross';

test('prints the colours of each sex with rounded percentages', async () => {
  const colours = [
    { colour: 'dominant opal blue bar', percent: 66.7 },
    { colour: 'blue bar', percent: 33.3 },
  ];
  expect(JSON.parse(await crossCommand.run('Od:Od/+', 'Od:Od/+'))).toEqual({ cocks: colours, hens: colours });
});

describe('with more colours than the screen lists', () => {
  const parent = 'my:+/my o:+/o Ic:Ic/+ sy:+/sy So:So/+ V:V/+ fs:+/fs Od:Od/+';
  const listHens = async () => JSON.parse(await crossCommand.run(parent, parent)).hens;

  test('prints every colour', async () => {
    expect(await listHens()).toHaveLength(2 ** 8);
  });

  test('prints the percentages of the screen', async () => {
    const [sire, dam] = KNOWN_SEXES.map((sex) => createParentGenes(parseGenotype(parent, sex), sex));
    const expected = predictCross(sire, dam).hen.rows.map(({ name, percent }) => ({
      colour: name.en,
      percent,
    }));
    expect(await listHens()).toEqual(expect.arrayContaining(expected));
  });

  test('prints percentages that sum to exactly 100', async () => {
    expect(sumBy(await listHens(), ({ percent }) => Math.round(percent * 10))).toBe(1000);
  });
});
