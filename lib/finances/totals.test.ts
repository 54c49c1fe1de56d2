/** @jest-environment ./test/support/time-zone-environment.js */
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { loftOf } from '@/lib/loft/tables';
import { plusDays } from '@/lib/time/day';
import { createFinanceEntry } from '@/test/support/entry-records';

import { listCategories } from './categories';
import { filterEntries } from './filter';
import { findUsualCurrency, listFinanceSeasons, summariseSeason } from './totals';

const createLoft = (...entries) => loftOf(entries.map((fields) => createFinanceEntry(fields)));

test('the balance is the income minus the expenses of one calendar year', () => {
  const loft = createLoft(
    { amountCents: 3000 },
    { type: 'income', amountCents: 1250, date: '2026-12-31' },
    { amountCents: 999, date: '2025-12-31' },
  );
  expect(summariseSeason(loft, 2026)).toMatchObject([{ income: 1250, expense: 3000, balance: -1750 }]);
});

test('currencies are never added together', () => {
  const loft = createLoft({ currency: 'CHF', amountCents: 700 }, { amountCents: 100 }, { amountCents: 200 });
  expect(summariseSeason(loft, 2026)).toMatchObject([
    { currency: 'EUR', expense: 300 },
    { currency: 'CHF', expense: 700 },
  ]);
});

test.each(['Europe/Berlin', 'America/Los_Angeles'])(
  '1 January counts for January of its year in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    const loft = createLoft({ date: '2026-01-01' });
    expect(listFinanceSeasons(loft)).toEqual([2026]);
    expect(summariseSeason(loft, 2026)[0].months[0]).toMatchObject({ month: '2026-01', expense: 1000 });
  },
);

test('the months and the categories each add up to the season total', () => {
  const entryArbitrary = fc.record({
    date: fc.integer({ min: 0, max: 364 }).map((offset) => plusDays('2026-01-01', offset)),
    category: fc.constantFrom('feed', 'Futter', 'Straw', '__proto__', 'constructor'),
    amountCents: fc.integer({ min: 1, max: 1_000_000 }),
  });
  fc.assert(
    fc.property(fc.array(entryArbitrary, { minLength: 1 }), (entries) => {
      const expectedCents = sumBy(entries, (entry) => entry.amountCents);
      const [{ months, categories }] = summariseSeason(createLoft(...entries), 2026);
      expect(sumBy(months, (month) => month.expense)).toBe(expectedCents);
      expect(sumBy(categories.expense, (category) => category.cents)).toBe(expectedCents);
    }),
    { seed: 1 },
  );
});

test('a category imported by its label counts with the built-in one', () => {
  const loft = createLoft({ category: 'feed' }, { category: 'FUTTER' }, { category: 'Feed' });
  expect(summariseSeason(loft, 2026)[0].categories.expense).toEqual([{ category: 'feed', cents: 3000 }]);
});

test('a user-defined category is offered again for its type only', () => {
  const loft = createLoft({ category: 'Straw' });
  expect(listCategories(loft, 'expense')).toContain('Straw');
  expect(listCategories(loft, 'income')).not.toContain('Straw');
});

test('one entry in another currency does not change the usual currency', () => {
  expect(
    findUsualCurrency(createLoft({ currency: 'GBP' }, { currency: 'GBP' }, { date: '2026-05-01' })),
  ).toBe('GBP');
});

test.each([
  [{ currency: 'CHF' }, { currency: 'CHF' }],
  [{ type: 'income' }, { type: 'income' }],
  [{ category: 'rings' }, { category: 'Ringe' }],
  [{ month: '2026-04' }, { date: '2026-04-30' }],
])('the filter %j keeps only the entry with %j', (filter, fields) => {
  const expected = createFinanceEntry(fields);
  expect(filterEntries([createFinanceEntry(), expected], filter)).toEqual([expected]);
});
