import type { Day } from '@/lib/time/day';
import { inSlices } from '@/lib/time/slices';

import { getCell, type DataRow } from './data-rows';
import type { Field } from './headings';
import type { RowLocation } from './problem';
import { classifyDateOrder, parseDate, type DateOrder } from './values/date';
import { analyzeSexColumn, type SexCoding, type SexColumn } from './values/sex';

/** The user's decisions where a file is ambiguous. */
export interface Answers {
  dateOrder?: DateOrder;
  sexCoding?: SexCoding;
  /** For rows that show their ring year nowhere. */
  defaultYear?: number;
}

export interface DateOrderQuestion extends RowLocation {
  value: string;
  readings: Record<DateOrder, Day>;
}

export interface SexCodingQuestion {
  codes: string[];
}

const DATE_FIELDS: readonly Field[] = ['hatchDate', 'departure', 'arrivedOn'];

/** One date such as 31/01/2024 decides the order for the file, unless another date contradicts it. */
export async function resolveDateOrder(
  rows: readonly DataRow[],
  answer: DateOrder | undefined,
  currentYear: number,
): Promise<{ order?: DateOrder; question?: DateOrderQuestion }> {
  const provenOrders = new Set<DateOrder>();
  let question: DateOrderQuestion | undefined;
  const visitRow = ({ columns, cells, location }: DataRow) => {
    for (const { index, field } of columns) {
      const cell = DATE_FIELDS.includes(field) ? cells[index] : undefined;
      const order = cell?.text && classifyDateOrder(cell);
      if (!order) continue;
      const dayFirst = parseDate(cell, { currentYear, order: 'dayFirst' });
      const monthFirst = parseDate(cell, { currentYear, order: 'monthFirst' });
      if (!dayFirst || !monthFirst) continue;
      if (order === 'ambiguous')
        question ??= { ...location, value: cell.text, readings: { dayFirst, monthFirst } };
      else provenOrders.add(order);
    }
  };
  await inSlices(rows, visitRow);
  return provenOrders.size === 1 ? { order: [...provenOrders][0] } : { order: answer, question };
}

export function resolveSexCoding(
  rows: readonly DataRow[],
  answer: SexCoding | undefined,
): { sexColumn: SexColumn; question?: SexCodingQuestion } {
  const hasKnownCoding = rows.every(({ dialect }) => dialect === 'pigeonPlanner' || dialect === 'zooEasy');
  const cells = rows.map((row) => getCell(row, 'sex'));
  const sexColumn = analyzeSexColumn(cells, hasKnownCoding ? 'cock0Hen1' : answer);
  const codes = sexColumn.ambiguousCodes;
  return { sexColumn, question: codes.length && !hasKnownCoding ? { codes } : undefined };
}
