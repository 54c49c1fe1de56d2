import type { GuidePage } from '../../guide-page';

export const geneticsPages = {} satisfies Record<string, GuidePage>;
