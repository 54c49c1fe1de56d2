import { memoize } from 'es-toolkit';

import { useApp, type App } from '@/context/app-context';
import { createCalendarLink } from '@/lib/calendar/link';

import { getWording, useScheduleRefresh } from './use-schedule-refresh';

const getCalendarLink = memoize((app: App) => createCalendarLink({ ...app, getWording }));

/** The app's single link to the device calendar. */
export const useCalendarLink = () => getCalendarLink(useApp());

export function useDeviceCalendarSync() {
  useScheduleRefresh(useCalendarLink().refreshLink);
}
