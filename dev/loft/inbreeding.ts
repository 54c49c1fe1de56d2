import { computeInbreeding } from '@/lib/pedigree/inbreeding';
import { findCycle, numberPedigree } from '@/lib/pedigree/numbering';
import { runTaskSync } from '@/lib/pedigree/task';
import { readSheets } from '@/lib/spreadsheets/read-sheets';
import Papa from 'papaparse';

import { readSourceFile, type Command } from './command';
import { parsePedigree } from './pedigree-file';

export const inbreedingCommand: Command = {
  parameters: ['FILE.csv'],
  async run(path) {
    const birds = parsePedigree(await readSheets(await readSourceFile(path)));
    const getParents = (id: string) => birds.get(id);
    const pedigree = runTaskSync(numberPedigree(birds.keys(), getParents));
    const { sires, dams, indexById } = pedigree;

    for (const [id, bird] of birds) {
      if (indexById.has(id)) continue;
      const rings = findCycle(pedigree, bird, getParents).map((cycleId) => `"${birds.get(cycleId)?.ring}"`);
      throw new Error(
        `The pedigree has a loop: ${rings[0]} is its own ancestor (${[...rings, rings[0]].join(' → ')}).`,
      );
    }

    const coefficients = runTaskSync(computeInbreeding(new Int32Array(sires), new Int32Array(dams)));
    const rows = [...birds].map(([id, { ring }]) => [ring, coefficients[indexById.get(id)!]!.toFixed(8)]);
    return Papa.unparse([['ring', 'f'], ...rows], { newline: '\n' });
  },
};
