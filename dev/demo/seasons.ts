import { plusDays, yearOf, type Day } from '@/lib/time/day';
import { clamp, range, sortBy, zip } from 'es-toolkit';

import { raiseBrood, type Couple } from './broods';
import { createStock, type Pigeon } from './stock';
import type { World } from './world';

const BREEDS = ['show-homer', 'german-beauty-homer', 'french-mondain'];
const YOUNG_PER_PAIR = 6;
const DAYS_BETWEEN_ROUNDS = 38;

/** Breeds season after season until the loft has its size. In the last one, some nests are still busy. */
export function breedSeasons(world: World) {
  const { random, today, size, add } = world;
  const stock = createStock(world);
  const count = clamp(Math.round(Math.sqrt(size) / 3.5), 1, 25);
  const lastYear = yearOf(plusDays(today, -120));
  const firstYear = lastYear - count + 1;
  const pairCount = Math.ceil(size / count / YOUNG_PER_PAIR);
  const breeds = BREEDS.slice(0, clamp(Math.floor(pairCount / 4), 1, BREEDS.length));
  const pairsPerBreed = Math.ceil(pairCount / breeds.length);
  const boxes = range(pairsPerBreed * breeds.length + 2).map((place) =>
    add('nestBox', `${firstYear}-01-02`, { code: String(place + 1) }),
  );
  let flock: Pigeon[] = [];

  function buy(on: Day, sex: Pigeon['sex'], breedId: string): Pigeon[] {
    const bought = stock.room() ? [stock.buy(on, sex, breedId)] : [];
    flock.push(...bought);
    return bought;
  }

  function breeders(year: number, breedId: string, sex: Pigeon['sex']): Pigeon[] {
    const own = random.shuffle(
      flock.filter(({ record }) => record.sex === sex && record.breedId === breedId),
    );
    return range(pairsPerBreed).flatMap(
      (place) =>
        (random.bool(0.94) && own[place]) || buy(`${year}-01-${random.integer(10, 28)}`, sex, breedId),
    );
  }

  function pairUp(year: number): Couple[] {
    return breeds
      .flatMap((breedId) => zip(breeders(year, breedId, 'cock'), breeders(year, breedId, 'hen')))
      .filter(([cock, hen]) => cock && hen)
      .map(([cock, hen], place) => {
        const startedOn = `${year}-02-${random.integer(10, 24)}`;
        const mates = { cockId: cock.record.id, henId: hen.record.id, nestBoxId: boxes[place]?.id };
        return {
          cock,
          hen,
          pair: add('pair', startedOn, { ...mates, season: year, startedOn, active: year === lastYear }),
        };
      });
  }

  function breed(couples: Couple[], roomToLeave: number) {
    for (const round of range(6)) {
      const clutches = couples.map((couple) => ({
        couple,
        layDate: plusDays(couple.pair.startedOn, 10 + round * DAYS_BETWEEN_ROUNDS + random.integer(0, 5)),
      }));
      // Rings are issued in hatch order.
      for (const { couple, layDate } of sortBy(clutches, ['layDate'])) {
        if (stock.room() > roomToLeave && layDate < plusDays(today, -45))
          flock.push(...raiseBrood(world, stock, couple, layDate));
      }
    }
  }

  function select(year: number, couples: Couple[]) {
    const paired = new Set(year === lastYear ? couples.flatMap(({ cock, hen }) => [cock, hen]) : []);
    for (const pigeon of flock) {
      const { record } = pigeon;
      const leavesOn = `${year}-${random.integer(11, 12)}-${random.integer(10, 28)}`;
      const canLeave = leavesOn < today && !paired.has(pigeon) && (record.hatchDate ?? '') < `${year}-09-15`;
      if (canLeave && (year - record.ringYear >= 5 || random.bool(record.ringYear === year ? 0.7 : 0.45))) {
        Object.assign(record, { greyed: true, greyedAt: leavesOn });
      } else if (random.bool(0.15)) record.marked = true;
    }
    flock = flock.filter(({ record }) => !record.greyed);
  }

  for (const year of range(firstYear, lastYear + 1)) {
    const couples = pairUp(year);
    const lateCouples = year === lastYear ? couples.slice(0, 12) : [];
    const lateYoung = Math.min(lateCouples.length, 4);
    breed(couples, Math.floor((stock.room() * (lastYear - year)) / (lastYear - year + 1)) + lateYoung);
    const daysAgo = [43, 25, 18, 7, 34, 12, 26, 2, 21, 8, 15, 19];
    lateCouples.forEach((couple, place) =>
      flock.push(...raiseBrood(world, stock, couple, plusDays(today, -(daysAgo[place] ?? 0)))),
    );
    while (year === lastYear && stock.room())
      buy(`${year}-04-${random.integer(10, 28)}`, random.pick(['cock', 'hen']), random.pick(breeds));
    select(year, couples);
  }
  stock.addRingStock(lastYear);
}
