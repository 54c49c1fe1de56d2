import { sumBy } from 'es-toolkit';

import type { Markup } from './markup';

/** Content that no page break may split. */
export interface Block {
  content: Markup;
  /** An upper bound of the rendered height, in CSS pixels. */
  height: number;
}

export interface HeadingBlock extends Block {
  /** Replaces the heading on each later page of its group. */
  continuation: Block;
}

export interface RowBlock extends Block {
  /** Outermost first. Rows of one group share the same objects. */
  headings: readonly HeadingBlock[];
}

const sumHeights = (blocks: readonly Block[]) => sumBy(blocks, ({ height }) => height);

/**
 * Distributes `rows` over pages of `pageHeight`, each row below its headings on the same page.
 * `reserved.first` stays free on the first page and `reserved.last` on the last.
 */
export function paginateRows(
  rows: readonly RowBlock[],
  pageHeight: number,
  reserved: { first: number; last: number },
): Block[][] {
  let page: Block[] = [];
  let usedHeight = reserved.first;
  const pages = [page];

  rows.forEach((row, index) => {
    const previousHeadings = rows[index - 1]?.headings ?? [];
    const isNew = (heading: HeadingBlock) => !previousHeadings.includes(heading);
    const availableHeight = pageHeight - usedHeight - (index === rows.length - 1 ? reserved.last : 0);

    let blocks: Block[] = [...row.headings.filter(isNew), row];
    if (page.length > 0 && sumHeights(blocks) > availableHeight) {
      blocks = [...row.headings.map((heading) => (isNew(heading) ? heading : heading.continuation)), row];
      page = [];
      pages.push(page);
      usedHeight = 0;
    }
    page.push(...blocks);
    usedHeight += sumHeights(blocks);
  });
  return pages;
}
