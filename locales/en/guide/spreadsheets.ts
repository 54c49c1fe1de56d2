import type { GuidePage } from '../../guide-page';

export const spreadsheetsPages = {} satisfies Record<string, GuidePage>;
