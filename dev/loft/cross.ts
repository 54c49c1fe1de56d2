import { getColourName } from '@/lib/genetics/colour-names';
import { createCross, findLikeliestColours, getPathPhenotype, type Cross } from '@/lib/genetics/cross';
import { createParentGenes } from '@/lib/genetics/inheritance';
import { parseGenotype } from '@/lib/genetics/notation';
import { addPercentages } from '@/lib/genetics/percentages';

import type { Command } from './command';

function listAllColours(cross: Cross) {
  const rows = findLikeliestColours(cross, Infinity).map((path) => ({
    colour: getColourName(getPathPhenotype(path)).en,
    probability: path.probability,
  }));
  return addPercentages(rows, ({ colour }) => colour).map(({ colour, percent }) => ({ colour, percent }));
}

export const crossCommand: Command = {
  parameters: ['SIRE', 'DAM'],
  async run(sireNotation, damNotation) {
    const sire = createParentGenes(parseGenotype(sireNotation, 'cock'), 'cock');
    const dam = createParentGenes(parseGenotype(damNotation, 'hen'), 'hen');
    return JSON.stringify({
      cocks: listAllColours(createCross(sire, dam, 'cock')),
      hens: listAllColours(createCross(sire, dam, 'hen')),
    });
  },
};
