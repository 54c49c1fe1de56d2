import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

import type { Loft, View } from '@/lib/loft/loft';
import { registerIndexBuilder } from '@/lib/loft/lookup';
import type { Bird } from '@/lib/records';
import { compareText, naturalKey, runsOf } from '@/lib/text/compare';

interface Entry {
  bird: Bird;
  order: string;
  /** The ring without separators; worked out at the first search. */
  bare?: string;
}

const bareRing = (text: string) => runsOf(text).join('');

// The id gives even two birds with one ring a place each.
const entryOf = (bird: Bird): Entry => ({
  bird,
  order: [9999 - bird.ringYear, naturalKey(bird.ringNumber), bird.id].join('\t'),
  bare: undefined,
});

const inOrder = (birds: readonly Bird[]) => birds.map(entryOf).sort((a, b) => compareText(a.order, b.order));

const roster: View<'bird', Entry[]> = {
  type: 'bird',
  build: inOrder,
  follow(entries, before, after) {
    const placeOf = (entry: Entry) => sortedIndexBy(entries, entry, ({ order }) => order);
    if (before) entries.splice(placeOf(entryOf(before)), 1);
    if (after) {
      const entry = entryOf(after);
      entries.splice(placeOf(entry), 0, entry);
    }
  },
};

/** The order of every list: newest year first, then rings in natural order. */
export const sortBirds = (birds: readonly Bird[]): Bird[] => inOrder(birds).map(({ bird }) => bird);

export const ringMatches = (bird: Bird, search: string): boolean =>
  bareRing(bird.ringNumber).includes(bareRing(search));

/** In list order, except that rings which end in the search come first. Case and separators are ignored. */
export function findBirds(loft: Loft, where: (bird: Bird) => boolean, search = ''): Bird[] {
  const wanted = bareRing(search);
  const first: Bird[] = [];
  const rest: Bird[] = [];
  for (const entry of loft.view(roster)) {
    const bare = wanted && (entry.bare ??= bareRing(entry.bird.ringNumber));
    if (bare.includes(wanted) && where(entry.bird)) (bare.endsWith(wanted) ? first : rest).push(entry.bird);
  }
  return rest.length ? first.concat(rest) : first;
}

// Any search fills in the search key of every entry.
registerIndexBuilder((loft) => findBirds(loft, () => false, '0'));
