import { z } from 'zod';

import { year } from '@/lib/records/fields';

import { because } from './issues';

/** A form holds `null` for a cleared field, since it takes `undefined` for "back to the default". */
export const clearable = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullish().transform((value) => value ?? undefined);

/** A ring shows two digits: they mean the latest such year, and next year's rings come early. */
export function fullYear(twoDigits: number, thisYear: number): number {
  const latest = thisYear + 1;
  return latest - ((latest - twoDigits) % 100);
}

/** A year as typed, with four digits or two. */
export const typedYear = z
  .string()
  .trim()
  .transform((text) =>
    /^\d\d$/.test(text) ? fullYear(Number(text), new Date().getFullYear()) : Number(text),
  )
  .refine((value) => year.safeParse(value).success, because('invalid.year'));
