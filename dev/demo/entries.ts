import { breederOf } from '@/lib/loft/owner';
import { loftOf } from '@/lib/loft/tables';
import { yearOf } from '@/lib/time/day';
import { range } from 'es-toolkit';

import { addDemoExpenses } from './finances';
import { addDemoHealth } from './health';
import { addDemoMovements } from './movements';
import { addDemoShows } from './shows';
import type { World } from './world';

function addBreeder({ records, today, typed }: World) {
  const timestamp = `${today}T00:00:00.000Z`;
  records.push({
    ...breederOf(loftOf([])),
    createdAt: timestamp,
    updatedAt: timestamp,
    name: typed('Lime Tree Loft', 'Taubenschlag am Lindenhof'),
    address: typed('1 Sample Lane, Sampleton', 'Musterweg 1, 12345 Musterstadt'),
    email: 'loft@example.org',
    club: typed('Sampleton Fancy Pigeon Club', 'Rassetaubenverein Musterstadt'),
  });
}

/** Adds the breeder's details, health entries, shows, expenses, arrivals and departures to the bred seasons. */
export function addDemoEntries(world: World) {
  const birds = world.records.filter((record) => record.recordType === 'bird');
  if (birds.length === 0) return;
  const currentYear = yearOf(world.today);
  const firstYear = birds.reduce((year, bird) => Math.min(year, yearOf(bird.createdAt)), currentYear);
  const years = range(firstYear, currentYear + 1);
  addBreeder(world);
  addDemoHealth(world, birds, years);
  addDemoShows(world, birds, years);
  addDemoExpenses(world, birds, years);
  addDemoMovements(world, birds);
}
