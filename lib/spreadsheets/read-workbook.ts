import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';

import { Refusal } from '@/lib/text/message';
import { inSlices, progressBetween, type OnProgress } from '@/lib/time/slices';

import { convertSerialToDay } from './serial-date';
import { EMPTY_CELL, MAX_ROW_COUNT, normalizeText, type Cell, type Sheet } from './sheet';

const DAYS_FROM_1900_TO_1904 = 1462;

function parseWorkbook(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, {
      type: 'array',
      dense: true,
      // Keeps the text of an HTML table that was saved as .xls, such as the ring 0047.
      raw: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      // Above the limit, so that an overlong sheet is refused and not truncated.
      sheetRows: 2 * MAX_ROW_COUNT,
    });
  } catch (error) {
    const isEncrypted = error instanceof Error && /password|encrypt/i.test(error.message);
    throw new Refusal(isEncrypted ? 'spreadsheets.errors.encrypted' : 'spreadsheets.errors.unreadable');
  }
}

function convertNumber(number: number, format: string, serialOffset: number): Cell {
  // The General format would display a ring of twelve digits as 1.23457E+11.
  if (format === 'General' || format === '@') return { text: String(number), number };
  const day = SSF.is_date(format) ? convertSerialToDay(number + serialOffset) : undefined;
  try {
    return { text: normalizeText(SSF.format(format, day ? number + serialOffset : number)), number, day };
  } catch {
    // SSF throws on formats that Excel accepts, such as dd.mm.yyyy with unescaped dots.
    return { text: day ?? String(number), number, day };
  }
}

function convertCell(cell: CellObject | undefined, serialOffset: number): Cell {
  if (cell?.t === 'e') return { text: cell.w ?? '#VALUE!' };
  if (cell?.v === undefined) return EMPTY_CELL;
  if (typeof cell.v === 'number') return convertNumber(cell.v, String(cell.z ?? 'General'), serialOffset);
  return { text: normalizeText(String(cell.v)) };
}

/** Nest mates often share one merged cell for their parents or hatch date. */
function fillMergedRows(rows: Cell[][], worksheet: WorkSheet): void {
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    const cell = rows[start.r]?.[start.c] ?? EMPTY_CELL;
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      while (row.length < start.c) row.push(EMPTY_CELL);
      row[start.c] = cell;
    }
  }
}

export async function readWorkbook(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  const { SheetNames: names, Sheets: worksheets, Workbook: properties } = parseWorkbook(bytes);
  const serialOffset = properties?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const sheets: Sheet[] = [];
  for (const [index, name] of names.entries()) {
    const worksheet = worksheets[name];
    if (!worksheet) throw new Refusal('spreadsheets.errors.unreadable');
    const sparseRows: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
    const rows: Cell[][] = [];
    await inSlices(
      sparseRows,
      (cells = []) => rows.push(Array.from(cells, (cell) => convertCell(cell, serialOffset))),
      progressBetween(onProgress, index / names.length, (index + 1) / names.length),
    );
    fillMergedRows(rows, worksheet);
    sheets.push({ name, format: 'workbook', isHidden: Boolean(properties?.Sheets?.[index]?.Hidden), rows });
  }
  return sheets;
}
