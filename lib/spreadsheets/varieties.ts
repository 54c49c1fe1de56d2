import { once } from 'es-toolkit';

import { varietiesOf, type Variety, type VarietyType } from '@/lib/catalogue';
import { newRecord } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { loftOf } from '@/lib/loft/tables';
import type { RecordOf } from '@/lib/records';

import { splitWords, toKeyword } from './keywords';

const toNameKey = (name: string): string => toKeyword(name) || name;

/** German show papers name breeds in the plural: `Deutsche Schildmövchen`, `Coburger Lerchen`. */
const toStemKey = (name: string): string =>
  splitWords(name)
    .map((word) => word.replace(/(e[nrs]?|s)+$/, ''))
    .join('') || name;

/** The first variety wins, and `varietiesOf` lists the user's own first. */
function indexVarieties(varieties: readonly Variety[], toKey: (name: string) => string) {
  const index = new Map<string, Variety>();
  for (const variety of varieties) {
    for (const key of [toKey(variety.de), toKey(variety.en)]) if (!index.has(key)) index.set(key, variety);
  }
  return (name: string) => index.get(toKey(name));
}

/** Finds a variety by its name in either language, ignoring case, accents and separators. */
function createVarietyFinder(loft: Loft, type: VarietyType): (name: string) => Variety | undefined {
  const varieties = varietiesOf(loft, type);
  const findExact = indexVarieties(varieties, (name) => name);
  const findByKey = indexVarieties(varieties, toNameKey);
  const findByStem = indexVarieties(type === 'breed' ? varieties : [], toStemKey);
  return (name) => findExact(name) ?? findByKey(name) ?? findByStem(name);
}

const getBuiltInBreedFinder = once(() => createVarietyFinder(loftOf([]), 'breed'));

export const findBuiltInBreed = (name: string): Variety | undefined => getBuiltInBreedFinder()(name);

export interface ResolvedVarieties {
  idsByName: ReadonlyMap<string | undefined, string>;
  newRecords: RecordOf<VarietyType>[];
}

/** Gives every name an id. Spellings of one unknown name share a new record with the most frequent one. */
export function resolveVarieties(
  loft: Loft,
  type: VarietyType,
  names: readonly string[],
  newId: () => string,
): ResolvedVarieties {
  const findVariety = createVarietyFinder(loft, type);
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);

  const idsByName = new Map<string, string>();
  const newRecordsByKey = new Map<string, RecordOf<VarietyType>>();
  for (const [name] of [...counts].sort(([, a], [, b]) => b - a)) {
    const key = toNameKey(name);
    const known = findVariety(name) ?? newRecordsByKey.get(key);
    const id = known?.id ?? newId();
    if (!known) newRecordsByKey.set(key, newRecord(type, id, { name }));
    idsByName.set(name, id);
  }
  return { idsByName, newRecords: [...newRecordsByKey.values()] };
}
