import type * as en from '../../en/guide/calendar';

export const calendarPages: typeof en.calendarPages = {};
