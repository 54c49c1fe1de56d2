import type * as en from '../../en/guide/planning';

export const planningPages: typeof en.planningPages = {};
