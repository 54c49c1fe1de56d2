import { computeInbreeding } from './inbreeding';
import {
  findCycle,
  getBirdIndex,
  numberPedigree,
  type GetParents,
  type NumberedPedigree,
  type Parents,
} from './numbering';
import { mapInBatches, type Task } from './task';

export interface InbreedingResult {
  /** Wright's coefficient, from 0 to 1. `undefined` if the ancestry contains a cycle. */
  coefficient: number | undefined;
  /** Generations in which every ancestor is recorded; the parents are the first. */
  completeGenerationCount: number;
  /** Generations in the longest recorded line. */
  maxGenerationCount: number;
  /** The birds of one cycle in the ancestry. */
  cycleIds?: string[];
}

const BATCH_SIZE = 512;

/** The shortest and the longest recorded line of each bird, the bird itself included. */
function measureLines({ sires, dams, indexById }: NumberedPedigree, getParents: GetParents) {
  const shortest = new Int32Array(sires.length);
  const longest = new Int32Array(sires.length);
  indexById.forEach((bird, id) => {
    const sire = sires[bird]!;
    const dam = dams[bird]!;
    const isRecorded = sire > 0 || dam > 0 || getParents(id) !== undefined;
    if (!isRecorded) return;
    shortest[bird] = 1 + Math.min(shortest[sire]!, shortest[dam]!);
    longest[bird] = 1 + Math.max(longest[sire]!, longest[dam]!);
  });
  return { shortest, longest };
}

/**
 * The inbreeding of the young of each mating, over the whole recorded ancestry. Each mating adds one
 * hypothetical youngster to the pedigree, so one calculation serves a bird, a list of mates and a plan.
 */
export function* analyzeMatings(
  matings: readonly Parents[],
  getParents: GetParents,
): Task<InbreedingResult[]> {
  const parentIds = new Set<string>();
  yield* mapInBatches(matings, BATCH_SIZE, ({ fatherId, motherId }) => {
    if (fatherId !== undefined) parentIds.add(fatherId);
    if (motherId !== undefined) parentIds.add(motherId);
  });
  const pedigree = yield* numberPedigree(parentIds, getParents);
  const { shortest, longest } = measureLines(pedigree, getParents);
  const { sires, dams } = pedigree;

  const childIndexes = yield* mapInBatches(matings, BATCH_SIZE, ({ fatherId, motherId }) => {
    const sire = getBirdIndex(pedigree, fatherId);
    const dam = getBirdIndex(pedigree, motherId);
    if (sire === undefined || dam === undefined) return undefined;
    sires.push(sire);
    dams.push(dam);
    return sires.length - 1;
  });
  const coefficients = yield* computeInbreeding(new Int32Array(sires), new Int32Array(dams));

  return yield* mapInBatches(matings, BATCH_SIZE, (mating, index): InbreedingResult => {
    const child = childIndexes[index];
    if (child === undefined) {
      const cycleIds = findCycle(pedigree, mating, getParents);
      return { coefficient: undefined, completeGenerationCount: 0, maxGenerationCount: 0, cycleIds };
    }
    const sire = sires[child]!;
    const dam = dams[child]!;
    return {
      coefficient: coefficients[child],
      completeGenerationCount: Math.min(shortest[sire]!, shortest[dam]!),
      maxGenerationCount: Math.max(longest[sire]!, longest[dam]!),
    };
  });
}
