import { z } from 'zod';

import { birdSchema, type Bird } from '@/lib/records';
import { because } from '@/lib/text/issues';
import { clearable, typedYear } from '@/lib/text/typed';
import { dayOf } from '@/lib/time/day';

const { shape } = birdSchema;

export const birdFormSchema = birdSchema
  .pick({ ringNumber: true, sex: true, origin: true, notes: true })
  .extend({
    ringYear: typedYear,
    breedId: clearable(shape.breedId),
    colourId: clearable(shape.colourId),
    hatchDate: clearable(shape.hatchDate).refine(
      (day) => !day || day <= dayOf(new Date()),
      because('invalid.future'),
    ),
    fatherId: clearable(shape.fatherId),
    motherId: clearable(shape.motherId),
    youngOverride: clearable(shape.youngOverride),
  });
export type BirdFormValues = z.output<typeof birdFormSchema>;

export const typedBird = (bird: Partial<Bird>): z.input<typeof birdFormSchema> => ({
  ringNumber: bird.ringNumber ?? '',
  ringYear: String(bird.ringYear ?? ''),
  breedId: bird.breedId ?? null,
  colourId: bird.colourId ?? null,
  sex: bird.sex ?? 'unknown',
  hatchDate: bird.hatchDate ?? null,
  fatherId: bird.fatherId ?? null,
  motherId: bird.motherId ?? null,
  youngOverride: bird.youngOverride ?? null,
  origin: bird.origin ?? '',
  notes: bird.notes ?? '',
});
