import { z } from 'zod';

import { currency, day, id, line, name, notes, recordSchema } from './fields';

export const photoSchema = recordSchema('photo', {
  birdId: id,
  /** Relative to the document directory, which iOS moves on updates. */
  localUri: name,
  cloudAssetId: name.optional(),
  takenAt: day,
});
export type Photo = z.infer<typeof photoSchema>;

export const healthEntrySchema = recordSchema('healthEntry', {
  birdId: id,
  date: day,
  kind: z.enum(['vaccination', 'treatment', 'observation']),
  product: line,
  dose: line,
  notes,
  /** The vaccine's batch number, for the list that a vet signs. */
  batch: name.optional(),
});
export type HealthEntry = z.infer<typeof healthEntrySchema>;

export const showSchema = recordSchema('show', { name, date: day, place: line });
export type Show = z.infer<typeof showSchema>;

export const showResultSchema = recordSchema('showResult', {
  birdId: id,
  showId: id.optional(),
  showName: name,
  date: day,
  className: line,
  grade: line,
  points: z.number().min(0).optional(),
  award: line,
});
export type ShowResult = z.infer<typeof showResultSchema>;

export const financeEntrySchema = recordSchema('financeEntry', {
  date: day,
  type: z.enum(['income', 'expense']),
  /** The id of a usual category, such as `birdSales` or `birdPurchases`, or the user's own words. */
  category: name,
  amountCents: z.int().positive(),
  currency,
  note: notes,
});
export type FinanceEntry = z.infer<typeof financeEntrySchema>;
