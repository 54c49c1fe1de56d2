import { range } from 'es-toolkit';

import { expect, test } from './fixtures';
import { makePairInBox } from '../support/breeding-loft';
import { make, makeBird } from '../support/test-loft';

test('acceptance check 2: a ring is normalised, counted and kept across a restart', async ({ phone }) => {
  await phone.start();
  await phone.press('Add bird');
  await phone.fill({ 'Ring number': 'de 0123-24-55', 'Ring year': '2024' });
  await phone.press('Save');
  await expect(phone.row('DE 0123-24-55')).toBeVisible();
  await phone.restart();
  await expect(phone.row('DE 0123-24-55')).toBeVisible();
  await expect(phone.text(/^1 in the flock/)).toBeVisible();
});

test('acceptance check 3: a duplicate ring shows an inline error and saves nothing', async ({ phone }) => {
  await phone.start({ records: [makeBird('DE 0123-24-55')] });
  await phone.press('Add bird');
  await phone.fill({ 'Ring number': 'de 0123-24-55', 'Ring year': '2024' });
  await phone.press('Save');
  await expect(phone.role('alert')).toHaveText('This ring is already recorded for 2024.');
  await expect(phone.input('Ring number')).toHaveValue('de 0123-24-55');
  expect((await phone.stored()).all('bird')).toHaveLength(1);
});

test('"Save and add next" proposes the next ring with the same new breed', async ({ phone }) => {
  await phone.start();
  await phone.press('Add bird');
  await phone.fill({ 'Ring number': 'AB 099' });
  await phone.picker('Breed').tap();
  await phone.fill({ 'Search, or type a new name': 'Village Tumbler' });
  await phone.press('Add “Village Tumbler”', 'Save and add next');
  await expect(phone.input('Ring number')).toHaveValue('AB 100');
  await expect(phone.picker('Breed')).toHaveText('Village Tumbler');
});

test('closing a changed form asks first and can keep the input', async ({ phone }) => {
  await phone.start();
  await phone.press('Add bird');
  await phone.fill({ 'Ring number': 'AB 1' });
  await phone.press('Close', 'Keep editing');
  await expect(phone.input('Ring number')).toHaveValue('AB 1');
});

test('a failed save is shown and the form keeps its input', async ({ phone, page }) => {
  await phone.start();
  await phone.press('Add bird');
  await phone.fill({ 'Ring number': 'AB 1' });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await phone.press('Save');
  await expect(phone.role('alert')).toContainText('Not saved');
  await expect(phone.input('Ring number')).toHaveValue('AB 1');
});

test('a parent added as ancestor only is listed under Ancestors, outside the flock', async ({ phone }) => {
  await phone.start();
  await phone.press('Add bird');
  await phone.fill({ 'Ring number': 'AB 1' });
  await phone.picker('Father').tap();
  await phone.press('Add as ancestor only');
  await phone.fill({ 'Ring year': '19', 'Ring number': 'OLD 7' });
  await phone.press('Save');
  await expect(phone.picker('Father')).toHaveText('OLD 7 (2019)');
  await phone.press('Save');
  await expect(phone.text(/^1 in the flock/)).toBeVisible();
  await phone.tab('More', 'Ancestors');
  await expect(phone.role('button', /OLD 7/)).toBeVisible();
});

test('deleting a bird offers greying instead', async ({ phone }) => {
  await phone.start({ records: makePairInBox('1').records });
  await phone.openBird('C 1');
  await phone.press('Edit', 'Delete', 'Grey out instead');
  await expect(phone.text('Left on 1 June 2026')).toBeVisible();
});

test('search and filter narrow the list together', async ({ phone }) => {
  await phone.start({ records: [...makePairInBox('155').records, ...makePairInBox('7').records] });
  await phone.fill({ 'Ring number': '55' });
  await phone.press('Sex');
  await phone.choose(/Hen/);
  await expect(phone.inFront(phone.page.getByTestId('ring'))).toHaveText(['H 155']);
});

test('a misspelt breed is merged into the built-in one', async ({ phone }) => {
  const breed = make('breed', { name: 'Show Hommer' });
  await phone.start({ records: [breed, makeBird('AB 1', { breedId: breed.id })] });
  await phone.tab('More', 'Own breeds and colours', /Show Hommer/);
  await phone.fill({ Name: 'show homer' });
  await phone.press('Save', 'Merge');
  await phone.tab('Birds');
  await expect(phone.row('AB 1')).toContainText('Show Homer');
});

test('scrolling reaches the last of 1,000 birds', async ({ phone, page }) => {
  await phone.start({ records: range(1, 1001).map((serial) => makeBird(`A ${serial}`)) });
  await phone.row('A 3').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(phone.row('A 1000')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
