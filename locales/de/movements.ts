import type * as en from '../en/movements';

export const movements: typeof en.movements = { title: 'Käufer und Verkäufer' };
