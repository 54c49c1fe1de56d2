import type { Loft } from '@/lib/loft/loft';
import { preferencesOf } from '@/lib/loft/owner';
import { youngOfBrood } from '@/lib/loft/relations';
import type { Brood, NestBox } from '@/lib/records';
import { plusDays, type Day } from '@/lib/time/day';

export const DAYS_TO_CANDLE = 7;
const DAYS_TO_HATCH = 18;
export const DAYS_TO_WEAN = 25;
/** Work that is overdue by more than this was done unrecorded, or no longer can be. */
export const DAYS_OVERDUE = 14;

export const expectedHatchFor = (layDate: Day): Day => plusDays(layDate, DAYS_TO_HATCH);

export const hatchDayOf = (brood: Brood): Day => brood.hatchedOn ?? brood.expectedHatch;

export const ringingDayOf = (loft: Loft, brood: Brood): Day =>
  plusDays(hatchDayOf(brood), preferencesOf(loft).ringingDay);

export const weaningDayOf = (brood: Brood): Day =>
  brood.weanedOn ?? plusDays(hatchDayOf(brood), DAYS_TO_WEAN);

export const eggsInNest = (brood: Brood): number =>
  brood.eggs - brood.hatched - (brood.lostEggs?.length ?? 0);

export const unringedChicks = (loft: Loft, brood: Brood): number =>
  Math.max(0, brood.hatched - (brood.died ?? 0) - youngOfBrood(loft, brood.id).length);

/** Chicks that have not died in the nest, ringed or not. */
export function livingChicks(loft: Loft, brood: Brood): number {
  const ringedDead = youngOfBrood(loft, brood.id).filter(
    ({ departureReason, greyedAt }) =>
      departureReason === 'died' && greyedAt && greyedAt < weaningDayOf(brood),
  );
  return Math.max(0, brood.hatched - (brood.died ?? 0) - ringedDead.length);
}

/** Where the eggs or chicks are: with the fosters, if they were moved. */
export function boxOfBrood(loft: Loft, brood: Brood): NestBox | undefined {
  const sitters = loft.get('pair', brood.fosterPairId) ?? loft.get('pair', brood.pairId);
  return loft.get('nestBox', sitters?.nestBoxId);
}

export type Stage = 'sitting' | 'inNest' | 'weaned' | 'noYoung';

export function stageOf(loft: Loft, brood: Brood, today: Day): Stage {
  const isLongPast = (day: Day) => plusDays(day, DAYS_OVERDUE) < today;
  if (livingChicks(loft, brood))
    return brood.weanedOn || isLongPast(weaningDayOf(brood)) ? 'weaned' : 'inNest';
  return eggsInNest(brood) > 0 && !isLongPast(brood.expectedHatch) ? 'sitting' : 'noYoung';
}
