import { z } from 'zod';

import { day, id, line, name, notes, recordSchema, year } from './fields';

export const MAX_RING = 40;

export const sexSchema = z.enum(['cock', 'hen', 'unknown']);
export type Sex = z.infer<typeof sexSchema>;

/** Locus id to alleles. */
export const genotypeSchema = z.record(z.string(), z.array(z.string()).max(2));

export const departureReasonSchema = z.enum(['sold', 'givenAway', 'died', 'lost']);
export type DepartureReason = z.infer<typeof departureReasonSchema>;

export const birdSchema = recordSchema('bird', {
  ringNumber: z.string().trim().toUpperCase().min(1).max(MAX_RING),
  ringYear: year,
  breedId: id.optional(),
  colourId: id.optional(),
  sex: sexSchema.default('unknown'),
  hatchDate: day.optional(),
  fatherId: id.optional(),
  motherId: id.optional(),
  broodId: id.optional(),
  youngOverride: z.boolean().optional(),
  marked: z.boolean().default(false),
  greyed: z.boolean().default(false),
  greyedAt: day.optional(),
  origin: line,
  notes,
  /** Entered only for a pedigree: greyed, and kept out of lists, totals and the flock register. */
  ancestorOnly: z.boolean().optional(),
  /** What the breeder knows of this bird's genes beyond its colour. */
  genotype: genotypeSchema.optional(),
  /** For a bird from another loft; a home-bred one arrives by hatching. */
  arrivedOn: day.optional(),
  sellerId: id.optional(),
  purchaseEntryId: id.optional(),
  departureReason: departureReasonSchema.optional(),
  buyerId: id.optional(),
  saleEntryId: id.optional(),
  /** On the tombstone of a duplicate: the bird that it was merged into. */
  mergedIntoId: id.optional(),
});
export type Bird = z.infer<typeof birdSchema>;

export const breedSchema = recordSchema('breed', { name, userDefined: z.boolean().default(true) });
export type Breed = z.infer<typeof breedSchema>;

export const colourVarietySchema = recordSchema('colourVariety', {
  breedId: id.optional(),
  name,
  genotype: genotypeSchema.default({}),
});
export type ColourVariety = z.infer<typeof colourVarietySchema>;

/** A buyer or seller. */
export const contactSchema = recordSchema('contact', { name, address: line, phone: line });
export type Contact = z.infer<typeof contactSchema>;
