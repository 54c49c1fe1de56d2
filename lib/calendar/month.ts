import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { chunk, range } from 'es-toolkit';

import { dateOf, monthOf, plusMonths, type Day } from '@/lib/time/day';

import type { DaySummary } from './entries';

/** Such as `2026-05`. */
export type Month = string;

const DAYS_PER_WEEK = 7;

const padNumber = (value: number) => String(value).padStart(2, '0');

export const getFirstDay = (month: Month): Day => `${month}-01`;

export const shiftMonth = (month: Month, offset: number): Month =>
  monthOf(plusMonths(getFirstDay(month), offset));

export const listMonths = (year: number): Month[] =>
  range(1, 13).map((number) => `${year}-${padNumber(number)}`);

export const listDays = (month: Month): Day[] =>
  range(1, getDaysInMonth(dateOf(getFirstDay(month))) + 1).map((number) => `${month}-${padNumber(number)}`);

/** Splits `cells`, one for each day of `month`, into weeks from Monday to Sunday, padded with `undefined`. */
export function splitIntoWeeks<Cell>(month: Month, cells: readonly Cell[]): (Cell | undefined)[][] {
  const leadingCount = getISODay(dateOf(getFirstDay(month))) - 1;
  const cellCount = Math.ceil((leadingCount + cells.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return chunk(
    range(cellCount).map((index) => cells[index - leadingCount]),
    DAYS_PER_WEEK,
  );
}

/** An `entry` row holds only its index within the day, so that entries are resolved for visible rows alone. */
export interface AgendaRow {
  type: 'heading' | 'entry' | 'emptyDay';
  date: Day;
  entryIndex: number;
}

/** The rows below the grid: the days with entries, starting at `selectedDay` if there is one. */
export function buildAgenda(days: readonly DaySummary[], selectedDay: Day | undefined): AgendaRow[] {
  if (days.every(({ entryCount }) => entryCount === 0)) return [];
  return days
    .filter(({ date, entryCount }) => date === selectedDay || (entryCount > 0 && date > (selectedDay ?? '')))
    .flatMap(({ date, entryCount }): AgendaRow[] => {
      const heading: AgendaRow = { type: 'heading', date, entryIndex: 0 };
      if (entryCount === 0) return [heading, { type: 'emptyDay', date, entryIndex: 0 }];
      return [
        heading,
        ...range(entryCount).map((entryIndex) => ({ type: 'entry' as const, date, entryIndex })),
      ];
    });
}
