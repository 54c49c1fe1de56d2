import type { GuidePage } from '../../guide-page';

export const reportsPages = {} satisfies Record<string, GuidePage>;
