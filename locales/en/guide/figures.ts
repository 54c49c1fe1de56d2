import type { GuidePage } from '../../guide-page';

export const figuresPages = {} satisfies Record<string, GuidePage>;
