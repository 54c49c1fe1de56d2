import type { GuidePage } from '../../guide-page';

export const financesPages = {} satisfies Record<string, GuidePage>;
