import type { Bird, DepartureReason } from '@/lib/records';
import { clamp } from 'es-toolkit';

import { addFinanceEntry } from './finances';
import type { World } from './world';

const LOFT_NAMES: [en: string, de: string][] = [
  ['Mill Brook Loft', 'Zucht am Mühlbach'],
  ['Birch Hill Loft', 'Taubenhof Birkenhöhe'],
  ['Old Orchard Loft', 'Schlag am Obstgarten'],
  ['Riverside Youth Club', 'Jugendgruppe Flussaue'],
  ['Heath Farm Aviaries', 'Volieren am Heidehof'],
  ['Castle View Loft', 'Zuchtgemeinschaft Burgblick'],
  ['Meadow End Loft', 'Schlag im Wiesengrund'],
  ['Oak Lane Loft', 'Zuchtanlage Eichenweg'],
];

const REASON_WEIGHTS: [DepartureReason, number][] = [
  ['sold', 7],
  ['givenAway', 10],
  ['died', 2],
  ['lost', 1],
];
const WEIGHTED_REASONS = REASON_WEIGHTS.flatMap(([reason, weight]) =>
  Array.from({ length: weight }, () => reason),
);

/** Mutates `birds`: bought ones get a seller and a price, greyed ones a reason. */
export function addDemoMovements(world: World, birds: readonly Bird[]) {
  const { random, today, size, typed, add } = world;
  const contacts = LOFT_NAMES.slice(0, clamp(Math.round(size / 25), 2, LOFT_NAMES.length)).map(
    (name, index) =>
      add('contact', today, {
        name: typed(...name),
        address: typed(
          `${index + 2} Example Road, Sampleton`,
          `Beispielstraße ${index + 2}, 12345 Musterstadt`,
        ),
      }),
  );

  for (const bird of birds) {
    const { arrivedOn, greyedAt, ringNumber: note } = bird;
    if (arrivedOn) {
      const amountCents = random.integer(5, 12) * 500;
      bird.sellerId = random.pick(contacts).id;
      bird.purchaseEntryId = addFinanceEntry(world, {
        date: arrivedOn,
        type: 'expense',
        category: 'birdPurchases',
        amountCents,
        note,
      }).id;
    }
    if (!greyedAt) continue;
    const reason = random.pick(WEIGHTED_REASONS);
    bird.departureReason = reason;
    if (reason === 'sold' || reason === 'givenAway') bird.buyerId = random.pick(contacts).id;
    if (reason === 'sold') {
      const amountCents = random.integer(4, 10) * 500;
      bird.saleEntryId = addFinanceEntry(world, {
        date: greyedAt,
        type: 'income',
        category: 'birdSales',
        amountCents,
        note,
      }).id;
    }
  }
}
