import type * as en from '../../en/guide/shows';

export const showsPages: typeof en.showsPages = {};
