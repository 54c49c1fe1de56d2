import type { Day } from '@/lib/time/day';

export interface WritableCalendar {
  id: string;
  title: string;
  /** Tells calendars with equal titles apart. */
  accountName: string;
  color: string;
}

/** An all-day event. */
export interface EventContent {
  date: Day;
  title: string;
  location: string;
  notes: string;
}

export interface DeviceEvent extends EventContent {
  id: string;
}

/** The calendars of the phone. */
export interface DeviceCalendar {
  /** Shows the system prompt if the permission is undecided. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  listCalendars(): Promise<WritableCalendar[]>;
  /** The events that start in `year`, including those of other apps. */
  listEvents(calendarId: string, year: number): Promise<DeviceEvent[]>;
  createEvent(calendarId: string, content: EventContent): Promise<void>;
  updateEvent(event: DeviceEvent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}
