import { day as daySchema } from '@/lib/records/fields';
import { fullYear } from '@/lib/text/typed';
import type { Day } from '@/lib/time/day';

import { indexKeywords, splitWords } from '../keywords';
import { convertSerialToDay } from '../serial-date';
import type { Cell } from '../sheet';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateContext {
  currentYear: number;
  /** Decides dates such as 04/05/2024, which are otherwise not read. */
  order?: DateOrder;
  /** Completes `19.5.`, and identifies the year in `24-05-19`. */
  ringYear?: number;
}

type DateParts = [year: string | undefined, month: string | undefined, day: string | undefined];

const MONTHS_BY_KEYWORD = indexKeywords<string>({
  1: 'Jan, January, Januar, Jänner, Jän',
  2: 'Feb, Febr, February, Februar',
  3: 'Mar, March, März, Mär, Mrz',
  4: 'Apr, April',
  5: 'May, Mai',
  6: 'Jun, June, Juni',
  7: 'Jul, July, Juli',
  8: 'Aug, August',
  9: 'Sep, Sept, September',
  10: 'Oct, October, Okt, Oktober',
  11: 'Nov, November',
  12: 'Dec, December, Dez, Dezember',
});

const WEEKDAY_PREFIX =
  /^((mo|di|mi|do|fr|sa|so|mon|tue|wed|thu|fri|sat|sun)\.?|[a-z]+(day|tag)|mittwoch),? +/i;
const TIME_SUFFIX = /(T|,? +)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([AP]M|Uhr|Z|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
/** Numeric keypads give commas for dots. */
const DOTTED = /^(\d{1,2})[.,] ?(\d{1,2})[.,] ?(\d{4}|\d\d)?$/;
const EITHER_ORDER = /^(\d{1,2})[-/ ](\d{1,2})[-/ ](\d{4}|\d\d)$/;
/** Serials of the years 1954 to 2064, which a date cell shows after losing its format. */
const SERIAL = /^([2-5]\d{4})([.,]\d+)?$/;

const trimDateText = (text: string): string => text.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');

/** `19 May 2024`, `May 19th, 2024`, `2024-May-19` and `19. Mai`, but not `May 24`, which may be a month. */
function splitNamedMonth(text: string): DateParts | undefined {
  const words = splitWords(text).filter((word) => !/^(st|nd|rd|th|of)$/.test(word));
  const monthIndex = words.findIndex((word) => MONTHS_BY_KEYWORD.has(word));
  const month = MONTHS_BY_KEYWORD.get(words[monthIndex] ?? '');
  const [first, second, ...rest] = words.filter((_, index) => index !== monthIndex);
  if (!month || rest.length || (monthIndex === 0 && !second)) return undefined;
  return first?.length === 4 ? [first, month, second] : [second, month, first];
}

/** The order that the values of a date such as 31/01/2024 prove, or `ambiguous` if both orders are dates. */
export function classifyDateOrder(cell: Cell): DateOrder | 'ambiguous' | undefined {
  const [, first, second] = (cell.day ? null : EITHER_ORDER.exec(trimDateText(cell.text)))?.map(Number) ?? [];
  if (!first || !second || first === second || Math.min(first, second) > 12) return undefined;
  if (Math.max(first, second) > 31) return undefined;
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : 'ambiguous';
}

function splitDate(text: string, { order, ringYear }: DateContext): DateParts | undefined {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3]];
  const dotted = DOTTED.exec(text);
  if (dotted) return [dotted[3], dotted[2], dotted[1]];
  const [match, first, second, third] = EITHER_ORDER.exec(text) ?? [];
  if (!match) return splitNamedMonth(text);

  const shortRingYear = String(ringYear).slice(2);
  if (first === shortRingYear && third?.length === 2 && third !== shortRingYear)
    return [first, second, third];
  const ownOrder = classifyDateOrder({ text }) ?? 'dayFirst';
  const resolvedOrder = ownOrder === 'ambiguous' ? order : ownOrder;
  if (!resolvedOrder) return undefined;
  return resolvedOrder === 'dayFirst' ? [third, second, first] : [third, first, second];
}

function joinDate([yearText, month = '', day = '']: DateParts, context: DateContext): string {
  const year = yearText?.length === 2 ? fullYear(Number(yearText), context.currentYear) : yearText;
  return `${year ?? context.ringYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns `undefined` unless the cell holds one existing day. */
export function parseDate(cell: Cell, context: DateContext): Day | undefined {
  // A year typed into a date cell is a serial of 1905.
  if (cell.day) return cell.day >= '1910' ? cell.day : undefined;
  const text = trimDateText(cell.text);
  const serial = SERIAL.exec(text)?.[1];
  if (serial) return convertSerialToDay(Number(serial));
  const parts = splitDate(text, context);
  const day = parts && daySchema.safeParse(joinDate(parts, context)).data;
  return day && day >= '1900' ? day : undefined;
}
