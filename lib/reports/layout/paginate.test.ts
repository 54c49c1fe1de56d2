import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { markup } from './markup';
import { paginateRows } from './paginate';

const PAGE_HEIGHT = 400;
const RESERVED = { first: 60, last: 110 };

function createGroupRows(heights) {
  const heading = {
    content: markup`heading`,
    height: 25,
    continuation: { content: markup`continued`, height: 40 },
  };
  return heights.map((height) => ({ content: markup`row`, height, headings: [heading] }));
}

const rowsArbitrary = fc
  .array(fc.array(fc.integer({ min: 20, max: 150 }), { minLength: 1 }), { minLength: 1 })
  .map((groups) => groups.flatMap(createGroupRows));

const assertPagination = (assertPages) =>
  fc.assert(
    fc.property(rowsArbitrary, (rows) => assertPages(paginateRows(rows, PAGE_HEIGHT, RESERVED), rows)),
    { seed: 1 },
  );

test('every row appears once, in order', () => {
  assertPagination((pages, rows) => {
    expect(pages.flat().filter((block) => rows.includes(block))).toEqual(rows);
  });
});

test('no page exceeds its height, including the reserved space', () => {
  assertPagination((pages) => {
    const heights = pages.map((blocks) => sumBy(blocks, ({ height }) => height));
    heights[0] += RESERVED.first;
    heights[heights.length - 1] += RESERVED.last;
    expect(Math.max(...heights)).toBeLessThanOrEqual(PAGE_HEIGHT);
  });
});

test('every page starts with the heading of its first row', () => {
  assertPagination((pages) => {
    for (const [firstBlock, firstRow] of pages) {
      const [heading] = firstRow.headings;
      expect([heading, heading.continuation]).toContain(firstBlock);
    }
  });
});

test('no page ends with a heading', () => {
  assertPagination((pages, rows) => {
    for (const blocks of pages) expect(rows).toContain(blocks.at(-1));
  });
});
