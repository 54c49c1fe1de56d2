import { mean } from 'es-toolkit';

import { inferGenes, type BirdGenes } from '@/lib/genetics/bird-genes';
import { isHarmfulPairing } from '@/lib/genetics/risks';
import type { Loft } from '@/lib/loft/loft';
import { getPedigree } from '@/lib/pedigree/pedigree';
import { mapInBatches, type Task } from '@/lib/pedigree/task';
import type { Bird } from '@/lib/records';
import { Refusal } from '@/lib/text/message';

import { solveAssignment } from './assignment';
import type { CoupleIds, PlanDraft } from './draft';
import { assignBoxes, type PlannedBox } from './nest-boxes';
import { areSameBreed, listBreeders, type BreederSex, type Couple, type Pairing } from './pairing';
import { prefetchGenes } from './prefetch-genes';

/** The assignment runs in one piece and takes cubic time. */
export const MAX_BIRDS_PER_SEX = 200;

export type Selection = Record<BreederSex, Bird[]>;

export interface PlannedPair extends Pairing {
  isPinned: boolean;
  box?: PlannedBox;
}

export interface SeasonPlan {
  /** In the list order of the cocks, so that a change moves no card. */
  pairs: PlannedPair[];
  meanInbreeding: number | undefined;
  unpairedBirds: Bird[];
  forbidden: Couple[];
  /** Birds whose genes are unknown, and which therefore cannot be checked for harmful pairings. */
  uncheckedBirdCount: number;
}

/** The selected birds that can be paired on the draft's pairing date. */
export function resolveSelection(loft: Loft, { selectedIds, startedOn }: PlanDraft): Selection {
  const listSelected = (sex: BreederSex) => {
    const ids = selectedIds[sex] && new Set(selectedIds[sex]);
    return listBreeders(loft, sex, startedOn, (bird) => ids?.has(bird.id) ?? bird.marked);
  };
  return { cock: listSelected('cock'), hen: listSelected('hen') };
}

/** Drops the couples with a bird that is not selected. */
const resolveCouples = (selection: Selection, couples: readonly CoupleIds[]): Couple[] =>
  couples.flatMap(({ cockId, henId }) => {
    const cock = selection.cock.find(({ id }) => id === cockId);
    const hen = selection.hen.find(({ id }) => id === henId);
    return cock && hen ? [{ cock, hen }] : [];
  });

/** Inference is lazy. Checking the bird against itself forces it now, within this bird's own time slice. */
function inferRiskGenes(loft: Loft, bird: Bird): BirdGenes {
  const genes = inferGenes(loft, bird);
  isHarmfulPairing(genes, genes);
  return genes;
}

/**
 * The pinned pairs, and as many more as are allowed, with the lowest total inbreeding. Returns `undefined`
 * unless both cocks and hens are selected.
 */
export function* planSeason(loft: Loft, draft: PlanDraft): Task<SeasonPlan | undefined> {
  const selection = resolveSelection(loft, draft);
  const { cock: cocks, hen: hens } = selection;
  if (!cocks.length || !hens.length) return undefined;
  if (Math.max(cocks.length, hens.length) > MAX_BIRDS_PER_SEX)
    throw new Refusal('planning.tooManyBirds', { limit: MAX_BIRDS_PER_SEX });
  const pinned = resolveCouples(selection, draft.pinned);
  const forbidden = resolveCouples(selection, draft.forbidden);
  const pinnedBirds = new Set(pinned.flatMap(({ cock, hen }) => [cock, hen]));

  const results = yield* getPedigree(loft).analyzeMatrix(cocks, hens);
  const cockGenes = yield* mapInBatches(cocks, 1, (cock) => inferRiskGenes(loft, cock));
  const henGenes = yield* mapInBatches(hens, 1, (hen) => inferRiskGenes(loft, hen));
  const costs = yield* mapInBatches(cocks, 1, (cock, row) => {
    const forbiddenHens = new Set(forbidden.filter((couple) => couple.cock === cock).map(({ hen }) => hen));
    return hens.map((hen, column) => {
      const isExcluded =
        pinnedBirds.has(cock) ||
        pinnedBirds.has(hen) ||
        forbiddenHens.has(hen) ||
        (draft.sameBreedOnly && !areSameBreed(cock, hen)) ||
        isHarmfulPairing(cockGenes[row]!, henGenes[column]!);
      return isExcluded ? undefined : results[row]![column]!.coefficient;
    });
  });

  const columnByRow = new Map(solveAssignment(costs));
  yield;
  for (const { cock, hen } of pinned) columnByRow.set(cocks.indexOf(cock), hens.indexOf(hen));
  const pairs = cocks.flatMap((cock, row): PlannedPair[] => {
    const column = columnByRow.get(row);
    if (column === undefined) return [];
    return [
      { cock, hen: hens[column]!, inbreeding: results[row]![column]!, isPinned: pinnedBirds.has(cock) },
    ];
  });

  yield* prefetchGenes(loft, pairs);

  const pairedBirds = new Set(pairs.flatMap(({ cock, hen }) => [cock, hen]));
  const coefficients = pairs.flatMap(({ inbreeding }) => inbreeding.coefficient ?? []);
  return {
    pairs: assignBoxes(loft, pairs, draft),
    meanInbreeding: coefficients.length ? mean(coefficients) : undefined,
    unpairedBirds: [...cocks, ...hens].filter((bird) => !pairedBirds.has(bird)),
    forbidden,
    uncheckedBirdCount: [...cockGenes, ...henGenes].filter((genes) => !genes.isPredictable).length,
  };
}
