import { groupBy, range, sumBy } from 'es-toolkit';

import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import type { FinanceEntry, FinanceType } from '@/lib/records';
import { compareText } from '@/lib/text/compare';
import { monthOf, yearOf } from '@/lib/time/day';

import { normaliseCategory } from './categories';

type Totals = Record<FinanceType | 'balance', number>;

/** All amounts are cents of `currency`. */
export interface SeasonSummary extends Totals {
  currency: string;
  /** January to December. `month` has the form `2026-05`. */
  months: (Totals & { month: string })[];
  /** Largest first. */
  categories: Record<FinanceType, { category: string; cents: number }[]>;
}

const findEntriesBySeason = lookup('financeEntry', (entry) => [yearOf(entry.date)]);

/** The calendar years that have entries, latest first. */
export const listFinanceSeasons = (loft: Loft): number[] =>
  findEntriesBySeason.keys(loft).sort((a, b) => b - a);

/** Latest first. */
export const listFinanceEntries = (loft: Loft, season: number | undefined): FinanceEntry[] =>
  [...findEntriesBySeason(loft, season)].sort(
    (a, b) => compareText(b.date, a.date) || compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id),
  );

const sumCents = (entries: readonly FinanceEntry[]) => sumBy(entries, (entry) => entry.amountCents);

const filterByType = (entries: readonly FinanceEntry[], type: FinanceType) =>
  entries.filter((entry) => entry.type === type);

function computeTotals(entries: readonly FinanceEntry[]): Totals {
  const income = sumCents(filterByType(entries, 'income'));
  const expense = sumCents(filterByType(entries, 'expense'));
  return { income, expense, balance: income - expense };
}

function sumByCategory(entries: readonly FinanceEntry[]) {
  const centsByCategory = new Map<string, number>();
  for (const entry of entries) {
    const category = normaliseCategory(entry.category);
    centsByCategory.set(category, (centsByCategory.get(category) ?? 0) + entry.amountCents);
  }
  return [...centsByCategory]
    .map(([category, cents]) => ({ category, cents }))
    .sort((a, b) => b.cents - a.cents || compareText(a.category, b.category));
}

function sumByMonth(entries: readonly FinanceEntry[], season: number) {
  const entriesByMonth = groupBy(entries, (entry) => monthOf(entry.date));
  return range(1, 13).map((monthNumber) => {
    const month = `${String(season).padStart(4, '0')}-${String(monthNumber).padStart(2, '0')}`;
    return { month, ...computeTotals(entriesByMonth[month] ?? []) };
  });
}

/** One summary per currency, since currencies are never added together. The most used currency is first. */
export function summariseSeason(loft: Loft, season: number): SeasonSummary[] {
  return Object.entries(groupBy(findEntriesBySeason(loft, season), (entry) => entry.currency))
    .sort(([currencyA, a], [currencyB, b]) => b.length - a.length || compareText(currencyA, currencyB))
    .map(([currency, entries]) => ({
      currency,
      ...computeTotals(entries),
      months: sumByMonth(entries, season),
      categories: {
        income: sumByCategory(filterByType(entries, 'income')),
        expense: sumByCategory(filterByType(entries, 'expense')),
      },
    }));
}

/** The most used currency of the latest season, so that one entry abroad does not change the default. */
export function findUsualCurrency(loft: Loft): string | undefined {
  const [latestSeason] = listFinanceSeasons(loft);
  return latestSeason === undefined ? undefined : summariseSeason(loft, latestSeason)[0]?.currency;
}
