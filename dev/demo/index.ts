import type { LoftRecord } from '@/lib/records';

import { addDemoEvents } from './calendar';
import { addDemoEntries } from './entries';
import { breedSeasons } from './seasons';
import { createWorld, type DemoOptions } from './world';

/** A believable loft with exactly that many birds. The same options give the same records. */
export function demoLoft(options: DemoOptions): LoftRecord[] {
  const world = createWorld(options);
  breedSeasons(world);
  addDemoEntries(world);
  addDemoEvents(world);
  return world.records;
}
