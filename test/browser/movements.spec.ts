import { expect, test } from './fixtures';
import { createFinanceEntry } from '../support/entry-records';
import { make, makeBird } from '../support/test-loft';
import { tap } from '../support/touch';

const contact = make('contact', { name: 'Mill Loft', address: '2 Example Road' });
const sale = createFinanceEntry({ type: 'income', category: 'birdSales', amountCents: 2500 });
const soldBird = makeBird('AB 1', {
  greyed: true,
  greyedAt: sale.date,
  departureReason: 'sold',
  buyerId: contact.id,
  saleEntryId: sale.id,
});

test('a sale recorded from the toast after greying books the income', async ({ phone }) => {
  await phone.start({ records: [makeBird('AB 1')] });
  await tap(phone.row('AB 1'), 2);
  await phone.press('Add reason');
  await phone.choose('Sold');
  await phone.picker('Buyer').tap();
  await phone.role('searchbox').fill('Oak Loft');
  await phone.press('Add “Oak Loft”');
  await phone.fill({ Price: '25,50' });
  await phone.press('Save');
  await phone.tab('More', 'Finances');
  await expect(phone.role('button', 'Bird sales +€25.50 1 Jun · AB 1 (2024) · Oak Loft')).toBeVisible();
});

test('an amount edited under Finances is the price on Bird detail', async ({ phone }) => {
  await phone.start({ records: [contact, sale, soldBird] });
  await phone.tab('More', 'Finances', /^Bird sales/);
  await phone.fill({ Amount: '30' });
  await phone.press('Save');
  await phone.tab('Birds');
  await phone.openBird('AB 1');
  await expect(phone.role('button', 'Sold To Mill Loft · €30.00')).toBeVisible();
});

test('an arrival from a recorded contact books the expense', async ({ phone }) => {
  await phone.start({ records: [contact, makeBird('AB 2')] });
  await phone.openBird('AB 2');
  await phone.tab('Details', 'Came from another loft');
  await phone.pick('Seller', 'Mill Loft');
  await phone.fill({ Price: '40' });
  await phone.press('Save');
  await expect(phone.text('From Mill Loft · €40.00')).toBeVisible();
  expect((await phone.stored()).all('financeEntry')).toMatchObject([{ type: 'expense', amountCents: 4000 }]);
});

test('a contact lists its birds without Full Access', async ({ phone }) => {
  await phone.start({ records: [contact, sale, soldBird], access: 'expired' });
  await phone.tab('More', 'Buyers and sellers', /^Mill Loft/);
  await expect(phone.role('dialog', 'Mill Loft')).toContainText(/Sold · 1 Mar 2026 · €25.00\s*AB 1/);
});
