export function useDeviceCalendarSync() {}
