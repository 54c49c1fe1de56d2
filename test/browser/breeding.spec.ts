import { expect, test } from './fixtures';
import { makeBrood, makePairInBox } from '../support/breeding-loft';
import { make, makeBird } from '../support/test-loft';

const { cock, hen, pair, records } = makePairInBox('1');

test('acceptance check 7: a brood of 1 May is due on 19 May, and its youngster gets the pair as parents', async ({
  phone,
}) => {
  await phone.start({ records });
  await phone.tab('Broods', 'Add brood');
  await phone.fill({ 'Lay date': '2026-05-01' });
  await expect(phone.text('Tuesday, 19 May')).toBeVisible();
  await phone.press('Save', /Brood 1/, 'Add young');
  await phone.fill({ 'Ring number': 'Y 1' });
  await phone.press('Save', 'Raise to 1');
  await expect(phone.text('1 hatched, 1 ringed')).toBeVisible();
  await phone.restart();
  await expect(phone.row('Y 1')).toBeVisible();
  expect((await phone.stored()).all('bird')).toContainEqual(
    expect.objectContaining({
      ringNumber: 'Y 1',
      fatherId: cock.id,
      motherId: hen.id,
      hatchDate: '2026-05-19',
    }),
  );
});

test('an edited expected hatch stops following the lay date', async ({ phone }) => {
  await phone.start({ records });
  await phone.tab('Broods', 'Add brood');
  await phone.fill({ 'Expected hatch': '2026-05-21', 'Lay date': '2026-05-01' });
  await expect(phone.input('Expected hatch')).toHaveValue('2026-05-21');
});

test('a pair with a new nest box shows under Nest boxes', async ({ phone }) => {
  await phone.start({ records: [cock, hen] });
  await phone.tab('Pairs', 'Add pair');
  await phone.pick('Cock', 'C 1');
  await phone.pick('Hen', 'H 1');
  await phone.picker('Nest box').tap();
  await phone.fill({ 'Search, or type a new name': '12' });
  await phone.press('Add “12”', 'Save', 'Nest boxes');
  await expect(phone.role('button', /Box 12/)).toContainText('C 1 × H 1');
});

test('the pair picker offers only adult hens of the flock', async ({ phone }) => {
  const excluded = [{ greyed: true }, { greyed: true, ancestorOnly: true }, { hatchDate: '2026-04-01' }].map(
    (fields, index) => makeBird(`X ${index}`, { sex: 'hen', ...fields }),
  );
  await phone.start({ records: [cock, hen, ...excluded] });
  await phone.tab('Pairs', 'Add pair');
  await phone.picker('Hen').tap();
  await expect(phone.role('dialog', 'Hen').getByTestId('ring')).toHaveText(['H 1']);
});

test('Today rings a nest from the ring stock in two taps', async ({ phone }) => {
  await phone.start({ records: [...records, makeBrood(pair, '2026-05-07', { hatched: 2 })] });
  await phone.tab('Broods', 'Ring stock', 'Add rings');
  await phone.fill({ 'First ring': 'kl 099', 'Last number': '120' });
  await phone.press('Save', 'Back');
  await phone.press('Ring: Box 1', 'Save');
  await expect(phone.toast).toContainText('Ringed: KL 099, KL 100');
});

test('"Add young" offers the next free ring', async ({ phone }) => {
  const stock = make('ringStock', { year: 2026, firstRing: 'KL 1', lastNumber: 9 });
  const brood = makeBrood(pair, '2026-05-10', { hatched: 2 });
  await phone.start({ records: [...records, stock, brood, makeBird('KL 1', { ringYear: 2026 })] });
  await phone.tab('Broods', /Brood 1/, 'Add young');
  await expect(phone.input('Ring number')).toHaveValue('KL 2');
});

test('Today records a candling in two taps', async ({ phone }) => {
  await phone.start({ records: [...records, makeBrood(pair, '2026-05-25')] });
  await phone.tab('Broods', 'Candle: Box 1', '1 egg clear');
  await expect(phone.text(/Nothing is due today/)).toBeVisible();
  expect((await phone.stored()).all('brood')).toMatchObject([{ candled: true, lostEggs: ['clear'] }]);
});

test('the task of a brood follows it to the foster box', async ({ phone }) => {
  await phone.start({ records: [...records, ...makePairInBox('8').records, makeBrood(pair, '2026-05-25')] });
  await phone.tab('Broods', /Brood 1/, 'Move to a foster pair');
  await phone.choose(/Box 8/);
  await phone.press('Back');
  await expect(phone.role('button', 'Candle: Box 8')).toBeVisible();
});

test('a brood whose pair is missing is still listed', async ({ phone }) => {
  await phone.start({ records: [makeBrood(pair, '2026-03-01')] });
  await phone.tab('Broods');
  await expect(phone.page.getByTestId('brood-card')).toContainText('Pair unknown (deleted)');
});
