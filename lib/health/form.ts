import { z } from 'zod';

import { healthEntrySchema } from '@/lib/records';
import { id, line } from '@/lib/records/fields';
import { because } from '@/lib/text/issues';

export const healthFormSchema = healthEntrySchema
  .pick({ date: true, kind: true, product: true, dose: true, notes: true })
  .extend({
    birdIds: z.array(id).refine((birdIds) => birdIds.length > 0, because('health.errors.noBirds')),
    batch: line.transform((batch) => batch || undefined),
  })
  .refine(({ kind, product, notes }) => kind !== 'observation' || product !== '' || notes.trim() !== '', {
    ...because('health.errors.noObservation'),
    path: ['notes'],
  });
