import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { createFinanceEntry } from '../support/entry-records';

const SEASON_ENTRIES = [
  createFinanceEntry({ amountCents: 3000 }),
  createFinanceEntry({ type: 'income', category: 'prizeMoney', amountCents: 800 }),
  createFinanceEntry({ category: 'travel', amountCents: 5500, currency: 'CHF' }),
];

test('an expense typed with a decimal comma counts in the balance of its season', async ({ phone }) => {
  await phone.start({ records: SEASON_ENTRIES });
  await phone.tab('More', 'Finances', 'Add entry');
  await phone.pick('Category', 'Rings');
  await phone.fill({ Amount: '12,50', Date: '2025-12-31' });
  await phone.press('Save');
  await expect(phone.text('Season 2025')).toBeVisible();
  await expect(phone.page.getByTestId('balance')).toHaveText('-€12.50');
});

test('an amount of 0 is refused beside its field', async ({ phone }) => {
  await phone.start();
  await phone.tab('More', 'Finances', 'Add entry');
  await phone.pick('Category', 'Feed');
  await phone.fill({ Amount: '0' });
  await phone.press('Save');
  await expect(phone.text('The amount must be more than 0.')).toBeVisible();
  expect((await phone.stored()).all('financeEntry')).toEqual([]);
});

test('each currency has its own balance', async ({ phone }) => {
  await phone.start({ records: SEASON_ENTRIES });
  await phone.tab('More', 'Finances');
  await expect(phone.page.getByTestId('balance')).toHaveText('-€22.00');
  await phone.choose('CHF');
  await expect(phone.page.getByTestId('balance')).toHaveText('-CHF 55.00');
});

test('the month chart is accessible to a screen reader', async ({ phone, page }) => {
  await phone.start({ records: SEASON_ENTRIES });
  await phone.tab('More', 'Finances');
  await expect(phone.role('img', 'March 2026: Income €8.00, Expenses €30.00')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).include('[role="group"]').analyze();
  expect(violations).toEqual([]);
});
