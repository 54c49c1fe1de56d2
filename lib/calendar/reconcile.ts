import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Loft } from '@/lib/loft/loft';
import type { Wording } from '@/lib/text/wording';
import { monthOf, yearOf, type Day } from '@/lib/time/day';
import { inSlices } from '@/lib/time/slices';

import type { DeviceCalendar, DeviceEvent, EventContent } from './device-calendar';
import {
  findEntry,
  getEntryId,
  getRecordId,
  listEntries,
  listEntryDays,
  type CalendarEntry,
} from './entries';
import { formatEntryTitle } from './labels';
import { getFirstDay, shiftMonth } from './month';

const eventFieldsSchema = z.object({ date: z.string(), title: z.string(), location: z.string() });
/** The fields of a device event that the app controls. Added notes and alerts are the user's. */
type EventFields = z.infer<typeof eventFieldsSchema>;

export const linkSchema = z.object({
  calendarId: z.string(),
  calendarTitle: z.string(),
  /** What this phone has written to the calendar, by entry id. */
  exported: z.record(z.string(), eventFieldsSchema),
  /** The years that an unfinished update may have written to. The next update searches them too. */
  pendingYears: z.array(z.int()),
});
export type Link = z.infer<typeof linkSchema>;

/**
 * Each device event names its entry in its notes, and is found by that marker and never by a saved
 * event id. So a crash, a reinstall or a second phone on the same calendar cannot cause a duplicate.
 */
const formatMarker = (entryId: string) => `Pedigeon-ID: ${encodeURIComponent(entryId)}`;

/** Returns `undefined` if `notes` has no marker, or one that was edited into invalid percent-encoding. */
function parseMarker(notes: string): string | undefined {
  const encodedId = /Pedigeon-ID:\s([\w%.~!*'()-]+)/.exec(notes)?.[1];
  const [, entryId] = attempt(() => encodedId && decodeURIComponent(encodedId));
  return entryId ?? undefined;
}

export interface PlanInput {
  loft: Loft;
  link: Link;
  today: Day;
  wording: Wording;
  deviceCalendar: DeviceCalendar;
}

interface UpdatePlan {
  creations: EventContent[];
  updates: DeviceEvent[];
  deletions: DeviceEvent[];
  searchedYears: number[];
  /** `Link.exported` once the plan is applied. */
  exported: Link['exported'];
}

/** Earlier entries are not exported, so that linking does not fill a calendar with past seasons. */
const getFirstExportDay = (today: Day): Day => getFirstDay(shiftMonth(monthOf(today), -1));

const hasSameFields = (a: EventFields, b: EventFields) =>
  a.date === b.date && a.title === b.title && a.location === b.location;

const buildEventFields = ({ loft, wording }: PlanInput, entry: CalendarEntry): EventFields => ({
  date: entry.date,
  title: formatEntryTitle(loft, entry, wording),
  location: entry.kind === 'show' ? entry.record.place : '',
});

/** A shared calendar can also hold events from another breeder's loft, which must stay. */
const isOwnEntry = ({ loft, link }: PlanInput, entryId: string) =>
  entryId in link.exported ||
  loft.stored(getRecordId(entryId)) !== undefined ||
  findEntry(loft, entryId) !== undefined;

function listYears({ link, today }: PlanInput, events: readonly EventFields[]): number[] {
  const days = [getFirstExportDay(today), today, ...events.map(({ date }) => date)];
  return [...new Set([...days.map(yearOf), ...link.pendingYears])];
}

async function listMarkedEvents({ deviceCalendar, link }: PlanInput, years: readonly number[]) {
  // Keyed by event id, since an event that the user made recurring is listed once per occurrence.
  const marked = new Map<string, { entryId: string; event: DeviceEvent }>();
  for (const year of years) {
    for (const event of await deviceCalendar.listEvents(link.calendarId, year)) {
      const entryId = parseMarker(event.notes);
      if (entryId && !marked.has(event.id)) marked.set(event.id, { entryId, event });
    }
  }
  return [...marked.values()];
}

/**
 * `required` holds the recent and future entries, and older ones that changed after their export.
 * `settled` holds the unchanged exported ones. `outdated` holds the exported fields of the others.
 */
async function classifyEntries(input: PlanInput) {
  const { loft, link, today } = input;
  const required = new Map<string, EventFields>();
  const settled: Link['exported'] = {};
  const outdated: EventFields[] = [];
  await inSlices(listEntryDays(loft, getFirstExportDay(today)), (day) => {
    for (const entry of listEntries(loft, day))
      required.set(getEntryId(entry), buildEventFields(input, entry));
  });
  await inSlices(Object.entries(link.exported), ([entryId, previous]) => {
    const entry = findEntry(loft, entryId);
    const current = required.get(entryId) ?? (entry && buildEventFields(input, entry));
    if (current && hasSameFields(current, previous)) {
      settled[entryId] = current;
      return;
    }
    outdated.push(previous);
    if (current) required.set(entryId, current);
  });
  return { required, settled, outdated };
}

/** Compares the loft with the linked calendar, and returns the writes that make them agree. */
export async function planUpdate(input: PlanInput): Promise<UpdatePlan> {
  const { required, settled, outdated } = await classifyEntries(input);
  const searchedYears = listYears(input, [...required.values(), ...outdated]);
  const plan: UpdatePlan = { creations: [], updates: [], deletions: [], searchedYears, exported: settled };
  const matchedIds = new Set<string>();

  await inSlices(await listMarkedEvents(input, searchedYears), ({ entryId, event }) => {
    const entry = findEntry(input.loft, entryId);
    if (!entry || matchedIds.has(entryId)) {
      if (isOwnEntry(input, entryId)) plan.deletions.push(event);
      return;
    }
    const fields = required.get(entryId) ?? buildEventFields(input, entry);
    if (!hasSameFields(event, fields)) plan.updates.push({ ...event, ...fields });
    plan.exported[entryId] = fields;
    matchedIds.add(entryId);
  });

  for (const [entryId, fields] of required) {
    if (matchedIds.has(entryId)) continue;
    plan.creations.push({ ...fields, notes: formatMarker(entryId) });
    plan.exported[entryId] = fields;
  }
  return plan;
}

/** Every event of this loft in the linked calendar. */
export async function listOwnEvents(input: PlanInput): Promise<DeviceEvent[]> {
  const marked = await listMarkedEvents(input, listYears(input, Object.values(input.link.exported)));
  return marked.filter(({ entryId }) => isOwnEntry(input, entryId)).map(({ event }) => event);
}
