import { getColourName } from '@/lib/genetics/colour-names';
import { createCross, findLikeliestColours, getPathPhenotype, type Cross } from '@/lib/genetics/cross';
import { createParentGenes } from '@/lib/genetics/inheritance';
import { parseGenotype } from '@/lib/genetics/notation';
import { addPercentages, getRemainingPercent } from '@/lib/genetics/percentages';
import { predictCross, type ColourList } from '@/lib/genetics/prediction';

import type { Command } from './command';

/** The screen's rows, then the colours of its "Other colours" line, which share that line's percentage. */
function listAllColours(cross: Cross, { rows: listedRows }: ColourList) {
  const listedNames = new Set(listedRows.map(({ name }) => name.en));
  const unlistedColours = findLikeliestColours(cross, Infinity)
    .map((path) => ({ name: getColourName(getPathPhenotype(path)), probability: path.probability }))
    .filter(({ name }) => !listedNames.has(name.en));
  const unlistedRows = addPercentages(
    unlistedColours,
    ({ name }) => name.en,
    getRemainingPercent(listedRows),
  );
  return [...listedRows, ...unlistedRows]
    .map(({ name, percent }) => ({ colour: name.en, percent }))
    .sort((a, b) => b.percent - a.percent);
}

export const crossCommand: Command = {
  parameters: ['SIRE', 'DAM'],
  async run(sireNotation, damNotation) {
    const sire = createParentGenes(parseGenotype(sireNotation, 'cock'), 'cock');
    const dam = createParentGenes(parseGenotype(damNotation, 'hen'), 'hen');
    const prediction = predictCross(sire, dam);
    return JSON.stringify({
      cocks: listAllColours(createCross(sire, dam, 'cock'), prediction.cock),
      hens: listAllColours(createCross(sire, dam, 'hen'), prediction.hen),
    });
  },
};
