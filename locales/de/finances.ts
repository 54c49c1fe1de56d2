import type * as en from '../en/finances';

export const finances: typeof en.finances = { title: 'Finanzen' };
