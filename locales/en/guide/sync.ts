import type { GuidePage } from '../../guide-page';

export const syncPages = {} satisfies Record<string, GuidePage>;
