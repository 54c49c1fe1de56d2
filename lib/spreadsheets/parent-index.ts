import { memoize } from 'es-toolkit';

import { runsOf } from '@/lib/text/compare';

import { getCell } from './data-rows';
import type { Draft } from './drafts';
import type { ParentReference } from './row-identity';

const toExactKey = (ring: string): string => runsOf(ring).join(' ') || ring;

/** Excel drops the leading zeros of a number. */
const toLooseRuns = (ring: string): string[] => runsOf(ring).map((run) => run.replace(/^0+(?=\d)/, ''));

/** The other ways in which breeders write a ring: its last parts, with its year, without spaces, or by name. */
function createLooseKeys({ bird, row }: Draft): Set<string> {
  const runs = toLooseRuns(bird.ringNumber);
  const endings = runs.map((_, start) => runs.slice(start).join(' '));
  const years = [bird.ringYear, bird.ringYear % 100];
  const withYear = endings.flatMap((ending) =>
    years.flatMap((year) => [`${ending} ${year}`, `${year} ${ending}`]),
  );
  const unspaced = toLooseRuns(runsOf(bird.ringNumber).join('')).join(' ');
  const name = row ? toLooseRuns(getCell(row.source, 'name').text).join(' ') : '';
  return new Set([...endings, ...withYear, unspaced, name]);
}

function addToIndex(index: Map<string, Draft[]>, key: string, draft: Draft): void {
  if (!key) return;
  const group = index.get(key);
  if (group) group.push(draft);
  else index.set(key, [draft]);
}

const filterByYear = (drafts: Draft[] = [], year: number | undefined): Draft[] =>
  year ? drafts.filter(({ bird }) => bird.ringYear === year) : drafts;

/** Finds the birds of the file and the loft that a parent reference can mean. */
export function createParentIndex() {
  const byRowId = new Map<string, Draft[]>();
  const byExactKey = new Map<string, Draft[]>();
  const bySerial = new Map<string, Draft[]>();
  const getLooseKeys = memoize(createLooseKeys);
  return {
    add(draft: Draft): void {
      const { bird, row } = draft;
      addToIndex(byExactKey, toExactKey(bird.ringNumber), draft);
      addToIndex(bySerial, toLooseRuns(bird.ringNumber).at(-1) ?? '', draft);
      if (!row) return;
      addToIndex(byRowId, getCell(row.source, 'rowId').text, draft);
      addToIndex(bySerial, toLooseRuns(getCell(row.source, 'name').text).at(-1) ?? '', draft);
    },
    findByRowId: ({ text }: ParentReference): Draft[] => byRowId.get(text) ?? [],
    findExact: ({ ring, year }: ParentReference): Draft[] =>
      filterByYear(byExactKey.get(toExactKey(ring)), year),
    findLoose({ ring, year }: ParentReference): Draft[] {
      const runs = toLooseRuns(ring);
      // The serial is the last run, or the one before a trailing year.
      const candidates = new Set(runs.slice(-2).flatMap((run) => filterByYear(bySerial.get(run), year)));
      return [...candidates].filter((draft) => getLooseKeys(draft).has(runs.join(' ')));
    },
  };
}

export type ParentIndex = ReturnType<typeof createParentIndex>;
