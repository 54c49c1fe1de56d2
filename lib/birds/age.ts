import { memoize } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { preferencesOf } from '@/lib/loft/owner';
import type { Bird } from '@/lib/records';
import { message, type Message } from '@/lib/text/message';
import { daysBetween, plusDays, plusMonths, yearOf, type Day } from '@/lib/time/day';

const YOUNG_MONTHS = 6;
const DAYS_SHOWN_AS_DAYS = 56;

/** The age on a day: days under 8 weeks, weeks under a year, else years. Nothing without a hatch date. */
export function ageOn(hatchDate: Day | undefined, day: Day): Message | undefined {
  if (!hatchDate || hatchDate > day) return undefined;
  const years = yearOf(day) - yearOf(hatchDate) - (day.slice(5) < hatchDate.slice(5) ? 1 : 0);
  if (years >= 1) return message('age.years', { count: years });
  const days = daysBetween(hatchDate, day);
  if (days < DAYS_SHOWN_AS_DAYS) return message('age.days', { count: days });
  return message('age.weeks', { count: Math.floor(days / 7) });
}

/** Months differ in length, so on 28 February the birds of 28 to 31 August all turn six months. */
const lastAdultHatchDay = memoize((today: Day): Day => {
  let day = plusMonths(today, -YOUNG_MONTHS);
  while (plusMonths(plusDays(day, 1), YOUNG_MONTHS) <= today) day = plusDays(day, 1);
  return day;
});

/** The show season runs into January, and its young birds are those of the year in which it began. */
export const showSeasonOf = (day: Day): number => yearOf(day) - (day.slice(5, 7) === '01' ? 1 : 0);

export type YoungTest = (bird: Pick<Bird, 'youngOverride' | 'hatchDate' | 'ringYear'>) => boolean;

function createAgeTest(today: Day): YoungTest {
  const lastAdult = lastAdultHatchDay(today);
  return (bird) => bird.youngOverride ?? (bird.hatchDate !== undefined && bird.hatchDate > lastAdult);
}

/** Tells youngsters from adults on a day, in the way that this loft counts them. */
export function youngTest(loft: Loft, today: Day): YoungTest {
  if (preferencesOf(loft).youngstersBy === 'ringYear') {
    const season = showSeasonOf(today);
    return (bird) => bird.youngOverride ?? bird.ringYear >= season;
  }
  return createAgeTest(today);
}

/** Counted by ring year, last summer's birds are youngsters until February, but they can be paired before. */
export function createPairingAgeTest(loft: Loft, today: Day): YoungTest {
  const isYoung = youngTest(loft, today);
  const isYoungByAge = createAgeTest(today);
  return (bird) => !isYoung(bird) || !isYoungByAge(bird);
}
