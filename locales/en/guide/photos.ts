import type { GuidePage } from '../../guide-page';

export const photosPages = {} satisfies Record<string, GuidePage>;
