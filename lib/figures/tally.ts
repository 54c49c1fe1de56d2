import { DAYS_OVERDUE, eggsInNest, hatchDayOf, livingChicks, stageOf } from '@/lib/breeding/nest';
import type { Loft } from '@/lib/loft/loft';
import { resultsOfBird } from '@/lib/loft/relations';
import type { Bird, Brood, EggLoss } from '@/lib/records';
import { getGermanScore, hasTopGrade } from '@/lib/shows/grades';
import { plusDays, type Day } from '@/lib/time/day';

const EMPTY_TALLY = {
  broods: 0,
  eggs: 0,
  /** Hatched, dead in the shell or candled fertile. */
  fertile: 0,
  clear: 0,
  hatched: 0,
  weaned: 0,
  diedInNest: 0,
  /** Eggs and chicks whose outcome is still open. */
  inNest: 0,
  /** Ringed young, including those that have left the flock and those without a brood. */
  offspring: 0,
  marked: 0,
  /** Show results of the offspring with more than 0 points on the German scale, and their sum. */
  scoreCount: 0,
  pointSum: 0,
  /** Show results of the offspring graded v or hv. */
  topGrades: 0,
};

/** Counts only, so that tallies can be summed before any rate is computed. */
export type Tally = typeof EMPTY_TALLY;

const COUNTER_NAMES = Object.keys(EMPTY_TALLY) as (keyof Tally)[];

export function sumTallies(tallies: readonly Tally[]): Tally {
  const sum = { ...EMPTY_TALLY };
  for (const tally of tallies) for (const name of COUNTER_NAMES) sum[name] += tally[name];
  return sum;
}

function addBrood(tally: Tally, loft: Loft, brood: Brood, today: Day) {
  const countLosses = (loss: EggLoss) => brood.lostEggs?.filter((other) => other === loss).length ?? 0;
  const unhatchedCount = Math.max(0, eggsInNest(brood));
  const isIncubating =
    unhatchedCount > 0 && !brood.weanedOn && today <= plusDays(hatchDayOf(brood), DAYS_OVERDUE);
  const failedFertileCount = brood.candled && !isIncubating ? unhatchedCount : 0;
  const livingCount = livingChicks(loft, brood);
  const weanedCount = livingCount > 0 && stageOf(loft, brood, today) === 'weaned' ? livingCount : 0;

  tally.broods += 1;
  tally.eggs += brood.eggs;
  tally.fertile +=
    brood.hatched + countLosses('deadInShell') + countLosses('brokenFertile') + failedFertileCount;
  tally.clear += countLosses('clear');
  tally.hatched += brood.hatched;
  tally.weaned += weanedCount;
  tally.diedInNest += brood.hatched - livingCount;
  tally.inNest += (isIncubating ? unhatchedCount : 0) + livingCount - weanedCount;
}

function addOffspring(tally: Tally, loft: Loft, bird: Bird) {
  tally.offspring += 1;
  if (bird.marked) tally.marked += 1;
  for (const result of resultsOfBird(loft, bird.id)) {
    const score = getGermanScore(result);
    if (hasTopGrade(result)) tally.topGrades += 1;
    if (score?.points) {
      tally.scoreCount += 1;
      tally.pointSum += score.points;
    }
  }
}

export function buildTally(
  loft: Loft,
  broods: Iterable<Brood>,
  offspring: Iterable<Bird>,
  today: Day,
): Tally {
  const tally = { ...EMPTY_TALLY };
  for (const brood of broods) addBrood(tally, loft, brood, today);
  for (const bird of offspring) addOffspring(tally, loft, bird);
  return tally;
}
