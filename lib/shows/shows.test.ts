import { loftOf } from '@/lib/loft/tables';
import { createLinkedResult, createResult } from '@/test/support/entry-records';
import { make, makeBird } from '@/test/support/test-loft';

import { listResultsInPenOrder, rankBirds } from './results';
import { buildShowRows } from './sections';
import { findShow, getShowOfResult, listShowResults, listShows } from './shows';

const [firstBird, secondBird] = [makeBird('AB 1'), makeBird('AB 2')];
const show = make('show', { name: 'Club show', date: '2025-11-08' });

const countResultsByShow = (loft) =>
  listShows(loft).map((info) => [info.date, listShowResults(loft, info).length]);

test('results without showId form one show per name and date', () => {
  const loft = loftOf([
    createResult(firstBird),
    createResult(secondBird, { showName: 'CLUB-SHOW' }),
    createResult(firstBird, { date: '2024-11-09' }),
  ]);
  expect(countResultsByShow(loft)).toEqual([
    ['2025-11-08', 2],
    ['2024-11-09', 1],
  ]);
});

test('a derived show can be found by its id', () => {
  const loft = loftOf([createResult(firstBird)]);
  expect(findShow(loft, listShows(loft)[0].id)).toMatchObject({ name: 'Club show', date: '2025-11-08' });
});

test('a result without showId joins the recorded show of its name and date', () => {
  const loft = loftOf([show, createLinkedResult(firstBird, show), createResult(secondBird)]);
  expect(countResultsByShow(loft)).toEqual([['2025-11-08', 2]]);
});

test('a result whose show was deleted on another device is still listed by show', () => {
  const loft = loftOf([{ ...show, deleted: true }, createLinkedResult(firstBird, show)]);
  expect(countResultsByShow(loft)).toEqual([['2025-11-08', 1]]);
});

test('the show record takes precedence over an outdated showName', () => {
  const result = createLinkedResult(firstBird, show, { showName: 'Old name' });
  expect(getShowOfResult(loftOf([show, result]), result).name).toBe('Club show');
});

test('results sort by pen number in natural order, with unnumbered ones last', () => {
  const results = [undefined, '10', '9'].map((penNumber) =>
    createLinkedResult(firstBird, show, { penNumber }),
  );
  const sorted = listResultsInPenOrder(loftOf([show, ...results]), show);
  expect(sorted.map(({ penNumber }) => penNumber)).toEqual(['9', '10', undefined]);
});

test('birds rank by their best result of a show season, which includes January', () => {
  const loft = loftOf([
    createResult(firstBird, { points: 95 }),
    createResult(firstBird, { points: 97, date: '2024-11-09' }),
    createResult(secondBird, { points: 96, date: '2026-01-10' }),
  ]);
  expect(rankBirds(loft, 2025).map(({ birdId }) => birdId)).toEqual([secondBird.id, firstBird.id]);
});

test('upcoming shows come soonest first, then past shows by season', () => {
  const dates = ['2024-11-09', '2025-11-08', '2026-01-10', '2026-06-01', '2026-10-17'];
  const shows = listShows(loftOf(dates.map((date) => make('show', { name: 'Show', date }))));
  expect(
    buildShowRows(shows, '2026-06-01').map((row) => [row.show.date, row.section, row.isFirstInSection]),
  ).toEqual([
    ['2026-06-01', 'upcoming', true],
    ['2026-10-17', 'upcoming', false],
    ['2026-01-10', 2025, true],
    ['2025-11-08', 2025, false],
    ['2024-11-09', 2024, true],
  ]);
});
