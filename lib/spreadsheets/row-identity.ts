import { compact, sortBy } from 'es-toolkit';

import type { Ring } from '@/lib/birds/ring';
import { MAX_RING, type Sex } from '@/lib/records';
import { year as yearSchema } from '@/lib/records/fields';
import { yearOf } from '@/lib/time/day';

import { RING_LETTERS_KEYWORD } from './columns';
import { getCell, type DataRow } from './data-rows';
import { toKeyword } from './keywords';
import type { Cell } from './sheet';
import { parseDate } from './values/date';
import { isConvertedRing, parseRing } from './values/ring';
import { findYearInRing, parseYear, splitYearSuffix } from './values/year';

/** How a row names a parent. */
export interface ParentReference {
  /** The cell's text, for messages and for the lookup by row id. */
  text: string;
  ring: string;
  /** Only if the row states it beside the ring. */
  year?: number;
}

function parseYearCell({ dialect }: DataRow, cell: Cell, currentYear: number): number | undefined {
  if (!cell.text) return undefined;
  // The bird form accepts later years than an unknown file is trusted with.
  const exportedYear = dialect === 'pedigeon' ? yearSchema.safeParse(cell.number).data : undefined;
  return exportedYear ?? parseYear(cell, currentYear);
}

/** Returns `undefined` if Excel has converted the ring. `statedYear` is the value of its year column. */
function parseRingCell(
  { dialect }: DataRow,
  cell: Cell,
  statedYear: number | undefined,
  currentYear: number,
): { ring: string; year?: number; sex?: Sex } | undefined {
  if (dialect === 'pedigeon' && cell.number === undefined)
    return { ring: cell.text.toUpperCase(), year: statedYear };
  if (isConvertedRing(cell)) return undefined;
  const { ring, sex } = parseRing(cell);
  const split = splitYearSuffix(ring, currentYear);
  const isSuffixPartOfRing = statedYear !== undefined && split.year !== statedYear;
  return isSuffixPartOfRing ? { ring, year: statedYear, sex } : { ...split, sex };
}

/** The issuer comes before the letters, whatever the order of their columns. */
function getRingPrefixes({ columns, cells }: DataRow): string[] {
  const prefixColumns = columns.filter(({ field }) => field === 'ringPrefix');
  const ordered = sortBy(prefixColumns, [({ heading }) => RING_LETTERS_KEYWORD.test(toKeyword(heading))]);
  return compact(ordered.map(({ index }) => cells[index]?.text.toUpperCase()));
}

/** Also reads the year of an incomplete date, such as `2024` or `Mai 2024`. */
function findHatchYear(cell: Cell, currentYear: number): number | undefined {
  if (!cell.text) return undefined;
  const day = parseDate(cell, { currentYear, order: 'dayFirst' });
  const text = day ? String(yearOf(day)) : /\b(19|20)\d\d\b/.exec(String(cell.number ?? cell.text))?.[0];
  return text ? parseYear({ text }, currentYear) : undefined;
}

/** Checks `ringYear` against the hatch year. Without it, the hatch year or the section's year applies. */
function resolveYear(row: DataRow, ringYear: number | undefined, currentYear: number): number | undefined {
  const hatchYear = findHatchYear(getCell(row, 'hatchDate'), currentYear);
  // A chick of late December wears next year's ring. A larger gap means that one of the two is wrong.
  if (row.dialect !== 'pedigeon' && ringYear && hatchYear && Math.abs(ringYear - hatchYear) > 1) {
    row.report('yearsDisagree', { year: ringYear, hatchYear });
  }
  return ringYear ?? hatchYear ?? row.defaults.year;
}

/** Returns `undefined`, and reports why, for a row without a usable ring and year. */
export function parseIdentity(
  row: DataRow,
  currentYear: number,
  defaultYear: number | undefined,
): (Ring & { sex?: Sex }) | undefined {
  const ringCell = getCell(row, 'ring');
  const yearCell = getCell(row, 'year');
  const statedYear = parseYearCell(row, yearCell, currentYear);
  const parsed = parseRingCell(row, ringCell, statedYear, currentYear);
  if (!parsed) return row.report('convertedRing', { value: ringCell.text });
  if (!parsed.ring) return row.report('missingRing');
  const ringNumber = [...getRingPrefixes(row), parsed.ring].join(' ');
  if (ringNumber.length > MAX_RING) return row.report('ringTooLong', { limit: MAX_RING });

  const ringYear = resolveYear(row, parsed.year ?? findYearInRing(ringNumber, currentYear), currentYear);
  if (yearCell.text && !statedYear) {
    if (!ringYear) return row.report('invalidYear', { value: yearCell.text });
    row.report('replacedYear', { value: yearCell.text, year: ringYear });
  }
  const year = ringYear ?? defaultYear;
  if (!year) return row.report('missingYear', { ring: ringNumber });
  return { ringNumber, ringYear: year, sex: parsed.sex };
}

/** Splits `AB 1 × AB 2`, in which the father comes first. */
export function splitParents(text: string): { father: string; mother: string } | undefined {
  const [father, mother, ...rest] = text.split(/ *× *| +(?:x|\+|&|und|and) +|\n/);
  return father && mother && !rest.length ? { father, mother } : undefined;
}

export function parseParentReference(
  row: DataRow,
  role: 'father' | 'mother',
  currentYear: number,
): ParentReference | undefined {
  const ownCell = getCell(row, role);
  const cell = ownCell.text ? ownCell : { text: splitParents(getCell(row, 'parents').text)?.[role] ?? '' };
  // Databases write 0 for an unknown parent.
  if (!cell.text || (cell.text === '0' && row.dialect !== 'pedigeon')) return undefined;
  const yearCell = getCell(row, `${role}Year`);
  const statedYear = parseYearCell(row, yearCell, currentYear);
  const parsed = parseRingCell(row, cell, statedYear, currentYear);
  if (!parsed) return row.report('convertedParent', { value: cell.text });
  if (!parsed.ring) return undefined;
  if (yearCell.text && !statedYear) row.report('invalidParentYear', { value: yearCell.text });
  return { text: cell.text, ring: parsed.ring, year: parsed.year };
}
