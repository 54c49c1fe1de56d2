import { hasText, type Cell } from './sheet';
import type { Table } from './tables';

function joinCells(cells: Cell[], start: number, end: number, separator: string): Cell[] {
  const texts = cells
    .slice(start, end)
    .filter(hasText)
    .map(({ text }) => text);
  return [...cells.slice(0, start), { text: texts.join(separator) }, ...cells.slice(end)];
}

/**
 * An unquoted comma in a hand-written CSV file shifts the rest of its row. The returned function
 * rejoins a split `1,0` and a split note in the last column, and returns `undefined` for other shifts.
 */
export function createRowAligner({
  sheet,
  headerIndex,
  columns,
}: Table): (cells: Cell[]) => Cell[] | undefined {
  const headerLength = sheet.rows[headerIndex]?.length;
  if (sheet.format !== 'delimited' || !headerLength) return (cells) => cells;

  const sexIndex = columns.find(({ field }) => field === 'sex')?.index;
  const endsWithNotes = columns.some(({ index, field }) => index === headerLength - 1 && field === 'notes');
  const hasSurplus = (cells: Cell[]) =>
    cells.length > headerLength && cells.slice(headerLength).some(hasText);
  const rejoinSex = (cells: Cell[]) => {
    if (sexIndex === undefined || cells.length <= headerLength) return cells;
    const joined = joinCells(cells, sexIndex, sexIndex + 2, ',');
    return ['1,0', '0,1'].includes(joined[sexIndex]?.text ?? '') ? joined : cells;
  };

  const dataRows = sheet.rows.slice(headerIndex + 1).filter((cells) => cells.some(hasText));
  const longRowCount = dataRows.filter((cells) => rejoinSex(cells).length > headerLength).length;
  const hasUnnamedColumn = dataRows.length > 1 && longRowCount > dataRows.length / 2;

  return (rawCells) => {
    const cells = rejoinSex(rawCells);
    if (!hasSurplus(cells)) return cells;
    if (endsWithNotes) return joinCells(cells, headerLength - 1, cells.length, ', ');
    return hasUnnamedColumn ? cells : undefined;
  };
}
