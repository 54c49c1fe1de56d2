import { BUILT_IN_COLOURS } from '@/lib/catalogue/built-in-colours';
import type { Random } from 'random-js';

/** What a demo bird inherits. */
export interface Heredity {
  colourId: string | undefined;
}

export const founderHeredity = (random: Random, _sex: 'cock' | 'hen'): Heredity => ({
  colourId: random.pick(BUILT_IN_COLOURS).id,
});

export const childHeredity = (
  random: Random,
  _sex: 'cock' | 'hen',
  sire: Heredity,
  dam: Heredity,
): Heredity => random.pick([sire, dam]);
