import type { FinanceEntry, FinanceType } from '@/lib/records';
import { monthOf } from '@/lib/time/day';

import { normaliseCategory } from './categories';

/** An undefined field matches every entry. */
export interface FinanceFilter {
  currency?: string;
  type?: FinanceType;
  category?: string;
  /** Such as `2026-05`. */
  month?: string;
}

export const filterEntries = (
  entries: readonly FinanceEntry[],
  { currency, type, category, month }: FinanceFilter,
) =>
  entries.filter(
    (entry) =>
      (!currency || entry.currency === currency) &&
      (!type || entry.type === type) &&
      (!category || normaliseCategory(entry.category) === category) &&
      (!month || monthOf(entry.date) === month),
  );
