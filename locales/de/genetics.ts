import type * as en from '../en/genetics';

export const genetics: typeof en.genetics = { title: 'Genetik' };
