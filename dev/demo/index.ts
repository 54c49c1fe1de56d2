import type { LoftRecord } from '@/lib/records';

import { breedSeasons } from './seasons';
import { createWorld, type DemoOptions } from './world';

/** A believable loft with exactly that many birds. The same options give the same records. */
export function demoLoft(options: DemoOptions): LoftRecord[] {
  const world = createWorld(options);
  breedSeasons(world);
  return world.records;
}
