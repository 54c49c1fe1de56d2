import type { Loft, View } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';

import { analyzeMatings, type InbreedingResult } from './matings';
import type { GetParents, Parents } from './numbering';
import { runTask, type Task } from './task';

const getMatingKey = ({ fatherId = '', motherId = '' }: Parents) => `${fatherId} ${motherId}`;

function createPedigree(loft: Loft) {
  const getParents: GetParents = (id) => loft.get('bird', id);
  const resultByMating = new Map<string, InbreedingResult>();
  let cachedMatrix: { key: string; rows: InbreedingResult[][] } | undefined;

  function* analyzeMating(mating: Parents = {}): Task<InbreedingResult> {
    const key = getMatingKey(mating);
    const result = resultByMating.get(key) ?? (yield* analyzeMatings([mating], getParents))[0]!;
    resultByMating.set(key, result);
    return result;
  }

  /** The results of every cock (row) with every hen (column). */
  function* analyzeMatrix(cocks: readonly Bird[], hens: readonly Bird[]): Task<InbreedingResult[][]> {
    const key = [cocks, hens].map((birds) => birds.map(({ id }) => id).join()).join(' ');
    if (cachedMatrix?.key === key) return cachedMatrix.rows;
    const matings: Parents[] = [];
    for (const cock of cocks) {
      for (const hen of hens) matings.push({ fatherId: cock.id, motherId: hen.id });
      yield;
    }
    const results = yield* analyzeMatings(matings, getParents);
    const rows = cocks.map((_, row) => results.slice(row * hens.length, (row + 1) * hens.length));
    cachedMatrix = { key, rows };
    return rows;
  }

  return {
    analyzeMating,
    analyzeMatrix,
    getCachedResult: (mating: Parents) => resultByMating.get(getMatingKey(mating)),
    analyzeBird: (birdId: string) => runTask(analyzeMating(getParents(birdId))),
  };
}

/** The loft's parent links, with a cache of what has been calculated from them. */
export type Pedigree = ReturnType<typeof createPedigree>;

const pedigreeView: View<'bird', { pedigree?: Pedigree }> = {
  type: 'bird',
  build: () => ({}),
  follow(state, before, after) {
    const hasSameLinks =
      before && after && before.fatherId === after.fatherId && before.motherId === after.motherId;
    if (!hasSameLinks) state.pedigree = undefined;
  },
};

/** The same object until a bird is added, is deleted or gets another parent. */
export function getPedigree(loft: Loft): Pedigree {
  const state = loft.view(pedigreeView);
  return (state.pedigree ??= createPedigree(loft));
}
