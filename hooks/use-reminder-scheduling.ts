export function useReminderScheduling() {}
