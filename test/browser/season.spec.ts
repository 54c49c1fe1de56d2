import { expect, test } from './fixtures';
import type { Phone } from '../support/phone';
import { tap } from '../support/touch';

const FLOCK_CSV = [
  'Ringnummer;Jahrgang;Geschlecht;Rasse',
  'AB 1;2024;1,0;Show Homer',
  'AB 2;2024;0,1;Show Homer',
  'FP 3;2023;1,0;Lahore',
  'FP 4;2023;0,1;Lahore',
].join('\r\n');

async function openBroodsOn(phone: Phone, day: string) {
  await phone.setDay(day);
  await phone.restart();
  await phone.tab('Broods');
}

async function saveForm(phone: Phone) {
  await phone.press('Save');
  await expect(phone.role('dialog')).toHaveCount(0);
}

async function addPair(phone: Phone, cockRing: string, henRing: string, boxCode: string) {
  await phone.press('Add pair');
  await phone.pick('Cock', cockRing);
  await phone.pick('Hen', henRing);
  await phone.picker('Nest box').tap();
  await phone.role('searchbox').fill(boxCode);
  await phone.press(`Add “${boxCode}”`);
  await saveForm(phone);
}

test('a whole season, from the import to the figures', async ({ phone }) => {
  test.slow();
  const tasks = phone.inFront(phone.page.getByTestId('task'));

  await test.step('15 February: import the flock', async () => {
    await phone.start({ today: '2026-02-15' });
    await phone.tab('More', /^Settings/, /^Import a spreadsheet/);
    await phone.upload('Choose a file', { name: 'Bestand.csv', buffer: Buffer.from(FLOCK_CSV) });
    await phone.press('Import 4 birds');
    await expect.poll(async () => (await phone.stored()).all('bird')).toHaveLength(4);
  });

  await test.step('pair the breeders and the fosters, and enter the rings', async () => {
    await phone.tab('Pairs');
    await addPair(phone, 'AB 1', 'AB 2', '1');
    await addPair(phone, 'FP 3', 'FP 4', '2');
    await phone.tab('Broods', 'Ring stock', 'Add rings');
    await phone.fill({ 'First ring': 'KL 101', 'Last number': '120' });
    await saveForm(phone);
  });

  await test.step('1 March: both pairs lay', async () => {
    await openBroodsOn(phone, '2026-03-01');
    await phone.press('Add brood');
    await phone.pick('Pair', 'Box 1');
    await phone.press('Eggs: one more');
    await saveForm(phone);
    await phone.press('Add brood');
    await phone.pick('Pair', 'Box 2');
    await saveForm(phone);
    await expect(phone.text('Nothing is due today. Next: Sunday, 8 March.')).toBeVisible();
  });

  await test.step('8 March: candle both nests', async () => {
    await openBroodsOn(phone, '2026-03-08');
    await expect(tasks).toContainText(['Candle 3 eggs', 'Candle 2 eggs']);
    await phone.press('Candle: Box 1', 'All fertile', 'Candle: Box 2', '2 eggs clear');
    await expect(phone.text('Nothing is due today. Next: Thursday, 19 March.')).toBeVisible();
  });

  await test.step('move the fertile eggs to the fosters', async () => {
    await phone.press(/^Box 1 · Brood 1/, 'Move to a foster pair');
    await phone.choose(/Box 2/);
    await phone.tab('Calendar');
    await expect(phone.page.getByTestId('entry-2026-03-19')).toHaveText([
      /Expected hatch: Box 2.*AB 1 × AB 2/,
    ]);
  });

  await test.step('20 March: two chicks hatch a day late', async () => {
    await openBroodsOn(phone, '2026-03-20');
    await expect(tasks).toContainText(['1 day overdue']);
    await phone.press('Record: Box 2', '2 chicks hatched');
    await expect(phone.toast).toContainText('2 chicks hatched');
  });

  await test.step('27 March: record the third egg as dead, and ring the chicks', async () => {
    await openBroodsOn(phone, '2026-03-27');
    await phone.press('Record: Box 2', '1 dead in the shell');
    await expect(tasks).toHaveText([/Ring 2 chicks.*7 days old/]);
    await phone.press('Ring: Box 2', 'Save');
    await expect(phone.toast).toContainText('Ringed: KL 101, KL 102');
  });

  await test.step('14 April: wean', async () => {
    await openBroodsOn(phone, '2026-04-14');
    await phone.press('Wean: Box 2');
    await expect(phone.toast).toContainText('2 weaned');
  });

  await test.step('1 September: mark one youngster and sell the other', async () => {
    await phone.setDay('2026-09-01');
    await phone.restart();
    await tap(phone.row('KL 101').getByTestId('ring'));
    await expect(phone.toast).toContainText('KL 101 marked');
    await tap(phone.row('KL 102'), 2);
    await phone.press('Add reason');
    await phone.choose('Sold');
    await phone.fill({ Price: '25' });
    await saveForm(phone);
    await phone.tab('More', 'Finances');
    await expect(phone.role('button', /^Bird sales \+€25.00.*KL 102/)).toBeVisible();
  });

  await test.step('the figures credit both young to their true parents', async () => {
    await phone.press('Back', 'Season figures');
    const summary = phone.page.getByTestId('figures-summary');
    await expect(summary.getByTestId('fertility')).toHaveText(/60\s%3 of 5/);
    await expect(summary.getByTestId('hatchRate')).toHaveText(/67\s%2 of 3/);
    await expect(summary.getByTestId('rearingRate')).toHaveText(/100\s%2 of 2/);
    await expect(phone.role('button', /^1 AB 1 × AB 2/)).toContainText('2 ringed · 2 weaned · 1 marked');
    await expect(phone.role('button', /^2 FP 3 × FP 4/)).toContainText('No offspring');
  });

  await test.step('Pair detail shows the figures of that pair alone', async () => {
    await phone.press(/^1 AB 1 × AB 2/);
    await expect(phone.inFront(phone.page.getByTestId('fertility'))).toHaveText([/100\s%3 of 3/]);
  });
});
