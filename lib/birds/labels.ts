import { compact } from 'es-toolkit';

import { breedName, colourName } from '@/lib/catalogue';
import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';
import type { Wording } from '@/lib/text/wording';

import { shortRing, type Ring } from './ring';

/** Joins the parts that exist: `Show Homer · Blue bar`. */
export const dotted = (...parts: (string | false | undefined)[]): string => compact(parts).join(' · ');

export const breedAndColour = (loft: Loft, bird: Bird, { language }: Wording): string =>
  dotted(breedName(loft, bird.breedId, language), colourName(loft, bird.colourId, language));

/** The ring of a linked bird; "unknown" without a link, and "unknown (deleted)" if the bird is gone. */
export function linkedRing(
  loft: Loft,
  id: string | undefined,
  { t }: Wording,
  spell: (ring: Ring) => string = shortRing,
): string {
  const bird = loft.get('bird', id);
  return bird ? spell(bird) : t(id ? 'birds.deletedBird' : 'birds.unknownBird');
}
