import { serialOf } from '@/lib/birds/ring';
import type { Bird, FieldsOf } from '@/lib/records';
import { daysBetween, yearOf, type Day } from '@/lib/time/day';

import { childHeredity, founderHeredity, type Heredity } from './colours';
import type { World } from './world';

/** A bird with what the breeder may not know of it. */
export interface Pigeon {
  record: Bird;
  sex: 'cock' | 'hen';
  heredity: Heredity;
}

const SERIES = ['KL', 'AB', 'HB', 'FC', 'TR', 'MN', 'GD', 'PA'];
const FIRST_SERIAL = 101;
const RINGS_IN_SERIES = 899;
const SEXED_AT_DAYS = 90;

/** Rings and records the birds of a demo loft, up to its size. */
export function createStock({ random, today, size, add, typed }: World) {
  const pigeons: Pigeon[] = [];
  const issued = new Map<string, number>();

  function ringFor(year: number, isBought: boolean) {
    const run = `${year} ${isBought}`;
    const count = issued.get(run) ?? 0;
    issued.set(run, count + 1);
    const series = isBought ? 'ZE' : SERIES[(year + Math.floor(count / RINGS_IN_SERIES)) % SERIES.length];
    const serial = isBought ? count + 1 : FIRST_SERIAL + (count % RINGS_IN_SERIES);
    return { ringNumber: `D 9 ${String(year).slice(2)} ${series} ${serial}`, ringYear: year };
  }

  function enter(on: Day, fields: FieldsOf<'bird'>, sex: Pigeon['sex'], heredity: Heredity): Pigeon {
    const pigeon = {
      record: add('bird', on, { sex, colourId: heredity.colourId, ...fields }),
      sex,
      heredity,
    };
    pigeons.push(pigeon);
    return pigeon;
  }

  return {
    room: () => size - pigeons.length,
    /** Adds the run that the next ring of `year` comes from, with some rings still unused. */
    addRingStock(year: number) {
      const { ringNumber } = ringFor(year, false);
      const firstRing = ringNumber.replace(/\d+$/, String(FIRST_SERIAL));
      add('ringStock', `${year}-01-05`, { year, firstRing, lastNumber: serialOf(ringNumber) + 20 });
    },
    buy(on: Day, sex: Pigeon['sex'], breedId: string) {
      const year = yearOf(on) - 1;
      const origin = random.pick([
        typed('Bought at a show', 'Auf einer Schau gekauft'),
        typed('From the breed club', 'Aus dem Sonderverein'),
      ]);
      const hatchDate = `${year}-0${random.integer(3, 6)}-${random.integer(10, 28)}`;
      return enter(
        on,
        { ...ringFor(year, true), breedId, origin, hatchDate, arrivedOn: on },
        sex,
        founderHeredity(random, sex),
      );
    },
    ring(hatchDate: Day, broodId: string, sire: Pigeon, dam: Pigeon) {
      const sex = random.pick(['cock', 'hen'] as const);
      const fields: FieldsOf<'bird'> = {
        ...ringFor(yearOf(hatchDate), false),
        sex:
          yearOf(hatchDate) < yearOf(today) - 1 || daysBetween(hatchDate, today) > SEXED_AT_DAYS
            ? sex
            : 'unknown',
        breedId: sire.record.breedId,
        hatchDate,
        broodId,
        fatherId: sire.record.id,
        motherId: dam.record.id,
      };
      return enter(hatchDate, fields, sex, childHeredity(random, sex, sire.heredity, dam.heredity));
    },
  };
}

export type Stock = ReturnType<typeof createStock>;
