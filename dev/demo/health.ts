import type { Bird, FieldsOf } from '@/lib/records';
import { yearOf } from '@/lib/time/day';

import { listFlockOn } from './flock';
import type { World } from './world';

const MIN_AGE_DAYS = 30;
/** Earlier years hold only the vaccination of the youngsters, which bounds the size of a large loft. */
const DETAILED_YEAR_COUNT = 3;

const OBSERVATIONS: [en: string, de: string][] = [
  ['Watery left eye, kept apart for three days', 'Linkes Auge tränt, drei Tage einzeln gesetzt'],
  ['Slight limp, no visible injury', 'Lahmt leicht, keine Verletzung zu sehen'],
  ['Droppings sample without findings', 'Kotprobe ohne Befund'],
  ['Eats little, weight checked', 'Frisst wenig, Gewicht kontrolliert'],
];

export function addDemoHealth(
  { random, today, typed, add }: World,
  birds: readonly Bird[],
  years: readonly number[],
) {
  function addEntries(
    fields: Omit<FieldsOf<'healthEntry'>, 'birdId'>,
    selectBirds: (flock: Bird[]) => Bird[],
  ) {
    if (fields.date > today) return;
    for (const bird of selectBirds(listFlockOn(birds, fields.date, MIN_AGE_DAYS))) {
      add('healthEntry', fields.date, { ...fields, birdId: bird.id });
    }
  }
  const selectOne = (flock: Bird[]) => random.sample(flock, Math.min(1, flock.length));

  for (const year of years) {
    const isDetailed = year > yearOf(today) - DETAILED_YEAR_COUNT;
    addEntries(
      {
        date: `${year}-09-12`,
        kind: 'vaccination',
        product: typed('PMV vaccine', 'Paramyxo-Impfstoff'),
        dose: typed('0.2 ml', '0,2 ml'),
        batch: `L${random.integer(100_000, 999_999)}`,
      },
      (flock) => flock.filter((bird) => isDetailed || bird.ringYear === year),
    );
    if (!isDetailed) continue;
    addEntries(
      {
        date: `${year}-02-03`,
        kind: 'treatment',
        product: typed('Wormer', 'Wurmkur'),
        dose: typed('1 capsule', '1 Kapsel'),
        notes: typed('Before pairing', 'Vor dem Anpaaren'),
      },
      (flock) => flock,
    );
    addEntries(
      {
        date: `${year}-05-14`,
        kind: 'treatment',
        product: typed('Canker tablets', 'Tabletten gegen Gelben Knopf'),
        dose: typed('1 a day for 3 days', '3 Tage je 1 Tablette'),
      },
      selectOne,
    );
    for (const notes of OBSERVATIONS) {
      const date = `${year}-0${random.integer(3, 8)}-${random.integer(10, 28)}`;
      addEntries({ date, kind: 'observation', notes: typed(...notes) }, selectOne);
    }
  }
}
