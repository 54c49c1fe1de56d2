import type { GuidePage } from '../../guide-page';

export const planningPages = {} satisfies Record<string, GuidePage>;
