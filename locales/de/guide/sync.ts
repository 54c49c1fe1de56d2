import type * as en from '../../en/guide/sync';

export const syncPages: typeof en.syncPages = {};
