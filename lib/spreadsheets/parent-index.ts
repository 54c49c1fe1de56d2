import { range, uniq } from 'es-toolkit';

import { runsOf } from '@/lib/text/compare';

import { getCell } from './data-rows';
import type { Draft } from './drafts';
import type { ParentReference } from './row-identity';

/** As in `AB 123/24`. */
const TRAILING_YEAR = /([A-Z] ?\d+) ?\/ ?(19|20)?\d\d$/;
/** As in `AB 123 blau` and `AB 123 (Zukauf)`. */
const TRAILING_REMARK = /(\d)[ ,(]+\p{L}{3}\D*$/u;

const toExactKey = (ring: string): string => runsOf(ring).join(' ') || ring;

/** Excel drops the leading zeros of a number. */
const toLooseKey = (runs: string[]): string => runs.join(' ').replace(/\b0+(?=\d)/g, '');

/** The other ways in which breeders name a bird: the end of its ring, no spaces, no year, or its name. */
function createLooseKeys({ bird, row }: Draft): Set<string> {
  const runs = runsOf(bird.ringNumber);
  const endings = runs.map((_, start) => runs.slice(start));
  const name = row ? getCell(row.source, 'name').text : '';
  // Without separators, a short ring such as `3-12` would equal another ring.
  const unspaced = runs.length > 3 ? [runs.join('')] : [];
  const withoutYear = runsOf(bird.ringNumber.replace(TRAILING_YEAR, '$1'));
  return new Set([...endings, unspaced, withoutYear, runsOf(name)].map(toLooseKey));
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
  const byLooseKey = new Map<string, Draft[]>();

  /** `AB 123/24` and `24 AB 123` can both mean `AB 123` of 2024. */
  function findWithYearRun(runs: string[], yearRun = ''): Draft[] {
    if (!/^(19|20)?\d\d$/.test(yearRun)) return [];
    return (byLooseKey.get(toLooseKey(runs)) ?? []).filter(({ bird }) =>
      String(bird.ringYear).endsWith(yearRun),
    );
  }

  /** `D 9 24 AB 123` can mean a bird that is listed as `AB 123`. A serial number alone is too little evidence. */
  function findByEnding(runs: string[]): Draft[] {
    const endings = range(1, runs.length - 1).map((start) => runs.slice(start));
    return endings.flatMap((ending) => byExactKey.get(ending.join(' ')) ?? []);
  }

  return {
    add(draft: Draft): void {
      addToIndex(byExactKey, toExactKey(draft.bird.ringNumber), draft);
      for (const key of createLooseKeys(draft)) addToIndex(byLooseKey, key, draft);
      if (draft.row) addToIndex(byRowId, getCell(draft.row.source, 'rowId').text, draft);
    },
    findByRowId: ({ text }: ParentReference): Draft[] => byRowId.get(text) ?? [],
    findExact: ({ ring, year }: ParentReference): Draft[] =>
      filterByYear(byExactKey.get(toExactKey(ring)), year),
    findLoose({ ring, year }: ParentReference): Draft[] {
      const runs = runsOf(ring.replace(TRAILING_REMARK, '$1'));
      const drafts = uniq([
        ...(byLooseKey.get(toLooseKey(runs)) ?? []),
        ...(byLooseKey.get(ring) ?? []),
        ...findWithYearRun(runs.slice(1), runs[0]),
        ...findWithYearRun(runs.slice(0, -1), runs.at(-1)),
        ...(year ? findByEnding(runs) : []),
      ]);
      return filterByYear(drafts, year);
    },
  };
}

export type ParentIndex = ReturnType<typeof createParentIndex>;
