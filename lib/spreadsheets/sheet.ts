import type { Day } from '@/lib/time/day';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 50_000;

export interface Cell {
  /** The displayed text, normalised by `normalizeText`. */
  text: string;
  /** The value of a workbook's number cell, which its number format may round or pad in `text`. */
  number?: number;
  /** The value of a workbook's date cell. */
  day?: Day;
}

export interface Sheet {
  /** Empty for delimited text. */
  name: string;
  format: 'delimited' | 'workbook';
  isHidden: boolean;
  /** Includes empty rows, so `rows[index]` is the row that a spreadsheet program numbers `index + 1`. */
  rows: Cell[][];
}

export const EMPTY_CELL: Cell = { text: '' };

export const hasText = (cell: Cell): boolean => cell.text !== '';

/** `2.024E+03` becomes `2024`. Other text is returned unchanged. */
export const expandExponent = (text: string): string =>
  /^\d(\.\d+)?E[+-]\d+$/i.test(text) ? String(Number(text)) : text;

const NON_PRINTABLE_ASCII = /[^ -~]/;
const INVISIBLE_CHARACTERS = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\ufeff]/g;

/** Composes accents, unifies spaces and line breaks, removes invisible characters and trims. */
export function normalizeText(text: string): string {
  if (!NON_PRINTABLE_ASCII.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/\r\n|[\r\v\f]/g, '\n')
    .replace(/[\u00a0\u2007\u202f]/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim();
}
