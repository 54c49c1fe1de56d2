import { compact, uniq, uniqBy } from 'es-toolkit';

import { sortBirds } from '@/lib/birds/roster';
import type { Loft, View } from '@/lib/loft/loft';
import { registerIndexBuilder } from '@/lib/loft/lookup';
import { healthOfBird } from '@/lib/loft/relations';
import type { Bird, HealthEntry, HealthKind } from '@/lib/records';
import { compareText } from '@/lib/text/compare';
import { yearOf } from '@/lib/time/day';

export type HealthDetails = Pick<HealthEntry, 'date' | 'kind' | 'product' | 'dose' | 'batch' | 'notes'>;

/** The entries that differ only in `birdId`, such as one vaccination of the whole flock. */
interface HealthGroup {
  key: string;
  firstEntry: HealthEntry;
  entryCount: number;
}

const RECENT_YEAR_COUNT = 3;
const MAX_RECENT_PRODUCTS = 6;

/** Starts with `date`, so that keys sort chronologically. */
export const getGroupKey = ({ date, kind, product, dose, batch = '', notes }: HealthDetails): string =>
  `${date}\0${kind}\0${product}\0${dose}\0${batch}\0${notes}`;

/** Year to group key to entries. */
type GroupIndex = Map<number, Map<string, Set<HealthEntry>>>;

function addToIndex(index: GroupIndex, entry: HealthEntry) {
  const year = yearOf(entry.date);
  const key = getGroupKey(entry);
  const groups = index.get(year) ?? new Map<string, Set<HealthEntry>>();
  const entries = groups.get(key) ?? new Set();
  entries.add(entry);
  groups.set(key, entries);
  index.set(year, groups);
}

function removeFromIndex(index: GroupIndex, entry: HealthEntry) {
  const year = yearOf(entry.date);
  const key = getGroupKey(entry);
  const groups = index.get(year);
  const entries = groups?.get(key);
  entries?.delete(entry);
  if (entries?.size === 0) groups?.delete(key);
  if (groups?.size === 0) index.delete(year);
}

const groupView: View<'healthEntry', GroupIndex> = {
  type: 'healthEntry',
  build(entries) {
    const index: GroupIndex = new Map();
    for (const entry of entries) addToIndex(index, entry);
    return index;
  },
  follow(index, before, after) {
    if (before) removeFromIndex(index, before);
    if (after) addToIndex(index, after);
  },
};
registerIndexBuilder((loft) => loft.view(groupView));

/** The years that have entries, latest first. */
export const listHealthYears = (loft: Loft): number[] =>
  [...loft.view(groupView).keys()].sort((a, b) => b - a);

/** Latest first. The cost depends on the number of groups in `year`, not on their size. */
export function listHealthGroups(loft: Loft, year: number): HealthGroup[] {
  return [...(loft.view(groupView).get(year) ?? [])]
    .flatMap(([key, entries]) => {
      const [firstEntry] = entries;
      return firstEntry ? [{ key, firstEntry, entryCount: entries.size }] : [];
    })
    .sort((a, b) => compareText(b.key, a.key));
}

export const listGroupEntries = (loft: Loft, details: HealthDetails): HealthEntry[] => [
  ...(loft.view(groupView).get(yearOf(details.date))?.get(getGroupKey(details)) ?? []),
];

export const listEntryBirds = (loft: Loft, entries: readonly HealthEntry[]): Bird[] =>
  sortBirds(uniq(compact(entries.map(({ birdId }) => loft.get('bird', birdId)))));

/** Latest first. */
export const listBirdHealth = (loft: Loft, birdId: string): HealthEntry[] =>
  [...healthOfBird(loft, birdId)].sort((a, b) => compareText(getGroupKey(b), getGroupKey(a)));

/** The latest entry of each product recently used for `kind`, latest first. */
export function listRecentProducts(loft: Loft, kind: HealthKind): HealthEntry[] {
  const entries = listHealthYears(loft)
    .slice(0, RECENT_YEAR_COUNT)
    .flatMap((year) => listHealthGroups(loft, year).map(({ firstEntry }) => firstEntry))
    .filter((entry) => entry.kind === kind && entry.product !== '');
  return uniqBy(entries, ({ product }) => product).slice(0, MAX_RECENT_PRODUCTS);
}
