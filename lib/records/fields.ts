import { z } from 'zod';

/** Raised when stored or exported records change in a way that older versions cannot read. */
export const FORMAT_VERSION = 1;

export const MAX_LINE = 200;
export const MAX_NOTES = 10_000;

/** A UUID, or the fixed name of a built-in breed or colour. Always a valid Firestore document id. */
export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,79}$/);
export const day = z.iso.date();
/** One spelling, so that timestamps compare as text, here and in the Firestore rules. */
export const moment = z.iso.datetime({ precision: 3 });
export const year = z.int().min(1900).max(2200);
export const name = z.string().trim().min(1).max(MAX_LINE);
export const line = z.string().trim().max(MAX_LINE).default('');
export const notes = z.string().max(MAX_NOTES).default('');
export const currency = z.string().regex(/^[A-Z]{3}$/);

/** What every record carries, also one of a type that only a newer version knows. */
export const envelopeSchema = z.looseObject({
  recordType: z.string().regex(/^[a-z][A-Za-z0-9]{0,39}$/),
  id,
  createdAt: moment,
  updatedAt: moment,
  deleted: z.boolean(),
});

/** Unknown fields pass through at run time but stay out of the type, so that a typo fails the build. */
export function recordSchema<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  fields: Shape,
) {
  const shape = { ...envelopeSchema.shape, recordType: z.literal(type), ...fields };
  return z.looseObject(shape) as unknown as z.ZodObject<typeof shape>;
}
