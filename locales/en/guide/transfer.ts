import type { GuidePage } from '../../guide-page';

export const transferPages = {} satisfies Record<string, GuidePage>;
