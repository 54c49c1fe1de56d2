import type * as en from '../../en/guide/genetics';

export const geneticsPages: typeof en.geneticsPages = {};
