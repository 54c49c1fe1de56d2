import type { Bird } from '@/lib/records';
import { plusDays, type Day } from '@/lib/time/day';

/** The birds that lived in the loft on `date` and were at least `minAgeDays` old. */
export function listFlockOn(birds: readonly Bird[], date: Day, minAgeDays = 0): Bird[] {
  const latestHatchDate = plusDays(date, -minAgeDays);
  return birds.filter(
    ({ hatchDate = latestHatchDate, arrivedOn = date, greyedAt }) =>
      hatchDate <= latestHatchDate && arrivedOn <= date && (!greyedAt || greyedAt > date),
  );
}
