import { z } from 'zod';

import { currency, day, id, line, MAX_NOTES, name, notes, recordSchema } from './fields';

export const photoSchema = recordSchema('photo', {
  birdId: id,
  /** Relative to the document directory, which iOS moves on updates. */
  localUri: name,
  cloudAssetId: name.optional(),
  takenAt: day,
});
export type Photo = z.infer<typeof photoSchema>;

export const healthKindSchema = z.enum(['vaccination', 'treatment', 'observation']);
export type HealthKind = z.infer<typeof healthKindSchema>;

export const healthEntrySchema = recordSchema('healthEntry', {
  birdId: id,
  date: day,
  kind: healthKindSchema,
  product: line,
  dose: line,
  notes,
  /** The vaccine's batch number, for the list that a vet signs. */
  batch: name.optional(),
});
export type HealthEntry = z.infer<typeof healthEntrySchema>;

export const showSchema = recordSchema('show', { name, date: day, place: line });
export type Show = z.infer<typeof showSchema>;

/** With empty `grade`, `points` and `award`, the bird is entered for the show and not yet judged. */
export const showResultSchema = recordSchema('showResult', {
  birdId: id,
  /** Absent in imported results, which `showName` and `date` assign to a show. */
  showId: id.optional(),
  showName: name,
  date: day,
  className: line,
  grade: line,
  points: z.number().min(0).optional(),
  award: line,
  penNumber: name.optional(),
  /** The judge's remarks. */
  remarks: z.string().max(MAX_NOTES).optional(),
});
export type ShowResult = z.infer<typeof showResultSchema>;

export const financeTypeSchema = z.enum(['income', 'expense']);
export type FinanceType = z.infer<typeof financeTypeSchema>;

export const financeEntrySchema = recordSchema('financeEntry', {
  date: day,
  type: financeTypeSchema,
  /** The id of a usual category, such as `birdSales` or `birdPurchases`, or the user's own words. */
  category: name,
  amountCents: z.int().positive(),
  currency,
  note: notes,
});
export type FinanceEntry = z.infer<typeof financeEntrySchema>;
