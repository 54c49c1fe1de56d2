import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day such as `2026-05-01`. No time zone moves it, and days compare as text. */
export type Day = string;

export type Clock = () => Date;

/** The day that a wall calendar at the user's place shows at that moment. */
export const dayOf = (moment: Date): Day => formatISO(moment, { representation: 'date' });

/** Local midnight of that day. */
export const dateOf = (day: Day): Date => parseISO(day);

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** Such as `2026-05`. */
export const monthOf = (day: Day): string => day.slice(0, 7);

export const plusDays = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));

export const plusMonths = (day: Day, months: number): Day => dayOf(addMonths(dateOf(day), months));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(dateOf(to), dateOf(from));
