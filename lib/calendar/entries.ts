import { compact, uniqBy } from 'es-toolkit';

import { inBoxOrder } from '@/lib/breeding/labels';
import { boxOfBrood, eggsInNest, hatchDayOf, ringingDayOf } from '@/lib/breeding/nest';
import type { Loft } from '@/lib/loft/loft';
import { lookup } from '@/lib/loft/lookup';
import { preferencesOf } from '@/lib/loft/owner';
import type { Brood, CalendarEvent } from '@/lib/records';
import { findShow, getShowOfResult, type ShowInfo } from '@/lib/shows/shows';
import { compareNaturally } from '@/lib/text/compare';
import { plusDays, type Day } from '@/lib/time/day';

/** In display order. Ringing comes first, because it cannot be made up later. */
export const ENTRY_KINDS = ['ringing', 'hatch', 'show', 'event'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** A line of the calendar. It is derived from `record` on each read and never stored. */
export type CalendarEntry = { date: Day } & (
  | { kind: 'ringing' | 'hatch'; record: Brood }
  | { kind: 'show'; record: ShowInfo }
  | { kind: 'event'; record: CalendarEvent }
);

const hasHatchEntry = (brood: Brood) => brood.hatched > 0 || eggsInNest(brood) > 0;
const hasRingingEntry = (brood: Brood) => brood.hatched > (brood.died ?? 0) || eggsInNest(brood) > 0;
/** An imported file may hold stored copies of brood and show entries, which the derived ones replace. */
const isUserEvent = (event: CalendarEvent) => event.source === 'user';

const broodsByHatchDay = lookup('brood', (brood) => [hatchDayOf(brood)]);
const showsByDay = lookup('show', (show) => [show.date]);
const resultsByDay = lookup('showResult', (result) => [result.date]);
const eventsByDay = lookup('calendarEvent', (event) => (isUserEvent(event) ? [event.date] : []));

/** Includes the shows that exist only as imported results. */
function listShowsOnDay(loft: Loft, date: Day): ShowInfo[] {
  const showsOfResults = resultsByDay(loft, date).map((result) => getShowOfResult(loft, result));
  return uniqBy([...showsByDay(loft, date), ...showsOfResults], ({ id }) => id).filter(
    (show) => show.date === date,
  );
}

function getRecordsByKind(loft: Loft, date: Day) {
  const ringedHatchDay = plusDays(date, -preferencesOf(loft).ringingDay);
  return {
    ringing: broodsByHatchDay(loft, ringedHatchDay).filter(hasRingingEntry),
    hatch: broodsByHatchDay(loft, date).filter(hasHatchEntry),
    show: listShowsOnDay(loft, date),
    event: eventsByDay(loft, date),
  };
}

export interface DaySummary {
  date: Day;
  kinds: EntryKind[];
  entryCount: number;
}

/** What the month grid needs of a day, without sorting its entries. */
export function summarizeDay(loft: Loft, date: Day): DaySummary {
  const records = getRecordsByKind(loft, date);
  return {
    date,
    kinds: ENTRY_KINDS.filter((kind) => records[kind].length > 0),
    entryCount: ENTRY_KINDS.reduce((count, kind) => count + records[kind].length, 0),
  };
}

/** The entries of `date`, by kind, with broods in nest-box order. */
export function listEntries(loft: Loft, date: Day): CalendarEntry[] {
  const { ringing, hatch, show, event } = getRecordsByKind(loft, date);
  const sortBroods = (broods: Brood[]) => inBoxOrder(broods, (brood) => boxOfBrood(loft, brood));
  const shows = [...show].sort((a, b) => compareNaturally(a.name, b.name));
  const events = [...event].sort((a, b) => compareNaturally(a.title, b.title));
  return [
    ...sortBroods(ringing).map((record) => ({ kind: 'ringing' as const, date, record })),
    ...sortBroods(hatch).map((record) => ({ kind: 'hatch' as const, date, record })),
    ...shows.map((record) => ({ kind: 'show' as const, date, record })),
    ...events.map((record) => ({ kind: 'event' as const, date, record })),
  ];
}

/** The days from `firstDay` on that can have entries, in ascending order. */
export function listEntryDays(loft: Loft, firstDay: Day): Day[] {
  const { ringingDay } = preferencesOf(loft);
  const firstHatchDay = plusDays(firstDay, -ringingDay);
  const hatchDays = broodsByHatchDay.keys(loft).filter((day) => day >= firstHatchDay);
  const ringingDays = hatchDays.map((day) => plusDays(day, ringingDay));
  const days = new Set([
    ...hatchDays,
    ...ringingDays,
    ...showsByDay.keys(loft),
    ...resultsByDay.keys(loft),
    ...eventsByDay.keys(loft),
  ]);
  return [...days].filter((day) => day >= firstDay).sort();
}

/** Derived from the record's id, so that it is equal on every phone and survives a change of date. */
export const getEntryId = ({ kind, record }: CalendarEntry): string => `${kind}-${record.id}`;

export const getRecordId = (entryId: string): string => entryId.slice(entryId.indexOf('-') + 1);

function listEntriesOfRecord(loft: Loft, recordId: string): CalendarEntry[] {
  const brood = loft.get('brood', recordId);
  const show = findShow(loft, recordId);
  const event = loft.get('calendarEvent', recordId);
  return compact<CalendarEntry | false | undefined>([
    brood && hasRingingEntry(brood) && { kind: 'ringing', date: ringingDayOf(loft, brood), record: brood },
    brood && hasHatchEntry(brood) && { kind: 'hatch', date: hatchDayOf(brood), record: brood },
    show && { kind: 'show', date: show.date, record: show },
    event && isUserEvent(event) && { kind: 'event', date: event.date, record: event },
  ]);
}

export const findEntry = (loft: Loft, entryId: string): CalendarEntry | undefined =>
  listEntriesOfRecord(loft, getRecordId(entryId)).find((entry) => getEntryId(entry) === entryId);
