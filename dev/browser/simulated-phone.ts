import { ask } from '@/components/ui/sheet';
import type { DeviceEvent, WritableCalendar } from '@/lib/calendar/device-calendar';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const PERMISSION_LABELS = { calendar: 'Calendar access', notifications: 'Notifications' };
export type Permission = keyof typeof PERMISSION_LABELS;

export interface SimulatedPhone {
  /** A missing key is an undecided permission. */
  permissions: Partial<Record<Permission, boolean>>;
  calendars: WritableCalendar[];
  events: (DeviceEvent & { calendarId: string })[];
  notifications: { id: string; triggerAt: number; title: string; body: string }[];
}

/** What the operating system would hold. Its prompts and settings are dev tooling, and so in English only. */
export const useSimulatedPhone = create<SimulatedPhone>()(
  persist(
    (): SimulatedPhone => ({
      permissions: {},
      calendars: [
        { id: 'home', title: 'Home', accountName: 'This browser', color: '#2563eb' },
        { id: 'club', title: 'Club', accountName: 'This browser', color: '#9333ea' },
      ],
      events: [],
      notifications: [],
    }),
    { name: 'dev/simulated-phone' },
  ),
);

export const isGranted = (permission: Permission) =>
  useSimulatedPhone.getState().permissions[permission] === true;

export const setPermission = (permission: Permission, granted: boolean) =>
  useSimulatedPhone.setState(({ permissions }) => ({
    permissions: { ...permissions, [permission]: granted },
  }));

/** Prompts once, as iOS does. After a refusal only the simulated settings can grant `permission`. */
export async function requestPermission(permission: Permission): Promise<boolean> {
  if (useSimulatedPhone.getState().permissions[permission] === undefined) {
    const answer = await ask({
      title: `${PERMISSION_LABELS[permission]} for Pedigeon?`,
      body: ['In a browser, this sheet stands in for the prompt of the phone.'],
      answers: [{ value: true, label: 'Allow' }],
      cancel: 'Deny',
    });
    setPermission(permission, answer === true);
  }
  return isGranted(permission);
}

export const deleteEvent = (eventId: string) =>
  useSimulatedPhone.setState(({ events }) => ({ events: events.filter(({ id }) => id !== eventId) }));

export const deleteCalendar = (calendarId: string) =>
  useSimulatedPhone.setState(({ calendars, events }) => ({
    calendars: calendars.filter(({ id }) => id !== calendarId),
    events: events.filter((event) => event.calendarId !== calendarId),
  }));

export const resetPhone = () => useSimulatedPhone.setState(useSimulatedPhone.getInitialState());
