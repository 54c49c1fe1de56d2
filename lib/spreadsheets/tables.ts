import { maxBy } from 'es-toolkit';

import { detectColumns, detectDialect, type Column, type Dialect } from './columns';
import { findHeaderIndex, getHeadings } from './header-row';
import type { Field } from './headings';
import { toKeyword } from './keywords';
import type { Sheet } from './sheet';

/** A sheet and how it is read. The user can change everything but `sheet`. */
export interface Table {
  sheet: Sheet;
  /** `NO_HEADER` if the data starts in the first row. */
  headerIndex: number;
  dialect: Dialect;
  columns: Column[];
  isSelected: boolean;
}

export const NO_HEADER = -1;

const BIRD_FIELDS: readonly Field[] = ['year', 'sex', 'hatchDate', 'breed', 'colour', 'father', 'mother'];
/** Headings of show results and treatments, which list a ring once for each event. */
const EVENT_KEYWORD =
  /^(show|schau|ausstellung|grade|bewertung|points|punkte|product|mittel|praeparat|medikament|impfstoff|impfung|vaccine|vaccination|treatment|behandlung|dose|dosis|dosierung)$/;

export function createTable(sheet: Sheet, headerIndex: number): Table {
  const headings = getHeadings(sheet.rows, headerIndex);
  const columns = detectColumns(headings, sheet.rows.slice(headerIndex + 1));
  return { sheet, headerIndex, dialect: detectDialect(headings), columns, isSelected: true };
}

export const hasRingColumn = ({ columns }: Table): boolean => columns.some(({ field }) => field === 'ring');

export const countBirdFields = ({ columns }: Table): number =>
  columns.filter(({ field }) => BIRD_FIELDS.includes(field)).length;

const joinHeadings = ({ columns }: Table): string => columns.map(({ heading }) => toKeyword(heading)).join();

function isBirdList(table: Table): boolean {
  const hasRingHeading = table.columns.some(({ field, warning }) => field === 'ring' && !warning);
  const hasLineage = table.columns.some(({ field }) => field === 'father' || field === 'hatchDate');
  const listsEvents =
    !hasLineage && table.columns.some(({ heading }) => EVENT_KEYWORD.test(toKeyword(heading)));
  return hasRingHeading && countBirdFields(table) > 0 && !listsEvents;
}

function scoreTable(table: Table): number {
  const hasRings = table.columns.some(({ field, samples }) => field === 'ring' && samples.length);
  return (hasRings ? 100 : 0) + (table.sheet.isHidden ? 0 : 10) + countBirdFields(table);
}

/** Selects the sheet that looks most like a list of birds, and every other visible list of birds. */
export function detectTables(sheets: readonly Sheet[]): Table[] {
  const tables = sheets.map((sheet) => createTable(sheet, findHeaderIndex(sheet)));
  const best = maxBy(tables, scoreTable);
  const bestHeadings = best && joinHeadings(best);
  return tables.map((table) => {
    const isFurtherList =
      !table.sheet.isHidden && (isBirdList(table) || joinHeadings(table) === bestHeadings);
    return { ...table, isSelected: table === best || isFurtherList };
  });
}
