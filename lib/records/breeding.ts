import { z } from 'zod';

import { birdSchema } from './bird';
import { day, id, name, notes, recordSchema, year } from './fields';

export const MAX_EGGS = 3;

export const nestBoxSchema = recordSchema('nestBox', { code: name, note: notes });
export type NestBox = z.infer<typeof nestBoxSchema>;

export const pairSchema = recordSchema('pair', {
  cockId: id,
  henId: id,
  nestBoxId: id.optional(),
  season: year,
  active: z.boolean().default(true),
  startedOn: day,
});
export type Pair = z.infer<typeof pairSchema>;

/** `brokenFertile` broke after candling had shown it to be fertile. */
const eggLossSchema = z.enum(['clear', 'broken', 'brokenFertile', 'deadInShell']);
export type EggLoss = z.infer<typeof eggLossSchema>;

export const broodSchema = recordSchema('brood', {
  pairId: id,
  season: year,
  layDate: day,
  eggs: z.int().min(1).max(MAX_EGGS),
  expectedHatch: day,
  hatched: z.int().min(0).max(MAX_EGGS).default(0),
  notes,
  /** The day on which the first chick really hatched. */
  hatchedOn: day.optional(),
  /** The pair that rears it. The young still descend from `pairId`. */
  fosterPairId: id.optional(),
  candled: z.boolean().optional(),
  lostEggs: z.array(eggLossSchema).max(MAX_EGGS).optional(),
  /** Chicks that died before they were ringed. */
  died: z.int().min(0).max(MAX_EGGS).optional(),
  weanedOn: day.optional(),
});
export type Brood = z.infer<typeof broodSchema>;

/** A run of rings bought for one year: from `firstRing` up to the one that ends in `lastNumber`. */
export const ringStockSchema = recordSchema('ringStock', {
  year,
  firstRing: birdSchema.shape.ringNumber,
  lastNumber: z.int().min(0),
  /** Breeds need rings of different sizes. Without one, the run serves all. */
  breedId: id.optional(),
});
export type RingStock = z.infer<typeof ringStockSchema>;
