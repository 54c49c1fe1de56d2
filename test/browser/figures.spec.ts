import { expect, test } from './fixtures';
import { makeBrood, makePairInBox } from '../support/breeding-loft';
import { make, makeBird } from '../support/test-loft';

const prolific = makePairInBox('1');
const infertile = makePairInBox('2');
const earlierPair = make('pair', { ...prolific.pair, season: 2025, active: false });
const winningBrood = makeBrood(infertile.pair, '2026-05-01', { hatched: 1, lostEggs: ['clear'] });
const winner = makeBird('Y 1', { ringYear: 2026, broodId: winningBrood.id, marked: true });
const twoSeasonLoft = {
  today: '2026-12-01',
  records: [
    ...prolific.records,
    ...infertile.records,
    earlierPair,
    makeBrood(earlierPair, '2025-04-01', { hatched: 1, lostEggs: ['deadInShell'] }),
    makeBrood(prolific.pair, '2026-03-01', { hatched: 2 }),
    makeBrood(prolific.pair, '2026-05-01', { hatched: 2 }),
    makeBrood(infertile.pair, '2026-03-01', { lostEggs: ['clear', 'clear'] }),
    winningBrood,
    winner,
    make('showResult', {
      birdId: winner.id,
      showName: 'Club show',
      date: '2026-11-14',
      grade: 'v',
      points: 97,
    }),
  ],
};

test('pairs are ranked by weaned young, with a warning for many clear eggs', async ({ phone }) => {
  await phone.start(twoSeasonLoft);
  await phone.tab('More', /^Season figures/);
  await expect(phone.role('button', /^1 C 1 × H 1/)).toContainText('4 weaned');
  await expect(phone.role('button', /^2 C 2 × H 2/)).toContainText('Many clear eggs');
});

test('ranking the hens by show grades leads to the dam of the winner', async ({ phone }) => {
  await phone.start(twoSeasonLoft);
  await phone.tab('More', /^Season figures/);
  await phone.choose('Hens');
  await phone.pick('Rank by', 'Grades v and hv');
  await phone.press(/^1 H 2/);
  await expect(phone.role('heading', 'H 2')).toBeVisible();
});

test('the chart across seasons shows the rates of each season', async ({ phone }) => {
  await phone.start(twoSeasonLoft);
  await phone.tab('More', /^Season figures/);
  await phone.choose('Across seasons');
  await expect(phone.role('img', /^2025: Fertility 100\s%, Hatch rate 50\s%/)).toBeVisible();
  await expect(phone.role('img', /^2026: Fertility 63\s%, Hatch rate 100\s%/)).toBeVisible();
});
