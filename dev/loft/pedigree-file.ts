import type { Parents } from '@/lib/pedigree/numbering';
import type { Sex } from '@/lib/records';
import { recognizeHeading, type Field } from '@/lib/spreadsheets/headings';
import type { Sheet } from '@/lib/spreadsheets/sheet';
import { parseSexText } from '@/lib/spreadsheets/values/sex';
import { runsOf } from '@/lib/text/compare';
import { memoize, uniqBy } from 'es-toolkit';

export interface PedigreeEntry extends Parents {
  ring: string;
}

interface Row {
  rowNumber: number;
  ring: string;
  year: string;
  sex?: Sex;
  father: string;
  mother: string;
}

const REQUIRED_FIELDS = ['ring', 'father', 'mother'] as const;
/** How pedigree programs and people write an unknown parent. */
const UNKNOWN_PARENT = /^(0+|[^\p{L}\d]*|#?n[./]?a\.?|nan|null|none|unknown|unbekannt)$/iu;

/** Data tools write the ring 12 as `12.0` in a column that has empty cells. */
const normalizeRing = (ring: string) => runsOf(ring.normalize('NFKC').replace(/^(\d+)\.0$/, '$1')).join(' ');

const parseSex = memoize(parseSexText);

function readRows({ rows }: Sheet): Row[] | undefined {
  const recognizeFields = (index: number) => rows[index]!.map(({ text }) => recognizeHeading(text));
  const headerIndex = rows.findIndex((_, index) => {
    const fields = recognizeFields(index);
    return REQUIRED_FIELDS.every((field) => fields.includes(field));
  });
  if (headerIndex < 0) return undefined;
  const fields = recognizeFields(headerIndex);
  const repeatedField = REQUIRED_FIELDS.find((field) => fields.indexOf(field) !== fields.lastIndexOf(field));
  if (repeatedField)
    throw new Error(`Row ${headerIndex + 1}: the header has two "${repeatedField}" columns.`);

  const [header, ...dataRows] = rows.slice(headerIndex).map((cells, offset): Row => {
    const readCell = (field: Field) => cells[fields.indexOf(field)]?.text ?? '';
    return {
      rowNumber: headerIndex + offset + 1,
      ring: readCell('ring'),
      year: readCell('year'),
      sex: parseSex(readCell('sex')),
      father: readCell('father'),
      mother: readCell('mother'),
    };
  });
  const birdRows = dataRows.filter(({ ring, father, mother }) => normalizeRing(ring + father + mother));
  const ringless = birdRows.find(({ ring }) => !normalizeRing(ring));
  if (ringless) throw new Error(`Row ${ringless.rowNumber}: the row has a parent but no ring.`);
  const isRepeatedHeader = (row: Row) => REQUIRED_FIELDS.every((field) => row[field] === header?.[field]);
  return birdRows.filter((row) => !isRepeatedHeader(row));
}

function groupRows(rows: readonly Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(getKey(row), [...(groups.get(getKey(row)) ?? []), row]);
  return groups;
}

/** A serial may recur in another year. Rows with one ring and no distinct years are one bird. */
function assertNoConflict(rowsWithRing: readonly Row[]) {
  for (const [index, row] of rowsWithRing.entries()) {
    const earlier = rowsWithRing.slice(0, index).find(({ year }) => !year || !row.year || year === row.year);
    if (earlier)
      throw new Error(
        `Rows ${earlier.rowNumber} and ${row.rowNumber} have the ring "${row.ring}" but differ.`,
      );
  }
}

function canBeParent(candidate: Row, child: Row, field: 'father' | 'mother'): boolean {
  const isYounger = Number.parseInt(candidate.year) > Number.parseInt(child.year);
  return candidate !== child && !isYounger && candidate.sex !== (field === 'father' ? 'hen' : 'cock');
}

/** The birds by id: those with a row in file order, then the parents without a row. */
export function parsePedigree(sheets: readonly Sheet[]): Map<string, PedigreeEntry> {
  const allRows = sheets.map(readRows).find(Boolean);
  if (!allRows) throw new Error(`No header row with the columns ${REQUIRED_FIELDS.join(', ')} was found.`);
  const rows = uniqBy(allRows, ({ ring, year, father, mother }) =>
    JSON.stringify([ring, year, father, mother]),
  );
  const rowsByRing = groupRows(rows, ({ ring }) => ring);
  const rowsByNormalizedRing = groupRows(rows, ({ ring }) => normalizeRing(ring));
  rowsByRing.forEach(assertNoConflict);

  const getRowId = ({ rowNumber }: Row) => `row ${rowNumber}`;
  const rowlessParents = new Map<string, PedigreeEntry>();
  function resolveParent(child: Row, field: 'father' | 'mother'): string | undefined {
    const ring = child[field];
    if (!rowsByRing.has(ring) && UNKNOWN_PARENT.test(ring)) return undefined;
    const matches = rowsByRing.get(ring) ?? rowsByNormalizedRing.get(normalizeRing(ring)) ?? [];
    const candidates = matches.length > 1 ? matches.filter((row) => canBeParent(row, child, field)) : matches;
    if (matches.length > 1 && candidates.length !== 1) {
      const rowNumbers = matches.map(({ rowNumber }) => rowNumber).join(', ');
      throw new Error(
        `Row ${child.rowNumber}: ${field} "${ring}" is ambiguous; it matches rows ${rowNumbers}.`,
      );
    }
    if (candidates[0]) return getRowId(candidates[0]);
    const id = `ring ${normalizeRing(ring)}`;
    if (!rowlessParents.has(id)) rowlessParents.set(id, { ring });
    return id;
  }

  const entries = rows.map((row): [string, PedigreeEntry] => [
    getRowId(row),
    { ring: row.ring, fatherId: resolveParent(row, 'father'), motherId: resolveParent(row, 'mother') },
  ]);
  return new Map([...entries, ...rowlessParents]);
}
