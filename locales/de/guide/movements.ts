import type * as en from '../../en/guide/movements';

export const movementsPages: typeof en.movementsPages = {};
