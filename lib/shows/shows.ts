import { compact } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { Show, ShowResult } from '@/lib/records';
import { compareText, searchKey } from '@/lib/text/compare';
import type { Day } from '@/lib/time/day';

/** A `show` record, or a show derived from results that have none. The Show route accepts either `id`. */
export type ShowInfo = Pick<Show, 'id' | 'name' | 'date' | 'place'>;

/** Contains a space, so it never equals a record id. */
export const buildShowKey = (name: string, date: Day): string => `${date} ${searchKey(name) || name}`;

const getResultKey = ({ showId, showName, date }: ShowResult) => showId ?? buildShowKey(showName, date);

const findResultsByKey = lookup('showResult', (result) => [getResultKey(result)]);

export const findShowsByKey = lookup('show', ({ id, name, date }) => [id, buildShowKey(name, date)]);

const deriveShow = (result: ShowResult): ShowInfo => ({
  id: getResultKey(result),
  name: result.showName,
  date: result.date,
  place: '',
});

export function findShow(loft: Loft, id: string | undefined): ShowInfo | undefined {
  const [result] = findResultsByKey(loft, id);
  return findShowsByKey(loft, id)[0] ?? (result && deriveShow(result));
}

export const getShowOfResult = (loft: Loft, result: ShowResult): ShowInfo =>
  findShow(loft, getResultKey(result)) ?? deriveShow(result);

/** Recorded and derived shows, latest first. */
export function listShows(loft: Loft): ShowInfo[] {
  const derivedShows = findResultsByKey
    .keys(loft)
    .filter((key) => findShowsByKey(loft, key).length === 0)
    .map((key) => findShow(loft, key));
  return [...loft.all('show'), ...compact(derivedShows)].sort(
    (a, b) => compareText(b.date, a.date) || compareText(a.name, b.name),
  );
}

/** Unordered. Includes results without `showId` that have the show's name and date. */
export function listShowResults(loft: Loft, { id, name, date }: ShowInfo): readonly ShowResult[] {
  const key = buildShowKey(name, date);
  const unlinkedResults = findResultsByKey(loft, key);
  return id === key ? unlinkedResults : [...findResultsByKey(loft, id), ...unlinkedResults];
}
