import type { GuidePage } from '../../guide-page';

export const healthPages = {} satisfies Record<string, GuidePage>;
