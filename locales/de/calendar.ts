import type * as en from '../en/calendar';

export const calendar: typeof en.calendar = { title: 'Kalender' };
