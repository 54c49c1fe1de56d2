/** @jest-environment ./test/support/time-zone-environment.js */
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { deviceCalendar } from './device-calendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  getEventAsync: jest.fn(),
  createEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
}));

const content = {
  date: '2026-10-28',
  title: 'Expected hatch: Box 1',
  location: '',
  notes: 'Pedigeon-ID: hatch-1',
};

beforeEach(() => jest.clearAllMocks());

test('a refused permission resolves to false', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceCalendar.requestPermission()).toBe(false);
});

test('only writable, visible and synced event calendars are offered', async () => {
  const calendar = { title: 'Home', color: '#2563eb', source: { name: 'Local' }, allowsModifications: true };
  Calendar.getCalendarsAsync.mockResolvedValue([
    { ...calendar, id: 'usable' },
    { ...calendar, id: 'read-only', allowsModifications: false },
    { ...calendar, id: 'hidden', isVisible: false },
    { ...calendar, id: 'unsynced', isSynced: false },
  ]);
  expect(await deviceCalendar.listCalendars()).toEqual([
    { id: 'usable', title: 'Home', color: '#2563eb', accountName: 'Local' },
  ]);
  expect(Calendar.getCalendarsAsync).toHaveBeenCalledWith('event');
});

describe.each([
  { timeZone: 'Europe/Berlin', localMidnight: '2026-10-27T23:00:00.000Z' },
  { timeZone: 'America/Los_Angeles', localMidnight: '2026-10-28T07:00:00.000Z' },
])('in $timeZone', ({ timeZone, localMidnight }) => {
  const nativeRange = Platform.select({
    ios: { startDate: new Date(localMidnight), endDate: new Date(localMidnight) },
    android: {
      startDate: new Date('2026-10-28T00:00Z'),
      endDate: new Date('2026-10-29T00:00Z'),
      timeZone: 'UTC',
    },
  });

  beforeAll(() => setTimeZone(timeZone));

  test('an event on 28 October is written as that one whole day', async () => {
    await deviceCalendar.createEvent('home', content);
    expect(Calendar.createEventAsync).toHaveBeenCalledWith(
      'home',
      expect.objectContaining({ allDay: true, ...nativeRange }),
    );
  });

  test('an event on 28 October is read back with the same content', async () => {
    const startDate = nativeRange.startDate.toISOString();
    const { title, notes } = content;
    Calendar.getEventsAsync.mockResolvedValue([
      { id: '7', calendarId: 'home', allDay: true, startDate, title, notes, location: null },
    ]);
    expect(await deviceCalendar.listEvents('home', 2026)).toEqual([{ ...content, id: '7' }]);
  });
});

test('events of other calendars and years are dropped from a listing', async () => {
  Calendar.getEventsAsync.mockResolvedValue([
    { id: '1', calendarId: 'work', startDate: '2026-06-01T10:00:00.000Z' },
    { id: '2', calendarId: 'home', startDate: '2027-01-10T10:00:00.000Z' },
  ]);
  expect(await deviceCalendar.listEvents('home', 2026)).toEqual([]);
});

test('an update keeps the alerts that the user added', async () => {
  const alarms = [{ relativeOffset: -900 }];
  Calendar.getEventAsync.mockResolvedValue({ alarms });
  await deviceCalendar.updateEvent({ ...content, id: '7' });
  expect(Calendar.updateEventAsync).toHaveBeenCalledWith(
    '7',
    expect.objectContaining({ alarms, notes: content.notes }),
  );
});
