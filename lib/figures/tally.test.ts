import { loftOf } from '@/lib/loft/tables';
import { wordingIn } from '@/lib/text/wording';
import { makeBrood, makePairInBox } from '@/test/support/breeding-loft';
import { make, makeBird } from '@/test/support/test-loft';

import { computeMetric, findWeakRates, formatMetric, RATES } from './metrics';
import { buildTally } from './tally';

const { pair } = makePairInBox('1');
const AFTER_SEASON = '2026-10-01';

/** The tally of one brood, laid on 2026-05-01, for each element of `broodFields`. */
function tallyBroods(broodFields, today = AFTER_SEASON) {
  const broods = broodFields.map((fields) => makeBrood(pair, '2026-05-01', fields));
  return buildTally(loftOf(broods), broods, [], today);
}

const formatRates = (tally) =>
  RATES.map((rate) => formatMetric(tally, rate, wordingIn('en')).replace('\u00a0', ''));

test('1 clear, 1 broken unchecked, 1 dead in shell, 5 hatched and 4 weaned give 86%, 83% and 80%', () => {
  const tally = tallyBroods([
    { lostEggs: ['clear', 'broken'] },
    { lostEggs: ['deadInShell'], hatched: 1, weanedOn: '2026-06-13' },
    { hatched: 2, died: 1, weanedOn: '2026-06-13' },
    { hatched: 2, weanedOn: '2026-06-13' },
  ]);
  expect(formatRates(tally)).toEqual(['86%', '83%', '80%']);
});

test('a zero divisor is shown as a dash', () => {
  expect(formatRates(tallyBroods([{ lostEggs: ['clear', 'clear'] }]))).toEqual(['0%', '–', '–']);
});

test('eggs still in the nest enter no rate', () => {
  const tally = tallyBroods([{ candled: true }], '2026-05-10');
  expect([tally.inNest, ...formatRates(tally)]).toEqual([2, '–', '–', '–']);
});

test('chicks still in the nest count as hatched but do not lower the rearing rate', () => {
  const tally = tallyBroods([{ hatched: 2 }], '2026-05-25');
  expect([tally.inNest, ...formatRates(tally)]).toEqual([2, '100%', '100%', '–']);
});

test('an egg that broke after candling counts as fertile', () => {
  const tally = tallyBroods([{ candled: true, hatched: 1, lostEggs: ['brokenFertile'] }]);
  expect(formatRates(tally)).toEqual(['100%', '50%', '100%']);
});

test('a candled egg that never hatched counts as fertile', () => {
  expect(tallyBroods([{ candled: true, hatched: 1 }])).toMatchObject({ fertile: 2, hatched: 1, inNest: 0 });
});

test('an uncandled egg that never hatched enters no rate', () => {
  expect(tallyBroods([{ hatched: 1 }])).toMatchObject({ fertile: 1, clear: 0, inNest: 0 });
});

test.each([
  { departureReason: 'died', greyedAt: '2026-06-01', weaned: 0 },
  { departureReason: 'died', greyedAt: '2026-08-01', weaned: 1 },
  { departureReason: 'sold', greyedAt: '2026-08-01', weaned: 1 },
])(
  'a ringed chick that $departureReason on $greyedAt counts as $weaned weaned',
  ({ weaned, ...departure }) => {
    const brood = makeBrood(pair, '2026-05-01', { eggs: 1, hatched: 1 });
    const chick = makeBird('Y 1', { broodId: brood.id, greyed: true, ...departure });
    const tally = buildTally(loftOf([brood, chick]), [brood], [chick], AFTER_SEASON);
    expect(tally).toMatchObject({ weaned, diedInNest: 1 - weaned, offspring: 1 });
  },
);

describe('show results', () => {
  function tallyScores(scores) {
    const bird = makeBird('Y 1');
    const results = scores.map((score) =>
      make('showResult', { birdId: bird.id, showName: 'Club show', date: '2026-11-14', ...score }),
    );
    return buildTally(loftOf([bird, ...results]), [], [bird], AFTER_SEASON);
  }

  test('mean points leave out zeros, unjudged entries and other scales', () => {
    const tally = tallyScores([
      { grade: 'hv', points: 96 },
      { points: 93 },
      { grade: 'u', points: 0 },
      {},
      { grade: '1st', points: 10 },
    ]);
    expect(computeMetric(tally, 'meanPoints')).toBe(94.5);
  });

  test('v and hv are counted whether typed as a grade or as points', () => {
    expect(tallyScores([{ grade: 'V' }, { points: 96 }, { grade: 'sg', points: 95 }]).topGrades).toBe(2);
  });
});

describe('findWeakRates', () => {
  const clearClutch = { lostEggs: ['clear', 'clear'] };
  const goodLoft = tallyBroods([{ hatched: 2 }]);

  test('flags repeated losses that the rest of the loft does not have', () => {
    expect(findWeakRates(tallyBroods([clearClutch, clearClutch, { hatched: 2 }]), goodLoft)).toEqual([
      'fertility',
    ]);
  });

  test('does not flag a single lost clutch', () => {
    expect(findWeakRates(tallyBroods([clearClutch]), goodLoft)).toEqual([]);
  });

  test('does not flag a rate that is equally low in the whole loft', () => {
    const tally = tallyBroods([clearClutch, clearClutch, { hatched: 2 }]);
    expect(findWeakRates(tally, tally)).toEqual([]);
  });
});
