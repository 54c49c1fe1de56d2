import { findBirds } from '@/lib/birds/roster';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';
import { compareText } from '@/lib/text/compare';
import { yearOf, type Day } from '@/lib/time/day';

interface Movement {
  bird: Bird;
  direction: 'arrival' | 'departure';
  /** Undefined if the day is not recorded. */
  date: Day | undefined;
}

export interface RegisterEntry extends Movement {
  /** The flock size after this entry. */
  flockCount: number;
}

export const isFromAnotherLoft = ({ arrivedOn, sellerId }: Bird): boolean => Boolean(arrivedOn || sellerId);

const getArrivalDate = (bird: Bird) => (isFromAnotherLoft(bird) ? bird.arrivedOn : bird.hatchDate);

/**
 * An undated arrival counts in the ring year, but not after the departure or the current year. An undated
 * departure counts in the year of arrival. The running total therefore ends at the current flock size.
 */
function getMovementYears(bird: Bird, currentYear: number) {
  const arrivalDate = getArrivalDate(bird);
  const departureYear = bird.greyed && bird.greyedAt ? yearOf(bird.greyedAt) : undefined;
  const arrival = arrivalDate ? yearOf(arrivalDate) : Math.min(bird.ringYear, departureYear ?? currentYear);
  return { arrival, departure: bird.greyed ? (departureYear ?? arrival) : undefined };
}

/** Undated arrivals sort first and undated departures last. On one day, arrivals precede departures. */
function getSortKey({ date, direction }: Movement): string {
  const fallbackDate = direction === 'arrival' ? '0000' : '9999';
  return `${date ?? fallbackDate} ${direction}`;
}

/** The years with an arrival or a departure, newest first. */
export function listRegisterYears(loft: Loft, today: Day): number[] {
  const years = new Set<number>();
  for (const bird of loft.all('bird')) {
    if (bird.ancestorOnly) continue;
    const { arrival, departure } = getMovementYears(bird, yearOf(today));
    years.add(arrival).add(departure ?? arrival);
  }
  return [...years].sort((a, b) => b - a);
}

/** The flock size at the start of `year`, and that year's entries in chronological order. */
export function buildRegister(loft: Loft, year: number, today: Day) {
  const movements: Movement[] = [];
  let openingCount = 0;
  for (const bird of findBirds(loft, ({ ancestorOnly }) => !ancestorOnly)) {
    const { arrival, departure } = getMovementYears(bird, yearOf(today));
    if (arrival < year) openingCount += 1;
    if (departure !== undefined && departure < year) openingCount -= 1;
    if (arrival === year) movements.push({ bird, direction: 'arrival', date: getArrivalDate(bird) });
    if (departure === year) movements.push({ bird, direction: 'departure', date: bird.greyedAt });
  }

  let flockCount = openingCount;
  const entries = movements
    .map((movement) => ({ movement, sortKey: getSortKey(movement) }))
    .sort((a, b) => compareText(a.sortKey, b.sortKey))
    .map(({ movement }): RegisterEntry => {
      flockCount += movement.direction === 'arrival' ? 1 : -1;
      return { ...movement, flockCount };
    });
  return { openingCount, closingCount: flockCount, entries };
}
