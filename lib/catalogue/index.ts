import type { Loft } from '@/lib/loft/loft';
import type { ColourVariety } from '@/lib/records';
import type { Language } from '@/locales';

import BUILT_IN_BREEDS from './built-in-breeds.json';
import { BUILT_IN_COLOURS } from './built-in-colours';

export type VarietyType = 'breed' | 'colourVariety';

/** A breed or a colour variety, built in or the user's own. */
export interface Variety extends Record<Language, string> {
  id: string;
  /** Other names that a search should find. */
  aliases?: string[];
  /** Of a colour. Empty where its genes are not known. */
  genotype?: ColourVariety['genotype'];
  isOwn?: boolean;
}

const byId = (varieties: readonly Variety[]) => new Map(varieties.map((variety) => [variety.id, variety]));
const BUILT_IN = { breed: byId(BUILT_IN_BREEDS), colourVariety: byId(BUILT_IN_COLOURS) };

const own = ({ id, name, genotype }: { id: string; name: string } & Pick<Variety, 'genotype'>): Variety => ({
  id,
  de: name,
  en: name,
  genotype,
  isOwn: true,
});

export function varietyOf(loft: Loft, type: VarietyType, id: string | undefined): Variety | undefined {
  const record = loft.get(type, id);
  return record ? own(record) : BUILT_IN[type].get(id ?? '');
}

export const varietiesOf = (loft: Loft, type: VarietyType): Variety[] => [
  ...loft.all(type).map(own),
  ...BUILT_IN[type].values(),
];

export const breedName = (loft: Loft, id: string | undefined, language: Language): string | undefined =>
  varietyOf(loft, 'breed', id)?.[language];

export const colourName = (loft: Loft, id: string | undefined, language: Language): string | undefined =>
  varietyOf(loft, 'colourVariety', id)?.[language];
