import { inSlices, type OnProgress } from '@/lib/time/slices';

import { detectColumns, type Column, type Dialect } from './columns';
import { countRecognizedFields, type Field } from './headings';
import { createReporter, type Problem, type ReportProblem, type RowLocation } from './problem';
import { enterSection, parseDefaults, type Defaults } from './sections';
import { EMPTY_CELL, hasText, type Cell } from './sheet';
import { createRowAligner } from './surplus-cells';
import type { Table } from './tables';

/** A row that is expected to describe a bird. */
export interface DataRow {
  location: RowLocation;
  report: ReportProblem;
  cells: Cell[];
  columns: readonly Column[];
  dialect: Dialect;
  defaults: Defaults;
}

const PLACEHOLDER = /^([-–—?./_]+|n\/a|n\.a\.|k\. ?a\.?|null|none|nan|unknown|unbekannt|unbek\.?|keine)$/i;
const DITTO_MARK = /^(-? ?["“”„〃] ?-?|''|dto\.?|dito|ditto)$/i;
const FORMULA_ERROR = /^#(N\/A|NV|NAME\?|(REF|BEZUG|VALUE|WERT|NUM|ZAHL|NULL|DIV\/0)!|#{2,})$/;
const TOTAL_LABEL =
  /^(summe|zwischensumme|gesamt(zahl|summe|bestand)?|insgesamt|anzahl|(sub|grand )?totals?|sum|count)\b/i;
/** No ring has a colon or a long word, and every ring has a digit. */
const PROSE = /:|\p{L}{5}|^\D*$/u;
const GROUP_LABEL = /^(paar|pair|box|nest|loft|page)\b/i;
const RING_HEADING = /ring|band/i;
const FREE_TEXT_FIELDS: readonly Field[] = ['notes', 'labelledNote', 'name', 'ignored'];

export function getCell({ cells, columns }: DataRow, field: Field): Cell {
  const column = columns.find((candidate) => candidate.field === field);
  return (column && cells[column.index]) ?? EMPTY_CELL;
}

/** Empties placeholders and formula errors, and replaces ditto marks with the cell above. */
function cleanCells(row: DataRow, previousCells: readonly Cell[]): Cell[] {
  const cells = [...row.cells];
  for (const { index, field, heading } of row.columns) {
    const text = cells[index]?.text;
    if (!text || field === 'ignored') continue;
    if (row.dialect === 'zooEasy') {
      // ZooEasy quotes every value twice.
      cells[index] = { text: text.replace(/^"([^]*)"$/, '$1').trim() };
    } else if (DITTO_MARK.test(text)) {
      cells[index] = previousCells[index] ?? EMPTY_CELL;
    } else if (FORMULA_ERROR.test(text)) {
      row.report('errorCell', { value: text, heading });
      cells[index] = EMPTY_CELL;
    } else if (PLACEHOLDER.test(text) && !FREE_TEXT_FIELDS.includes(field)) {
      cells[index] = EMPTY_CELL;
    }
  }
  return cells;
}

/** Long lists repeat their header, sometimes with other columns. Known headings keep the user's assignment. */
function readRepeatedHeader(table: Table, rowIndex: number): Column[] | undefined {
  const cells = table.sheet.rows[rowIndex] ?? [];
  const ringHeading = table.columns.find(({ field }) => field === 'ring')?.heading;
  const hasRingHeading = cells.some(({ text }) => text && (text === ringHeading || RING_HEADING.test(text)));
  if (!hasRingHeading || countRecognizedFields(cells) < 2) return undefined;
  const headings = cells.map(({ text }) => text);
  const columns = detectColumns(headings, table.sheet.rows.slice(rowIndex + 1, rowIndex + 100)).map(
    (column) => {
      const [known, twin] = table.columns.filter(({ heading }) => heading === column.heading);
      return known && !twin ? { ...column, field: known.field } : column;
    },
  );
  const isHeader =
    columns.some(({ field }) => field === 'ring') && !headings.some((text) => /^\d+$/.test(text));
  return isHeader ? columns : undefined;
}

/** A totals row has its label or a count where birds have their ring. */
function isTotalsRow(row: DataRow, firstCell: Cell): boolean {
  if (!TOTAL_LABEL.test(firstCell.text) || firstCell === getCell(row, 'notes')) return false;
  const ringCell = getCell(row, 'ring');
  return ringCell === firstCell || /^\d*$/.test(ringCell.text);
}

/** The defaults in a sheet's name or title, unless a column states the same field for each bird. */
function parseTableDefaults({ columns }: Table, text: string): Defaults | undefined {
  const defaults = parseDefaults(text);
  return defaults && columns.some(({ field }) => field in defaults) ? undefined : defaults;
}

/** The rows below the header, without empty rows, repeated headers, section headings and totals. */
export async function extractDataRows(
  table: Table,
  problems: Problem[],
  onProgress?: OnProgress,
): Promise<DataRow[]> {
  const { sheet, headerIndex, dialect } = table;
  const reportHeader = createReporter(problems, { sheetName: sheet.name, rowNumber: headerIndex + 1 || 1 });
  for (const { warning, heading } of table.columns) if (warning) reportHeader(warning, { heading });
  const sheetDefaults = parseTableDefaults(table, sheet.name);
  if (sheetDefaults) reportHeader('sheetNameDefaults', { value: sheet.name });

  const alignRow = createRowAligner(table);
  const dataRows: DataRow[] = [];
  let columns = table.columns;
  let sections: Defaults[] = [];

  function visitRow(cells: Cell[], rowIndex: number) {
    const filledCells = cells.filter(hasText);
    const [firstCell] = filledCells;
    if (rowIndex === headerIndex || !firstCell) return;
    const location = { sheetName: sheet.name, rowNumber: rowIndex + 1 };
    const report = createReporter(problems, location);
    const row = {
      location,
      report,
      cells,
      columns,
      dialect,
      defaults: Object.assign({}, sheetDefaults, ...sections),
    };
    const isTitle = rowIndex < headerIndex;
    // The app's own export holds nothing but birds, and every value is meant literally.
    if (dialect === 'pedigeon' && !isTitle) return dataRows.push(row);

    const value = isTitle ? filledCells.map(({ text }) => text).join(' ') : firstCell.text;
    const isLoneCell = filledCells.length === 1 && columns.length > 1;
    const section = isTitle ? parseTableDefaults(table, value) : isLoneCell && parseDefaults(value);
    if (section) {
      sections = enterSection(sections, section);
      return report('sectionHeading', { value });
    }
    if (isTitle) return;
    if (isTotalsRow(row, firstCell)) return report('notABird', { value });
    if (isLoneCell && (PROSE.test(value) || GROUP_LABEL.test(value))) {
      // An unknown heading may end any open section.
      sections = [];
      return report('notABird', { value });
    }
    const repeatedColumns = readRepeatedHeader(table, rowIndex);
    if (repeatedColumns) {
      columns = repeatedColumns;
      return;
    }

    const alignedCells = columns === table.columns ? alignRow(cells) : cells;
    if (!alignedCells) return report('surplusCells');
    dataRows.push({
      ...row,
      cells: cleanCells({ ...row, cells: alignedCells }, dataRows.at(-1)?.cells ?? []),
    });
  }

  await inSlices(sheet.rows, visitRow, onProgress);
  return dataRows;
}
