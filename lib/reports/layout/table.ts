import { compact, memoize, sumBy } from 'es-toolkit';

import { inSlices, type OnProgress } from '@/lib/time/slices';

import { BLOCK_STYLES, layOutClosing, layOutFigures, type Figure } from './blocks';
import { markup } from './markup';
import { createPageLayout, type PageContext, type PagedDocument, type PageOptions } from './page';
import { paginateRows, type RowBlock } from './paginate';
import type { SymbolName } from './symbols';
import {
  appendNote,
  layOutCells,
  layOutHeading,
  TABLE_STYLES,
  type Cell,
  type ColumnLayout,
  type Heading,
} from './table-blocks';

/** `width` is relative: the columns are scaled to fill the page. */
export interface Column<Item> extends ColumnLayout {
  label: string;
  labelSymbol?: SymbolName;
  /** `index` counts across all groups. */
  getCell(item: Item, index: number): Cell;
}

export interface Group<Item> {
  /** Consecutive groups that share this object appear below one heading. */
  heading?: Heading;
  subheading?: Heading;
  items: readonly Item[];
}

export interface Table<Item> extends PageOptions {
  figures: Figure[];
  columns: Column<Item>[];
  groups: Group<Item>[];
  /** Free text below the item's row. */
  getNote?(item: Item): string | undefined;
  closingParagraphs?: string[];
  signatureLabels?: string[];
}

export interface TableContext extends PageContext {
  onProgress?: OnProgress;
}

/** Covers the table's bottom border and sub-pixel rounding. */
const HEIGHT_TOLERANCE = 2;

export async function renderTable<Item>(table: Table<Item>, context: TableContext): Promise<PagedDocument> {
  const { wording, onProgress } = context;
  const layout = createPageLayout(table, context);
  const { width, height } = layout.contentSize;
  const scale = width / sumBy(table.columns, (column) => column.width);
  const columns = table.columns.map((column) => ({ ...column, width: Math.floor(column.width * scale) }));

  const getHeadingBlock = memoize((heading: Heading) => layOutHeading(heading, 'heading', columns, wording));
  const getGroupHeadings = memoize(({ heading, subheading }: Group<Item>) =>
    compact([
      heading && getHeadingBlock(heading),
      subheading && layOutHeading(subheading, 'subheading', columns, wording),
    ]),
  );

  const rows: RowBlock[] = [];
  await inSlices(
    table.groups.flatMap((group) => group.items.map((item) => ({ group, item }))),
    ({ group, item }, index) => {
      const row = layOutCells(columns, (column) => column.getCell(item, index), 'td', wording);
      for (const block of appendNote(row, table.getNote?.(item), columns)) {
        rows.push({ ...block, headings: getGroupHeadings(group) });
      }
    },
    onProgress,
  );

  const figures = layOutFigures(table.figures);
  const closing = layOutClosing(table.closingParagraphs ?? [], table.signatureLabels ?? [], width);
  const head = layOutCells(
    columns,
    ({ label, labelSymbol }) => ({ text: label, symbol: labelSymbol }),
    'th',
    wording,
  );
  const columnGroup = markup`<colgroup>${columns.map((column) => markup`<col style="width:${column.width}px">`)}</colgroup>`;
  const pages = paginateRows(rows, height - head.height - HEIGHT_TOLERANCE, {
    first: figures.height,
    last: closing.height,
  });

  const pageContents = pages.map(
    (blocks, index) => markup`${index === 0 && figures.content}
<table>${columnGroup}<thead>${head.content}</thead><tbody>
${blocks.map(({ content }) => content)}</tbody></table>${index === pages.length - 1 && closing.content}`,
  );
  return layout.renderDocument(pageContents, markup`${TABLE_STYLES}${BLOCK_STYLES}`);
}
