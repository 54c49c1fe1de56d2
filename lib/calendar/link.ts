import { isEqual, limitAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { LoftStore } from '@/lib/loft/store';
import { defineSetting, type DeviceStore } from '@/lib/storage/device-store';
import { Refusal } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';
import { dayOf, type Clock } from '@/lib/time/day';
import type { OnProgress } from '@/lib/time/slices';

import type { DeviceCalendar, WritableCalendar } from './device-calendar';
import { linkSchema, listOwnEvents, planUpdate, type Link, type PlanInput } from './reconcile';

export const calendarLinkSetting = defineSetting('calendarLink', linkSchema.optional(), undefined);

export type LinkProblem = 'permissionDenied' | 'noWritableCalendar' | 'calendarMissing' | 'updateFailed';

interface LinkDependencies {
  device: DeviceStore;
  store: LoftStore;
  deviceCalendar: DeviceCalendar;
  clock: Clock;
  getWording(): Wording;
}

async function runWrites(writes: readonly (() => Promise<void>)[], onProgress?: OnProgress) {
  for (const [index, write] of writes.entries()) {
    await write();
    onProgress?.((index + 1) / writes.length);
  }
}

/** Mirrors the calendar entries into one device calendar. It writes no record, so it needs no Full Access. */
export function createCalendarLink({ device, store, deviceCalendar, clock, getWording }: LinkDependencies) {
  const state = createStore<{ problem: LinkProblem | undefined }>(() => ({ problem: undefined }));
  const setProblem = (problem: LinkProblem | undefined) => state.setState({ problem });
  const runExclusively = limitAsync((operation: () => Promise<void>) => operation(), 1);

  async function buildPlanInput(link: Link): Promise<PlanInput> {
    return {
      loft: await store.whenOpen(),
      link,
      today: dayOf(clock()),
      wording: getWording(),
      deviceCalendar,
    };
  }

  async function findAccessProblem({ calendarId, calendarTitle }: Link): Promise<LinkProblem | undefined> {
    if (!(await deviceCalendar.isPermitted())) return 'permissionDenied';
    const calendars = await deviceCalendar.listCalendars();
    // Android's ids are row numbers, so after a transfer to a new phone another calendar can have this id.
    const isPresent = calendars.some(({ id, title }) => id === calendarId && title === calendarTitle);
    return isPresent ? undefined : 'calendarMissing';
  }

  async function writeChanges(link: Link, onProgress?: OnProgress) {
    const { creations, updates, deletions, searchedYears, exported } = await planUpdate(
      await buildPlanInput(link),
    );
    const writes = [
      ...deletions.map((event) => () => deviceCalendar.deleteEvent(event.id)),
      ...updates.map((event) => () => deviceCalendar.updateEvent(event)),
      ...creations.map((content) => () => deviceCalendar.createEvent(link.calendarId, content)),
    ];
    const updatedLink = { ...link, exported, pendingYears: [] };
    if (writes.length === 0 && isEqual(link, updatedLink)) return;

    // Saved before the writes, so that after a crash every event that may exist is still known as ours.
    await device.set(calendarLinkSetting, {
      ...link,
      exported: { ...exported, ...link.exported },
      pendingYears: searchedYears,
    });
    await runWrites(writes, onProgress);
    await device.set(calendarLinkSetting, updatedLink);
  }

  /** Resolves to the problem that prevents the update, if any. */
  async function updateEvents(onProgress?: OnProgress): Promise<LinkProblem | undefined> {
    const link = device.get(calendarLinkSetting);
    if (!link) {
      const { problem } = state.getState();
      return problem === 'permissionDenied' && (await deviceCalendar.isPermitted()) ? undefined : problem;
    }
    const problem = await findAccessProblem(link);
    // Records that a damaged store could not read would look deleted.
    if (!problem && store.state.getState().damage.length === 0) await writeChanges(link, onProgress);
    return problem;
  }

  async function updateAndReport(onProgress?: OnProgress) {
    setProblem(await updateEvents(onProgress).catch((): LinkProblem => 'updateFailed'));
  }

  async function removeEvents(link: Link, onProgress?: OnProgress) {
    const problem = await findAccessProblem(link);
    if (problem === 'calendarMissing') return;
    if (problem) throw new Refusal('calendar.link.cannotRemove');
    try {
      const events = await listOwnEvents(await buildPlanInput(link));
      await runWrites(
        events.map((event) => () => deviceCalendar.deleteEvent(event.id)),
        onProgress,
      );
    } catch {
      throw new Refusal('calendar.link.cannotRemove');
    }
  }

  return {
    state,

    /** Requests the permission. Resolves to no calendars if it is refused, and `state` names the problem. */
    async requestCalendars(): Promise<WritableCalendar[]> {
      if (!(await deviceCalendar.requestPermission())) {
        setProblem('permissionDenied');
        return [];
      }
      const calendars = await deviceCalendar.listCalendars();
      if (calendars.length === 0) setProblem('noWritableCalendar');
      else if (!device.get(calendarLinkSetting)) setProblem(undefined);
      return calendars;
    },

    linkCalendar: ({ id, title }: WritableCalendar, onProgress?: OnProgress) =>
      runExclusively(async () => {
        await device.set(calendarLinkSetting, {
          calendarId: id,
          calendarTitle: title,
          exported: {},
          pendingYears: [],
        });
        await updateAndReport(onProgress);
      }),

    /** If `shouldRemoveEvents` and the removal fails, it rejects with a `Refusal` and keeps the link. */
    unlinkCalendar: ({ shouldRemoveEvents }: { shouldRemoveEvents: boolean }, onProgress?: OnProgress) =>
      runExclusively(async () => {
        const link = device.get(calendarLinkSetting);
        if (link && shouldRemoveEvents) await removeEvents(link, onProgress);
        await device.set(calendarLinkSetting, undefined);
        setProblem(undefined);
      }),

    /** Updates the linked calendar and `state`. Without a link, it clears a refusal that has been reversed. */
    refreshLink: () => runExclusively(updateAndReport),
  };
}
