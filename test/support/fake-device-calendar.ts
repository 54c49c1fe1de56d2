import type { DeviceCalendar, DeviceEvent, EventContent } from '@/lib/calendar/device-calendar';
import { yearOf } from '@/lib/time/day';

export const HOME_CALENDAR = { id: 'home', title: 'Home', accountName: 'Local', color: '#2563eb' };

/** An in-memory device calendar whose writes can be made to fail. */
export class FakeDeviceCalendar implements DeviceCalendar {
  isGranted = true;
  calendars = [HOME_CALENDAR];
  events: DeviceEvent[] = [];
  writeCount = 0;
  listedYears: number[] = [];
  private failingWriteIndex = Infinity;

  /** Lets `count` more writes succeed. The next one is applied but rejects, as if the app died before the reply. */
  loseReplyAfter(count: number) {
    this.failingWriteIndex = this.writeCount + count;
  }

  /** `date title` of each event, sorted. */
  listSummaries() {
    return this.events.map(({ date, title }) => `${date} ${title}`).sort();
  }

  private async writeEvents(events: DeviceEvent[]) {
    this.events = events;
    if (this.writeCount++ === this.failingWriteIndex) throw new Error('The reply to this write was lost');
  }

  requestPermission = async () => this.isGranted;
  isPermitted = async () => this.isGranted;
  openSystemSettings = async () => {};
  listCalendars = async () => this.calendars;

  async listEvents(_calendarId: string, year: number) {
    this.listedYears.push(year);
    return this.events.filter(({ date }) => yearOf(date) === year);
  }

  createEvent(_calendarId: string, content: EventContent) {
    return this.writeEvents([...this.events, { ...content, id: `event-${this.writeCount}` }]);
  }

  updateEvent(updated: DeviceEvent) {
    return this.writeEvents(this.events.map((event) => (event.id === updated.id ? updated : event)));
  }

  deleteEvent(eventId: string) {
    return this.writeEvents(this.events.filter(({ id }) => id !== eventId));
  }
}
