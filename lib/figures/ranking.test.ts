import { demoLoft } from '@/dev/demo';
import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { makeBrood, makePairInBox } from '@/test/support/breeding-loft';
import { make, makeBird } from '@/test/support/test-loft';

import { formatGroupTitle } from './labels';
import { computeMetric } from './metrics';
import { computePairSeasons, tallySeasonsOfMates } from './pair-seasons';
import { findDefaultSeason, GROUPINGS, rankGroups } from './ranking';
import { sumTallies } from './tally';

const TODAY = '2026-10-01';
const first = makePairInBox('1');
const second = makePairInBox('2');
const pairRecords = [...first.records, ...second.records];
const copyPair = (pair, fields) => make('pair', { ...pair, ...fields });

async function listRanking(records, grouping, metric) {
  const loft = loftOf(records);
  return rankGroups(loft, await computePairSeasons(loft, TODAY), grouping, metric).map((group) => [
    group.rank,
    formatGroupTitle(loft, group, grouping, wordingIn('en')),
    computeMetric(group.tally, metric),
  ]);
}

test('a fostered brood counts for its true parents', async () => {
  const brood = makeBrood(second.pair, '2026-05-01', { hatched: 2, fosterPairId: first.pair.id });
  expect(await listRanking([...pairRecords, brood], 'pair', 'weaned')).toEqual([
    [1, 'C 2 × H 2', 2],
    [2, 'C 1 × H 1', 0],
  ]);
});

test('a pair without a value is unranked and listed after one with 0', async () => {
  const brood = makeBrood(second.pair, '2026-05-01', { lostEggs: ['clear', 'clear'] });
  expect(await listRanking([...pairRecords, brood], 'pair', 'fertility')).toEqual([
    [1, 'C 2 × H 2', 0],
    [undefined, 'C 1 × H 1', undefined],
  ]);
});

test('marked young break a tie', async () => {
  const broods = [first, second].map(({ pair }) => makeBrood(pair, '2026-05-01', { hatched: 2 }));
  const markedBird = makeBird('Y 1', { broodId: broods[1].id, marked: true });
  expect(await listRanking([...pairRecords, ...broods, markedBird], 'pair', 'weaned')).toEqual([
    [1, 'C 2 × H 2', 2],
    [2, 'C 1 × H 1', 2],
  ]);
});

test('pairs with identical figures share a rank', async () => {
  const ranking = await listRanking(pairRecords, 'pair', 'weaned');
  expect(ranking.map(([rank]) => rank)).toEqual([1, 1]);
});

describe('two birds paired in two seasons', () => {
  const earlierPair = copyPair(first.pair, { season: 2025 });
  const records = [
    ...first.records,
    earlierPair,
    makeBrood(earlierPair, '2025-05-01', { eggs: 1, lostEggs: ['clear'] }),
    makeBrood(first.pair, '2026-05-01', { eggs: 3, hatched: 3 }),
  ];

  test('are one row whose counts are summed before dividing', async () => {
    expect(await listRanking(records, 'pair', 'fertility')).toEqual([[1, 'C 1 × H 1', 75]]);
  });

  test('have a history with one tally for each season', () => {
    expect(tallySeasonsOfMates(loftOf(records), earlierPair, TODAY)).toMatchObject([
      { season: 2026, tally: { hatched: 3 } },
      { season: 2025, tally: { clear: 1 } },
    ]);
  });
});

test('offspring without a brood count once if their parents were paired twice in a season', async () => {
  const bird = makeBird('Y 1', { ringYear: 2026, fatherId: first.cock.id, motherId: first.hen.id });
  const records = [...first.records, copyPair(first.pair, { startedOn: '2026-06-01' }), bird];
  expect(await listRanking(records, 'pair', 'offspring')).toEqual([[1, 'C 1 × H 1', 1]]);
});

describe('imported young without a pair record', () => {
  const bird = makeBird('Y 1', { ringYear: 2025, fatherId: first.cock.id, motherId: first.hen.id });

  test('count for their parents, as in the offspring report', async () => {
    expect(await listRanking([first.cock, first.hen, bird], 'pair', 'offspring')).toEqual([
      [1, 'C 1 × H 1', 1],
    ]);
  });

  test('do not lower the young weaned per pair', async () => {
    const loft = loftOf([...first.records, bird]);
    const groups = rankGroups(loft, await computePairSeasons(loft, TODAY), 'pair', 'weaned');
    expect(groups).toMatchObject([{ firstSeason: 2025, lastSeason: 2026, pairSeasonCount: 1 }]);
  });
});

test('a cock is credited with the young of all his mates', async () => {
  const otherPair = copyPair(first.pair, { henId: second.hen.id });
  const broods = [first.pair, otherPair].map((pair) => makeBrood(pair, '2026-05-01', { hatched: 2 }));
  expect(await listRanking([...first.records, second.hen, otherPair, ...broods], 'cock', 'weaned')).toEqual([
    [1, 'C 1 (2024)', 4],
  ]);
});

test('a pair of two breeds counts as a cross', async () => {
  const records = [first.cock, { ...first.hen, breedId: 'lahore' }, first.pair];
  expect(await listRanking(records, 'breed', 'weaned')).toEqual([[1, 'Crosses', 0]]);
});

test('the broods of a missing pair still count', async () => {
  const brood = makeBrood(first.pair, '2026-05-01', { hatched: 2 });
  expect(await listRanking([brood], 'pair', 'weaned')).toEqual([[1, 'Pair unknown (deleted)', 2]]);
});

test('a season that is only planned is not the default', async () => {
  const records = [
    ...first.records,
    makeBrood(first.pair, '2026-05-01', { hatched: 2 }),
    copyPair(first.pair, { season: 2027 }),
  ];
  expect(findDefaultSeason(await computePairSeasons(loftOf(records), TODAY))).toBe(2026);
});

test.each(GROUPINGS)(
  'grouping a demo loft by %s counts each brood and each of its young once',
  async (grouping) => {
    const loft = loftOf(demoLoft({ birds: 150, seed: 7, today: TODAY }));
    const groups = rankGroups(loft, await computePairSeasons(loft, TODAY), grouping, 'weaned');
    expect(sumTallies(groups.map(({ tally }) => tally))).toMatchObject({
      broods: loft.all('brood').length,
      offspring: loft.all('bird').filter(({ broodId }) => broodId).length,
    });
  },
);
