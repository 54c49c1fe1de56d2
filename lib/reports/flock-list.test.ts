import { createReportContext, extractFigures, extractRows, extractText } from '@/test/support/report-records';
import { make, makeBird } from '@/test/support/test-loft';

import { renderFlockList } from './flock-list';

const renderHtml = async (records, options = {}) =>
  (await renderFlockList({ kind: 'flock', ...options }, createReportContext(records))).html;

test('a row has ring, mark, sex, colour, hatch date and parents', async () => {
  const colour = make('colourVariety', { name: 'Blue bar' });
  const father = makeBird('A 1', { sex: 'cock', greyed: true });
  const bird = makeBird('A 2', {
    sex: 'hen',
    marked: true,
    colourId: colour.id,
    hatchDate: '2024-05-19',
    fatherId: father.id,
    motherId: 'deleted',
  });
  expect(extractRows(await renderHtml([colour, father, bird]))).toEqual([
    ['No breed · 1 bird'],
    ['1', 'A 2 (2024)', '[Marked]', '[Hen]', 'Blue bar', '19 May 2024', 'A 1 (2024)', 'Unknown (deleted)'],
  ]);
});

test('the totals exclude greyed birds and ancestors', async () => {
  const html = await renderHtml([
    makeBird('A 1', { sex: 'cock' }),
    makeBird('A 2', { hatchDate: '2026-04-01' }),
    makeBird('A 3', { sex: 'hen', greyed: true }),
    makeBird('A 4', { sex: 'hen', greyed: true, ancestorOnly: true }),
  ]);
  expect(extractFigures(html)).toEqual({
    Birds: '2',
    Cocks: '1',
    Hens: '0',
    'Not sexed': '1',
    Adults: '1',
    Youngsters: '1',
  });
});

describe('breeds', () => {
  const breeds = ['Lahore', 'Ägyptischer Segler'].map((name) => make('breed', { name }));
  const records = [
    ...breeds,
    makeBird('A 1'),
    ...breeds.map(({ id }, index) => makeBird(`B ${index}`, { breedId: id })),
  ];
  const extractHeadings = (html) =>
    extractRows(html)
      .filter((cells) => cells.length === 1)
      .flat();

  test('are sorted alphabetically, with no breed last', async () => {
    expect(extractHeadings(await renderHtml(records))).toEqual([
      'Ägyptischer Segler · 1 bird',
      'Lahore · 1 bird',
      'No breed · 1 bird',
    ]);
  });

  test('can be filtered', async () => {
    expect(extractHeadings(await renderHtml(records, { breedId: breeds[0].id }))).toEqual([
      'Lahore · 1 bird',
    ]);
  });
});

test('field case: the origin appears as typed', async () => {
  expect(extractText(await renderHtml([makeBird('A 1', { origin: 'A & B <Süd>' })]))).toContain(
    'A & B <Süd>',
  );
});

test('hideNotes omits the notes', async () => {
  const records = [makeBird('A 1', { notes: 'Do not sell' })];
  expect(await renderHtml(records)).toContain('Do not sell');
  expect(await renderHtml(records, { hideNotes: true })).not.toContain('Do not sell');
});

test('a note longer than a page continues on the next pages', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => `entry${index}`);
  const html = await renderHtml([makeBird('A 1', { notes: lines.join('\n') })]);
  expect(html.match(/entry\d+/g)).toEqual(lines);
  expect(html).toContain('Page 4 of 4');
});
