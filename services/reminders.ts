import type { Reminders } from '@/lib/breeding/reminders';

export const reminders = {} as Reminders;
