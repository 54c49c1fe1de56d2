import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';

import type { DeviceCalendar, DeviceEvent, EventContent } from '@/lib/calendar/device-calendar';
import { dateOf, dayOf, plusDays, yearOf, type Day } from '@/lib/time/day';

const getUtcMidnight = (day: Day) => new Date(`${day}T00:00:00.000Z`);

/**
 * Android stores an all-day event from UTC midnight to the next UTC midnight. iOS takes local
 * times and includes the day of `endDate`.
 */
function buildAllDayRange(date: Day) {
  if (Platform.OS !== 'android') return { startDate: dateOf(date), endDate: dateOf(date) };
  return {
    startDate: getUtcMidnight(date),
    endDate: getUtcMidnight(plusDays(date, 1)),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

const toNativeEvent = ({ date, title, location, notes }: EventContent) => ({
  title,
  location,
  notes,
  allDay: true,
  availability: Calendar.Availability.FREE,
  ...buildAllDayRange(date),
});

function fromNativeEvent(event: Calendar.Event): DeviceEvent {
  const start = new Date(event.startDate);
  const isUtcDay = Platform.OS === 'android' && event.allDay;
  // Despite their types, empty text fields arrive as null.
  return {
    id: event.id,
    date: isUtcDay ? start.toISOString().slice(0, 10) : dayOf(start),
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
  };
}

/** Android lists no events of a hidden or unsynced calendar, so each update would create them again. */
const isUsable = ({ allowsModifications, isVisible, isSynced }: Calendar.Calendar) =>
  allowsModifications && isVisible !== false && isSynced !== false;

export const deviceCalendar: DeviceCalendar = {
  requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
  isPermitted: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
  openSystemSettings: () => Linking.openSettings(),

  async listCalendars() {
    // Without the entity type, iOS also requires the permission for its Reminders app.
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    return calendars
      .filter(isUsable)
      .map(({ id, title, source, color }) => ({ id, title, color, accountName: source.name }));
  },

  async listEvents(calendarId, year) {
    // Android returns only events that lie wholly inside the range, so it extends past both ends of `year`.
    const events = await Calendar.getEventsAsync(
      [calendarId],
      getUtcMidnight(`${year - 1}-12-30`),
      getUtcMidnight(`${year + 1}-02-01`),
    );
    // iOS searches all calendars if `calendarId` no longer exists.
    return events
      .filter((event) => event.calendarId === calendarId)
      .map(fromNativeEvent)
      .filter(({ date }) => yearOf(date) === year);
  },

  async createEvent(calendarId, content) {
    await Calendar.createEventAsync(calendarId, toNativeEvent(content));
  },

  async updateEvent(event) {
    // Both platforms drop the alerts that an update does not repeat.
    const { alarms } = await Calendar.getEventAsync(event.id);
    await Calendar.updateEventAsync(event.id, { ...toNativeEvent(event), alarms: alarms ?? [] });
  },

  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};
