import { z } from 'zod';

import { serialOf } from '@/lib/birds/ring';
import { broodSchema, nestBoxSchema, pairSchema, ringStockSchema } from '@/lib/records';
import { because } from '@/lib/text/issues';
import { clearable, typedYear } from '@/lib/text/typed';

import { MAX_RUN, runLength } from './ring-stock';

export const boxFormSchema = nestBoxSchema.pick({ code: true, note: true });

export const pairFormSchema = pairSchema
  .pick({ cockId: true, henId: true, startedOn: true })
  .extend({ nestBoxId: clearable(pairSchema.shape.nestBoxId), season: typedYear });

export const broodFormSchema = broodSchema
  .pick({ pairId: true, layDate: true, eggs: true, expectedHatch: true, hatched: true, notes: true })
  .extend({
    hatchedOn: clearable(broodSchema.shape.hatchedOn),
    weanedOn: clearable(broodSchema.shape.weanedOn),
  });

const numberedRing = ringStockSchema.shape.firstRing.refine(
  (ring) => serialOf(ring) >= 0,
  because('rings.errors.noNumber'),
);

export const ringStockFormSchema = z
  .object({
    year: typedYear,
    firstRing: numberedRing,
    // The whole last ring is as good as its number.
    lastNumber: numberedRing.transform(serialOf),
    breedId: clearable(ringStockSchema.shape.breedId),
  })
  .refine((run) => !(runLength(run) < 1), { ...because('rings.errors.backwards'), path: ['lastNumber'] })
  .refine((run) => !(runLength(run) > MAX_RUN), {
    ...because('rings.errors.tooMany', { limit: MAX_RUN }),
    path: ['lastNumber'],
  });
