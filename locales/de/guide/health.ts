import type * as en from '../../en/guide/health';

export const healthPages: typeof en.healthPages = {};
