import type * as en from '../en/figures';

export const figures: typeof en.figures = { title: 'Zuchtstatistik' };
