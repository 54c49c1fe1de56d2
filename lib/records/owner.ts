import { z } from 'zod';

import { line, recordSchema } from './fields';

/** The breeder's details, for the head of printouts. A loft has one. */
export const breederSchema = recordSchema('breeder', {
  name: line,
  address: line,
  phone: line,
  email: line,
  club: line,
  registrationNumber: line,
});
export type Breeder = z.infer<typeof breederSchema>;

/** How this loft breeds and counts. A loft has one. */
export const preferencesSchema = recordSchema('preferences', {
  /** Days from hatching to ringing. */
  ringingDay: z.int().min(1).max(21).default(7),
  youngstersBy: z.enum(['age', 'ringYear']).default('age'),
});
export type Preferences = z.infer<typeof preferencesSchema>;
