import { range } from 'es-toolkit';

import { expect, test } from './fixtures';
import { makePairInBox } from '../support/breeding-loft';
import { makeBird } from '../support/test-loft';
import { hold, swipe, tap } from '../support/touch';

const makeYoungster = (fields = {}) =>
  makeBird('Y 1', { ringYear: 2026, hatchDate: '2026-04-13', breedId: 'show-homer', ...fields });

test('acceptance check 4: a tap on the ring marks a bird for Top birds', async ({ phone }) => {
  await phone.start({ records: [makeYoungster({ sex: 'cock' })] });
  await tap(phone.row('Y 1').getByTestId('ring'));
  await expect(phone.row('Y 1').getByTestId('bird-marked')).toHaveCSS(
    'background-color',
    'rgb(255, 241, 230)',
  );
  await phone.restart();
  await phone.tab('More', 'Top birds');
  await expect(phone.role('heading')).toHaveText(['Top birds', 'Show Homer', 'Youngsters', 'Cocks']);
  await expect(phone.role('button', /Y 1/)).toBeVisible();
});

test('acceptance check 5: a double tap greys a bird, which stays in its pair’s total', async ({ phone }) => {
  const { cock, hen, box, pair } = makePairInBox('1');
  const child = makeBird('Y 1', { fatherId: cock.id, motherId: hen.id });
  await phone.start({ records: [cock, hen, box, { ...pair, season: 2024 }, child] });
  await tap(phone.row('Y 1'), 2);
  await expect(phone.row('Y 1').getByTestId('bird-greyed')).toBeVisible();
  await phone.restart();
  await expect(phone.text(/^2 in the flock/)).toBeVisible();
  await phone.tab('Pairs', /Box 1/);
  await expect(phone.page.getByTestId('offspring-2024')).toHaveText('1');
});

test('acceptance check 6: a right swipe sets cock and a long press clears it', async ({ phone }) => {
  await phone.start({ records: [makeYoungster()] });
  const cockSymbol = phone.row('Y 1').getByRole('img', { name: 'Cock' });
  await swipe(phone.row('Y 1'), 120);
  await expect(cockSymbol).toBeVisible();
  await phone.restart();
  await expect(cockSymbol).toBeVisible();
  await hold(phone.row('Y 1'));
  await expect(cockSymbol).toBeHidden();
});

test('a left swipe sets hen on a youngster and does nothing on an adult', async ({ phone }) => {
  await phone.start({ records: [makeBird('A 1'), makeYoungster()] });
  await swipe(phone.row('A 1'), -120);
  await swipe(phone.row('Y 1'), -120);
  await expect(phone.toast).toContainText('Y 1 is a hen');
  expect((await phone.stored()).all('bird').map(({ sex }) => sex)).toEqual(['unknown', 'hen']);
});

test('a double tap on the ring greys and leaves the mark unchanged', async ({ phone }) => {
  await phone.start({ records: [makeBird('A 1')] });
  await tap(phone.row('A 1').getByTestId('ring'), 2);
  await expect(phone.toast).toContainText('A 1 has left the flock');
  expect((await phone.stored()).all('bird')).toMatchObject([{ greyed: true, marked: false }]);
});

test('Undo in the toast reverts a gesture', async ({ phone }) => {
  await phone.start({ records: [makeBird('A 1')] });
  await tap(phone.row('A 1').getByTestId('ring'));
  await phone.press('Undo');
  await expect(phone.row('A 1').getByTestId('bird-plain')).toBeVisible();
});

test('greying a paired bird shows a warning', async ({ phone }) => {
  await phone.start({ records: makePairInBox('1').records });
  await tap(phone.row('H 1'), 2);
  await expect(phone.toast).toContainText('The pair stays active');
});

test('with greyed birds hidden, four fast taps change only the first row', async ({ phone }) => {
  const [first, second] = [makeBird('A 1'), makeBird('A 2')];
  await phone.start({ records: [first, second], settings: { showGreyed: false } });
  await tap(phone.row('A 1'), 4);
  await expect(phone.toast).toContainText('A 1');
  await expect(phone.row('A 1')).toBeVisible();
  expect((await phone.stored()).get('bird', second.id)).toEqual(second);
});

test('a vertical swipe scrolls the list', async ({ phone }) => {
  await phone.start({
    records: range(1, 40).map((serial) => makeBird(`A ${serial}`, { youngOverride: true })),
  });
  await swipe(phone.row('A 7'), 0, -400);
  await expect(phone.row('A 12')).toBeInViewport();
});

test('the buttons on Bird detail do what the gestures do', async ({ phone }) => {
  await phone.start({ records: [makeYoungster()] });
  await phone.openBird('Y 1');
  await phone.choose('Hen');
  await phone.press('Mark', 'Left the flock');
  await expect(phone.toast).toContainText('has left the flock');
  expect((await phone.stored()).all('bird')).toMatchObject([{ sex: 'hen', marked: true, greyed: true }]);
});
