import type * as en from '../../en/guide/figures';

export const figuresPages: typeof en.figuresPages = {};
