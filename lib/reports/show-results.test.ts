import { createReportContext, extractFigures, extractRows } from '@/test/support/report-records';
import { make, makeBird } from '@/test/support/test-loft';

import { renderShowResults } from './show-results';

const birds = ['A 1', 'A 2', 'A 3'].map((ring) => makeBird(ring));
const show = make('show', { name: 'National', date: '2026-01-10', place: 'Leipzig' });
const createResult = (bird, fields) =>
  make('showResult', { birdId: bird.id, showName: show.name, date: show.date, ...fields });
const records = [
  ...birds,
  show,
  createResult(birds[0], { showId: show.id, points: 95, remarks: 'Wish: fuller crest' }),
  createResult(birds[1], { showId: show.id, grade: 'v', award: 'Band' }),
  createResult(birds[2], { showId: show.id }),
  createResult(birds[0], { showName: 'Club', date: '2025-10-04', grade: 'hv' }),
  createResult(birds[0], { showName: 'Club', date: '2024-10-05', grade: '1st' }),
];

const renderHtml = async (options = {}) =>
  (await renderShowResults({ kind: 'shows', ...options }, createReportContext(records))).html;
const extractResults = (html) =>
  extractRows(html)
    .filter((cells) => cells.length > 2)
    .map((cells) => `${cells[1]}: ${cells[5]}`);

test('defaults to the latest show season, which includes January, best result first', async () => {
  expect(extractResults(await renderHtml())).toEqual([
    'A 1 (2024): hv 96',
    'A 2 (2024): v 97',
    'A 1 (2024): sg 95',
  ]);
});

test('counts shows, birds, results, top grades and awards', async () => {
  expect(extractFigures(await renderHtml())).toEqual({
    Shows: '2',
    Birds: '2',
    Results: '3',
    'v and hv': '2',
    Awards: '1',
  });
});

test('selects an earlier season', async () => {
  expect(extractResults(await renderHtml({ season: 2024 }))).toEqual(['A 1 (2024): 1st']);
});

test('a single show includes birds that are not yet judged', async () => {
  expect(extractResults(await renderHtml({ showId: show.id }))).toEqual([
    'A 2 (2024): v 97',
    'A 1 (2024): sg 95',
    'A 3 (2024): ',
  ]);
});

test('hideNotes omits the judge’s remarks', async () => {
  expect(await renderHtml()).toContain('fuller crest');
  expect(await renderHtml({ hideNotes: true })).not.toContain('fuller crest');
});

test('names the season as the Shows screen does', async () => {
  expect(await renderHtml()).toContain('Show season 2025/26');
});

test('lists the result of a bird that another device deleted', async () => {
  const context = createReportContext([createResult(birds[0], { points: 95 })]);
  const { html } = await renderShowResults({ kind: 'shows' }, context);
  expect(extractResults(html)).toEqual(['Unknown (deleted): sg 95']);
});
