import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { Bird } from '@/lib/records';
import { runsOf } from '@/lib/text/compare';

export type Ring = Pick<Bird, 'ringNumber' | 'ringYear'>;

/** Two rings of one year are the same if their runs of letters and of digits are. */
export const ringKey = ({ ringNumber, ringYear }: Ring): string =>
  `${ringYear} ${runsOf(ringNumber).join(' ') || ringNumber}`;

export const birdsByRingKey = lookup('bird', (bird) => [ringKey(bird)]);

export const birdsWithRing = (loft: Loft, ring: Ring): readonly Bird[] => birdsByRingKey(loft, ringKey(ring));

const SERIAL = /^(.*?)(\d{1,15})(\D*)$/;

/** The last number on a ring; `NaN` if it has none. */
export const serialOf = (ringNumber: string): number => Number(SERIAL.exec(ringNumber)?.[2]);

/** The next ring of a run, with leading zeros kept: `AB 099` is followed by `AB 100`. */
export function ringAfter(ringNumber: string): string | undefined {
  const [, head, digits, tail] = SERIAL.exec(ringNumber) ?? [];
  return digits && `${head}${String(Number(digits) + 1).padStart(digits.length, '0')}${tail}`;
}

/** The first ring after this one that no bird of its year wears. */
export function nextFreeRing(loft: Loft, { ringNumber, ringYear }: Ring): string | undefined {
  let next = ringAfter(ringNumber);
  while (next && birdsWithRing(loft, { ringNumber: next, ringYear }).length) next = ringAfter(next);
  return next;
}

/** A ring without its country and size, as breeders say it: `D 9 24 AB 123` is `24 AB 123`. */
export function shortRing({ ringNumber, ringYear }: Ring): string {
  const [, rest, year] = /^[A-Z]{1,3} \d{1,2} ((\d\d) .+)$/.exec(ringNumber) ?? [];
  return rest && Number(year) === ringYear % 100 ? rest : ringNumber;
}

/** Whether the ring's text already tells its year. Its last run is the serial, never a short year. */
export function ringShowsYear({ ringNumber, ringYear }: Ring): boolean {
  const runs = runsOf(ringNumber);
  return runs.includes(String(ringYear)) || runs.slice(0, -1).includes(String(ringYear).slice(2));
}

/** Names a bird beyond doubt, since serials repeat from year to year: `AB 123 (2024)`. */
export const ringWithYear = (ring: Ring): string =>
  ringShowsYear(ring) ? ring.ringNumber : `${ring.ringNumber} (${ring.ringYear})`;
