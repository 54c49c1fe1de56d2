import type { Sex } from '@/lib/records';

import { recognizeHeading, type Field } from './headings';
import { indexKeywords, toKeyword } from './keywords';
import type { ProblemCause } from './problem';
import { parseDefaults } from './sections';
import type { Cell } from './sheet';
import { parseBoolean } from './values/status';
import { findBuiltInBreed } from './varieties';

/** The program that wrote a sheet, where its values need a reading of their own. */
export type Dialect = 'generic' | 'pedigeon' | 'pigeonPlanner' | 'zooEasy';

export interface Column {
  index: number;
  heading: string;
  field: Field;
  /** The first few distinct values. */
  samples: string[];
  /** Set where `field` is an assumption that the user should check. */
  warning?: ProblemCause;
}

const SAMPLE_COUNT = 5;
const REPEATABLE_FIELDS: readonly Field[] = [
  'notes',
  'labelledNote',
  'departure',
  'ringPrefix',
  'sexTick',
  'ignored',
];

/** Each dialect is identified by all keywords of one of its lists. */
const SIGNATURES: [Dialect, string[]][] = [
  ['pigeonPlanner', ['band', 'sex', 'visible', 'status', 'strain']],
  ['zooEasy', ['registrationnumber', 'gender', 'fatherregistrationnumber']],
  ['pedigeon', ['fathersyear', 'mothersyear', 'countsas']],
  ['pedigeon', ['jahrgangdesvaters', 'jahrgangdermutter', 'zaehltals']],
];

const PIGEON_PLANNER_FIELDS = indexKeywords<Field>({
  visible: 'visible',
  notes: 'extra1, extra2, extra3, extra4, extra5, extra6',
  ignored: 'pindex, image',
});
/** From version 3.0.2, `band` is display text that can repeat, and that `sire` and `dam` refer to. */
const PIGEON_PLANNER_4_FIELDS = indexKeywords<Field>({
  rowId: 'band',
  ringPrefix: 'country, letters',
  ring: 'number',
});

/** Tried in order on the keywords of a sheet that has no ring heading. */
const FALLBACK_RING_KEYWORDS = [
  /^(ring|band)(?!groesse|farbe|datum|size|colou?r|date|ed$)/,
  /^(taube|tier|jungtier|bird|pigeon)n?(nr|no|nummer|number|id)?$/,
  /^(nummer|number|nr|no|id)$/,
];
export const RING_LETTERS_KEYWORD = /^(ring|kenn|band)?(buchstaben?|letters?|prefix|serie)$/;
const RING_ISSUER_KEYWORD = /^(land|country|verband)$/;

export function detectDialect(headings: readonly string[]): Dialect {
  const keywords = new Set(headings.map(toKeyword));
  return SIGNATURES.find(([, signature]) => signature.every((word) => keywords.has(word)))?.[0] ?? 'generic';
}

function collectSamples(dataRows: readonly Cell[][], index: number): string[] {
  const samples = new Set<string>();
  for (const row of dataRows) {
    const text = row[index]?.text;
    if (text && samples.add(text).size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

const findField = (columns: Column[], field: Field) => columns.find((column) => column.field === field);

const findUnassigned = (columns: Column[], keyword: RegExp) =>
  columns.find(({ field, heading }) => field === 'labelledNote' && keyword.test(toKeyword(heading)));

function assignPigeonPlannerFields(columns: Column[]): void {
  const isVersion4 = Boolean(findUnassigned(columns, /^number$/));
  for (const column of columns) {
    const keyword = toKeyword(column.heading);
    const version4Field = isVersion4 ? PIGEON_PLANNER_4_FIELDS.get(keyword) : undefined;
    column.field = version4Field ?? PIGEON_PLANNER_FIELDS.get(keyword) ?? column.field;
  }
}

/** A second `Year` directly after `Father` is the father's year. Other repeats go into the notes. */
function resolveRepeatedFields(columns: Column[]): void {
  columns.forEach((column, position) => {
    if (REPEATABLE_FIELDS.includes(column.field) || findField(columns, column.field) === column) return;
    const previousField = columns[position - 1]?.field;
    if (column.field === 'year' && (previousField === 'father' || previousField === 'mother')) {
      column.field = `${previousField}Year`;
    } else {
      column.field = 'labelledNote';
      column.warning = 'repeatedColumn';
    }
  });
}

function assignFallbackRing(columns: Column[]): void {
  if (findField(columns, 'ring') || columns.every(({ field }) => field === 'labelledNote')) return;
  const [column] = FALLBACK_RING_KEYWORDS.flatMap((keyword) => findUnassigned(columns, keyword) ?? []);
  if (column) Object.assign(column, { field: 'ring', warning: 'assumedRingColumn' });
}

/** Some lists split a ring into issuer, letters and serial number. */
function assignRingPrefixes(columns: Column[]): void {
  const letters = findUnassigned(columns, RING_LETTERS_KEYWORD);
  if (!letters || findField(columns, 'ring')?.samples.some((ring) => /[a-z]/i.test(ring))) return;
  const issuer = findUnassigned(columns, RING_ISSUER_KEYWORD);
  for (const column of [issuer, letters]) if (column) column.field = 'ringPrefix';
}

/** In database exports such as Kintraks', `Fatherid` refers to `Id`, and `Sire` is only a name. */
function assignParentIds(columns: Column[]): void {
  const idColumn = findUnassigned(columns, /^id$/);
  const parentColumns = columns.filter(({ field }) => field === 'father' || field === 'mother');
  const isIdReference = ({ heading }: Column) => /(?<!ring|band)id$/.test(toKeyword(heading));
  if (!idColumn || !parentColumns.some(isIdReference)) return;
  idColumn.field = 'rowId';
  for (const column of parentColumns) if (!isIdReference(column)) column.field = 'labelledNote';
}

/** British breeders call a breed a variety, and programs for racing pigeons offer only a strain. */
function assignFallbackBreed(columns: Column[]): void {
  if (findField(columns, 'breed')) return;
  const column = columns.find(
    ({ heading, samples }) =>
      /^(strain|variety)$/.test(toKeyword(heading)) &&
      samples.filter(findBuiltInBreed).length > samples.length / 2,
  );
  if (column) column.field = 'breed';
}

/** Paper forms have the columns `1,0` and `0,1`, with a tick in one of them. */
function assignSexTicks(columns: Column[]): void {
  for (const column of columns) {
    const { field, heading, samples } = column;
    const holdsTicks = samples.every((text) => parseBoolean(text) !== undefined);
    if (field === 'labelledNote' && parseDefaults(heading)?.sex && holdsTicks) column.field = 'sexTick';
  }
}

/** Lists of young birds name the parents' rings under `Täuber` and `Täubin`, or `1,0` and `0,1`. */
function assignFallbackParents(columns: Column[]): void {
  if (findField(columns, 'father') || findField(columns, 'mother')) return;
  const findRingsOfSex = (sex: Sex) =>
    columns.find(
      ({ field, heading, samples }) =>
        field === 'labelledNote' &&
        parseDefaults(heading)?.sex === sex &&
        samples.some((text) => /\d/.test(text)),
    );
  const father = findRingsOfSex('cock');
  const mother = findRingsOfSex('hen');
  if (!father || !mother) return;
  Object.assign(father, { field: 'father', warning: 'assumedParentColumn' });
  Object.assign(mother, { field: 'mother', warning: 'assumedParentColumn' });
}

/** Excel replaces ♂ and ♀ with question marks when it saves a CSV file as Windows-1252. */
function flagLostSexSymbols(columns: Column[], dataRows: readonly Cell[][]): void {
  const column = findField(columns, 'sex');
  if (column?.samples.join() !== '?') return;
  if (dataRows.filter((row) => row[column.index]?.text).length > 1) column.warning = 'lostSexSymbols';
}

/** Gives every column that has a heading or a value its field. Unknown columns go into the notes. */
export function detectColumns(headings: readonly string[], dataRows: readonly Cell[][]): Column[] {
  const columnCount = dataRows.reduce((count, row) => Math.max(count, row.length), headings.length);
  const columns = Array.from({ length: columnCount }, (_, index): Column => {
    const heading = headings[index] ?? '';
    const field = recognizeHeading(heading) ?? 'labelledNote';
    return { index, heading: heading.replace(/\s+/g, ' '), field, samples: collectSamples(dataRows, index) };
  }).filter(({ heading, samples }) => heading || samples.length);

  if (detectDialect(headings) === 'pigeonPlanner') assignPigeonPlannerFields(columns);
  assignFallbackRing(columns);
  assignParentIds(columns);
  assignFallbackBreed(columns);
  resolveRepeatedFields(columns);
  assignRingPrefixes(columns);
  assignSexTicks(columns);
  assignFallbackParents(columns);
  flagLostSexSymbols(columns, dataRows);
  return columns;
}

/** The user's choice for one column. A column that held the same single-valued field goes into the notes. */
export function assignField(columns: readonly Column[], columnIndex: number, field: Field): Column[] {
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field, warning: undefined };
    const isDisplaced = column.field === field && !REPEATABLE_FIELDS.includes(field);
    return isDisplaced ? { ...column, field: 'labelledNote', warning: undefined } : column;
  });
}
