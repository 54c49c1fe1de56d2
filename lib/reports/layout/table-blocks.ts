import { chunk, sum } from 'es-toolkit';

import type { Wording } from '@/lib/text/wording';

import { markup } from './markup';
import type { Block, HeadingBlock } from './paginate';
import { renderSymbol, SYMBOL_PLACEHOLDER, type SymbolName } from './symbols';
import { formatFontStyle, getLineHeight, measureHeight, wrapText } from './text-metrics';

export interface Cell {
  text?: string;
  /** A smaller second paragraph. */
  detail?: string;
  /** Precedes `text`. */
  symbol?: SymbolName;
  isBold?: boolean;
}

export interface Heading {
  title: string;
  /** Follows `title` in regular weight. */
  detail?: string;
}

export interface ColumnLayout {
  width: number;
  align?: 'right' | 'center';
}

const CELL_FONT = { size: 12 };
const DETAIL_FONT = { size: 11 };
const HEADING_FONT = { size: 13, isBold: true };
const PADDING_X = 5;
const PADDING_Y = 4;
const BORDER_WIDTH = 1;
const CELL_FRAME_HEIGHT = 2 * PADDING_Y + BORDER_WIDTH;
/** A longer note could exceed a page, so it is split into blocks of this many lines. */
const MAX_NOTE_LINES = 12;

export const TABLE_STYLES = markup`
table { width: 100%; table-layout: fixed; border-spacing: 0; border-bottom: ${BORDER_WIDTH}px solid var(--ink) }
th, td { padding: ${PADDING_Y}px ${PADDING_X}px; border-top: ${BORDER_WIDTH}px solid var(--rule); ${formatFontStyle(CELL_FONT)}; text-align: left; vertical-align: top; white-space: pre-line }
thead th { border-top: 0; border-bottom: ${BORDER_WIDTH}px solid var(--ink); color: var(--muted); font-weight: normal; vertical-align: bottom }
tr { break-inside: avoid }
tbody tr:first-child > * { border-top-color: transparent }
.right { text-align: right }
.center { text-align: center }
.center .symbol { margin: 0 }
small { display: block; ${formatFontStyle(DETAIL_FONT)} }
.heading th { background: var(--tint); ${formatFontStyle(HEADING_FONT)} }
.subheading th { color: var(--primary); font-weight: bold }
.note td { padding-top: 0; border-top: 0; font-style: italic; ${formatFontStyle(DETAIL_FONT)} }`;

function layOutCell(cell: Cell, column: ColumnLayout, tagName: 'td' | 'th', wording: Wording): Block {
  const { text = '', detail, symbol, isBold } = cell;
  const width = column.width - 2 * PADDING_X;
  const textHeight = measureHeight(symbol ? SYMBOL_PLACEHOLDER + text : text, width, {
    ...CELL_FONT,
    isBold,
  });
  const className = `${column.align ?? ''} ${isBold ? 'strong' : ''}`.trim();
  return {
    height: textHeight + measureHeight(detail, width, DETAIL_FONT) + CELL_FRAME_HEIGHT,
    content: markup`<${tagName} class="${className}">${symbol && renderSymbol(symbol, wording)}${text}${
      detail && markup`<small class="muted">${detail}</small>`
    }</${tagName}>`,
  };
}

export function layOutCells<Column extends ColumnLayout>(
  columns: readonly Column[],
  getCell: (column: Column) => Cell,
  tagName: 'td' | 'th',
  wording: Wording,
): Block {
  const cells = columns.map((column) => layOutCell(getCell(column), column, tagName, wording));
  return {
    height: Math.max(...cells.map(({ height }) => height)),
    content: markup`<tr>${cells.map(({ content }) => content)}</tr>\n`,
  };
}

/** Appends `note` to `row` across all columns but the first. Only a long note yields several blocks. */
export function appendNote(row: Block, note: string | undefined, columns: readonly ColumnLayout[]): Block[] {
  if (!note?.trim()) return [row];
  const columnWidths = columns.slice(1).map(({ width }) => width);
  const noteLines = wrapText(note.trim(), sum(columnWidths) - 2 * PADDING_X, DETAIL_FONT);
  return chunk(noteLines, MAX_NOTE_LINES).map((lines, index) => {
    const height = lines.length * getLineHeight(DETAIL_FONT) + PADDING_Y;
    const content = markup`<tr class="note"><td></td><td class="muted" colspan="${columnWidths.length}">${lines}</td></tr>\n`;
    return index === 0
      ? { height: row.height + height, content: markup`${row.content}${content}` }
      : { height, content };
  });
}

export function layOutHeading(
  { title, detail }: Heading,
  className: 'heading' | 'subheading',
  columns: readonly ColumnLayout[],
  { t }: Wording,
): HeadingBlock {
  const width = sum(columns.map((column) => column.width)) - 2 * PADDING_X;
  const createBlock = (suffix = ''): Block => ({
    height: measureHeight(title + suffix, width, HEADING_FONT) + CELL_FRAME_HEIGHT,
    content: markup`<tr class="${className}"><th colspan="${columns.length}">${title}<span class="muted">${suffix}</span></th></tr>\n`,
  });
  return {
    ...createBlock(detail && ` · ${detail}`),
    continuation: createBlock(` · ${t('reports.continued')}`),
  };
}
