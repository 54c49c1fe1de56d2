import type { GuidePage } from '../../guide-page';

export const calendarPages = {} satisfies Record<string, GuidePage>;
