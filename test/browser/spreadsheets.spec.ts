import AxeBuilder from '@axe-core/playwright';
import { read } from '@e965/xlsx';

import { expect, test } from './fixtures';
import { createXlsx, getFixturePath } from '../support/spreadsheets';
import { makeBird } from '../support/test-loft';

const createCsv = (...lines) => ({ name: 'birds.csv', buffer: Buffer.from(lines.join('\n')) });

async function openPreview(phone, file) {
  await phone.tab('More', /^Settings/, /^Import a spreadsheet/);
  await phone.upload('Choose a file', file);
}

const getStoredBirds = async (phone) => (await phone.stored()).all('bird');

test('nothing is stored before the user confirms', async ({ phone }) => {
  await phone.start();
  await openPreview(phone, getFixturePath('loft-german-excel.csv'));
  await expect(phone.role('tab', 'New: 7')).toBeVisible();
  expect(await getStoredBirds(phone)).toEqual([]);

  await phone.press('Import 7 birds', 'Show birds');
  await expect(phone.text('7 in the flock')).toBeVisible();
});

test('an import from the empty Birds list is one undo step', async ({ phone }) => {
  await phone.start();
  await phone.press('Import a spreadsheet');
  await phone.upload('Choose a file', getFixturePath('loft-workbook.xlsx'));
  await phone.press('Import 7 birds', 'Show birds');
  await expect(phone.row('1E5')).toBeVisible();

  await phone.press('Undo');
  await expect(phone.text('No birds yet')).toBeVisible();
  expect((await phone.stored()).everything()).toEqual([]);
});

test('problems are listed by row and cause', async ({ phone, page }) => {
  await phone.start();
  await openPreview(phone, getFixturePath('problems.csv'));
  await expect(phone.text('2 rows will be left out.')).toBeVisible();
  await expect(page.getByTestId('import-problem').filter({ hasText: 'Row 4' })).toContainText(
    'already in row 2',
  );
});

test('an ambiguous date blocks the import until it is answered', async ({ phone }) => {
  await phone.start();
  await openPreview(phone, getFixturePath('unclear-dates.csv'));
  await expect(phone.text('Which day is 04/05/2024?')).toBeVisible();
  await expect(phone.role('button', 'Import 2 birds')).toBeHidden();

  await phone.choose('5 April 2024');
  await phone.press('Import 2 birds');
  await expect(phone.text('2 birds imported')).toBeVisible();
  const hatchDates = (await getStoredBirds(phone)).map(({ hatchDate }) => hatchDate);
  expect(hatchDates.sort()).toEqual(['2024-04-05', '2024-06-07']);
});

test('unknown columns can be assigned, and a missing year chosen', async ({ phone }) => {
  await phone.start();
  await openPreview(phone, createCsv('Code;Typ;Preis', 'AB 1;0;20'));
  await expect(phone.text('No column with ring numbers')).toBeVisible();

  await phone.press(/^Columns/);
  await phone.pick('Code', 'Ring number');
  await phone.pick('Typ', 'Sex');
  await phone.pick('Preis', 'Do not import');
  await phone.press('Done');
  await phone.choose('1 is a cock, 0 a hen');
  await phone.pick('Ring year for rows without one', '2023');
  await phone.press('Import 1 bird');
  await expect(phone.text('1 bird imported')).toBeVisible();
  expect(await getStoredBirds(phone)).toMatchObject([
    { ringNumber: 'AB 1', ringYear: 2023, sex: 'hen', notes: '' },
  ]);
});

test('a sheet can be switched off', async ({ phone }) => {
  const header = ['Ring', 'Year'];
  const buffer = createXlsx({ Own: [header, ['A 1', 2024]], Borrowed: [header, ['B 1', 2024]] });
  await phone.start();
  await openPreview(phone, { name: 'birds.xlsx', buffer });
  await expect(phone.role('tab', 'New: 2')).toBeVisible();

  await phone.press(/^Sheets and columns/);
  await phone.role('switch', 'Sheet “Borrowed”').tap();
  await phone.press('Done');
  await expect(phone.role('tab', 'New: 1')).toBeVisible();
});

test('after a refused file, another can be chosen', async ({ phone }) => {
  await phone.start();
  await openPreview(phone, createCsv('%PDF-1.7'));
  await expect(phone.text('This file is not a spreadsheet')).toBeVisible();
  await phone.upload('Choose a file', getFixturePath('pigeon-planner-v4-windows.csv'));
  await expect(phone.role('tab', 'New: 8')).toBeVisible();
});

test('the exported workbook adds nothing when it is imported', async ({ phone }) => {
  await phone.start({ records: [makeBird('0047', { notes: '=1+1' })] });
  await phone.tab('More', /^Settings/);
  const workbook = await phone.download(/^Export to Excel/);
  await phone.press(/^Import a spreadsheet/);
  await phone.upload('Choose a file', workbook);
  await expect(phone.text('Stays as it is.')).toBeVisible();
  await expect(phone.role('button', 'Nothing to import')).toBeDisabled();
});

test('importing needs Full Access', async ({ phone }) => {
  await phone.start({ access: 'expired' });
  await phone.tab('More', /^Settings/, /^Import a spreadsheet/);
  await expect(phone.role('dialog', /Full Access/)).toBeVisible();
});

test('exporting is free, and follows the language', async ({ phone }) => {
  await phone.start({ access: 'expired', records: [makeBird('A 1')], settings: { language: 'de' } });
  await phone.tab('Mehr', /^Einstellungen/);
  const { name, buffer } = await phone.download(/^Nach Excel exportieren/);
  expect(name).toBe('Pedigeon-2026-06-01.xlsx');
  expect(read(buffer).Sheets.Tauben.A2.v).toBe('A 1');
});

test('the preview has no serious accessibility violation', async ({ phone, page }) => {
  await phone.start();
  await openPreview(phone, createCsv('Ring;Year;Hatched', 'A 1;2024;04/05/2024', ';2024;'));
  await phone.choose('4 May 2024');
  await expect(phone.role('button', 'Import 1 bird')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
});
