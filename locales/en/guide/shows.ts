import type { GuidePage } from '../../guide-page';

export const showsPages = {} satisfies Record<string, GuidePage>;
