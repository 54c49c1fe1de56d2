import { maxBy } from 'es-toolkit';

import { countRecognizedFields, recognizeHeading } from './headings';
import { hasText, type Cell, type Sheet } from './sheet';
import { parseSexText } from './values/sex';

/** The number of non-empty rows that are searched for the header. */
const MAX_CANDIDATE_COUNT = 40;

export function listHeaderCandidates({ rows }: Sheet): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < rows.length && indexes.length < MAX_CANDIDATE_COUNT; index++) {
    if (rows[index]?.some(hasText)) indexes.push(index);
  }
  return indexes;
}

const isParentHeading = (text: string): boolean =>
  ['father', 'mother'].includes(recognizeHeading(text) ?? '');

const isSubheading = ({ text }: Cell): boolean => Boolean(recognizeHeading(text) ?? parseSexText(text));

/**
 * The headings of `rows[headerIndex]`, completed from the row above if the header has two rows:
 * `Father` above `Ring` and `Year` gives `Father Ring` and `Father Year`.
 */
export function getHeadings(rows: readonly Cell[][], headerIndex: number): string[] {
  const row = rows[headerIndex] ?? [];
  const texts = row.map(({ text }) => text);
  const upperRow = rows[headerIndex - 1] ?? [];
  if (countRecognizedFields(upperRow) < 2 || row.filter(isSubheading).length < 2) return texts;

  const headings: string[] = [];
  let groupStart = 0;
  for (let index = 0; index < Math.max(row.length, upperRow.length); index++) {
    if (upperRow[index]?.text) groupStart = index;
    const group = upperRow[groupStart]?.text ?? '';
    const text = texts[index] ?? '';
    const isRepeated = text !== '' && texts.indexOf(text) !== texts.lastIndexOf(text);
    const isInParentGroup = isRepeated && isParentHeading(group) && texts.indexOf(text, groupStart) === index;
    headings.push(isInParentGroup ? `${group} ${text}` : text || (upperRow[index]?.text ?? ''));
  }
  return headings;
}

/** Outweighs any number of other fields. */
const RING_SCORE = 100;

function scoreHeader({ rows }: Sheet, index: number): number {
  const headings = getHeadings(rows, index);
  const fields = new Set(headings.flatMap((heading) => recognizeHeading(heading) ?? []));
  if (!fields.has('ring') || fields.size === 1) return fields.size;
  // `1,0` and `0,1` count too, since they replace `Eltern` or `Geschlecht` in the row above.
  return RING_SCORE + fields.size + headings.filter(parseSexText).length;
}

/**
 * The index of the first row that names the ring and another field, or else of the row with the most
 * recognised headings. A later header never wins over such a row, since rows above the header are not read.
 */
export function findHeaderIndex(sheet: Sheet): number {
  const candidates = listHeaderCandidates(sheet);
  const index =
    candidates.find((candidate) => scoreHeader(sheet, candidate) > RING_SCORE) ??
    maxBy(candidates, (candidate) => scoreHeader(sheet, candidate)) ??
    0;
  const score = scoreHeader(sheet, index);
  const hasSecondHeaderRow = score > 1 && scoreHeader(sheet, index + 1) >= score;
  return hasSecondHeaderRow ? index + 1 : index;
}
