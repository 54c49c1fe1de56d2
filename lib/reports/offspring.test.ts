import { loftOf } from '@/lib/loft/tables';
import { createReportContext, extractRows } from '@/test/support/report-records';
import { make, makeBird } from '@/test/support/test-loft';

import { findLatestOffspringSeason, groupOffspring, renderOffspring } from './offspring';

const cock = makeBird('C 1', { sex: 'cock' });
const hen = makeBird('H 1', { sex: 'hen' });
const createPair = (fields = {}) =>
  make('pair', { cockId: cock.id, henId: hen.id, season: 2025, startedOn: '2025-02-01', ...fields });
const createBrood = (pairId) =>
  make('brood', {
    pairId,
    season: 2025,
    layDate: '2025-03-01',
    expectedHatch: '2025-03-19',
    eggs: 2,
    hatched: 2,
  });
const createYoung = (ring, fields = {}) =>
  makeBird(ring, { ringYear: 2025, fatherId: cock.id, motherId: hen.id, ...fields });

test('lists a pair’s young with marks and sex symbols, greyed birds included', async () => {
  const box = make('nestBox', { code: '4' });
  const pair = createPair({ nestBoxId: box.id });
  const brood = createBrood(pair.id);
  const young = [
    createYoung('Y 1', { broodId: brood.id, sex: 'cock', marked: true }),
    createYoung('Y 2', { broodId: brood.id, sex: 'hen', greyed: true, departureReason: 'sold' }),
  ];
  const { html } = await renderOffspring(
    { kind: 'offspring' },
    createReportContext([cock, hen, box, pair, brood, ...young]),
  );
  expect(extractRows(html)).toEqual([
    ['Box 4 · C 1 (2024) × H 1 (2024) · eggs: 2, hatched: 2'],
    ['1', 'Y 1 (2025)', '[Marked]', '[Cock]', '', '', '', ''],
    ['2', 'Y 2 (2025)', '', '[Hen]', '', '', '', 'Sold'],
  ]);
});

test('lists a bird once if its parents were paired twice', () => {
  const young = createYoung('Y 1');
  const groups = groupOffspring(loftOf([cock, hen, createPair(), createPair(), young]), 2025);
  expect(groups.flatMap(({ birds }) => birds)).toEqual([young]);
});

test('includes imported young without a pair record', () => {
  const young = createYoung('Y 1');
  expect(groupOffspring(loftOf([cock, hen, young]), 2025)).toEqual([{ birds: [young] }]);
});

test('includes the young of a brood whose pair was deleted', () => {
  const brood = createBrood('deleted');
  const young = createYoung('Y 1', { broodId: brood.id });
  expect(groupOffspring(loftOf([cock, hen, brood, young]), 2025)).toEqual([{ birds: [young] }]);
});

test('excludes a bought bird whose parents are ancestors only', () => {
  const ancestors = [cock, hen].map((bird) => ({ ...bird, greyed: true, ancestorOnly: true }));
  expect(groupOffspring(loftOf([...ancestors, createYoung('Y 1')]), 2025)).toEqual([]);
});

test('the default season skips a season without offspring', () => {
  expect(
    findLatestOffspringSeason(loftOf([cock, hen, createYoung('Y 1'), createPair({ season: 2026 })])),
  ).toBe(2025);
});
