import type { Bird, FieldsOf, Show } from '@/lib/records';

import { make } from './test-loft';

export const createFinanceEntry = (fields: Partial<FieldsOf<'financeEntry'>> = {}) =>
  make('financeEntry', {
    date: '2026-03-01',
    type: 'expense',
    category: 'feed',
    amountCents: 1000,
    currency: 'EUR',
    ...fields,
  });

/** Without `showId` in `fields`, the result is unlinked, as after an import. */
export const createResult = (bird: Bird, fields: Partial<FieldsOf<'showResult'>> = {}) =>
  make('showResult', { birdId: bird.id, showName: 'Club show', date: '2025-11-08', ...fields });

export const createLinkedResult = (bird: Bird, show: Show, fields: Partial<FieldsOf<'showResult'>> = {}) =>
  createResult(bird, { showId: show.id, showName: show.name, date: show.date, ...fields });
