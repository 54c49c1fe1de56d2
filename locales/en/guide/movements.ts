import type { GuidePage } from '../../guide-page';

export const movementsPages = {} satisfies Record<string, GuidePage>;
