import { runsOf } from '@/lib/text/compare';
import { fullYear } from '@/lib/text/typed';
import { yearOf } from '@/lib/time/day';

import { expandExponent, type Cell } from '../sheet';

export const MIN_YEAR = 1900;
/** Two digits that would give an earlier year are more likely a club or serial number. */
const MAX_AGE_IN_RING = 60;

function toPlausibleYear(digits: string, currentYear: number): number | undefined {
  const year = digits.length <= 2 ? fullYear(Number(digits), currentYear) : Number(digits);
  return year >= MIN_YEAR && year <= currentYear + 1 ? year : undefined;
}

/** `2024`, `24`, `'24`, `2024.0`, `2.024`, `24er`, `Jg. 2024`, or a date cell. */
export function parseYear(cell: Cell, currentYear: number): number | undefined {
  const text = String(cell.number ?? expandExponent(cell.text.normalize('NFKC'))).replace(
    /^([12])[.,' ](\d{3})$/,
    '$1$2',
  );
  const digits = /^(?:jg\.? ?|['’])?(\d{4}|\d{1,2})(?:[.,]00?|er|\.)?$/i.exec(text)?.[1];
  const yearText = digits ?? (cell.day && String(yearOf(cell.day)));
  return yearText ? toPlausibleYear(yearText, currentYear) : undefined;
}

/** Matched in order against a ring's runs joined by spaces. The first group is the year. */
const YEAR_POSITIONS = [
  // D 9 24 AB 123, NPA 8 07 BU 2972: issuer, size in mm, year, letters, serial
  /^(?:[A-Z]+ ){1,2}(?:0?[5-9]|1[0-5]) (\d\d) (?:[A-Z]+ )+\d+(?: J)?$/,
  // D 2024 AB 123, 2024-17
  /^(?:[A-Z]+ )*(?:\d\d? )?((?:19|20)\d\d) (?:[A-Z]+ )*\d+$/,
  // DV 01234-24-55: federation, club, year, serial
  /^(?:[A-Z]+ )*\d{3,5} (\d\d|(?:19|20)\d\d) \d+(?: [A-Z])?$/,
  // DE-22-QC 204, NPA 24 B 1234, D 24 9 AB 123, 9 24 AB 123
  /^(?:[A-Z]+ )*(?:\d )?(\d\d) (?:(?:\d|1[0-5]) )?(?:[A-Z]+ )+\d+(?: \d)?$/,
];
/** AB 123/2024, 17-2024, AB 123/24, 123-24 */
const TRAILING_YEAR = /\d ?[-/. ] ?((?:19|20)\d\d)$|(?:\d{3} ?[-/]|[A-Z] ?\d+ ?\/) ?(\d\d)$/i;
/** NL 24-1234567, 24/123 */
const LEADING_YEAR = /^(?:[A-Z]+ )*(?:\d )?(\d\d) \d{3,}$/;

/** Returns `undefined` for a ring that shows no year, such as `AB 2019`, `3-12` or `88/3`. */
export function findYearInRing(ring: string, currentYear: number): number | undefined {
  const runs = runsOf(ring).join(' ');
  const trailingYear = TRAILING_YEAR.exec(ring);
  const candidates = [
    ...YEAR_POSITIONS.map((pattern) => pattern.exec(runs)?.[1]),
    trailingYear?.[1] ?? trailingYear?.[2],
    LEADING_YEAR.exec(runs)?.[1],
  ];
  for (const digits of candidates) {
    const year = digits && toPlausibleYear(digits, currentYear);
    if (year && (digits.length === 4 || currentYear - year <= MAX_AGE_IN_RING)) return year;
  }
  return undefined;
}

/** Splits off a year that is written after the ring and is no part of it: `88/3 / 2020`, `AB 1 (2020)`. */
export function splitYearSuffix(text: string, currentYear: number): { ring: string; year?: number } {
  const [, ring, slashYear, bracketYear] = /^(.+?)(?: \/ (\d{4}|\d\d)| ?\((\d{4}|\d\d)\))$/.exec(text) ?? [];
  const digits = slashYear ?? bracketYear;
  const year = digits ? toPlausibleYear(digits, currentYear) : undefined;
  return ring && year ? { ring, year } : { ring: text };
}
