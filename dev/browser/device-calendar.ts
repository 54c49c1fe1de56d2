import type { DeviceCalendar } from '@/lib/calendar/device-calendar';
import { yearOf } from '@/lib/time/day';
import { breathe } from '@/lib/time/slices';
import { randomUUID } from 'expo-crypto';

import { deleteEvent, isGranted, requestPermission, useSimulatedPhone } from './simulated-phone';
import { openSimulatedPhone } from './simulated-phone-sheet';

/** Like a native call, it yields to the event loop and rejects without the permission. */
async function accessPhone() {
  await breathe();
  if (!isGranted('calendar')) throw new Error('The calendar permission is not granted');
  return useSimulatedPhone.getState();
}

export const deviceCalendar: DeviceCalendar = {
  requestPermission: () => requestPermission('calendar'),
  isPermitted: async () => isGranted('calendar'),
  openSystemSettings: openSimulatedPhone,
  listCalendars: async () => (await accessPhone()).calendars,

  async listEvents(calendarId, year) {
    const { events } = await accessPhone();
    return events.filter((event) => event.calendarId === calendarId && yearOf(event.date) === year);
  },

  async createEvent(calendarId, content) {
    const { calendars, events } = await accessPhone();
    if (!calendars.some(({ id }) => id === calendarId)) throw new Error(`Unknown calendarId ${calendarId}`);
    useSimulatedPhone.setState({ events: [...events, { ...content, calendarId, id: randomUUID() }] });
  },

  async updateEvent(updated) {
    const { events } = await accessPhone();
    useSimulatedPhone.setState({
      events: events.map((event) => (event.id === updated.id ? { ...event, ...updated } : event)),
    });
  },

  async deleteEvent(eventId) {
    await accessPhone();
    deleteEvent(eventId);
  },
};
